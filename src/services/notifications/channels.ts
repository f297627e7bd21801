// Android's channels for our alerts. Leave-now has its own, so that a user can
// turn the reminders off and keep it.

import {
  AndroidImportance,
  type AndroidChannel,
} from 'react-native-notify-kit';

export const LEAVE_NOW_CHANNEL: AndroidChannel = {
  id: 'alerts.leaveNow',
  name: 'Leave now',
  description: 'The alert at the moment to leave.',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

export const REMINDER_CHANNEL: AndroidChannel = {
  id: 'alerts.reminders',
  name: 'Reminders',
  description: 'Time to get ready, and news of traffic and weather.',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
