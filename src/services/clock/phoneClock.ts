// The phone's clock, with the time zone as the operating system has it now.

import { DAY, SECOND, type Zone } from '../../domain/time';
import NativeClock from '../../specs/NativeClock';
import type { ClockService } from './types';

function createZone(uses24Hour: boolean): Zone {
  const offsetByDay = new Map<number, number>();

  function offsetAtStartOf(day: number): number {
    const offset =
      offsetByDay.get(day) ?? NativeClock.offsetMinutesAt(day * DAY);
    offsetByDay.set(day, offset);
    return offset;
  }

  return {
    uses24Hour,
    offsetMinAt(instant) {
      const day = Math.floor(instant / DAY);
      const offset = offsetAtStartOf(day);
      const clocksChange = offset !== offsetAtStartOf(day + 1);
      return clocksChange ? NativeClock.offsetMinutesAt(instant) : offset;
    },
  };
}

export function createPhoneClock(): ClockService {
  let known: { name: string; zone: Zone } | null = null;
  let isChecked = false;

  return {
    now: () => Date.now(),
    zone() {
      // The OS is asked once for each run of synchronous code, such as a render.
      if (known && isChecked) return known.zone;
      isChecked = true;
      void Promise.resolve().then(() => {
        isChecked = false;
      });

      const name = NativeClock.zoneName();
      const uses24Hour = NativeClock.uses24HourClock();
      if (known?.name !== name || known.zone.uses24Hour !== uses24Hour) {
        known = { name, zone: createZone(uses24Hour) };
      }
      return known.zone;
    },
    onTick(listener) {
      const timer = setInterval(listener, SECOND);
      return () => clearInterval(timer);
    },
  };
}
