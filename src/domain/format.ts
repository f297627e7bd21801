// Times and lengths in words, shared by the screens and the alerts.

import moment from 'moment';
import { localDay, wallClock, type Weekday, type Zone } from './time';

/** "08:05" or "8:05 AM", as the phone is set. */
export function formatClock(instant: number, zone: Zone): string {
  return wallClock(instant, zone).format(zone.uses24Hour ? 'HH:mm' : 'h:mm A');
}

const NEAR_DAYS: Record<number, string | undefined> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "Today", "Tomorrow" or "Mon 11 Jan". */
export function formatDay(instant: number, now: number, zone: Zone): string {
  return (
    NEAR_DAYS[localDay(instant, zone) - localDay(now, zone)] ??
    wallClock(instant, zone).format('ddd D MMM')
  );
}

/** "45 min", and from 100 minutes on "1 h 40 min". */
export function formatMinutes(minutes: number): string {
  if (minutes < 100) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** A travel time to the nearest minute, and never less than one. */
export function formatTravel(travelSec: number): string {
  return formatMinutes(Math.max(1, Math.round(travelSec / 60)));
}

export function weekdayName(weekday: Weekday): string {
  return moment.weekdays(weekday);
}

/** Shortens text to `limit` characters without splitting one in half. */
export function clip(text: string, limit: number): string {
  const characters = Array.from(text.slice(0, 2 * limit + 1));
  return characters.length > limit
    ? `${characters.slice(0, limit - 1).join('')}…`
    : text;
}

/** A name cut to fit in a sentence. */
export function shortName(name: string): string {
  return clip(name, 60);
}
