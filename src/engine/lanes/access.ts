// Keeps up with what the phone permits and what the store says was bought.

import { patched } from '../../domain/state';
import type { Entitlement } from '../../domain/tier';
import type { Core } from '../core';
import { createLane, type Lane } from './lane';

export function createPermissionsLane(core: Core): Lane {
  return createLane(core.services.clock, async () => {
    const permissions = await core.services.permissions.read();
    if (patched(core.state(), { permissions }) === core.state()) return;
    await core.observe(state => ({ ...state, permissions }));
  });
}

export function recordEntitlement(
  core: Core,
  { isPro, proSource }: Entitlement
): Promise<void> {
  return core.observe((state, { now }) =>
    patched(state, { entitlement: { isPro, proSource, checkedAt: now } })
  );
}

/** An unreachable store changes nothing, so the cached answer runs its course. */
export function createEntitlementLane(core: Core): Lane {
  return createLane(core.services.clock, async () =>
    recordEntitlement(core, await core.services.entitlements.current())
  );
}
