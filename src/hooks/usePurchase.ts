// Buys or restores the paid tier, and says why when that unlocked nothing.

import { useState } from 'react';
import { useEngine } from '../context/EngineContext';
import type { OfferId, PurchaseOutcome } from '../domain/tier';

export type Setback =
  Exclude<PurchaseOutcome, 'purchased'> | 'nothingToRestore' | 'restoreFailed';

interface Progress {
  task?: 'buying' | 'restoring';
  setback?: Setback;
}

interface Purchase extends Progress {
  buy: (id: OfferId) => void;
  restore: () => void;
}

export function usePurchase(): Purchase {
  const engine = useEngine();
  const [progress, setProgress] = useState<Progress>({});

  function buy(id: OfferId): void {
    setProgress({ task: 'buying' });
    engine.purchase(id).then(
      outcome =>
        setProgress(outcome === 'purchased' ? {} : { setback: outcome }),
      () => setProgress({ setback: 'failed' })
    );
  }

  function restore(): void {
    setProgress({ task: 'restoring' });
    engine.restorePurchases().then(
      found => setProgress(found ? {} : { setback: 'nothingToRestore' }),
      () => setProgress({ setback: 'restoreFailed' })
    );
  }

  return { ...progress, buy, restore };
}
