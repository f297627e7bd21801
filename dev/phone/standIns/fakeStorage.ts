// Storage in memory, which can kill the app on either side of a chosen write.

import type { StorageService } from '../../../src/services/storage/types';
import { bytesIn } from '../bytes';
import type { System } from '../system/types';

type Side = 'before' | 'after';

export class FakeStorage implements StorageService {
  entries: Record<string, string> = {};
  #trap: { writesLeft: number; side: Side } | null = null;
  readonly #system: System;
  readonly #killApp: () => void;

  constructor(system: System, killApp: () => void) {
    this.#system = system;
    this.#killApp = killApp;
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const { clock, log } = this.#system;
    log.reads.push({ at: clock.now(), keys });
    return Object.fromEntries(
      keys.map(key => [key, this.entries[key] ?? null])
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    const bytes = bytesIn(Object.values(entries).join(''));
    this.#write(Object.keys(entries), bytes, () =>
      Object.assign(this.entries, entries)
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    this.#write(keys, 0, () => keys.forEach(key => delete this.entries[key]));
  }

  async getAllKeys(): Promise<string[]> {
    return Object.keys(this.entries);
  }

  /** Counts from now: 1 is the next write. */
  killAtWrite(count: number, side: Side): void {
    this.#trap = { writesLeft: count, side };
  }

  #write(keys: string[], bytes: number, commit: () => void): void {
    const { clock, log } = this.#system;
    if (this.#trap) this.#trap.writesLeft -= 1;
    const side = this.#trap?.writesLeft === 0 ? this.#trap.side : null;
    if (side !== 'before') {
      commit();
      log.writes.push({ at: clock.now(), keys, bytes });
    }
    if (side) this.#killApp();
  }
}
