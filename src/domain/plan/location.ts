// How much location the trips need, and the geofences that back it up.

import { pointOf } from '../geo';
import { ARRIVAL_RADIUS_M } from '../movement/arrival';
import { isInLiveWindow, isWatchable } from '../movement/watch';
import { ORIGIN_RADIUS_M } from '../movement/whereabouts';
import { canAutoEnd } from '../permissions';
import type { Trip } from '../records/trip';
import {
  isActive,
  isWaiting,
  latestLeave,
  placeOf,
  type Situation,
  type State,
} from '../state';
import { HOUR } from '../time';
import type { Fence, LocationNeed } from './types';

/** The most that iOS monitors for one app. */
const MAX_FENCES = 20;

export function locationNeed(state: State, situation: Situation): LocationNeed {
  const { now } = situation;
  if (state.permissions.location !== 'granted') return 'off';
  const needsPrecise = (trip: Trip): boolean =>
    !isWaiting(trip) ||
    (isActive(trip) &&
      canAutoEnd(state.permissions) &&
      latestLeave(trip) - now <= HOUR);
  if (state.trips.some(needsPrecise)) return 'precise';

  // Queued trips count, since iOS cannot begin its session later from a pocket.
  const needsCoarse = (trip: Trip): boolean =>
    isInLiveWindow(trip, now) ||
    (isActive(trip) && isWatchable(state, trip, situation));
  return state.trips.some(needsCoarse) ? 'coarse' : 'off';
}

function fencesFor(state: State, trip: Trip): Fence[] {
  const place = placeOf(state, trip);
  const fences: Fence[] = [];
  if (trip.pin) {
    const id = `origin.${trip.id}`;
    fences.push({ ...pointOf(trip.pin), id, radiusM: ORIGIN_RADIUS_M });
  }
  if (place && (trip.pin || !isWaiting(trip))) {
    const id = `destination.${trip.id}`;
    fences.push({ ...pointOf(place), id, radiusM: ARRIVAL_RADIUS_M });
  }
  return fences;
}

export function plannedFences(state: State): Fence[] {
  return canAutoEnd(state.permissions)
    ? state.trips.flatMap(trip => fencesFor(state, trip)).slice(0, MAX_FENCES)
    : [];
}
