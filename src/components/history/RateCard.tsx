// The headline on-time rate, with the trips that fell short of it or outside it.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { VERDICTS, type Tally } from '../../domain/history/tally';
import {
  describeArrivals,
  describeCount,
  formatRate,
} from '../../domain/history/wording';
import { spacing } from '../../theme/theme';
import Badge from '../ui/Badge';
import FigureCard from './FigureCard';
import { VERDICT_TINTS } from './tints';

interface Props {
  tally: Tally;
}

export default function RateCard({ tally }: Props): ReactElement {
  const others = VERDICTS.filter(
    verdict => verdict !== 'onTime' && tally[verdict] > 0
  );
  return (
    <FigureCard
      label="On-time rate"
      figure={formatRate(tally)}
      sentence={describeArrivals(tally)}
    >
      {others.length > 0 && (
        <View style={styles.counts}>
          {others.map(verdict => (
            <Badge
              key={verdict}
              label={describeCount(tally, verdict)}
              tint={VERDICT_TINTS[verdict]}
            />
          ))}
        </View>
      )}
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
});
