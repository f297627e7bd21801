// The minutes that a trip keeps in hand. All but the base are paid.

import type { BufferBreakdown } from '../records/estimate';
import type { Trip } from '../records/trip';
import { placeOf, type Situation, type State } from '../state';
import { isProAt } from '../tier';
import { localDay, weekdayOf } from '../time';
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

export function bufferFor(
  state: State,
  trip: Trip,
  { now, zone }: Situation
): BufferBreakdown {
  const place = placeOf(state, trip);
  const base =
    trip.bufferOverrideMin ??
    place?.defaultBufferMin ??
    state.settings.defaultBufferMin;
  if (!place || !isProAt(state.entitlement, now)) return { ...NO_BUFFER, base };

  const weekday = weekdayOf(localDay(trip.arriveBy, zone));
  const forWeekday =
    trip.bufferOverrideMin === null
      ? (place.weekdayBufferMin[weekday] ?? null)
      : null;
  return {
    base: forWeekday === null ? base : 0,
    weekday: forWeekday ?? 0,
    weather: state.settings.weatherOn ? weatherMinutes(trip, now) : 0,
    parking: trip.mode === 'drive' ? place.parkingBufferMin : 0,
    firstTime: place.visitCount === 0 ? FIRST_TIME_MIN : 0,
    meeting: trip.important ? MEETING_MIN : 0,
    learned: place.learnedAdjustMin[weekday] ?? 0,
  };
}
