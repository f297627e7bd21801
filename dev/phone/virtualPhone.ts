// A phone in memory that runs the real engine on a virtual clock. The tests,
// the replay, the benchmark and the browser preview all use it.

import type { Fix } from '../../src/domain/geo';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/domain/permissions';
import type { AppView } from '../../src/domain/view';
import type { Engine } from '../../src/engine/types';
import type { WakeReason } from '../../src/services/lifecycle/types';
import type { Services } from '../../src/services/types';
import { AppProcess } from './appProcess';
import { Hardware } from './hardware';
import { intercept, type Call } from './intercept';
import { Listeners } from './listeners';
import { withRequestLog } from './log';
import { Timeline } from './timeline';
import type { PhoneOptions } from './types';
import { User } from './user';
import { pointFrom } from './world/geometry';

/** Each action resolves once the app has done all that it can without time passing. */
export class VirtualPhone extends Hardware {
  readonly user = new User(this);
  #app: AppProcess | null = null;
  readonly #standIns = this.standIns();
  readonly #inUse = { ...this.#standIns };
  readonly #timeline = new Timeline(this.clock, this.timedParts());
  readonly #changes = new Listeners();

  /** Null before launch and after a kill. */
  get app(): AppProcess | null {
    return this.#app;
  }

  get engine(): Engine {
    if (!this.#app) throw new Error('The app is not running.');
    return this.#app.engine;
  }

  get view(): AppView {
    return this.engine.getView();
  }

  get now(): number {
    return this.clock.now();
  }

  /** Hears of anything that may have changed the phone. Returns how to stop. */
  subscribe(listener: () => void): () => void {
    return this.#changes.add(listener);
  }

  /** Puts real adapters, or the stand-ins again, behind the app's services. */
  use(services: Partial<Services>): void {
    Object.assign(this.#inUse, services);
  }

  async advance(ms: number): Promise<void> {
    await this.#timeline.runUntil(() => this.now + ms);
    this.#changes.call();
  }

  async advanceTo(instant: number): Promise<void> {
    await this.#timeline.runUntil(() => Math.max(this.now, instant));
    this.#changes.call();
  }

  /** Lets the app react to a change that was made directly on a part. */
  settle(): Promise<void> {
    return this.advance(0);
  }

  /** A cold start, which ends any earlier run. */
  launch({ onScreen = true } = {}): Promise<void> {
    this.kill();
    this.lifecycle.appState = onScreen ? 'onScreen' : 'background';
    const watched = intercept(this.#inUse, call => this.#watch(call));
    const faulty = intercept(watched, call => this.faults.run(call));
    this.#app = new AppProcess(withRequestLog(faulty, this.log));
    this.#app.engine.start();
    return this.settle();
  }

  /** Brings the app on screen, launching it if it is dead. */
  open(): Promise<void> {
    if (!this.#app) return this.launch();
    if (this.lifecycle.isOnScreen()) return this.settle();
    this.lifecycle.appState = 'onScreen';
    this.bridge.resume();
    return this.wake('open');
  }

  lock(): Promise<void> {
    if (!this.lifecycle.isOnScreen()) return this.settle();
    this.lifecycle.appState = 'background';
    return this.wake('hide');
  }

  /** Taps an alert, a widget or the lock screen's countdown. */
  async tapToOpen(): Promise<void> {
    await this.open();
    this.lifecycle.openHome();
  }

  kill(): void {
    this.#app?.kill();
    this.#app = null;
    const { lifecycle, background, location, store } = this;
    [lifecycle, background, location, store].forEach(part => part.forgetApp());
    this.#changes.call();
  }

  /** Bookings outlast it. Android then starts the app; iOS leaves it dead. */
  async reboot(): Promise<void> {
    this.kill();
    this.alarms.silence();
    if (this.lifecycle.platform === 'ios') return this.settle();
    this.notifications.shown = [];
    await Promise.all([this.launch({ onScreen: false }), this.wake('boot')]);
  }

  wake(reason: WakeReason): Promise<void> {
    this.lifecycle.wake(reason);
    return this.settle();
  }

  /** Sets the clock, either way, with no time passing. */
  setClock(instant: number): Promise<void> {
    this.clock.time = instant;
    return this.wake('clock');
  }

  setZone(name: string, uses24Hour = this.clock.uses24Hour): Promise<void> {
    Object.assign(this.clock, { zoneName: name, uses24Hour });
    return this.wake('clock');
  }

  setPermission(name: PermissionName, status: PermissionStatus): Promise<void> {
    this.permissions.statuses[name] = status;
    return this.#backFromSettings();
  }

  setAirplaneMode(isOn: boolean): Promise<void> {
    this.faults.airplaneMode = isOn;
    return this.#backFromSettings();
  }

  /** The app hears it only if it is asking for fixes, or a fence is crossed. */
  deliverFix(fix: Fix): Promise<void> {
    this.location.deliver(fix);
    return this.settle();
  }

  /** One fix that is far off and claims to be accurate. The phone has not moved. */
  jumpGps(metres = 2000): Promise<void> {
    const fix = this.location.measure();
    return this.deliverFix({ ...fix, ...pointFrom(fix, metres) });
  }

  /** Changing one of the phone's settings means leaving the app and coming back. */
  async #backFromSettings(): Promise<void> {
    if (!this.lifecycle.isOnScreen()) return this.settle();
    await this.lock();
    await this.open();
  }

  #watch({ service, isRequest, proceed }: Call): unknown {
    const answer = proceed();
    if (!isRequest) return answer;
    const isReal = this.#inUse[service] !== this.#standIns[service];
    if (isReal) this.#timeline.waitFor(answer);
    this.#changes.call();
    return answer;
  }
}

/** The app is not running yet: call `launch`, `open` or `user.onboard`. */
export function createVirtualPhone(options: PhoneOptions = {}): VirtualPhone {
  const phone = new VirtualPhone(options);
  phone.use(options.services ?? {});
  return phone;
}
