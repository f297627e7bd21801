// The system's date or time picker: a compact control on iOS, and on Android a
// value that opens the dialog.

import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useAppView } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { formatClock } from '../../domain/format';
import Pill from '../ui/Pill';
import type { WhenFieldProps } from './types';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** A time needs some date, and GMT's days are all alike. */
const ANY_DATE = '2001-01-01';

export default function PhoneWhenField({
  kind,
  label,
  value,
  minDate,
  onChange,
}: WhenFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const uses24Hour = useAppView(view => view.zone.uses24Hour);

  // The picker runs in GMT, so the wall-clock text passes through it unchanged
  // whatever the phone's zone is, or was when the app started.
  const shown = moment.utc(kind === 'date' ? value : `${ANY_DATE}T${value}`);
  const picker = {
    mode: kind,
    value: shown.toDate(),
    minimumDate: minDate ? moment.utc(minDate).toDate() : undefined,
    timeZoneName: 'GMT',
    onValueChange: (_event: unknown, picked: Date): void =>
      onChange(moment.utc(picked).format(FORMATS[kind])),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        accentColor={colors.action}
        themeVariant={scheme}
      />
    );
  }

  const text =
    kind === 'date'
      ? shown.format('D MMM YYYY')
      : formatClock(shown.valueOf(), { uses24Hour, offsetMinAt: () => 0 });
  return (
    <Pill
      label={text}
      spokenLabel={`${label}, ${text}`}
      onPress={() =>
        DateTimePickerAndroid.open({ ...picker, is24Hour: uses24Hour })
      }
    />
  );
}
