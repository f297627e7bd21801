// The hourly forecast from Open-Meteo. It asks for the whole week, so that the
// time of a trip never leaves the phone.

import * as z from 'zod';
import { ServiceError } from '../../domain/errors';
import type { Forecast } from '../../domain/records/estimate';
import { HOUR, SECOND } from '../../domain/time';
import { bodyOf, withinTimeLimit } from '../http';
import type { WeatherService } from './types';

const CUSTOMER_URL = 'https://customer-api.open-meteo.com';

// WMO weather codes. Freezing drizzle and rain count as snow: the roads ice up.
const SNOW_CODES = [56, 57, 66, 67, 71, 73, 75, 77, 85, 86];
const RAIN_CODES = [51, 53, 55, 61, 63, 65, 80, 81, 82, 95, 96, 97, 99];
const CLEAR_CODES = [0, 1, 2];
const LIKELY_PERCENT = 50;

const columnSchema = z.array(z.unknown());

const replySchema = z.object({
  hourly: z.object({
    time: columnSchema,
    precipitation_probability: columnSchema,
    weather_code: columnSchema,
    temperature_2m: columnSchema,
  }),
});

const hourSchema = z.object({
  percent: z.number().min(0).max(100),
  code: z.number(),
  celsius: z.number().nullish(),
});

interface OpenMeteoSettings {
  /** The customer host needs one. Another host may not. */
  apiKey?: string;
  baseUrl?: string;
}

function conditionOf({
  percent,
  code,
  celsius,
}: z.infer<typeof hourSchema>): Forecast['condition'] {
  if (SNOW_CODES.includes(code)) return 'snow';
  if (RAIN_CODES.includes(code)) return 'rain';
  // The code and the probability come from different models, and often disagree.
  if (percent >= LIKELY_PERCENT) {
    return typeof celsius === 'number' && celsius <= 0 ? 'snow' : 'rain';
  }
  return CLEAR_CODES.includes(code) ? 'clear' : 'other';
}

function forecastAt(body: unknown, time: number): Forecast | null {
  const hourly = replySchema.safeParse(body).data?.hourly;
  if (!hourly) return null;

  // A value covers the hour before its timestamp.
  const index = hourly.time.indexOf((Math.ceil(time / HOUR) * HOUR) / SECOND);
  const hour = hourSchema.safeParse({
    percent: hourly.precipitation_probability[index],
    code: hourly.weather_code[index],
    celsius: hourly.temperature_2m[index],
  }).data;
  return hour
    ? { condition: conditionOf(hour), precipProb: hour.percent / 100 }
    : null;
}

export function createOpenMeteoWeather({
  apiKey,
  baseUrl = CUSTOMER_URL,
}: OpenMeteoSettings): WeatherService {
  return {
    async forecast(lat, lon, time) {
      if (!apiKey && baseUrl === CUSTOMER_URL) {
        throw new ServiceError('notSetUp');
      }
      const reply = await withinTimeLimit(send =>
        send({
          url: `${baseUrl}/v1/forecast`,
          params: {
            latitude: lat.toFixed(2),
            longitude: lon.toFixed(2),
            hourly: 'precipitation_probability,weather_code,temperature_2m',
            timeformat: 'unixtime',
            timezone: 'GMT',
            forecast_days: '7',
            apikey: apiKey || undefined,
          },
        })
      );
      return forecastAt(bodyOf(reply), time);
    },
  };
}
