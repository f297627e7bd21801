// Deletes or skips a queued trip. It asks first, since a removed trip has no
// alert and cannot be brought back.

import type { Action } from '../components/ui/types';
import { useDialog } from '../context/DialogContext';
import { useEngine } from '../context/EngineContext';
import { useToast } from '../context/ToastContext';
import type { TripView } from '../domain/view';
import { shortName } from '../domain/format';
import { useCommand } from './useCommand';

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

/** `due` is the arrival in words, which tells a trip from its repeats. */
export function useTripRemoval(
  trip: TripView,
  due: string,
  onAgreed?: () => void
): Action {
  const engine = useEngine();
  const ask = useDialog();
  const showToast = useToast();
  const { run } = useCommand();
  const name = shortName(trip.name);
  const { verb, done, kept } = REMOVALS[trip.source];

  function remove(): void {
    onAgreed?.();
    run(async () => {
      await engine.cancelTrip(trip.id);
      showToast({ message: `${done} the trip to ${name}.` });
    });
  }

  return {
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
}
