/** @jest-environment node */
// The weather adapter against a loopback Open-Meteo.

import axios from 'axios';
import { HOUR, MINUTE } from '../../../src/domain/time';
import { createOpenMeteoWeather } from '../../../src/services/weather/openMeteo';
import { RECORDINGS_DIR, testOpenMeteoRecordings } from './recordings';
import {
  after,
  fakeTheDeadline,
  hangUp,
  json,
  raw,
  serveVendor,
} from './vendorServer';

const EIGHT = Date.UTC(2027, 0, 8, 8);

type Hour = [
  code: number | null,
  percent: number | null,
  celsius: number | null,
];

/** The first hour is stamped 08:00. */
const hours = (...rows: Hour[]) =>
  json({
    hourly: {
      time: rows.map((_, index) => (EIGHT + index * HOUR) / 1000),
      weather_code: rows.map(row => row[0]),
      precipitation_probability: rows.map(row => row[1]),
      temperature_2m: rows.map(row => row[2]),
    },
  });
const refusal = (status: number) => json({ error: true, reason: 'No' }, status);

const openMeteo = serveVendor();
const forecast = (time = EIGHT, apiKey = 'made-up-key') =>
  createOpenMeteoWeather({ apiKey, baseUrl: openMeteo.url }).forecast(
    43.70123,
    -79.39876,
    time
  );

it('sends a rounded place and nothing of the time', async () => {
  openMeteo.answer(hours([0, 0, 10]));
  await forecast();

  expect(openMeteo.requests[0]?.path).toBe('/v1/forecast');
  expect(openMeteo.requests[0]?.query).toEqual({
    latitude: '43.70',
    longitude: '-79.40',
    hourly: 'precipitation_probability,weather_code,temperature_2m',
    timeformat: 'unixtime',
    timezone: 'GMT',
    forecast_days: '7',
    apikey: 'made-up-key',
  });
});

it.each([
  ['08:00', 0, 0.1],
  ['08:20', 20, 0.2],
  ['09:00', 60, 0.2],
  ['09:01', 61, 0.3],
])(
  'reads %s from the hour that covers it',
  async (_time, minutes, precipProb) => {
    openMeteo.answer(hours([0, 10, 5], [0, 20, 5], [0, 30, 5]));

    expect(await forecast(EIGHT + minutes * MINUTE)).toEqual({
      condition: 'clear',
      precipProb,
    });
  }
);

it.each([
  ['clear', [0, 1, 2]],
  ['other', [3, 45, 48, 4]],
  ['rain', [51, 53, 55, 61, 63, 65, 80, 81, 82, 95, 96, 97, 99]],
  ['snow', [56, 57, 66, 67, 71, 73, 75, 77, 85, 86]],
])('reads as %s the codes %j', async (condition, codes) => {
  for (const code of codes) {
    openMeteo.answer(hours([code, 49, 0]));

    expect(await forecast()).toEqual({ condition, precipProb: 0.49 });
  }
});

it.each([
  [0, 'snow'],
  [0.1, 'rain'],
  [null, 'rain'],
])(
  'reads a dry code at even odds and %p °C as %s',
  async (celsius, condition) => {
    openMeteo.answer(hours([3, 50, celsius]));

    expect(await forecast()).toEqual({ condition, precipProb: 0.5 });
  }
);

it.each([
  ['a null code', hours([null, 90, 0])],
  ['a null probability', hours([71, null, 0])],
  ['an hour out of range', hours()],
  ['no hourly block', json({ latitude: 43.7 })],
  ['a bare nan', raw(200, '{"latitude":nan}')],
  ['an empty body', raw(200, '')],
])('has no forecast, never a clear one, for %s', async (_what, answer) => {
  openMeteo.answer(answer);

  expect(await forecast()).toBeNull();
});

it.each([
  ['an invalid key', 'refused', refusal(400)],
  ['a missing key', 'refused', refusal(401)],
  ['a key over its quota', 'refused', refusal(403)],
  ['a rate limit', 'busy', refusal(429)],
  ['an overload', 'busy', refusal(503)],
  ['a dropped connection', 'offline', hangUp],
  ['no reply in 8 seconds', 'offline', after(8000)],
])('reports %s as %s', async (_fault, failure, answer) => {
  fakeTheDeadline();
  openMeteo.answer(answer);

  await expect(forecast()).rejects.toMatchObject({ failure });
});

describe('with no key', () => {
  afterEach(() => jest.restoreAllMocks());

  it('asks nothing of the customer host', async () => {
    const request = jest.spyOn(axios, 'request').mockResolvedValue({});

    await expect(
      createOpenMeteoWeather({}).forecast(43.7, -79.4, EIGHT)
    ).rejects.toMatchObject({ failure: 'notSetUp' });
    expect(request).not.toHaveBeenCalled();
  });

  it('still asks a host that was named', async () => {
    openMeteo.answer(hours([61, 90, 5]));

    expect(await forecast(EIGHT, '')).toMatchObject({ condition: 'rain' });
    expect(openMeteo.requests[0]?.query).not.toHaveProperty('apikey');
  });
});

if (RECORDINGS_DIR) {
  describe('recorded replies', () => testOpenMeteoRecordings(openMeteo));
}
