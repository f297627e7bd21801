// The history, in numbered pages. Finishing a trip touches the last page only,
// and launch and refresh touch none.

import * as z from 'zod';
import { resultSchema, type TripResult } from '../domain/records/result';
import { HISTORY_PREFIX } from './format';
import type { Reader } from './reader';

const PAGE_ROWS = 100;
const PAGES_PER_READ = 10;

const pageSchema = z.array(z.unknown());

export type Pages = Map<string, TripResult[]>;

function pageKeys(keys: Iterable<string>): string[] {
  return [...keys].filter(key => key.startsWith(HISTORY_PREFIX));
}

function numberOf(pageKey: string): number {
  return Number(pageKey.slice(HISTORY_PREFIX.length));
}

export function lastPageKey(keys: Iterable<string>): string {
  return HISTORY_PREFIX + Math.max(0, ...pageKeys(keys).map(numberOf));
}

/** A few pages at a time, so that the screen stays responsive in between. */
export async function readPages(
  reader: Reader,
  keys: Iterable<string>
): Promise<Pages> {
  const pages: Pages = new Map();
  const wanted = pageKeys(keys);
  for (let start = 0; start < wanted.length; start += PAGES_PER_READ) {
    const batch = wanted.slice(start, start + PAGES_PER_READ);
    await reader.fetch(batch);
    for (const key of batch) {
      const rows = reader.parse(key, pageSchema) ?? [];
      const results = rows.flatMap(
        row => resultSchema.safeParse(row).data ?? []
      );
      if (results.length < rows.length) {
        reader.unreadable[key] = JSON.stringify(rows);
      }
      pages.set(key, results);
    }
  }
  return pages;
}

/** The pages that change when results are added after the last one. */
export function pagesWith(
  lastKey: string,
  lastPage: TripResult[],
  added: readonly TripResult[]
): Pages {
  // A write that was reported as failed may have gone through after all.
  const ids = new Set(added.map(result => result.tripId));
  const rows = [...lastPage.filter(({ tripId }) => !ids.has(tripId)), ...added];
  const pages: Pages = new Map();
  for (let start = 0; start < rows.length; start += PAGE_ROWS) {
    pages.set(
      HISTORY_PREFIX + (numberOf(lastKey) + pages.size),
      rows.slice(start, start + PAGE_ROWS)
    );
  }
  return pages;
}

/** The pages that change when a result is deleted. */
export function pagesWithout(pages: Pages, tripId: string): Pages {
  const changed: Pages = new Map();
  for (const [key, rows] of pages) {
    const kept = rows.filter(row => row.tripId !== tripId);
    if (kept.length < rows.length) changed.set(key, kept);
  }
  return changed;
}
