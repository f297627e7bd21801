// What a finished trip leaves in the history. It keeps its place's name, so it
// outlives the place.

import * as z from 'zod';
import { modeSchema, sourceSchema, weekdaySchema } from './fields';

export const resultSchema = z.object({
  tripId: z.string(),
  departedAt: z.number().nullable(),
  arrivedAt: z.number().nullable(),
  /** Rounded up, so it is 0 or less exactly when on time. Null with no arrival. */
  deltaMin: z.int().nullable(),
  trafficMinCaught: z.int().min(0),
  weekday: weekdaySchema,
  outcome: z.enum(['arrived', 'noArrival', 'missed']),
  arriveBy: z.number(),
  /** The zone's offset at arriveBy, so a row keeps its date after a flight. */
  offsetMin: z.int(),
  /** The last estimate. */
  travelSec: z.number().nullable(),
  mode: modeSchema,
  source: sourceSchema,
  placeId: z.string(),
  placeName: z.string(),
  placeAddress: z.string(),
});
export type TripResult = z.infer<typeof resultSchema>;
