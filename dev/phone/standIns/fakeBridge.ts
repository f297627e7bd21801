// Takes the plan as native code does, and hands each part to the system.

import type { Plan, Snapshot } from '../../../src/domain/plan/types';
import type { BridgeService } from '../../../src/services/bridge/types';
import { bytesIn } from '../bytes';
import type { Alarms } from '../system/alarms';
import type { Background } from '../system/background';
import type { LockScreen } from '../system/lockScreen';
import type { System } from '../system/types';

const MAX_SNAPSHOT_BYTES = 4096;

interface PlanFollowers extends System {
  alarms: Alarms;
  background: Background;
  lockScreen: LockScreen;
}

export class FakeBridge implements BridgeService {
  /** The last plan. The voice shortcut answers from its snapshot. */
  plan: Plan | null = null;
  /** What the widgets got when they were last reloaded. */
  widgets: Snapshot | null = null;
  readonly #system: PlanFollowers;

  constructor(system: PlanFollowers) {
    this.#system = system;
  }

  async apply(sent: Plan): Promise<void> {
    const { clock, log } = this.#system;
    const plan: Plan = JSON.parse(JSON.stringify(sent));
    if (bytesIn(JSON.stringify(plan.snapshot)) > MAX_SNAPSHOT_BYTES) {
      throw new Error('The snapshot is over 4 KB.');
    }
    log.plans.push({ ...plan, at: clock.now() });
    this.plan = plan;
    if (plan.reloadWidgets) this.widgets = plan.snapshot;
    this.resume();
  }

  /** Acts on the stored plan, some of which iOS allows only on screen. */
  resume(): void {
    const { alarms, background, lockScreen } = this.#system;
    if (!this.plan) return;
    lockScreen.follow(this.plan.snapshot);
    alarms.follow(this.plan.alarms);
    background.follow(this.plan);
  }
}
