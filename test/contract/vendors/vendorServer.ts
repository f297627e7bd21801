// A loopback HTTP server that plays a vendor, and records what it is asked.

import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface Heard {
  method: string;
  /** As sent, still escaped. */
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: string;
}

export type Answer = (response: ServerResponse, request: Heard) => void;

export const raw =
  (status: number, body: string): Answer =>
  response =>
    response.writeHead(status).end(body);

export const json = (body: unknown, status = 200) =>
  raw(status, JSON.stringify(body));

export const hangUp: Answer = response => response.destroy();

/** Lets that much time pass first. The test must be on fake timers. */
export const after =
  (delayMs: number, answer?: Answer): Answer =>
  (response, request) => {
    jest.advanceTimersByTime(delayMs);
    answer?.(response, request);
  };

/** Sockets keep running; only the adapter's own deadline is faked. */
export function fakeTheDeadline() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

/** Runs for the whole test file, and forgets its requests between tests. */
export function serveVendor() {
  let answers: Answer[] = [];
  const vendor = {
    url: '',
    requests: [] as Heard[],
    /** Answers in turn. The last one repeats. */
    answer(...next: Answer[]) {
      answers = next;
    },
  };

  const server = createServer(async (incoming, response) => {
    const [path, search] = incoming.url!.split('?');
    const request = {
      method: incoming.method!,
      path: path!,
      query: Object.fromEntries(new URLSearchParams(search)),
      headers: incoming.headers,
      body: await text(incoming),
    };
    vendor.requests.push(request);
    const answer = answers.length > 1 ? answers.shift() : answers[0];
    (answer ?? hangUp)(response, request);
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    vendor.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  });
  afterEach(() => {
    jest.useRealTimers();
    vendor.requests = [];
    answers = [];
  });
  afterAll(async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
  });
  return vendor;
}
