// Seven discs, Monday first, for choosing the days on which something repeats.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { weekdayName } from '../../domain/format';
import { WEEKDAYS, type Weekday } from '../../domain/time';
import { MONDAY_FIRST } from '../../helpers/week';
import { radius, spacing, TARGET } from '../../theme/theme';
import AppText from './AppText';
import FieldError from './FieldError';
import Touchable from './Touchable';

interface Props {
  value: Weekday[];
  error?: string;
  onChange: (weekdays: Weekday[]) => void;
}

export default function WeekdayPicker({
  value,
  error,
  onChange,
}: Props): ReactElement {
  const { colors } = useTheme();
  const flip = (flipped: Weekday): void =>
    onChange(WEEKDAYS.filter(day => value.includes(day) !== (day === flipped)));

  return (
    <View style={styles.field}>
      <View role="group" aria-label="Repeat on" style={styles.week}>
        {MONDAY_FIRST.map(day => {
          const isOn = value.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={isOn}
              aria-label={weekdayName(day)}
              style={styles.target}
              onPress={() => flip(day)}
            >
              <View
                style={[
                  styles.disc,
                  { backgroundColor: isOn ? colors.action : colors.inset },
                ]}
              >
                <AppText
                  variant="smallStrong"
                  color={isOn ? 'onFill' : 'text'}
                  maxFontSizeMultiplier={1.5}
                >
                  {weekdayName(day).slice(0, 2)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.s },
  // On a narrow phone, seven full targets reach into the gutters.
  week: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAYS.length * TARGET,
  },
  target: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radius.round,
  },
});
