// Reduces a location field to the one place that it names, as it was written.

import { withoutAsides } from './asides';
import { withoutBareCodes } from './bareCodes';
import { chooseEntries, type Candidate } from './chooseEntries';
import { entriesIn } from './clauses';
import { withoutPhoneNumbers } from './phoneNumbers';
import { withoutLabelledSecrets } from './secrets';
import { shorten } from './tidyField';

/** How much is read of what is left once the links are out. */
const MAX_TEXT_LENGTH = 1000;
/** Anything longer is prose, and is not sent. */
const MAX_QUERY_LENGTH = 300;

// Labels go first, while each is still beside the secret that it announces.
const CLEANERS = [
  withoutLabelledSecrets,
  withoutPhoneNumbers,
  withoutBareCodes,
  withoutAsides,
];

export interface PlaceText {
  /** Safe to send to the geocoder. Empty when the field names no place. */
  query: string;
  /** Higher when the query is more surely an address. */
  sureness: number;
  /** Texts that, as a saved place's name, would settle where this is. */
  names: string[];
}

function textOf({ clauses, kept }: Candidate): string {
  return kept
    .map((clause, at) => {
      const isAsWritten =
        clauses[clauses.indexOf(clause) - 1] === kept[at - 1] &&
        /^ ?[^\n] ?$/.test(clause.gap);
      const gap = isAsWritten ? clause.gap : ', ';
      return at === 0 ? clause.text : gap + clause.text;
    })
    .join('');
}

/** Takes tidied text that has had its links taken out. */
export function placeTextOf(text: string): PlaceText {
  const entries = entriesIn(
    CLEANERS.reduce(
      (rest, clean) => clean(rest),
      shorten(text, MAX_TEXT_LENGTH)
    )
  );
  const chosen = chooseEntries(entries);
  const query = chosen.map(textOf).join(', ');
  const kept = chosen.flatMap(entry => entry.kept);
  // A written address outranks a saved "Starbucks", which may be another one.
  const name = kept.find(({ kind }) => kind === 'street') ?? kept[0];

  if (!name || query.length > MAX_QUERY_LENGTH) {
    const clauses = entries.flatMap(entry => entry.clauses);
    return { query: '', sureness: 0, names: clauses.map(each => each.text) };
  }
  const sureness = Math.max(...chosen.map(entry => entry.sureness));
  return { query, sureness, names: [query, name.text] };
}
