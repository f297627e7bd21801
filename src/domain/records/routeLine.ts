// The route that the user confirmed. It is kept apart from its trip because a
// line is large, and the trip is rewritten on every refresh.

import * as z from 'zod';
import { pointSchema } from '../geo';

export const routeLineSchema = z.object({
  /** The trip's id. */
  id: z.string(),
  start: pointSchema,
  end: pointSchema,
  /** Only an alternate keeps its line: vendors reorder routes between calls. */
  alternate: z.string().nullable(),
});
export type RouteLine = z.infer<typeof routeLineSchema>;
