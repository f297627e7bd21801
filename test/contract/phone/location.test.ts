// The location adapter, through the geolocation library's own JavaScript.

import type { Fix } from '../../../src/domain/geo';
import type { LocationService } from '../../../src/services/location/types';
import { boot, createAdapter, EMITTER, type System } from './platform';

const NOW = Date.UTC(2027, 0, 8, 7);
const FIX = { at: NOW, lat: 51.5, lon: -0.12, accuracyM: 10 };
const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

function phoneOn(system: System) {
  const calls: string[] = [];
  const library = {
    ...EMITTER,
    setConfiguration: jest.fn(),
    startObserving: (options: { enableHighAccuracy: boolean }) =>
      calls.push(options.enableHighAccuracy ? 'gps' : 'network'),
    stopObserving: () => calls.push('stop'),
  };
  const native = {
    currentFix: jest.fn(),
    storedFixes: jest.fn(),
    forgetFixes: jest.fn(),
  };
  const { DeviceEventEmitter } = boot(system, {
    RNCGeolocation: library,
    DoorcueLocation: native,
  });
  const location = createAdapter<LocationService>('location/phoneLocation');
  const heard: Fix[] = [];
  location.onFix(fix => heard.push(fix));

  const report = (timestamp: number, coords = {}) =>
    DeviceEventEmitter.emit('geolocationDidChange', {
      timestamp,
      coords: {
        latitude: 51.5,
        longitude: -0.12,
        accuracy: 10,
        speed: 3,
        ...coords,
      },
    });
  const fail = (code: number) =>
    DeviceEventEmitter.emit('geolocationError', { code, ...CODES });
  return { location, library, native, calls, heard, report, fail };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('the on-screen watch', () => {
  it('runs one watch at a time, and never prompts', () => {
    const { location, library, calls } = phoneOn('ios');
    for (const need of [
      'off',
      'coarse',
      'coarse',
      'precise',
      'off',
      'off',
    ] as const) {
      location.watchOnScreen(need);
    }

    expect(calls).toEqual(['network', 'stop', 'gps', 'stop']);
    expect(library.setConfiguration.mock.lastCall).toMatchObject([
      { skipPermissionRequests: true },
    ]);
  });

  it.each([
    [3, 3],
    [0, null],
    [-1, null],
    [null, null],
  ])('reads a speed of %p as %p', (speed, speedMps) => {
    const { location, heard, report } = phoneOn('ios');
    location.watchOnScreen('precise');
    report(NOW + 0.25, { speed });

    expect(heard).toEqual([{ ...FIX, speedMps }]);
  });

  it('drops old and invalid fixes, and thins the rest to one in five seconds', () => {
    const { location, heard, report } = phoneOn('ios');
    location.watchOnScreen('precise');
    report(NOW - 121_000);
    report(NOW - 1000, { accuracy: -1 });
    for (let second = 0; second <= 10; second++) report(NOW + second * 1000);

    expect(heard.map(({ at }) => at - NOW)).toEqual([0, 5000, 10_000]);
  });

  it('falls back on the network on Android, and tries again if that fails too', () => {
    const { location, calls, fail } = phoneOn('android');
    location.watchOnScreen('precise');
    fail(CODES.POSITION_UNAVAILABLE);
    location.watchOnScreen('precise');
    expect(calls.splice(0)).toEqual(['gps', 'stop', 'network']);

    fail(CODES.POSITION_UNAVAILABLE);
    location.watchOnScreen('precise');
    expect(calls).toEqual(['stop', 'gps']);
  });

  it('rides out a lost signal on iOS, and starts anew after a denial', () => {
    const { location, calls, fail } = phoneOn('ios');
    location.watchOnScreen('precise');
    fail(CODES.POSITION_UNAVAILABLE);
    expect(calls).toEqual(['gps']);

    fail(CODES.PERMISSION_DENIED);
    location.watchOnScreen('precise');
    expect(calls).toEqual(['gps', 'stop', 'gps']);
  });
});

describe('fixes from our module', () => {
  it('gives the current fix, or null when there is none to be had', async () => {
    const { location, native } = phoneOn('ios');
    native.currentFix
      .mockResolvedValueOnce({ ...FIX, serial: 1, speedMps: -1 })
      .mockResolvedValueOnce(null)
      .mockRejectedValueOnce(new Error('Denied'));

    expect(await location.current()).toEqual({ ...FIX, speedMps: null });
    expect(await location.current()).toBeNull();
    expect(await location.current()).toBeNull();
  });

  it('forgets a backlog, invalid fixes included, only once acknowledged', async () => {
    const { location, native } = phoneOn('android');
    native.storedFixes.mockResolvedValue([
      { ...FIX, serial: 7, speedMps: 0 },
      { ...FIX, serial: 8, speedMps: 0, accuracyM: -1 },
    ]);
    const backlog = await location.backlog();

    expect(backlog.fixes).toEqual([{ ...FIX, speedMps: 0 }]);
    expect(native.forgetFixes).not.toHaveBeenCalled();
    await backlog.acknowledge();
    expect(native.forgetFixes).toHaveBeenCalledWith(8);
  });

  it('forgets nothing for an empty backlog', async () => {
    const { location, native } = phoneOn('android');
    native.storedFixes.mockResolvedValue([]);
    await (await location.backlog()).acknowledge();

    expect(native.forgetFixes).not.toHaveBeenCalled();
  });
});
