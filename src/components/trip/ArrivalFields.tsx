// The date and the time by which the user must arrive, on the phone's wall clock.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppView } from '../../context/EngineContext';
import { useNativeViews } from '../../context/ServicesContext';
import { minutesLeft } from '../../domain/countdown';
import { formatDay, formatMinutes } from '../../domain/format';
import {
  dateFromDay,
  DAY,
  dayFromDate,
  instantAt,
  localDay,
  timeOfDay,
} from '../../domain/time';
import SettingsRow from '../ui/SettingsRow';

interface Props {
  arriveBy: number;
  now: number;
  error?: string;
  onChange: (arriveBy: number) => void;
}

export default function ArrivalFields({
  arriveBy,
  now,
  error,
  onChange,
}: Props): ReactElement {
  const { WhenField } = useNativeViews();
  const zone = useAppView(view => view.zone);
  const day = localDay(arriveBy, zone);
  const time = timeOfDay(arriveBy, zone);
  const isWithinDay = arriveBy > now && arriveBy - now < DAY;

  return (
    <View>
      <SettingsRow label="Date" detail={formatDay(arriveBy, now, zone)}>
        <WhenField
          kind="date"
          label="Arrival date"
          value={dateFromDay(day)}
          minDate={dateFromDay(localDay(now, zone))}
          onChange={date => onChange(instantAt(dayFromDate(date), time, zone))}
        />
      </SettingsRow>
      <SettingsRow
        label="Time"
        detail={
          isWithinDay
            ? `In ${formatMinutes(minutesLeft(arriveBy, now))}`
            : undefined
        }
        error={error}
      >
        <WhenField
          kind="time"
          label="Arrival time"
          value={time}
          onChange={chosen => onChange(instantAt(day, chosen, zone))}
        />
      </SettingsRow>
    </View>
  );
}
