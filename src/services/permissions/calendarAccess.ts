// Permission to read the calendar.

import { Platform } from 'react-native';
import RNCalendarEvents, {
  type AuthorizationStatus,
} from 'react-native-calendar-events';
import { openSettings } from 'react-native-permissions';
import type { PermissionStatus } from '../../domain/permissions';
import type { Access } from './access';

const READ_ONLY = true;

function statusOf(status: AuthorizationStatus): PermissionStatus {
  switch (status) {
    case 'authorized':
      return 'granted';
    case 'undetermined':
    case 'writeOnly':
      return 'askable';
    case 'denied':
      // Android says "restricted" once it will not ask again.
      return Platform.OS === 'android' ? 'askable' : 'blocked';
    case 'restricted':
      return 'blocked';
  }
}

async function check(): Promise<PermissionStatus> {
  return statusOf(await RNCalendarEvents.checkPermissions(READ_ONLY));
}

export const calendarAccess: Access = {
  check,
  async request() {
    const answer = await RNCalendarEvents.requestPermissions(READ_ONLY);
    // Android answers every refusal with "denied", final or not.
    return Platform.OS === 'android' ? check() : statusOf(answer);
  },
  openSettings: () => openSettings('application'),
};
