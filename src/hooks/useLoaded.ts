// Loads something when a screen opens, and again on request.

import { useEffect, useState } from 'react';

type Loaded<Value> =
  { status: 'loading' | 'failed' } | { status: 'ready'; value: Value };

/** `load` must keep its identity between renders. */
export function useLoaded<Value>(
  load: () => Promise<Value>
): [Loaded<Value>, retry: () => void] {
  const [loaded, setLoaded] = useState<Loaded<Value>>({ status: 'loading' });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isWanted = true;
    setLoaded({ status: 'loading' });
    load().then(
      value => isWanted && setLoaded({ status: 'ready', value }),
      () => isWanted && setLoaded({ status: 'failed' })
    );
    return () => {
      isWanted = false;
    };
  }, [load, attempt]);

  return [loaded, () => setAttempt(count => count + 1)];
}
