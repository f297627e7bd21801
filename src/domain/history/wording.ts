// Results and tallies in words, shared by the screens and the PDF.

import moment from 'moment';
import { formatClock, formatMinutes } from '../format';
import type { TripResult } from '../records/result';
import { DAY } from '../time';
import { dayOf, firstDayOf, zoneOf, type Month } from './months';
import {
  onTimePercent,
  verdictOf,
  VERDICTS,
  type Tally,
  type Verdict,
} from './tally';

export const NO_VALUE = '–';

export const VERDICT_NAMES: Record<Verdict, string> = {
  onTime: 'On time',
  late: 'Late',
  missed: 'Missed',
  noArrival: 'No arrival',
};

/** A local day, in one of moment's patterns. */
export function formatDate(day: number, pattern: string): string {
  return moment.utc(day * DAY).format(pattern);
}

export function formatMonth(month: Month, pattern = 'MMMM YYYY'): string {
  return formatDate(firstDayOf(month), pattern);
}

export function formatTrips(count: number): string {
  return count === 1 ? '1 trip' : `${count} trips`;
}

/** "92%", or a dash with no arrivals. */
export function formatRate(tally: Tally): string {
  const percent = onTimePercent(tally);
  return percent === null ? NO_VALUE : `${percent}%`;
}

/** "4 min early", "On time", "3 min late", "Missed" or "No arrival". */
export function describeResult(result: TripResult): string {
  const { deltaMin } = result;
  if (deltaMin === null || deltaMin === 0) {
    return VERDICT_NAMES[verdictOf(result)];
  }
  const side = deltaMin < 0 ? 'early' : 'late';
  return `${formatMinutes(Math.abs(deltaMin))} ${side}`;
}

/** "Mon 11 Jan · due 09:00". */
export function describeDue(result: TripResult, uses24Hour: boolean): string {
  const clock = formatClock(result.arriveBy, zoneOf(result, uses24Hour));
  return `${formatDate(dayOf(result), 'ddd D MMM')} · due ${clock}`;
}

/** When it was due, when it left and arrived, and how that went, a line each. */
export function describeJourney(
  result: TripResult,
  uses24Hour: boolean
): string {
  const { departedAt, arrivedAt } = result;
  const zone = zoneOf(result, uses24Hour);
  return [
    describeDue(result, uses24Hour),
    departedAt !== null && `Left at ${formatClock(departedAt, zone)}`,
    arrivedAt === null
      ? describeResult(result)
      : `Arrived at ${formatClock(arrivedAt, zone)} · ${describeResult(result)}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Of results that run latest first: "12 trips, from 3 Dec 2026 to 7 Jan 2027". */
export function describeSpan(results: TripResult[]): string {
  const [first, last] = [results.at(-1), results[0]].map(
    result => result && formatDate(dayOf(result), 'D MMM YYYY')
  );
  const dates = first === last ? `on ${last}` : `from ${first} to ${last}`;
  return `${formatTrips(results.length)}, ${dates}`;
}

/** What the rate is made of: "11 of 12 arrivals on time". */
export function describeArrivals({ onTime, late }: Tally): string {
  const arrivals = onTime + late;
  if (arrivals === 0) return 'No arrivals recorded';
  const noun = arrivals === 1 ? 'arrival' : 'arrivals';
  return `${onTime} of ${arrivals} ${noun} on time`;
}

/** "2 late". */
export function describeCount(tally: Tally, verdict: Verdict): string {
  return `${tally[verdict]} ${VERDICT_NAMES[verdict].toLowerCase()}`;
}

/** "4 trips: 3 on time, 1 missed". */
export function describeTally(tally: Tally): string {
  if (tally.trips === 0) return 'No trips';
  const counts = VERDICTS.filter(verdict => tally[verdict] > 0).map(verdict =>
    describeCount(tally, verdict)
  );
  return `${formatTrips(tally.trips)}: ${counts.join(', ')}`;
}

/** A bar, read aloud: "Monday, 75% on time. 4 trips: 3 on time, 1 late". */
export function describeRate(name: string, tally: Tally): string {
  const rate =
    onTimePercent(tally) === null ? '' : `, ${formatRate(tally)} on time`;
  return `${name}${rate}. ${describeTally(tally)}`;
}

/** A day, read aloud: "Monday 11 January. 1 trip: 1 late. At worst 4 min late". */
export function describeDay(day: number, tally: Tally): string {
  const worst =
    tally.late > 0
      ? `. At worst ${formatMinutes(tally.worstLateMin)} late`
      : '';
  return `${formatDate(day, 'dddd D MMMM')}. ${describeTally(tally)}${worst}`;
}

/** "You spent 4 h 10 min travelling on 12 trips, and missed 1 more." */
export function summariseMonth({ trips, missed, travelMin }: Tally): string {
  if (missed === trips) return `You missed ${formatTrips(missed)}.`;
  const spent = `You spent ${formatMinutes(travelMin)} travelling on ${formatTrips(trips - missed)}`;
  return missed > 0 ? `${spent}, and missed ${missed} more.` : `${spent}.`;
}
