// A seeded history: mostly on time, some late, and a few missed or unfinished.

import type { PlaceForm } from '../../src/domain/records/place';
import type { TripResult } from '../../src/domain/records/result';
import {
  instantAt,
  localDay,
  MINUTE,
  SECOND,
  weekdayOf,
  type Zone,
} from '../../src/domain/time';
import { pick, seeded } from '../phone/world/chance';
import { START_TIME, START_ZONE, zoneNamed } from '../phone/world/zones';
import { samplePlaces } from './samplePlaces';

export interface SampleOptions {
  /** The trips end the day before this. */
  now?: number;
  zone?: Zone;
  /** How many days they are spread over. Three trips in two days unless set. */
  days?: number;
  /** Earlier ones are visited more. */
  places?: PlaceForm[];
  /** Another seed gives other trips, with other ids. */
  seed?: number;
}

const ARRIVAL_TIMES = ['08:30', '09:00', '10:15', '12:30', '15:45', '18:00'];

function outcomeFor(chance: number): TripResult['outcome'] {
  if (chance < 0.04) return 'missed';
  return chance < 0.08 ? 'noArrival' : 'arrived';
}

/** Latest first. */
export function sampleResults(
  count: number,
  {
    now = START_TIME,
    zone = zoneNamed(START_ZONE),
    days = Math.ceil(count / 1.5),
    places = samplePlaces(),
    seed = 1,
  }: SampleOptions = {}
): TripResult[] {
  const chance = seeded(seed);
  const yesterday = localDay(now, zone) - 1;
  const results = Array.from({ length: count }, (_, index): TripResult => {
    const day = yesterday - Math.floor((index * days) / count);
    const arriveBy = instantAt(day, pick(ARRIVAL_TIMES, chance()), zone);
    const place = pick(places, chance() ** 2);
    const outcome = outcomeFor(chance());
    const travelSec = Math.round(600 + chance() * 1500);
    const deltaMin = Math.floor(chance() * 9) + (chance() < 0.2 ? 1 : -8);
    const arrivedAt = arriveBy + deltaMin * MINUTE;
    return {
      tripId: `sample-${seed}-${index}`,
      departedAt: outcome === 'missed' ? null : arrivedAt - travelSec * SECOND,
      arrivedAt: outcome === 'arrived' ? arrivedAt : null,
      deltaMin: outcome === 'arrived' ? deltaMin : null,
      trafficMinCaught: Math.floor(chance() ** 3 * 12),
      weekday: weekdayOf(day),
      outcome,
      arriveBy,
      offsetMin: zone.offsetMinAt(arriveBy),
      travelSec,
      mode: 'drive',
      source: pick(['manual', 'template', 'calendar'] as const, chance()),
      placeId: place.id,
      placeName: place.name,
      placeAddress: place.address,
    };
  });
  return results.sort((a, b) => b.arriveBy - a.arriveBy);
}
