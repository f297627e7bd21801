// The user's own word that they have left, have not, or have arrived. Saying it
// twice changes nothing.

import { pointOf } from '../geo';
import type { Trip } from '../records/trip';
import {
  isWaiting,
  mapTrips,
  patched,
  placeOf,
  type Situation,
  type State,
} from '../state';
import { finishTrip } from '../trips/finish';
import { depart } from './departure';
import { resume } from './resume';
import { ARRIVAL_RADIUS_M, withFix } from './whereabouts';

export function markLeft(state: State, trip: Trip, now: number): State {
  return isWaiting(trip) ? depart(state, trip, now) : state;
}

export function markNotLeft(state: State, trip: Trip): State {
  return isWaiting(trip) ? state : resume(state, trip, null);
}

export function markArrived(
  state: State,
  tripId: string,
  { now, zone }: Situation
): State {
  const trip = state.trips.find(({ id }) => id === tripId);
  if (!trip) return state;
  const arrived = mapTrips(
    finishTrip(
      state,
      { trip, outcome: 'arrived', arrivedAt: now, travelled: true },
      zone
    ),
    other =>
      isWaiting(other) ? patched(other, { pin: null, outside: null }) : other
  );
  const place = placeOf(state, trip);
  if (!place || state.permissions.location === 'granted') return arrived;

  // With no fixes, this is all that tells where the day's next trip starts.
  const whereabouts = withFix(null, {
    ...pointOf(place),
    at: now,
    accuracyM: ARRIVAL_RADIUS_M,
    speedMps: null,
  });
  return { ...arrived, whereabouts };
}
