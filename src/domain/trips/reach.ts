// Sets aside the trips that nobody is going to make: those too far away, and
// events that need no journey. A trip that the user confirmed is never one.

import { metresBetween, NEARBY_M } from '../geo';
import { showsPresence } from '../movement/whereabouts';
import type { Trip } from '../records/trip';
import {
  isAtSite,
  isWaiting,
  patched,
  placeOf,
  type Situation,
  type State,
} from '../state';
import { isSameDay } from '../time';
import type { TripOrigin } from './origin';

const TOO_FAR_SEC = 5 * 3600;
/** No road covers this in five hours, which tells the same while offline. */
const TOO_FAR_M = 650_000;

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

/** It takes leaving the neighbourhood to undo this, so its edge does not flicker. */
function isThere(state: State, trip: Trip, origin: TripOrigin | null): boolean {
  const place = placeOf(state, trip);
  if (!place || !origin || origin.after) return false;
  if (trip.dormant === 'there') return metresBetween(origin, place) <= NEARBY_M;
  const fix = origin.kind === 'phone' ? state.whereabouts?.trusted : null;
  return isAtSite(state, trip, origin) && (!fix || showsPresence(fix, place));
}

/** Returns a step that marks one trip. */
export function reachMarker(
  state: State,
  { now, zone }: Situation
): (trip: Trip, origin: TripOrigin | null) => Trip {
  // A commute and a meeting at the same time and place are one journey.
  const rank = (trip: Trip): number =>
    isWaiting(trip) ? Number(trip.confirmed) : 2;
  const leaders = new Map<number, Trip>();
  for (const trip of state.trips) {
    const leader = leaders.get(trip.arriveBy);
    if (!leader || rank(trip) > rank(leader)) leaders.set(trip.arriveBy, trip);
  }

  const previous = new Map(
    state.trips.map((trip, index) => [trip.id, state.trips[index - 1]])
  );

  function coverFor(trip: Trip): Trip | null {
    const goesThere = (other: Trip): boolean =>
      other.arriveBy >= now && isAtSite(state, trip, placeOf(state, other));
    const leader = leaders.get(trip.arriveBy);
    if (leader && leader.id !== trip.id && goesThere(leader)) return leader;

    const before = previous.get(trip.id);
    const isEarlierThatDay =
      before &&
      before.arriveBy < trip.arriveBy &&
      isSameDay(before.arriveBy, trip.arriveBy, zone);
    return isEarlierThatDay && goesThere(before) ? before : null;
  }

  function dormancy(trip: Trip, origin: TripOrigin | null): Trip['dormant'] {
    const hasAlerted = trip.alerts.leaveNow?.fired && !trip.dormant;
    if (trip.confirmed || !trip.event || hasAlerted) return null;
    if (isThere(state, trip, origin)) return 'there';
    if (trip.arriveBy < now) return trip.dormant;
    const cover = coverFor(trip);
    if (!cover) return null;
    return (trip.leaveAt ?? 0) <= cover.arriveBy ? 'covered' : 'expected';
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
