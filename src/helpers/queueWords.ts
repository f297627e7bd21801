// What the queue says of a trip and of a repeating trip.

import { formatClock, formatTravel, weekdayName } from '../domain/format';
import type { Template } from '../domain/records/template';
import { isInPlay } from '../domain/state';
import { instantAt, isSameDay, type Zone } from '../domain/time';
import type { Origin, TripView } from '../domain/view';
import type { Tint } from '../theme/theme';
import { dayInSentence, FAILURE_WORDS, staleLabel } from './freshness';
import { MONDAY_FIRST } from './week';

interface TripNote {
  label: string;
  cause?: string;
  tint: Tint;
}

const CHECK_ADDRESS = { label: 'Check the address', tint: 'amber' } as const;

const ADDRESS_NOTES: Record<NonNullable<TripView['addressIssue']>, TripNote> = {
  pending: { label: 'Looking up the address', tint: 'neutral' },
  notFound: {
    ...CHECK_ADDRESS,
    cause: "It wasn't found on the map. No alert until you fix it.",
  },
  area: {
    ...CHECK_ADDRESS,
    cause: 'Only a town or region was found. No alert until you fix it.',
  },
  tooFar: {
    ...CHECK_ADDRESS,
    cause:
      "It's over 5 hours away. No alert until you're nearer or confirm it.",
  },
};

const NO_EXTRA_TRIP: TripNote = {
  label: 'No extra trip',
  cause: 'Another trip already takes you there.',
  tint: 'neutral',
};

export const DORMANT_NOTES: Record<
  NonNullable<TripView['dormant']>,
  TripNote
> = {
  there: {
    label: 'Already there',
    cause: 'It counts down only if you go somewhere else.',
    tint: 'neutral',
  },
  expected: NO_EXTRA_TRIP,
  covered: NO_EXTRA_TRIP,
};

function timingNote(trip: TripView, now: number, zone: Zone): TripNote | null {
  const cause = trip.failure ? FAILURE_WORDS[trip.failure].reason : undefined;
  if (trip.addressIssue) return { cause, ...ADDRESS_NOTES[trip.addressIssue] };
  if (trip.dormant) return DORMANT_NOTES[trip.dormant];
  if (!trip.estimate) {
    return cause
      ? { label: 'No travel time', cause, tint: 'amber' }
      : { label: 'Checking traffic', tint: 'neutral' };
  }
  const stale = staleLabel(trip, now, zone);
  return stale === null ? null : { label: stale, tint: 'neutral' };
}

/** Whatever stands between the trip and an alert that can be trusted. */
export function tripNotes(trip: TripView, now: number, zone: Zone): TripNote[] {
  const timing = timingNote(trip, now, zone);
  const notes = timing ? [timing] : [];
  if (trip.conflictsWith !== null) {
    const other = trip.conflictsWith
      ? `“${trip.conflictsWith}”`
      : 'another event';
    notes.push({
      label: 'Conflict',
      cause: `You can't make both this and ${other}.`,
      tint: 'red',
    });
  }
  if (trip.outOfOrder) {
    notes.push({
      label: 'Out of order',
      cause: "It's due before a trip above it.",
      tint: 'amber',
    });
  }
  return notes;
}

/** The time is null while no alert would sound at it. */
export function describeLeaving(
  trip: TripView,
  now: number,
  zone: Zone
): { label: string; time: string | null } {
  const { leaveAt, arriveBy } = trip;
  if (leaveAt === null || !isInPlay(trip)) {
    return { label: 'Leave at', time: null };
  }
  const isEve = !isSameDay(leaveAt, arriveBy, zone);
  return {
    label: isEve ? `Leave ${dayInSentence(leaveAt, now, zone)}` : 'Leave at',
    time: formatClock(leaveAt, zone),
  };
}

export function describeStart({ kind, name }: Origin): string {
  return `From ${kind === 'phone' ? name.toLowerCase() : name}`;
}

/** "Arrive by 08:45 · 20 min drive". */
export function describeArrival(trip: TripView, zone: Zone): string {
  const arrival = `Arrive by ${formatClock(trip.arriveBy, zone)}`;
  return trip.estimate && !trip.dormant
    ? `${arrival} · ${formatTravel(trip.estimate.travelSec)} ${trip.mode}`
    : arrival;
}

const NAMED_WEEKS: Record<string, string | undefined> = {
  '1234560': 'Every day',
  '12345': 'Weekdays',
  '60': 'Weekends',
};

/** "Weekdays · Arrive by 08:45", or "Mon, Thu · Arrive by 8:45 AM". */
export function describeRepeat(
  { weekdays, arriveTime }: Pick<Template, 'weekdays' | 'arriveTime'>,
  { uses24Hour }: Zone
): string {
  const days = MONDAY_FIRST.filter(day => weekdays.includes(day));
  const week =
    NAMED_WEEKS[days.join('')] ??
    days.map(day => weekdayName(day).slice(0, 3)).join(', ');
  // A wall-clock time reads the same in any zone.
  const utc = { uses24Hour, offsetMinAt: (): number => 0 };
  return `${week} · Arrive by ${formatClock(instantAt(0, arriveTime, utc), utc)}`;
}
