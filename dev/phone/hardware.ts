// Builds the phone's parts and wires them together. They outlive the app. A
// part's public fields are its whole state, so saving one is writing it as JSON.

import type { Services } from '../../src/services/types';
import { Faults } from './faults';
import { PhoneLog } from './log';
import { FakeBridge } from './standIns/fakeBridge';
import { FakeCalendar } from './standIns/fakeCalendar';
import { FakeClock } from './standIns/fakeClock';
import { FakeDevice } from './standIns/fakeDevice';
import { FakeIcon } from './standIns/fakeIcon';
import { FakeLifecycle } from './standIns/fakeLifecycle';
import { FakeLocation } from './standIns/fakeLocation';
import { FakeNotifications } from './standIns/fakeNotifications';
import { FakePermissions } from './standIns/fakePermissions';
import { FakeRouting } from './standIns/fakeRouting';
import { FakeShare } from './standIns/fakeShare';
import { FakeStorage } from './standIns/fakeStorage';
import { FakeStore } from './standIns/fakeStore';
import { FakeWeather } from './standIns/fakeWeather';
import { Alarms } from './system/alarms';
import { Background } from './system/background';
import { LockScreen } from './system/lockScreen';
import type { PhoneOptions, SavedPhone, Timed } from './types';
import { START_TIME, START_ZONE } from './world/zones';
import { Movement } from './world/movement';
import { HOME } from './world/town';

const SAVED_ALERTS = 50;

export abstract class Hardware {
  readonly log = new PhoneLog();
  readonly icon = new FakeIcon();
  readonly share = new FakeShare(this.log);
  readonly store = new FakeStore();
  readonly weather = new FakeWeather();
  readonly clock: FakeClock;
  readonly lifecycle: FakeLifecycle;
  readonly permissions: FakePermissions;
  readonly faults: Faults;
  readonly movement: Movement;
  readonly routing: FakeRouting;
  readonly alarms: Alarms;
  readonly background: Background;
  readonly lockScreen: LockScreen;
  readonly bridge: FakeBridge;
  readonly calendar: FakeCalendar;
  readonly location: FakeLocation;
  readonly notifications: FakeNotifications;
  readonly storage: FakeStorage;

  constructor({
    platform = 'ios',
    now = START_TIME,
    zone = START_ZONE,
    uses24Hour = true,
    position = HOME,
    permissions,
    paid,
    saved = {},
  }: PhoneOptions) {
    this.clock = new FakeClock(now, zone, uses24Hour);
    this.lifecycle = new FakeLifecycle(this.clock, this.log, platform);
    this.permissions = new FakePermissions(permissions);
    this.faults = new Faults(this.clock);
    this.movement = new Movement(this.clock, position);
    this.routing = new FakeRouting(this.clock, position);
    this.alarms = new Alarms(this);
    this.background = new Background(this);
    this.lockScreen = new LockScreen(this);
    this.bridge = new FakeBridge(this);
    this.calendar = new FakeCalendar(this);
    this.location = new FakeLocation(this);
    this.notifications = new FakeNotifications(this);
    this.storage = new FakeStorage(this, () => this.kill());
    this.store.available = platform === 'ios';
    if (paid) this.store.setOwned('lifetime');
    for (const [name, part] of Object.entries(this)) {
      Object.assign(part, saved[name]);
    }
  }

  abstract kill(): void;

  /** Everything but the running app, the faults and most of the log. */
  save(): SavedPhone {
    const log = { alerts: this.log.alerts.slice(-SAVED_ALERTS) };
    return JSON.parse(JSON.stringify({ ...this, log }));
  }

  protected standIns(): Services {
    return {
      bridge: this.bridge,
      calendar: this.calendar,
      clock: this.clock,
      device: new FakeDevice(this.lifecycle),
      entitlements: this.store,
      icon: this.icon,
      lifecycle: this.lifecycle,
      location: this.location,
      notifications: this.notifications,
      permissions: this.permissions,
      routing: this.routing,
      share: this.share,
      storage: this.storage,
      weather: this.weather,
    };
  }

  /** In the order in which events of one instant happen. */
  protected timedParts(): Timed[] {
    const { notifications, alarms, clock, background, location } = this;
    return [notifications, alarms, clock, background, location];
  }
}
