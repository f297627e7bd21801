// Times a draft for the map confirmation. The routes show as soon as they come,
// and the forecast's minutes follow.

import { useEffect, useState } from 'react';
import { useAppView, useEngine } from '../context/EngineContext';
import type { TripDraft } from '../domain/draft';
import type { TripPreview } from '../domain/view';
import { explain } from './useCommand';

type PreviewState =
  | { status: 'loading' }
  | { status: 'ready'; preview: TripPreview }
  | { status: 'refused'; reason: string };

export function useTripPreview(draft: TripDraft): {
  state: PreviewState;
  retry: () => void;
} {
  const engine = useEngine();
  // Each of these changes the answer, so each asks again.
  const isPro = useAppView(view => view.isPro);
  const location = useAppView(view => view.permissions.location);
  const startAddress = useAppView(view => view.settings.startAddress?.address);
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<PreviewState>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    const show = (next: PreviewState): void => {
      if (isCurrent) setState(next);
    };

    async function load(): Promise<void> {
      const preview = await engine.previewTrip(draft);
      if (!isCurrent) return;
      show({ status: 'ready', preview });
      show({
        status: 'ready',
        preview: await engine.addForecast(draft, preview).catch(() => preview),
      });
    }

    show({ status: 'loading' });
    load().catch(error => show({ status: 'refused', reason: explain(error) }));
    return () => {
      isCurrent = false;
    };
  }, [engine, draft, isPro, location, startAddress, attempt]);

  return { state, retry: () => setAttempt(count => count + 1) };
}
