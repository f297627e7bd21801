// What is known of a trip's travel time, buffer and weather.

import * as z from 'zod';
import { pointSchema } from '../geo';

export const estimateSchema = z.object({
  travelSec: z.number().min(0),
  fetchedAt: z.number(),
  /** The user typed the minutes because no traffic could be had. */
  typed: z.boolean(),
  /** Where it was timed from, and when that was last known to be the origin. */
  from: pointSchema.extend({ at: z.number() }).nullable(),
  /** The first live reading, then the latest changes. Empty when typed. */
  trend: z.array(z.object({ at: z.number(), travelSec: z.number() })),
  peakTravelSec: z.number().min(0),
});
export type Estimate = z.infer<typeof estimateSchema>;

/** Minutes. A weekday override stands in place of the base, which is then 0. */
export const bufferSchema = z.object({
  base: z.int(),
  weekday: z.int(),
  weather: z.int(),
  parking: z.int(),
  firstTime: z.int(),
  meeting: z.int(),
  learned: z.int(),
});
export type BufferBreakdown = z.infer<typeof bufferSchema>;

const forecastSchema = z.object({
  condition: z.enum(['clear', 'rain', 'snow', 'other']),
  precipProb: z.number().min(0).max(1),
});
export type Forecast = z.infer<typeof forecastSchema>;

export const weatherCacheSchema = forecastSchema.extend({
  forTime: z.number(),
  fetchedAt: z.number(),
});
export type WeatherCache = z.infer<typeof weatherCacheSchema>;

export interface Route {
  travelSec: number;
  distanceM: number | null;
  /** Encoded at precision 5. Empty when no line was asked for or sent. */
  polyline: string;
  /** The line to be timed could not be followed, so this is a new route. */
  replanned?: boolean;
}
