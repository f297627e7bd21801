// Commutes with a fault at every storage write in turn, and days on which a
// service hangs or throws.

import { createVirtualPhone } from '../../dev/phone/virtualPhone';
import { HOME } from '../../dev/phone/world/town';
import { HOUR, MINUTE, SECOND } from '../../src/domain/time';
import { at, history, phoneWithTrip, spot } from './setUp';

const NEARBY = spot('Office', 1500);
const DAYS = 30;

const copyOf = phone =>
  createVirtualPhone({ saved: JSON.parse(JSON.stringify(phone.save())) });

/** Each strikes the nth write from now. */
const STRIKES = {
  'killed before': (phone, nth) => phone.storage.killAtWrite(nth, 'before'),
  'killed after': (phone, nth) => phone.storage.killAtWrite(nth, 'after'),
  refused(phone, nth, again = false) {
    let count = 0;
    const { storage } = phone;
    const refusing = call => async input => {
      count += 1;
      if (again ? count % nth === 0 : count === nth)
        throw new Error('disk full');
      return storage[call](input);
    };
    phone.use({
      storage: {
        getMany: keys => storage.getMany(keys),
        getAllKeys: () => storage.getAllKeys(),
        setMany: refusing('setMany'),
        removeMany: refusing('removeMany'),
      },
    });
  },
};

/** Leaves the app dead at 08:32, with the alert booked for 08:35. */
async function untilDawn(phone, day, revive) {
  phone.kill();
  phone.movement.stay(HOME);
  phone.routing.setDriveMinutes(20);
  await phone.advanceTo(at('08:20', day));
  await revive(phone);
  phone.kill();
  await phone.advanceTo(at('08:32', day));
}

/** Traffic eases, thickens or jumps past the leave time, and the user drives off. */
async function morning(phone, day, revive) {
  const until = async time => {
    await phone.settle();
    await revive(phone);
    await phone.advanceTo(at(time, day));
    await revive(phone);
  };
  phone.log.clear();
  phone.routing.setDriveMinutes([19, 21, 26][day % 3]);
  await until('08:32:30');

  let acknowledged;
  phone.engine.changeSettings({ meetingKeywords: [`day ${day}`] }).then(
    () => (acknowledged = `day ${day}`),
    () => undefined
  );
  await until('08:36:10');
  if (day % 5 === 0) {
    await phone.setClock(phone.now - HOUR);
    await phone.setClock(phone.now + HOUR);
  }
  phone.movement.drive(NEARBY, 50);
  for (const time of ['08:36:25', '08:38', '08:40']) await until(time);

  const writes = phone.log.writes.length;
  await phone.wake('tick');
  phone.kill();
  await revive(phone);
  const results = await history(phone);
  const { queue, settings } = phone.view;
  expect({
    day,
    leaveNows: phone.log.firedAt('leaveNow').length,
    alarms: phone.log.alarms.length,
    outcomes: results.map(result => result.outcome),
    keyword: acknowledged && settings.meetingKeywords[0],
    tomorrows: queue.filter(trip => trip.arriveBy === at('09:00', day + 1))
      .length,
  }).toEqual({
    day,
    leaveNows: 1,
    alarms: 1,
    outcomes: Array(day + 1).fill('arrived'),
    keyword: acknowledged,
    tomorrows: 1,
  });
  return writes;
}

describe.each(Object.entries(STRIKES))('with writes %s', (name, strike) => {
  const commuter = () =>
    phoneWithTrip({}, { to: NEARBY, repeatOn: [0, 1, 2, 3, 4, 5, 6] });

  test('one at a time, a morning loses and repeats nothing', async () => {
    const revive = async phone => {
      while (!phone.app) await phone.launch({ onScreen: false });
    };
    const phone = await commuter();
    for (let day = 0; day < 3; day++) {
      await untilDawn(phone, day, revive);
      const dawn = copyOf(phone);
      const writes = await morning(phone, day, revive);
      expect(writes).toBeGreaterThan(5);
      for (let nth = 1; nth <= writes; nth++) {
        const struck = copyOf(dawn);
        strike(struck, nth);
        await morning(struck, day, revive);
      }
    }
  }, 300_000);

  test('all month long, and a record torn each week, nothing is lost or repeated', async () => {
    // A write that was stopped gets through when it is tried again.
    const revive = async phone => {
      while (!phone.app) {
        strike(phone, name === 'killed after' ? 1 : 2, true);
        await phone.launch({ onScreen: false });
      }
    };
    const phone = await commuter();
    for (let day = 0; day < DAYS; day++) {
      if (day % 7 === 6)
        phone.storage.entries[`trip:${phone.view.queue[0].id}`] = '{"torn';
      await untilDawn(phone, day, revive);
      await morning(phone, day, revive);
    }
    expect(phone.view.problems.setAside).toBe(4);
  }, 300_000);
});

describe.each(['fail', 'hang'])('when calls %s', fault => {
  test.each([
    'bridge',
    'calendar',
    'entitlements',
    'location',
    'permissions',
    'weather',
  ])(
    'in %s, a jam still moves the alert and the trip still ends',
    async service => {
      const phone = await phoneWithTrip({
        paid: true,
        settings: { calendarAutoStart: true },
      });
      phone.faults[fault](service);
      await phone.launch();
      phone.routing.setDriveMinutes(30);
      while (phone.now < at('09:10')) {
        await phone.advance(2 * MINUTE);
        await phone.wake('tick');
      }
      expect(phone.log.firedAt('leaveNow')).toEqual([at('08:20')]);
      expect(await history(phone)).toMatchObject([{ outcome: 'missed' }]);
    }
  );

  test('in routing, taps and the alert go on, and traffic resumes after', async () => {
    const phone = await phoneWithTrip();
    phone.faults[fault]('routing');
    await phone.advanceTo(at('08:10'));
    await phone.engine.changeSettings({ defaultBufferMin: 10 });
    expect(phone.view.active.leaveAt).toBe(at('08:30'));
    expect(phone.view.active.staleAt).toBeLessThan(phone.now);
    phone.faults.clear();
    phone.routing.setDriveMinutes(25);
    await phone.advanceTo(at('08:40'));
    expect(phone.log.firedAt('leaveNow')).toEqual([at('08:25')]);
  });

  test('in notifications, the alarm rings and the alert follows once they work', async () => {
    const phone = createVirtualPhone({ platform: 'android' });
    await phone.user.onboard();
    phone.faults[fault]('notifications.schedule');
    await phone.user.addTrip({ arriveBy: at('09:00') });
    await phone.advanceTo(at('08:35') + 30 * SECOND);
    expect(phone.log.alarms).toHaveLength(1);
    phone.faults.clear();
    await phone.launch();
    await phone.advanceTo(at('08:50'));
    expect(phone.log.alerts).toMatchObject([{ kind: 'leaveNow' }]);
  });
});
