// Puts a step in front of every service call, for faults and for a killed app.

import type { Services } from '../../src/services/types';

export type ServiceName = keyof Services;

export interface Call {
  service: ServiceName;
  method: string;
  /** `read` and `listen` answer at once; `request` gives a promise. */
  kind: 'read' | 'listen' | 'request';
  proceed(): unknown;
}

const READS = ['now', 'zone', 'isOnScreen', 'isAvailable'];

function kindOf(method: string): Call['kind'] {
  if (READS.includes(method)) return 'read';
  return /^(on|watch)[A-Z]/.test(method) ? 'listen' : 'request';
}

export function never(): Promise<never> {
  return new Promise(() => {});
}

function interceptOne(
  service: ServiceName,
  source: Services,
  step: (call: Call) => unknown
): object {
  // Kept, because React resubscribes when a function changes identity.
  const methods = new Map<string, (...args: unknown[]) => unknown>();
  return new Proxy(
    {},
    {
      get(_, method: string) {
        const known = methods.get(method);
        if (known) return known;
        const value: unknown = Reflect.get(source[service], method);
        if (typeof value !== 'function') return value;
        const kind = kindOf(method);
        methods.set(method, (...args) => {
          const target = source[service];
          const proceed = (): unknown =>
            Reflect.apply(Reflect.get(target, method), target, args);
          return step({ service, method, kind, proceed });
        });
        return methods.get(method);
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
