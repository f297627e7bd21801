// The on-screen position watch, on @react-native-community/geolocation. The
// library honours one watch at a time, so a change of need starts a new one.

import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { fixSchema, type Fix } from '../../domain/geo';
import type { LocationNeed } from '../../domain/plan/types';
import { MINUTE, SECOND } from '../../domain/time';
import type { LocationService } from './types';

/** GPS reports each second, and every fix costs the engine a pass. */
const FIX_SPACING = 5 * SECOND;
/** iOS opens a watch with its last known position, however old. */
const MAX_FIX_AGE = 2 * MINUTE;

function fixFrom({ coords, timestamp }: GeolocationResponse): Fix | undefined {
  return fixSchema.safeParse({
    at: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    // An unknown speed is -1 on iOS and 0 on Android.
    speedMps: coords.speed !== null && coords.speed > 0 ? coords.speed : null,
  }).data;
}

export function createScreenWatch(): Pick<
  LocationService,
  'watchOnScreen' | 'onFix'
> {
  const listeners = new Set<(fix: Fix) => void>();
  let watch: { id: number; need: LocationNeed } | null = null;
  let lastFixAt = 0;

  function hear(position: GeolocationResponse): void {
    const fix = fixFrom(position);
    if (!fix || Date.now() - fix.at > MAX_FIX_AGE) return;
    if (Math.abs(fix.at - lastFixAt) < FIX_SPACING) return;
    lastFixAt = fix.at;
    listeners.forEach(listener => listener(fix));
  }

  function stop(): void {
    if (watch) Geolocation.clearWatch(watch.id);
    watch = null;
  }

  function start(need: LocationNeed, enableHighAccuracy: boolean): void {
    // A watch that has died is dropped, so that the next call starts another.
    const recover = (error: GeolocationError): void => {
      const hasNoProvider =
        Platform.OS === 'android' && error.code === error.POSITION_UNAVAILABLE;
      if (hasNoProvider || error.code === error.PERMISSION_DENIED) stop();
      // With approximate location, Android refuses GPS but not the network.
      if (hasNoProvider && enableHighAccuracy) start(need, false);
    };
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    const id = Geolocation.watchPosition(hear, recover, {
      enableHighAccuracy,
      // The rules need to hear from a phone that is standing still, too.
      distanceFilter: 0,
      maximumAge: 0,
      useSignificantChanges: false,
    });
    watch = { id, need };
  }

  return {
    watchOnScreen(need) {
      if (need === watch?.need) return;
      stop();
      if (need !== 'off') start(need, need === 'precise');
    },
    onFix(listener) {
      listeners.add(listener);
    },
  };
}
