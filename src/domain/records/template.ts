// A trip that repeats at a wall-clock time on chosen weekdays.

import * as z from 'zod';
import { pointSchema, spotSchema } from '../geo';
import {
  bufferMinSchema,
  modeSchema,
  timeOfDaySchema,
  weekdaysSchema,
} from './fields';

export const templateSchema = z.object({
  id: z.string(),
  placeId: z.string(),
  origin: spotSchema.nullable(),
  /** Where the phone was when it was confirmed, or when it last departed. */
  usualStart: pointSchema.nullable(),
  arriveTime: timeOfDaySchema,
  weekdays: weekdaysSchema,
  mode: modeSchema,
  bufferOverrideMin: bufferMinSchema.nullable(),
  active: z.boolean(),
  /** The local day before which it makes no trips. */
  firstDay: z.int(),
});
export type Template = z.infer<typeof templateSchema>;

export type TemplateChange = Partial<
  Omit<Template, 'id' | 'firstDay' | 'usualStart'>
>;
