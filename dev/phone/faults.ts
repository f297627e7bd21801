// Makes any service, or one of its calls, throw, hang or answer late.

import { ServiceError, type Failure } from '../../src/domain/errors';
import type { Services } from '../../src/services/types';
import { never, type Call, type ServiceName } from './intercept';
import type { FakeClock } from './standIns/fakeClock';

/** A service, as 'weather', or one call, as 'storage.setMany'. */
type FaultTarget = {
  [Name in ServiceName]: Name | `${Name}.${keyof Services[Name] & string}`;
}[ServiceName];

interface Repeat {
  /** How many calls it strikes. Without this, all until `clear`. */
  times?: number;
}

interface Fault {
  timesLeft: number;
  strike(call: Call): Promise<unknown>;
}

const ONLINE_SERVICES: ServiceName[] = ['routing', 'weather', 'entitlements'];

export class Faults {
  airplaneMode = false;
  readonly #faults = new Map<string, Fault>();
  readonly #clock: FakeClock;

  constructor(clock: FakeClock) {
    this.#clock = clock;
  }

  /** The call changes nothing and rejects, at once or `after` so many ms. */
  fail(
    target: FaultTarget,
    cause: Failure | Error = 'offline',
    { times = Infinity, after = 0 }: Repeat & { after?: number } = {}
  ): void {
    this.#faults.set(target, {
      timesLeft: times,
      strike: async () => {
        if (after > 0) await this.#clock.sleep(after);
        throw typeof cause === 'string' ? new ServiceError(cause) : cause;
      },
    });
  }

  /** The call changes nothing and never settles. */
  hang(target: FaultTarget, { times = Infinity }: Repeat = {}): void {
    this.#faults.set(target, { timesLeft: times, strike: never });
  }

  /** The call acts at once, and its answer comes `ms` later on the phone's clock. */
  delay(
    target: FaultTarget,
    ms: number,
    { times = Infinity }: Repeat = {}
  ): void {
    this.#faults.set(target, {
      timesLeft: times,
      strike: call =>
        Promise.resolve(call.proceed()).finally(() => this.#clock.sleep(ms)),
    });
  }

  /** Lifts one fault, or all. Calls that already hang stay hung. */
  clear(target?: FaultTarget): void {
    if (target) this.#faults.delete(target);
    else this.#faults.clear();
  }

  run(call: Call): unknown {
    if (!call.isRequest) return call.proceed();
    if (this.airplaneMode && ONLINE_SERVICES.includes(call.service)) {
      return Promise.reject(new ServiceError('offline'));
    }
    const fault = [`${call.service}.${call.method}`, call.service]
      .map(target => this.#faults.get(target))
      .find(found => found && found.timesLeft > 0);
    if (!fault) return call.proceed();
    fault.timesLeft -= 1;
    return fault.strike(call);
  }
}
