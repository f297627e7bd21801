// A destination, with the buffers that belong to it.

import * as z from 'zod';
import { spotSchema } from '../geo';
import { bufferMinSchema, MAX_NAME_LENGTH, perWeekday } from './fields';

/** The part of a place that the user edits. */
export const placeFormSchema = spotSchema.extend({
  id: z.string(),
  name: z
    .string()
    .trim()
    .min(1, 'Give the place a name.')
    .max(MAX_NAME_LENGTH, `Keep the name to ${MAX_NAME_LENGTH} characters.`),
  defaultBufferMin: bufferMinSchema.nullable(),
  parkingBufferMin: bufferMinSchema,
  weekdayBufferMin: perWeekday(bufferMinSchema.nullable()),
});
export type PlaceForm = z.infer<typeof placeFormSchema>;

export const placeSchema = placeFormSchema.extend({
  learnedAdjustMin: perWeekday(z.int().min(-15).max(0)),
  /** Minutes early of the latest unbroken run of early arrivals. */
  earlyRuns: perWeekday(z.array(z.int())),
  visitCount: z.int().min(0),
  /** False for a calendar's one-off destination, which Places leaves out. */
  saved: z.boolean(),
  createdAt: z.number(),
});
export type Place = z.infer<typeof placeSchema>;
