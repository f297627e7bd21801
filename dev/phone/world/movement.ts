// Where the phone really is, whatever its fixes say.

import { pointOf, type Point } from '../../../src/domain/geo';
import { SECOND } from '../../../src/domain/time';
import type { FakeClock } from '../standIns/fakeClock';
import { lengthOf, pointAlong } from './geometry';

export const DRIVING_MPS = 10;
export const WALKING_MPS = 1.4;

interface Journey {
  start: Point;
  stops: Point[];
  speedMps: number;
  /** By the clock's uptime, so setting the time moves nobody. */
  since: number;
}

export class Movement {
  journey: Journey;
  readonly #clock: FakeClock;

  constructor(clock: FakeClock, start: Point) {
    this.#clock = clock;
    this.journey = { start, stops: [], speedMps: 0, since: 0 };
  }

  position(): Point {
    const { start, stops } = this.journey;
    return pointAlong(start, stops, this.#metresGone());
  }

  speedMps(): number {
    const { start, stops, speedMps } = this.journey;
    return this.#metresGone() < lengthOf([start, ...stops]) ? speedMps : 0;
  }

  /** Sets off to a point or along a line as time passes, and stops at the end. */
  drive(way: Point | Point[], speedMps = DRIVING_MPS): void {
    this.journey = {
      start: this.position(),
      stops: [way].flat().map(pointOf),
      speedMps,
      since: this.#clock.uptime,
    };
  }

  walk(way: Point | Point[]): void {
    this.drive(way, WALKING_MPS);
  }

  /** Stops here, or is at once at another point. */
  stay(point = this.position()): void {
    this.journey = { start: pointOf(point), stops: [], speedMps: 0, since: 0 };
  }

  #metresGone(): number {
    const { speedMps, since } = this.journey;
    return (speedMps * (this.#clock.uptime - since)) / SECOND;
  }
}
