// The head of Home while a trip has no travel time: why not, and a way to type
// the minutes instead.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppView, useEngine } from '../../context/EngineContext';
import type { TripView } from '../../domain/view';
import { formatMoment } from '../../helpers/freshness';
import { useCommand } from '../../hooks/useCommand';
import { useTypedMinutes } from '../../hooks/useTypedMinutes';
import { radius, spacing } from '../../theme/theme';
import FailureBanner from '../trip/FailureBanner';
import TravelMinutesField from '../trip/TravelMinutesField';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Loading from '../ui/Loading';

interface Props {
  trip: TripView;
  now: number;
}

export default function UntimedCard({ trip, now }: Props): ReactElement {
  const engine = useEngine();
  const zone = useAppView(view => view.zone);
  const refreshing = useCommand();
  const saving = useCommand();
  const minutes = useTypedMinutes();
  const failure = trip.startsFrom ? trip.failure : 'noOrigin';

  const handleUse = (): void =>
    minutes.submit(typed =>
      saving.run(() => engine.typeTravelMinutes(trip.id, typed))
    );

  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <AppText role="heading" variant="heading" centered>
          No travel time yet
        </AppText>
        <AppText color="secondary" centered>
          {trip.name}, by {formatMoment(trip.arriveBy, now, zone)}
        </AppText>
      </View>
      {failure && !refreshing.busy ? (
        <FailureBanner
          failure={failure}
          onRetry={() => refreshing.run(() => engine.refresh())}
        />
      ) : (
        <Loading label="Checking traffic…" />
      )}
      <TravelMinutesField {...minutes.field} onSubmit={handleUse} />
      <Button label="Start countdown" busy={saving.busy} onPress={handleUse} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.l,
    padding: spacing.gutter,
    borderRadius: radius.feature,
  },
  words: { gap: spacing.xs },
});
