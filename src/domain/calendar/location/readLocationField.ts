// Decides, on the phone, what an event's location field is. Only the words of a
// place come out as a query: never a link, a code, contact details or a room.

import type { LocationReading } from '../types';
import { findCoordinates } from './coordinates';
import { withoutLinks } from './links';
import { readMapLink } from './mapLinks';
import { placeTextOf, type PlaceText } from './placeText';
import { tidyField } from './tidyField';

const ARTICLE = /^(?:(?:at|in|the|my|our) )+/i;

// What a map link carries was typed by someone too, and is trusted no further.
function placeInLink(text: string): PlaceText {
  return placeTextOf(withoutLinks(tidyField(text)).text);
}

/** `savedPlaceId` finds a saved place by name, whatever its case and spaces. */
export function readLocationField(
  text: string,
  savedPlaceId: (name: string) => string | null
): LocationReading {
  const savedAs = (names: string[]): LocationReading | null => {
    for (const name of names.filter(Boolean)) {
      const placeId =
        savedPlaceId(name) ?? savedPlaceId(name.replace(ARTICLE, ''));
      if (placeId !== null) {
        return { kind: 'saved', placeId };
      }
    }
    return null;
  };

  const field = tidyField(text);
  const savedWhole = savedAs([field]);
  if (savedWhole) {
    return savedWhole;
  }

  const { text: words, links } = withoutLinks(field);
  const targets = links.flatMap(link => readMapLink(link) ?? []);
  const target = targets.find(({ point }) => point) ?? targets[0];
  const written = findCoordinates(words);
  const inField = placeTextOf(written?.rest ?? words);
  const inLink = target && placeInLink(target.text);
  const { query, names } =
    inLink && inLink.sureness > inField.sureness ? inLink : inField;

  const point = written?.point ?? target?.point;
  if (point) {
    return { kind: 'coordinates', point, label: query || null };
  }
  return (
    savedAs(names) ?? (query ? { kind: 'search', query } : { kind: 'none' })
  );
}
