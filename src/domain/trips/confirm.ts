// Confirms a draft with the route or the minutes that the user chose.

import type { CompleteDraft } from '../draft';
import { decodeLine } from '../geo';
import type { Route } from '../records/estimate';
import type { RouteLine } from '../records/routeLine';
import type { Trip } from '../records/trip';
import {
  placeOf,
  putTrip,
  requireTrip,
  withRecords,
  type Situation,
  type State,
} from '../state';
import type { RouteChoice, TripPreview } from '../view';
import { withDraft } from './applyDraft';
import { rerouted } from './create';
import { trafficQuestion, typedEstimate, withReply } from './estimate';
import { rememberStart } from './likelyStart';
import { startSoonest } from './queue';
import { retimeTrips } from './retime';

function lineOf(id: string, route: Route, isAlternate: boolean): RouteLine[] {
  const points = decodeLine(route.polyline);
  const [start, end] = [points[0], points.at(-1)];
  const alternate = isAlternate ? route.polyline : null;
  return start && end ? [{ id, start, end, alternate }] : [];
}

function withChoice(
  state: State,
  trip: Trip,
  preview: TripPreview,
  choice: RouteChoice,
  now: number
): State {
  if (choice && 'typedMin' in choice) {
    const estimate = typedEstimate(choice.typedMin, now);
    return putTrip(state, { ...trip, estimate, failure: preview.failure });
  }
  const route = choice && preview.routes[choice.routeIndex];
  const place = placeOf(state, trip);
  if (!route || !place || !preview.origin) return putTrip(state, trip);

  const { routeIndex } = choice;
  const chosen = routeIndex === preview.routeIndex ? trip : rerouted(trip);
  const origin = { ...preview.origin, seenAt: null };
  const question = trafficQuestion(
    state,
    chosen,
    origin,
    place,
    preview.fetchedAt
  );
  const timed = withReply(
    { ...chosen, routeIndex: 0 },
    { question, answer: route }
  );
  const lines = withRecords(
    state.lines,
    lineOf(trip.id, route, routeIndex > 0)
  );
  return putTrip(
    { ...state, lines },
    { ...timed, routeIndex, routeChanged: false, weather: trip.weather }
  );
}

export function confirmDraft(
  state: State,
  draft: CompleteDraft,
  preview: TripPreview,
  choice: RouteChoice,
  situation: Situation
): State {
  const drafted = withDraft(state, draft, situation);
  const trip = requireTrip(drafted, draft.id);
  const weather = preview.weather ?? trip.weather;
  const timed = withChoice(
    drafted,
    { ...trip, weather },
    preview,
    choice,
    situation.now
  );
  const start = preview.origin?.kind === 'phone' ? preview.origin : null;
  return startSoonest(
    retimeTrips(rememberStart(timed, draft.id, start), situation),
    ({ id }) => id === draft.id
  );
}
