// Adds, edits and deletes places, with what that means for their trips.

import { foldText } from './foldText';
import { clip } from './format';
import { metresBetween, spotOf, type Spot } from './geo';
import { MAX_NAME_LENGTH } from './records/fields';
import type { Place, PlaceForm } from './records/place';
import {
  isWaiting,
  mapTrips,
  withoutRecords,
  withRecords,
  type State,
} from './state';
import { WEEKDAYS } from './time';
import { rerouted } from './trips/create';
import { cancelTrips } from './trips/finish';
import { NOTHING_LEARNED } from './trips/learned';

const SAME_DOOR_M = 30;

export function createPlace(id: string, spot: Spot, now: number): Place {
  return {
    ...spotOf(spot),
    ...NOTHING_LEARNED,
    id,
    name: clip(spot.name.trim(), MAX_NAME_LENGTH) || 'Unnamed place',
    defaultBufferMin: null,
    parkingBufferMin: 0,
    weekdayBufferMin: WEEKDAYS.map(() => null),
    visitCount: 0,
    saved: false,
    createdAt: now,
  };
}

export function savedPlaces(state: State): Place[] {
  return [...state.places.values()].filter(place => place.saved);
}

/** The same door, also if the user has renamed it since. */
export function isSamePlace(place: Spot, spot: Spot): boolean {
  return (
    metresBetween(place, spot) <= SAME_DOOR_M &&
    (foldText(place.address) === foldText(spot.address) ||
      foldText(place.name) === foldText(spot.name))
  );
}

export function savePlace(state: State, form: PlaceForm, now: number): State {
  const before = state.places.get(form.id) ?? createPlace(form.id, form, now);
  const hasMoved = metresBetween(before, form) > SAME_DOOR_M;
  const places = withRecords(state.places, [
    { ...before, ...form, ...(hasMoved && NOTHING_LEARNED), saved: true },
  ]);
  return mapTrips({ ...state, places }, trip =>
    hasMoved && trip.placeId === form.id && isWaiting(trip)
      ? rerouted(trip)
      : trip
  );
}

export function deletePlace(state: State, placeId: string): State {
  const refersToIt = (record: { placeId: string | null }): boolean =>
    record.placeId === placeId;
  return {
    ...cancelTrips(state, refersToIt),
    places: withoutRecords(state.places, place => place.id === placeId),
    templates: withoutRecords(state.templates, refersToIt),
    lookups: withoutRecords(state.lookups, refersToIt),
  };
}

export function resetLearned(state: State, placeId: string): State {
  const place = state.places.get(placeId);
  const reset = place ? [{ ...place, ...NOTHING_LEARNED }] : [];
  return { ...state, places: withRecords(state.places, reset) };
}
