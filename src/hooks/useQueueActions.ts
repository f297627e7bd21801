// What can be done to a queued trip, for its menu, its swipe and screen readers.

import { useNavigation } from '@react-navigation/native';
import type { Action } from '../components/ui/types';
import { useDialog } from '../context/DialogContext';
import { useEngine } from '../context/EngineContext';
import { shortName } from '../domain/format';
import { moved } from '../helpers/reorder';
import type { TripRow } from '../helpers/queueRows';
import { useCommand } from './useCommand';
import { useTripRemoval } from './useTripRemoval';

interface QueueActions {
  /** Edit, and the moves that the trip's position allows. */
  changes: Action[];
  removal: Action;
  openMenu: () => void;
}

export function useQueueActions(
  { trip, dayIds, index }: TripRow,
  due: string
): QueueActions {
  const navigation = useNavigation();
  const engine = useEngine();
  const ask = useDialog();
  const { run } = useCommand();
  const removal = useTripRemoval(trip, due);

  const moves = [
    { label: 'Move up', slot: index - 1 },
    { label: 'Move down', slot: index + 1 },
  ].filter(({ slot }) => slot in dayIds);
  const changes: Action[] = [
    {
      label: 'Edit',
      onPress: () => navigation.navigate('TripEditor', { tripId: trip.id }),
    },
    ...moves.map<Action>(({ label, slot }) => ({
      label,
      onPress: () => run(() => engine.reorderQueue(moved(dayIds, index, slot))),
    })),
  ];

  return {
    changes,
    removal,
    openMenu: () =>
      ask({
        title: shortName(trip.name),
        message: `Arrive by ${due}`,
        // On top, so that a double tap cannot land on the question's answer.
        actions: [{ ...removal, variant: 'danger' }, ...changes],
      }),
  };
}
