// Derives what the screens read from the state. Parts that did not change are
// taken from the previous view, so their screens do not render again.

import { conflictsIn } from './calendar/conflicts';
import { savedPlaces } from './places';
import { isCalm } from './plan/snapshot';
import type { Place } from './records/place';
import {
  EMPTY_STATE,
  isActive,
  isWaiting,
  nameOf,
  patched,
  placeOf,
  type Situation,
  type State,
} from './state';
import { isProAt } from './tier';
import type { Zone } from './time';
import { staleAt } from './trips/cadence';
import { originsOf, originView, phonePosition } from './trips/origin';
import type { AppView, TemplateView, TripView } from './view';

export function emptyView(zone: Zone): AppView {
  return {
    status: 'loading',
    zone,
    permissions: EMPTY_STATE.permissions,
    settings: EMPTY_STATE.settings,
    isPro: false,
    proSource: 'none',
    calm: false,
    active: null,
    queue: [],
    underWay: [],
    places: [],
    templates: [],
    history: { status: 'loading', results: [] },
    position: null,
    problems: {
      unsaved: false,
      setAside: 0,
      calendarUnreadable: false,
      alertsUnbooked: false,
    },
  };
}

function tripViews(
  state: State,
  situation: Situation,
  previous: AppView
): TripView[] {
  const origins = originsOf(state, situation);
  const conflicts = conflictsIn(
    isProAt(state.entitlement, situation.now) ? state.trips : [],
    origins
  );
  const shown = new Map(
    [...previous.queue, ...previous.underWay].map(trip => [trip.id, trip])
  );
  let latestArrival = -Infinity;
  return state.trips.map(trip => {
    if (isWaiting(trip)) latestArrival = Math.max(latestArrival, trip.arriveBy);
    const view: TripView = {
      ...trip,
      place: placeOf(state, trip),
      name: nameOf(state, trip),
      startsFrom: originView(origins.get(trip.id)),
      staleAt: staleAt(trip),
      outOfOrder: trip.arriveBy < latestArrival,
      conflictsWith: conflicts.get(trip.id) ?? null,
    };
    return patched(shown.get(trip.id) ?? view, view);
  });
}

const sortedPlaces = new WeakMap<State['places'], Place[]>();

function placeViews(state: State): Place[] {
  const places =
    sortedPlaces.get(state.places) ??
    savedPlaces(state).sort(
      (a, b) => b.visitCount - a.visitCount || b.createdAt - a.createdAt
    );
  sortedPlaces.set(state.places, places);
  return places;
}

function templateViews(state: State): TemplateView[] {
  return [...state.templates.values()]
    .flatMap(template => {
      const place = state.places.get(template.placeId);
      return place ? { ...template, place } : [];
    })
    .sort((a, b) => (a.arriveTime + a.id < b.arriveTime + b.id ? -1 : 1));
}

export function buildView(
  state: State,
  situation: Situation,
  previous: AppView
): AppView {
  const isPro = isProAt(state.entitlement, situation.now);
  const trips = tripViews(state, situation, previous);
  const view = patched(previous, {
    status: 'ready',
    permissions: state.permissions,
    settings: state.settings,
    isPro,
    proSource: isPro ? state.entitlement.proSource : 'none',
    calm: isCalm(state, situation.now),
    active: trips.find(isActive) ?? null,
    queue: trips.filter(isWaiting),
    underWay: trips.filter(trip => !isWaiting(trip)),
    templates: templateViews(state),
    position: phonePosition(state, situation),
    problems: { ...previous.problems, setAside: state.setAside },
  });
  // These two go by identity: the list is long, and a zone is all behaviour.
  const places = placeViews(state);
  return places === view.places && situation.zone === view.zone
    ? view
    : { ...view, places, zone: situation.zone };
}
