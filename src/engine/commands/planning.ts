// From a search to a confirmed trip.

import {
  draftSchemaAt,
  eventStamp,
  typedTravelMinSchema,
  type TripDraft,
} from '../../domain/draft';
import { CommandError, failureOf } from '../../domain/errors';
import { pointOf } from '../../domain/geo';
import type { Trip } from '../../domain/records/trip';
import {
  isWaiting,
  placeOf,
  requireTrip,
  type Situation,
  type State,
} from '../../domain/state';
import { isProAt } from '../../domain/tier';
import { followedRouteIndex } from '../../domain/trips/alternates';
import { withDraft } from '../../domain/trips/applyDraft';
import { bufferFor } from '../../domain/trips/buffer';
import { confirmDraft } from '../../domain/trips/confirm';
import { trafficQuestion } from '../../domain/trips/estimate';
import { originsOf, originView, searchBias } from '../../domain/trips/origin';
import { usesWeather } from '../../domain/trips/weather';
import type { TripPreview } from '../../domain/view';
import type { Core } from '../core';
import type { Lanes } from '../lanes/createLanes';
import { fetchForecast } from '../lanes/forecasts';
import type { PlanningCommands } from '../types';
import { checked, requirePro } from './guards';

export function planningCommands(core: Core, lanes: Lanes): PlanningCommands {
  const { routing } = core.services;

  /** The draft as a trip, in a copy of the state that is never saved. */
  function tryOut(draft: TripDraft): {
    state: State;
    trip: Trip;
    situation: Situation;
  } {
    const situation = core.situation();
    const complete = checked(draftSchemaAt(situation.now), draft);
    const state = withDraft(core.state(), complete, situation);
    return { state, trip: requireTrip(state, draft.id), situation };
  }

  async function previewTrip(draft: TripDraft): Promise<TripPreview> {
    if (!draft.origin) await lanes.fixes.position.run();
    const { state, trip, situation } = tryOut(draft);
    const { now } = situation;
    const origin = originsOf(state, situation).get(trip.id);
    const place = placeOf(state, trip);
    const buffer = bufferFor(state, trip, situation);
    const preview: TripPreview = {
      origin: originView(origin),
      routes: [],
      failure: 'noOrigin',
      routeIndex: 0,
      knownTravelSec: trip.estimate?.travelSec ?? null,
      buffer,
      weather: trip.weather,
      fetchedAt: now,
    };
    if (!origin || !place) return preview;

    const question = trafficQuestion(
      state,
      { ...trip, buffer },
      origin,
      place,
      now
    );
    try {
      const routes = await routing.route(
        pointOf(origin),
        question.destination,
        question.mode,
        question.target,
        {
          leavingNow: question.leavingNow,
          withLine: true,
          alternates: isProAt(state.entitlement, now),
        }
      );
      const routeIndex = followedRouteIndex(routes, question.along);
      return { ...preview, routes, routeIndex, failure: null };
    } catch (error) {
      return { ...preview, failure: failureOf(error) };
    }
  }

  return {
    newId: () => core.situation().newId(),

    searchPlaces: (text, signal) =>
      routing.geocode(text, {
        near: searchBias(core.state(), core.situation()),
        typing: true,
        signal,
      }),

    previewTrip,

    async addForecast(draft, preview) {
      const { state, trip, situation } = tryOut(draft);
      const place = usesWeather(state, situation.now) && placeOf(state, trip);
      const weather =
        place && (await fetchForecast(core.services, place, trip.arriveBy));
      if (!weather) return preview;
      const buffer = bufferFor(state, { ...trip, weather }, situation);
      return { ...preview, weather, buffer };
    },

    confirmTrip: (draft, preview, choice) =>
      core.command((state, situation) => {
        const { now } = situation;
        const complete = checked(draftSchemaAt(now), draft);
        const before = state.trips.find(({ id }) => id === draft.id);
        if (
          draft.openedOn !== undefined &&
          draft.openedOn !== eventStamp(requireTrip(state, draft.id))
        ) {
          throw new CommandError(
            'The event has changed in your calendar. Open the trip again.'
          );
        }
        if (before && !isWaiting(before)) {
          throw new CommandError('You have already left for this trip.');
        }
        if (draft.mode === 'walk' && before?.mode !== 'walk') {
          requirePro(state, now, 'Walking');
        }
        if (choice && 'typedMin' in choice) {
          checked(typedTravelMinSchema, choice.typedMin);
        } else if (choice && choice.routeIndex > 0) {
          requirePro(state, now, 'Choosing a route');
        }
        return confirmDraft(state, complete, preview, choice, situation);
      }),
  };
}
