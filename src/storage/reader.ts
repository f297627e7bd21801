// Reads and validates records. One that cannot be read is listed to be set
// aside, so that the rest still open and nothing is destroyed.

import type * as z from 'zod';
import type { StorageService } from '../services/storage/types';
import { DELETED, type Entries } from './format';

export interface Reader {
  /** The raw text of each record that failed, by its key. */
  unreadable: Entries;
  fetch(keys: string[]): Promise<void>;
  /** Undefined for a fetched key that is missing, deleted or unreadable. */
  parse<T>(key: string, schema: z.ZodType<T>): T | undefined;
}

export function createReader(storage: StorageService): Reader {
  const texts: Record<string, string | null> = {};
  const unreadable: Entries = {};
  return {
    unreadable,
    async fetch(keys) {
      if (keys.length > 0) Object.assign(texts, await storage.getMany(keys));
    },
    parse(key, schema) {
      const text = texts[key] ?? DELETED;
      if (text === DELETED) return undefined;
      try {
        return schema.parse(JSON.parse(text));
      } catch {
        unreadable[key] = text;
        return undefined;
      }
    },
  };
}
