// A trip that has departed. The user can take that back, or say they are there.

import Navigation from 'lucide-react-native/icons/navigation';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppView, useEngine } from '../../context/EngineContext';
import { formatClock } from '../../domain/format';
import type { TripView } from '../../domain/view';
import { useCommand } from '../../hooks/useCommand';
import { useShareEta } from '../../hooks/useShareEta';
import { spacing } from '../../theme/theme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import IconDisc from '../ui/IconDisc';
import Row from '../ui/Row';

interface Props {
  trip: TripView;
}

export default function UnderWayCard({ trip }: Props): ReactElement {
  const engine = useEngine();
  const zone = useAppView(view => view.zone);
  const shareEta = useShareEta(trip);
  const { run, busy } = useCommand();

  return (
    <Card>
      <View style={styles.head}>
        <IconDisc icon={Navigation} />
        <View accessible style={styles.words}>
          <AppText variant="strong" numberOfLines={3}>
            On your way to {trip.name}
          </AppText>
          <AppText variant="caption" color="secondary">
            {trip.departedAt !== null &&
              `Left ${formatClock(trip.departedAt, zone)} · `}
            Due {formatClock(trip.arriveBy, zone)}
          </AppText>
        </View>
        <IconButton
          icon={Share}
          label={`Share arrival time at ${trip.name}`}
          onPress={shareEta}
        />
      </View>
      <Row itemWidth={130}>
        <Button
          label="I haven't left"
          variant="secondary"
          disabled={busy}
          onPress={() => run(() => engine.markNotLeft(trip.id))}
        />
        <Button
          label="I've arrived"
          variant="secondary"
          disabled={busy}
          onPress={() => run(() => engine.markArrived(trip.id))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  words: { flex: 1 },
});
