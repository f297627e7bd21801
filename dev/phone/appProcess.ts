// One run of the app: the real engine, on services that go dead when it is killed.

import { createEngine } from '../../src/engine/createEngine';
import type { Engine } from '../../src/engine/types';
import type { Services } from '../../src/services/types';
import { intercept, never, type Call } from './intercept';

let launches = 0;

export class AppProcess {
  readonly id = ++launches;
  readonly services: Services;
  readonly engine: Engine;
  #isAlive = true;

  constructor(services: Services) {
    this.services = intercept(services, call => this.#whileAlive(call));
    this.engine = createEngine(this.services);
  }

  /** From now on its calls change nothing, and none of them settles. */
  kill(): void {
    this.#isAlive = false;
  }

  #whileAlive({ isRequest, proceed }: Call): unknown {
    if (!isRequest) return this.#isAlive ? proceed() : () => {};
    if (!this.#isAlive) return never();
    return Promise.resolve(proceed()).finally(() =>
      this.#isAlive ? undefined : never()
    );
  }
}
