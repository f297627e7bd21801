// Splits a location field into entries, such as Outlook separates with
// semicolons, and each entry into its clauses.

import { evidenceIn, type Evidence } from './evidence';
import { CUT, fold, LETTER } from './folding';
import { splitAtRoom, withFacilitiesAsRooms } from './rooms';

// No real field has this many, and each one costs time.
const MAX_CLAUSES = 80;
const MAX_ROOMS_IN_CLAUSE = 4;

export interface Clause {
  text: string;
  /** `room` and `cut` stand, without text, where something was taken out. */
  kind: Evidence | 'room' | 'cut';
  /** The separator before it, as written. Blank beside a room or a cut. */
  gap: string;
}

export interface Entry {
  clauses: Clause[];
  isBracketed: boolean;
}

// A full stop separates only after a word too long to be an abbreviation.
const SEPARATOR = new RegExp(
  ` ?(?:[\\n,;|•·()[\\]{}<>${CUT}]|(?<!\\bno):|(?<![^ ${CUT}])(?:-+|/+|@)(?![^ ${CUT}])|(?<=${LETTER}{6}|\\d{4}|\\d[a-z]{2}|[${CUT})])(?<!str)[.!?](?= \\D|$)) ?|$`,
  'g'
);
const LOOSE_ENDS = /^[ "*.!?&+/@-]+|(?<![ "*!?&+/@-])[ "*!?&+/@-]+$/g;

function clausesIn(written: string, gap: string, limit: number): Clause[] {
  const text = written.replace(LOOSE_ENDS, '');
  if (text === '' || limit <= 0) {
    return [];
  }
  const sides = splitAtRoom(text);
  if (!sides) {
    return [{ text, kind: evidenceIn(text), gap }];
  }
  const before = clausesIn(sides[0], gap, limit - 1);
  return [
    ...before,
    { text: '', kind: 'room', gap: before.length > 0 ? '' : gap },
    ...clausesIn(sides[1], '', limit - 1),
  ];
}

export function entriesIn(field: string): Entry[] {
  const text = withFacilitiesAsRooms(field);
  const entries: Entry[] = [];
  const outer: Entry[] = [];
  const startEntry = (): Entry => {
    const started = { clauses: [], isBracketed: outer.length > 0 };
    entries.push(started);
    return started;
  };
  let entry = startEntry();
  let gap = '';
  let read = 0;

  const separators = [...fold(text).matchAll(SEPARATOR)];
  for (const { 0: separator, index } of separators.slice(0, MAX_CLAUSES)) {
    const clauses = clausesIn(
      text.slice(read, index),
      gap,
      MAX_ROOMS_IN_CLAUSE
    );
    entry.clauses.push(...clauses);
    gap = clauses.length > 0 ? '' : gap;
    read = index + separator.length;

    if (separator.includes(CUT)) {
      entry.clauses.push({ text: '', kind: 'cut', gap });
      gap = '';
    } else if (/[([{<]/.test(separator)) {
      outer.push(entry);
      entry = startEntry();
    } else if (/[)\]}>]/.test(separator)) {
      entry = outer.pop() ?? entry;
      gap = '\n';
    } else if (/[;|]/.test(separator)) {
      entry = startEntry();
    } else {
      gap += text.slice(index, read);
    }
  }
  return entries.filter(({ clauses }) => clauses.length > 0);
}
