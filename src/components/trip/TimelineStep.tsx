// One step on a trip's timeline: a mark on the rail, its words and its figure.

import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing, typography } from '../../theme/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import EndDot, { type TripEnd } from './EndDot';

interface Props extends PropsWithChildren {
  /** An end of the trip, or the icon of a stretch between them. */
  mark: TripEnd | LucideIcon;
  title: string;
  detail?: string;
  figure: string;
}

export default function TimelineStep({
  mark,
  title,
  detail,
  figure,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isEnd = typeof mark === 'string';
  const isLast = mark === 'destination';
  const weight = isEnd ? 'strong' : 'body';

  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <View
          style={[
            styles.mark,
            { height: typography.body.lineHeight * fontScale },
          ]}
        >
          {isEnd ? <EndDot end={mark} /> : <Icon icon={mark} size={18} />}
        </View>
        {!isLast && (
          <View style={[styles.line, { backgroundColor: colors.border }]} />
        )}
      </View>
      <View style={[styles.body, !isLast && styles.spaced]}>
        <View accessible>
          <View style={styles.headline}>
            <AppText variant={weight}>{title}</AppText>
            <AppText variant={weight} style={styles.figure}>
              {figure}
            </AppText>
          </View>
          {!!detail && (
            <AppText variant="caption" color="secondary" numberOfLines={2}>
              {detail}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.m },
  rail: { alignItems: 'center', width: 20 },
  mark: { justifyContent: 'center' },
  line: { flex: 1, width: 2, marginVertical: -1, borderRadius: 1 },
  body: { flex: 1, gap: spacing.xs },
  spaced: { paddingBottom: spacing.m },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.s,
  },
  figure: { fontVariant: ['tabular-nums'] },
});
