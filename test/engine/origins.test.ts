// Days on which the obvious place to start from is the wrong one.

import { HOME } from '../../dev/phone/world/town';
import { MINUTE, SECOND } from '../../src/domain/time';
import {
  at,
  bookedAt,
  history,
  kindsFired,
  OFFICE,
  openPhone,
  SCHOOL,
  spot,
  timeByDistance,
} from './setUp';

async function phoneAt(position, options = {}) {
  const phone = await openPhone({
    position,
    settings: { calendarAutoStart: true },
    ...options,
  });
  timeByDistance(phone);
  const invite = async (coordinates, time, days = 0, lengthMin = 60) => {
    const event = phone.calendar.add({
      title: time,
      location: '',
      coordinates,
      startsAt: at(time, days),
      endsAt: at(time, days) + lengthMin * MINUTE,
    });
    await phone.wake('calendar');
    return event;
  };
  return { phone, invite };
}

const COMMUTE = { to: OFFICE, arriveBy: at('09:00'), repeatOn: [1, 2] };

describe('meetings at the user’s own office', () => {
  test.each([
    ['with every permission', {}, 10],
    ['on vague indoor fixes', {}, 120],
    ['without "always"', { locationAlways: 'blocked' }, 10],
  ])('make no sound and no history %s', async (_, permissions, accuracyM) => {
    const { phone, invite } = await phoneAt(OFFICE, { permissions });
    phone.location.accuracyM = accuracyM;
    for (const time of ['10:00', '11:30', '14:00']) await invite(OFFICE, time);
    await phone.advanceTo(at('15:00'));
    expect(phone.log).toMatchObject({ alerts: [], alarms: [] });
    expect(phone.log.routes).toHaveLength(3);
    expect(await history(phone)).toEqual([]);
  });

  test('count down once the user goes out', async () => {
    const { phone, invite } = await phoneAt(OFFICE);
    await invite(OFFICE, '10:00');
    await phone.lock();
    phone.movement.drive(spot('Café', 9000));
    await phone.advanceTo(at('09:55'));
    expect(phone.log.alarms).toMatchObject([{ at: at('09:50') }]);
  });

  test('follow an iPhone that drives off while suspended', async () => {
    const { phone, invite } = await phoneAt(OFFICE, { platform: 'ios' });
    await invite(OFFICE, '15:00');
    await phone.lock();
    await phone.advanceTo(at('13:10'));
    phone.movement.drive(HOME);
    await phone.advanceTo(at('14:40'));
    expect(kindsFired(phone)).toContain('leaveNow');
  });

  test('do not keep another trip from departing, or ring on its way', async () => {
    const { phone, invite } = await phoneAt(OFFICE);
    await invite(OFFICE, '10:00', 0, 15);
    await phone.user.addTrip({ to: spot('Client', 0), arriveBy: at('10:20') });
    await phone.advanceTo(at('09:55'));
    phone.movement.drive(HOME);
    await phone.advance(3 * MINUTE);
    expect(phone.view.underWay).toMatchObject([{ name: 'Client' }]);
    expect(phone.log.alarms).toHaveLength(1);
  });

  test('are not taken for granted on a very vague fix', async () => {
    const gym = spot('Gym', 2400);
    const { phone, invite } = await phoneAt(gym);
    await invite(gym, '12:00');
    phone.location.accuracyM = 3000;
    phone.movement.drive(HOME);
    await phone.advanceTo(at('11:58'));
    expect(phone.log.firedAt('leaveNow')).toEqual([at('11:51')]);
  });

  test('at the time of the commute are one journey with it', async () => {
    const { phone, invite } = await phoneAt(HOME);
    await invite(OFFICE, '09:00');
    await phone.user.addTrip(COMMUTE);
    await phone.advanceTo(at('08:35'));
    phone.movement.drive(OFFICE);
    await phone.advanceTo(at('10:00'));
    expect(kindsFired(phone)).toEqual(['reminder30', 'reminder10', 'leaveNow']);
    expect(await history(phone)).toMatchObject([{ outcome: 'arrived' }]);
  });
});

test('an invitation that overlaps a confirmed trip does not move its alert', async () => {
  const { phone, invite } = await phoneAt(HOME);
  await phone.user.addTrip({ to: OFFICE, arriveBy: at('10:15') });
  await invite(spot('Near the office', 11_000), '10:00');
  expect(phone.view.active.leaveAt).toBe(at('09:50'));
});

test('leave-now that was timed from a declined event is given again when due', async () => {
  const { phone, invite } = await phoneAt(HOME);
  await phone.user.addTrip({ to: OFFICE, arriveBy: at('11:00') });
  const event = await invite(spot('Far', 120_000, 180), '09:30');
  await phone.advance(2 * MINUTE);
  phone.calendar.decline(event.id);
  await phone.wake('calendar');
  expect(bookedAt(phone, 'leaveNow')).toEqual([at('10:35')]);
});

test('a new event waits for a fix instead of using yesterday’s position', async () => {
  const { phone, invite } = await phoneAt(spot('Far', 120_000, 180));
  await phone.engine.cancelTrip(
    await phone.user.addTrip({ to: OFFICE, inMin: 600 })
  );
  await phone.lock();
  phone.movement.stay(HOME);
  await phone.advanceTo(at('08:00', 1));
  phone.faults.delay('location.current', 3 * SECOND);
  await invite(SCHOOL, '09:30', 1);
  await phone.advanceTo(at('09:25', 1));
  expect(phone.log.firedAt('leaveNow')).toEqual([at('09:20', 1)]);
});

test.each([
  ['the office', OFFICE],
  ['a gym near it', spot('Gym', 11_000)],
])('tomorrow’s commute is not timed from %s', async (_, place) => {
  const { phone } = await phoneAt(HOME, { platform: 'ios' });
  await phone.user.addTrip(COMMUTE);
  await phone.advanceTo(at('08:35'));
  phone.movement.drive([OFFICE, place]);
  await phone.advanceTo(at('12:00'));
  expect(phone.view.active.leaveAt).toBe(at('08:35', 1));
});

test('without location, "I’ve arrived" moves the start of today’s trips only', async () => {
  const { phone } = await phoneAt(HOME, {
    permissions: { location: 'blocked' },
  });
  await phone.engine.changeSettings({ startAddress: spot('Home', 0) });
  const id = await phone.user.addTrip(COMMUTE);
  await phone.user.addTrip({ to: spot('Gym', 9000), arriveBy: at('18:00') });
  await phone.engine.markArrived(id);
  await phone.advance(10 * MINUTE);
  expect(bookedAt(phone, 'leaveNow').slice(0, 2)).toEqual([
    at('17:50'),
    at('08:35', 1),
  ]);
});

test('tomorrow’s commute comes right again after an afternoon further away', async () => {
  const { phone } = await phoneAt(HOME);
  await phone.user.addTrip({ ...COMMUTE, arriveBy: at('09:00', 1) });
  await phone.lock();
  phone.movement.stay(spot('Coast', 36_000, 180));
  await phone.advanceTo(at('15:00'));
  phone.movement.stay(HOME);
  await phone.advanceTo(at('20:00'));
  expect(phone.view.active.leaveAt).toBe(at('08:35', 1));
});

test('a pick-up gets its alert when the drop-off there was never seen to arrive', async () => {
  const { phone, invite } = await phoneAt(HOME);
  await invite(OFFICE, '09:00', 0, 10);
  await invite(OFFICE, '10:30', 0, 10);
  await phone.advanceTo(at('08:35'));
  phone.movement.drive([spot('Kerb', 11_800), HOME]);
  await phone.advanceTo(at('10:10'));
  expect(phone.log.alarms).toMatchObject([
    { at: at('08:35') },
    { at: at('10:05') },
  ]);
});

test('two trips to one place are both timed from home', async () => {
  const { phone } = await phoneAt(HOME);
  await phone.user.addTrip({ to: OFFICE, arriveBy: at('09:00') });
  await phone.user.addTrip({ to: OFFICE, arriveBy: at('15:15') });
  expect(bookedAt(phone, 'leaveNow')).toEqual([at('08:35'), at('14:50')]);
});

test('going straight to the second event makes no flood of requests', async () => {
  const { phone, invite } = await phoneAt(HOME);
  await invite(SCHOOL, '09:00', 0, 30);
  await invite(OFFICE, '10:00');
  await phone.advanceTo(at('08:45'));
  phone.movement.drive(OFFICE);
  await phone.advanceTo(at('10:00'));
  expect(phone.log.routes.length).toBeLessThan(100);
});

test('without "always", an event that was travelled to is in the history', async () => {
  const { phone, invite } = await phoneAt(HOME, {
    permissions: { locationAlways: 'blocked' },
  });
  await invite(OFFICE, '09:00');
  await phone.advanceTo(at('08:35'));
  phone.movement.drive(OFFICE);
  await phone.advanceTo(at('09:05'));
  expect(await history(phone)).toMatchObject([{ outcome: 'noArrival' }]);
});
