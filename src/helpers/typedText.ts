// Reads a number as people type it, in any script's digits.

import { foldText } from '../domain/foldText';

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
