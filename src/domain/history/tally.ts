// Counts and totals over finished trips. Every statistic is read from a tally.

import type { TripResult } from '../records/result';
import { MINUTE, SECOND } from '../time';

export const VERDICTS = ['onTime', 'late', 'missed', 'noArrival'] as const;
export type Verdict = (typeof VERDICTS)[number];

export interface Tally extends Record<Verdict, number> {
  trips: number;
  travelMin: number;
  trafficMinCaught: number;
  /** How late the latest arrival was, or 0 when none was late. */
  worstLateMin: number;
}

export function verdictOf({ outcome, deltaMin }: TripResult): Verdict {
  if (outcome === 'missed') return 'missed';
  if (deltaMin === null) return 'noArrival';
  return deltaMin <= 0 ? 'onTime' : 'late';
}

/** Door to door if both ends were seen, or else the last estimate. */
export function travelMinOf(result: TripResult): number | null {
  const { outcome, departedAt, arrivedAt, travelSec } = result;
  if (outcome === 'missed') return null;
  if (departedAt !== null && arrivedAt !== null && arrivedAt > departedAt) {
    return Math.round((arrivedAt - departedAt) / MINUTE);
  }
  return travelSec === null ? null : Math.round((travelSec * SECOND) / MINUTE);
}

export function emptyTally(): Tally {
  return {
    trips: 0,
    onTime: 0,
    late: 0,
    missed: 0,
    noArrival: 0,
    travelMin: 0,
    trafficMinCaught: 0,
    worstLateMin: 0,
  };
}

export function addToTally(tally: Tally, result: TripResult): void {
  tally.trips += 1;
  tally[verdictOf(result)] += 1;
  tally.travelMin += travelMinOf(result) ?? 0;
  tally.trafficMinCaught += result.trafficMinCaught;
  tally.worstLateMin = Math.max(tally.worstLateMin, result.deltaMin ?? 0);
}

export function tallyOf(results: TripResult[]): Tally {
  const tally = emptyTally();
  for (const result of results) addToTally(tally, result);
  return tally;
}

/**
 * The share of arrivals that were on time, or null with no arrivals. Rounding
 * never hides a trip: 100 means every one, and 0 means none.
 */
export function onTimePercent({ onTime, late }: Tally): number | null {
  if (onTime + late === 0) return null;
  const percent = Math.round((100 * onTime) / (onTime + late));
  return onTime > 0 && late > 0 ? Math.min(99, Math.max(1, percent)) : percent;
}
