// The head of the map's sheet: when to leave, with a warning if that has passed.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppView } from '../../context/EngineContext';
import { toneAt } from '../../domain/countdown';
import { formatClock, formatDay, formatTravel } from '../../domain/format';
import type { Mode } from '../../domain/records/fields';
import {
  arrivalIfLeavingNow,
  countdownWords,
} from '../../helpers/countdownWords';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Banner from '../ui/Banner';

interface Props {
  leaveAt: number;
  travelSec: number;
  mode: Mode;
  arriveBy: number;
}

export default function LeaveSummary({
  leaveAt,
  travelSec,
  mode,
  arriveBy,
}: Props): ReactElement {
  const zone = useAppView(view => view.zone);
  const calm = useAppView(view => view.calm);
  const now = useNow(leaveAt);
  const { kind, figure } = countdownWords(leaveAt, now, zone);
  const arrival = arrivalIfLeavingNow(arriveBy, travelSec, now, zone);

  return (
    <>
      <View accessible>
        <View style={styles.headline}>
          <AppText role="heading" variant="title" style={styles.title}>
            {kind === 'now' ? figure : `Leave at ${formatClock(leaveAt, zone)}`}
          </AppText>
          {kind !== 'now' && (
            <Badge
              label={
                kind === 'clock'
                  ? formatDay(leaveAt, now, zone)
                  : `In ${figure}`
              }
              tint={toneAt(leaveAt, now, calm)}
            />
          )}
        </View>
        <AppText color="secondary" style={styles.facts}>
          {formatTravel(travelSec)} {mode} · arrive by{' '}
          {formatClock(arriveBy, zone)}
        </AppText>
      </View>
      {kind === 'now' && (
        <Banner
          tint={arrival.isLate ? 'red' : 'amber'}
          title={
            arrival.isLate
              ? "It's too late to be on time"
              : "You're already into your buffer"
          }
          message={arrival.sentence}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  facts: { marginTop: spacing.xs },
});
