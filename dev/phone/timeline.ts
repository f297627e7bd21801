// Passes time, one due event after another, letting the app react to each.

import type { FakeClock } from './standIns/fakeClock';
import type { Timed } from './types';

/** Resolves once every promise that can settle without a timer or I/O has. */
function nextTask(): Promise<void> {
  return new Promise(resolve => {
    if (typeof setImmediate === 'function') {
      setImmediate(resolve);
      return;
    }
    // Browsers hold back chained timeouts, but not messages.
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve();
    port2.postMessage(null);
  });
}

export class Timeline {
  readonly #clock: FakeClock;
  readonly #parts: Timed[];
  readonly #realCalls = new Set<unknown>();
  #lastRun: Promise<unknown> = Promise.resolve();

  /** Events of one instant run in the order of `parts`. */
  constructor(clock: FakeClock, parts: Timed[]) {
    this.#clock = clock;
    this.#parts = parts;
  }

  /** Holds time still until a real adapter has answered. */
  waitFor(answer: unknown): void {
    this.#realCalls.add(answer);
    Promise.allSettled([answer]).then(() => this.#realCalls.delete(answer));
  }

  /** Never awaits the engine's own promises, as a stand-in may be hanging. */
  async settle(): Promise<void> {
    await nextTask();
    while (this.#realCalls.size > 0) {
      await Promise.allSettled(this.#realCalls);
      await nextTask();
    }
  }

  /** Runs take turns, so `end` is asked for when this one's turn has come. */
  runUntil(end: () => number): Promise<void> {
    const run = this.#lastRun.then(() => this.#run(end()));
    this.#lastRun = Promise.allSettled([run]);
    return run;
  }

  async #run(end: number): Promise<void> {
    if (!Number.isFinite(end)) throw new Error(`Cannot advance to ${end}.`);
    for (;;) {
      await this.settle();
      const dueTimes = this.#parts.map(part => part.nextDueAt());
      const soonest = Math.min(...dueTimes);
      if (soonest > end) break;
      this.#clock.passTo(soonest);
      this.#parts[dueTimes.indexOf(soonest)]?.runDue();
    }
    this.#clock.passTo(end);
    this.#clock.tick();
  }
}
