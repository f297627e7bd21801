// The on-time rate of each weekday as seven columns, or as seven rows when the
// text is too large for columns.

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { weekdayName } from '../../domain/format';
import type { WeekdayTally } from '../../domain/history/breakdowns';
import { onTimePercent } from '../../domain/history/tally';
import { describeRate, formatRate } from '../../domain/history/wording';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import RateRow from './RateRow';

const BAR = { width: 26, rx: 6 };
const BAR_HEIGHT = 112;
/** The screen width that seven labels of "100%" need at the usual text size. */
const COLUMNS_WIDTH = 310;

interface Props {
  week: WeekdayTally[];
}

export default function WeekdayChart({ week }: Props): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();

  if (width < COLUMNS_WIDTH * fontScale) {
    return (
      <View>
        {week.map(({ weekday, tally }) => (
          <RateRow key={weekday} name={weekdayName(weekday)} tally={tally} />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.chart}>
      {week.map(({ weekday, tally }) => {
        const name = weekdayName(weekday);
        const height = (BAR_HEIGHT * (onTimePercent(tally) ?? 0)) / 100;
        return (
          <View
            key={weekday}
            accessible
            role="img"
            aria-label={describeRate(name, tally)}
            style={styles.column}
          >
            <AppText variant="badge">{formatRate(tally)}</AppText>
            <Svg width={BAR.width} height={BAR_HEIGHT}>
              <Rect {...BAR} height={BAR_HEIGHT} fill={colors.inset} />
              <Rect
                {...BAR}
                y={BAR_HEIGHT - height}
                height={height}
                fill={colors.sage}
              />
            </Svg>
            <AppText variant="caption" color="secondary">
              {name.slice(0, 3)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
