// How traffic has moved since the trip began, and when it was last read.

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppView, useEngine } from '../../context/EngineContext';
import { FAILURE_WORDS, formatMoment } from '../../helpers/freshness';
import { trendWords } from '../../helpers/trendWords';
import { useCommand } from '../../hooks/useCommand';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import Sparkline from './Sparkline';
import type { TimedTrip } from './types';

/** With less room than this for the words, the line drops below them. */
const WORDS_WIDTH = 130;

interface Props {
  trip: TimedTrip;
  now: number;
}

export default function TrafficCard({
  trip: { estimate, failure },
  now,
}: Props): ReactElement {
  const engine = useEngine();
  const zone = useAppView(view => view.zone);
  const { fontScale } = useWindowDimensions();
  const { run, busy } = useCommand();

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <View style={styles.reading}>
          <View
            accessible
            style={[styles.words, { flexBasis: WORDS_WIDTH * fontScale }]}
          >
            <AppText variant="smallStrong">
              {trendWords(estimate, now, zone)}
            </AppText>
            {!estimate.typed && (
              <AppText variant="caption" color="secondary">
                Checked {formatMoment(estimate.fetchedAt, now, zone)}
              </AppText>
            )}
          </View>
          {estimate.trend.length > 1 && (
            <Sparkline
              readings={estimate.trend.map(({ travelSec }) => travelSec)}
            />
          )}
        </View>
        <IconButton
          icon={RefreshCw}
          label="Refresh traffic"
          busy={busy}
          onPress={() => run(() => engine.refresh())}
        />
      </View>
      {failure && (
        <AppText variant="caption" color="amber">
          {FAILURE_WORDS[failure].reason}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.s, paddingEnd: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.s,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
