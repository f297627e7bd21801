// What the app says and asks for, given what the phone allows.

import {
  everyPermission,
  type Permissions,
} from '../../../src/domain/permissions';
import { DEFAULT_SETTINGS } from '../../../src/domain/records/settings';
import { HOUR } from '../../../src/domain/time';
import { backgroundTraffic } from '../../../src/helpers/backgroundTraffic';
import {
  stepAfter,
  type OnboardingStep,
} from '../../../src/helpers/onboardingSteps';
import { permissionNotices } from '../../../src/helpers/permissionNotices';

const now = Date.UTC(2027, 3, 12, 8);
const zone = { offsetMinAt: () => 0, uses24Hour: true };
const allBut = (given: Partial<Permissions>) => ({
  ...everyPermission('granted'),
  ...given,
});

describe('traffic in the background', () => {
  const verdict = (
    platform: string,
    timeOut: number,
    given: Partial<Permissions>
  ) =>
    backgroundTraffic({
      permissions: allBut(given),
      wakesUnattended: platform === 'Android',
      leaveAt: now + timeOut,
      now,
      zone,
    });

  test.each([
    ['iOS', 1, {}, true, undefined],
    ['iOS', 3, {}, true, undefined],
    ['iOS', 3.01, {}, false, undefined],
    ['iOS', 1, { locationAlways: 'blocked' }, true, undefined],
    ['iOS', 1, { backgroundRefresh: 'blocked' }, true, undefined],
    ['iOS', 1, { location: 'blocked' }, false, 'location'],
    ['iOS', 9, { location: 'askable' }, false, 'location'],
    ['Android', 9, {}, true, undefined],
    ['Android', 9, { location: 'blocked' }, true, undefined],
    ['Android', 9, { alarms: 'unavailable' }, true, undefined],
    ['Android', 9, { alarms: 'askable' }, false, 'alarms'],
    ['Android', 1, { alarms: 'askable' }, true, undefined],
    ['Android', 1, { alarms: 'askable', location: 'blocked' }, false, 'alarms'],
    [
      'Android',
      1,
      { backgroundRefresh: 'blocked' },
      false,
      'backgroundRefresh',
    ],
  ] as const)('%s, %s h out, with %j', (platform, hours, given, live, step) => {
    const { isLive, fix } = verdict(platform, hours * HOUR, given);
    expect([isLive, fix?.permission]).toEqual([live, step]);
  });

  test('before the live window, iOS names the time to open the app', () => {
    expect(verdict('iOS', 5 * HOUR, {}).message).toContain('after 10:00.');
    expect(verdict('iOS', 24 * HOUR, {}).message).toContain(
      'after 05:00 tomorrow.'
    );
  });
});

describe('banners', () => {
  const titles = (given: Partial<Permissions>, rest = {}) =>
    permissionNotices({
      permissions: allBut(given),
      settings: DEFAULT_SETTINGS,
      wakesUnattended: false,
      hasTrip: true,
      ...rest,
    }).map(({ title }) => title);

  test('none for what is granted, or what the phone does not have', () => {
    expect(titles({})).toEqual([]);
    expect(titles(everyPermission('unavailable'))).toEqual([]);
  });

  test('each group shows its first step only', () => {
    expect(titles(everyPermission('blocked'))).toEqual([
      'Notifications are off',
      'Location is off',
    ]);
    expect(
      titles({ preciseLocation: 'blocked', locationAlways: 'askable' })
    ).toEqual(['Location is approximate']);
    expect(titles({ locationAlways: 'askable' })).toEqual(['Auto-end is off']);
  });

  test('during a trip, the calendar is mentioned only to those who rely on it', () => {
    const denied = { calendar: 'blocked' } as const;
    const settings = { ...DEFAULT_SETTINGS, calendarAutoStart: true };
    expect(titles(denied)).toEqual([]);
    expect(titles(denied, { settings })).toEqual(['Calendar access is off']);
    expect(titles(denied, { hasTrip: false })).toEqual([
      'Calendar access is off',
    ]);
  });
});

describe('onboarding', () => {
  function steps(permissions: Permissions) {
    const seen = [];
    for (
      let step: OnboardingStep | null = 'location';
      step;
      step = stepAfter(step, permissions)
    ) {
      seen.push(step);
    }
    return seen.join(' ');
  }

  test.each([
    [{}, 'location notifications calendar'],
    [
      { locationAlways: 'askable', alarms: 'askable' },
      'location locationAlways notifications alarms calendar',
    ],
    [
      everyPermission('askable'),
      'location startAddress notifications calendar',
    ],
  ] as const)('follows the answers %#', (given, expected) => {
    expect(steps(allBut(given))).toBe(expected);
  });
});
