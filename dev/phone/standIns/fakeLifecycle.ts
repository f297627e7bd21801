// Whether the app is on screen, in the background or dead, and its wakes.

import type {
  LifecycleService,
  WakeReason,
} from '../../../src/services/lifecycle/types';
import { Listeners } from '../listeners';
import type { PhoneLog } from '../log';
import type { Platform } from '../types';
import type { FakeClock } from './fakeClock';

export class FakeLifecycle implements LifecycleService {
  platform: Platform;
  appState: 'onScreen' | 'background' | 'dead' = 'dead';
  readonly #wakes = new Listeners<WakeReason>();
  readonly #homeTaps = new Listeners();
  readonly #clock: FakeClock;
  readonly #log: PhoneLog;

  constructor(clock: FakeClock, log: PhoneLog, platform: Platform) {
    this.#clock = clock;
    this.#log = log;
    this.platform = platform;
  }

  get wakesUnattended(): boolean {
    return this.platform === 'android';
  }

  isOnScreen(): boolean {
    return this.appState === 'onScreen';
  }

  onWake(listener: (reason: WakeReason) => Promise<void>): void {
    this.#wakes.add(listener);
  }

  onOpenHome(listener: () => void): () => void {
    return this.#homeTaps.add(listener);
  }

  /** A dead app hears nothing. */
  wake(reason: WakeReason): void {
    if (this.appState === 'dead') return;
    this.#log.wakes.push({ at: this.#clock.now(), reason });
    this.#wakes.call(reason);
  }

  openHome(): void {
    this.#homeTaps.call();
  }

  forgetApp(): void {
    this.appState = 'dead';
    this.#wakes.clear();
    this.#homeTaps.clear();
  }
}
