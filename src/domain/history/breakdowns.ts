// The history tallied by destination and by weekday.

import type { TripResult } from '../records/result';
import type { Weekday } from '../time';
import { addToTally, emptyTally, type Tally } from './tally';

export interface DestinationTally {
  placeId: string;
  name: string;
  address: string;
  tally: Tally;
}

export interface WeekdayTally {
  weekday: Weekday;
  tally: Tally;
}

/**
 * Most trips first. Given the latest result first, a renamed place goes by its
 * newest name, and the more recent of two equals leads.
 */
export function tallyByDestination(results: TripResult[]): DestinationTally[] {
  const destinations = new Map<string, DestinationTally>();
  for (const result of results) {
    let destination = destinations.get(result.placeId);
    if (!destination) {
      destination = {
        placeId: result.placeId,
        name: result.placeName,
        address: result.placeAddress,
        tally: emptyTally(),
      };
      destinations.set(result.placeId, destination);
    }
    addToTally(destination.tally, result);
  }
  return [...destinations.values()].sort(
    (a, b) => b.tally.trips - a.tally.trips
  );
}

/** One tally for each day of `week`, in its order. */
export function tallyByWeekday(
  results: TripResult[],
  week: readonly Weekday[]
): WeekdayTally[] {
  const days = week.map(weekday => ({ weekday, tally: emptyTally() }));
  for (const result of results) {
    const day = days[week.indexOf(result.weekday)];
    if (day) addToTally(day.tally, result);
  }
  return days;
}
