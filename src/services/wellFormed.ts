// Text that was cut to length can end in half an emoji. URL, UTF-8 and native
// JSON coders all refuse that, so it is mended before it reaches one.

// Babel rewrites \p{Surrogate} into a pattern that also takes the letter before.
const PAIR_OR_HALF = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

export function wellFormed(text: string): string {
  return text.replace(PAIR_OR_HALF, '$1');
}
