// Decides when each of a trip's alerts sounds. The trip keeps the bookings, so
// that one which has fired never fires again, whatever restarts follow.

import { ALREADY_THERE_LEAD } from '../movement/arrival';
import { showsPresence } from '../movement/whereabouts';
import type { AlertKind, Booking, Trip } from '../records/trip';
import { patched, placeOf, type Situation, type State } from '../state';
import { HOUR, MINUTE, SECOND } from '../time';
import { afterQuietHours } from './quietHours';

/** The OS may fire an alert while it is being moved, so this near it stays put. */
export const TOO_LATE_TO_MOVE = 2 * SECOND;

/** An inexact alarm can be minutes late. From this on, a running app steps in. */
export const OVERDUE = 10 * SECOND;

const REMINDERS = [
  ['reminder10', 10 * MINUTE],
  ['reminder30', 30 * MINUTE],
] as const;
const NOTABLE_SHIFT = 5 * MINUTE;
const WEATHER_PREP_LEAD = 3 * HOUR;
const NO_ESTIMATE_LEAD = 90 * MINUTE;
const NO_ESTIMATE_PATIENCE = 10 * MINUTE;
const ERRAND_LEAD = 10 * MINUTE;

type Times = Partial<Record<AlertKind, number>>;

function bookingsOf(trip: Trip): [AlertKind, Booking][] {
  return Object.entries(trip.alerts) as [AlertKind, Booking][];
}

/** What is still to come, and the last one that fired, which stays on screen. */
export function currentBookings(trip: Trip): [AlertKind, Booking][] {
  const bookings = bookingsOf(trip);
  const lastFiredAt = Math.max(
    ...bookings.map(([, { at, fired }]) => (fired ? at : -Infinity))
  );
  return bookings.filter(
    ([kind, { at, fired }]) =>
      !fired || at === lastFiredAt || kind === 'leaveNow'
  );
}

export function isCommitted(booking: Booking, now: number): boolean {
  return booking.fired || booking.at - now <= TOO_LATE_TO_MOVE;
}

export function markFired(trip: Trip, now: number): Trip {
  return bookingsOf(trip).reduce((marked, [kind, { at, fired }]) => {
    if (fired || at > now) return marked;
    return {
      ...marked,
      alerts: { ...marked.alerts, [kind]: { at, fired: true } },
      toldLeaveAt: trip.leaveAt,
    };
  }, trip);
}

function courtesyTimes(trip: Trip, leaveAt: number, now: number): Times {
  const times: Times = {};
  const hasJumped =
    leaveAt - now <= HOUR &&
    (trip.toldLeaveAt ?? leaveAt) - leaveAt >= NOTABLE_SHIFT;
  if (hasJumped) times.earlier = now;

  // Traffic can carry the countdown past a reminder. It then sounds at once,
  // unless another alert is already saying the same.
  let isTold = hasJumped;
  for (const [kind, lead] of REMINDERS) {
    const booking = trip.alerts[kind];
    if (booking?.fired) break;
    if (leaveAt - lead > now) {
      times[kind] = leaveAt - lead;
    } else if (booking && !isTold) {
      times[kind] = now;
      isTold = true;
    }
  }
  return times;
}

function wantedTimes(state: State, trip: Trip, situation: Situation): Times {
  const { now } = situation;
  const { leaveAt, departedAt } = trip;
  const unmuted = (at: number): number => afterQuietHours(state, at, situation);

  if (departedAt !== null) {
    const mayBeErrand =
      leaveAt !== null &&
      leaveAt - departedAt > ERRAND_LEAD &&
      trip.progress !== 'nearer';
    return mayBeErrand && leaveAt > now ? { stillGoing: leaveAt } : {};
  }
  if (trip.addressIssue && trip.addressIssue !== 'pending') {
    return trip.event ? { checkAddress: unmuted(now) } : {};
  }
  if (leaveAt === null) {
    const warnAt = Math.max(
      trip.arriveBy - NO_ESTIMATE_LEAD,
      trip.createdAt + NO_ESTIMATE_PATIENCE
    );
    return warnAt > now && warnAt < trip.arriveBy && !trip.dormant
      ? { noEstimate: warnAt }
      : {};
  }
  if (trip.dormant) {
    // The user may go out while the app is not running, so only a late fix will do.
    const fix = state.whereabouts?.trusted;
    const place = placeOf(state, trip);
    const isSeenThere =
      fix &&
      place &&
      leaveAt - fix.at <= ALREADY_THERE_LEAD &&
      showsPresence(fix, place);
    return trip.dormant === 'covered' || isSeenThere
      ? {}
      : { leaveNow: Math.max(now, leaveAt) };
  }
  if (leaveAt <= now || trip.alerts.leaveNow?.fired) return { leaveNow: now };

  const courtesy = Object.entries(courtesyTimes(trip, leaveAt, now));
  const times: Times = {
    ...Object.fromEntries(courtesy.filter(([, at]) => unmuted(at) === at)),
    leaveNow: leaveAt,
  };
  if (trip.buffer.weather > 0) {
    const prepAt = unmuted(Math.max(now, trip.arriveBy - WEATHER_PREP_LEAD));
    if (prepAt < leaveAt) times.weatherPrep = prepAt;
  }
  return times;
}

export function bookAlerts(
  state: State,
  unbooked: Trip,
  situation: Situation
): Trip {
  const { now, onScreen } = situation;
  const trip =
    onScreen || unbooked.toldLeaveAt === null
      ? patched(unbooked, { toldLeaveAt: unbooked.leaveAt })
      : unbooked;
  const wanted = wantedTimes(state, trip, situation);
  const alerts: Trip['alerts'] = Object.fromEntries(
    Object.entries(wanted).map(([kind, at]) => [kind, { at, fired: false }])
  );
  for (const [kind, booking] of bookingsOf(trip)) {
    // Each further jump is news, so only that alert may sound again.
    const isNews = kind === 'earlier' && kind in wanted;
    if (isCommitted(booking, now) && !isNews) alerts[kind] = booking;
  }
  return markFired(patched(trip, { alerts }), now);
}
