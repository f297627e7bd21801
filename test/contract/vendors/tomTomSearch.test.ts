/** @jest-environment node */
// The search adapter against a loopback TomTom.

import fc from 'fast-check';
import { createTomTomRouting } from '../../../src/services/routing/tomTom';
import { FAULTS } from './tomTomFixtures';
import { fakeTheDeadline, json, serveVendor } from './vendorServer';

const NOTHING = json({ summary: { numResults: 0 }, results: [] });
const ONE_SEGMENT = /^\/search\/2\/search\/([^/\\?#]+)\.json$/;

const tomTom = serveVendor();
const routing = (apiKey = 'made-up-key') =>
  createTomTomRouting({ apiKey, now: Date.now, baseUrl: tomTom.url });
const lastText = () =>
  decodeURIComponent(ONE_SEGMENT.exec(tomTom.requests.at(-1)!.path)![1]!);

it('reads businesses, addresses and towns', async () => {
  const position = { lat: 53.1, lon: -1.1 };
  tomTom.answer(
    json({
      results: [
        {
          type: 'POI',
          poi: { name: 'General Hospital' },
          address: { freeformAddress: '1 Infirmary Road, Exton' },
          position,
          entryPoints: [
            { type: 'minor', position: { lat: 53.2, lon: -1.2 } },
            { type: 'main', position: { lat: 53.3, lon: -1.3 } },
          ],
        },
        {
          type: 'Point Address',
          address: { freeformAddress: '2 Mill Lane' },
          position,
        },
        { type: 'Geography', address: { freeformAddress: 'Exton' }, position },
      ],
    })
  );

  expect(await routing().geocode('exton')).toEqual([
    {
      name: 'General Hospital',
      address: '1 Infirmary Road, Exton',
      lat: 53.3,
      lon: -1.3,
      isArea: false,
    },
    { name: '2 Mill Lane', address: '2 Mill Lane', ...position, isArea: false },
    { name: 'Exton', address: 'Exton', ...position, isArea: true },
  ]);
  expect(tomTom.requests[0]?.query).toEqual({ key: 'made-up-key', limit: '5' });
});

it('searches unfinished text near a rounded position', async () => {
  tomTom.answer(NOTHING);
  const near = { lat: 51.50071, lon: -0.12463 };

  expect(await routing().geocode('hosp', { near, typing: true })).toEqual([]);
  expect(tomTom.requests[0]?.query).toMatchObject({
    typeahead: 'true',
    lat: '51.50',
    lon: '-0.12',
  });
});

describe('the search text', () => {
  beforeEach(() => tomTom.answer(NOTHING));

  it.each([
    '2/14 High St.',
    '..',
    '../../routing',
    'back\\slash',
    "Who's there? #4 & 5; 100% + more",
    'a?key=b&limit=100',
    '%2F',
    'report.json',
    '東京都千代田区丸の内1丁目',
    'شارع الملك فهد',
    'Café ☕ 🏠',
  ])('arrives as it was typed: %s', async text => {
    await routing().geocode(text);

    expect(lastText()).toBe(text);
  });

  it.each([
    ['line breaks', ' 2 Mill Lane\r\n\tExton\0 ', '2 Mill Lane Exton'],
    ['half an emoji', 'Home \ud83c', 'Home'],
    ['the other half of one', 'Home\udfe0 🏠\udfe0', 'Home 🏠'],
    ['100 KB', 'x'.repeat(100_000), 'x'.repeat(200)],
    ['an emoji across the cut', `${'x'.repeat(199)}🏠`, 'x'.repeat(199)],
  ])('is tidied when it holds %s', async (_what, text, sent) => {
    await routing().geocode(text);

    expect(lastText()).toBe(sent);
  });

  it('always stays one short segment of the path', async () => {
    const codeUnit = fc
      .oneof(fc.nat(0x7f), fc.nat(0xffff))
      .map(code => String.fromCharCode(code));
    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit: codeUnit, maxLength: 400, size: 'max' }),
        async text => {
          await routing().geocode(`a${text}`);
          const { path, query } = tomTom.requests.at(-1)!;

          expect(path).toMatch(ONE_SEGMENT);
          expect(path.length).toBeLessThan(2000);
          expect(query).toEqual({ key: 'made-up-key', limit: '5' });
        }
      ),
      { seed: 7, numRuns: 50 }
    );
  });

  it.each(['', ' \n ', '\udc00'])('is not sent when blank: %j', async text => {
    expect(await routing().geocode(text)).toEqual([]);
    expect(tomTom.requests).toEqual([]);
  });
});

describe('failures', () => {
  beforeEach(fakeTheDeadline);

  it.each(FAULTS)('reports %s as %s', async (_fault, failure, answer) => {
    tomTom.answer(answer);

    await expect(routing().geocode('exton')).rejects.toMatchObject({ failure });
  });

  it('stops waiting once the caller gives up, and then asks no more', async () => {
    const controller = new AbortController();
    const search = () =>
      routing().geocode('ext', { signal: controller.signal });
    tomTom.answer(() => controller.abort());

    await expect(search()).rejects.toMatchObject({ failure: 'offline' });
    await expect(search()).rejects.toMatchObject({ failure: 'offline' });
    expect(tomTom.requests).toHaveLength(1);
  });

  it('makes no request without a key', async () => {
    await expect(routing('').geocode('exton')).rejects.toMatchObject({
      failure: 'notSetUp',
    });
    expect(tomTom.requests).toEqual([]);
  });
});
