// Any IANA time zone, read from Intl.

import { MINUTE, type Zone } from '../../../src/domain/time';

/** Monday 08:00 in summer time, so a slip between UTC and local time shows. */
export const START_TIME = Date.parse('2027-04-12T08:00:00+01:00');
export const START_ZONE = 'Europe/London';

// Intl is slow, and clocks only change on a quarter hour.
const CACHE_STEP = 15 * MINUTE;

const zones = new Map<string, Zone>();

function createZone(timeZone: string, uses24Hour: boolean): Zone {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  const offsets = new Map<number, number>();

  function readOffset(instant: number): number {
    const [, sign = '+', hours = 0, minutes = 0] =
      /GMT([+-])(\d+):(\d+)/.exec(format.format(instant)) ?? [];
    return (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes));
  }

  return {
    uses24Hour,
    offsetMinAt(instant) {
      const step = Math.floor(instant / CACHE_STEP);
      const offset = offsets.get(step) ?? readOffset(instant);
      offsets.set(step, offset);
      return offset;
    },
  };
}

/** The same object for the same arguments. */
export function zoneNamed(name: string, uses24Hour = true): Zone {
  const key = `${name} ${uses24Hour}`;
  const zone = zones.get(key) ?? createZone(name, uses24Hour);
  zones.set(key, zone);
  return zone;
}
