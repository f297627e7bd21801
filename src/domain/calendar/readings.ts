// Reads the events' location fields. Every wake brings the same texts again, so
// the last readings stand until a saved place's name changes.

import { foldText } from '../foldText';
import { savedPlaces } from '../places';
import type { State } from '../state';
import { readLocationField } from './location/readLocationField';
import type { CalendarEvent, LocationReading } from './types';

export interface Readings {
  savedNames: string;
  byText: ReadonlyMap<string, LocationReading>;
}

export function readLocations(
  state: State,
  events: CalendarEvent[],
  last: Readings | null
): Readings {
  const savedIds = new Map(
    savedPlaces(state).map(place => [foldText(place.name), place.id])
  );
  const savedNames = JSON.stringify([...savedIds]);
  const known = last?.savedNames === savedNames ? last.byText : undefined;
  const read = (text: string): LocationReading =>
    known?.get(text) ??
    readLocationField(text, name => savedIds.get(foldText(name)) ?? null);
  return {
    savedNames,
    byText: new Map(events.map(({ location }) => [location, read(location)])),
  };
}
