// What a calendar's location text stands for, so that it is looked up once.

import * as z from 'zod';

export const lookupSchema = z.object({
  /** The cleaned text, folded. */
  id: z.string(),
  placeId: z.string().nullable(),
  issue: z.enum(['notFound', 'area']).nullable(),
  /** The user's own corrections are never forgotten. */
  byUser: z.boolean(),
  at: z.number(),
});
export type Lookup = z.infer<typeof lookupSchema>;
