// The drafts that the trip editor and the map confirmation start from.

import { eventStamp, type TripDraft } from '../domain/draft';
import { HOUR, MINUTE } from '../domain/time';
import type { TripView } from '../domain/view';
import { destinationOf } from './placeSearch';

const ROUND_TIME = 5 * MINUTE;

/** Due in about an hour, at a round time. */
export function newDraft(id: string, now: number): TripDraft {
  return {
    id,
    destination: null,
    origin: null,
    arriveBy: Math.round((now + HOUR) / ROUND_TIME) * ROUND_TIME,
    mode: 'drive',
    bufferOverrideMin: null,
    repeatOn: null,
  };
}

export function draftOf(trip: TripView): TripDraft {
  const { id, place, origin, arriveBy, mode, bufferOverrideMin } = trip;
  return {
    id,
    openedOn: eventStamp(trip),
    destination: place && destinationOf(place),
    origin,
    arriveBy,
    mode,
    bufferOverrideMin,
    repeatOn: null,
  };
}
