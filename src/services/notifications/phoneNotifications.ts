// Books alerts with the operating system, through react-native-notify-kit.

import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidStyle,
  AndroidVisibility,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';
import { element } from '../../domain/export/html';
import type { AlertText } from '../../domain/plan/types';
import type { AlertKind } from '../../domain/records/trip';
import { SECOND } from '../../domain/time';
import { notificationAccess } from '../permissions/notificationAccess';
import { LEAVE_NOW_CHANNEL, REMINDER_CHANNEL } from './channels';
import type { NotificationService, PendingAlert } from './types';

/** A trigger whose time passes on its way to iOS never fires. */
const SHORTEST_NOTICE = 2 * SECOND;

/** On Android the library reads all text as HTML. */
function literal(text: string): string {
  return Platform.OS === 'android' ? element('span', text) : text;
}

function compose(
  { id, at }: PendingAlert,
  kind: AlertKind,
  text: AlertText
): Notification {
  const isLeaveNow = kind === 'leaveNow';
  const body = literal(text.body);
  return {
    id,
    title: literal(text.title),
    body,
    data: { alertAt: String(at) },
    ios: {
      sound: 'default',
      interruptionLevel: isLeaveNow ? 'timeSensitive' : 'active',
      foregroundPresentationOptions: { banner: true, list: true, sound: true },
    },
    android: {
      channelId: (isLeaveNow ? LEAVE_NOW_CHANNEL : REMINDER_CHANNEL).id,
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      visibility: AndroidVisibility.PUBLIC,
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      showTimestamp: true,
      // An ongoing notification never reaches a watch.
      ongoing: false,
      pressAction: { id: 'default' },
    },
  };
}

/** The library also lists what our native code posts, such as the countdown. */
function alertsAmong(
  entries: { notification?: Notification }[]
): PendingAlert[] {
  return entries.flatMap(({ notification }) => {
    const at = notification?.data?.alertAt;
    return notification?.id && at
      ? [{ id: notification.id, at: Number(at) }]
      : [];
  });
}

async function delivered(): Promise<string[]> {
  const shown = await notifee.getDisplayedNotifications();
  return alertsAmong(shown).map(({ id }) => id);
}

async function book(notification: Notification, at: number): Promise<void> {
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    // iOS would drop the fraction, and fire before the engine expects it.
    timestamp: Math.ceil(at / SECOND) * SECOND,
    // The library falls back to an inexact alarm when exact ones are denied.
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
}

async function showNow(notification: Notification, id: string): Promise<void> {
  await notifee.cancelTriggerNotification(id);
  const firedMeanwhile = (await delivered()).includes(id);
  if (!firedMeanwhile) await notifee.displayNotification(notification);
}

export function createPhoneNotifications(): NotificationService {
  return {
    async schedule(id, at, kind, text) {
      await notifee.createChannels([LEAVE_NOW_CHANNEL, REMINDER_CHANNEL]);
      const notification = compose({ id, at }, kind, text);
      return at - Date.now() < SHORTEST_NOTICE
        ? showNow(notification, id)
        : book(notification, at);
    },
    cancel: id => notifee.cancelNotification(id),
    permission: notificationAccess.check,
    pending: async () => alertsAmong(await notifee.getTriggerNotifications()),
    delivered,
  };
}
