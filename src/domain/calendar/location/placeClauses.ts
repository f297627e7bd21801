// Picks, within one entry of a location field, the clauses that make up a place.

import type { Clause } from './clauses';
import { hasPostcode, isAddress } from './evidence';
import { fold, startsInLowerCase } from './folding';

const MAX_WORDS_IN_NAME = 8;
const MAX_WORDS_IN_TOWN = 4;

interface Setting {
  previous: Clause | undefined;
  next: Clause | undefined;
  kept: Clause[];
}

const hasColon = (clause?: Clause): boolean => /[:：]/.test(clause?.gap ?? '');
const isRemoved = (clause?: Clause): boolean =>
  clause?.kind === 'cut' || clause?.kind === 'room';
const hasLongNumber = ({ text }: Clause): boolean =>
  /\d(?: ?\d){3}/.test(fold(text));

// A number that is neither the house's nor the first postcode may be a code.
function isStrayNumber(clause: Clause, { previous, kept }: Setting): boolean {
  return (
    hasLongNumber(clause) &&
    (previous !== kept.at(-1) || kept.some(({ text }) => hasPostcode(text)))
  );
}

function keepsDetail(clause: Clause, setting: Setting): boolean {
  const { previous, next, kept } = setting;
  if (hasColon(clause) || (previous?.kind === 'cut' && clause.gap === '')) {
    return false;
  }
  return kept.length > 0
    ? !isRemoved(previous) && !isStrayNumber(clause, setting)
    : // "12, rue de Rivoli"
      /^\d{1,3}\D?$/.test(clause.text) &&
        next?.kind === 'venue' &&
        next.gap.includes(',');
}

function keepsName(clause: Clause, setting: Setting): boolean {
  const { previous, next, kept } = setting;
  const wordCount = clause.text.split(' ').length;
  const runsOnFromCut = previous?.kind === 'cut' && clause.gap === '';
  const runsIntoCut = next?.kind === 'cut' && next.gap === '';
  if (runsOnFromCut || hasColon(clause) || hasColon(next)) {
    return false;
  }
  const last = kept.at(-1);
  if (!last) {
    return !runsIntoCut && wordCount <= MAX_WORDS_IN_NAME;
  }

  const isNote =
    wordCount > MAX_WORDS_IN_TOWN ||
    (startsInLowerCase(clause.text) &&
      clause.text === clause.text.toLowerCase() &&
      last.text !== last.text.toLowerCase() &&
      wordCount > 1);
  if (
    isNote ||
    (hasLongNumber(clause) && kept.some(({ text }) => hasPostcode(text)))
  ) {
    return false;
  }
  const needsTown =
    !hasPostcode(last.text) && (last.kind !== 'name' || kept.length === 1);
  if (needsTown) {
    return previous?.kind !== 'cut' || /[,\n]/.test(clause.gap);
  }
  const isAfterthought =
    hasPostcode(last.text) && !/[,\n]/.test(fold(clause.gap));
  return previous === last && !runsIntoCut && !isAfterthought;
}

function keeps(clause: Clause, setting: Setting): boolean {
  const { previous, kept } = setting;
  switch (clause.kind) {
    case 'street':
    case 'postcode':
      return true;
    case 'venue': {
      // "Room: Hyde Park", or what is left of a note after the address.
      const isRoomName = previous?.kind === 'room' && hasColon(clause);
      const isLeftOver =
        isRemoved(previous) &&
        !clause.gap.includes(',') &&
        (kept.some(({ kind }) => isAddress(kind)) ||
          (clause.text === clause.text.toLowerCase() &&
            startsInLowerCase(clause.text)));
      return !isRoomName && !isLeftOver;
    }
    case 'name':
      return keepsName(clause, setting);
    case 'detail':
      return keepsDetail(clause, setting);
    default:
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
