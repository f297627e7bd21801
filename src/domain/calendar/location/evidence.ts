// Judges how surely a piece of text is a place.

import { fold, LETTER, SPACED, startsInLowerCase } from './folding';
import { WORD_END, WORD_START } from './words/anyOf';
import { EVERYDAY_PLACE, LITTLE_WORD, MEETING_WORD } from './words/filler';
import {
  INSTITUTION,
  LANDMARK,
  MISLEADING_TOWN,
  ROOM_AS_BUSINESS,
  STREET_ENDING,
  STREET_OPENING,
  US_STATE,
} from './words/places';
import { UNIT } from './words/rooms';

/**
 * `street` has a house number; without one it counts as a `venue`. A `detail`,
 * such as "12", "Suite 4" or "OR", means something only inside an address.
 */
export type Evidence =
  'street' | 'postcode' | 'venue' | 'name' | 'detail' | 'nothing';

export const WORD = `[${SPACED}'.-]{1,30}`;
const STREET_WORD = `(?:${STREET_ENDING}|${STREET_OPENING})`;
export const PLACE_WORD = `(?:${STREET_WORD}|${INSTITUTION}|${LANDMARK}|${ROOM_AS_BUSINESS}|${MISLEADING_TOWN})`;

/** "350 Fifth Avenue" or "77 Rue", from the house number on. */
export const NUMBERED_STREET = `\\d{1,5}[a-z]? (?:(?!via)${STREET_OPENING}|(?!(?:at|in|on|or|and|then) )(?:(?:${WORD}|\\d{1,3}(?:st|nd|rd|th)) ){1,4}${STREET_ENDING}|broadway)`;

/** British, Canadian, Irish and Argentine postcodes. */
export const LETTERED_POSTCODE =
  '[a-z]{1,2}\\d[a-z\\d]? \\d[a-z]{2}|[a-z]\\d[a-z] \\d[a-z]\\d|[a-z]\\d\\d [a-z][a-z\\d]{3}|[a-z]\\d{4}[a-z]{3}';

const POSTCODE = new RegExp(
  `\\b(?:${LETTERED_POSTCODE}|${US_STATE} \\d{5}|(?:nsw|vic|qld|act|tas|[sw]a|nt) \\d{4}|\\d{5}-\\d{3})\\b|〒`
);
const POSTCODE_BEFORE_TOWN = new RegExp(
  `^(?:[a-z]{1,2}-)?(?:\\d{4,5}|\\d{3} \\d\\d|\\d\\d-\\d{3}|\\d{4}-\\d{3}) (?=${LETTER})`
);
const EAST_ASIAN_STREET =
  /丁目|番地|[路街道巷弄段] ?\d+ ?[号號]|[市区區町村郡][^\s\d]{1,12} ?\d|[로길동] ?\d/;
const HAS_STREET_WORD = new RegExp(
  `${STREET_WORD}|^c/|\\d [nsew] \\d+ [nsew]\\b`
);
const HAS_PLACE_WORD = new RegExp(`${PLACE_WORD}|[都道府県省市].{1,6}[市区區]`);
const IS_PLACE_WORD = new RegExp(
  `^(?:${STREET_WORD}|${INSTITUTION}|${LANDMARK})$`
);
// "22 Bishopsgate"
const NUMBERED_NAME = /^[1-9]\d{0,2} [A-Z][a-z]{5}/;
const HAS_LETTERS = new RegExp(`${LETTER}.*${LETTER}`);
const DETAIL = new RegExp(
  `^(?:${UNIT}\\.? ?#?(?:[a-z]|[a-z]?-?\\d[\\d./-]*[a-z]?)|#?\\d[\\d ./-]*${LETTER}?|s/n|(?:main|north|south|east|west) (?:building|wing|annexe?|hall|campus))$`
);
const LITTLE_WORDS = new RegExp(LITTLE_WORD, 'g');
const FILLER = new RegExp(
  `${WORD_START}${WORD}(?:'s|s') (?=${EVERYDAY_PLACE}$)(?!kitchen|gym|garage|lounge)|(?:${EVERYDAY_PLACE}|${MEETING_WORD})(?:'s${WORD_END})?|${LITTLE_WORD}`,
  'g'
);

// "Home", "Sam's office" and "the library" could each be anywhere.
function couldBeAnywhere(folded: string): boolean {
  const noun = folded.replace(LITTLE_WORDS, '').trim();
  // A compound, such as "Rijksmuseum", still matches with a letter less.
  const isCommonNoun =
    IS_PLACE_WORD.test(noun) && !IS_PLACE_WORD.test(noun.slice(1));
  return isCommonNoun || !HAS_LETTERS.test(folded.replace(FILLER, ''));
}

export function hasPostcode(text: string): boolean {
  const folded = fold(text);
  const code = POSTCODE_BEFORE_TOWN.exec(folded)?.[0];
  return (
    POSTCODE.test(folded) ||
    (code !== undefined &&
      !startsInLowerCase(text.slice(code.length)) &&
      !HAS_STREET_WORD.test(folded))
  );
}

export function evidenceIn(text: string): Evidence {
  // At the start, "Dr" is a doctor and not a drive.
  const folded = fold(text).replace(/^dr\.? /, '');
  if (DETAIL.test(folded) || /^[A-Z]{2}$/.test(text)) {
    return 'detail';
  }
  // Without its postcode, so that "CT 06103" is not read as a court.
  const rest = folded.replace(POSTCODE, '');
  if (
    EAST_ASIAN_STREET.test(folded) ||
    (/\d/.test(rest) && HAS_STREET_WORD.test(rest))
  ) {
    return 'street';
  }
  if (hasPostcode(text)) {
    return 'postcode';
  }
  if (couldBeAnywhere(folded)) {
    return 'nothing';
  }
  return HAS_PLACE_WORD.test(folded) || NUMBERED_NAME.test(text)
    ? 'venue'
    : 'name';
}

export function isAddress(evidence: Evidence): boolean {
  return evidence === 'street' || evidence === 'postcode';
}
