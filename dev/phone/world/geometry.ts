// Flat-map geometry, which is close enough across a town.

import { metresBetween, type Point } from '../../../src/domain/geo';

const METRES_PER_DEGREE = 111_195;
const RADIANS = Math.PI / 180;

/** The point so many metres away. Bearings run clockwise from north, in degrees. */
export function pointFrom(start: Point, metres: number, bearing = 0): Point {
  const degrees = metres / METRES_PER_DEGREE;
  const east = degrees * Math.sin(bearing * RADIANS);
  return {
    lat: start.lat + degrees * Math.cos(bearing * RADIANS),
    lon: start.lon + east / Math.cos(start.lat * RADIANS),
  };
}

export function bearingTo(start: Point, end: Point): number {
  const east = (end.lon - start.lon) * Math.cos(start.lat * RADIANS);
  return Math.atan2(east, end.lat - start.lat) / RADIANS;
}

export function lengthOf(line: Point[]): number {
  return line.reduce(
    (total, point, index) =>
      total + metresBetween(line[index - 1] ?? point, point),
    0
  );
}

/** Where one is after so many metres from `start` through `stops`. */
export function pointAlong(
  start: Point,
  stops: Point[],
  metres: number
): Point {
  let [here, left] = [start, metres];
  for (const stop of stops) {
    const leg = metresBetween(here, stop);
    if (left < leg) return pointFrom(here, left, bearingTo(here, stop));
    [here, left] = [stop, left - leg];
  }
  return here;
}
