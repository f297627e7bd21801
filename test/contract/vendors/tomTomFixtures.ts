// Replies in TomTom's shapes, with places and times made up for these tests.

import type { Failure } from '../../../src/domain/errors';
import { after, hangUp, json, raw, type Answer } from './vendorServer';

export function route(travelSec: number, departsAt: number, leg?: object) {
  const summary = {
    lengthInMeters: travelSec * 10,
    travelTimeInSeconds: travelSec,
    trafficDelayInSeconds: 120,
    departureTime: new Date(departsAt).toISOString().replace('.000Z', '+00:00'),
  };
  return { summary, legs: [{ summary, ...leg }] };
}

export const routes = (...list: object[]) =>
  json({ formatVersion: '0.0.12', routes: list });

export const error = (status: number, code: string, message = code) =>
  json({ detailedError: { code, message } }, status);

const trickle: Answer = (response, request) => {
  response
    .writeHead(200)
    .write('{"routes":', () => after(8000)(response, request));
};

/** What can go wrong with any request. The slow ones need a faked deadline. */
export const FAULTS: [string, Failure, Answer][] = [
  ['no reply in 8 seconds', 'offline', after(8000)],
  ['a reply that never ends', 'offline', trickle],
  ['a dropped connection', 'offline', hangUp],
  ['a bad parameter', 'refused', error(400, 'BAD_INPUT')],
  ['a wrong key', 'refused', error(401, 'Unauthorized')],
  ['a used-up allowance', 'refused', error(403, 'InsufficientFunds')],
  ['a 403 page', 'refused', raw(403, '<h1>Not authorised</h1>')],
  ...[404, 405, 414].map((status): [string, Failure, Answer] => [
    `a ${status}`,
    'refused',
    raw(status, ''),
  ]),
  ...[408, 429, 500, 502, 503, 504, 596].map(
    (status): [string, Failure, Answer] => [
      `a ${status}`,
      'busy',
      raw(status, '<h1>Try later</h1>'),
    ]
  ),
  ['no content', 'badReply', raw(204, '')],
  ['an empty body', 'badReply', raw(200, '')],
  ['a web page', 'badReply', raw(200, '<html>Sign in to the Wi-Fi</html>')],
  ['cut-off JSON', 'badReply', raw(200, '{"routes":[{"summary":')],
  ['JSON of another shape', 'badReply', json({ ok: true })],
];

const timed = (travelTimeInSeconds: unknown) =>
  routes({ summary: { travelTimeInSeconds } });

export const ROUTE_FAULTS: [string, Failure, Answer][] = [
  ...FAULTS,
  ['no road between', 'noRoute', error(400, 'NO_ROUTE_FOUND')],
  ['a point off the roads', 'noRoute', error(400, 'MAP_MATCHING_FAILURE')],
  ['an empty list of routes', 'badReply', routes()],
  ['no travel time', 'badReply', timed(undefined)],
  ['a null travel time', 'badReply', timed(null)],
  ['a negative travel time', 'badReply', timed(-1)],
  ['a travel time in words', 'badReply', timed('soon')],
];
