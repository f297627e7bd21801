// Takes out of a location field the passwords, meeting ids and door codes that
// a label announces.

import { NUMBERED_STREET, WORD } from './evidence';
import { cut } from './folding';
import { BEFORE_PUNCTUATION, UNLESS_ADDRESS_FOLLOWS } from './links';
import { WIDE_JOIN } from './phoneNumbers';
import { WORD_END, WORD_START } from './words/anyOf';
import { EVERYDAY_PLACE, MEETING_WORD } from './words/filler';
import { STREET_ENDING } from './words/places';
import {
  CODE_LABEL,
  LOCK_LABEL,
  PASSWORD_LABEL,
  POSTCODE_LABEL,
} from './words/secrets';

const SYMBOL = `(?:${UNLESS_ADDRESS_FOLLOWS}[!-~])`;
const MORE_DIGITS = `(?:(?<!#)(?: |${WIDE_JOIN})\\d+[#*]?(?![a-z\\d]))*`;
// Anything with a digit in it, and any groups that follow: "90 41 77#".
const NUMBER = `(?=[!-~]{0,30}\\d)${SYMBOL}+${BEFORE_PUNCTUATION}${MORE_DIGITS}`;
const IS = `(?: (?:is|ist|lautet|est|es|e|no|nr|number)${WORD_END}|[は是为는])?[\\s:=#."'(-]{0,5}`;
// The "side gate" of "side gate code".
const KIND = `(?:(?:${EVERYDAY_PLACE}|${MEETING_WORD})(?<!place|house|gate) ){0,2}`;

/** A code's label, but not in "Pin Oak Drive" or "Rue du Pin". */
export const CODE_WORD = `(?!(?<=\\b(?:du|le|au)[ -])pin(?:,|$| \\d{1,2}\\b| \\d{5} [a-z]))${CODE_LABEL}(?! (?:${WORD} )?${STREET_ENDING})`;

// "1012 PW Amsterdam" is a Dutch postcode.
const PASSWORD_WORD = `(?!(?<=[,\\n] ?\\d{4} )pw [a-z'])${PASSWORD_LABEL}`;

const LABELLED = [
  // "Password for guests: tulip"
  `${KIND}${PASSWORD_WORD}(?: ${WORD}){1,4} ?[:=]\\s?${SYMBOL}+${BEFORE_PUNCTUATION}${MORE_DIGITS}`,
  // "Passcode 4471", or words up to the end of the clause.
  `${KIND}${PASSWORD_WORD}${IS}(?:${NUMBER}|(?:${SYMBOL}+${BEFORE_PUNCTUATION})?(?:(?! [-/] )[^\\n,;|()])*)`,
  // "PIN 4471" and "code for the gate is 4471".
  `${KIND}${CODE_WORD}(?:${IS}|(?: ${WORD}){1,5}${IS}(?!${NUMBERED_STREET})(?=[#*]?[a-z]{0,2}\\d))(?![,;|)])${NUMBER}`,
  // "Code: tulip"
  `${KIND}${CODE_WORD}(?: is | - | ?[:=]\\s?)${SYMBOL}+${BEFORE_PUNCTUATION}`,
  // "Gate 4471", but not "Karl Johans gate 22".
  `${KIND}${LOCK_LABEL}${IS}(?!${NUMBERED_STREET})(?=[a-z*]{0,2}\\d(?:[ -]?\\d){3})(?!\\d{1,3} \\d{4} )${NUMBER}`,
  // With five digits, "ID" is Idaho.
  `${KIND}${WORD_START}id${WORD_END}(?! \\d{5}(?:-\\d{4})?(?![ -]?\\d))(?: d[ae]${WORD_END}(?: ${WORD}){1,2})?${IS}(?![,;|)])${NUMBER}`,
  // "4471 is the door code"
  `\\b\\d{4,12} (?:is the |\\()${KIND}(?:${CODE_LABEL}|${PASSWORD_LABEL})`,
].map(source => new RegExp(source, 'g'));

const POSTCODE_LABELS = new RegExp(`${POSTCODE_LABEL}:? ?`, 'g');

export function withoutLabelledSecrets(text: string): string {
  return LABELLED.reduce(
    (rest, pattern) => cut(rest, pattern),
    cut(text, POSTCODE_LABELS, () => '')
  );
}
