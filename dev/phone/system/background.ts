// What the app may do off screen: keep a location session, and be woken at the
// plan's next wake.

import type { Fence, LocationNeed, Plan } from '../../../src/domain/plan/types';
import { HOUR, SECOND } from '../../../src/domain/time';
import type { Timed } from '../types';
import type { System } from './types';

export class Background implements Timed {
  session: { need: LocationNeed; until: number | null } | null = null;
  fences: Fence[] = [];
  wakeAt: number | null = null;
  /** How often iOS gives a suspended app a turn. Null for never. */
  refreshEvery: number | null = 4 * HOUR;
  readonly #system: System;

  constructor(system: System) {
    this.#system = system;
  }

  follow(plan: Plan): void {
    const { clock, lifecycle, permissions } = this.#system;
    const canRun =
      this.locationNeed() !== 'off' ||
      lifecycle.isOnScreen() ||
      (lifecycle.wakesUnattended && permissions.allows('locationAlways'));
    this.session = canRun
      ? { need: plan.location, until: plan.liveUntil }
      : null;
    this.fences = plan.fences;
    // A wake that is already due takes a moment, so that time always moves on.
    const isOverdue = (plan.nextWakeAt ?? Infinity) <= clock.now();
    this.wakeAt = isOverdue ? clock.now() + SECOND : plan.nextWakeAt;
  }

  /** What the location session delivers now. */
  locationNeed(): LocationNeed {
    const { clock, permissions } = this.#system;
    if (!this.session || !permissions.allows('location')) return 'off';
    const { need, until } = this.session;
    return clock.now() <= (until ?? Infinity) ? need : 'off';
  }

  /** False while iOS has the app suspended. */
  isWakeable(): boolean {
    const { lifecycle } = this.#system;
    return (
      lifecycle.wakesUnattended ||
      lifecycle.isOnScreen() ||
      this.locationNeed() !== 'off'
    );
  }

  forgetApp(): void {
    this.session = null;
    this.wakeAt = null;
  }

  nextDueAt(): number {
    const { wakeAt, refreshEvery } = this;
    const { clock, lifecycle, permissions } = this.#system;
    if (wakeAt === null) return Infinity;
    const sessionLasts =
      this.locationNeed() !== 'off' &&
      wakeAt <= (this.session?.until ?? Infinity);
    if (lifecycle.wakesUnattended || lifecycle.isOnScreen() || sessionLasts) {
      return wakeAt;
    }
    if (!refreshEvery || !permissions.allows('backgroundRefresh')) {
      return Infinity;
    }
    const earliest = Math.max(wakeAt, clock.now());
    return Math.ceil(earliest / refreshEvery) * refreshEvery;
  }

  runDue(): void {
    this.wakeAt = null;
    this.#system.lifecycle.wake('tick');
  }
}
