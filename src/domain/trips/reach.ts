// Sets aside the trips that nobody is going to make: those too far away, and
// those that need no journey. A trip that the user confirmed is never one.

import { metresBetween, type Point } from '../geo';
import type { Trip } from '../records/trip';
import { isWaiting, patched, placeOf, type State } from '../state';
import type { TripOrigin } from './origin';

const TOO_FAR_SEC = 5 * 3600;
/** No road covers this in five hours, which tells the same while offline. */
const TOO_FAR_M = 650_000;
/** Wider than the arrival circle, since fixes are vague indoors. */
const SAME_SITE_M = 200;

export function isAtSite(
  state: State,
  trip: Trip,
  point: Point | null | undefined
): boolean {
  const place = placeOf(state, trip);
  return !!place && !!point && metresBetween(point, place) <= SAME_SITE_M;
}

function isTooFar(
  state: State,
  trip: Trip,
  origin: TripOrigin | null
): boolean {
  const place = placeOf(state, trip);
  if (trip.confirmed || !place) return false;
  return (
    (trip.estimate
      ? trip.estimate.travelSec > TOO_FAR_SEC
      : trip.failure === 'noRoute') ||
    (origin !== null && metresBetween(origin, place) > TOO_FAR_M)
  );
}

/** Returns a step that marks one trip. */
export function reachMarker(
  state: State
): (trip: Trip, origin: TripOrigin | null) => Trip {
  // A commute and a meeting at the same time and place are one journey.
  const rank = (trip: Trip): number =>
    isWaiting(trip) ? Number(trip.confirmed) : 2;
  const leaders = new Map<number, Trip>();
  for (const trip of state.trips) {
    const leader = leaders.get(trip.arriveBy);
    if (!leader || rank(trip) > rank(leader)) leaders.set(trip.arriveBy, trip);
  }

  function dormancy(trip: Trip, origin: TripOrigin | null): Trip['dormant'] {
    if (trip.confirmed) return null;
    const leader = leaders.get(trip.arriveBy) ?? trip;
    if (
      leader.id !== trip.id &&
      isAtSite(state, trip, placeOf(state, leader))
    ) {
      return 'covered';
    }
    if (!isAtSite(state, trip, origin)) return null;
    return origin?.after ? 'covered' : 'there';
  }

  return (trip, origin) => {
    const otherIssue =
      trip.addressIssue === 'tooFar' ? null : trip.addressIssue;
    const marked = patched(trip, {
      addressIssue: isTooFar(state, trip, origin) ? 'tooFar' : otherIssue,
      dormant: dormancy(trip, origin),
    });
    if (!origin)
      return patched(marked, { failure: 'noOrigin', askedFrom: null });
    return trip.failure === 'noOrigin' ? { ...marked, failure: null } : marked;
  };
}
