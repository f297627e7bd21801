// Takes video services, "to be confirmed", times and notes out of a location
// field, but leaves the same words where they are part of a name.

import { PLACE_WORD, WORD } from './evidence';
import { CUT, cut, startsInLowerCase } from './folding';
import { CODE_WORD } from './secrets';
import { ASIDE } from './words/asides';
import {
  CHOICE,
  EVERYDAY_PLACE,
  LITTLE_WORD,
  MEETING_WORD,
} from './words/filler';
import { MISLEADING_TOWN, PLACE_LABEL, STREET_ENDING } from './words/places';

const CONTEXT_LENGTH = 60;
// Marks the word itself, until the phrase around it has been found.
const MARK = '\uFFFD';

// "10:30" and "7pm", but not the end of the postcode "CB7 4PM".
const TIME =
  '\\b(?<![a-z]\\d[a-z\\d]? )\\d\\d?(?:(?:[:.]\\d\\d)? ?[ap]m(?! [a-z])|(?:[:.]\\d\\d)?[ap]m|:\\d\\d?)\\b';
const ASIDE_WORD = new RegExp(
  `${MISLEADING_TOWN}|${ASIDE}|${CODE_WORD}|${TIME}`,
  'g'
);
const IS_TOWN = new RegExp(`^${MISLEADING_TOWN}$`);

const FILLER = `(?:${MEETING_WORD}|${LITTLE_WORD}|[&+/])`;
const ONE_NAME = `(?:(?!${FILLER})${WORD} )?`;
const STREET_FOLLOWS = new RegExp(
  `^ ${ONE_NAME}(?!dr\\.? [a-z])${STREET_ENDING}|^ \\d{1,3}[a-z]?, \\d{4,5} [a-z]`
);
const VENUE_FOLLOWS = new RegExp(
  `^[ -]${ONE_NAME}(?!${EVERYDAY_PLACE}|via |dr\\b)(?=${PLACE_WORD})`
);
const PLACE_WORD_LEADS = new RegExp(
  `(?:^|[\\n,;] ?)(?:\\d+,? )?(?!via |${EVERYDAY_PLACE})${PLACE_WORD} (?:(?:d[aeiou]|del|des|la|am) ){0,2}$`
);

// After the word, only as far as "or" or "at": "La", "The" or "Via" may open
// the place's own name.
const PHRASE = new RegExp(
  `(?:${FILLER} ?){0,4}${MARK}(?:(?: ?${FILLER}){0,5} ?(?:${MARK}|${CHOICE}|\\b(?:at|in|from)\\b)|[ -]?${MEETING_WORD}){0,8}`,
  'g'
);
const OPENS_WITH_CHOICE = new RegExp(`^${CHOICE}`);
const ENDS_WITH_CHOICE = new RegExp(`${CHOICE}(?: in person)?(?: at)?$`);
// "Address:", "Lunch at" and "Meet outside".
const LEAD_IN = new RegExp(
  `(?<=^|[\\n,;|(] ?)(?:${PLACE_LABEL} ?:|(?:${FILLER} ){0,3}(?:at|@) |${MEETING_WORD} (?:in|outside) |(?:or|and) (?=\\d{1,4} |the ))`,
  'g'
);

// "Call Lane", "Zoom Kindermuseum", "Rue du Téléphone".
function isPartOfName(
  text: string,
  start: number,
  end: number,
  folded: string
): boolean {
  const word = folded.slice(start, end);
  if (/[\d ]/.test(word)) {
    return IS_TOWN.test(word);
  }
  const after = folded.slice(end, end + CONTEXT_LENGTH);
  const toVenue = VENUE_FOLLOWS.exec(after)?.[0];
  const isCapitalised = !startsInLowerCase(text.slice(start));
  return (
    IS_TOWN.test(word) ||
    STREET_FOLLOWS.test(after) ||
    (isCapitalised &&
      (toVenue === undefined
        ? PLACE_WORD_LEADS.test(folded.slice(0, start).slice(-CONTEXT_LENGTH))
        : !startsInLowerCase(text.slice(end + toVenue.length))))
  );
}

export function withoutAsides(text: string): string {
  const marked = cut(text, ASIDE_WORD, (...match) =>
    isPartOfName(text, ...match) ? null : MARK
  );
  // In "Dishoom or Zoom", the name is a clause of its own.
  const rest = cut(marked, PHRASE, (start, end, folded) => {
    const phrase = folded.slice(start, end);
    const before = OPENS_WITH_CHOICE.test(phrase) ? '\n' : '';
    return before + CUT + (ENDS_WITH_CHOICE.test(phrase) ? '\n' : '');
  });
  return cut(rest, LEAD_IN, () => '');
}
