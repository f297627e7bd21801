// The settings that every trip starts from: its buffer, its start and the weather.

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import {
  MAX_DEFAULT_BUFFER_MIN,
  settingsSchema,
} from '../../domain/records/settings';
import { useSettings } from '../../hooks/useSettings';
import MinutesStepper from '../ui/MinutesStepper';
import SettingsRow from '../ui/SettingsRow';
import PaidRow from './PaidRow';
import SettingsGroup from './SettingsGroup';

interface TypedBuffer {
  minutes: number | null;
  error?: string;
}

export default function TripSettings(): ReactElement {
  const navigation = useNavigation();
  const [settings, changeSettings] = useSettings();
  // Not saved key by key: a passing large number could set off leave-now.
  const [typed, setTyped] = useState<TypedBuffer | null>(null);

  function handleSettle(minutes: number | null): void {
    const { data, error } =
      settingsSchema.shape.defaultBufferMin.safeParse(minutes);
    if (error) return setTyped({ minutes, error: error.issues[0]?.message });
    setTyped(null);
    changeSettings({ defaultBufferMin: data });
  }

  return (
    <SettingsGroup label="Trips">
      <MinutesStepper
        label="Default buffer"
        detail="Minutes in hand"
        value={typed ? typed.minutes : settings.defaultBufferMin}
        max={MAX_DEFAULT_BUFFER_MIN}
        error={typed?.error}
        onChange={minutes => setTyped({ minutes })}
        onSettle={handleSettle}
      />
      <SettingsRow
        label="Start address"
        detail={`${settings.startAddress?.name ?? 'Not set'} · Used when your location isn't known.`}
        onPress={() => navigation.navigate('StartAddress')}
      />
      <PaidRow
        feature="weather"
        detail="Adds 5 min for rain and 10 min for snow."
        toggle={{
          value: settings.weatherOn,
          onChange: weatherOn => changeSettings({ weatherOn }),
        }}
      />
    </SettingsGroup>
  );
}
