// Builds the engine on the services that it is handed. It lives outside React,
// so it runs with no screen mounted.

import type { WakeReason } from '../services/lifecycle/types';
import type { Services } from '../services/types';
import { planningCommands } from './commands/planning';
import { recordCommands } from './commands/records';
import { settingsCommands } from './commands/settings';
import { storeCommands } from './commands/store';
import { tripCommands } from './commands/trips';
import { createCore } from './core';
import { createLanes } from './lanes/createLanes';
import type { Engine } from './types';

export function createEngine(services: Services): Engine {
  const core = createCore(services, () => lanes.afterPass());
  const lanes = createLanes(core);
  let isListening = false;
  let hasLaunched = false;

  async function wake(reason: WakeReason): Promise<void> {
    if (!(await core.load())) return;
    const isLaunch = !hasLaunched;
    hasLaunched = true;
    // A rejection would leave Android's headless task running.
    await lanes.wake(isLaunch ? 'launch' : reason).catch(() => undefined);
  }

  function start(): Promise<void> {
    const launched = wake('tick');
    if (!isListening) {
      isListening = true;
      services.lifecycle.onWake(wake);
      services.location.onFix(fix => void lanes.fixes.receive(fix));
      services.entitlements.onChange(() => void lanes.entitlement.run());
    }
    return launched;
  }

  return {
    ...planningCommands(core, lanes),
    ...tripCommands(core, lanes),
    ...recordCommands(core),
    ...settingsCommands(core, lanes),
    ...storeCommands(core),
    start,
    wake,
    getView: core.view,
    subscribe: core.subscribe,
  };
}
