// The point that the watched trip's departure is measured from.

import { metresBetween, NEARBY_M, pointOf, type Fix, type Point } from '../geo';
import type { Trip } from '../records/trip';
import {
  isWaiting,
  mapTrips,
  patched,
  putTrip,
  type Situation,
  type State,
} from '../state';
import { MINUTE } from '../time';
import { currentWatch, type Watch } from './watch';
import {
  hasSettled,
  hasStopped,
  isAccurate,
  isMoving,
  isStanding,
} from './whereabouts';

export const FRESH_FIX = 2 * MINUTE;

const ASLEEP_AFTER = 10 * MINUTE;
const FENCE_LAG_M = 1000;

/** A phone that the origin's fence has just woken is already on its way out. */
function startOf({ estimate }: Trip, fix: Fix): Point {
  const fenced = estimate?.from;
  const hasJustLeft =
    fenced &&
    fix.at - fenced.at > ASLEEP_AFTER &&
    metresBetween(fix, fenced) <= FENCE_LAG_M &&
    fix.speedMps !== null &&
    !isStanding(fix);
  return pointOf(hasJustLeft ? fenced : fix);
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
  const { at } = latest;
  if (!isAccurate(latest) || trusted.at !== at || now - at > FRESH_FIX)
    return null;

  // Another trip's drive must not count as this one's departure.
  const leftAt =
    state.trips.find(other => !isWaiting(other))?.departedAt ?? Infinity;
  if (!reached && leftAt === Infinity)
    return { ...startOf(trip, latest), at, reached };

  // Dropping someone off can take less than a full stop.
  const hasPaused =
    hasStopped(known) ||
    (origin.after !== null && at > leftAt && !isMoving(latest));
  const isThere =
    (reached && hasPaused && metresBetween(latest, origin) <= NEARBY_M) ||
    (origin.kind !== 'typed' && hasSettled(known, leftAt));
  return isThere ? { ...pointOf(latest), at, reached } : null;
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
