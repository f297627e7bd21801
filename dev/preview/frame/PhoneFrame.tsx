// The phone: the app under a status bar and a home bar.

import type { ReactElement } from 'react';
import { phone } from '../previewPhone';
import './frame.css';
import RunningApp from './RunningApp';

export default function PhoneFrame(): ReactElement {
  return (
    <main className="screen">
      <div id="app" inert={!phone.lifecycle.isOnScreen()}>
        {phone.app && <RunningApp app={phone.app} />}
      </div>
    </main>
  );
}
