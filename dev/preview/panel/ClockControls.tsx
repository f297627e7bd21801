// Advances the phone's clock, or changes how fast it runs.

import type { ReactElement } from 'react';
import { DAY, HOUR, MINUTE, wallClock } from '../../../src/domain/time';
import { choices, phone } from '../previewPhone';
import Action from './Action';
import Choice from './Choice';
import Section from './Section';

const STEPS = {
  '+1 min': MINUTE,
  '+10 min': 10 * MINUTE,
  '+1 h': HOUR,
  '+1 day': DAY,
};

const SPEEDS = { 0: 'Paused', 1: 'Real time', 10: '10×', 60: '60×' };

export default function ClockControls(): ReactElement {
  const time = wallClock(phone.now, phone.clock.zone());
  return (
    <Section title="Clock" status={time.format('ddd D MMM, HH:mm:ss')}>
      {Object.entries(STEPS).map(([label, ms]) => (
        <Action key={label} run={() => phone.advance(ms)}>
          {label}
        </Action>
      ))}
      <Choice
        label="Speed"
        value={String(choices.speed)}
        options={SPEEDS}
        onChoose={speed => (choices.speed = Number(speed))}
      />
    </Section>
  );
}
