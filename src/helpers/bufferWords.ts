// The parts of a trip's buffer, each by name and with its minutes.

import type { BufferBreakdown } from '../domain/records/estimate';

const PART_NAMES: Record<keyof BufferBreakdown, string> = {
  base: 'Base',
  weekday: 'Weekday',
  weather: 'Weather',
  parking: 'Parking',
  firstTime: 'First time',
  meeting: 'Meeting',
  learned: 'Learned',
};
const PARTS = Object.keys(PART_NAMES) as (keyof BufferBreakdown)[];

/** "Base +5", "Learned −4". Parts that add nothing are left out. */
export function bufferParts(buffer: BufferBreakdown): string[] {
  return PARTS.filter(part => buffer[part] !== 0).map(
    part =>
      `${PART_NAMES[part]} ${buffer[part] > 0 ? '+' : '−'}${Math.abs(buffer[part])}`
  );
}
