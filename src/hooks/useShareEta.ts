// Opens the share sheet with a message that says when the user will arrive.

import { useServices } from '../context/ServicesContext';
import type { TripView } from '../domain/view';
import { etaMessage } from '../helpers/countdownWords';
import { useCommand } from './useCommand';

export function useShareEta(trip: TripView): () => void {
  const { clock, share } = useServices();
  const { run } = useCommand();
  return () =>
    run(() => share.message(etaMessage(trip, clock.now(), clock.zone())));
}
