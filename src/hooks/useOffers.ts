// What the store sells, and at what prices.

import { useCallback, useEffect, useState } from 'react';
import { useEngine } from '../context/EngineContext';
import type { Offer } from '../domain/tier';

type Offers =
  | { status: 'loading' | 'failed' | 'noStore' }
  | { status: 'ready'; offers: [Offer, ...Offer[]] };

export type Store = Offers & { reload: () => void };

function readOffers(found: Offer[] | null): Offers {
  if (found === null) return { status: 'noStore' };
  // The one that never renews comes first, and so is chosen to begin with.
  const [first, ...rest] = [
    ...found.filter(offer => offer.id === 'lifetime'),
    ...found.filter(offer => offer.id !== 'lifetime'),
  ];
  return first
    ? { status: 'ready', offers: [first, ...rest] }
    : { status: 'failed' };
}

export function useOffers(): Store {
  const engine = useEngine();
  const [offers, setOffers] = useState<Offers>({ status: 'loading' });

  const reload = useCallback(() => {
    setOffers({ status: 'loading' });
    engine.loadOffers().then(
      found => setOffers(readOffers(found)),
      () => setOffers({ status: 'failed' })
    );
  }, [engine]);
  useEffect(reload, [reload]);

  return { ...offers, reload };
}
