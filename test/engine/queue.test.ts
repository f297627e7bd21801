// Order, chaining and repeating trips.

import { HOME } from '../../dev/phone/world/town';
import { DAY, HOUR, MINUTE } from '../../src/domain/time';
import {
  at,
  bookedAt,
  history,
  OFFICE,
  openPhone,
  phoneWithTrip,
  queueNames,
  SCHOOL,
  spot,
} from './setUp';

const WORKDAYS = [1, 2, 3, 4, 5];
const origins = phone => phone.view.queue.map(trip => trip.startsFrom.name);

async function threeTrips() {
  const phone = await phoneWithTrip();
  await phone.user.addTrip({
    to: spot('Gym', 5000, 200),
    arriveBy: at('18:00'),
  });
  await phone.user.addTrip({ to: SCHOOL, arriveBy: at('15:00') });
  return phone;
}

test('trips queue by time, chain, and all have their alerts booked', async () => {
  const phone = await threeTrips();
  expect(queueNames(phone)).toEqual(['Office', 'School', 'Gym']);
  expect(origins(phone)).toEqual(['Current location', 'Office', 'School']);
  expect(bookedAt(phone, 'leaveNow')).toEqual(
    ['08:35', '14:35', '17:35'].map(time => at(time))
  );
});

test('a trip that must leave sooner takes over', async () => {
  const phone = await phoneWithTrip();
  await phone.user.addTrip({ to: SCHOOL, arriveBy: at('08:40') });
  expect(phone.view.queue.map(trip => [trip.name, trip.state])).toEqual([
    ['School', 'active'],
    ['Office', 'queued'],
  ]);
});

test('reordering rechains, retimes, warns and hides no alert', async () => {
  const phone = await threeTrips();
  const [, school, gym] = phone.view.queue;
  phone.routing.setDriveMinutes(30);
  await phone.engine.reorderQueue([gym.id, school.id]);
  await phone.launch({ onScreen: false });
  expect(origins(phone)).toEqual(['Current location', 'Office', 'Gym']);
  expect(phone.view.queue.map(trip => trip.outOfOrder)).toEqual([
    false,
    false,
    true,
  ]);
  expect(bookedAt(phone, 'leaveNow')).toEqual(
    ['08:35', '14:25', '17:25'].map(time => at(time))
  );
});

test('skipping a trip closes the chain over it', async () => {
  const phone = await threeTrips();
  await phone.engine.cancelTrip(phone.view.queue[1].id);
  await phone.settle();
  expect(origins(phone)).toEqual(['Current location', 'Office']);
  expect(phone.log.routes.at(-1).origin.lat).toBe(OFFICE.lat);
  expect(await history(phone)).toEqual([]);
});

test('trips on another day, or due at the same time, do not chain', async () => {
  const phone = await phoneWithTrip();
  await phone.user.addTrip({ to: SCHOOL, arriveBy: at('09:00') });
  await phone.user.addTrip({ to: SCHOOL, arriveBy: at('09:00', 1) });
  expect(origins(phone)).toEqual(Array(3).fill('Current location'));
});

describe('a repeating trip', () => {
  const arrivals = phone => phone.view.queue.map(trip => trip.arriveBy);

  test('makes each trip once, eight days ahead, and a skip drops one', async () => {
    const phone = await phoneWithTrip({}, { repeatOn: [1, 2] });
    expect(arrivals(phone)).toEqual([0, 1, 7, 8].map(day => at('09:00', day)));
    await phone.engine.cancelTrip(phone.view.queue[1].id);
    await phone.launch();
    expect(arrivals(phone)).toEqual([0, 7, 8].map(day => at('09:00', day)));
  });

  test('can be changed, paused and deleted', async () => {
    const phone = await phoneWithTrip({}, { repeatOn: [1, 2] });
    const { id } = phone.view.templates[0];
    await phone.engine.changeTemplate(id, {
      arriveTime: '10:00',
      weekdays: [1, 3],
    });
    await phone.settle();
    expect(bookedAt(phone, 'leaveNow')).toEqual(
      [0, 2, 7].map(day => at('09:35', day))
    );
    expect(phone.view.active.arriveBy).toBe(at('10:00'));

    await phone.engine.changeTemplate(id, { active: false });
    expect(arrivals(phone)).toEqual([]);
    await phone.engine.changeTemplate(id, { active: true });
    expect(arrivals(phone)).toHaveLength(3);
    await phone.engine.deleteTemplate(id);
    await phone.settle();
    expect(phone.notifications.booked).toEqual([]);
  });

  async function inBerlin(firstDay, time = '08:00', repeatOn = WORKDAYS) {
    const arriveBy = Date.parse(firstDay.replace('T', `T${time}`));
    const phone = await openPhone({
      zone: 'Europe/Berlin',
      now: arriveBy - HOUR,
    });
    await phone.user.addTrip({ to: OFFICE, arriveBy, repeatOn });
    await phone.lock();
    return phone;
  }
  const berlinTime = instant =>
    new Date(instant).toLocaleString('en-GB', {
      timeZone: 'Europe/Berlin',
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
    });

  test.each(['2027-03-25T+01:00', '2027-10-28T+02:00'])(
    'alerts once a day at 07:35 across the clock change after %s',
    async thursday => {
      const phone = await inBerlin(thursday);
      await phone.advance(5.5 * DAY);
      expect(phone.log.firedAt('leaveNow').map(berlinTime)).toEqual(
        ['Thu', 'Fri', 'Mon', 'Tue'].map(day => `${day} 07:35`)
      );
    }
  );

  test.each([
    ['2027-03-27T+01:00', '2027-03-28T03:30+02:00'],
    ['2027-10-30T+02:00', '2027-10-31T02:30+02:00'],
  ])('at 02:30 from %s falls once, on %s', async (saturday, sunday) => {
    const phone = await inBerlin(saturday, '02:30', [0]);
    expect(
      arrivals(phone).filter(
        time => Math.abs(time - Date.parse(sunday)) < 12 * HOUR
      )
    ).toEqual([Date.parse(sunday)]);
  });

  test.each(['America/New_York', 'Asia/Tokyo'])(
    'makes no duplicate after a flight to %s',
    async zone => {
      const phone = await inBerlin('2027-06-07T+02:00');
      await phone.advance(2 * HOUR);
      const ids = phone.view.queue.map(trip => trip.id);
      await phone.setZone(zone);
      expect(phone.view.queue.map(trip => trip.id)).toEqual(ids);
      const local = new Date(arrivals(phone)[0]).toLocaleString('sv', {
        timeZone: zone,
      });
      expect(local).toBe('2027-06-08 08:00:00');
    }
  );

  test('stays silent far from home, and comes back', async () => {
    const phone = await phoneWithTrip({}, { repeatOn: WORKDAYS });
    await phone.engine.cancelTrip(phone.view.active.id);
    await phone.lock();
    phone.movement.stay({ lat: 40.4, lon: -3.7 });
    await phone.advanceTo(at('20:00', 1));
    expect(phone.log.alerts).toEqual([]);
    phone.movement.stay(HOME);
    await phone.advanceTo(at('08:35', 2) + MINUTE);
    expect(phone.log.firedAt('leaveNow')).toEqual([at('08:35', 2)]);
    expect(await history(phone)).toEqual([]);
  });
});
