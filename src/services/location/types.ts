// The phone's position, on screen and in the background.

import type { Fix } from '../../domain/geo';
import type { LocationNeed } from '../../domain/plan/types';

export interface FixBacklog {
  fixes: Fix[];
  /** Lets the phone forget these fixes, once their effect is saved. */
  acknowledge(): Promise<void>;
}

export interface LocationService {
  /** A recent fix, or null if none can be had within a few seconds. */
  current(): Promise<Fix | null>;
  /** Starts, changes or stops the on-screen watch. Repeating it does nothing. */
  watchOnScreen(need: LocationNeed): void;
  /** Hears the on-screen watch. */
  onFix(listener: (fix: Fix) => void): void;
  /** Background fixes not yet acknowledged. New ones come with a `fix` wake. */
  backlog(): Promise<FixBacklog>;
}
