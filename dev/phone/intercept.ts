// Puts a step in front of every service call that can change or wait for
// something, for faults and for a killed app.

import type { Services } from '../../src/services/types';

export type ServiceName = keyof Services;

export interface Call {
  service: ServiceName;
  method: string;
  /** It gives a promise. The others only start or stop listening. */
  isRequest: boolean;
  proceed(): unknown;
}

const READS = ['now', 'zone', 'isOnScreen', 'isAvailable'];
const LISTENS = /^(on|watch)[A-Z]/;

export function never(): Promise<never> {
  return new Promise(() => {});
}

function interceptOne(
  service: ServiceName,
  source: Services,
  step: (call: Call) => unknown
): object {
  function invoke(method: string, args: unknown[]): unknown {
    const target = source[service];
    return Reflect.apply(Reflect.get(target, method), target, args);
  }

  function wrap(method: string): (...args: unknown[]) => unknown {
    if (READS.includes(method)) return (...args) => invoke(method, args);
    const isRequest = !LISTENS.test(method);
    return (...args) =>
      step({
        service,
        method,
        isRequest,
        proceed: invoke.bind(null, method, args),
      });
  }

  // Methods are kept, because React resubscribes when one changes identity.
  return new Proxy<Record<string, unknown>>(
    {},
    {
      get(methods, name: string) {
        if (methods[name]) return methods[name];
        const value: unknown = Reflect.get(source[service], name);
        if (typeof value !== 'function') return value;
        methods[name] = wrap(name);
        return methods[name];
      },
    }
  );
}

/** Looks each service up at the call, so one can be replaced in `source` later. */
export function intercept(
  source: Services,
  step: (call: Call) => unknown
): Services {
  const names = Object.keys(source) as ServiceName[];
  const wrapped = names.map(name => [name, interceptOne(name, source, step)]);
  return Object.fromEntries(wrapped);
}
