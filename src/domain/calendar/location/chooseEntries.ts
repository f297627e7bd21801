// Chooses, among a location field's entries, the one that is most surely the
// place, with any neighbours that hold its name or its town.

import type { Clause, Entry } from './clauses';
import { hasPostcode } from './evidence';
import { fold, startsInLowerCase } from './folding';
import { placeClausesOf } from './placeClauses';

const SURENESS = { none: 0, name: 1, venue: 2, area: 3, street: 4 };

export interface Candidate extends Entry {
  kept: Clause[];
  sureness: number;
}

const hasNumber = ({ text }: Clause): boolean => /\d/.test(fold(text));
const has = (clauses: Clause[], wanted: Clause['kind']): boolean =>
  clauses.some(({ kind }) => kind === wanted);

function surenessOf(kept: Clause[]): number {
  const isNumbered = kept.some(hasNumber);
  if (has(kept, 'street') || (kept.length > 2 && isNumbered)) {
    return SURENESS.street;
  }
  if (has(kept, 'postcode') || (kept.length > 1 && isNumbered)) {
    return SURENESS.area;
  }
  if (has(kept, 'venue') || kept.length > 1) {
    return SURENESS.venue;
  }
  return has(kept, 'name') ? SURENESS.name : SURENESS.none;
}

// Beside a call, a code or a room, a bare name is more often a person, a
// password or that room than a venue. "Space Needle or Zoom" is believed, and
// so is "Tate Modern, Level 2". Outlook lists rooms as entries of their own.
function isBelievableName(best: Candidate, all: Candidate[]): boolean {
  const words = best.kept.flatMap(({ text }) => text.split(' '));
  const isTitle =
    words.length > 1 &&
    !best.kept.some(hasNumber) &&
    ![words[0], words.at(-1)].some(word => startsInLowerCase(word ?? ''));
  const standsAlone = all.every(
    other =>
      other === best || (other.isBracketed && !has(other.clauses, 'room'))
  );
  const namesRoom =
    has(best.clauses, 'room') &&
    best.clauses.some(({ gap }) => /[^, \n]/.test(fold(gap)));
  return isTitle && standsAlone && !namesRoom;
}

function lacksTown({ kept }: Candidate): boolean {
  return kept.length === 1 && !kept.some(({ text }) => hasPostcode(text));
}

function couldBeTown({ kept }: Candidate): boolean {
  return (
    kept.length > 0 &&
    !kept.some(clause => hasNumber(clause) || startsInLowerCase(clause.text))
  );
}

// "12 High St; Oxford; OX1 4AP" and "Starbucks (Shoreditch)".
function townAfter(
  best: Candidate,
  later: Candidate[],
  isMixed: boolean
): Candidate[] {
  const town: Candidate[] = [];
  for (const next of later) {
    const isNote = next.isBracketed && best.sureness > SURENESS.venue;
    const fits =
      has(next.kept, 'postcode') || (!isMixed && !isNote && couldBeTown(next));
    if (!fits || has(next.kept, 'street') || !lacksTown(town.at(-1) ?? best)) {
      break;
    }
    town.push(next);
  }
  return town;
}

// "Field Museum (1400 S Lake Shore Dr)".
function isNameOf(
  best: Candidate,
  before: Candidate,
  isMixed: boolean
): boolean {
  const isVenue = before.sureness >= SURENESS.venue;
  const needsName = best.isBracketed || best.sureness < SURENESS.street;
  return (
    !before.isBracketed &&
    before.sureness >= SURENESS.name &&
    (isMixed ? isVenue && needsName : isVenue || needsName)
  );
}

/** In the order written. Empty when no entry is a place. */
export function chooseEntries(entries: Entry[]): Candidate[] {
  const all = entries.map(entry => {
    const kept = placeClausesOf(entry.clauses);
    return { ...entry, kept, sureness: surenessOf(kept) };
  });
  const isMixed = all.some(
    ({ clauses }) => has(clauses, 'cut') || has(clauses, 'room')
  );
  const highest = Math.max(SURENESS.name, ...all.map(entry => entry.sureness));
  const at = all.findIndex(entry => entry.sureness === highest);
  const [before, best] = [all[at - 1], all[at]];
  if (
    !best ||
    (isMixed && highest === SURENESS.name && !isBelievableName(best, all))
  ) {
    return [];
  }
  return [
    ...(before && isNameOf(best, before, isMixed) ? [before] : []),
    best,
    ...townAfter(best, all.slice(at + 1), isMixed),
  ];
}
