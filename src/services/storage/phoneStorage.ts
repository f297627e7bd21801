// Text in the app's SQLite database. The package's default export is an older
// store, whose batches are not atomic.

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StorageService } from './types';

/** Each key is one SQL variable, and older Androids allow 999 in a query. */
const KEYS_PER_QUERY = 500;

function batchesOf(keys: string[]): string[][] {
  const count = Math.ceil(keys.length / KEYS_PER_QUERY);
  return Array.from({ length: count }, (_, index) =>
    keys.slice(index * KEYS_PER_QUERY, (index + 1) * KEYS_PER_QUERY)
  );
}

export function createPhoneStorage(): StorageService {
  const database = createAsyncStorage('doorcue');
  return {
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const batch of batchesOf(keys)) {
        const found = await database.getMany(batch);
        for (const key of batch) values[key] = found[key] ?? null;
      }
      return values;
    },
    setMany: entries => database.setMany(entries),
    async removeMany(keys) {
      for (const batch of batchesOf(keys)) await database.removeMany(batch);
    },
    getAllKeys: () => database.getAllKeys(),
  };
}
