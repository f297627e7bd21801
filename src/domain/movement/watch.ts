// Which trip is watched for departure.

import { LIVE_WINDOW } from '../countdown';
import { canAutoEnd } from '../permissions';
import type { Trip } from '../records/trip';
import {
  isActive,
  isWaiting,
  latestLeave,
  type Situation,
  type State,
} from '../state';
import { isSameDay } from '../time';
import { originsOf, type TripOrigin } from '../trips/origin';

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
      (onScreen && isSameDay(trip.arriveBy, now, zone)))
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
