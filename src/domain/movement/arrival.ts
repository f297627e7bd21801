// Decides that the user has arrived, and whether the time of it is known.

import { metresBetween, type Fix, type Point } from '../geo';
import type { Trip } from '../records/trip';
import {
  latestLeave,
  patched,
  placeOf,
  putTrip,
  type Situation,
  type State,
} from '../state';
import { HOUR, MINUTE, SECOND } from '../time';
import { finishTrip, type Ending } from '../trips/finish';
import { pinAtArrival } from './pins';
import { resume } from './resume';
import type { Watch } from './watch';
import {
  ARRIVAL_RADIUS_M,
  hasStopped,
  isAccurate,
  isOutside,
  isStanding,
  REST_RADIUS_M,
} from './whereabouts';

export const ALREADY_THERE_LEAD = 10 * MINUTE;

const LONGEST_GAP = 15 * MINUTE;
const SHORTEST_STAY = 45 * SECOND;
const SLOWEST_PASS = 5 * MINUTE;

/** The pin or the route's end, whichever the fix is at. Large sites have both. */
function doorReached(state: State, trip: Trip, fix: Fix): Point | undefined {
  const place = placeOf(state, trip);
  if (!place || !isAccurate(fix)) return undefined;
  return [place, state.lines.get(trip.id)?.end].find(
    door => door && metresBetween(fix, door) <= ARRIVAL_RADIUS_M
  );
}

/** What one arrival shows about another trip that was under way. */
function afterArrival(
  state: State,
  other: Trip,
  arrived: Trip,
  { now, zone }: Situation
): State {
  if (other.departedAt === null) return state;
  // A later trip cannot have left on the way to this one.
  if (other.departedAt > (arrived.departedAt ?? Infinity)) {
    return resume(state, other, null);
  }
  return other.arriveBy < now
    ? finishTrip(
        state,
        { trip: other, outcome: 'noArrival', arrivedAt: null, travelled: true },
        zone
      )
    : state;
}

function arrive(
  state: State,
  ending: Ending,
  door: Point,
  situation: Situation
): State {
  const finished = finishTrip(state, ending, situation.zone);
  const settled = finished.trips.reduce(
    (next, other) => afterArrival(next, other, ending.trip, situation),
    finished
  );
  return pinAtArrival(settled, door, situation);
}

/** Before the alert is due, going past the door must not end the trip. */
function mayBePassing(
  state: State,
  trip: Trip,
  fix: Fix,
  since: number
): boolean {
  const early = latestLeave(trip) - fix.at;
  const stayed = fix.at - since;
  if (early <= 0) return false;
  if (early <= HOUR) return !isStanding(fix) && stayed < SHORTEST_STAY;
  const known = state.whereabouts;
  return stayed < SLOWEST_PASS && !(known?.latest === fix && hasStopped(known));
}

/** For a departed trip. `previousAt` is when the phone was seen before the fix. */
export function judgeArrival(
  state: State,
  trip: Trip,
  fix: Fix,
  previousAt: number,
  situation: Situation
): State {
  const door = doorReached(state, trip, fix);
  if (!door) {
    const hasGoneOn = isAccurate(fix) && fix.at > previousAt;
    return hasGoneOn
      ? putTrip(state, patched(trip, { atDoorSince: null }))
      : state;
  }
  const arrivedAt = Math.min(fix.at, trip.atDoorSince ?? Infinity);
  if (mayBePassing(state, trip, fix, arrivedAt)) {
    return putTrip(state, patched(trip, { atDoorSince: arrivedAt }));
  }
  const unseenFrom = Math.max(previousAt, trip.pin?.at ?? trip.departedAt ?? 0);
  const provesNoTime =
    arrivedAt - unseenFrom > LONGEST_GAP &&
    unseenFrom < trip.arriveBy &&
    arrivedAt > trip.arriveBy;
  const ending: Ending = provesNoTime
    ? { trip, outcome: 'noArrival', arrivedAt: null, travelled: true }
    : { trip, outcome: 'arrived', arrivedAt, travelled: true };
  return arrive(state, ending, door, situation);
}

/**
 * For a trip that has not departed: it was too short to, or the user is there
 * already. Earlier on they may only be passing, and still need the alert.
 */
export function judgePresence(
  state: State,
  { trip, origin }: Watch,
  fix: Fix,
  situation: Situation
): State {
  const { pin } = trip;
  const known = state.whereabouts;
  const canTell = pin
    ? !isOutside(fix, pin)
    : origin.after?.progress !== 'none';
  if (!canTell || known?.trusted !== fix) return state;
  if (latestLeave(trip) - fix.at > ALREADY_THERE_LEAD) return state;
  const door = fix.at <= trip.arriveBy && doorReached(state, trip, fix);
  if (!door) return state;

  const travelled = [pin, trip.estimate?.from].some(
    start => start && metresBetween(start, door) > ARRIVAL_RADIUS_M
  );
  // Someone who walked over early has been resting here since.
  const { rest } = known;
  const isNewRest =
    pin && rest.since > pin.at && metresBetween(rest, pin) > REST_RADIUS_M;
  const arrivedAt = isNewRest ? rest.since : fix.at;
  return arrive(
    state,
    { trip, outcome: 'arrived', arrivedAt, travelled },
    door,
    situation
  );
}
