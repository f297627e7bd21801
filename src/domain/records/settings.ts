// What the user has chosen. The forms and the store check it by the same rules.

import * as z from 'zod';
import { spotSchema } from '../geo';
import { minutesUpTo, timeOfDaySchema } from './fields';

export const MAX_DEFAULT_BUFFER_MIN = 60;

const iconChoiceSchema = z.int().min(0).max(7);

export const hexSchema = z
  .string()
  .trim()
  .regex(/^#[0-9a-f]{6}$/i, 'Use # and six characters from 0–9 and A–F.')
  .toUpperCase();

export const settingsSchema = z.object({
  onboarded: z.boolean(),
  defaultBufferMin: minutesUpTo(MAX_DEFAULT_BUFFER_MIN),
  /** Where trips start when the phone's position is not known. */
  startAddress: spotSchema.nullable(),
  calendarAutoStart: z.boolean(),
  /** Null until auto-start is first turned on, which chooses every calendar. */
  calendarIds: z.array(z.string()).nullable(),
  meetingKeywords: z
    .array(
      z.string().trim().min(1).max(100, 'Keep a keyword to 100 characters.')
    )
    .max(100, 'Use at most 100 keywords.'),
  weatherOn: z.boolean(),
  calmMode: z.boolean(),
  quietStart: timeOfDaySchema.nullable(),
  quietEnd: timeOfDaySchema.nullable(),
  appearance: z.enum(['system', 'light', 'dark']),
  iconVariant: iconChoiceSchema,
  palette: iconChoiceSchema,
  customHex: hexSchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  defaultBufferMin: 5,
  startAddress: null,
  calendarAutoStart: false,
  calendarIds: null,
  meetingKeywords: ['interview', 'important'],
  weatherOn: true,
  calmMode: false,
  quietStart: null,
  quietEnd: null,
  appearance: 'system',
  iconVariant: 0,
  palette: 0,
  customHex: null,
};
