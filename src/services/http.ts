// JSON requests to a vendor, under one time limit. Axios's own errors hold the
// URL, and so the key and the position: none of them gets past this file.

import axios from 'axios';
import { ServiceError, type Failure } from '../domain/errors';
import { SECOND } from '../domain/time';

const TIME_LIMIT = 8 * SECOND;

// A browser may send this header to another site only if that site allows it.
const NO_CACHE =
  'document' in globalThis ? {} : { 'Cache-Control': 'no-cache, no-store' };

interface HttpRequest {
  url: string;
  /** Undefined ones are left out. */
  params: Record<string, string | undefined>;
  /** Makes it a POST. */
  body?: object;
}

export interface Reply {
  status: number;
  body: unknown;
}

/** Resolves for any status, and rejects as offline when no reply comes. */
export type Send = (request: HttpRequest) => Promise<Reply>;

/** Gives all the requests of one call 8 seconds between them. */
export async function withinTimeLimit<Result>(
  call: (send: Send) => Promise<Result>,
  signal?: AbortSignal
): Promise<Result> {
  const deadline = Date.now() + TIME_LIMIT;
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  // iOS reads `timeout` as an idle limit, and Android stops JS timers off
  // screen, so it takes both to hold the deadline.
  const timer = setTimeout(abort, TIME_LIMIT);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();

  const send: Send = async ({ url, params, body }) => {
    try {
      const { status, data } = await axios.request<unknown>({
        url,
        params,
        method: body ? 'POST' : 'GET',
        data: body,
        headers: NO_CACHE,
        withCredentials: false,
        timeout: Math.max(1, deadline - Date.now()),
        signal: controller.signal,
        validateStatus: () => true,
      });
      return { status, body: data };
    } catch {
      throw new ServiceError('offline');
    }
  };

  try {
    return await call(send);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

function failureFor(status: number): Failure {
  if (status === 408 || status === 429 || status >= 500) return 'busy';
  return status >= 400 ? 'refused' : 'badReply';
}

/** The body of a successful reply. Any other status throws its failure. */
export function bodyOf({ status, body }: Reply): unknown {
  if (status !== 200) throw new ServiceError(failureFor(status));
  return body;
}
