// The day and month that a result belongs to, read on the clock of the place
// where the trip was made.

import type { TripResult } from '../records/result';
import { DAY, localDay, type Zone } from '../time';

export const MONTHS_IN_YEAR = 12;

/** Twelve times the year, plus the month counted from 0. */
export type Month = number;

export function zoneOf({ offsetMin }: TripResult, uses24Hour = true): Zone {
  return { offsetMinAt: () => offsetMin, uses24Hour };
}

export function dayOf(result: TripResult): number {
  return localDay(result.arriveBy, zoneOf(result));
}

export function monthOf(day: number): Month {
  const date = new Date(day * DAY);
  return date.getUTCFullYear() * MONTHS_IN_YEAR + date.getUTCMonth();
}

export function yearOf(month: Month): number {
  return Math.floor(month / MONTHS_IN_YEAR);
}

export function monthsOfYear(year: number): Month[] {
  return Array.from(
    { length: MONTHS_IN_YEAR },
    (_, index) => year * MONTHS_IN_YEAR + index
  );
}

export function firstDayOf(month: Month): number {
  return Date.UTC(yearOf(month), month % MONTHS_IN_YEAR) / DAY;
}

/** Only months with trips. Each keeps its results in the order given. */
export function groupByMonth(results: TripResult[]): Map<Month, TripResult[]> {
  const months = new Map<Month, TripResult[]>();
  for (const result of results) {
    const month = monthOf(dayOf(result));
    const group = months.get(month);
    if (group) group.push(result);
    else months.set(month, [result]);
  }
  return months;
}
