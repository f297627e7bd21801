// Taps that lead to Home: on an alert, or on a widget, activity or shortcut,
// which all open a link. A tap that launches the app starts on Home anyway.

import { Linking } from 'react-native';
import notifee, { EventType, type Event } from 'react-native-notify-kit';
import type { LifecycleService } from './types';

const HOME_LINK = /^doorcue:\/\/home([/?#]|$)/i;

export function listenForHomeTaps(): LifecycleService['onOpenHome'] {
  const listeners = new Set<(event: Event) => void>();

  // The library wants this handler from launch on. A press that brings the app
  // back on screen arrives here.
  notifee.onBackgroundEvent(async event => {
    listeners.forEach(listener => listener(event));
  });

  return openHome => {
    const hearAlert = ({ type }: Event): void => {
      if (type === EventType.PRESS) openHome();
    };
    listeners.add(hearAlert);
    const stopAlerts = notifee.onForegroundEvent(hearAlert);
    const links = Linking.addEventListener('url', ({ url }) => {
      if (HOME_LINK.test(url)) openHome();
    });
    return () => {
      listeners.delete(hearAlert);
      stopAlerts();
      links.remove();
    };
  };
}
