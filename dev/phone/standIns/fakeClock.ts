// A clock that moves only when it is told to, in any time zone.

import type { Zone } from '../../../src/domain/time';
import type { ClockService } from '../../../src/services/clock/types';
import { Listeners } from '../listeners';
import type { Timed } from '../types';
import { zoneNamed } from '../world/zones';

export class FakeClock implements ClockService, Timed {
  time: number;
  /** Time that has really passed, which setting the clock does not change. */
  uptime = 0;
  zoneName: string;
  uses24Hour: boolean;
  readonly #ticks = new Listeners();
  readonly #sleepers: { until: number; wake: () => void }[] = [];

  constructor(time: number, zoneName: string, uses24Hour: boolean) {
    this.time = time;
    this.zoneName = zoneName;
    this.uses24Hour = uses24Hour;
  }

  now(): number {
    return this.time;
  }

  zone(): Zone {
    return zoneNamed(this.zoneName, this.uses24Hour);
  }

  onTick(listener: () => void): () => void {
    return this.#ticks.add(listener);
  }

  tick(): void {
    this.#ticks.call();
  }

  passTo(instant: number): void {
    if (instant <= this.time) return;
    this.uptime += instant - this.time;
    this.time = instant;
  }

  sleep(ms: number): Promise<void> {
    return new Promise(wake => {
      this.#sleepers.push({ until: this.uptime + ms, wake });
      this.#sleepers.sort((a, b) => a.until - b.until);
    });
  }

  nextDueAt(): number {
    return this.time + (this.#sleepers[0]?.until ?? Infinity) - this.uptime;
  }

  runDue(): void {
    this.#sleepers.shift()?.wake();
  }
}
