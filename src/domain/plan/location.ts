// How much location the trips need, and the geofences that back it up.

import { pointOf } from '../geo';
import { ARRIVAL_RADIUS_M } from '../movement/arrival';
import { isInLiveWindow, isWatchable } from '../movement/watch';
import { ORIGIN_RADIUS_M } from '../movement/whereabouts';
import { canAutoEnd } from '../permissions';
import type { Trip } from '../records/trip';
import {
  isActive,
  isInPlay,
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
  const circles = [
    ['origin', trip.pin ?? trip.estimate?.from, ORIGIN_RADIUS_M],
    ['destination', placeOf(state, trip), ARRIVAL_RADIUS_M],
  ] as const;
  return circles.flatMap(([name, centre, radiusM]) =>
    centre ? { ...pointOf(centre), id: `${name}.${trip.id}`, radiusM } : []
  );
}

/** The next trip is fenced however far off it is: nothing else wakes an iPhone. */
export function plannedFences(state: State): Fence[] {
  if (!canAutoEnd(state.permissions)) return [];
  const next = state.trips.find(trip => isWaiting(trip) && isInPlay(trip));
  return state.trips
    .filter(trip => trip === next || trip.state !== 'queued')
    .flatMap(trip => fencesFor(state, trip))
    .slice(0, MAX_FENCES);
}
