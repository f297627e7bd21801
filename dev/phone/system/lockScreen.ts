// The countdown on the lock screen: a Live Activity on iOS, which only an app
// on screen can start or schedule, and an ongoing notification on Android.

import type { Snapshot, SnapshotTrip } from '../../../src/domain/plan/types';
import { HOUR } from '../../../src/domain/time';
import type { System } from './types';

const ACTIVITY_LIFETIME = 8 * HOUR;

/** The trips that a surface has not yet moved on from. */
export function tripsAhead(
  snapshot: Snapshot | null,
  now: number
): SnapshotTrip[] {
  return snapshot?.trips.filter(trip => now <= trip.arriveBy) ?? [];
}

function dueAt(trip: SnapshotTrip): number {
  return trip.started ? -Infinity : trip.startsAt;
}

export class LockScreen {
  /** What it was last handed. */
  snapshot: Snapshot | null = null;
  /** When the iOS activity began or is scheduled to. Null when there is none. */
  activityStart: number | null = null;
  readonly #system: System;

  constructor(system: System) {
    this.#system = system;
  }

  follow(snapshot: Snapshot): void {
    this.snapshot = snapshot;
    this.activityStart = this.#nextActivityStart();
  }

  /** The trip that it shows now. */
  trip(): SnapshotTrip | null {
    const { clock, lifecycle, permissions } = this.#system;
    const now = clock.now();
    const isUp =
      lifecycle.platform === 'ios'
        ? this.#isActivityLive()
        : permissions.allows('notifications');
    if (!isUp || !permissions.allows('lockScreen')) return null;
    return (
      tripsAhead(this.snapshot, now).find(trip => dueAt(trip) <= now) ?? null
    );
  }

  #isActivityLive(): boolean {
    const age = this.#system.clock.now() - (this.activityStart ?? Infinity);
    return age >= 0 && age < ACTIVITY_LIFETIME;
  }

  #nextActivityStart(): number | null {
    const { clock, lifecycle, permissions } = this.#system;
    const now = clock.now();
    const wantedAt = Math.min(...tripsAhead(this.snapshot, now).map(dueAt));
    if (wantedAt === Infinity || !permissions.allows('lockScreen')) return null;
    const isLive = this.#isActivityLive();
    if (isLive && wantedAt <= now) return this.activityStart;
    if (lifecycle.isOnScreen()) return Math.max(now, wantedAt);
    return isLive ? null : this.activityStart;
  }
}
