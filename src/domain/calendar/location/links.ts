// Takes links and e-mail addresses out of a location field.

import { NUMBERED_STREET } from './evidence';
import { CUT, cut, SPACED } from './folding';

/** Fails at a separator that has an address hard up against it. */
export const UNLESS_ADDRESS_FOLLOWS = `(?![,;|]${NUMBERED_STREET})`;

/** Leaves the punctuation after a link or code to the text around it. */
export const BEFORE_PUNCTUATION = '(?<![,;|.)\\]])';

const SCHEME =
  '[a-z][a-z\\d+.-]{0,30}://|(?:geo|google\\.navigation|maps|mailto|sips?|h323|callto|skype|facetime(?:-audio)?|msteams|zoommtg|spotify):(?! )|///';
const HOST = '(?:[a-z\\d_-]{1,63}\\.){1,8}';
// "St.Louis" and "Av.de Mayo" are missing a space, and are not hosts.
const ABBREVIATION = '(?:st|ste|av|avda|ave|bd|rd|dr|mt|pl|ul|jl|no|[a-z])\\.';
const BARE_LINK = [
  'www\\.',
  `${HOST}[a-z]{2,24}(?::\\d+)?[/?]`,
  `(?!${ABBREVIATION}[a-z]+(?![a-z.]))${HOST}(?:com|org|net|edu|gov|info|biz|app|dev|live|online|video|link|chat|[a-z]{2})(?![${SPACED}\\d])`,
  '\\d{1,3}(?:\\.\\d{1,3}){3}(?![\\d.])',
].join('|');
const PLACE_FOLLOWS = '[;|](?:\\d{1,4}|[a-z]+),? [a-z]';
// A map link typed by hand may have a space between its two coordinates.
const REST = `(?:, (?=-?\\d+\\.\\d{3})|(?!${PLACE_FOLLOWS})${UNLESS_ADDRESS_FOLLOWS}[^\\s<>])*`;

const LINK = new RegExp(
  `(?:(?<![a-z])(?:${SCHEME})|(?<![${SPACED}\\d@._-])(?![\\w.+-]{1,64}@)(?:${BARE_LINK}))${REST}${BEFORE_PUNCTUATION}`,
  'g'
);
const MAILBOX = `[${SPACED}\\d._%+'-]`;
const EMAIL = new RegExp(
  `(?<!${MAILBOX})${MAILBOX}+(?:@| ?[[(]at[\\])] ?)[${SPACED}\\d-]+(?:(?:\\.| ?[[(]dot[\\])] ?)[${SPACED}\\d-]+)+`,
  'g'
);

// What is left of "Sam Lee <sam@example.org>".
const DISPLAY_NAME = new RegExp(
  `(?<=^|[\\n,;|])[^\\n,;|\\d<]{1,60}<\\n?${CUT}>`,
  'g'
);
// A name beside a map link, even a short one, is surely a place.
const LEADS_TO_MAP = /^[^?]*\bmaps?\b/;

export function withoutLinks(text: string): { text: string; links: string[] } {
  const links: string[] = [];
  const rest = cut(text, LINK, (start, end, folded) => {
    links.push(text.slice(start, end));
    // A name often comes before its link, and a passcode after it.
    return LEADS_TO_MAP.test(folded.slice(start, end)) ? '\n' : `\n${CUT}`;
  });
  return { text: cut(cut(rest, EMAIL), DISPLAY_NAME), links };
}
