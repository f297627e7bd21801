// The permission adapter, over native modules that answer as each system does.

import { everyPermission } from '../../../src/domain/permissions';
import type { PermissionService } from '../../../src/services/permissions/types';
import { boot, createAdapter, EMITTER, SYSTEMS, type System } from './platform';

const IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
const ALWAYS = 'ios.permission.LOCATION_ALWAYS';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';

// Jest resolves the library's iOS files, where Android's names are blank.
jest.mock('react-native-permissions', () => ({
  ...jest.requireActual('react-native-permissions'),
  PERMISSIONS: jest.requireActual('react-native-permissions/mock').PERMISSIONS,
}));

/** `held` has each library's own words, by the name that the library uses. */
function phoneOn(
  system: System,
  held: Record<string, string> = {},
  apiLevel?: number
) {
  const user = { answer: 'granted', takesMs: 3000 };
  const prompts: string[] = [];
  const check = async (name: string) => held[name] ?? 'denied';
  function prompt(...names: string[]) {
    prompts.push(names.join(' + '));
    jest.advanceTimersByTime(user.takesMs);
    if (user.answer === 'granted')
      names.forEach(name => (held[name] = 'granted'));
    return Object.fromEntries(names.map(name => [name, user.answer]));
  }

  const openSettings = jest.fn();
  const calendar = {
    checkPermissions: jest.fn(async () => held.calendar ?? 'undetermined'),
    requestPermissions: jest.fn(async () => 'denied'),
  };
  const access = {
    accessStatus: jest.fn(async (name: string) => held[name] ?? 'askable'),
    requestAlarms: async () => prompt('alarms'),
    openAccessSettings: openSettings,
  };
  const nativeModules = {
    DoorcueAccess: access,
    NotifeeApiModule: {
      ...EMITTER,
      getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
      isChannelBlocked: async (id: string) => held[id] === 'off',
    },
    RNPermissions: {
      check,
      openSettings,
      request: async (name: string) => prompt(name)[name],
      requestMultiple: async (names: string[]) => prompt(...names),
      checkNotifications: async () => ({ status: await check('alerts') }),
      requestNotifications: async () => ({ status: prompt('alerts').alerts }),
      async checkLocationAccuracy() {
        if (held[IN_USE] !== 'granted') throw new Error('Not requested first');
        return held.accuracy ?? 'full';
      },
    },
  };
  boot(system, nativeModules, apiLevel);
  jest.doMock('react-native-calendar-events', () => calendar);
  jest.requireMock('react-native-permissions').requestMultiple =
    nativeModules.RNPermissions.requestMultiple;

  const permissions = createAdapter<PermissionService>(
    'permissions/phonePermissions'
  );
  return { permissions, held, user, prompts, openSettings, calendar, access };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(SYSTEMS)('on %s', system => {
  it('reads a fresh install without a prompt', async () => {
    const { permissions, prompts } = phoneOn(system);

    expect(await permissions.read()).toEqual(everyPermission('askable'));
    expect(prompts).toEqual([]);
  });

  it('asks for location in use before always', async () => {
    const { permissions, prompts } = phoneOn(system);
    await permissions.request('locationAlways');

    expect(prompts).toEqual(
      system === 'ios' ? [IN_USE, ALWAYS] : [`${COARSE} + ${FINE}`, BACKGROUND]
    );
    expect(await permissions.read()).toMatchObject({
      location: 'granted',
      locationAlways: 'granted',
      preciseLocation: 'granted',
    });
  });

  it('asks for no more once location is refused', async () => {
    const { permissions, user, prompts, openSettings } = phoneOn(system);
    user.answer = 'blocked';
    await permissions.request('locationAlways');

    expect(prompts).toHaveLength(1);
    expect(openSettings).not.toHaveBeenCalled();
  });

  it('keeps the last answer of a check that fails, and reads the rest', async () => {
    const { permissions, held, access } = phoneOn(system, {
      alarms: 'granted',
    });
    await permissions.read();
    access.accessStatus.mockRejectedValue(new Error('Not now'));
    held.alerts = 'granted';

    expect(await permissions.read()).toMatchObject({
      alarms: 'granted',
      notifications: 'granted',
    });
  });

  it('prompts for alarms, and opens the settings for what has no prompt', async () => {
    const { permissions, prompts, openSettings } = phoneOn(system);
    await permissions.request('alarms');
    await permissions.request('backgroundRefresh');
    await permissions.openSettings('lockScreen');

    expect(prompts).toEqual(['alarms']);
    expect(openSettings.mock.calls).toEqual([
      ['backgroundRefresh'],
      ['lockScreen'],
    ]);
  });
});

it.each([
  [
    'ios',
    { [IN_USE]: 'granted', accuracy: 'reduced' },
    { location: 'granted', preciseLocation: 'blocked' },
  ],
  [
    'ios',
    { [IN_USE]: 'unavailable' },
    { location: 'blocked', locationAlways: 'blocked' },
  ],
  ['ios', { calendar: 'authorized' }, { calendar: 'granted' }],
  ['ios', { calendar: 'writeOnly' }, { calendar: 'askable' }],
  ['ios', { calendar: 'denied' }, { calendar: 'blocked' }],
  ['android', { calendar: 'denied' }, { calendar: 'askable' }],
  ['android', { calendar: 'restricted' }, { calendar: 'blocked' }],
  [
    'android',
    { [COARSE]: 'granted' },
    { location: 'granted', preciseLocation: 'askable' },
  ],
  [
    'android',
    { alerts: 'granted', 'alerts.leaveNow': 'off' },
    { notifications: 'blocked' },
  ],
] as const)('on %s reads %j as %j', async (system, held, expected) => {
  expect(await phoneOn(system, held).permissions.read()).toMatchObject(
    expected
  );
});

describe('on Android', () => {
  it('counts location as always before Android 10', async () => {
    const held = { [COARSE]: 'granted', [BACKGROUND]: 'unavailable' };

    expect(await phoneOn('android', held, 28).permissions.read()).toMatchObject(
      { locationAlways: 'granted' }
    );
  });

  it('remembers a final refusal, which no check reports, until it is lifted', async () => {
    const { permissions, held, user } = phoneOn('android');
    user.answer = 'blocked';
    await permissions.request('notifications');
    expect((await permissions.read()).notifications).toBe('blocked');

    held.alerts = 'granted';
    expect((await permissions.read()).notifications).toBe('granted');
  });

  it('opens the settings when the system refuses with no prompt', async () => {
    const { permissions, user, openSettings } = phoneOn('android');
    Object.assign(user, { answer: 'blocked', takesMs: 150 });
    await permissions.request('notifications');
    await permissions.request('location');

    expect(openSettings.mock.calls).toEqual([
      ['notifications'],
      ['application'],
    ]);
  });

  it('only ever asks to read the calendar', async () => {
    const { permissions, calendar } = phoneOn('android');
    await permissions.request('calendar');

    expect(calendar.requestPermissions.mock.calls).toEqual([[true]]);
    expect(calendar.checkPermissions.mock.calls).toEqual([[true]]);
  });
});
