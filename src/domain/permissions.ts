// What the phone lets the app do.

export const PERMISSION_NAMES = [
  'location',
  'locationAlways',
  'preciseLocation',
  'notifications',
  // AlarmKit on iOS 26 and later; exact alarms on Android.
  'alarms',
  'calendar',
  // Live Activities on iOS; the countdown's channel on Android.
  'lockScreen',
  // Background App Refresh on iOS; no battery restriction on Android.
  'backgroundRefresh',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** Only the phone's settings lift `blocked`. `unavailable`: it has no such thing. */
export const PERMISSION_STATUSES = [
  'granted',
  'askable',
  'blocked',
  'unavailable',
] as const;
export type PermissionStatus = (typeof PERMISSION_STATUSES)[number];

export type Permissions = Record<PermissionName, PermissionStatus>;

export function everyPermission(status: PermissionStatus): Permissions {
  return Object.fromEntries(
    PERMISSION_NAMES.map(name => [name, status])
  ) as Permissions;
}

export function canAutoEnd(permissions: Permissions): boolean {
  return (
    permissions.location === 'granted' &&
    permissions.locationAlways === 'granted' &&
    permissions.preciseLocation === 'granted'
  );
}
