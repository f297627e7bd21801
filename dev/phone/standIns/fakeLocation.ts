// Fixes of the phone's movement. The app gets them only while its on-screen
// watch or location session asks, or for a moment after a fence is crossed.

import { metresBetween, type Fix, type Point } from '../../../src/domain/geo';
import { canAutoEnd } from '../../../src/domain/permissions';
import type { Fence, LocationNeed } from '../../../src/domain/plan/types';
import { MINUTE, SECOND } from '../../../src/domain/time';
import type {
  FixBacklog,
  LocationService,
} from '../../../src/services/location/types';
import { Listeners } from '../listeners';
import type { Background } from '../system/background';
import type { System } from '../system/types';
import type { Timed } from '../types';
import { seeded } from '../world/chance';
import { pointFrom } from '../world/geometry';
import type { Movement } from '../world/movement';

const FIX_INTERVALS = {
  precise: { moving: 5 * SECOND, still: MINUTE },
  coarse: { moving: 30 * SECOND, still: 5 * MINUTE },
};
const FENCE_WAKE_TIME = 10 * SECOND;
const RECENT = 2 * MINUTE;
const SCATTER_M = 3;
const APPROXIMATE_M = 3000;

interface Surroundings extends System {
  background: Background;
  movement: Movement;
}

export class FakeLocation implements LocationService, Timed {
  /** Without a signal, the only fixes are those given to `deliver`. */
  hasSignal = true;
  accuracyM = 10;
  /** Background fixes that the app has not acknowledged. */
  stored: Fix[] = [];
  /** The latest fix, whether or not the app heard it. */
  latest: Fix;
  /** Both by the clock's uptime. */
  latestTakenAt = 0;
  fenceWakeUntil = -1;
  #watch: LocationNeed = 'off';
  readonly #watchers = new Listeners<Fix>();
  readonly #system: Surroundings;

  constructor(system: Surroundings) {
    this.#system = system;
    this.latest = this.measure();
  }

  async current(): Promise<Fix | null> {
    const { clock, lifecycle, permissions } = this.#system;
    const isInUse = lifecycle.isOnScreen() || this.#backgroundNeed() !== 'off';
    if (!permissions.allows('location')) return null;
    if (!isInUse && !permissions.allows('locationAlways')) return null;
    if (this.hasSignal) return this.measure();
    return clock.now() - this.latest.at < RECENT ? this.latest : null;
  }

  watchOnScreen(need: LocationNeed): void {
    this.#watch = need;
  }

  onFix(listener: (fix: Fix) => void): void {
    this.#watchers.add(listener);
  }

  async backlog(): Promise<FixBacklog> {
    const fixes = [...this.stored];
    const taken = new Set(fixes);
    return {
      fixes,
      acknowledge: async () => {
        this.stored = this.stored.filter(fix => !taken.has(fix));
      },
    };
  }

  /** A fix of where the phone is now, a little off as real ones are. */
  measure(): Fix {
    const { clock, movement, permissions } = this.#system;
    const chance = seeded(clock.now());
    const isPrecise = permissions.allows('preciseLocation');
    return {
      ...pointFrom(movement.position(), chance() * SCATTER_M, chance() * 360),
      at: clock.now(),
      accuracyM: isPrecise ? this.accuracyM : APPROXIMATE_M,
      speedMps: isPrecise ? movement.speedMps() : null,
    };
  }

  deliver(fix: Fix): void {
    const { clock, lifecycle } = this.#system;
    if (this.#crossesFence(fix)) {
      this.fenceWakeUntil = clock.uptime + FENCE_WAKE_TIME;
    }
    this.latest = fix;
    this.latestTakenAt = clock.uptime;
    if (this.#watchNeed() !== 'off') {
      this.#watchers.call(fix);
    } else if (this.#backgroundNeed() !== 'off') {
      this.stored.push({ ...fix });
      lifecycle.wake('fix');
    }
  }

  forgetApp(): void {
    this.#watch = 'off';
    this.#watchers.clear();
  }

  nextDueAt(): number {
    const { clock } = this.#system;
    if (!this.hasSignal) return Infinity;
    return clock.now() + this.latestTakenAt + this.#interval() - clock.uptime;
  }

  runDue(): void {
    this.deliver(this.measure());
  }

  #interval(): number {
    const { movement } = this.#system;
    // One more quick fix shows where a moving phone stopped.
    const isMoving = movement.speedMps() > 0 || Boolean(this.latest.speedMps);
    const watch = this.#watchNeed();
    const need = watch === 'off' ? this.#backgroundNeed() : watch;
    if (need !== 'off') {
      return FIX_INTERVALS[need][isMoving ? 'moving' : 'still'];
    }
    const mayCross =
      (isMoving && this.#fences().length > 0) ||
      this.#crossesFence(movement.position());
    return mayCross ? FIX_INTERVALS.coarse.moving : Infinity;
  }

  #watchNeed(): LocationNeed {
    const { lifecycle, permissions } = this.#system;
    const canWatch = lifecycle.isOnScreen() && permissions.allows('location');
    return canWatch ? this.#watch : 'off';
  }

  #backgroundNeed(): LocationNeed {
    const { background, clock } = this.#system;
    const isFenceWake = clock.uptime <= this.fenceWakeUntil;
    return isFenceWake ? 'precise' : background.locationNeed();
  }

  #fences(): Fence[] {
    const { background, lifecycle, permissions } = this.#system;
    const areWatched =
      lifecycle.appState !== 'dead' && canAutoEnd(permissions.statuses);
    return areWatched ? background.fences : [];
  }

  #crossesFence(point: Point): boolean {
    const isIn = (fence: Fence, where: Point): boolean =>
      metresBetween(fence, where) <= fence.radiusM;
    return this.#fences().some(
      fence => isIn(fence, point) !== isIn(fence, this.latest)
    );
  }
}
