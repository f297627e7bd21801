// Buys or restores the paid tier, and says why when that unlocked nothing.

import { useState } from 'react';
import { useEngine } from '../context/EngineContext';
import type { OfferId } from '../domain/tier';

/** `unconfirmed`: the store said yes, and paid access has not followed. */
export type Setback =
  | 'cancelled'
  | 'pending'
  | 'failed'
  | 'unconfirmed'
  | 'nothingToRestore'
  | 'restoreFailed';

type Task = 'buying' | 'restoring';

interface Purchase {
  task: Task | null;
  setback: Setback | null;
  buy: (id: OfferId) => void;
  restore: () => void;
}

export function usePurchase(): Purchase {
  const engine = useEngine();
  const [task, setTask] = useState<Task | null>(null);
  const [setback, setSetback] = useState<Setback | null>(null);

  function begin(next: Task): void {
    setTask(next);
    setSetback(null);
  }

  function end(ifStillLocked: Setback): void {
    setTask(null);
    setSetback(engine.getView().isPro ? null : ifStillLocked);
  }

  function buy(id: OfferId): void {
    begin('buying');
    engine.purchase(id).then(
      outcome => end(outcome === 'purchased' ? 'unconfirmed' : outcome),
      () => end('failed')
    );
  }

  function restore(): void {
    begin('restoring');
    engine.restorePurchases().then(
      found => end(found ? 'unconfirmed' : 'nothingToRestore'),
      () => end('restoreFailed')
    );
  }

  return { task, setback, buy, restore };
}
