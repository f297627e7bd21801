// Decides which lanes a wake or a pass sets going.

import { DAY, MINUTE } from '../../domain/time';
import type { WakeReason } from '../../services/lifecycle/types';
import type { Core } from '../core';
import { createEntitlementLane, createPermissionsLane } from './access';
import { createCalendar, type Calendar } from './calendar';
import { createFixes, type Fixes } from './fixes';
import { createForecasts, type Forecasts } from './forecasts';
import type { Lane } from './lane';
import { createNotifications } from './notifications';
import { createSurfaces } from './surfaces';
import { createTraffic, type Traffic } from './traffic';

export interface Lanes {
  calendar: Calendar;
  entitlement: Lane;
  fixes: Fixes;
  forecasts: Forecasts;
  permissions: Lane;
  traffic: Traffic;
  afterPass(): void;
  /** Settles once every lane is idle. */
  wake(reason: WakeReason | 'launch'): Promise<void>;
}

export function createLanes(core: Core): Lanes {
  const calendar = createCalendar(core);
  const entitlement = createEntitlementLane(core);
  const fixes = createFixes(core);
  const forecasts = createForecasts(core);
  const notifications = createNotifications(core);
  const permissions = createPermissionsLane(core);
  const surfaces = createSurfaces(core);
  const traffic = createTraffic(core, fixes.isLocating);

  const followers = [
    notifications.lane,
    surfaces.lane,
    ...traffic.lanes,
    calendar.lookups,
    forecasts.lane,
    fixes.watch,
  ];
  const all = [
    ...followers,
    calendar.events,
    entitlement,
    fixes.backlog,
    fixes.position,
    permissions,
  ];
  let lookedAroundAt = -Infinity;

  function lookAround(reason: WakeReason | 'launch'): void {
    const { now, onScreen } = core.situation();
    lookedAroundAt = now;
    if (reason === 'open' || (reason === 'launch' && onScreen)) {
      traffic.hurry();
      calendar.retryLookups();
      surfaces.resend();
    }
    if (reason === 'clock' || reason === 'boot') {
      notifications.rebookAll();
      surfaces.resend();
    }
    const { checkedAt } = core.state().entitlement;
    if (reason === 'launch' || Math.abs(now - checkedAt) >= DAY) {
      void entitlement.run();
    }
    void permissions.run();
    void calendar.events.run();
    if (core.state().trips.length > 0) void fixes.position.run();
  }

  let seen = core.state();
  function afterPass(): void {
    const before = seen;
    seen = core.state();
    const hasNewPermissions = seen.permissions !== before.permissions;
    if (hasNewPermissions) {
      notifications.rebookAll();
      surfaces.resend();
    }
    if (hasNewPermissions || seen.settings !== before.settings) {
      void calendar.events.run();
    }
    if (seen.trips.length > (hasNewPermissions ? 0 : before.trips.length)) {
      void fixes.position.run();
    }
    followers.forEach(lane => void lane.run());
  }

  async function wake(reason: WakeReason | 'launch'): Promise<void> {
    if (reason === 'launch') seen = core.state();
    void fixes.backlog.run();
    // Fixes can come every few seconds, and the rest changes far more slowly.
    const sinceLast = Math.abs(core.services.clock.now() - lookedAroundAt);
    if (reason !== 'fix' || sinceLast >= MINUTE) {
      lookAround(reason);
      await core.observe();
    }
    for (;;) {
      const busy = all.flatMap(lane => lane.busy() ?? []);
      if (busy.length === 0) return;
      await Promise.all(busy);
    }
  }

  return {
    calendar,
    entitlement,
    fixes,
    forecasts,
    permissions,
    traffic,
    afterPass,
    wake,
  };
}
