// What the virtual phone's settings call each permission.

import type { PermissionName } from '../../src/domain/permissions';

export const PERMISSION_LABELS: Record<PermissionName, string> = {
  location: 'Location in use',
  locationAlways: 'Location always',
  preciseLocation: 'Precise location',
  notifications: 'Notifications',
  alarms: 'Alarms',
  calendar: 'Calendar access',
  lockScreen: 'Live Activities',
  backgroundRefresh: 'Background refresh',
};
