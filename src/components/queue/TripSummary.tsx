// A queued trip's destination and leave time, over its arrival and its start.

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { NO_VALUE } from '../../domain/history/wording';
import type { Zone } from '../../domain/time';
import type { TripView } from '../../domain/view';
import {
  describeArrival,
  describeLeaving,
  describeStart,
} from '../../helpers/queueWords';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';

/** Any narrower, at the usual text size, and the time drops below the name. */
const NAME_WIDTH = 100;

interface Props {
  trip: TripView;
  now: number;
  zone: Zone;
}

export default function TripSummary({ trip, now, zone }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const leaving = describeLeaving(trip, now, zone);
  const title = trip.event?.title || trip.name;
  const isJourney = trip.dormant === null;

  return (
    <View>
      <View style={styles.headline}>
        <View style={[styles.names, { flexBasis: NAME_WIDTH * fontScale }]}>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          {title !== trip.name && (
            <AppText variant="small" numberOfLines={2}>
              {trip.name}
            </AppText>
          )}
          {isJourney && trip.startsFrom && (
            <AppText variant="caption" color="secondary" numberOfLines={2}>
              {describeStart(trip.startsFrom)}
            </AppText>
          )}
        </View>
        {isJourney && (
          <View aria-hidden={leaving.time === null} style={styles.leaving}>
            <AppText variant="caption" color="secondary">
              {leaving.label}
            </AppText>
            <AppText variant="heading" style={styles.time}>
              {leaving.time ?? NO_VALUE}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="caption" color="secondary">
        {describeArrival(trip, zone)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.s },
  names: { flexGrow: 1, flexShrink: 1, gap: spacing.xs, paddingVertical: 2 },
  leaving: { maxWidth: '100%', paddingTop: spacing.xs },
  time: { fontVariant: ['tabular-nums'] },
});
