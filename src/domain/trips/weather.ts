// Which trips need a forecast, and the minutes that one adds.

import type { Forecast } from '../records/estimate';
import type { Trip } from '../records/trip';
import { isActive, isInPlay, isWaiting, type State } from '../state';
import { isProAt } from '../tier';
import { DAY, HOUR } from '../time';

const CACHE_LIFETIME = 3 * HOUR;
const LIKELY = 0.5;
const MINUTES: Record<Forecast['condition'], number> = {
  rain: 5,
  snow: 10,
  clear: 0,
  other: 0,
};

/** Infinite when there is no forecast for the trip's arrival time. */
export function forecastAge({ weather, arriveBy }: Trip, now: number): number {
  return weather?.forTime === arriveBy
    ? Math.abs(now - weather.fetchedAt)
    : Infinity;
}

export function weatherMinutes(trip: Trip, now: number): number {
  return trip.weather &&
    trip.weather.precipProb >= LIKELY &&
    forecastAge(trip, now) < CACHE_LIFETIME
    ? MINUTES[trip.weather.condition]
    : 0;
}

export function usesWeather(state: State, now: number): boolean {
  return state.settings.weatherOn && isProAt(state.entitlement, now);
}

export function wantsForecast(trip: Trip, now: number): boolean {
  return (
    isWaiting(trip) &&
    isInPlay(trip) &&
    trip.arriveBy - now <= (isActive(trip) ? 6 * DAY : DAY)
  );
}
