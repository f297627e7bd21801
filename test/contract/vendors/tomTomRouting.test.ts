/** @jest-environment node */
// The routing adapter against a loopback TomTom.

import polyline from '@mapbox/polyline';
import { inspect } from 'node:util';
import { ServiceError } from '../../../src/domain/errors';
import { HOUR, MINUTE } from '../../../src/domain/time';
import { createTomTomRouting } from '../../../src/services/routing/tomTom';
import type { RouteOptions } from '../../../src/services/routing/types';
import { RECORDINGS_DIR, testTomTomRecordings } from './recordings';
import { error, route, ROUTE_FAULTS, routes } from './tomTomFixtures';
import { after, fakeTheDeadline, raw, serveVendor } from './vendorServer';

const KEY = 'made-up-key';
const NOW = Date.UTC(2027, 0, 8, 7);
const LATER = NOW + 40 * MINUTE;
const HOME = { lat: 51.50071, lon: -0.12463 };
const WORK = { lat: 51.5388, lon: -0.0166 };
const LINE: [number, number][] = [
  [51.5008, -0.1247],
  [51.52001, -0.08002],
  [51.5387, -0.0165],
];
const POINTS = LINE.map(([latitude, longitude]) => ({ latitude, longitude }));

const tomTom = serveVendor();
const routing = (apiKey = KEY) =>
  createTomTomRouting({ apiKey, now: () => NOW, baseUrl: tomTom.url });
const drive = (options?: RouteOptions, arriveBy = NOW + HOUR) =>
  routing().route(HOME, WORK, 'drive', arriveBy, options);
const timesAsked = () =>
  tomTom.requests.map(({ method, query: { arriveAt, departAt } }) =>
    [method, arriveAt, departAt].filter(Boolean).join(' ')
  );

describe('a refresh', () => {
  it('asks for a summary at the arrival time, in whole UTC seconds', async () => {
    tomTom.answer(routes(route(1200, LATER)));

    expect(await drive({}, NOW + HOUR + 750)).toEqual([
      { travelSec: 1200, distanceM: 12000, polyline: '' },
    ]);
    expect(tomTom.requests).toHaveLength(1);
    expect(tomTom.requests[0]?.path).toBe(
      '/routing/1/calculateRoute/51.500710,-0.124630:51.538800,-0.016600/json'
    );
    expect(tomTom.requests[0]?.query).toEqual({
      key: KEY,
      travelMode: 'car',
      routeType: 'fastest',
      traffic: 'true',
      routeRepresentation: 'summaryOnly',
      arriveAt: '2027-01-08T08:00:00Z',
    });
    expect(tomTom.requests[0]?.headers['cache-control']).toBe(
      'no-cache, no-store'
    );
  });

  it('needs nothing of the reply but the travel time', async () => {
    tomTom.answer(routes({ summary: { travelTimeInSeconds: 0 } }));

    expect(await drive({ withLine: true })).toEqual([
      { travelSec: 0, distanceM: null, polyline: '' },
    ]);
  });

  it('times a walk, and never writes a coordinate as an exponent', async () => {
    tomTom.answer(routes(route(900, LATER)));
    await routing().route({ lat: 51, lon: 1e-7 }, WORK, 'walk', NOW + HOUR);

    expect(tomTom.requests[0]?.query.travelMode).toBe('pedestrian');
    expect(tomTom.requests[0]?.path).toContain('/51.000000,0.000000:');
  });
});

describe('lines and alternates', () => {
  it.each([
    ['points', { points: POINTS }],
    ['an encoded line', { encodedPolyline: polyline.encode(LINE) }],
    [
      'a line at precision 7',
      {
        encodedPolyline: polyline.encode(LINE, 7),
        encodedPolylinePrecision: 7,
      },
    ],
  ])('hands over %s at precision 5', async (_form, leg) => {
    tomTom.answer(routes(route(1200, LATER, leg)));
    const [main] = await drive({ withLine: true });

    expect(polyline.decode(main!.polyline)).toEqual(LINE);
    expect(tomTom.requests[0]?.query.routeRepresentation).toBe(
      'encodedPolyline'
    );
  });

  it('asks for two alternates, and keeps the main route first', async () => {
    tomTom.answer(routes(route(1200, LATER), route(1500, LATER)));
    const found = await drive({ alternates: true });

    expect(found.map(({ travelSec }) => travelSec)).toEqual([1200, 1500]);
    expect(tomTom.requests[0]?.query.maxAlternatives).toBe('2');
  });
});

describe('a departure that is near or past', () => {
  it.each([
    ['the engine says so', { leavingNow: true }, NOW + HOUR],
    ['arrival is under two minutes away', {}, NOW + 119_000],
    ['arrival is past', {}, NOW - MINUTE],
  ])('times the roads as they are when %s', async (_why, options, arriveBy) => {
    tomTom.answer(routes(route(1800, NOW)));
    await drive(options, arriveBy);

    expect(timesAsked()).toEqual(['GET now']);
  });

  it.each([
    ['a 400', error(400, 'BAD_INPUT')],
    ['a departure in the past', routes(route(4000, NOW - 400_000))],
    ['a departure now that arrives late', routes(route(4000, NOW))],
    ['a departure in 14 minutes', routes(route(2760, NOW + 14 * MINUTE))],
  ])('asks again for leaving now after %s', async (_behaviour, first) => {
    tomTom.answer(first, routes(route(4200, NOW)));

    expect(await drive()).toMatchObject([{ travelSec: 4200 }]);
    expect(timesAsked()).toEqual(['GET 2027-01-08T08:00:00Z', 'GET now']);
  });

  it('takes a departure in 15 minutes as it is', async () => {
    tomTom.answer(routes(route(2700, NOW + 15 * MINUTE)));
    await drive();

    expect(tomTom.requests).toHaveLength(1);
  });

  it('falls back on the default form of reply after a 400', async () => {
    tomTom.answer(
      error(400, 'BAD_INPUT'),
      routes(route(1200, NOW, { points: POINTS }))
    );

    expect(await drive()).toMatchObject([{ polyline: '' }]);
    expect(tomTom.requests[1]?.query).not.toHaveProperty('routeRepresentation');
  });
});

describe('re-timing a chosen line', () => {
  const along = polyline.encode(LINE);
  const cannotRestore = error(400, 'BAD_INPUT', 'CANNOT_RESTORE_BASEROUTE');

  it('posts the whole line, between its own ends', async () => {
    tomTom.answer(routes(route(1500, LATER)));
    const found = await drive({ along, alternates: true });
    const [request] = tomTom.requests;

    expect(found).toEqual([
      { travelSec: 1500, distanceM: 15000, polyline: '' },
    ]);
    expect(timesAsked()).toEqual(['POST 2027-01-08T08:00:00Z']);
    expect(request?.path).toContain(
      '/51.500800,-0.124700:51.538700,-0.016500/'
    );
    expect(request?.headers['content-type']).toBe('application/json');
    expect(JSON.parse(request!.body)).toEqual({ supportingPoints: POINTS });
    expect(request?.query).not.toHaveProperty('maxAlternatives');
  });

  it('keeps the line when only the arrival time was refused', async () => {
    tomTom.answer(error(400, 'BAD_INPUT'), routes(route(4000, NOW)));
    const [main] = await drive({ along });

    expect(main).not.toHaveProperty('replanned');
    expect(timesAsked()).toEqual(['POST 2027-01-08T08:00:00Z', 'POST now']);
  });

  it.each([
    ['cannot be rebuilt', cannotRestore],
    ['no longer connects', error(400, 'NO_ROUTE_FOUND')],
  ])('plans afresh, and says so, when the line %s', async (_why, refusal) => {
    tomTom.answer(refusal, routes(route(1300, NOW)));

    expect(await drive({ along, leavingNow: true })).toMatchObject([
      { travelSec: 1300, replanned: true },
    ]);
    expect(timesAsked()).toEqual(['POST now', 'GET now']);
    expect(tomTom.requests[1]?.path).toContain('/51.500710,-0.124630:');
  });

  it('does not give the line up because the service is busy', async () => {
    tomTom.answer(raw(429, ''));

    await expect(drive({ along })).rejects.toMatchObject({ failure: 'busy' });
    expect(tomTom.requests).toHaveLength(1);
  });
});

describe('failures', () => {
  beforeEach(fakeTheDeadline);

  it.each(ROUTE_FAULTS)(
    'reports %s as %s, without the key or a position',
    async (_fault, failure, answer) => {
      tomTom.answer(answer);
      const thrown = await drive().catch(reason => reason);

      expect(thrown).toBeInstanceOf(ServiceError);
      expect(thrown.failure).toBe(failure);
      expect(inspect(thrown, { showHidden: true, depth: 8 })).not.toMatch(
        /made-up-key|127\.0\.0\.1|51\.5/
      );
    }
  );

  it('does not ask twice where there is no route', async () => {
    tomTom.answer(error(400, 'NO_ROUTE_FOUND'));

    await expect(drive()).rejects.toMatchObject({ failure: 'noRoute' });
    expect(tomTom.requests).toHaveLength(1);
  });

  it('waits for a reply that takes just under 8 seconds', async () => {
    tomTom.answer(after(7990, routes(route(1200, LATER))));

    expect(await drive()).toMatchObject([{ travelSec: 1200 }]);
  });

  it('shares the 8 seconds between the requests of one call', async () => {
    tomTom.answer(after(5000, error(400, 'BAD_INPUT')), after(3000));

    await expect(drive()).rejects.toMatchObject({ failure: 'offline' });
  });

  it('makes no request without a key', async () => {
    await expect(
      routing('').route(HOME, WORK, 'drive', LATER)
    ).rejects.toMatchObject({ failure: 'notSetUp' });
    expect(tomTom.requests).toEqual([]);
  });
});

if (RECORDINGS_DIR) {
  describe('recorded replies', () => testTomTomRecordings(tomTom));
}
