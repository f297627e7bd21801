// Patterns are matched against a folded copy of the text, which has the same
// length, so that whatever they leave alone stays as the user wrote it.

/** Stands where something private or irrelevant was taken out. */
export const CUT = '\uFFFC';

/** The letters of scripts that put spaces between words, for a regex class. */
export const SPACED = 'a-z\u00DF-\u024F\u0370-\u05F2\u0620-\u0DFF\u10A0-\u10FF';

/** Thai, Japanese, Chinese and Korean, where words run together. */
export const UNSPACED = '\u0E00-\u0EFF\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF';

export const LETTER = `[${SPACED}${UNSPACED}]`;

// Accented Latin and Greek, and the full-width forms.
const DECOMPOSABLE = /[\u00C0-\u024F\u0386-\u03CE\u1E00-\u1EFF\uFF01-\uFF5E]/g;

// Arabic, Persian, Devanagari, Bengali, Gujarati, Tamil and Thai.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xae6, 0xbe6, 0xe50];

const LOOKALIKES = {
  '-': '‐‑‒–—―−﹣',
  "'": '‘’′´ʼ',
  '"': '“”„″«»「」',
  ',': '،、',
  ';': '؛。',
  '(': '【〔',
  ')': '】〕',
  '°': 'º˚',
  i: 'ı',
  σ: 'ς',
};

const PLAIN_FORMS = new Map([
  ...Object.entries(LOOKALIKES).flatMap(([plain, forms]) =>
    [...forms].map(form => [form, plain] as const)
  ),
  ...ZEROS.flatMap(zero =>
    [...'0123456789'].map(
      (digit, value) => [String.fromCharCode(zero + value), digit] as const
    )
  ),
]);
const HAS_PLAIN_FORM = new RegExp(`[${[...PLAIN_FORMS.keys()].join('')}]`, 'g');

// On a phone each `normalize` is a call into the system, so ask only once.
const baseLetters = new Map<string, string>();

function baseOf(letter: string): string {
  const base = baseLetters.get(letter) ?? letter.normalize('NFKD').charAt(0);
  baseLetters.set(letter, base);
  return base;
}

/** Lower case, no accents, and plain digits and punctuation. */
export function fold(text: string): string {
  return (
    text
      .replace(DECOMPOSABLE, baseOf)
      .toLowerCase()
      .replace(HAS_PLAIN_FORM, form => PLAIN_FORMS.get(form) ?? form)
      // Japanese keyboards give the long-vowel mark for a hyphen.
      .replace(/(?<=\d)[ーｰ](?=\d)/g, '-')
  );
}

/** Replaces each match of a global pattern. Null leaves that match alone. */
export function cut(
  text: string,
  pattern: RegExp,
  replace: (start: number, end: number, folded: string) => string | null = () =>
    CUT
): string {
  const folded = fold(text);
  let result = '';
  let copied = 0;
  for (const { 0: match, index } of folded.matchAll(pattern)) {
    const replacement = replace(index, index + match.length, folded);
    if (replacement !== null) {
      result += text.slice(copied, index) + replacement;
      copied = index + match.length;
    }
  }
  return result + text.slice(copied);
}

/** False in scripts that have no capitals. */
export function startsInLowerCase(text: string): boolean {
  return text.charAt(0) !== text.charAt(0).toUpperCase();
}
