// Picks, within one entry of a location field, the clauses that make up a place.

import type { Clause } from './clauses';
import { hasPostcode } from './evidence';
import { fold, startsInLowerCase } from './folding';

const MAX_WORDS_IN_NAME = 8;
const MAX_WORDS_IN_TOWN = 4;

const STATE = /^[A-Z]{2}(?:$| \d{5})/;
const HOUSE_NUMBER = /^(?:no\.? ?|#)?\d{1,3}\D?$/i;

interface Setting {
  previous: Clause | undefined;
  next: Clause | undefined;
  kept: Clause[];
}

const gapBefore = (clause?: Clause): string => fold(clause?.gap ?? '');
const followsColon = (clause?: Clause): boolean =>
  gapBefore(clause).includes(':');
const followsBreak = (clause: Clause): boolean =>
  /[,\n]/.test(gapBefore(clause));
const isRemoved = (clause?: Clause): boolean => clause?.text === '';
const wordCount = ({ text }: Clause): number => text.split(' ').length;
const isLowerCase = ({ text }: Clause): boolean =>
  startsInLowerCase(text) && text === text.toLowerCase();

// A number that is neither the house's nor the first postcode may be a code.
function hasStrayNumber(clause: Clause, { previous, kept }: Setting): boolean {
  const digits = /\d(?: ?\d){3,}/.exec(fold(clause.text))?.[0];
  return (
    digits !== undefined &&
    (previous !== kept.at(-1) ||
      kept.some(({ text }) => hasPostcode(text)) ||
      (clause.text.length === 4 && !gapBefore(clause).includes(',')))
  );
}

function keepsDetail(clause: Clause, setting: Setting): boolean {
  const { previous, next, kept } = setting;
  if (followsColon(clause) || (isRemoved(previous) && clause.gap === '')) {
    return false;
  }
  if (kept.length > 0) {
    return !isRemoved(previous) && !hasStrayNumber(clause, setting);
  }
  // "12, rue de Rivoli"
  return (
    HOUSE_NUMBER.test(clause.text) &&
    next?.kind === 'venue' &&
    followsBreak(next)
  );
}

function keepsTown(clause: Clause, last: Clause, setting: Setting): boolean {
  const { previous, next, kept } = setting;
  const isNote =
    wordCount(clause) > MAX_WORDS_IN_TOWN ||
    (wordCount(clause) > 1 && isLowerCase(clause) && /[A-Z]/.test(last.text));
  if (isNote || hasStrayNumber(clause, setting)) {
    return false;
  }
  const isComplete = hasPostcode(last.text);
  if (!isComplete && (last.kind !== 'name' || kept.length === 1)) {
    return !isRemoved(previous) || followsBreak(clause);
  }
  return (
    previous === last &&
    !(isRemoved(next) && next?.gap === '') &&
    (!isComplete || followsBreak(clause))
  );
}

function keepsName(clause: Clause, setting: Setting): boolean {
  const { previous, next, kept } = setting;
  const runsOnFromCut = previous?.kind === 'cut' && clause.gap === '';
  const runsIntoCut = next?.kind === 'cut' && next.gap === '';
  // Around a colon are a label and its value, in whatever language.
  if (runsOnFromCut || followsColon(clause) || followsColon(next)) {
    return false;
  }
  const last = kept.at(-1);
  if (last) {
    return keepsTown(clause, last, setting);
  }
  const followsDroppedName = previous?.kind === 'name' && clause.gap === ', ';
  return (
    !runsIntoCut &&
    !followsDroppedName &&
    wordCount(clause) <= MAX_WORDS_IN_NAME
  );
}

// Not "Room: Hyde Park", nor the rest of a note such as "enter by the park".
function keepsVenue(clause: Clause, { previous, kept }: Setting): boolean {
  if (!isRemoved(previous) || gapBefore(clause).includes(',')) {
    return true;
  }
  return !(
    (previous?.kind === 'room' && followsColon(clause)) ||
    kept.some(({ kind }) => kind === 'street' || kind === 'postcode') ||
    isLowerCase(clause)
  );
}

// What follows shows that these are names: "Mobile, AL", "In der Au 3, 61440 …".
function keepsPlainWords({ text }: Clause, { next }: Setting): boolean {
  return (
    next?.gap === ', ' &&
    (STATE.test(next.text) ||
      (next.kind === 'postcode' && / \d{1,3}$/.test(text)))
  );
}

// "…, parking is off 5th Ave" mentions a street, but not the one to go to.
function isSentenceAfterStreet(clause: Clause, { kept }: Setting): boolean {
  return (
    clause.kind === 'street' &&
    /^[A-Za-z]+(?: [a-z]+){2} |^[a-z]+ [a-z]+ \d{4}/.test(clause.text) &&
    kept.some(({ kind, text }) => kind === 'street' && /[A-Z]/.test(text))
  );
}

function keeps(clause: Clause, setting: Setting): boolean {
  if (isSentenceAfterStreet(clause, setting)) {
    return false;
  }
  switch (clause.kind) {
    case 'street':
    case 'postcode':
      return true;
    case 'venue':
      return keepsVenue(clause, setting);
    case 'name':
      return keepsName(clause, setting);
    case 'detail':
      return keepsDetail(clause, setting);
    case 'nothing':
      return keepsPlainWords(clause, setting);
    case 'room':
    case 'cut':
      return false;
  }
}

export function placeClausesOf(clauses: Clause[]): Clause[] {
  const kept: Clause[] = [];
  clauses.forEach((clause, at) => {
    const setting = { previous: clauses[at - 1], next: clauses[at + 1], kept };
    if (keeps(clause, setting)) {
      kept.push(clause);
    }
  });
  // Before the street, a bare name beside a room or a code may belong to that,
  // and the address does without it.
  const street = clauses.findIndex(({ kind }) => kind === 'street');
  const leading = clauses.slice(0, Math.max(0, street));
  return leading.some(isRemoved)
    ? kept.filter(clause => clause.kind !== 'name' || !leading.includes(clause))
    : kept;
}
