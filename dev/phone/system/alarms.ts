// The alarms that ring through silent mode, whether or not the app is alive.

import type { PlannedAlarm } from '../../../src/domain/plan/types';
import { MINUTE } from '../../../src/domain/time';
import type { Timed } from '../types';
import type { System } from './types';

const MAX_LATENESS = MINUTE;
const RING_TIME = MINUTE;

export class Alarms implements Timed {
  /** Soonest first. */
  booked: PlannedAlarm[] = [];
  rungIds: string[] = [];
  /** The last to ring, until it is silenced. */
  sounding: PlannedAlarm | null = null;
  readonly #system: System;

  constructor(system: System) {
    this.#system = system;
  }

  follow(alarms: PlannedAlarm[]): void {
    const { clock, lifecycle, permissions } = this.#system;
    // Without exact alarms, Android still has inexact ones.
    const canRing =
      lifecycle.platform === 'android' || permissions.allows('alarms');
    this.booked = alarms
      .filter(({ id }) => canRing && !this.rungIds.includes(id))
      .filter(({ at }) => clock.now() - at < MAX_LATENESS)
      .sort((a, b) => a.at - b.at);
    if (!alarms.some(({ id }) => id === this.sounding?.id)) this.silence();
  }

  isRinging(): boolean {
    const since = this.sounding?.at ?? -Infinity;
    return this.#system.clock.now() - since < RING_TIME;
  }

  silence(): void {
    this.sounding = null;
  }

  nextDueAt(): number {
    return this.booked[0]?.at ?? Infinity;
  }

  runDue(): void {
    const alarm = this.booked.shift();
    if (!alarm) return;
    this.rungIds.push(alarm.id);
    this.sounding = { ...alarm, at: this.#system.clock.now() };
    this.#system.log.alarms.push(this.sounding);
  }
}
