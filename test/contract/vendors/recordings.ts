// Tests on the vendors' recorded replies, which may not be kept here. They are
// read from the tomtom and open-meteo folders of $RECORDINGS_DIR.

import polyline from '@mapbox/polyline';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createTomTomRouting } from '../../../src/services/routing/tomTom';
import { createOpenMeteoWeather } from '../../../src/services/weather/openMeteo';
import { json, type serveVendor } from './vendorServer';

export const { RECORDINGS_DIR = '' } = process.env;
const SOMEWHERE = { lat: 52, lon: 4 };

type Vendor = ReturnType<typeof serveVendor>;

const read = (file: string) =>
  JSON.parse(readFileSync(path.join(RECORDINGS_DIR, `${file}.json`), 'utf8'));

/** A recording holds no status. An error's is in its name. */
function serve(vendor: Vendor, file: string) {
  vendor.answer(json(read(file), Number(/error-(\d+)/.exec(file)?.[1] ?? 200)));
}

export function testTomTomRecordings(vendor: Vendor) {
  const routing = () =>
    createTomTomRouting({ apiKey: 'key', now: () => 0, baseUrl: vendor.url });
  const drive = () =>
    routing().route(SOMEWHERE, SOMEWHERE, 'drive', 0, { withLine: true });
  const alternates = [
    [6187, 2040],
    [6651, 2124],
    [10935, 3130],
  ];

  it.each([
    ['route-single', [[176, 30]]],
    ['route-traffic-times', [[21828, 31]]],
    ['route-alternates', alternates],
    ['derived-route-alternates-encoded', alternates],
  ])('reads the times and points of %s', async (file, expected) => {
    serve(vendor, `tomtom/${file}`);
    const found = await drive();

    expect(
      found.map(route => [
        route.travelSec,
        polyline.decode(route.polyline).length,
      ])
    ).toEqual(expected);
  });

  it.each([
    ['error-400-no-route', 'noRoute'],
    ['quoted-error-400-off-road', 'noRoute'],
    ['quoted-error-401-bad-key', 'refused'],
    ['quoted-error-403-no-credit', 'refused'],
  ])('reports %s as %s', async (file, failure) => {
    serve(vendor, `tomtom/${file}`);

    await expect(drive()).rejects.toMatchObject({ failure });
  });

  it('reports a refused search', async () => {
    serve(vendor, 'tomtom/quoted-error-400-bad-language');

    await expect(routing().geocode('pizza')).rejects.toMatchObject({
      failure: 'refused',
    });
  });

  it.each([
    ['geocode-point-address', [{ lat: 52.37739, lon: 4.90944, isArea: false }]],
    ['geocode-address-range', [{ isArea: false }]],
    ['geocode-city', [{ name: 'Milwaukee, WI', isArea: true }]],
    ['geocode-empty', []],
  ])('reads the places in %s', async (file, expected) => {
    serve(vendor, `tomtom/${file}`);

    expect(await routing().geocode('anything')).toMatchObject(expected);
  });

  it('names businesses apart from their addresses', async () => {
    serve(vendor, 'tomtom/search-poi-biased');
    const places = await routing().geocode('pizza');

    expect(places.filter(({ name, address }) => name !== address)).toHaveLength(
      10
    );
  });
}

export function testOpenMeteoRecordings(vendor: Vendor) {
  const forecast = (time: number) =>
    createOpenMeteoWeather({ baseUrl: vendor.url }).forecast(52, 4, time);

  it('finds rain or snow in all 35 likely hours of a mixed week', async () => {
    // It was recorded in local time and Fahrenheit, which we do not ask for.
    const { hourly } = read('open-meteo/forecast-mixed-precipitation');
    const times: number[] = hourly.time.map((text: string) =>
      Date.parse(`${text}-05:00`)
    );
    vendor.answer(
      json({
        hourly: {
          ...hourly,
          time: times.map(time => time / 1000),
          temperature_2m: hourly.temperature_2m.map(
            (fahrenheit: number) => (fahrenheit - 32) / 1.8
          ),
        },
      })
    );

    const likely = [];
    for (const time of times) {
      const { condition, precipProb } = (await forecast(time))!;
      if (precipProb >= 0.5) likely.push(condition);
    }
    expect(likely).toHaveLength(35);
    expect(new Set(likely)).toEqual(new Set(['rain', 'snow']));
  });

  it.each([
    ['forecast-null-codes', Date.UTC(2026, 9, 18, 21)],
    ['forecast-no-hourly', Date.UTC(2026, 9, 18, 21)],
    ['forecast-unixtime-null-tail', 1793487600_000],
  ])('has no forecast in %s', async (file, time) => {
    serve(vendor, `open-meteo/${file}`);

    expect(await forecast(time)).toBeNull();
  });

  it.each(['error-400-out-of-range', 'quoted-error-400-bad-key'])(
    'reports %s as refused',
    async file => {
      serve(vendor, `open-meteo/${file}`);

      await expect(forecast(0)).rejects.toMatchObject({ failure: 'refused' });
    }
  );
}
