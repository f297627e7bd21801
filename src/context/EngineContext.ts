// Hands the engine to the screens: its commands, and its view part by part.

import { useCallback, useSyncExternalStore } from 'react';
import type { AppView } from '../domain/view';
import type { Engine } from '../engine/types';
import { createGuardedContext } from './guardedContext';

export const [EngineProvider, useEngine] =
  createGuardedContext<Engine>('engine');

/** Select a part of the view or a primitive, never a new object or array. */
export function useAppView<Part>(select: (view: AppView) => Part): Part {
  const engine = useEngine();
  const subscribe = useCallback(
    (listener: () => void) => engine.subscribe(listener),
    [engine]
  );
  return useSyncExternalStore(subscribe, () => select(engine.getView()));
}
