// Scripts the drive time, and takes the phone off the network.

import type { ReactElement } from 'react';
import { DAY, MINUTE } from '../../../src/domain/time';
import { rushHour } from '../../phone/world/traffic';
import { hasLiveTraffic, phone } from '../previewPhone';
import { act } from '../usePhone';
import Action from './Action';
import NumberField from './NumberField';
import Section from './Section';
import TrafficFileInput from './TrafficFileInput';

function describeTraffic(): string {
  const { traffic } = phone.routing;
  if (phone.faults.airplaneMode) return 'Offline';
  if (hasLiveTraffic) return 'Live from TomTom';
  const isPlaying = (traffic.at(-1)?.[0] ?? 0) > phone.now;
  return isPlaying ? `Playing ${traffic.length} readings` : 'Steady';
}

async function setAirplaneMode(isOn: boolean): Promise<void> {
  await phone.setAirplaneMode(isOn);
  await phone.open();
  await phone.engine.refresh();
}

export default function TrafficControls(): ReactElement {
  const { routing } = phone;
  return (
    <Section title="Traffic" status={describeTraffic()}>
      {!hasLiveTraffic && (
        <NumberField
          label="Drive time (min)"
          value={Math.round(routing.driveSec() / 60)}
          max={DAY / MINUTE}
          onChange={minutes => routing.setDriveMinutes(minutes)}
        />
      )}
      <Action disabled={!phone.app} run={() => phone.engine.refresh()}>
        Refresh now
      </Action>
      {!hasLiveTraffic && (
        <>
          <Action
            run={() =>
              (routing.traffic = rushHour(phone.now, routing.driveSec()))
            }
          >
            Play a rush hour
          </Action>
          <TrafficFileInput />
        </>
      )}
      <label className="field">
        Airplane mode
        <input
          type="checkbox"
          checked={phone.faults.airplaneMode}
          onChange={({ target }) => act(() => setAirplaneMode(target.checked))}
        />
      </label>
    </Section>
  );
}
