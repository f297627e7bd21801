// What each missing permission costs the user, and the step that restores it.

import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../domain/permissions';
import type { Settings } from '../domain/records/settings';

export interface Remedy {
  permission: PermissionName;
  label: string;
}

interface PermissionNotice extends Remedy {
  title: string;
  message: string;
  /** It can cost the user the leave-now alert. */
  isUrgent: boolean;
}

interface Circumstances {
  permissions: Permissions;
  settings: Pick<Settings, 'startAddress' | 'calendarAutoStart'>;
  wakesUnattended: boolean;
  hasTrip: boolean;
}

/** The phone has it, and has not given it. */
export function isWithheld(status: PermissionStatus): boolean {
  return status === 'askable' || status === 'blocked';
}

export function permissionNotices({
  permissions,
  settings: { startAddress, calendarAutoStart },
  wakesUnattended,
  hasTrip,
}: Circumstances): PermissionNotice[] {
  const lacking = (notices: PermissionNotice[]): PermissionNotice[] =>
    notices.filter(({ permission }) => isWithheld(permissions[permission]));

  const alerts = lacking([
    {
      permission: 'notifications',
      title: 'Notifications are off',
      message: "Doorcue can't tell you when it's time to leave.",
      label: 'Turn on notifications',
      isUrgent: true,
    },
    {
      permission: 'alarms',
      title: 'Alarms are off',
      message: wakesUnattended
        ? 'The leave-now alert may come late, or not ring on silent.'
        : "The leave-now alert won't ring on silent.",
      label: 'Allow alarms',
      isUrgent: wakesUnattended,
    },
    {
      permission: 'lockScreen',
      title: 'The lock screen countdown is off',
      message: "You'll have to open Doorcue to see the minutes.",
      label: 'Show it on the lock screen',
      isUrgent: false,
    },
  ]);

  const location = lacking([
    {
      permission: 'location',
      title: 'Location is off',
      message: `Trips start from ${startAddress?.name ?? 'an address that you type'}, and auto-end is off.`,
      label: 'Allow location',
      isUrgent: false,
    },
    {
      permission: 'preciseLocation',
      title: 'Location is approximate',
      message: 'Travel times may be a little out, and auto-end is off.',
      label: 'Allow precise location',
      isUrgent: false,
    },
    {
      permission: 'locationAlways',
      title: 'Auto-end is off',
      message: "Doorcue can't see that you've left, so end each trip yourself.",
      label: 'Allow location all the time',
      isUrgent: false,
    },
  ]);

  const calendar = lacking([
    {
      permission: 'calendar',
      title: 'Calendar access is off',
      message: "Events with an address won't become trips.",
      label: 'Allow calendar',
      isUrgent: calendarAutoStart,
    },
  ]);

  // One step at a time in each group. The calendar is optional, so a user who
  // never turned it on is not reminded of it during a trip.
  return [
    ...alerts.slice(0, 1),
    ...location.slice(0, 1),
    ...(calendarAutoStart || !hasTrip ? calendar : []),
  ];
}
