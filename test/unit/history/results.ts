// Finished trips for the history and export tests.

import fc from 'fast-check';
import moment from 'moment';
import {
  resultSchema,
  type TripResult,
} from '../../../src/domain/records/result';
import { MINUTE } from '../../../src/domain/time';

export const AWKWARD_NAME = '=1+1, "<b>Café</b>" 東京';

/** Minutes late, negative when early, or how a trip ended without arriving. */
type Ending = number | 'missed' | 'noArrival';

/** A 20-minute drive, due at an ISO time that carries its offset. */
export function finished(
  due: string,
  ending: Ending,
  placeName = 'Office',
  changes: Partial<TripResult> = {}
) {
  const local = moment.parseZone(due);
  const arriveBy = local.valueOf();
  const deltaMin = typeof ending === 'number' ? ending : null;
  const end = arriveBy + (deltaMin ?? 0) * MINUTE;
  return resultSchema.parse({
    tripId: `trip-${arriveBy}`,
    departedAt: ending === 'missed' ? null : end - 20 * MINUTE,
    arrivedAt: deltaMin === null ? null : end,
    deltaMin,
    trafficMinCaught: 0,
    weekday: local.day(),
    outcome: deltaMin === null ? ending : 'arrived',
    arriveBy,
    offsetMin: local.utcOffset(),
    travelSec: 1200,
    mode: 'drive',
    source: 'manual',
    placeId: `place-${placeName}`,
    placeName,
    placeAddress: '1 High Street',
    ...changes,
  });
}

const ENDINGS: Ending[] = [
  -4,
  -2,
  3,
  -7,
  0,
  -3,
  'missed',
  -5,
  112,
  'noArrival',
];
const NAMES = [
  'Office',
  AWKWARD_NAME,
  'The Royal Infirmary, Outpatients Department, East Wing '.repeat(3),
  'مستشفى الملك فيصل',
  'School\ngate 🏫',
  'Riverside Leisure Centre',
  'Dentist',
];

/** Mixed trips spread evenly over a YYYY-MM month, latest first. */
export function monthOfTrips(month: string, count: number) {
  return Array.from({ length: count }, (_, index) => {
    const due = moment
      .utc(`${month}-01T10:00`)
      .add(Math.floor((index * 27 * 24 * 60) / count), 'minutes');
    const ending = ENDINGS[index % ENDINGS.length]!;
    return finished(due.format(), ending, NAMES[index % NAMES.length]);
  }).reverse();
}

export const anyResult = fc
  .record({
    minute: fc.integer({ min: 0, max: 3 * 365 * 24 * 60 }),
    offsetMin: fc.constantFrom(-720, -210, 0, 60, 345, 840),
    ending: fc.oneof(
      fc.integer({ min: -60, max: 120 }),
      fc.constantFrom<Ending>('missed', 'noArrival')
    ),
    name: fc.oneof(fc.constantFrom(...NAMES), fc.string({ unit: 'grapheme' })),
    trafficMinCaught: fc.nat(30),
  })
  .map(({ minute, offsetMin, ending, name, trafficMinCaught }) => {
    const due = moment.utc('2026-01-01').add(minute, 'minutes');
    return finished(due.utcOffset(offsetMin).format(), ending, name, {
      trafficMinCaught,
    });
  });
