// Sets the forecast at every destination, or asks Open-Meteo for the real one.

import type { ReactElement } from 'react';
import type { Forecast } from '../../../src/domain/records/estimate';
import { choices, phone, setLiveWeather } from '../previewPhone';
import Choice from './Choice';
import Section from './Section';

type Outlook = Forecast['condition'] | 'live';

const OUTLOOKS: Partial<Record<Outlook, string>> = {
  clear: 'Clear',
  rain: 'Rain, 90%',
  snow: 'Snow, 90%',
  live: 'Live from Open-Meteo',
};

async function setOutlook(outlook: Outlook): Promise<void> {
  setLiveWeather(outlook === 'live');
  if (outlook !== 'live') phone.weather.set(outlook);
  await phone.app?.engine.refresh();
}

export default function WeatherControls(): ReactElement {
  const outlook = choices.liveWeather
    ? 'live'
    : (phone.weather.outlook?.condition ?? 'clear');
  return (
    <Section title="Weather" status={OUTLOOKS[outlook]} folded>
      <Choice
        label="Forecast"
        value={outlook}
        options={OUTLOOKS}
        onChoose={setOutlook}
      />
    </Section>
  );
}
