// The phone's position. Single fixes come from our own module, since on iOS the
// geolocation library ends a running watch whenever it is asked for one.

import { fixSchema, type Fix } from '../../domain/geo';
import NativeLocation, { type StoredFix } from '../../specs/NativeLocation';
import { createScreenWatch } from './screenWatch';
import type { LocationService } from './types';

function fixFrom(stored: StoredFix): Fix | null {
  const speedMps = stored.speedMps < 0 ? null : stored.speedMps;
  return fixSchema.safeParse({ ...stored, speedMps }).data ?? null;
}

export function createPhoneLocation(): LocationService {
  return {
    ...createScreenWatch(),
    async current() {
      const stored = await NativeLocation.currentFix().catch(() => null);
      return stored ? fixFrom(stored) : null;
    },
    async backlog() {
      const stored = await NativeLocation.storedFixes();
      return {
        fixes: stored.flatMap(fix => fixFrom(fix) ?? []),
        async acknowledge() {
          if (stored.length === 0) return;
          const serials = stored.map(({ serial }) => serial);
          await NativeLocation.forgetFixes(Math.max(...serials));
        },
      };
    },
  };
}
