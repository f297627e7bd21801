// Puts together everything that native code is handed.

import { isInLiveWindow } from '../movement/watch';
import { isActive, isWaiting, type Situation, type State } from '../state';
import { MINUTE } from '../time';
import { deadlineOf } from '../trips/finish';
import { plannedAlarms } from './alerts';
import { locationNeed, plannedFences } from './location';
import { nextWakeAt } from './nextWake';
import { snapshotOf, surfaceName, widgetsNeedReload } from './snapshot';
import { PLAN_VERSION, type Plan, type Snapshot } from './types';

export function planOf(
  state: State,
  situation: Situation,
  onWidgets: Snapshot | null
): Plan {
  const { now } = situation;
  const snapshot = snapshotOf(state, now);
  const live = state.trips.filter(
    trip => !isWaiting(trip) || (isActive(trip) && isInLiveWindow(trip, now))
  );
  const underWay = live.find(trip => !isWaiting(trip));
  return {
    version: PLAN_VERSION,
    snapshot,
    reloadWidgets: widgetsNeedReload(onWidgets, snapshot, situation),
    alarms: plannedAlarms(state, now),
    fences: plannedFences(state, now),
    location: locationNeed(state, situation),
    // The extra minute lets the engine close the last trip itself.
    liveUntil:
      live.length > 0 ? Math.max(...live.map(deadlineOf)) + MINUTE : null,
    underWayTo: underWay ? surfaceName(state, underWay) : null,
    nextWakeAt: nextWakeAt(state, situation),
  };
}
