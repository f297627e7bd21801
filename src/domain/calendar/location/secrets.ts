// Takes passwords, meeting ids and door codes out of a location field, whether
// a label announces them or only their shape gives them away.

import {
  LETTERED_POSTCODE,
  NUMBERED_STREET,
  PLACE_WORD,
  WORD,
} from './evidence';
import { CUT, cut } from './folding';
import { BEFORE_PUNCTUATION, UNLESS_ADDRESS_FOLLOWS } from './links';
import { WORD_END, WORD_START } from './words/anyOf';
import { EVERYDAY_PLACE, MEETING_WORD } from './words/filler';
import { STREET_ENDING, US_STATE } from './words/places';
import { UNIT } from './words/rooms';
import {
  CODE_LABEL,
  LOCK_LABEL,
  PASSWORD_LABEL,
  POSTCODE_LABEL,
} from './words/secrets';

const SYMBOL = `(?:${UNLESS_ADDRESS_FOLLOWS}[!-~])`;
const MORE_DIGITS = '(?:(?<!#)(?: | ?[-/] ?)\\d+[#*]?(?![a-z\\d]))*';
const NUMBER = `(?=[!-~]{0,30}\\d)${SYMBOL}+${BEFORE_PUNCTUATION}${MORE_DIGITS}`;
const IS = `(?: (?:is|ist|lautet|est|es|e|no|nr|number)${WORD_END}|[は是为는])?[\\s:=#."'(-]{0,5}`;
const KIND = `(?:(?:${EVERYDAY_PLACE}|${MEETING_WORD})(?<!place|house|gate) ){0,2}`;

/** A code's label, but not in "Pin Oak Drive" or "Rue du Pin". */
export const CODE_WORD = `(?!(?<=\\b(?:du|le|au)[ -])pin(?:,|$| \\d{1,2}\\b| \\d{5} [a-z]))${CODE_LABEL}(?! (?:${WORD} )?${STREET_ENDING})`;

const LABELLED = [
  `${KIND}${PASSWORD_LABEL}(?: ${WORD}){1,4} ?[:=]\\s?${SYMBOL}+${BEFORE_PUNCTUATION}${MORE_DIGITS}`,
  `${KIND}${PASSWORD_LABEL}${IS}(?:${NUMBER}|(?:${SYMBOL}+${BEFORE_PUNCTUATION})?(?:(?! [-/] )[^\\n,;|()])*)`,
  `${KIND}${CODE_WORD}(?:${IS}|(?: ${WORD}){1,5}${IS}(?!${NUMBERED_STREET})(?=[#*]?[a-z]{0,2}\\d))(?![,;|)])${NUMBER}`,
  `${KIND}${LOCK_LABEL}${IS}(?!${NUMBERED_STREET})(?=[a-z*]{0,2}\\d(?:[ -]?\\d){3})(?!\\d{1,3} \\d{4} )${NUMBER}`,
  // With five digits, "ID" is Idaho.
  `${KIND}${WORD_START}id${WORD_END}(?! \\d{5}(?:-\\d{4})?(?![ -]?\\d))(?: d[ae]${WORD_END}(?: ${WORD}){1,2})?${IS}(?![,;|)])${NUMBER}`,
  `\\b\\d{4,12} (?:is the |\\()${KIND}(?:${CODE_LABEL}|${PASSWORD_LABEL})`,
].map(source => new RegExp(source, 'g'));

const POSTCODE_LABELS = new RegExp(`${POSTCODE_LABEL}:? ?`, 'g');
const KEYPAD_ENTRY = /\*\d{3,}[#*]?|#\d{5,}#?|#?(?<!\d)\d{3,}[#*](?!\d{1,3}-)/g;
// "abc-defg-hij" and "K7Q2-9XWM".
const GROUPED_CODE =
  /(?<![\w-])(?:[a-z]{3}-[a-z]{4}-[a-z]{3}|(?=[A-Z\d-]{0,20}(?:[A-Z]\d|\d[A-Z]))[A-Z\d]{3,8}(?:-[A-Z\d]{3,12})+)(?![\w-])/g;
const TOKEN = /[a-z\d_=%$!?^~]{5,}/g;
const ADDRESS_TOKEN = new RegExp(
  `^(?:\\d{1,5}(?:[a-z]|st|nd|rd|th|bis|ter|eme)|(?:${PLACE_WORD}|${UNIT})\\d{1,3}[a-z]?)$`
);
const CLOSED_UP_POSTCODE = new RegExp(
  `^(?:${LETTERED_POSTCODE.replace(/ /g, '')}|\\d{4}[a-z]{2}|${US_STATE}\\d{5}|[nsew]\\d+[nsew]\\d+)$`
);

function looksLikeCode(token: string, folded: string): boolean {
  if (/[_=%^~]/.test(folded) || /(?:[a-z][A-Z].*){3}/.test(token)) {
    return true;
  }
  const isPostcode =
    token === token.toUpperCase() && CLOSED_UP_POSTCODE.test(folded);
  const isMixed = /\d/.test(folded) && /\D/.test(folded);
  return isMixed && !isPostcode && !ADDRESS_TOKEN.test(folded);
}

export function withoutLabelledSecrets(text: string): string {
  return LABELLED.reduce(
    (rest, pattern) => cut(rest, pattern),
    cut(text, POSTCODE_LABELS, () => '')
  );
}

export function withoutBareCodes(text: string): string {
  const rest = cut(text, TOKEN, (start, end, folded) =>
    looksLikeCode(text.slice(start, end), folded.slice(start, end)) ? CUT : null
  );
  return cut(rest, KEYPAD_ENTRY).replace(GROUPED_CODE, CUT);
}
