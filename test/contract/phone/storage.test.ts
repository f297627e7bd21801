// The storage adapter, over a database with SQLite's old limit on variables.

import type { StorageService } from '../../../src/services/storage/types';
import { boot, createAdapter } from './platform';

const KEYS = Array.from({ length: 2100 }, (_, index) => `key${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, `text of ${key}`]));

function openStorage() {
  const rows = new Map<string, string>();
  function matching(keys: string[]) {
    if (keys.length > 999) throw new Error('too many SQL variables');
    return keys.filter(key => rows.has(key));
  }
  const native = {
    getValues: jest.fn(async (_database: string, keys: string[]) =>
      matching(keys).map(key => ({ key, value: rows.get(key) }))
    ),
    setValues: jest.fn(
      async (_database: string, entries: { key: string; value: string }[]) =>
        entries.forEach(({ key, value }) => rows.set(key, value))
    ),
    removeValues: async (_database: string, keys: string[]) =>
      matching(keys).forEach(key => rows.delete(key)),
    getKeys: async () => [...rows.keys()],
  };
  boot('android', { RNAsyncStorage: native });
  return {
    native,
    storage: createAdapter<StorageService>('storage/phoneStorage'),
  };
}

it('writes in one transaction, and reads any number of keys', async () => {
  const { storage, native } = openStorage();
  await storage.setMany(ENTRIES);

  expect(native.setValues).toHaveBeenCalledTimes(1);
  expect(await storage.getMany([...KEYS, 'unset'])).toEqual({
    ...ENTRIES,
    unset: null,
  });
});

it('removes any number of keys', async () => {
  const { storage } = openStorage();
  await storage.setMany(ENTRIES);
  await storage.removeMany(KEYS.slice(1));

  expect(await storage.getAllKeys()).toEqual(['key0']);
});

it('rejects a read that fails part of the way through', async () => {
  const { storage, native } = openStorage();
  native.getValues
    .mockResolvedValueOnce([])
    .mockRejectedValueOnce(new Error('locked'));

  await expect(storage.getMany(KEYS)).rejects.toThrow('locked');
});
