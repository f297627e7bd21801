// Finds the records that differ between the saved state and the next one.

import { metresBetween } from '../domain/geo';
import type { State } from '../domain/state';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  DELETED,
  SINGLE_NAMES,
  type Entries,
} from './format';

const WORTH_SAVING_M = 200;

/** A fix from much the same spot is saved only along with some other change. */
function isSameSpot(saved: State, next: State): boolean {
  return (
    saved.whereabouts !== null &&
    next.whereabouts !== null &&
    metresBetween(saved.whereabouts.trusted, next.whereabouts.trusted) <=
      WORTH_SAVING_M
  );
}

export function changedEntries(saved: State, next: State): Entries {
  const entries: Entries = {};
  for (const name of SINGLE_NAMES) {
    if (saved[name] !== next[name]) entries[name] = JSON.stringify(next[name]);
  }
  for (const name of COLLECTION_NAMES) {
    if (saved[name] === next[name]) continue;
    const { prefix } = COLLECTIONS[name];
    const before = new Set<{ id: string }>(saved[name].values());
    const after = new Set<{ id: string }>(next[name].values());
    for (const record of before) {
      if (!after.has(record)) entries[prefix + record.id] = DELETED;
    }
    for (const record of after) {
      if (!before.has(record)) {
        entries[prefix + record.id] = JSON.stringify(record);
      }
    }
  }
  const isOnlyAFix = Object.keys(entries).every(key => key === 'whereabouts');
  return isOnlyAFix && isSameSpot(saved, next) ? {} : entries;
}
