// Text that was cut to length can end in half an emoji. URL, UTF-8 and native
// JSON coders all refuse that, so it is mended before it reaches one.

export function wellFormed(text: string): string {
  return text.replace(/\p{Surrogate}/gu, '');
}
