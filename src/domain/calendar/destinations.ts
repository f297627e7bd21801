// Turns a calendar's location text into a place, and remembers the answer.

import { foldText } from '../foldText';
import { metresBetween, type Spot } from '../geo';
import { createPlace, savedPlaces } from '../places';
import type { Lookup } from '../records/lookup';
import type { Place } from '../records/place';
import type { Trip } from '../records/trip';
import {
  isWaiting,
  mapTrips,
  withoutRecords,
  withRecords,
  type Situation,
  type State,
} from '../state';
import { rerouted } from '../trips/create';

const SAME_BUILDING_M = 40;
const LOOKUPS_KEPT = 1000;

export interface Finding {
  text: string;
  /** Null when nothing was found. */
  found: (Spot & { isArea: boolean }) | null;
}

export function destinationFor(
  state: State,
  text: string
): Pick<Trip, 'placeId' | 'addressIssue'> {
  const lookup = state.lookups.get(foldText(text));
  return lookup
    ? { placeId: lookup.placeId, addressIssue: lookup.issue }
    : { placeId: null, addressIssue: 'pending' };
}

/** Each distinct text that a trip is waiting on, soonest first. */
export function textsToLookUp(state: State): string[] {
  const texts = new Map<string, string>();
  for (const { event, addressIssue } of state.trips) {
    if (event && addressIssue === 'pending') {
      texts.set(foldText(event.where), event.where);
    }
  }
  return [...texts.values()];
}

function remember(state: State, added: Lookup[]): State {
  const ids = new Set(added.map(lookup => lookup.id));
  const next = { ...state, lookups: withRecords(state.lookups, added) };
  return mapTrips(next, trip => {
    const { event } = trip;
    if (!event || trip.confirmed || !isWaiting(trip)) return trip;
    return ids.has(foldText(event.where))
      ? rerouted({ ...trip, ...destinationFor(next, event.where) })
      : trip;
  });
}

/** Forgets the oldest lookups, and the one-off places that only they used. */
function trimmed(state: State): State {
  if (state.lookups.size <= LOOKUPS_KEPT) return state;
  const inUse = new Set(
    state.trips.map(({ event }) => event && foldText(event.where))
  );
  const oldest = new Set(
    [...state.lookups.values()].sort((a, b) => b.at - a.at).slice(LOOKUPS_KEPT)
  );
  const lookups = withoutRecords(
    state.lookups,
    lookup => oldest.has(lookup) && !lookup.byUser && !inUse.has(lookup.id)
  );
  const needed = new Set(
    [...lookups.values(), ...state.trips, ...state.templates.values()].map(
      record => record.placeId
    )
  );
  const places = withoutRecords(
    state.places,
    place => !place.saved && !needed.has(place.id)
  );
  return { ...state, lookups, places };
}

export function applyFindings(
  untrimmed: State,
  findings: Finding[],
  { now, newId }: Situation
): State {
  const fresh = new Map(
    findings
      .map(finding => [foldText(finding.text), finding.found] as const)
      .filter(([id]) => !untrimmed.lookups.has(id))
  );
  if (fresh.size === 0) return untrimmed;

  const state = trimmed(untrimmed);
  const saved = savedPlaces(state);
  const created: Place[] = [];
  const lookups = [...fresh].map(([id, found]): Lookup => {
    const lookup = { id, byUser: false, at: now };
    if (!found || found.isArea) {
      return { ...lookup, placeId: null, issue: found ? 'area' : 'notFound' };
    }
    let place = saved.find(own => metresBetween(own, found) <= SAME_BUILDING_M);
    if (!place) created.push((place = createPlace(newId(), found, now)));
    return { ...lookup, placeId: place.id, issue: null };
  });
  const places = withRecords(state.places, created);
  return remember({ ...state, places }, lookups);
}

/** The user's correction also mends every other event with that text. */
export function rememberCorrection(
  state: State,
  text: string,
  placeId: string,
  now: number
): State {
  return remember(state, [
    { id: foldText(text), placeId, issue: null, byUser: true, at: now },
  ]);
}
