// Loads an adapter afresh as one platform, over stand-ins for native modules.

import type * as ReactNative from 'react-native';

export type System = 'ios' | 'android';
export const SYSTEMS: System[] = ['ios', 'android'];

/** Forgets every loaded module, since libraries read the platform as they load. */
export function boot(system: System, nativeModules: object, apiLevel = 35) {
  jest.resetModules();
  const reactNative = jest.requireActual<typeof ReactNative>('react-native');
  Object.defineProperties(reactNative.Platform, {
    OS: { value: system },
    Version: { value: apiLevel },
  });
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}

/** Calls the one factory that a file under src/services exports. */
export function createAdapter<Service>(file: string) {
  const exported = jest.requireActual(`../../../src/services/${file}`);
  const [create] = Object.values<() => Service>(exported);
  return create!();
}

export const EMITTER = { addListener() {}, removeListeners() {} };

export const settle = () => new Promise(resolve => setImmediate(resolve));
