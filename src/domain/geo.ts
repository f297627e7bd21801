// Positions, lines of them, and distances.

import polyline from '@mapbox/polyline';
import * as z from 'zod';

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

/** A point that the user knows by a name. */
export const spotSchema = pointSchema.extend({
  name: z.string(),
  address: z.string(),
});
export type Spot = z.infer<typeof spotSchema>;

export const fixSchema = pointSchema.extend({
  /** When the phone was there, not when the fix was delivered. */
  at: z.number(),
  accuracyM: z.number().min(0),
  /** As the phone reported it, or null when unknown. */
  speedMps: z.number().nullable(),
});
export type Fix = z.infer<typeof fixSchema>;

/** Within this of a place, the phone is in its neighbourhood. */
export const NEARBY_M = 500;

const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;

export function metresBetween(a: Point, b: Point): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lon - a.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function pointOf({ lat, lon }: Point): Point {
  return { lat, lon };
}

export function spotOf({ name, address, lat, lon }: Spot): Spot {
  return { name, address, lat, lon };
}

export function decodeLine(line: string): Point[] {
  return polyline.decode(line).map(([lat, lon]) => ({ lat, lon }));
}
