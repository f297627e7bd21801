// A trip as the editor holds it, and the rules that it must meet to be saved.

import * as z from 'zod';
import { spotSchema } from './geo';
import { bufferMinSchema, modeSchema, weekdaysSchema } from './records/fields';
import type { Trip } from './records/trip';
import { DAY } from './time';

const MAX_DAYS_AHEAD = 366;
const MAX_TYPED_MIN = 24 * 60;
const TYPED_MIN_ERROR = `Use a whole number of minutes from 1 to ${MAX_TYPED_MIN}.`;

const destinationSchema = z.object(
  {
    ...spotSchema.shape,
    /** Null for a search result that is not a place yet. */
    placeId: z.string().nullable(),
  },
  { error: 'Choose a destination.' }
);
export type Destination = z.infer<typeof destinationSchema>;

const completeDraftSchema = z.object({
  /** The trip's id, fixed when the editor opens, so two confirms make one trip. */
  id: z.string(),
  /** For an edit: `eventStamp` of the trip when the draft was made from it. */
  openedOn: z.string().optional(),
  destination: destinationSchema,
  origin: spotSchema.nullable(),
  arriveBy: z.number({ error: 'Choose an arrival date and time.' }),
  mode: modeSchema,
  bufferOverrideMin: bufferMinSchema.nullable(),
  /** Set to make a recurring template from this trip. */
  repeatOn: weekdaysSchema.nullable(),
});
export type CompleteDraft = z.infer<typeof completeDraftSchema>;

export type TripDraft = Omit<CompleteDraft, 'destination'> & {
  destination: Destination | null;
};

export type DraftErrors = Partial<Record<keyof TripDraft, string>>;

export const typedTravelMinSchema = z
  .int(TYPED_MIN_ERROR)
  .min(1, TYPED_MIN_ERROR)
  .max(MAX_TYPED_MIN, TYPED_MIN_ERROR);

/** Changes when the trip's calendar event is moved or relocated. */
export function eventStamp({ event }: Trip): string {
  return event ? `${event.startsAt} ${event.where}` : '';
}

export function draftSchemaAt(now: number): z.ZodType<CompleteDraft> {
  return completeDraftSchema.extend({
    arriveBy: completeDraftSchema.shape.arriveBy
      .gt(now, 'Choose an arrival time in the future.')
      .lte(now + MAX_DAYS_AHEAD * DAY, 'Choose a time within the next year.'),
  });
}

/** One message for each field that is wrong. Empty when the draft can be saved. */
export function draftErrors(draft: TripDraft, now: number): DraftErrors {
  const issues = draftSchemaAt(now).safeParse(draft).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(issue => [String(issue.path[0]), issue.message])
  );
}
