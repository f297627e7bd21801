// Instants, and their reading on the phone's wall clock. The zone is always an
// argument, because Hermes keeps the old one after the phone's zone changes.

import moment, { type Moment } from 'moment';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Sunday is 0. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export interface Zone {
  /** Minutes east of UTC at that instant. */
  offsetMinAt(instant: number): number;
  uses24Hour: boolean;
}

function wallTime(instant: number, zone: Zone): number {
  return instant + zone.offsetMinAt(instant) * MINUTE;
}

/** For reading and formatting only: its value is not the instant. */
export function wallClock(instant: number, zone: Zone): Moment {
  return moment.utc(wallTime(instant, zone));
}

/** The local date, as a count of days since 1970-01-01. */
export function localDay(instant: number, zone: Zone): number {
  return Math.floor(wallTime(instant, zone) / DAY);
}

export function isSameDay(a: number, b: number, zone: Zone): boolean {
  return localDay(a, zone) === localDay(b, zone);
}

export function dayFromDate(date: string): number {
  return moment.utc(date, 'YYYY-MM-DD', true).valueOf() / DAY;
}

export function dateFromDay(day: number): string {
  return moment.utc(day * DAY).format('YYYY-MM-DD');
}

export function weekdayOf(day: number): Weekday {
  return moment.utc(day * DAY).day() as Weekday;
}

/** The local time as HH:mm. */
export function timeOfDay(instant: number, zone: Zone): string {
  return wallClock(instant, zone).format('HH:mm');
}

/**
 * When the wall clock reads HH:mm on a local day. A time that a clock change
 * skips moves forward, and a repeated one is its first reading.
 */
export function instantAt(day: number, time: string, zone: Zone): number {
  const wall = day * DAY + moment.duration(time).asMilliseconds();
  const byOldOffset = wall - zone.offsetMinAt(wall - DAY) * MINUTE;
  const byNewOffset = wall - zone.offsetMinAt(wall + DAY) * MINUTE;
  const isAfterChange =
    wallTime(byOldOffset, zone) !== wall &&
    wallTime(byNewOffset, zone) === wall;
  return isAfterChange ? byNewOffset : byOldOffset;
}
