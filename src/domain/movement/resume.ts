// Brings a departed trip back when the outing was only an errand.

import { metresBetween, NEARBY_M, pointOf } from '../geo';
import type { Trip } from '../records/trip';
import type { Whereabouts } from '../records/whereabouts';
import { latestLeave, patched, placeOf, putTrip, type State } from '../state';
import { rearmed } from '../trips/create';
import { startSoonest } from '../trips/queue';
import { hasSettled, isAccurate, isOutside, surelyFrom } from './whereabouts';

/** Well inside the departure circle, so a walk along its edge does not flicker. */
const BACK_HOME_M = 200;
const NEARER_M = 300;

export function resume(state: State, trip: Trip, pin: Trip['pin']): State {
  const waiting: Trip = {
    ...rearmed(trip),
    state: 'queued',
    departedAt: null,
    atDoorSince: null,
    progress: 'none',
    pin,
  };
  return startSoonest(putTrip(state, waiting), ({ id }) => id === trip.id);
}

function progressAfter(
  state: State,
  trip: Trip,
  { latest }: Whereabouts
): Trip['progress'] {
  const start = trip.pin ?? trip.estimate?.from;
  const place = placeOf(state, trip);
  if (!start || !place || !isAccurate(latest)) return trip.progress;
  const atMost = metresBetween(latest, place) + latest.accuracyM;
  if (metresBetween(start, place) - atMost >= NEARER_M) return 'nearer';
  return isOutside(latest, start) || trip.progress !== 'none' ? 'away' : 'none';
}

/** Judges a departed trip by the newest fix. */
export function judgeErrand(
  state: State,
  trip: Trip,
  known: Whereabouts
): State {
  const { latest } = known;
  const { pin, departedAt, progress } = trip;
  const place = placeOf(state, trip);
  if (departedAt === null || !place) return state;

  const leaveAt = latestLeave(trip);
  const isEarly = latest.at < leaveAt;
  // Someone who left before the alert and got nowhere is still owed it.
  const isOwedAlert =
    departedAt < leaveAt && progress === 'away' && latest.at < trip.arriveBy;
  const isBack =
    pin !== null &&
    progress !== 'none' &&
    isAccurate(latest) &&
    metresBetween(latest, pin) <= BACK_HOME_M;
  if (isBack && (isEarly || isOwedAlert)) {
    return resume(state, trip, { ...pin, at: latest.at });
  }
  if (
    isEarly &&
    hasSettled(known, departedAt) &&
    surelyFrom(latest, place) > NEARBY_M
  ) {
    // The trip now starts from here, whatever origin was typed.
    const here = { ...pointOf(latest), at: latest.at, reached: true };
    const fromHere = {
      ...trip,
      origin: progress === 'none' ? trip.origin : null,
    };
    return resume(state, fromHere, isAccurate(latest) ? here : null);
  }
  return putTrip(
    state,
    patched(trip, { progress: progressAfter(state, trip, known) })
  );
}
