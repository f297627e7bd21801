// Says why some text is not a #RRGGBB colour, and how to put it right.

const DIGIT_COUNT = 6;

/** For text that `hexSchema` has refused. */
export function hexProblem(typed: string): string {
  const text = typed.trim();
  const digits = text.replace(/^#/, '');
  const stray = [...digits].find(character => !/[\da-f]/i.test(character));

  if (digits === '') {
    return 'Type # and six characters from 0–9 and A–F.';
  }
  if (stray === '#') {
    return 'Use one #, at the start.';
  }
  if (stray !== undefined) {
    return /[\s\u200B-\u200F\u202A-\u202E\u2060-\u2069]/.test(stray)
      ? 'Take out the space or invisible character.'
      : `“${stray}” can't be used. After the #, use only 0–9 and A–F.`;
  }
  if (digits.length === DIGIT_COUNT) {
    return `Start with #, as in #${digits}.`;
  }
  if (digits.length === DIGIT_COUNT / 2) {
    return `Write a short colour in full: #${digits.replace(/./g, '$&$&')}.`;
  }
  return `Use six characters after the #. This has ${digits.length}.`;
}
