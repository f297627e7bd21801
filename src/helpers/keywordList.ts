// Reads a list of keywords as people type or paste it.

import { foldText } from '../domain/foldText';

// Commas and semicolons of Latin, CJK and Arabic keyboards, and line ends.
const SEPARATORS = /[,;，；、､،؛\r\n]/;

/** Without blanks or repeats. Of two spellings of one keyword, the first stays. */
export function readKeywords(text: string): string[] {
  const keywords = new Map<string, string>();
  for (const typed of text.split(SEPARATORS)) {
    const folded = foldText(typed);
    if (folded !== '' && !keywords.has(folded)) {
      keywords.set(folded, typed.replace(/\s+/g, ' ').trim());
    }
  }
  return [...keywords.values()];
}
