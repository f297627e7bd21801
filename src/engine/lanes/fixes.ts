// Joins on-screen, stored and one-off fixes into the one stream that the rules read.

import type { Fix } from '../../domain/geo';
import { applyFixes } from '../../domain/movement/applyFixes';
import { FRESH_FIX } from '../../domain/movement/pins';
import { locationNeed } from '../../domain/plan/location';
import { SECOND } from '../../domain/time';
import { deadlineOf } from '../../domain/trips/finish';
import type { Core } from '../core';
import { createLane, type Lane } from './lane';

const FIX_PATIENCE = 10 * SECOND;

export interface Fixes {
  /** Takes the fixes that native code has stored. */
  backlog: Lane;
  /** Asks for a fix, unless a fresh one is known. */
  position: Lane;
  /** Matches the on-screen watch to what the trips need. */
  watch: Lane;
  receive(fix: Fix): Promise<void>;
  /** A fix has been asked for and may still come. */
  isLocating(): boolean;
}

export function createFixes(core: Core): Fixes {
  const { clock, location } = core.services;
  const take = (fixes: Fix[]): Promise<void> =>
    core.observe((state, situation) => applyFixes(state, fixes, situation));
  const waiting: Fix[] = [];
  let unansweredSince: number | null = null;
  let locatingSince: number | null = null;

  async function catchUp(instant: number): Promise<void> {
    core.markCaughtUp(instant);
    const { trips } = core.state();
    if (trips.some(trip => deadlineOf(trip) < instant)) await core.observe();
  }

  const backlog = createLane(clock, async () => {
    // The last read hung. Trips must still end, and live fixes still count.
    if (unansweredSince !== null) {
      await take(waiting.splice(0));
      await catchUp(unansweredSince);
    }
    const askedAt = clock.now();
    unansweredSince = askedAt;
    const stored = await location.backlog().catch(() => null);
    unansweredSince = null;

    const fixes = [...(stored?.fixes ?? []), ...waiting.splice(0)];
    if (fixes.length > 0) await take(fixes);
    await catchUp(askedAt);
    if (stored?.fixes.length && !core.view().problems.unsaved) {
      await stored.acknowledge();
    }
  });

  // Stored fixes are older, so they go through the rules first.
  function receive(fix: Fix): Promise<void> {
    waiting.push(fix);
    return backlog.run();
  }

  const position = createLane(clock, async () => {
    const { permissions, whereabouts } = core.state();
    const age = Math.abs(clock.now() - (whereabouts?.trusted.at ?? 0));
    if (permissions.location !== 'granted' || age < FRESH_FIX) return;
    locatingSince ??= clock.now();
    const fix = await location.current().catch(() => null);
    if (fix) await receive(fix);
    locatingSince = null;
    await core.observe();
  });

  const watch = createLane(clock, async () => {
    const situation = core.situation();
    location.watchOnScreen(
      situation.onScreen ? locationNeed(core.state(), situation) : 'off'
    );
  });

  const isLocating = (): boolean =>
    locatingSince !== null &&
    Math.abs(clock.now() - locatingSince) < FIX_PATIENCE;

  return { backlog, position, watch, receive, isLocating };
}
