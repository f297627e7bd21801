// Takes phone numbers and dial-in strings out of a location field. Any long run
// of digits counts as one, unless it has a shape and a setting from an address.

import { evidenceIn, NUMBERED_STREET } from './evidence';
import { CUT, cut, LETTER } from './folding';
import { STREET_ENDING, US_STATE } from './words/places';
import { PHONE_LABEL } from './words/secrets';

const MIN_PHONE_DIGITS = 7;
const CONTEXT_LENGTH = 60;

/** Joins the groups in "030 / 23125", but not a house number that follows. */
export const WIDE_JOIN = `(?: [/-] ?|[/-] )(?!\\d{1,3} ${LETTER}|${NUMBERED_STREET})`;
const GROUPS = `\\d+(?:(?:[ ./·-]|\\) ?-?| ?\\(|${WIDE_JOIN})\\d+)*`;
// An extension, or the ",,4471#" that a phone dials once connected.
const KEYS_AFTER =
  '(?: ?(?:x|ext\\.?) ?\\d+)?(?:[,;]{2,}[\\d*#]+|[,;][\\d*]+#|[#*]\\d*)*';

const CERTAIN = [
  // North American numbers go first, as their shape shows where they end.
  `(?:${PHONE_LABEL}[ .:]{0,3})?(?<![\\d+-])(?:\\+?1[ .-]?)?(?:\\(\\d{3}\\) ?|\\d{3}[.-])\\d{3}[.-]\\d{4}(?![.-]?\\d)`,
  // After "Tel." or a plus sign, however short.
  `${PHONE_LABEL}[ .:#]{0,3}[(+]{0,2}(?=[\\d ().-]{3})(?!${NUMBERED_STREET})${GROUPS}`,
  `(?<![a-z\\d])\\(?\\+ ?(?!${NUMBERED_STREET})${GROUPS}`,
  // "1-800-FLOWERS" and "x4471".
  '\\b(?:1-)?8\\d\\d-[a-z\\d]{2,3}-?[a-z]{4,7}\\b',
  '\\bx\\d{3,5}\\b',
].map(source => source + KEYS_AFTER);
const PHONE_NUMBER = new RegExp(CERTAIN.join('|'), 'g');
// Stops short of an ordinal or a floor: "1200 112th Ave".
const DIGIT_RUN = new RegExp(
  `(?:\\((?=\\d+\\)))?${GROUPS}(?!\\d|(?:st|nd|rd|th|f)\\b|[階层楼층号호])${KEYS_AFTER}|\\d+`,
  'g'
);

const HOUSE = '[1-9]\\d{0,3}(?:[/-]\\d{1,3}){0,2}';
const POSTCODE = '\\d{4,5}|\\d{3} \\d\\d|\\d\\d-\\d{3}|\\d{4,5}-\\d{3}';

// Each is matched against the run in its setting, as `before‹run›after`.
const ADDRESS_NUMBER = new RegExp(
  [
    `${US_STATE},? ‹\\d{5}-\\d{4}›`,
    // Brazilian and Portuguese postcodes.
    `‹(?:${HOUSE} (?:- )?)?\\d\\d\\.?\\d{3}-\\d{3}›`,
    `‹[1-9]\\d{3}-\\d{3}› ${LETTER}`,
    // Japanese postcodes, which look like local numbers, and block numbers.
    '(?:〒 ?|(?:tokyo|osaka|kyoto|hokkaido|-ku|-shi|-ken),? )‹\\d{3}-?\\d{4}›',
    '‹\\d{3}-\\d{4}›(?:\\s?\\S{2,3}[都道府県]|,? japan)',
    '[\u3040-\u9FFF]‹[1-9]\\d?-\\d\\d?-\\d\\d?-\\d{3,4}›',
    // A unit before the house number, or a street that has a number for a name.
    `‹[1-9]\\d{0,3}(?: | ?- ?)[1-9]\\d{0,4}› (?:[^\\s,]+ ){1,3}${STREET_ENDING}`,
    `‹[1-9]\\d{0,4} \\d{1,3}› ${STREET_ENDING}`,
  ].join('|')
);
// "Drottninggatan 53 111 21 Stockholm"
const HOUSE_AND_POSTCODE = new RegExp(
  `‹(?!\\d{4} \\d{4}›)${HOUSE} (?:[/-] )?(?:${POSTCODE})› ${LETTER}`
);
// "Keizersgracht 609 020-5551234"
const NUMBER_BEFORE_PHONE = new RegExp(
  `^(?:${HOUSE}|[1-9]\\d{4})(?=(?: [/-] | ?\\(| 0\\d)(?:\\D*\\d){${MIN_PHONE_DIGITS}})`
);

/** What to leave in place of a run of digits, or null to leave all of it. */
function replaceRun(
  text: string,
  start: number,
  end: number,
  folded: string
): string | null {
  const run = folded.slice(start, end);
  if (run.replace(/\D/g, '').length < MIN_PHONE_DIGITS) {
    return null;
  }
  const before = folded.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const setting = `${before}‹${run}›${folded.slice(end, end + CONTEXT_LENGTH)}`;
  if (ADDRESS_NUMBER.test(setting)) {
    return null;
  }
  const clause = /[^\n,;|]*(?:, )?$/.exec(before)?.[0] ?? '';
  if (evidenceIn(clause + run) !== 'street') {
    return CUT;
  }
  if (HOUSE_AND_POSTCODE.test(setting) && !/\d/.test(clause)) {
    return null;
  }
  const house = NUMBER_BEFORE_PHONE.exec(run)?.[0] ?? '';
  return text.slice(start, start + house.length) + CUT;
}

export function withoutPhoneNumbers(text: string): string {
  const rest = cut(text, PHONE_NUMBER);
  return cut(rest, DIGIT_RUN, (...match) => replaceRun(rest, ...match));
}
