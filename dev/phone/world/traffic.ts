// Drive times that change through the day.

import { MINUTE } from '../../../src/domain/time';

/** Readings in time order. */
export type TrafficSeries = [at: number, travelSec: number][];

/** Linear between readings, and level before the first and after the last. */
export function travelSecAt(series: TrafficSeries, instant: number): number {
  const next = series.findIndex(([at]) => at > instant);
  const after = series.at(next);
  const before = series[next - 1];
  if (!after) throw new Error('A traffic series needs at least one reading.');
  if (!before) return after[1];
  const share = (instant - before[0]) / (after[0] - before[0]);
  return before[1] + (after[1] - before[1]) * share;
}

const RUSH_HOUR = [
  { minute: 0, factor: 1 },
  { minute: 5, factor: 1.15 },
  { minute: 15, factor: 1.6 },
  { minute: 30, factor: 1.9 },
  { minute: 50, factor: 1.8 },
  { minute: 90, factor: 1 },
];

/** A jam that nearly doubles the drive in half an hour, then clears. */
export function rushHour(from: number, clearSec: number): TrafficSeries {
  return RUSH_HOUR.map(({ minute, factor }) => [
    from + minute * MINUTE,
    clearSec * factor,
  ]);
}
