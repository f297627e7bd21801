// One month on one sheet. The busier the month, the tighter its layout; one
// with more trips than can be read on a sheet is totalled by day, and says so.

import { formatMinutes } from '../format';
import { dayOf, type Month } from '../history/months';
import { recapOf, type RecapDay } from '../history/recap';
import { travelMinOf, verdictOf, VERDICTS } from '../history/tally';
import {
  describeResult,
  describeTally,
  formatDate,
  formatMonth,
  formatRate,
  NO_VALUE,
  VERDICT_NAMES,
} from '../history/wording';
import type { TripResult } from '../records/result';
import { element, table, type Column } from './html';

// These fill a sheet at the line heights in the report's style sheet.
const MAX_ROOMY_TRIPS = 40;
const MAX_LISTED_TRIPS = 124;

const DATE_PATTERN = 'ddd D';

export type ReadClock = (instant: number, offsetMin: number) => string;

const DAY_COLUMNS: Column<RecapDay>[] = [
  { heading: 'Day', text: ({ day }) => formatDate(day, DATE_PATTERN) },
  { heading: 'Trips', text: ({ tally }) => String(tally.trips) },
  ...VERDICTS.map(verdict => ({
    heading: VERDICT_NAMES[verdict],
    text: ({ tally }: RecapDay) => String(tally[verdict]),
  })),
  { heading: 'Rate', text: ({ tally }) => formatRate(tally) },
  { heading: 'Travel', text: ({ tally }) => formatMinutes(tally.travelMin) },
];

function dayTotals(days: RecapDay[]): string {
  const note = `More than ${MAX_LISTED_TRIPS} trips do not fit on a page, so this month is totalled by day. The CSV and JSON exports list every trip.`;
  return table(DAY_COLUMNS, days) + element('p', note, 'note');
}

function tripList(
  trips: TripResult[],
  days: RecapDay[],
  readClock: ReadClock
): string {
  const dates = new Map(
    days.map(({ day }) => [day, formatDate(day, DATE_PATTERN)])
  );
  const date = (trip: TripResult): string => dates.get(dayOf(trip)) ?? NO_VALUE;
  const clock =
    (field: 'arriveBy' | 'departedAt' | 'arrivedAt') => (trip: TripResult) => {
      const instant = trip[field];
      return instant === null ? NO_VALUE : readClock(instant, trip.offsetMin);
    };
  const travel = (trip: TripResult): string => {
    const minutes = travelMinOf(trip);
    return minutes === null ? NO_VALUE : formatMinutes(minutes);
  };
  const destination: Column<TripResult> = {
    heading: 'Destination',
    text: trip => trip.placeName,
  };
  const result = {
    heading: 'Result',
    text: describeResult,
    className: verdictOf,
  };

  if (trips.length <= MAX_ROOMY_TRIPS) {
    return table(
      [
        { heading: 'Day', width: 8, text: date },
        destination,
        { heading: 'Due', width: 10, text: clock('arriveBy') },
        { heading: 'Left', width: 10, text: clock('departedAt') },
        { heading: 'Arrived', width: 10, text: clock('arrivedAt') },
        { heading: 'Travel', width: 11, text: travel },
        { ...result, width: 17 },
      ],
      trips
    );
  }
  const columns = [
    { heading: 'Day', width: 14, text: date },
    { heading: 'Due', width: 17, text: clock('arriveBy') },
    destination,
    { ...result, width: 29 },
  ];
  const half = Math.ceil(trips.length / 2);
  return `<div class="tight">${table(columns, trips.slice(0, half))}${table(columns, trips.slice(half))}</div>`;
}

export function monthPage(
  month: Month,
  trips: TripResult[],
  readClock: ReadClock
): string {
  const { tally, days } = recapOf(month, trips);
  const busyDays = days.filter(day => day.tally.trips > 0);
  const summary = [
    describeTally(tally),
    `On-time rate ${formatRate(tally)}`,
    `Travel ${formatMinutes(tally.travelMin)}`,
  ].join(' · ');
  return [
    '<section><header>',
    element('h1', formatMonth(month)),
    element('span', 'Doorcue trip history'),
    '</header>',
    element('p', summary),
    trips.length > MAX_LISTED_TRIPS
      ? dayTotals(busyDays)
      : tripList(trips, busyDays, readClock),
    '</section>',
  ].join('');
}
