// Sample places in the stand-in town.

import { spotOf, type Point } from '../../src/domain/geo';
import type { PlaceForm } from '../../src/domain/records/place';
import { WEEKDAYS } from '../../src/domain/time';
import { HOME, placeFor } from '../phone/world/town';

const NAMES = ['Office', 'School', 'Gym', 'Central Station', 'Dentist'];

/** It lies where a search for its name finds it. */
export function samplePlace(name: string, centre: Point = HOME): PlaceForm {
  return {
    ...spotOf(placeFor(name, centre)),
    id: `sample-${name}`,
    name,
    defaultBufferMin: null,
    parkingBufferMin: 0,
    weekdayBufferMin: WEEKDAYS.map(() => null),
  };
}

export function samplePlaces(centre: Point = HOME): PlaceForm[] {
  return NAMES.map(name => samplePlace(name, centre));
}
