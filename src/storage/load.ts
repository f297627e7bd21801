// Loads the state in two steps, so that the countdown shows before the records
// that grow with the years are read.

import type * as z from 'zod';
import {
  EMPTY_STATE,
  inQueueOrder,
  withRecords,
  type State,
} from '../domain/state';
import {
  COLLECTIONS,
  FORMAT_KEY,
  FORMAT_VERSION,
  formatSchema,
  NewerFormatError,
  SINGLE_NAMES,
  SINGLES,
  type Collection,
} from './format';
import type { Reader } from './reader';

async function readRecords<T>(
  reader: Reader,
  { prefix, schema }: Collection<T>,
  keys: string[]
): Promise<T[]> {
  const own = keys.filter(key => key.startsWith(prefix));
  await reader.fetch(own);
  return own.flatMap(key => reader.parse(key, schema) ?? []);
}

/** Everything but the lookups and the places that no trip or template uses. */
export async function loadEssentials(
  reader: Reader,
  keys: string[]
): Promise<State> {
  await reader.fetch([FORMAT_KEY, ...SINGLE_NAMES]);
  const format = reader.parse(FORMAT_KEY, formatSchema);
  if (format && format.version > FORMAT_VERSION) throw new NewerFormatError();

  const singles: Partial<State> = Object.fromEntries(
    SINGLE_NAMES.map(name => {
      const schema: z.ZodType = SINGLES[name];
      return [name, reader.parse(name, schema) ?? EMPTY_STATE[name]];
    })
  );
  const [trips, lines, templates] = await Promise.all([
    readRecords(reader, COLLECTIONS.trips, keys),
    readRecords(reader, COLLECTIONS.lines, keys),
    readRecords(reader, COLLECTIONS.templates, keys),
  ]);
  const placeKeys = [...trips, ...templates].flatMap(({ placeId }) =>
    placeId === null ? [] : COLLECTIONS.places.prefix + placeId
  );
  const places = await readRecords(reader, COLLECTIONS.places, [
    ...new Set(placeKeys),
  ]);
  return {
    ...EMPTY_STATE,
    ...singles,
    trips: inQueueOrder(trips),
    lines: withRecords(EMPTY_STATE.lines, lines),
    templates: withRecords(EMPTY_STATE.templates, templates),
    places: withRecords(EMPTY_STATE.places, places),
  };
}

export async function loadRemainder(
  reader: Reader,
  keys: string[],
  state: State
): Promise<State> {
  const [places, lookups] = await Promise.all([
    readRecords(reader, COLLECTIONS.places, keys),
    readRecords(reader, COLLECTIONS.lookups, keys),
  ]);
  return {
    ...state,
    places: withRecords(state.places, places),
    lookups: withRecords(state.lookups, lookups),
  };
}
