// One month in review: how late each day ran, and where the time went.

import type { TripResult } from '../records/result';
import { weekdayOf, type Weekday } from '../time';
import { tallyByDestination, type DestinationTally } from './breakdowns';
import { dayOf, firstDayOf, type Month } from './months';
import { addToTally, emptyTally, tallyOf, type Tally } from './tally';

export const SLIGHTLY_LATE_MIN = 5;
const TOP_DESTINATIONS = 3;

export const LATENESS_LEVELS = [
  'onTime',
  'slightlyLate',
  'veryLate',
  'unknown',
] as const;
export type Lateness = (typeof LATENESS_LEVELS)[number];

export interface RecapDay {
  /** Days since 1970-01-01. */
  day: number;
  dayOfMonth: number;
  tally: Tally;
}

export interface Recap {
  tally: Tally;
  days: RecapDay[];
  /** Most travel time first. A missed trip went nowhere, so it is left out. */
  topDestinations: DestinationTally[];
}

/** `results` are that month's, as `groupByMonth` gives them. */
export function recapOf(month: Month, results: TripResult[]): Recap {
  const firstDay = firstDayOf(month);
  const days = Array.from(
    { length: firstDayOf(month + 1) - firstDay },
    (_, index) => ({
      day: firstDay + index,
      dayOfMonth: index + 1,
      tally: emptyTally(),
    })
  );
  for (const result of results) {
    const day = days[dayOf(result) - firstDay];
    if (day) addToTally(day.tally, result);
  }
  const made = results.filter(result => result.outcome !== 'missed');
  const topDestinations = tallyByDestination(made)
    .sort((a, b) => b.tally.travelMin - a.tally.travelMin)
    .slice(0, TOP_DESTINATIONS);
  return { tally: tallyOf(results), days, topDestinations };
}

/** A day goes by its worst trip. Null with no trips. */
export function latenessOf(tally: Tally): Lateness | null {
  if (tally.trips === 0) return null;
  if (tally.missed > 0 || tally.worstLateMin > SLIGHTLY_LATE_MIN) {
    return 'veryLate';
  }
  if (tally.late > 0) return 'slightlyLate';
  return tally.onTime > 0 ? 'onTime' : 'unknown';
}

/** Calendar rows with `week` as their columns, and null outside the month. */
export function weeksOf(
  days: RecapDay[],
  week: readonly Weekday[]
): (RecapDay | null)[][] {
  const blanks = days[0] ? week.indexOf(weekdayOf(days[0].day)) : 0;
  return Array.from(
    { length: Math.ceil((blanks + days.length) / week.length) },
    (_, row) =>
      week.map(
        (_day, column) => days[row * week.length + column - blanks] ?? null
      )
  );
}
