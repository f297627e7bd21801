// The minutes that a trip keeps in hand. All but the base are paid.

import type { BufferBreakdown } from '../records/estimate';
import type { Place } from '../records/place';
import type { Settings } from '../records/settings';
import type { Trip } from '../records/trip';
import { placeOf, type Situation, type State } from '../state';
import { isProAt } from '../tier';
import { localDay, weekdayOf, type Weekday } from '../time';
import { weatherMinutes } from './weather';

const FIRST_TIME_MIN = 5;
const MEETING_MIN = 5;

export const NO_BUFFER: BufferBreakdown = {
  base: 0,
  weekday: 0,
  weather: 0,
  parking: 0,
  firstTime: 0,
  meeting: 0,
  learned: 0,
};

/** Only one of the two is in force: the weekday's, or else the place's or global one. */
export function usualBuffer(
  { settings, isPro }: { settings: Settings; isPro: boolean },
  place: Place | null | undefined,
  weekday: Weekday
): Pick<BufferBreakdown, 'base' | 'weekday'> {
  const forWeekday = isPro ? (place?.weekdayBufferMin[weekday] ?? null) : null;
  return forWeekday === null
    ? { base: place?.defaultBufferMin ?? settings.defaultBufferMin, weekday: 0 }
    : { base: 0, weekday: forWeekday };
}

export function bufferFor(
  state: State,
  trip: Trip,
  { now, zone }: Situation
): BufferBreakdown {
  const place = placeOf(state, trip);
  const isPro = isProAt(state.entitlement, now);
  const weekday = weekdayOf(localDay(trip.arriveBy, zone));
  const base =
    trip.bufferOverrideMin === null
      ? usualBuffer({ settings: state.settings, isPro }, place, weekday)
      : { base: trip.bufferOverrideMin, weekday: 0 };
  if (!place || !isPro) return { ...NO_BUFFER, ...base };
  return {
    ...base,
    weather: state.settings.weatherOn ? weatherMinutes(trip, now) : 0,
    parking: trip.mode === 'drive' ? place.parkingBufferMin : 0,
    firstTime: place.visitCount === 0 ? FIRST_TIME_MIN : 0,
    meeting: trip.important ? MEETING_MIN : 0,
    learned: place.learnedAdjustMin[weekday] ?? 0,
  };
}
