// Hands the plan to native code whenever it has changed.

import isEqual from 'fast-deep-equal';
import { planOf } from '../../domain/plan/plan';
import type { Plan, Snapshot } from '../../domain/plan/types';
import type { Core } from '../core';
import { createLane, type Lane } from './lane';

interface Surfaces {
  lane: Lane;
  /** iOS starts an activity or a session only on screen, so it needs asking again. */
  resend(): void;
}

export function createSurfaces(core: Core): Surfaces {
  const { bridge, clock } = core.services;
  let applied: Plan | null = null;
  let onWidgets: Snapshot | null = null;
  let isResendWanted = false;

  return {
    lane: createLane(clock, async () => {
      if (isResendWanted) applied = onWidgets = null;
      isResendWanted = false;
      const plan = planOf(core.state(), core.situation(), onWidgets);
      if (isEqual(plan, applied)) return;
      applied = null;
      await bridge.apply(plan);
      applied = { ...plan, reloadWidgets: false };
      if (plan.reloadWidgets) onWidgets = plan.snapshot;
    }),
    resend() {
      isResendWanted = true;
    },
  };
}
