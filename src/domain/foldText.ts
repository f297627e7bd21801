// Makes two spellings of the same text compare equal.

/** Ignores case, spacing and full-width forms. */
export function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}
