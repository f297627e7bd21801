// The three levels of location permission: in use, always and precise.

import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type { PermissionStatus } from '../../domain/permissions';
import { FROM_LIBRARY, type Access } from './access';

type Levels = Record<'location' | 'locationAlways' | 'preciseLocation', Access>;

/** Before Android 10, location in use includes the background. */
const FIRST_API_WITH_BACKGROUND_PERMISSION = 29;

function accessTo(permission: Permission): Access {
  return {
    check: async () => FROM_LIBRARY[await check(permission)],
    request: async () => FROM_LIBRARY[await request(permission)],
    openSettings: () => openSettings('application'),
  };
}

function iosLevels(): Levels {
  const location = accessTo(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  // Precision granted from a prompt lapses with the session, so none is shown.
  const precision = async (): Promise<PermissionStatus> =>
    (await checkLocationAccuracy()) === 'full' ? 'granted' : 'blocked';
  return {
    location,
    locationAlways: accessTo(PERMISSIONS.IOS.LOCATION_ALWAYS),
    preciseLocation: { ...location, check: precision, request: precision },
  };
}

function androidLevels(): Levels {
  const {
    ACCESS_COARSE_LOCATION: coarse,
    ACCESS_FINE_LOCATION: fine,
    ACCESS_BACKGROUND_LOCATION: background,
  } = PERMISSIONS.ANDROID;
  // The prompt offers precise location only when both are asked for together.
  const oneOfBoth = (permission: typeof coarse | typeof fine): Access => ({
    ...accessTo(permission),
    request: async () =>
      FROM_LIBRARY[(await requestMultiple([coarse, fine]))[permission]],
  });
  const location = oneOfBoth(coarse);
  return {
    location,
    locationAlways:
      Number(Platform.Version) < FIRST_API_WITH_BACKGROUND_PERMISSION
        ? location
        : accessTo(background),
    preciseLocation: oneOfBoth(fine),
  };
}

/** An upgrade cannot be read or asked for until its base is granted. */
function onTopOf(base: Access, upgrade: Access): Access {
  return {
    ...upgrade,
    async check() {
      const status = await base.check();
      return status === 'granted' ? upgrade.check() : status;
    },
    async request() {
      let status = await base.check();
      if (status !== 'granted') status = await base.request();
      return status === 'granted' ? upgrade.request() : status;
    },
  };
}

export function createLocationAccess(): Levels {
  const { location, locationAlways, preciseLocation } =
    Platform.OS === 'ios' ? iosLevels() : androidLevels();
  return {
    location,
    locationAlways: onTopOf(location, locationAlways),
    preciseLocation: onTopOf(location, preciseLocation),
  };
}
