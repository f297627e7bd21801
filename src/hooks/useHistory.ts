// The finished trips. They are read from storage when a screen first wants them.

import { useEffect } from 'react';
import { useAppView, useEngine } from '../context/EngineContext';
import type { TripResult } from '../domain/records/result';

const NONE: TripResult[] = [];

/** Latest first. Empty until all have been read, so no figure is ever partial. */
export function useHistory(): TripResult[] {
  const engine = useEngine();
  const { status, results } = useAppView(view => view.history);

  useEffect(() => {
    void engine.loadHistory();
  }, [engine]);

  return status === 'ready' ? results : NONE;
}
