// The queued trip that leaves first. Tapping it opens its map confirmation.

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppView } from '../../context/EngineContext';
import { formatClock, formatDay } from '../../domain/format';
import type { TripView } from '../../domain/view';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/theme';
import { MODES } from '../trip/modes';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import IconDisc from '../ui/IconDisc';

interface Props {
  trip: TripView;
  label: string;
}

export default function NextTripCard({ trip, label }: Props): ReactElement {
  const navigation = useNavigation();
  const zone = useAppView(view => view.zone);
  const leaveAt = trip.addressIssue ? null : trip.leaveAt;
  const now = useNow(leaveAt);
  const at = leaveAt ?? trip.arriveBy;
  const plan = `${leaveAt === null ? 'arrive by' : 'leave at'} ${formatClock(at, zone)}`;

  return (
    <Card
      style={styles.card}
      onPress={() =>
        navigation.navigate('MapConfirmation', { tripId: trip.id })
      }
    >
      <IconDisc icon={MODES[trip.mode].icon} />
      <View style={styles.words}>
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
        <AppText variant="strong" numberOfLines={2}>
          {trip.name}
        </AppText>
        {!!trip.event?.title && trip.event.title !== trip.name && (
          <AppText variant="small" numberOfLines={1}>
            {trip.event.title}
          </AppText>
        )}
        <AppText variant="small" color="secondary">
          {now >= at ? 'Leave now' : `${formatDay(at, now, zone)}, ${plan}`}
        </AppText>
        {trip.addressIssue && <Badge label="Check the address" tint="amber" />}
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: spacing.xs / 2 },
});
