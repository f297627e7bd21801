// The phone: the app or the lock screen, under the system's bars and banners.

import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { formatClock } from '../../../src/domain/format';
import type { Alert } from '../../phone/log';
import { phone } from '../previewPhone';
import './frame.css';
import LockedScreen from './LockedScreen';
import Notice from './Notice';
import RunningApp from './RunningApp';
import SettingsPage from './SettingsPage';
import './system.css';
import { useNoClickAfterDrag } from './useNoClickAfterDrag';

const firedBeforeLoad = phone.log.alerts.at(-1);

/** The latest alert drops in once: not again after a reload, or once withdrawn. */
function bannerAlert(): Alert | undefined {
  const latest = phone.log.alerts.at(-1);
  if (latest === firedBeforeLoad) return undefined;
  return phone.notifications.shown.find(alert => alert === latest);
}

function barScheme(): string | undefined {
  if (!phone.lifecycle.isOnScreen()) return 'dark';
  const { appearance } = phone.view.settings;
  return appearance === 'system' ? undefined : appearance;
}

export default function PhoneFrame(): ReactElement {
  const { app, clock, faults, now, permissions } = phone;
  const isOnScreen = phone.lifecycle.isOnScreen();
  const alert = bannerAlert();
  const likeATouchScreen = useNoClickAfterDrag();
  const Network = faults.airplaneMode ? Plane : Wifi;

  return (
    <main className="screen">
      <div id="app" inert={!isOnScreen} {...likeATouchScreen}>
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
      {alert && (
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
