// How much location the trips need, and the geofences that back it up.

import { metresBetween, NEARBY_M, pointOf, type Point } from '../geo';
import { isInLiveWindow, isWatchable } from '../movement/watch';
import { ARRIVAL_RADIUS_M, ORIGIN_RADIUS_M } from '../movement/whereabouts';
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

/** Near the leave time the fence follows the phone, so each move wakes the app. */
function originCentre(
  state: State,
  trip: Trip,
  now: number
): Point | undefined {
  const from = trip.pin ?? trip.estimate?.from ?? undefined;
  const rest = state.whereabouts?.rest;
  const follows = !trip.pin && isWaiting(trip) && isInLiveWindow(trip, now);
  return follows && from && rest && metresBetween(from, rest) > ORIGIN_RADIUS_M
    ? rest
    : from;
}

function fencesFor(state: State, trip: Trip, now: number): Fence[] {
  // After departure the origin's fence has to notice a return, so it shrinks.
  const originRadius = isWaiting(trip) ? ORIGIN_RADIUS_M : ARRIVAL_RADIUS_M;
  const circles = [
    [
      'origin',
      originCentre(state, trip, now),
      trip.dormant ? NEARBY_M : originRadius,
    ],
    ['destination', placeOf(state, trip), ARRIVAL_RADIUS_M],
  ] as const;
  return circles.flatMap(([name, centre, radiusM]) =>
    centre ? { ...pointOf(centre), id: `${name}.${trip.id}`, radiusM } : []
  );
}

/** The next trip is fenced however far off it is: nothing else wakes an iPhone. */
export function plannedFences(state: State, now: number): Fence[] {
  if (!canAutoEnd(state.permissions)) return [];
  const next = state.trips.find(trip => isWaiting(trip) && isInPlay(trip));
  return state.trips
    .filter(
      trip =>
        trip === next || trip.dormant === 'there' || trip.state !== 'queued'
    )
    .flatMap(trip => fencesFor(state, trip, now))
    .slice(0, MAX_FENCES);
}
