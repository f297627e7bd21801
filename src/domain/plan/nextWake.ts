// The next instant at which time alone gives the engine something to do.

import { OVERDUE } from '../alerts/bookings';
import { LIVE_WINDOW } from '../countdown';
import type { Trip } from '../records/trip';
import {
  isActive,
  isWaiting,
  latestLeave,
  type Situation,
  type State,
} from '../state';
import { HOUR, MINUTE, SECOND } from '../time';
import { refreshDueAt } from '../trips/cadence';
import { deadlineOf } from '../trips/finish';
import { originsOf } from '../trips/origin';
import { SELF_START_LEAD } from '../trips/queue';
import { LOCK_SCREEN_LEAD } from './snapshot';

export function nextWakeAt(state: State, situation: Situation): number | null {
  const { now } = situation;
  // On a fixed grid, so that a pass which changes nothing leaves the plan alone.
  const every = (step: number): number => (Math.floor(now / step) + 1) * step;
  const origins = originsOf(state, situation);

  function wakesFor(trip: Trip): number[] {
    const leaveAt = latestLeave(trip);
    const endsAt = deadlineOf(trip) + SECOND;
    const dueAt = refreshDueAt(state, trip, origins.get(trip.id), situation);
    const wakes = [leaveAt, endsAt, dueAt];
    // Overdue work is under way. If it hangs, this takes it up again.
    if (Math.min(dueAt, endsAt) <= now) wakes.push(every(MINUTE));
    if (!isWaiting(trip)) {
      // A resting phone sends no fixes, so an errand's end has to be looked for.
      return now < leaveAt ? [...wakes, every(2 * MINUTE)] : wakes;
    }
    // These ask for no traffic, but wait on the network or the phone's position.
    if (
      trip.addressIssue === 'pending' ||
      trip.failure === 'noOrigin' ||
      trip.dormant === 'there'
    ) {
      wakes.push(every(leaveAt - now <= LIVE_WINDOW ? 5 * MINUTE : HOUR));
    }
    if (state.permissions.alarms !== 'granted') wakes.push(leaveAt + OVERDUE);
    if (isActive(trip)) wakes.push(trip.arriveBy - LOCK_SCREEN_LEAD);
    return [...wakes, leaveAt - LIVE_WINDOW, leaveAt - SELF_START_LEAD];
  }

  const makesTrips =
    state.settings.calendarAutoStart ||
    [...state.templates.values()].some(template => template.active);
  const soonest = state.trips
    .flatMap(wakesFor)
    .reduce(
      (least, at) => (at > now ? Math.min(least, at) : least),
      makesTrips ? every(HOUR) : Infinity
    );
  return Number.isFinite(soonest) ? soonest : null;
}
