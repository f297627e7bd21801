// What the user can do with the trip that is counting down.

import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useDialog } from '../../context/DialogContext';
import { useEngine } from '../../context/EngineContext';
import type { TripView } from '../../domain/view';
import { useCommand } from '../../hooks/useCommand';
import { useShareEta } from '../../hooks/useShareEta';
import Button from '../ui/Button';
import Row from '../ui/Row';

interface Props {
  trip: TripView;
}

export default function TripActions({ trip }: Props): ReactElement {
  const navigation = useNavigation();
  const engine = useEngine();
  const ask = useDialog();
  const shareEta = useShareEta(trip);
  const { run } = useCommand();

  const handleEnd = (): void =>
    ask({
      title: 'End this trip?',
      message: `The countdown and alerts for ${trip.name} will stop.`,
      actions: [
        {
          label: "I've left",
          variant: 'primary',
          onPress: () => run(() => engine.markLeft(trip.id)),
        },
        {
          label: 'Cancel trip',
          variant: 'danger',
          onPress: () => run(() => engine.cancelTrip(trip.id)),
        },
      ],
      cancelLabel: 'Keep counting',
    });

  return (
    <Row itemWidth={80}>
      <Button
        label="Share ETA"
        icon={Share}
        variant="secondary"
        stacked
        onPress={shareEta}
      />
      <Button
        label="Edit"
        icon={Pencil}
        variant="secondary"
        stacked
        onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
      />
      <Button
        label="End trip"
        icon={CircleX}
        variant="danger"
        stacked
        onPress={handleEnd}
      />
    </Row>
  );
}
