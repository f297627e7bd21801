// Turns a word list into the source of a pattern for folded text.

import { fold, SPACED, UNSPACED } from '../folding';

/** Not within a British postcode, such as "RM1 2PW", whose letters are no word. */
export const WORD_START = `(?<![${SPACED}\\d])(?![a-z]{1,2}\\d[a-z\\d]? ?\\d[a-z]{2}\\b)`;
export const WORD_END = `(?![${SPACED}])`;

const MORE_LETTERS = `[${SPACED}]{0,24}`;
const IS_UNSPACED = new RegExp(`[${UNSPACED}]`);

function sourceOf(term: string): string {
  return term
    .replace(/[.+?]/g, '\\$&')
    .replace(/ /g, '[ -]?')
    .replace('*', MORE_LETTERS);
}

// Hermes tries alternatives one by one, so they are grouped by first letter.
function alternatives(terms: string[]): string {
  const groups = new Map<string, string[]>();
  for (const term of terms) {
    const group = groups.get(term.charAt(0)) ?? [];
    groups.set(term.charAt(0), [...group, sourceOf(term.slice(1))]);
  }
  const sources = [...groups].map(
    ([first, rests]) => `${first}(?:${rests.join('|')})`
  );
  return sources.length > 0 ? `(?:${sources.join('|')})` : '(?!)';
}

/**
 * Terms are separated by commas or lines, and match whole words. A space also
 * matches a hyphen or nothing, and `*` is the rest of a compound or inflection.
 */
export function anyOf(list: string): string {
  const terms = fold(list)
    .split(/[,\n]/)
    .map(term => term.trim())
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);
  const unspaced = terms.filter(term => IS_UNSPACED.test(term));
  const endings = terms.filter(term => term.startsWith('*'));
  const words = terms.filter(
    term => !unspaced.includes(term) && !endings.includes(term)
  );
  const compounds =
    endings.length > 0
      ? `|${MORE_LETTERS}${alternatives(endings.map(term => term.slice(1)))}`
      : '';
  return `(?:${WORD_START}(?=[${SPACED}])(?:${alternatives(words)}${compounds})${WORD_END}|${alternatives(unspaced)})`;
}
