// The head of Home: how long until the user must leave, and for where, in sage,
// amber or red.

import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppView } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { toneAt } from '../../domain/countdown';
import { formatClock } from '../../domain/format';
import {
  arrivalIfLeavingNow,
  countdownWords,
} from '../../helpers/countdownWords';
import { staleLabel } from '../../helpers/freshness';
import { radius, spacing, TINTS } from '../../theme/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import CountdownFigure from './CountdownFigure';
import type { TimedTrip } from './types';

interface Props {
  trip: TimedTrip;
  now: number;
}

export default function CountdownCard({ trip, now }: Props): ReactElement {
  const { colors } = useTheme();
  const zone = useAppView(view => view.zone);
  const calm = useAppView(view => view.calm);
  const { name, event, leaveAt, arriveBy, estimate } = trip;

  const tone = toneAt(leaveAt, now, calm);
  const words = countdownWords(leaveAt, now, zone);
  const stale = staleLabel(trip, now, zone);
  const arrival =
    words.kind === 'now'
      ? arrivalIfLeavingNow(arriveBy, estimate.travelSec, now, zone).sentence
      : `Arrive by ${formatClock(arriveBy, zone)}`;

  return (
    <View style={[styles.card, { backgroundColor: colors[TINTS[tone].fill] }]}>
      <View
        aria-hidden
        style={[styles.pill, { backgroundColor: colors[tone] }]}
      >
        <AppText variant="badge" color="onFill">
          {words.urgency}
        </AppText>
      </View>
      <View>
        {words.lead !== null && (
          <AppText
            aria-hidden
            variant="label"
            color={tone}
            centered
            style={styles.lead}
          >
            {words.lead}
          </AppText>
        )}
        <CountdownFigure
          words={words}
          tone={tone}
          sentence={`${words.urgency}: ${words.spoken} for ${name}.`}
        />
      </View>
      <View>
        <AppText aria-hidden variant="heading" centered numberOfLines={2}>
          {name}
        </AppText>
        {!!event?.title && event.title !== name && (
          <AppText centered numberOfLines={2}>
            {event.title}
          </AppText>
        )}
        <AppText color="secondary" centered>
          {arrival}
        </AppText>
      </View>
      {stale !== null && (
        <View
          style={[styles.pill, styles.stale, { backgroundColor: colors.page }]}
        >
          <Icon icon={CloudOff} color="amber" size={14} />
          <AppText variant="badge" color="amber" style={styles.pillText}>
            {stale}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.gutter,
    borderRadius: radius.feature,
  },
  lead: { marginTop: spacing.s, marginBottom: -spacing.xs },
  stale: { marginTop: spacing.s },
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    maxWidth: '100%',
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  pillText: { flexShrink: 1 },
});
