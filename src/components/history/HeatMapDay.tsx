// One day of the heat map: its date, its number of trips and how late it ran.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { latenessOf, type RecapDay } from '../../domain/history/recap';
import { describeDay } from '../../domain/history/wording';
import { radius, spacing, TARGET, TINTS } from '../../theme/theme';
import AppText from '../ui/AppText';
import LatenessMark from './LatenessMark';
import { LATENESS_TINTS } from './tints';

/** Seven columns leave no room for larger text on the narrowest phone. */
export const MAX_CALENDAR_SCALE = 1.5;

export default function HeatMapDay({
  day,
  dayOfMonth,
  tally,
}: RecapDay): ReactElement {
  const { colors } = useTheme();
  const lateness = latenessOf(tally);
  const date = (
    <AppText
      variant="caption"
      color={lateness ? 'text' : 'secondary'}
      maxFontSizeMultiplier={MAX_CALENDAR_SCALE}
    >
      {dayOfMonth}
    </AppText>
  );

  // Screen readers stop only on the days that had trips.
  if (!lateness) {
    return (
      <View aria-hidden style={styles.day}>
        {date}
      </View>
    );
  }

  const { text, fill } = TINTS[LATENESS_TINTS[lateness]];
  return (
    <View
      accessible
      role="img"
      aria-label={describeDay(day, tally)}
      style={styles.day}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Rect
            width="100%"
            height="100%"
            rx={radius.card}
            fill={colors[fill]}
          />
        </Svg>
      </View>
      {date}
      <View style={styles.trips}>
        <LatenessMark lateness={lateness} />
        <AppText
          variant="badge"
          color={text}
          maxFontSizeMultiplier={MAX_CALENDAR_SCALE}
        >
          {tally.trips}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: TARGET,
    paddingVertical: spacing.xs,
  },
  trips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 2,
  },
});
