// Which trip is watched for departure, and the pin that it is measured from.

import { LIVE_WINDOW } from '../countdown';
import { metresBetween, NEARBY_M, pointOf, type Point } from '../geo';
import { canAutoEnd } from '../permissions';
import type { Trip } from '../records/trip';
import {
  isActive,
  isWaiting,
  latestLeave,
  mapTrips,
  patched,
  putTrip,
  type Situation,
  type State,
} from '../state';
import { localDay, MINUTE } from '../time';
import { originsOf, type TripOrigin } from '../trips/origin';
import { hasSettled, hasStopped, isAccurate, isMoving } from './whereabouts';

export const FRESH_FIX = 2 * MINUTE;

export interface Watch {
  trip: Trip;
  origin: TripOrigin;
}

export function isInLiveWindow(trip: Trip, now: number): boolean {
  return trip.addressIssue === null && latestLeave(trip) - now <= LIVE_WINDOW;
}

export function isWatchable(
  state: State,
  trip: Trip,
  { now, zone, onScreen }: Situation
): boolean {
  return (
    canAutoEnd(state.permissions) &&
    (isInLiveWindow(trip, now) ||
      (onScreen && localDay(trip.arriveBy, zone) === localDay(now, zone)))
  );
}

export function currentWatch(state: State, situation: Situation): Watch | null {
  const active = state.trips.find(isActive);
  if (!active || !isWatchable(state, active, situation)) return null;
  const origins = originsOf(state, situation);

  // If the user put a later trip first, leaving now means leaving for that one.
  let trip = active;
  let before = origins.get(trip.id)?.after;
  while (
    before &&
    isWaiting(before) &&
    latestLeave(before) >= latestLeave(active)
  ) {
    trip = before;
    before = origins.get(trip.id)?.after;
  }
  const origin = origins.get(trip.id);
  return origin ? { trip, origin } : null;
}

/** A typed or chained origin counts only once the phone has been there. */
function pinFor(
  state: State,
  { trip, origin }: Watch,
  now: number
): Trip['pin'] {
  const reached = origin.kind === 'typed' || origin.kind === 'chained';
  if (trip.pin && (trip.pin.reached || !reached)) return trip.pin;

  const known = state.whereabouts;
  if (!known) return null;
  const { latest, trusted } = known;
  const isSound = isAccurate(latest) && trusted.at === latest.at;
  if (!isSound || now - latest.at > FRESH_FIX) return null;

  const leftAt = origin.after?.departedAt ?? Infinity;
  // Dropping someone off can take less than a full stop.
  const hasPaused =
    hasStopped(known) || (latest.at > leftAt && !isMoving(latest));
  const isThere =
    !reached ||
    (hasPaused && metresBetween(latest, origin) <= NEARBY_M) ||
    hasSettled(known, leftAt);
  return isThere ? { ...pointOf(latest), at: latest.at, reached } : null;
}

/** Unwatched, a trip has no pin, so its origin follows the phone. */
export function settlePins(state: State, situation: Situation): State {
  const watch = currentWatch(state, situation);
  return mapTrips(state, trip => {
    if (!isWaiting(trip)) return trip;
    const pin =
      trip === watch?.trip ? pinFor(state, watch, situation.now) : null;
    return pin === trip.pin ? trip : { ...trip, pin, outside: null };
  });
}

/**
 * Arrival is seen up to 150 m short of the door. Measured from that fix, a car
 * park beyond the door would look like leaving again.
 */
export function pinAtArrival(
  state: State,
  door: Point,
  situation: Situation
): State {
  const watch = currentWatch(state, situation);
  if (!watch) return state;
  const reached = watch.origin.kind !== 'phone';
  if (reached && metresBetween(watch.origin, door) > NEARBY_M) return state;
  const pin = { ...pointOf(door), at: situation.now, reached };
  return putTrip(state, patched(watch.trip, { pin, outside: null }));
}
