// The phone: the app or the lock screen, under the system's bars and banners.

import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { formatClock } from '../../../src/domain/format';
import { MINUTE } from '../../../src/domain/time';
import { phone } from '../previewPhone';
import './frame.css';
import LockedScreen from './LockedScreen';
import Notice from './Notice';
import RunningApp from './RunningApp';
import SettingsPage from './SettingsPage';
import './system.css';

// Long enough to show an alert that a step of the clock has passed over.
const BANNER_AGE = 10 * MINUTE;

function barScheme(): string | undefined {
  if (!phone.lifecycle.isOnScreen()) return 'dark';
  const { appearance } = phone.view.settings;
  return appearance === 'system' ? undefined : appearance;
}

export default function PhoneFrame(): ReactElement {
  const { app, clock, faults, notifications, now, permissions } = phone;
  const isOnScreen = phone.lifecycle.isOnScreen();
  const alert = notifications.shown.findLast(({ at }) => now - at < BANNER_AGE);
  const Network = faults.airplaneMode ? Plane : Wifi;

  return (
    <main className="screen">
      <div id="app" inert={!isOnScreen}>
        {app && <RunningApp app={app} />}
      </div>
      {!isOnScreen && <LockedScreen />}
      <div aria-hidden className="bars" style={{ colorScheme: barScheme() }}>
        <b>{formatClock(now, clock.zone())}</b>
        <span className="camera" />
        <span className="signals">
          <Network size={16} color="currentColor" />
          <BatteryFull size={20} color="currentColor" />
        </span>
      </div>
      {isOnScreen && alert && (
        <div
          key={alert.id}
          className="banner"
          role="status"
          aria-label="Notification"
        >
          <Notice title={alert.title} body={alert.body} />
        </div>
      )}
      {permissions.settingsPage && (
        <SettingsPage name={permissions.settingsPage} />
      )}
    </main>
  );
}
