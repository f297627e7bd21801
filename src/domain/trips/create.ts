// Makes a trip, and changes when or where one goes.

import type { Trip } from '../records/trip';
import { NO_BUFFER } from './buffer';

type Essentials = Pick<Trip, 'id' | 'placeId' | 'arriveBy' | 'source'>;

const UNTIMED = {
  estimate: null,
  failure: null,
  attempts: [],
  askedFrom: null,
  weather: null,
  leaveAt: null,
  routeIndex: 0,
  routeChanged: false,
} satisfies Partial<Trip>;

export function createTrip(
  fields: Essentials & Partial<Trip>,
  now: number
): Trip {
  return {
    ...UNTIMED,
    origin: null,
    mode: 'drive',
    state: 'queued',
    event: null,
    occurrence: null,
    confirmed: false,
    important: false,
    addressIssue: null,
    dormant: null,
    queueOrder: fields.arriveBy,
    bufferOverrideMin: null,
    createdAt: now,
    buffer: NO_BUFFER,
    revision: 0,
    alerts: {},
    toldLeaveAt: null,
    pin: null,
    outside: null,
    departedAt: null,
    atDoorSince: null,
    progress: 'none',
    ...fields,
  };
}

/** Lets every alert fire again, and undoes the leave-now latch. */
export function rearmed(trip: Trip): Trip {
  const { checkAddress } = trip.alerts;
  return {
    ...trip,
    state: trip.state === 'leaveNow' ? 'active' : trip.state,
    revision: trip.revision + 1,
    alerts: checkAddress ? { checkAddress } : {},
    toldLeaveAt: null,
  };
}

/** The old estimate stands in until the new time has its own. */
export function movedTo(trip: Trip, arriveBy: number): Trip {
  if (arriveBy === trip.arriveBy) return trip;
  return {
    ...rearmed(trip),
    arriveBy,
    queueOrder: arriveBy,
    leaveAt:
      trip.leaveAt === null ? null : trip.leaveAt + arriveBy - trip.arriveBy,
    attempts: [],
  };
}

/** For a new destination, origin or mode, which the old estimate says nothing of. */
export function rerouted(trip: Trip): Trip {
  return { ...rearmed(trip), ...UNTIMED, alerts: {} };
}
