// What the phone shows while the app is not on screen.

import type { ReactElement } from 'react';
import Action from '../panel/Action';
import { phone } from '../previewPhone';
import LockScreenFace from '../surfaces/LockScreenFace';
import Notice from './Notice';

const SHOWN_NOTICES = 2;

function openFrom(alertId: string): Promise<void> {
  phone.notifications.dismiss(alertId);
  return phone.tapToOpen();
}

export default function LockedScreen(): ReactElement {
  const { alarms, notifications } = phone;
  const latest = notifications.shown.slice(-SHOWN_NOTICES).reverse();
  return (
    <div className="wallpaper locked">
      <LockScreenFace />
      {latest.map(({ id, title, body }) => (
        <Notice key={id} title={title} body={body}>
          <Action
            className="cover"
            aria-label={title}
            run={() => openFrom(id)}
          />
        </Notice>
      ))}
      <footer>
        {alarms.isRinging() && (
          <Action run={() => alarms.silence()}>Stop the alarm</Action>
        )}
        <Action run={() => phone.open()}>Open Doorcue</Action>
      </footer>
    </div>
  );
}
