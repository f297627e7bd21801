// A month as a calendar whose days are coloured by lateness, with its legend.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { weekdayName } from '../../domain/format';
import {
  LATENESS_LEVELS,
  SLIGHTLY_LATE_MIN,
  weeksOf,
  type Lateness,
  type RecapDay,
} from '../../domain/history/recap';
import { VERDICT_NAMES } from '../../domain/history/wording';
import { MONDAY_FIRST } from '../../helpers/week';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import HeatMapDay, { MAX_CALENDAR_SCALE } from './HeatMapDay';
import LatenessMark from './LatenessMark';

const LEGEND: Record<Lateness, string> = {
  onTime: VERDICT_NAMES.onTime,
  slightlyLate: `Up to ${SLIGHTLY_LATE_MIN} min late`,
  veryLate: 'Later, or missed',
  unknown: VERDICT_NAMES.noArrival,
};

interface Props {
  days: RecapDay[];
}

export default function HeatMap({ days }: Props): ReactElement {
  return (
    <View style={styles.calendar}>
      <View aria-hidden style={styles.week}>
        {MONDAY_FIRST.map(weekday => (
          <AppText
            key={weekday}
            variant="badge"
            color="secondary"
            centered
            maxFontSizeMultiplier={MAX_CALENDAR_SCALE}
            style={styles.column}
          >
            {weekdayName(weekday).charAt(0)}
          </AppText>
        ))}
      </View>
      {weeksOf(days, MONDAY_FIRST).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (
            <View key={column} style={styles.column}>
              {day && <HeatMapDay {...day} />}
            </View>
          ))}
        </View>
      ))}
      <View aria-hidden style={styles.legend}>
        {LATENESS_LEVELS.map(lateness => (
          <View key={lateness} style={styles.key}>
            <LatenessMark lateness={lateness} />
            <AppText variant="caption">{LEGEND[lateness]}</AppText>
          </View>
        ))}
        <AppText variant="caption" color="secondary" style={styles.note}>
          Each day shows how its worst trip went, and how many trips it had.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.xs },
  week: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginTop: spacing.s,
  },
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    minWidth: '50%',
  },
  note: { width: '100%' },
});
