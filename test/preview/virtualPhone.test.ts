// The virtual phone keeps to the limits that the engine's tests rely on.

import { createVirtualPhone } from '../../dev/phone/virtualPhone';
import type { PhoneOptions } from '../../dev/phone/types';
import { pointFrom } from '../../dev/phone/world/geometry';
import { HOME, placeFor } from '../../dev/phone/world/town';
import { travelSecAt } from '../../dev/phone/world/traffic';
import { START_TIME, zoneNamed } from '../../dev/phone/world/zones';
import { sampleResults } from '../../dev/samples/sampleResults';
import { metresBetween } from '../../src/domain/geo';
import { resultSchema } from '../../src/domain/records/result';
import { HOUR, MINUTE, SECOND } from '../../src/domain/time';

async function phoneWithTrip(options: PhoneOptions = {}, inMin = 60) {
  const phone = createVirtualPhone(options);
  await phone.user.onboard();
  await phone.user.addTrip({ inMin });
  return phone;
}

/** A phone with no engine behind it, and a real plan to hand to its bridge. */
async function barePhone(
  appState: 'onScreen' | 'background',
  options: PhoneOptions = {}
) {
  const plan = (await phoneWithTrip()).bridge.plan!;
  const phone = createVirtualPhone(options);
  phone.lifecycle.appState = appState;
  return { phone, plan };
}

describe('the system', () => {
  test.each([
    ['ios', 'onScreen', true],
    ['ios', 'background', false],
    ['android', 'background', true],
  ] as const)(
    '%s, %s: the countdown, location and ticks start: %s',
    async (platform, state, starts) => {
      const { phone, plan } = await barePhone(state, { platform });
      await phone.bridge.apply(plan);
      await phone.advanceTo(plan.nextWakeAt!);
      expect(phone.lockScreen.trip() !== null).toBe(starts);
      expect(phone.background.locationNeed() !== 'off').toBe(starts);
      expect(phone.log.wakes.some(wake => wake.reason === 'tick')).toBe(starts);
    }
  );

  test('a scheduled activity begins by itself and lasts 8 hours', async () => {
    const { phone, plan } = await barePhone('onScreen');
    const startsAt = START_TIME + HOUR;
    Object.assign(plan.snapshot.trips[0]!, {
      started: false,
      startsAt,
      arriveBy: startsAt + 9 * HOUR,
    });
    await phone.bridge.apply(plan);
    phone.kill();
    const shown = [];
    for (const age of [-1, 0, 8 * HOUR - 1, 8 * HOUR]) {
      await phone.advanceTo(startsAt + age);
      shown.push(phone.lockScreen.trip() !== null);
    }
    expect(shown).toEqual([false, true, true, false]);
  });

  test('a snapshot over 4 KB is refused', async () => {
    const { phone, plan } = await barePhone('onScreen');
    plan.snapshot.trips[0]!.name = '東'.repeat(1400);
    await expect(phone.bridge.apply(plan)).rejects.toThrow('4 KB');
  });

  test('only the soonest 64 alerts stay booked', async () => {
    const phone = createVirtualPhone();
    for (let minute = 70; minute > 0; minute--) {
      const text = { title: '', body: '' };
      await phone.notifications.schedule(
        `${minute}`,
        START_TIME + minute * MINUTE,
        'leaveNow',
        text
      );
    }
    await phone.advance(2 * HOUR);
    expect(phone.log.alerts.map(({ id }) => Number(id))).toEqual(
      Array.from({ length: 64 }, (_, index) => index + 1)
    );
  });

  test('with location off, fixes come only on crossing a fence, and wait to be taken', async () => {
    const { phone, plan } = await barePhone('background');
    const fences = [{ ...HOME, id: 'origin', radiusM: 1000 }];
    await phone.bridge.apply({ ...plan, location: 'off', fences });
    phone.movement.drive(pointFrom(HOME, 9000));
    await phone.advance(20 * MINUTE);
    const { fixes, acknowledge } = await phone.location.backlog();
    expect(fixes.map(({ at }) => (at - START_TIME) / SECOND)).toEqual([
      120, 125, 130,
    ]);
    await acknowledge();
    expect((await phone.location.backlog()).fixes).toEqual([]);
  });
});

describe('a killed app', () => {
  test('does nothing more, while its alert and alarm still fire', async () => {
    const phone = await phoneWithTrip();
    const { engine } = phone;
    phone.kill();
    phone.log.clear();
    const settled = jest.fn();
    engine.changeSettings({ calmMode: true }).then(settled, settled);
    await phone.advance(HOUR);
    expect(settled).not.toHaveBeenCalled();
    expect(phone.log).toMatchObject({ writes: [], routes: [], wakes: [] });
    expect(phone.log.firedAt('leaveNow')).toEqual([START_TIME + 35 * MINUTE]);
    expect(phone.log.alarms).toHaveLength(1);
  });

  test.each([
    ['before', 5],
    ['after', 9],
  ] as const)('just %s a write finds a buffer of %i', async (side, buffer) => {
    const phone = await phoneWithTrip();
    phone.storage.killAtWrite(1, side);
    phone.engine.changeSettings({ defaultBufferMin: 9 });
    await phone.settle();
    expect(phone.app).toBeNull();
    await phone.open();
    expect(phone.view.settings.defaultBufferMin).toBe(buffer);
  });
});

test('a late answer comes on the virtual clock', async () => {
  const phone = await phoneWithTrip();
  phone.faults.delay('routing.geocode', 5 * SECOND);
  const answeredAt = phone.engine.searchPlaces('Gym').then(() => phone.now);
  await phone.advance(MINUTE);
  expect(await answeredAt).toBe(START_TIME + 5 * SECOND);
});

test('time waits for a real adapter', async () => {
  const route = { travelSec: 1800, distanceM: null, polyline: '' };
  const phone = await phoneWithTrip();
  phone.use({
    routing: {
      geocode: async () => [],
      route: () => new Promise(resolve => setTimeout(resolve, 20, [route])),
    },
  });
  await phone.advance(2 * MINUTE);
  expect(phone.view.active?.leaveAt).toBe(START_TIME + 25 * MINUTE);
});

test('a saved phone carries on where it was', async () => {
  const before = await phoneWithTrip({
    platform: 'android',
    zone: 'Asia/Tokyo',
  });
  await before.advance(10 * MINUTE);
  const after = createVirtualPhone({ saved: before.save() });
  expect(after.save()).toEqual(before.save());
  await after.launch();
  expect(after.view.active?.leaveAt).toBe(START_TIME + 35 * MINUTE);
});

describe('the world', () => {
  test.each([
    ['Europe/Berlin', '2027-03-28T00:59:59Z', 60],
    ['Europe/Berlin', '2027-03-28T01:00:00Z', 120],
    ['America/St_Johns', '2027-01-01T00:00:00Z', -210],
    ['UTC', '2027-01-01T00:00:00Z', 0],
  ])('%s at %s is %i minutes east', (name, time, offset) => {
    expect(zoneNamed(name).offsetMinAt(Date.parse(time))).toBe(offset);
  });

  test('traffic is linear between readings and level beyond them', () => {
    const at = (instant: number) =>
      travelSecAt(
        [
          [10, 100],
          [20, 200],
        ],
        instant
      );
    expect([0, 10, 15, 20, 30].map(at)).toEqual([100, 100, 150, 200, 200]);
  });

  test.each(['office', '東京駅', '12 high street, leeds'])(
    '"%s" is a few km away',
    text => {
      const km = metresBetween(HOME, placeFor(text, HOME)) / 1000;
      expect(Math.abs(km - 4)).toBeLessThanOrEqual(1);
    }
  );

  test('sample results are valid, repeatable and of every kind', () => {
    const results = sampleResults(200);
    expect(resultSchema.array().parse(results)).toEqual(sampleResults(200));
    expect(new Set(results.map(({ outcome }) => outcome)).size).toBe(3);
  });
});
