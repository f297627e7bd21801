// Locks, kills and reboots the phone, and chooses its system.

import type { ReactElement } from 'react';
import type { Platform } from '../../phone/types';
import { phone } from '../previewPhone';
import Action from './Action';
import Choice from './Choice';
import Section from './Section';

function describeApp(): string {
  if (!phone.app) return 'App not running';
  if (phone.lifecycle.isOnScreen()) return 'App on screen';
  return phone.background.isWakeable()
    ? 'App in the background'
    : 'App suspended';
}

function switchTo(platform: Platform): Promise<void> {
  phone.lifecycle.platform = platform;
  phone.store.available = platform === 'ios' || phone.store.owned !== null;
  return phone.launch();
}

export default function PhoneControls(): ReactElement {
  return (
    <Section title="Phone" status={describeApp()}>
      {phone.lifecycle.isOnScreen() ? (
        <Action run={() => phone.lock()}>Lock</Action>
      ) : (
        <Action run={() => phone.open()}>Open the app</Action>
      )}
      <Action disabled={!phone.app} run={() => phone.kill()}>
        Kill the app
      </Action>
      <Action run={() => phone.reboot()}>Reboot</Action>
      <Choice
        label="System"
        value={phone.lifecycle.platform}
        options={{ ios: 'iOS', android: 'Android' }}
        onChoose={switchTo}
      />
    </Section>
  );
}
