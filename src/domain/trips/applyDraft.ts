// Turns a draft into a trip. The map confirmation runs the same rule on a copy
// of the state, so the leave time that it shows is the one that Home will.

import isEqual from 'fast-deep-equal';
import { rememberCorrection } from '../calendar/destinations';
import type { CompleteDraft, Destination } from '../draft';
import { createPlace, isSamePlace } from '../places';
import type { Place } from '../records/place';
import type { Template } from '../records/template';
import type { Trip } from '../records/trip';
import {
  patched,
  putTrip,
  withoutRecords,
  withRecords,
  type Situation,
  type State,
} from '../state';
import {
  instantAt,
  localDay,
  timeOfDay,
  weekdayOf,
  type Weekday,
} from '../time';
import { createTrip, movedTo, rearmed, rerouted } from './create';

function placeFor(
  state: State,
  destination: Destination,
  { now, newId }: Situation
): Place {
  return (
    state.places.get(destination.placeId ?? '') ??
    [...state.places.values()].find(place => isSamePlace(place, destination)) ??
    createPlace(newId(), destination, now)
  );
}

function edited(trip: Trip, draft: CompleteDraft, placeId: string): Trip {
  const { origin, mode, bufferOverrideMin } = draft;
  const routed = patched(trip, { placeId, origin, mode });
  const timed = movedTo(
    routed === trip ? trip : rerouted(routed),
    draft.arriveBy
  );
  return {
    ...(bufferOverrideMin === trip.bufferOverrideMin ? timed : rearmed(timed)),
    bufferOverrideMin,
    confirmed: true,
    addressIssue: null,
    pin: isEqual(origin, trip.origin) ? trip.pin : null,
  };
}

/** The template takes the trip's id, so a second confirm makes no second one. */
function repeated(
  state: State,
  trip: Trip & { placeId: string },
  weekdays: Weekday[],
  { zone }: Situation
): State {
  const { id, placeId, origin, mode, bufferOverrideMin } = trip;
  const day = localDay(trip.arriveBy, zone);
  const template: Template = {
    id,
    placeId,
    origin,
    mode,
    bufferOverrideMin,
    weekdays,
    arriveTime: timeOfDay(trip.arriveBy, zone),
    usualStart: null,
    active: true,
    firstDay: day,
  };
  const next = {
    ...state,
    templates: withRecords(state.templates, [template]),
  };
  if (!weekdays.includes(weekdayOf(day))) return next;
  const at = instantAt(day, template.arriveTime, zone);
  return putTrip(next, {
    ...trip,
    source: 'template',
    occurrence: { templateId: id, day, at },
  });
}

/** The state with the draft as a trip, but with no new travel time yet. */
export function withDraft(
  state: State,
  draft: CompleteDraft,
  situation: Situation
): State {
  const { id, arriveBy } = draft;
  const before =
    state.trips.find(trip => trip.id === id) ??
    createTrip(
      { id, arriveBy, placeId: null, source: 'manual' },
      situation.now
    );
  const found = placeFor(state, draft.destination, situation);
  const place = patched(found, { saved: found.saved || before.event === null });
  const trip = { ...edited(before, draft, place.id), placeId: place.id };

  let next = putTrip(
    {
      ...state,
      places: withRecords(state.places, [place]),
      lines: withoutRecords(
        state.lines,
        line => line.id === id && !trip.estimate
      ),
    },
    trip
  );
  if (before.event && before.placeId !== place.id) {
    next = rememberCorrection(
      next,
      before.event.where,
      place.id,
      situation.now
    );
  }
  if (draft.repeatOn && before.source === 'manual') {
    next = repeated(next, trip, draft.repeatOn, situation);
  }
  return next;
}
