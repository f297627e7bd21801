// Decides that the user has arrived, and whether the time of it is known.

import { metresBetween, type Fix, type Point } from '../geo';
import type { Trip } from '../records/trip';
import { latestLeave, placeOf, type Situation, type State } from '../state';
import { MINUTE } from '../time';
import { finishTrip, type Ending } from '../trips/finish';
import { resume } from './resume';
import { pinAtArrival, type Watch } from './watch';
import { isAccurate, isOutside } from './whereabouts';

export const ARRIVAL_RADIUS_M = 150;

const LONGEST_GAP = 15 * MINUTE;
const ALREADY_THERE_LEAD = 10 * MINUTE;

/** The pin or the route's end, whichever the fix is at. Large sites have both. */
function doorReached(state: State, trip: Trip, fix: Fix): Point | undefined {
  const place = placeOf(state, trip);
  if (!place || !isAccurate(fix)) return undefined;
  return [place, state.lines.get(trip.id)?.end].find(
    door => door && metresBetween(fix, door) <= ARRIVAL_RADIUS_M
  );
}

function arrive(
  state: State,
  ending: Ending,
  door: Point,
  situation: Situation
): State {
  // A later trip cannot have left on the way to this one.
  const leftAt = ending.trip.departedAt ?? Infinity;
  const resumed = state.trips
    .filter(({ departedAt }) => departedAt !== null && departedAt > leftAt)
    .reduce(
      (next, trip) => resume(next, trip, null),
      finishTrip(state, ending, situation.zone)
    );
  return pinAtArrival(resumed, door, situation);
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
  if (!door) return state;
  const unseenFrom = Math.max(previousAt, trip.pin?.at ?? trip.departedAt ?? 0);
  const provesNoTime =
    fix.at - unseenFrom > LONGEST_GAP &&
    unseenFrom < trip.arriveBy &&
    fix.at > trip.arriveBy;
  const ending: Ending = provesNoTime
    ? { trip, outcome: 'noArrival', arrivedAt: null, travelled: true }
    : { trip, outcome: 'arrived', arrivedAt: fix.at, travelled: true };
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
  const canTell = pin ? !isOutside(fix, pin) : origin.kind !== 'chained';
  if (!canTell || known?.trusted !== fix) return state;
  if (latestLeave(trip) - fix.at > ALREADY_THERE_LEAD) return state;
  const door = fix.at <= trip.arriveBy && doorReached(state, trip, fix);
  if (!door) return state;

  const travelled = pin !== null && metresBetween(pin, door) > ARRIVAL_RADIUS_M;
  const arrivedAt = travelled ? Math.max(known.rest.since, pin.at) : fix.at;
  return arrive(
    state,
    { trip, outcome: 'arrived', arrivedAt, travelled },
    door,
    situation
  );
}
