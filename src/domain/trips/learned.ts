// Trims a place's buffer on a weekday when the user keeps arriving early.

import { totalBufferMin } from '../countdown';
import type { Place } from '../records/place';
import type { Trip } from '../records/trip';
import { MINUTE, WEEKDAYS, type Weekday } from '../time';

const LEAST_ARRIVALS = 3;
const LEAST_EARLY_MIN = 2;
const MAX_TRIM_MIN = 10;
/** About three months of one weekday, so that old habits age out. */
const RUN_LENGTH = 13;

export const NOTHING_LEARNED: Pick<Place, 'learnedAdjustMin' | 'earlyRuns'> = {
  learnedAdjustMin: WEEKDAYS.map(() => 0),
  earlyRuns: WEEKDAYS.map(() => []),
};

/** Arrival is recorded before parking, and was already delayed by any trim. */
function minutesToSpare({ arriveBy, buffer }: Trip, arrivedAt: number): number {
  const trim =
    totalBufferMin({ ...buffer, learned: 0 }) - totalBufferMin(buffer);
  return Math.round((arriveBy - arrivedAt) / MINUTE) - buffer.parking + trim;
}

function adjustmentFor(run: number[]): number {
  if (run.length < LEAST_ARRIVALS) return 0;
  const sorted = [...run].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  const median =
    ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
  return -Math.min(Math.floor(median), MAX_TRIM_MIN);
}

export function learnFromArrival(
  place: Place,
  trip: Trip,
  arrivedAt: number,
  weekday: Weekday
): Place {
  if (arrivedAt > trip.arriveBy) return { ...place, ...NOTHING_LEARNED };
  const spare = minutesToSpare(trip, arrivedAt);
  const earlyRuns = place.earlyRuns.map((run, day) => {
    if (day !== weekday) return run;
    return spare >= LEAST_EARLY_MIN ? [...run, spare].slice(-RUN_LENGTH) : [];
  });
  return {
    ...place,
    earlyRuns,
    learnedAdjustMin: earlyRuns.map(adjustmentFor),
  };
}
