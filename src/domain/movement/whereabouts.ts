// Reads a single fix, and folds it into what is known of the phone's position.

import { metresBetween, pointOf, type Fix, type Point } from '../geo';
import type { Whereabouts } from '../records/whereabouts';
import { MINUTE } from '../time';

export const ORIGIN_RADIUS_M = 300;
export const ARRIVAL_RADIUS_M = 150;

const ACCURATE_M = 100;
const INDOOR_ACCURACY_M = 200;
const MOVING_MPS = 2;
const STANDING_MPS = 0.5;
export const REST_RADIUS_M = 75;
/** After a longer silence, a distant fix is no surprise. */
const JUMP_MEMORY = 10 * MINUTE;

export function isAccurate(fix: Fix): boolean {
  return fix.accuracyM <= ACCURATE_M;
}

/** Speed is never derived from two fixes, because a GPS jump looks fast. */
export function isMoving(fix: Fix): boolean {
  return fix.speedMps !== null && fix.speedMps > MOVING_MPS;
}

export function isStanding(fix: Fix): boolean {
  return fix.speedMps !== null && fix.speedMps < STANDING_MPS;
}

/** The least that the phone can be from the point, given the fix's accuracy. */
export function surelyFrom(fix: Fix, point: Point): number {
  return metresBetween(fix, point) - fix.accuracyM;
}

export function isOutside(fix: Fix, origin: Point): boolean {
  return surelyFrom(fix, origin) > ORIGIN_RADIUS_M;
}

/** Looser than an arrival, since fixes are vague indoors. */
export function showsPresence(fix: Fix, place: Point): boolean {
  const slack = isAccurate(fix) ? 0 : fix.accuracyM / 2;
  return (
    fix.accuracyM <= INDOOR_ACCURACY_M &&
    metresBetween(fix, place) <= ARRIVAL_RADIUS_M + slack
  );
}

function trustedAfter({ latest, trusted }: Whereabouts, fix: Fix): Fix {
  // A vague fix that agrees with a sharp one can confirm it, but not improve on it.
  if (
    !isAccurate(fix) &&
    isAccurate(trusted) &&
    surelyFrom(fix, trusted) <= 0
  ) {
    if (fix.accuracyM <= INDOOR_ACCURACY_M) return { ...trusted, at: fix.at };
    if (fix.at - trusted.at < JUMP_MEMORY) return trusted;
  }
  const looksLikeJump =
    !isMoving(fix) &&
    fix.at - trusted.at < JUMP_MEMORY &&
    surelyFrom(fix, latest) - latest.accuracyM > ORIGIN_RADIUS_M &&
    isOutside(fix, trusted);
  return looksLikeJump ? trusted : fix;
}

/** The fix must be newer than any seen before. */
export function withFix(known: Whereabouts | null, fix: Fix): Whereabouts {
  const isStillThere =
    known !== null &&
    !isMoving(fix) &&
    surelyFrom(fix, known.rest) <= REST_RADIUS_M;
  return {
    latest: fix,
    trusted: known ? trustedAfter(known, fix) : fix,
    rest: isStillThere ? known.rest : { ...pointOf(fix), since: fix.at },
  };
}

/** Long enough to be a stay and not a queue of traffic. */
export function hasSettled(known: Whereabouts, notBefore: number): boolean {
  return known.latest.at - Math.max(known.rest.since, notBefore) >= 10 * MINUTE;
}

export function hasStopped({ latest, rest }: Whereabouts): boolean {
  return latest.at - rest.since >= 2 * MINUTE;
}
