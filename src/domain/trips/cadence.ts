// When a trip's traffic is read again, and when a reading has gone stale.

import { LIVE_WINDOW } from '../countdown';
import { metresBetween } from '../geo';
import { isMoving } from '../movement/whereabouts';
import type { Trip } from '../records/trip';
import {
  isActive,
  isWaiting,
  latestLeave,
  placeOf,
  type Situation,
  type State,
} from '../state';
import { DAY, HOUR, MINUTE, SECOND } from '../time';
import { RELOCATED_M } from './likelyStart';
import type { TripOrigin } from './origin';

/** An origin this far from the last one is another origin. */
export const ORIGIN_SHIFT_M = 300;

/** Requests in a minute for a trip that the user is moving about the queue. */
export const MAX_BURST = 8;

/** A last reading, late enough to be fresh and early enough to beat the alert. */
const LAST_LOOK_LEAD = 10 * SECOND;
const LEAST_GAP = 30 * SECOND;

function intervalFor(timeOut: number, onScreen: boolean): number {
  if (timeOut < 15 * MINUTE) return MINUTE;
  if (timeOut <= HOUR) return 2 * MINUTE;
  if (timeOut <= LIVE_WINDOW || onScreen) return 5 * MINUTE;
  // Staying awake all day would drain the battery.
  return Math.min(HOUR, Math.max(5 * MINUTE, timeOut - LIVE_WINDOW));
}

function tickAfter(last: number, leaveAt: number, onScreen: boolean): number {
  return last + intervalFor(leaveAt - last, onScreen);
}

/** A queued trip follows the cadence only in its last hour. */
function plannedTick(trip: Trip, last: number, onScreen: boolean): number {
  const leaveAt = latestLeave(trip);
  const tick = tickAfter(last, leaveAt, onScreen);
  return isActive(trip) ? tick : Math.max(tick, leaveAt - HOUR);
}

export function staleAt(trip: Trip): number | null {
  if (!trip.estimate) return null;
  const { fetchedAt } = trip.estimate;
  if (trip.failure) return fetchedAt;
  if (trip.dormant) return trip.arriveBy;
  const missed = plannedTick(trip, fetchedAt, false);
  return tickAfter(missed, latestLeave(trip), false);
}

/** However often the app wakes, a trip gets two requests a minute. */
export function earliestRefresh({ attempts }: Trip, perMinute = 2): number {
  return (attempts.at(-perMinute) ?? -Infinity) + MINUTE;
}

function dueByTime(
  trip: Trip,
  last: number,
  tick: number,
  onScreen: boolean
): number {
  const dayBefore = trip.arriveBy - DAY;
  if (trip.addressIssue) return Math.max(dayBefore, last + HOUR);
  if (trip.failure === 'busy' && trip.attempts.length === 1)
    return last + MINUTE;
  if (trip.failure && trip.failure !== 'noRoute') return tick;
  if (trip.dormant) return Infinity;
  const lastLook = latestLeave(trip) - LAST_LOOK_LEAD;
  return Math.min(
    plannedTick(trip, last, onScreen),
    last < dayBefore ? dayBefore : Infinity,
    lastLook - last >= LEAST_GAP ? lastLook : Infinity
  );
}

/** Infinite when there is nothing to ask. */
export function refreshDueAt(
  state: State,
  trip: Trip,
  origin: TripOrigin | null | undefined,
  { now, onScreen }: Situation
): number {
  if (!origin || !isWaiting(trip) || !placeOf(state, trip)) return Infinity;
  const { askedFrom } = trip;
  const last = trip.attempts.at(-1);
  // An attempt in the future means that the clock was set back.
  if (!askedFrom || last === undefined || last > now) return now;

  const tick = tickAfter(last, latestLeave(trip), onScreen);
  let dueAt = dueByTime(trip, last, tick, onScreen);
  const shift = metresBetween(askedFrom, origin);
  if (shift > ORIGIN_SHIFT_M) {
    const isRechained = !askedFrom.isPhone || origin.kind !== 'phone';
    if (isRechained) return earliestRefresh(trip, MAX_BURST);
    if (trip.arriveBy - now <= DAY || shift > RELOCATED_M) {
      const isOnTheMove =
        state.whereabouts && isMoving(state.whereabouts.latest);
      dueAt = Math.min(dueAt, isOnTheMove ? tick : now);
    }
  }
  return Math.max(dueAt, earliestRefresh(trip));
}
