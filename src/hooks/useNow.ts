// The time, for drawing. It renders again when the clock's minute turns, and
// when the whole minutes to any of the given instants change.

import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { MINUTE } from '../domain/time';

/** Pass each instant that the result is compared with, such as `leaveAt`. */
export function useNow(...instants: (number | null)[]): number {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => clock.onTick(listener),
    [clock]
  );

  return useSyncExternalStore(subscribe, () => {
    const now = clock.now();
    const lastTurn = (instant: number): number =>
      instant + Math.floor((now - instant) / MINUTE) * MINUTE;
    return Math.max(lastTurn(0), ...instants.map(at => lastTurn(at ?? 0)));
  });
}
