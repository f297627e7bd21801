// Takes out of a location field the codes that only their shape gives away.

import { LETTERED_POSTCODE, PLACE_WORD } from './evidence';
import { CUT, cut } from './folding';
import { US_STATE } from './words/places';
import { UNIT } from './words/rooms';

const KEYPAD_ENTRY = new RegExp(
  [
    // "*4471", "4471#" and "#447190", but not the unit in "#1200".
    '\\*\\d{3,}[#*]?|#?(?<!\\d)\\d{3,}[#*](?!\\d{1,3}-)|#\\d{5,}',
    // "4471 at the door", but not the postcode in ", 1012 AT Amsterdam".
    '\\b(?!(?<=, )\\d{4} \\w\\w \\w+(?:,|$))\\d{4,}(?= (?:at|to|on|for|then) )',
  ].join('|'),
  'g'
);
// "abc-defg-hij" and "K7Q2-9XWM". Case matters here, so the text is not folded.
const GROUPED_CODE =
  /(?<![\w-])(?:[a-z]{3}-[a-z]{4}-[a-z]{3}|(?=[A-Z\d-]{0,20}(?:[A-Z]\d|\d[A-Z]))[A-Z\d]{3,8}(?:-[A-Z\d]{3,12})+)(?![\w-])/g;

const TOKEN = /[a-z\d_=%$!?^~]{5,}/g;
// "1221B", "112th", "Pier39".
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

export function withoutBareCodes(text: string): string {
  const rest = cut(text, TOKEN, (start, end, folded) =>
    looksLikeCode(text.slice(start, end), folded.slice(start, end)) ? CUT : null
  );
  return cut(rest, KEYPAD_ENTRY).replace(GROUPED_CODE, CUT);
}
