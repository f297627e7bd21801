// When a stream of fixes counts as having left, and when it must not.

import { pointFrom } from '../../dev/phone/world/geometry';
import { HOME } from '../../dev/phone/world/town';
import { MINUTE, SECOND } from '../../src/domain/time';
import {
  at,
  bookedAt,
  kindsFired,
  OFFICE,
  phoneWithTrip,
  SCHOOL,
  spot,
} from './setUp';

/** Delivers [seconds after 08:30, metres from home, accuracy, speed] in the order given. */
async function departsOn(...rows) {
  const phone = await phoneWithTrip();
  phone.location.hasSignal = false;
  await phone.advanceTo(at('08:32'));
  for (const [second, metres, accuracyM = 10, speedMps = null] of rows) {
    const point = pointFrom(HOME, metres);
    await phone.deliverFix({
      ...point,
      accuracyM,
      speedMps,
      at: at('08:30') + second * SECOND,
    });
  }
  const departedAt = phone.view.underWay[0]?.departedAt;
  return departedAt === undefined ? null : (departedAt - at('08:30')) / SECOND;
}

test.each([
  ['an outside fix with speed', 1, [[1, 400, 10, 10]]],
  [
    'two outside fixes in a row',
    1,
    [
      [1, 400],
      [30, 440],
    ],
  ],
  [
    'two outside fixes out of order',
    1,
    [
      [30, 440],
      [1, 400],
    ],
  ],
  ['one outside fix', null, [[1, 9400, 28]]],
  [
    'one outside fix delivered twice',
    null,
    [
      [1, 9400],
      [1, 9400],
    ],
  ],
  [
    'one reading from two sources',
    null,
    [
      [1, 9400],
      [2, 9400],
    ],
  ],
  [
    'two jumps with a fix at home between',
    null,
    [
      [1, 900],
      [20, 5],
      [40, 950],
    ],
  ],
  [
    'a late jump from before a fix at home',
    null,
    [
      [20, 5],
      [40, 950],
      [1, 900, 10, 20],
    ],
  ],
  [
    'speed inside the circle',
    null,
    [
      [1, 290, 10, 15],
      [5, 305, 10, 15],
    ],
  ],
  [
    'vague fixes that may be at home',
    null,
    [
      [1, 480, 200],
      [30, 490, 200],
    ],
  ],
  [
    'two jumps with a vague repeat between',
    null,
    [
      [1, 900],
      [5, 900, 800],
      [40, 950],
    ],
  ],
  ['a stroll at exactly 2 m/s', null, [[1, 400, 10, 2]]],
])('%s departs at second %s', async (_, second, rows) => {
  expect(await departsOn(...rows)).toBe(second);
});

test('departing ends the alerts and the ringing, and starts the next trip', async () => {
  const phone = await phoneWithTrip();
  await phone.user.addTrip({ to: SCHOOL, arriveBy: at('15:00') });
  await phone.lock();
  await phone.advanceTo(at('08:35'));
  expect(phone.alarms.isRinging()).toBe(true);
  phone.movement.drive(OFFICE);
  await phone.advance(40 * SECOND);
  expect(phone.alarms.isRinging()).toBe(false);
  expect(phone.view.underWay).toMatchObject([{ name: 'Office' }]);
  expect(phone.view.active.name).toBe('School');
  expect(bookedAt(phone, 'leaveNow')).toEqual([at('14:35')]);
});

test('an origin is not pinned on a GPS jump', async () => {
  const phone = await phoneWithTrip();
  await phone.engine.markLeft(phone.view.active.id);
  await phone.advance(10 * SECOND);
  await phone.jumpGps(5000);
  await phone.engine.markNotLeft(phone.view.underWay[0].id);
  await phone.advanceTo(at('08:36'));
  expect(phone.view.active).toMatchObject({ state: 'leaveNow' });
  expect(
    phone.log.plans.filter(plan => plan.at > at('08:01') && plan.underWayTo)
  ).toEqual([]);
});

test.each(['locationAlways', 'preciseLocation', 'location'])(
  'with %s revoked mid-trip, nothing departs and the alert still fires',
  async permission => {
    const phone = await phoneWithTrip();
    await phone.setPermission(permission, 'blocked');
    phone.movement.drive(SCHOOL);
    await phone.advanceTo(at('08:40'));
    expect(phone.view.underWay).toEqual([]);
    expect(phone.log.firedAt('leaveNow')).toEqual([at('08:35')]);
  }
);

test('a typed origin departs only once the phone has stopped there', async () => {
  const phone = await phoneWithTrip({}, { origin: SCHOOL });
  await phone.lock();
  phone.movement.drive(SCHOOL);
  await phone.advanceTo(at('08:30'));
  expect(phone.view.underWay).toEqual([]);
  phone.movement.drive(OFFICE);
  await phone.advance(MINUTE);
  expect(phone.view.underWay).toHaveLength(1);
});

test('outside the live window the origin follows the phone', async () => {
  const phone = await phoneWithTrip({}, { arriveBy: at('18:00') });
  await phone.lock();
  expect(phone.bridge.plan).toMatchObject({ location: 'off' });
  phone.movement.drive(SCHOOL);
  await phone.advanceTo(at('10:30'));
  expect(phone.view.underWay).toEqual([]);
  expect(phone.log.routes.at(-1).origin.lon).toBeCloseTo(SCHOOL.lon, 3);
});

describe('an errand 50 minutes before leaving', () => {
  async function errand(go) {
    const phone = await phoneWithTrip({ now: at('07:45') });
    await phone.lock();
    await go(phone);
    await phone.advanceTo(at('08:40'));
    return phone;
  }

  test.each([
    [
      'a dog walk',
      phone => phone.movement.walk([spot('Park', 700, 180), HOME]),
    ],
    [
      'coffee on the way, then home',
      phone => phone.movement.drive([spot('Café', 2500), HOME]),
    ],
    [
      'coffee on the way, staying there',
      phone => phone.movement.drive(spot('Café', 2500)),
    ],
  ])('%s does not cost the alert', async (_, go) => {
    const phone = await errand(go);
    expect(phone.log.plans.some(plan => plan.underWayTo)).toBe(true);
    expect(phone.log.firedAt('leaveNow')).toEqual([at('08:35')]);
    expect(kindsFired(phone)).not.toContain('stillGoing');
  });

  test('"Still going?" fires if the app dies during the walk', async () => {
    const phone = await errand(async walker => {
      walker.movement.walk([spot('Park', 700, 180), HOME]);
      await walker.advance(6 * MINUTE);
      walker.kill();
    });
    expect(phone.log.firedAt('stillGoing')).toEqual([at('08:35')]);
  });

  test('really leaving early fires nothing', async () => {
    const phone = await errand(driver => driver.movement.drive(OFFICE));
    expect(kindsFired(phone)).toEqual([]);
  });
});

test('a false departure just before the alert still gets it on the next fix at home', async () => {
  const phone = await phoneWithTrip();
  await phone.advanceTo(at('08:34:15'));
  await phone.jumpGps(-2000);
  await phone.advance(20 * SECOND);
  await phone.jumpGps(-2100);
  expect(phone.view.underWay).toHaveLength(1);
  await phone.advanceTo(at('08:40'));
  expect(phone.log.firedAt('leaveNow')).toHaveLength(1);
});

test('a long walk that begins towards the destination still gets both alerts', async () => {
  const phone = await phoneWithTrip({ now: at('07:45') });
  await phone.lock();
  phone.movement.walk([spot('Gate', 600), spot('Park', 1800, 180), HOME]);
  await phone.advanceTo(at('08:50'));
  expect(kindsFired(phone)).toEqual(['stillGoing', 'leaveNow']);
});

test('a jump on the very fix that pins the origin departs nothing', async () => {
  const phone = await phoneWithTrip({ position: spot('Jump', 9000, 180) });
  phone.movement.stay(HOME);
  await phone.advanceTo(at('08:36'));
  expect(phone.log.plans.filter(plan => plan.underWayTo)).toEqual([]);
});

test.each([3, 1.4])(
  'a lap at %d m/s that wakes a suspended iPhone costs no alert',
  async speed => {
    const phone = await phoneWithTrip(
      { platform: 'ios' },
      { arriveBy: at('09:00', 1) }
    );
    await phone.lock();
    await phone.advanceTo(at('07:00', 1));
    phone.movement.drive(
      [180, 90, 0].map(bearing => spot('', 700, bearing)).concat(HOME),
      speed
    );
    await phone.advanceTo(at('08:40', 1));
    expect(phone.log.firedAt('leaveNow')).toEqual([at('08:35', 1)]);
  }
);
