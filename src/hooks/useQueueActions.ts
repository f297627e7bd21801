// What can be done to a queued trip, for its menu, its swipe and screen readers.

import { useNavigation } from '@react-navigation/native';
import type { Action } from '../components/ui/types';
import { useDialog } from '../context/DialogContext';
import { useEngine } from '../context/EngineContext';
import { useToast } from '../context/ToastContext';
import { clip } from '../domain/format';
import { moved } from '../helpers/reorder';
import type { TripRow } from '../helpers/queueRows';
import { useCommand } from './useCommand';

const NAME_LENGTH = 60;

const REMOVALS = {
  manual: { verb: 'Delete', done: 'Deleted', kept: '' },
  calendar: {
    verb: 'Skip',
    done: 'Skipped',
    kept: 'The event stays in your calendar.',
  },
  template: {
    verb: 'Skip',
    done: 'Skipped',
    kept: 'It still repeats on other days.',
  },
};

interface QueueActions {
  /** Edit, and the moves that the trip's position allows. */
  changes: Action[];
  /** It asks first, since a removed trip has no alert and cannot be brought back. */
  removal: Action;
  openMenu: () => void;
}

/** `due` is the arrival in words, which tells a trip from its repeats. */
export function useQueueActions(
  { trip, dayIds, index }: TripRow,
  due: string
): QueueActions {
  const navigation = useNavigation();
  const engine = useEngine();
  const ask = useDialog();
  const showToast = useToast();
  const { run } = useCommand();
  const name = clip(trip.name, NAME_LENGTH);
  const { verb, done, kept } = REMOVALS[trip.source];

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

  function remove(): void {
    run(
      () => engine.cancelTrip(trip.id),
      () => showToast({ message: `${done} the trip to ${name}.` })
    );
  }

  const removal: Action = {
    label: verb,
    onPress: () =>
      ask({
        title: `${verb} this trip?`,
        message: `You'll get no alert for ${name} (${due}). ${kept}`.trim(),
        actions: [
          { label: `${verb} trip`, variant: 'danger', onPress: remove },
        ],
        cancelLabel: 'Keep trip',
      }),
  };

  return {
    changes,
    removal,
    openMenu: () =>
      ask({
        title: name,
        message: `Arrive by ${due}`,
        // On top, so that a double tap cannot land on the question's answer.
        actions: [{ ...removal, variant: 'danger' }, ...changes],
      }),
  };
}
