// Text kept on the device under keys.

export interface StorageService {
  /** Null for a key that holds nothing. A failed read rejects. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** All of the entries are written, or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
