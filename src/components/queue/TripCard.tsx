// One queued trip. A tap opens its map; the menu, the grip and a swipe change it.

import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppView } from '../../context/EngineContext';
import { formatMoment } from '../../helpers/freshness';
import type { TripRow } from '../../helpers/queueRows';
import { useNow } from '../../hooks/useNow';
import { useQueueActions } from '../../hooks/useQueueActions';
import { spacing } from '../../theme/theme';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import SwipeRow from '../ui/SwipeRow';
import Touchable from '../ui/Touchable';
import ChainRail from './ChainRail';
import DragGrip from './DragGrip';
import TripBadges from './TripBadges';
import TripSummary from './TripSummary';

interface Props {
  row: TripRow;
}

export default function TripCard({ row }: Props): ReactElement {
  const { trip, dayIds, index, joinsPrevious } = row;
  const navigation = useNavigation();
  const zone = useAppView(view => view.zone);
  const now = useNow(trip.leaveAt, trip.staleAt);
  const { changes, removal, openMenu } = useQueueActions(
    row,
    formatMoment(trip.arriveBy, now, zone)
  );
  const actions = [...changes, removal];

  return (
    <>
      <ChainRail isJoined={joinsPrevious} />
      <SwipeRow deleteLabel={removal.label} onDelete={removal.onPress}>
        {() => (
          <Card selected={trip.state !== 'queued'} style={styles.card}>
            <Touchable
              accessibilityHint="Opens the map"
              accessibilityActions={actions.map(({ label }) => ({
                name: label,
                label,
              }))}
              style={styles.body}
              onAccessibilityAction={({ nativeEvent }) =>
                actions
                  .find(({ label }) => label === nativeEvent.actionName)
                  ?.onPress()
              }
              onPress={() =>
                navigation.navigate('MapConfirmation', { tripId: trip.id })
              }
            >
              <TripSummary trip={trip} now={now} zone={zone} />
              <TripBadges trip={trip} now={now} zone={zone} />
            </Touchable>
            <View style={styles.controls}>
              <IconButton
                icon={Ellipsis}
                label={`Options for ${trip.name}`}
                color="secondary"
                onPress={openMenu}
              />
              {dayIds.length > 1 && <DragGrip dayIds={dayIds} index={index} />}
            </View>
          </Card>
        )}
      </SwipeRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  body: {
    flex: 1,
    gap: spacing.s,
    paddingStart: spacing.l,
    paddingVertical: spacing.m,
  },
  controls: { paddingTop: 2 },
});
