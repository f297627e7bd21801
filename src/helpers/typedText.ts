// Reads text as people type it: any case, accents, and other scripts' digits.

/** For matching only: lower case, without accents or extra spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

// Arabic and Persian keypads. Each run of digits starts at a multiple of 16.
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Null when blank. NaN, which every schema refuses, unless a whole number. */
export function readWholeNumber(text: string): number | null {
  const digits = foldText(text).replace(EASTERN_DIGITS, digit =>
    String(digit.charCodeAt(0) % 16)
  );
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
