// Asks the maps service for places once the user pauses in typing. New text
// cancels the request before it.

import { useEffect, useState } from 'react';
import { useEngine } from '../context/EngineContext';
import { failureOf, type Failure } from '../domain/errors';
import { isSearchable } from '../helpers/placeSearch';
import type { FoundPlace } from '../services/routing/types';

const TYPING_PAUSE_MS = 400;

export type SearchState =
  | { status: 'idle' | 'loading' }
  | { status: 'found'; places: FoundPlace[] }
  | { status: 'failed'; failure: Failure };

export function usePlaceSearch(text: string): {
  search: SearchState;
  retry: () => void;
} {
  const engine = useEngine();
  const [search, setSearch] = useState<SearchState>({ status: 'idle' });
  const [attempt, setAttempt] = useState(0);
  const query = text.trim();

  useEffect(() => {
    if (!isSearchable(query)) return setSearch({ status: 'idle' });

    const request = new AbortController();
    const settle = (state: SearchState): void => {
      if (!request.signal.aborted) setSearch(state);
    };
    const pause = setTimeout(() => {
      engine.searchPlaces(query, request.signal).then(
        places => settle({ status: 'found', places }),
        error => settle({ status: 'failed', failure: failureOf(error) })
      );
    }, TYPING_PAUSE_MS);
    setSearch({ status: 'loading' });

    return () => {
      clearTimeout(pause);
      request.abort();
    };
  }, [engine, query, attempt]);

  return { search, retry: () => setAttempt(count => count + 1) };
}
