// Finds the user's important-meeting keywords in event titles.

import { foldText } from '../foldText';

/** These scripts put no spaces between words, so each character stands alone. */
const UNSPACED = /[\u0e01-\u0e30\u3040-\u30ff\u3400-\u9fff]/g;
const NOT_A_WORD = /[^\p{L}\p{N}\p{M}]+/gu;

function spacedWords(text: string): string {
  return ` ${foldText(text).replace(UNSPACED, ' $& ')} `.replace(
    NOT_A_WORD,
    ' '
  );
}

/** Matches whole words in any case. A keyword of symbols alone matches anywhere. */
export function keywordMatcher(keywords: string[]): (title: string) => boolean {
  const phrases = keywords.map(spacedWords);
  const symbols = keywords.filter((_, index) => phrases[index] === ' ');
  return title => {
    if (keywords.length === 0) return false;
    const words = spacedWords(title);
    return (
      phrases.some(phrase => phrase !== ' ' && words.includes(phrase)) ||
      symbols.some(symbol => title.includes(symbol))
    );
  };
}
