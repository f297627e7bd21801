// A small known history, and a way to open the History tab on it.

import type { TripResult } from '../../src/domain/records/result';
import type { Preview } from '../support/preview';
import { AWKWARD_NAME, finished } from '../unit/history/results';

export const FIVE_TRIPS = [
  finished('2027-04-09T09:00+01:00', -4, 'Office', { trafficMinCaught: 8 }),
  finished('2027-04-08T18:00+01:00', 3, AWKWARD_NAME, { trafficMinCaught: 5 }),
  finished('2027-04-08T09:00+01:00', 0, 'Office'),
  finished('2027-04-05T15:30+01:00', 'missed', 'Dentist'),
  finished('2027-03-31T23:30-07:00', 'noArrival', 'Airport'),
];

export async function openHistory(
  preview: Preview,
  results: TripResult[],
  start: Parameters<Preview['start']>[0] = {}
) {
  await preview.start(start);
  await preview.phone(async (phone, given) => {
    for (const result of given) await phone.engine.restoreResult(result);
  }, results);
  await preview.openTab('History');
}
