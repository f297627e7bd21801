// The form for a place that is not saved yet.

import type { Spot } from '../domain/geo';
import { createPlace } from '../domain/places';
import { placeFormSchema, type PlaceForm } from '../domain/records/place';

export function newPlaceForm(id: string, spot: Spot): PlaceForm {
  // The schema keeps only what the user edits, which leaves the date out.
  return placeFormSchema.parse(createPlace(id, spot, 0));
}
