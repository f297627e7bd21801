// The rules that follow from time alone. They run after every change, and
// running them again changes nothing.

import { withdrawUnchosen } from './calendar/sync';
import { rewindMovement } from './movement/applyFixes';
import { settlePins } from './movement/pins';
import { withoutRecords, type Situation, type State } from './state';
import { MINUTE } from './time';
import { expireTrips } from './trips/finish';
import { startDue } from './trips/queue';
import { retimeTrips } from './trips/retime';
import { forgetOldSpent } from './trips/spent';
import { syncTemplates } from './trips/templates';

/** As long as an alarm rings. */
const TEST_ALERT_LIFETIME = MINUTE;

function dropLeftovers(state: State, now: number): State {
  // A rerouted trip has lost its estimate, and its old line goes with it.
  const timed = new Set(state.trips.map(trip => trip.estimate && trip.id));
  const lines = withoutRecords(state.lines, line => !timed.has(line.id));
  const testAlertAt =
    Math.abs(now - (state.testAlertAt ?? 0)) <= TEST_ALERT_LIFETIME
      ? state.testAlertAt
      : null;
  return lines === state.lines && testAlertAt === state.testAlertAt
    ? state
    : { ...state, lines, testAlertAt };
}

export function advance(state: State, situation: Situation): State {
  const { now } = situation;
  let next = withdrawUnchosen(rewindMovement(state, now));
  next = syncTemplates(next, situation);
  next = expireTrips(next, situation);
  next = retimeTrips(next, situation);
  next = startDue(next, now);
  next = settlePins(next, situation);
  return dropLeftovers(forgetOldSpent(next, now), now);
}
