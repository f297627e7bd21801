// The ends of a trip: arrived, never seen to arrive, missed or cancelled.

import type { TripResult } from '../records/result';
import type { Trip } from '../records/trip';
import {
  isAtSite,
  isInPlay,
  isWaiting,
  nameOf,
  placeOf,
  withRecords,
  type Situation,
  type State,
} from '../state';
import { HOUR, localDay, MINUTE, weekdayOf, type Zone } from '../time';
import { trafficMinCaught } from './estimate';
import { learnFromArrival } from './learned';
import { rememberStart } from './likelyStart';
import { dropTrips } from './queue';
import { markSpent } from './spent';

const ARRIVAL_GRACE = 2 * HOUR;

export interface Ending {
  trip: Trip;
  outcome: TripResult['outcome'];
  arrivedAt: number | null;
  /** The phone went there, as opposed to being there already or never leaving. */
  travelled: boolean;
}

function resultOf(
  state: State,
  { trip, outcome, arrivedAt }: Ending,
  zone: Zone
): TripResult {
  return {
    tripId: trip.id,
    departedAt: trip.departedAt,
    arrivedAt,
    // Adding 0 turns the -0 of a few seconds early into 0.
    deltaMin:
      arrivedAt === null
        ? null
        : Math.ceil((arrivedAt - trip.arriveBy) / MINUTE) + 0,
    trafficMinCaught: trafficMinCaught(trip.estimate),
    weekday: weekdayOf(localDay(trip.arriveBy, zone)),
    outcome,
    arriveBy: trip.arriveBy,
    offsetMin: zone.offsetMinAt(trip.arriveBy),
    travelSec: trip.estimate?.travelSec ?? null,
    mode: trip.mode,
    source: trip.source,
    placeId: trip.placeId ?? '',
    placeName: nameOf(state, trip),
    placeAddress: placeOf(state, trip)?.address ?? '',
  };
}

function recordVisit(state: State, ending: Ending, result: TripResult): State {
  const place = placeOf(state, ending.trip);
  if (!place || !ending.travelled) return state;
  const visited = { ...place, visitCount: place.visitCount + 1 };
  const learned =
    ending.arrivedAt === null
      ? visited
      : learnFromArrival(
          visited,
          ending.trip,
          ending.arrivedAt,
          result.weekday
        );
  const { occurrence, pin } = ending.trip;
  const places = withRecords(state.places, [learned]);
  return rememberStart({ ...state, places }, occurrence?.templateId, pin);
}

function recordEnding(state: State, ending: Ending, zone: Zone): State {
  const result = resultOf(state, ending, zone);
  const finished = [...state.finished, result];
  return recordVisit({ ...state, finished }, ending, result);
}

function close(
  state: State,
  trips: Trip[],
  how: 'skipped' | 'finished'
): State {
  const ids = new Set(trips.map(trip => trip.id));
  return dropTrips(markSpent(state, trips, how), trip => ids.has(trip.id));
}

export function finishTrip(state: State, ending: Ending, zone: Zone): State {
  return close(recordEnding(state, ending, zone), [ending.trip], 'finished');
}

export function cancelTrips(
  state: State,
  isCancelled: (trip: Trip) => boolean
): State {
  return close(state, state.trips.filter(isCancelled), 'skipped');
}

/** The last instant at which the trip is still open. */
export function deadlineOf(trip: Trip): number {
  return isWaiting(trip) ? trip.arriveBy : trip.arriveBy + ARRIVAL_GRACE;
}

function expiryOf(state: State, trip: Trip): Ending {
  const travelled = !isWaiting(trip);
  const arrivedAt = trip.atDoorSince;
  if (arrivedAt !== null)
    return { trip, outcome: 'arrived', arrivedAt, travelled };
  // With auto-end off, the origin has followed the phone there.
  const gotThere = isAtSite(state, trip, trip.estimate?.from);
  const outcome = travelled || gotThere ? 'noArrival' : 'missed';
  return { trip, outcome, arrivedAt, travelled };
}

/** Waits for stored fixes, which may yet show that the trip was made. */
export function expireTrips(state: State, situation: Situation): State {
  const seenUpTo = Math.min(situation.now, situation.caughtUpTo);
  const expired = state.trips.filter(trip => deadlineOf(trip) < seenUpTo);
  const recorded = expired
    // A trip that was set aside was not the user's to miss.
    .filter(trip => isInPlay(trip) || !isWaiting(trip))
    .reduce(
      (next, trip) => recordEnding(next, expiryOf(state, trip), situation.zone),
      state
    );
  return close(recorded, expired, 'finished');
}
