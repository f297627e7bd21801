// What the stream of fixes has shown so far. No track is kept.

import * as z from 'zod';
import { fixSchema, pointSchema } from '../geo';

export const whereaboutsSchema = z.object({
  latest: fixSchema,
  /** The latest fix that does not look like a GPS jump. */
  trusted: fixSchema,
  /** Where the phone has stayed, and since when. */
  rest: pointSchema.extend({ since: z.number() }),
});
export type Whereabouts = z.infer<typeof whereaboutsSchema>;
