// Keeps a forecast for the trips that need one. The countdown never waits for it.

import type { Point } from '../../domain/geo';
import type { WeatherCache } from '../../domain/records/estimate';
import type { Trip } from '../../domain/records/trip';
import { mapTrips, placeOf } from '../../domain/state';
import { HOUR, MINUTE } from '../../domain/time';
import {
  forecastAge,
  usesWeather,
  wantsForecast,
} from '../../domain/trips/weather';
import type { Services } from '../../services/types';
import type { Core } from '../core';
import { askInTurn, createLane, type Lane } from './lane';

const FRESH_FOR = HOUR;
const RETRY_AFTER = 10 * MINUTE;

export interface Forecasts {
  lane: Lane;
  refreshNow(): void;
}

/** Null for a failure too: the cached forecast then stands while it is fresh. */
export async function fetchForecast(
  { weather, clock }: Services,
  { lat, lon }: Point,
  forTime: number
): Promise<WeatherCache | null> {
  const forecast = await weather.forecast(lat, lon, forTime).catch(() => null);
  return forecast && { ...forecast, forTime, fetchedAt: clock.now() };
}

export function createForecasts(core: Core): Forecasts {
  const { clock } = core.services;
  const keyOf = (trip: Trip): string => `${trip.placeId} ${trip.arriveBy}`;
  const askedAt = new Map<string, number>();
  let isForced = false;

  const lane = createLane(clock, async () => {
    const state = core.state();
    const now = clock.now();
    const freshFor = isForced ? 0 : FRESH_FOR;
    isForced = false;
    if (!usesWeather(state, now)) return;
    askedAt.forEach((at, key) => {
      if (Math.abs(now - at) >= Math.min(RETRY_AFTER, freshFor))
        askedAt.delete(key);
    });
    const due = state.trips.flatMap(trip => {
      const place = placeOf(state, trip);
      const isDue =
        wantsForecast(trip, now) &&
        forecastAge(trip, now) >= freshFor &&
        !askedAt.has(keyOf(trip));
      return place && isDue ? { trip, place } : [];
    });
    if (due.length === 0) return;

    const fetched = new Map(
      await askInTurn(clock, due, async ({ trip, place }) => {
        askedAt.set(keyOf(trip), now);
        const weather = await fetchForecast(
          core.services,
          place,
          trip.arriveBy
        );
        return [keyOf(trip), weather] as const;
      })
    );
    await core.observe(latest =>
      mapTrips(latest, trip => {
        const weather = fetched.get(keyOf(trip));
        return weather ? { ...trip, weather } : trip;
      })
    );
  });

  return {
    lane,
    refreshNow() {
      isForced = true;
      void lane.run();
    },
  };
}
