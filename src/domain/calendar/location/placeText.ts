// Reduces a location field to the one place that it names, as it was written.

import { withoutAsides } from './asides';
import { entriesIn, type Clause, type Entry } from './clauses';
import { hasPostcode } from './evidence';
import { fold, startsInLowerCase } from './folding';
import { withoutPhoneNumbers } from './phoneNumbers';
import { placeClausesOf } from './placeClauses';
import { withoutBareCodes, withoutLabelledSecrets } from './secrets';

/** Anything longer is prose, and is not sent. */
const MAX_QUERY_LENGTH = 300;

const SURENESS = { none: 0, name: 1, venue: 2, area: 3, street: 4 };

export interface PlaceText {
  /** Safe to send to the geocoder. Empty when the field names no place. */
  query: string;
  /** Higher when the query is more surely an address. */
  sureness: number;
  /** Texts that, as a saved place's name, would settle where this is. */
  names: string[];
}

interface Candidate extends Entry {
  kept: Clause[];
  sureness: number;
}

function surenessOf(kept: Clause[]): number {
  const kinds = kept.map(({ kind }) => kind);
  const hasNumber = kept.some(({ text }) => /\d/.test(fold(text)));
  if (kinds.includes('street') || (kept.length > 2 && hasNumber)) {
    return SURENESS.street;
  }
  if (kinds.includes('postcode') || (kept.length > 1 && hasNumber)) {
    return SURENESS.area;
  }
  if (kinds.includes('venue') || kept.length > 1) {
    return SURENESS.venue;
  }
  return kinds.includes('name') ? SURENESS.name : SURENESS.none;
}

function textOf({ clauses, kept }: Candidate): string {
  return kept
    .map((clause, at) => {
      const isUnbroken =
        clauses[clauses.indexOf(clause) - 1] === kept[at - 1] &&
        /^ ?[^\n] ?$/.test(clause.gap);
      return (at === 0 ? '' : isUnbroken ? clause.gap : ', ') + clause.text;
    })
    .join('');
}

// Beside a call, a code or a room, a bare name is more often a person, a room
// or a password than a venue. Outlook lists rooms as entries of their own.
function isDoubtfulName(best: Candidate, all: Candidate[]): boolean {
  const words = textOf(best).split(' ');
  return (
    best.isBracketed ||
    words.length < 2 ||
    [words[0], words.at(-1)].some(
      word => /^\d/.test(word ?? '') || startsInLowerCase(word ?? '')
    ) ||
    all.some(other => other !== best && !other.isBracketed)
  );
}

// "Field Museum (1400 S Lake Shore Dr)" and "12 High St; Oxford; OX1 4AP".
function withNeighbours(
  best: Candidate,
  all: Candidate[],
  isMixed: boolean
): Candidate[] {
  const at = all.indexOf(best);
  const least = isMixed ? SURENESS.venue : SURENESS.name;
  const before = all[at - 1];
  const isItsName =
    before !== undefined &&
    !before.isBracketed &&
    (best.isBracketed || best.sureness < SURENESS.street
      ? before.sureness >= least
      : !isMixed && before.sureness >= SURENESS.venue);
  const chosen = isItsName ? [before, best] : [best];

  const lacksTown = ({ kept }: Candidate): boolean =>
    kept.length === 1 && !kept.some(({ text }) => hasPostcode(text));
  let last = best;
  for (const next of all.slice(at + 1)) {
    const isTown =
      next.kept.some(({ kind }) => kind === 'postcode') ||
      (!isMixed &&
        !(next.isBracketed && best.sureness > SURENESS.venue) &&
        next.kept.length > 0 &&
        next.kept.every(
          ({ text }) => !/\d/.test(fold(text)) && !startsInLowerCase(text)
        ));
    if (!lacksTown(last) || !isTown || next.sureness === SURENESS.street) {
      break;
    }
    chosen.push(next);
    last = next;
  }
  return chosen;
}

/** Takes tidied text that has had its links taken out. */
export function placeTextOf(text: string): PlaceText {
  const cleaned = withoutAsides(
    withoutBareCodes(withoutPhoneNumbers(withoutLabelledSecrets(text)))
  );
  const all = entriesIn(cleaned).map(entry => {
    const kept = placeClausesOf(entry.clauses);
    return { ...entry, kept, sureness: surenessOf(kept) };
  });
  const clauses = all.flatMap(entry => entry.clauses);
  const isMixed = clauses.some(clause => clause.text === '');
  const sureness = Math.max(SURENESS.name, ...all.map(entry => entry.sureness));
  const best = all.find(entry => entry.sureness === sureness);

  if (
    best &&
    !(isMixed && sureness === SURENESS.name && isDoubtfulName(best, all))
  ) {
    const query = withNeighbours(best, all, isMixed).map(textOf).join(', ');
    // A written address outranks a saved "Starbucks", which may be another one.
    const name =
      best.kept.find(({ kind }) => kind === 'street') ?? best.kept[0];
    if (name && query.length <= MAX_QUERY_LENGTH) {
      return { query, sureness, names: [query, name.text] };
    }
  }
  const names = clauses.map(clause => clause.text).filter(Boolean);
  return { query: '', sureness: SURENESS.none, names };
}
