// Which one trip counts down, and the order of the rest.

import type { Trip } from '../records/trip';
import {
  isActive,
  isInPlay,
  isWaiting,
  latestLeave,
  mapTrips,
  patched,
  withoutRecords,
  withTrips,
  type State,
} from '../state';
import { HOUR } from '../time';

/** A queued trip starts by itself this long before it must leave. */
export const SELF_START_LEAD = HOUR;

function canStart(trip: Trip): boolean {
  return trip.state === 'queued' && isInPlay(trip);
}

function activate(state: State, chosen: Trip | undefined): State {
  return mapTrips(state, trip => {
    if (trip.id === chosen?.id) {
      const hasAlerted = trip.alerts.leaveNow?.fired;
      return patched(trip, { state: hasAlerted ? 'leaveNow' : 'active' });
    }
    return isActive(trip) ? { ...trip, state: 'queued' } : trip;
  });
}

/** Of the active trip and the candidates, the one that must leave first starts. */
export function startSoonest(
  state: State,
  isCandidate: (trip: Trip) => boolean
): State {
  let soonest = state.trips.find(trip => isActive(trip) && isInPlay(trip));
  for (const trip of state.trips) {
    if (!canStart(trip) || !isCandidate(trip)) continue;
    if (!soonest || latestLeave(trip) < latestLeave(soonest)) soonest = trip;
  }
  return activate(state, soonest);
}

export function startDue(state: State, now: number): State {
  return startSoonest(
    state,
    trip => latestLeave(trip) - now <= SELF_START_LEAD
  );
}

export function startNext(state: State): State {
  return activate(state, state.trips.find(canStart));
}

/** Removes trips without a trace. If one was active, the next takes over. */
export function dropTrips(
  state: State,
  isDropped: (trip: Trip) => boolean
): State {
  const dropped = state.trips.filter(isDropped);
  if (dropped.length === 0) return state;
  const ids = new Set(dropped.map(trip => trip.id));
  const rest = withTrips(
    { ...state, lines: withoutRecords(state.lines, line => ids.has(line.id)) },
    state.trips.filter(trip => !ids.has(trip.id))
  );
  return dropped.some(isActive) ? startNext(rest) : rest;
}

/** The trips trade sort keys, so a trip added later still slots in by its time. */
export function reorderTrips(state: State, tripIds: string[]): State {
  const named = new Set(tripIds);
  const moving = state.trips.filter(
    trip => isWaiting(trip) && named.has(trip.id)
  );
  const known = new Set(moving.map(trip => trip.id));
  const wanted = [...named].filter(id => known.has(id));
  const keys = new Map<string | undefined, number>();
  let key = -Infinity;
  moving.forEach((slot, index) => {
    key = Math.max(key + 1, slot.queueOrder);
    keys.set(wanted[index], key);
  });
  return mapTrips(state, trip =>
    patched(trip, { queueOrder: keys.get(trip.id) ?? trip.queueOrder })
  );
}
