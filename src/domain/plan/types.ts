// What the engine hands to the operating system. Times are epoch milliseconds,
// so it all stays right while the app is dead. Swift and Kotlin decode the same
// fields: raise the version with any change.

import type { Point } from '../geo';
import type { Mode } from '../records/fields';
import type { AlertKind } from '../records/trip';

export const PLAN_VERSION = 1;

export interface SnapshotTrip {
  id: string;
  /** The destination, at most 40 characters. */
  name: string;
  mode: Mode;
  /** It is counting down on Home, and near enough for the lock screen. */
  started: boolean;
  /** When it takes the lock screen by itself, if it has not started before. */
  startsAt: number;
  amberAt: number;
  leaveAt: number;
  /** After this, surfaces move on to the next trip. */
  arriveBy: number;
  travelSec: number;
  /** When traffic was last read. Null when the user typed the minutes. */
  checkedAt: number | null;
  /** From this instant on, the estimate is shown as old. */
  staleAt: number;
}

/**
 * What the lock screen, watch, widgets and voice shortcut draw; under 4 KB.
 * Widgets and voice use the first trip with now <= arriveBy. The lock screen
 * uses the first of those that is `started` or past `startsAt`.
 */
export interface Snapshot {
  version: typeof PLAN_VERSION;
  /** The countdown stays sage. */
  calm: boolean;
  /** #RRGGBB. `exact` is for fills and marks; the others read as text. */
  accent: { exact: string; light: string; dark: string };
  /** At most six: the started trip, then the rest by leave time. */
  trips: SnapshotTrip[];
}

/**
 * Rings through silent mode, once for each id. One that is due and has not
 * rung rings at once if under a minute late. Leaving the plan silences it.
 */
export interface PlannedAlarm {
  id: string;
  at: number;
  title: string;
}

/** Crossing it only wakes the app to take fixes. */
export interface Fence extends Point {
  id: string;
  radiusM: number;
}

export type LocationNeed = 'off' | 'coarse' | 'precise';

export interface Plan {
  version: typeof PLAN_VERSION;
  snapshot: Snapshot;
  /** Widgets would show something else than they last got. */
  reloadWidgets: boolean;
  alarms: PlannedAlarm[];
  fences: Fence[];
  /** Unless off, iOS keeps a location session, which keeps the app awake. */
  location: LocationNeed;
  /**
   * Set while the active trip is in its live window, or a trip is under way:
   * Android runs its service. Both platforms stop by themselves if no plan
   * follows by then. Without it, an iOS session ends at the first arriveBy.
   */
  liveUntil: number | null;
  /** The destination of a departed trip, for the service's notification. */
  underWayTo: string | null;
  /** When the engine next has work, on screen or off. */
  nextWakeAt: number | null;
}

export interface AlertText {
  title: string;
  body: string;
}

export interface PlannedAlert extends AlertText {
  id: string;
  at: number;
  kind: AlertKind;
  /** Its time has come: it is shown now, unless the OS already has. */
  due: boolean;
}
