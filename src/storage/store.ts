// Keeps the state and the history on the device. Each save is one atomic write.
// Calls must not overlap, as the storage library does not promise their order.

import type { TripResult } from '../domain/records/result';
import { EMPTY_STATE, type State } from '../domain/state';
import type { StorageService } from '../services/storage/types';
import { changedEntries } from './changes';
import {
  DELETED,
  FORMAT_KEY,
  FORMAT_VERSION,
  SET_ASIDE_PREFIX,
  type Entries,
} from './format';
import {
  lastPageKey,
  pagesWith,
  pagesWithout,
  readPages,
  type Pages,
} from './historyPages';
import { loadEssentials, loadRemainder } from './load';
import { createReader, type Reader } from './reader';

interface Store {
  /** Calls `onEssentials` as soon as there is enough to show the countdown. */
  load(onEssentials: (state: State) => void): Promise<State>;
  /** Returns the state as saved: its finished trips are in the history. */
  save(state: State, deletedResultId?: string): Promise<State>;
  loadHistory(): Promise<void>;
  /** Latest first. Null until loaded; the same array until it changes. */
  history(): TripResult[] | null;
}

export function createStore(storage: StorageService): Store {
  let saved = EMPTY_STATE;
  let keys = new Set<string>();
  let unreadable: Entries = {};
  const pages: Pages = new Map();
  let hasAllPages = false;
  let sorted: TripResult[] | null = null;

  async function read<T>(task: (reader: Reader) => Promise<T>): Promise<T> {
    const reader = createReader(storage);
    const value = await task(reader);
    Object.assign(unreadable, reader.unreadable);
    return value;
  }

  function keep(changed: Pages): void {
    changed.forEach((rows, key) => pages.set(key, rows));
    if (changed.size > 0) sorted = null;
  }

  async function fetchPages(wanted: Iterable<string>): Promise<void> {
    const missing = [...wanted].filter(key => !pages.has(key));
    keep(await read(reader => readPages(reader, missing)));
  }

  async function changedPages(
    state: State,
    deletedId?: string
  ): Promise<Pages> {
    const changed: Pages = deletedId
      ? pagesWithout(pages, deletedId)
      : new Map<string, TripResult[]>();
    if (state.finished.length === 0) return changed;
    const lastKey = lastPageKey(keys);
    await fetchPages([lastKey]);
    const lastPage = changed.get(lastKey) ?? pages.get(lastKey) ?? [];
    return new Map([
      ...changed,
      ...pagesWith(lastKey, lastPage, state.finished),
    ]);
  }

  /** Moves each unreadable record to a key of its own, which nothing overwrites. */
  function setAsideEntries(): Entries {
    const entries: Entries = {};
    for (const [key, text] of Object.entries(unreadable)) {
      let copy = 1;
      while (keys.has(`${SET_ASIDE_PREFIX}${copy}:${key}`)) copy++;
      entries[`${SET_ASIDE_PREFIX}${copy}:${key}`] = text;
      entries[key] = DELETED;
    }
    return entries;
  }

  async function write(changes: Entries): Promise<void> {
    const format = JSON.stringify({ version: FORMAT_VERSION });
    const entries: Entries = { ...changes, [FORMAT_KEY]: format };
    const written = Object.keys(entries);
    await storage.setMany(entries);
    written.forEach(key => keys.add(key));
    const deleted = written.filter(key => entries[key] === DELETED);
    if (deleted.length === 0) return;
    deleted.forEach(key => keys.delete(key));
    // They already read as deleted, so failing to tidy up loses nothing.
    await storage.removeMany(deleted).catch(() => undefined);
  }

  return {
    async load(onEssentials) {
      const stored = await storage.getAllKeys();
      const essentials = await read(reader => loadEssentials(reader, stored));
      onEssentials(essentials);
      saved = await read(reader => loadRemainder(reader, stored, essentials));
      keys = new Set(stored);
      return saved;
    },

    async save(state, deletedResultId) {
      const changed = await changedPages(state, deletedResultId);
      const next: State = {
        ...state,
        finished: EMPTY_STATE.finished,
        setAside: state.setAside + Object.keys(unreadable).length,
      };
      const entries = { ...setAsideEntries(), ...changedEntries(saved, next) };
      // A page with one bad row is set aside whole, and its good rows written back.
      for (const key of [...Object.keys(unreadable), ...changed.keys()]) {
        const rows = changed.get(key) ?? pages.get(key);
        if (rows) entries[key] = JSON.stringify(rows);
      }
      if (Object.keys(entries).length === 0) return next;
      await write(entries);
      saved = next;
      unreadable = {};
      keep(changed);
      return next;
    },

    async loadHistory() {
      await fetchPages(keys);
      hasAllPages = true;
    },

    history() {
      if (!hasAllPages) return null;
      sorted ??= [...pages.values()]
        .flat()
        .sort((a, b) => b.arriveBy - a.arriveBy);
      return sorted;
    },
  };
}
