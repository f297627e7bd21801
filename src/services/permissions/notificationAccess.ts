// Permission to show alerts.

import notifee from 'react-native-notify-kit';
import {
  checkNotifications,
  openSettings,
  requestNotifications,
  type NotificationsResponse,
} from 'react-native-permissions';
import type { PermissionStatus } from '../../domain/permissions';
import { LEAVE_NOW_CHANNEL } from '../notifications/channels';
import { FROM_LIBRARY, type Access } from './access';

async function statusOf({
  status,
}: NotificationsResponse): Promise<PermissionStatus> {
  // Android can allow the app and still silence the one alert that matters.
  const isSilenced = await notifee.isChannelBlocked(LEAVE_NOW_CHANNEL.id);
  return isSilenced ? 'blocked' : FROM_LIBRARY[status];
}

export const notificationAccess: Access = {
  check: async () => statusOf(await checkNotifications()),
  request: async () => statusOf(await requestNotifications(['alert', 'sound'])),
  openSettings: () => openSettings('notifications'),
};
