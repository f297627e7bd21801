// An on-time rate as a named bar, with the counts that it comes from.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { onTimePercent, type Tally } from '../../domain/history/tally';
import {
  describeRate,
  describeTally,
  formatRate,
} from '../../domain/history/wording';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';

const BAR = { height: 6, rx: 3 };

interface Props {
  name: string;
  tally: Tally;
}

export default function RateRow({ name, tally }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={describeRate(name, tally)}
      style={styles.row}
    >
      <View style={styles.headline}>
        <AppText numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        <AppText variant="strong">{formatRate(tally)}</AppText>
      </View>
      <Svg width="100%" height={BAR.height}>
        <Rect {...BAR} width="100%" fill={colors.inset} />
        <Rect
          {...BAR}
          width={`${onTimePercent(tally) ?? 0}%`}
          fill={colors.sage}
        />
      </Svg>
      <AppText variant="caption" color="secondary">
        {describeTally(tally)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.s },
  headline: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.m,
  },
  name: { flexShrink: 1 },
});
