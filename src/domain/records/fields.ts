// Field rules that several records and their forms share.

import * as z from 'zod';
import { WEEKDAYS } from '../time';

export const MAX_BUFFER_MIN = 90;
export const MAX_NAME_LENGTH = 200;

export function minutesUpTo(limit: number): z.ZodInt {
  const error = `Use a whole number of minutes from 0 to ${limit}.`;
  return z.int({ error }).min(0, { error }).max(limit, { error });
}

/** Seven slots, one for each weekday, Sunday first. */
export function perWeekday<Slot extends z.ZodType>(
  slot: Slot
): z.ZodArray<Slot> {
  return z.array(slot).length(WEEKDAYS.length);
}

export const bufferMinSchema = minutesUpTo(MAX_BUFFER_MIN);

export const weekdaySchema = z.literal(WEEKDAYS);

export const weekdaysSchema = z
  .array(weekdaySchema)
  .min(1, 'Choose at least one day.');

export const timeOfDaySchema = z.iso.time({
  precision: -1,
  error: 'Choose a time.',
});

export const modeSchema = z.enum(['drive', 'walk']);
export type Mode = z.infer<typeof modeSchema>;

export const sourceSchema = z.enum(['manual', 'calendar', 'template']);
