// The leave-at formula, and the number and colour that follow from it.

import type { BufferBreakdown } from './records/estimate';
import { MAX_BUFFER_MIN } from './records/fields';
import { HOUR, MINUTE, SECOND } from './time';

export const AMBER_LEAD = 10 * MINUTE;

/** From this long before leaveAt, the app stays awake in the background. */
export const LIVE_WINDOW = 3 * HOUR;

export type Tone = 'sage' | 'amber' | 'red';

export function totalBufferMin(buffer: BufferBreakdown): number {
  const sum = Object.values(buffer).reduce((total, part) => total + part, 0);
  return Math.min(MAX_BUFFER_MIN, Math.max(0, sum));
}

export function leaveAtFor(
  arriveBy: number,
  travelSec: number,
  buffer: BufferBreakdown
): number {
  return (
    arriveBy - Math.round(travelSec * SECOND) - totalBufferMin(buffer) * MINUTE
  );
}

/** Rounded up, and 0 from the leave time on. */
export function minutesLeft(leaveAt: number, now: number): number {
  return Math.max(0, Math.ceil((leaveAt - now) / MINUTE));
}

export function toneAt(leaveAt: number, now: number, calm: boolean): Tone {
  if (calm || now < leaveAt - AMBER_LEAD) return 'sage';
  return now < leaveAt ? 'amber' : 'red';
}
