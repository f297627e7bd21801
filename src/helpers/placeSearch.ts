// Which saved places match a search, and when it is worth asking the service.

import type { Destination } from '../domain/draft';
import { foldText } from '../domain/foldText';
import { spotOf } from '../domain/geo';
import type { Place } from '../domain/records/place';

// Kana, Han and Hangul, in which two characters make a whole name.
const CJK = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

export function isSearchable(text: string): boolean {
  const typed = text.normalize('NFKC').trim();
  return Array.from(typed).length >= (CJK.test(typed) ? 2 : 3);
}

/** Also ignores accents and apostrophes, which people leave out when typing. */
function searchKey(text: string): string {
  return foldText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '');
}

/** Places whose name or address holds every word typed, in their given order. */
export function matchingPlaces<Named extends Pick<Place, 'name' | 'address'>>(
  places: Named[],
  text: string
): Named[] {
  const typed = searchKey(text);
  if (typed === '') return places;
  const words = typed.split(' ');
  return places.filter(place => {
    const known = searchKey(`${place.name} ${place.address}`);
    return words.every(word => known.includes(word));
  });
}

export function destinationOf(place: Place): Destination {
  return { ...spotOf(place), placeId: place.id };
}
