// Place search and travel times from TomTom.

import { ServiceError } from '../../domain/errors';
import { withinTimeLimit, type Send } from '../http';
import { wellFormed } from '../wellFormed';
import { readPlaces } from './tomTomReplies';
import { timeJourney } from './tomTomRoute';
import type { FoundPlace, GeocodeOptions, RoutingService } from './types';

/** Longer than any address, and under 2 KB once escaped in any script. */
const MAX_QUERY_LENGTH = 200;

interface TomTomSettings {
  apiKey: string | undefined;
  now: () => number;
  baseUrl?: string;
}

async function search(
  send: Send,
  query: string,
  { near, typing }: GeocodeOptions
): Promise<FoundPlace[]> {
  const text = wellFormed(query.trim().slice(0, MAX_QUERY_LENGTH))
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim();
  if (text === '') return [];

  const reply = await send({
    url: `/search/2/search/${encodeURIComponent(text)}.json`,
    params: {
      limit: '5',
      typeahead: typing ? 'true' : undefined,
      // About a kilometre is enough to rank by, and gives less away.
      lat: near?.lat.toFixed(2),
      lon: near?.lon.toFixed(2),
    },
  });
  return readPlaces(reply);
}

export function createTomTomRouting({
  apiKey,
  now,
  baseUrl = 'https://api.tomtom.com',
}: TomTomSettings): RoutingService {
  async function withKey<Result>(
    call: (send: Send) => Promise<Result>,
    signal?: AbortSignal
  ): Promise<Result> {
    if (!apiKey) throw new ServiceError('notSetUp');
    return withinTimeLimit(
      send =>
        call(({ url, params, body }) =>
          send({ url: baseUrl + url, params: { ...params, key: apiKey }, body })
        ),
      signal
    );
  }

  return {
    geocode: (query, options = {}) =>
      withKey(send => search(send, query, options), options.signal),
    route: (origin, destination, mode, arriveBy, options) => {
      const journey = { ...options, origin, destination, mode, arriveBy };
      return withKey(send => timeJourney(send, journey, now()));
    },
  };
}
