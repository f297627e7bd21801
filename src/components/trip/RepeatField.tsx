// The switch that makes a trip repeat every week, and the days on which it does.

import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Weekday } from '../../domain/time';
import { spacing } from '../../theme/theme';
import SettingsRow from '../ui/SettingsRow';
import WeekdayPicker from '../ui/WeekdayPicker';

interface Props {
  weekdays: Weekday[] | null;
  /** The day that is chosen when the switch is turned on. */
  suggested: Weekday;
  error?: string;
  onChange: (weekdays: Weekday[] | null) => void;
  /** The days have just appeared, perhaps below the fold. */
  onOpened: () => void;
}

export default function RepeatField({
  weekdays,
  suggested,
  error,
  onChange,
  onOpened,
}: Props): ReactElement {
  const isOpening = useRef(false);

  function handleToggle(isOn: boolean): void {
    isOpening.current = isOn;
    onChange(isOn ? [suggested] : null);
  }

  function handleLayout(): void {
    if (isOpening.current) onOpened();
    isOpening.current = false;
  }

  return (
    <View style={styles.field} onLayout={handleLayout}>
      <SettingsRow
        label="Repeat every week"
        toggle={{ value: weekdays !== null, onChange: handleToggle }}
      />
      {weekdays && (
        <WeekdayPicker value={weekdays} error={error} onChange={onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.m },
});
