// An invented town, with a place for any search text and streets between any
// two points.

import { metresBetween, type Point } from '../../../src/domain/geo';
import type { FoundPlace } from '../../../src/services/routing/types';
import { pick, seeded } from './chance';
import { bearingTo, pointFrom } from './geometry';

/** Where the phone starts: a real street, so that real routing works from it. */
export const HOME: Point = { lat: 51.5416, lon: -0.1028 };

const TOWN = 'Northbridge';
const STREETS = [
  'Mill Lane',
  'Canal Street',
  'Orchard Road',
  'Foundry Way',
  'Elm Avenue',
  'Market Square',
  'Quay Side',
] as const;

/** The same text always finds the same place, 3 to 5 km from `centre`. */
export function placeFor(text: string, centre: Point): FoundPlace {
  const tidy = text.trim().replace(/\s+/g, ' ');
  const chance = seeded(tidy.toLowerCase());
  const titled = tidy.replace(/(^| )\p{Ll}/gu, start => start.toUpperCase());
  const [name = '', ...rest] = titled.split(', ');
  const street = /^\d/.test(name)
    ? name
    : `${Math.ceil(chance() * 90)} ${pick(STREETS, chance())}`;
  return {
    ...pointFrom(centre, 3000 + chance() * 2000, chance() * 360),
    name,
    address: rest.length > 0 ? titled : `${street}, ${TOWN}`,
    isArea: false,
  };
}

// Corners in a square of streets that has the trip as its diagonal, in
// hundredths of a side: through the middle, then round either edge.
// prettier-ignore
const WAYS: [number, number][][] = [
  [[12, 0], [13, 17], [36, 19], [42, 24], [45, 33], [46, 58], [70, 60], [72, 86], [99, 88]],
  [[12, 0], [12, -6], [58, -4], [72, 2], [80, 14], [83, 46], [102, 48], [99, 88]],
  [[-9, 1], [-8, 38], [8, 40], [10, 72], [16, 86], [30, 93], [58, 95], [59, 109], [99, 110]],
];

/** The main way between two points, then two longer ones. */
export function streetLines(start: Point, end: Point): Point[][] {
  const unit = metresBetween(start, end) / Math.SQRT2 / 100;
  const bearing = bearingTo(start, end);
  const corner = ([right, left]: [number, number]): Point =>
    pointFrom(
      pointFrom(start, right * unit, bearing + 45),
      left * unit,
      bearing - 45
    );
  return WAYS.map(way => [start, ...way.map(corner), end]);
}
