// A share sheet that logs what it is given.

import type { ShareService, TextFile } from '../../../src/services/share/types';
import type { PhoneLog } from '../log';

export class FakeShare implements ShareService {
  readonly #log: PhoneLog;

  constructor(log: PhoneLog) {
    this.#log = log;
  }

  async message(text: string): Promise<void> {
    this.#log.shares.push({ kind: 'message', text });
  }

  async file(file: TextFile): Promise<void> {
    this.#log.shares.push({ kind: 'file', ...file });
  }

  async pdf(name: string, html: string): Promise<void> {
    this.#log.shares.push({ kind: 'pdf', name, html });
  }
}
