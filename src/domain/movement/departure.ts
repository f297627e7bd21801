// Decides that the user has left. A false departure would cancel the alert, so
// one distant fix is never enough unless the phone itself reports speed.

import type { Fix } from '../geo';
import type { Trip } from '../records/trip';
import { isActive, patched, placeOf, putTrip, type State } from '../state';
import { SECOND } from '../time';
import { startNext } from '../trips/queue';
import type { Watch } from './watch';
import { isMoving, isOutside, surelyFrom } from './whereabouts';

/** Two sources can report one reading under slightly different times. */
const ECHO = 10 * SECOND;
const FASTEST_MPS = 70;

export function depart(state: State, trip: Trip, at: number): State {
  const departed = putTrip(state, {
    ...trip,
    state: 'departed',
    dormant: null,
    departedAt: at,
    alerts: {},
    outside: null,
  });
  return isActive(trip) ? startNext(departed) : departed;
}

function isEcho(a: Fix, b: Fix): boolean {
  return (
    a.at === b.at ||
    (a.lat === b.lat && a.lon === b.lon && Math.abs(a.at - b.at) <= ECHO)
  );
}

/** `latestAt` is the time of the newest fix seen before this one. */
export function judgeDeparture(
  state: State,
  { trip, origin }: Watch,
  fix: Fix,
  latestAt: number
): State {
  const { pin, outside } = trip;
  if (!pin || fix.at <= pin.at) return state;
  if (!outside && fix.at > trip.arriveBy) return state;

  // A late fix counts only if it comes directly before the one that is waiting.
  const isLate = fix.at <= latestAt;
  if (isLate && (!outside || fix.at <= outside.after)) return state;

  // A long red light can pin a chained trip short of the stop that it follows.
  const previousStop = origin.after && placeOf(state, origin.after);
  if (!isOutside(fix, pin) || (previousStop && !isOutside(fix, previousStop))) {
    const stillWaiting =
      isLate && outside ? { ...outside, after: fix.at } : null;
    return putTrip(state, patched(trip, { outside: stillWaiting }));
  }
  if (outside && isEcho(outside.fix, fix)) return state;

  // One of the two is a jump, and nothing yet says which. The next fix pins anew.
  const seconds = (fix.at - pin.at) / SECOND;
  if (
    latestAt === pin.at &&
    !isMoving(fix) &&
    surelyFrom(fix, pin) > FASTEST_MPS * seconds
  ) {
    return putTrip(state, { ...trip, pin: null });
  }
  if (outside || isMoving(fix)) {
    const leftAt = Math.min(fix.at, outside?.fix.at ?? Infinity);
    return depart(state, { ...trip, progress: 'away' }, leftAt);
  }
  return putTrip(state, { ...trip, outside: { fix, after: latestAt } });
}
