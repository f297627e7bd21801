// Whatever commands, fixes, failures and restarts come, in whatever order,
// these things hold after each of them.

import fc from 'fast-check';
import { HOME } from '../../dev/phone/world/town';
import { CommandError } from '../../src/domain/errors';
import { MINUTE } from '../../src/domain/time';
import { history, OFFICE, openPhone, SCHOOL, spot } from './setUp';

const PLACES = [OFFICE, SCHOOL, spot('Bakery', 250), spot('Gym', 1200, 200)];
const pick = (items, n) => items[n % items.length];
const openTrips = ({ view }) => [...view.queue, ...view.underWay];

/** A step that needs a trip, and does nothing without one. */
const onTrip = act => (run, n) => {
  const trip = pick(openTrips(run.phone), n);
  return trip && act(run, trip, n);
};

const STEPS = {
  async add({ phone, added }, n) {
    added.add(await phone.user.addTrip({ to: pick(PLACES, n), inMin: 10 + n }));
  },
  repeat: ({ phone }, n) =>
    phone.user.addTrip({ to: pick(PLACES, n), inMin: 30 + n, repeatOn: [1] }),
  edit: onTrip(({ phone }, { id }, n) =>
    phone.user.addTrip({ id, to: pick(PLACES, n), inMin: 10 + n })
  ),
  cancel: onTrip(async ({ phone, added }, { id }) => {
    await phone.engine.cancelTrip(id);
    added.delete(id);
  }),
  left: onTrip(({ phone }, { id }) => phone.engine.markLeft(id)),
  notLeft: onTrip(({ phone }, { id }) => phone.engine.markNotLeft(id)),
  arrived: onTrip(({ phone }, { id }) => phone.engine.markArrived(id)),
  reorder: ({ phone }) =>
    phone.engine.reorderQueue(phone.view.queue.map(trip => trip.id).reverse()),
  event({ phone }, n) {
    phone.calendar.add({
      title: `Event ${n}`,
      coordinates: pick([null, HOME, ...PLACES], n),
      startsAt: phone.now + (20 + n) * MINUTE,
    });
    return phone.wake('calendar');
  },
  wait: ({ phone }, n) => phone.advance((n * MINUTE) / 3),
  pause: ({ phone }, n) => phone.advance(n * 1000),
  drive: ({ phone }, n) => phone.movement.drive(pick([HOME, ...PLACES], n), 30),
  jump: ({ phone }, n) => phone.jumpGps(100 * n),
  traffic: ({ phone }, n) => phone.routing.setDriveMinutes(1 + (n % 45)),
  offline: ({ phone }, n) => phone.setAirplaneMode(n % 2 === 0),
  lock: ({ phone }) => phone.lock(),
  restart: ({ phone }, n) => phone.launch({ onScreen: n % 2 === 0 }),
  async lieDead({ phone }, n) {
    phone.kill();
    await phone.advance(n * MINUTE);
    phone.notifications.shown = [];
    await phone.reboot();
  },
};

async function checkInvariants({ phone, added }) {
  const { queue } = phone.view;
  expect(
    queue.filter(trip => trip.state !== 'queued').length
  ).toBeLessThanOrEqual(1);

  const ids = [
    ...openTrips(phone).map(trip => trip.id),
    ...(await history(phone)).map(result => result.tripId),
  ];
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids).toEqual(expect.arrayContaining([...added]));

  const leaveNows = alerts => alerts.filter(({ kind }) => kind === 'leaveNow');
  // Whether a trip to where the user already is keeps its alert depends on the last fix.
  const booked = leaveNows(phone.notifications.booked).filter(
    ({ id }) => !queue.some(trip => trip.dormant && id.startsWith(trip.id))
  );
  const fired = phone.log.alerts.map(alert => alert.id);
  const idOf = trip => `${trip.id}.${trip.revision}.leaveNow`;
  const timed = queue.filter(
    trip => trip.estimate && !trip.addressIssue && !trip.dormant
  );
  expect(new Set(booked.map(({ id, at }) => [id, at]))).toEqual(
    new Set(
      timed
        .filter(trip => !fired.includes(idOf(trip)))
        .map(trip => [idOf(trip), trip.leaveAt])
    )
  );
  expect(new Set(fired).size).toBe(fired.length);

  const perInstant = new Map();
  phone.log.routes.forEach(({ at }) =>
    perInstant.set(at, (perInstant.get(at) ?? 0) + 1)
  );
  expect(Math.max(0, ...perInstant.values())).toBeLessThan(60);
}

test('no trip, result or leave-now is lost or doubled', async () => {
  const step = fc.tuple(
    fc.constantFrom('add', 'wait', 'wait', ...Object.keys(STEPS)),
    fc.nat(120)
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 40, size: 'max' }),
      async steps => {
        const phone = await openPhone({
          settings: { calendarAutoStart: true },
        });
        const run = { phone, added: new Set() };
        for (const [name, n] of steps) {
          try {
            await STEPS[name](run, n);
          } catch (error) {
            if (!(error instanceof CommandError)) throw error;
          }
          await phone.settle();
          await checkInvariants(run);
        }

        await phone.wake('tick');
        phone.log.clear();
        await phone.wake('tick');
        expect(phone.log).toMatchObject({ writes: [], routes: [], alerts: [] });
      }
    ),
    { seed: 20270412, numRuns: 60 }
  );
});
