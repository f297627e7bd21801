// Turns a word list into the source of a pattern for folded text.

import { fold, SPACED, UNSPACED } from '../folding';

export const WORD_START = `(?<![${SPACED}])`;
export const WORD_END = `(?![${SPACED}])`;

const IS_UNSPACED = new RegExp(`[${UNSPACED}]`);

function sourceOf(terms: string[]): string {
  return terms
    .join('|')
    .replace(/[.+?]/g, '\\$&')
    .replace(/ /g, '[ -]?')
    .replace(/\*/g, `[${SPACED}]{0,24}`);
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
  const spaced = terms.filter(term => !IS_UNSPACED.test(term));
  const words = spaced.filter(term => !term.startsWith('*'));
  const endings = spaced.flatMap(term =>
    term.startsWith('*') ? [term.slice(1)] : []
  );
  if (endings.length > 0) {
    words.push(`*(${endings.join('|')})`);
  }
  const whole = sourceOf(words).replace('(', '(?:');
  return `(?:${[`${WORD_START}(?:${whole})${WORD_END}`, ...unspaced].join('|')})`;
}
