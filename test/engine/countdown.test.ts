// The number, its refreshes and what happens when they fail.

import { minutesLeft } from '../../src/domain/countdown';
import { HOUR, MINUTE, SECOND } from '../../src/domain/time';
import {
  at,
  bookedAt,
  OFFICE,
  openPhone,
  phoneWithTrip,
  SCHOOL,
} from './setUp';

const minutes = phone => minutesLeft(phone.view.active.leaveAt, phone.now);
const isStale = phone => phone.view.active.staleAt <= phone.now;

test('60 minutes out, a 20-minute drive and a buffer of 5 leave 35', async () => {
  expect(minutes(await phoneWithTrip())).toBe(35);
});

test('a jam moves the lock screen and the booked alert with no screen mounted', async () => {
  const phone = await phoneWithTrip();
  await phone.lock();
  phone.routing.setDriveMinutes(28);
  await phone.advance(2 * MINUTE);
  expect(phone.lockScreen.trip().leaveAt).toBe(at('08:27'));
  expect(bookedAt(phone, 'leaveNow')).toEqual([at('08:27')]);
  expect(phone.alarms.booked.map(alarm => alarm.at)).toEqual([at('08:27')]);
});

test('the background asks hourly, then every 5, 2 and 1 minutes', async () => {
  const phone = await phoneWithTrip({}, { arriveBy: at('14:25') });
  await phone.lock();
  await phone.advanceTo(at('13:59'));
  const times = phone.log.routes.map(request => request.at);
  const gapAfter = time => {
    const index = times.findIndex(asked => asked >= at(time));
    return (times[index + 1] - times[index]) / MINUTE;
  };
  expect(['09:00', '11:30', '13:10', '13:50'].map(gapAfter)).toEqual([
    60, 5, 2, 1,
  ]);
});

test('a trip set a day ahead costs at most 90 requests', async () => {
  const phone = await phoneWithTrip({}, { arriveBy: at('08:00', 1) });
  await phone.lock();
  await phone.advanceTo(at('07:35', 1));
  expect(phone.log.firedAt('leaveNow')).toEqual([at('07:35', 1)]);
  expect(phone.log.routes.length).toBeLessThanOrEqual(90);
});

test.each(['open', 'tick', 'fix', 'clock', 'launch'])(
  'a hundred %s wakes in a minute make at most two requests',
  async reason => {
    const phone = await phoneWithTrip();
    await phone.advanceTo(at('08:25:30'));
    phone.log.clear();
    for (let count = 0; count < 100; count++) {
      await (reason === 'launch' ? phone.launch() : phone.wake(reason));
      await phone.advance(590);
    }
    expect(phone.log.routes.length).toBeGreaterThan(0);
    expect(phone.log.routes.length).toBeLessThanOrEqual(2);
  }
);

test.each(['offline', 'refused', 'busy', 'noRoute', 'badReply'])(
  'a refresh that ends %s keeps the estimate, marks it stale and is retried',
  async failure => {
    const phone = await phoneWithTrip();
    phone.faults.fail('routing', failure, { times: 1 });
    await phone.advance(2 * MINUTE);
    expect(phone.view.active).toMatchObject({ failure, leaveAt: at('08:35') });
    expect(isStale(phone)).toBe(true);
    await phone.advance(2 * MINUTE);
    expect(isStale(phone)).toBe(false);
  }
);

test('an estimate goes stale after two missed refreshes', async () => {
  const phone = await phoneWithTrip();
  expect(phone.view.active.staleAt).toBe(at('08:04'));
  expect(phone.lockScreen.trip().staleAt).toBe(at('08:04'));
});

test('with no estimate there is no leave time until minutes are typed', async () => {
  const phone = await openPhone();
  await phone.setAirplaneMode(true);
  const id = await phone.user.addTrip({ to: OFFICE });
  expect(phone.view.active).toMatchObject({
    leaveAt: null,
    failure: 'offline',
  });
  await expect(phone.engine.typeTravelMinutes(id, 0)).rejects.toThrow('from 1');

  await phone.engine.typeTravelMinutes(id, 30);
  await phone.settle();
  expect(bookedAt(phone, 'leaveNow')).toEqual([at('08:25')]);

  await phone.setAirplaneMode(false);
  await phone.advance(2 * MINUTE);
  expect(phone.view.active.leaveAt).toBe(at('08:35'));
});

test('a trip that never gets an estimate warns the user in good time', async () => {
  const phone = await openPhone();
  await phone.setAirplaneMode(true);
  await phone.user.addTrip({ to: OFFICE, arriveBy: at('12:00') });
  phone.kill();
  await phone.advance(4 * HOUR);
  expect(phone.log.firedAt('noEstimate')).toEqual([at('10:30')]);
});

test('a reply that arrives after an edit is dropped', async () => {
  const phone = await phoneWithTrip();
  phone.routing.setDriveMinutes(45);
  phone.faults.delay('routing', 7 * SECOND, { times: 1 });
  await phone.advance(2 * MINUTE);
  phone.routing.setDriveMinutes(10);
  const { id } = phone.view.active;
  await phone.user.addTrip({ id, to: SCHOOL, arriveBy: at('09:00') });
  await phone.advance(8 * SECOND);
  expect(phone.view.active).toMatchObject({
    name: 'School',
    leaveAt: at('08:45'),
  });
});

test('a double tap on Confirm makes one trip, place and template', async () => {
  const phone = await openPhone();
  const draft = {
    id: 'draft',
    destination: { ...OFFICE, placeId: null },
    origin: null,
    arriveBy: at('09:00'),
    mode: 'drive',
    bufferOverrideMin: null,
    repeatOn: [1],
  };
  const preview = await phone.engine.previewTrip(draft);
  const confirm = () =>
    phone.engine.confirmTrip(draft, preview, { routeIndex: 0 });
  await Promise.all([confirm(), confirm()]);
  expect(phone.view.queue.map(trip => trip.arriveBy)).toEqual([
    at('09:00'),
    at('09:00', 7),
  ]);
  expect(phone.view.places).toHaveLength(1);
  expect(phone.view.templates).toHaveLength(1);
});

test.each([
  [{ arriveBy: at('07:59') }, 'in the future'],
  [{ arriveBy: NaN }, 'date and time'],
  [{ bufferOverrideMin: 91 }, '0 to 90'],
  [{ repeatOn: [] }, 'at least one day'],
])('a draft with %j is refused and saves nothing', async (fields, message) => {
  const phone = await openPhone();
  await expect(phone.user.addTrip(fields)).rejects.toThrow(message);
  expect(phone.view).toMatchObject({ queue: [], places: [] });
});

test('without location a trip starts from the start address', async () => {
  const phone = await phoneWithTrip({ permissions: { location: 'blocked' } });
  expect(phone.view.active).toMatchObject({
    failure: 'noOrigin',
    leaveAt: null,
  });
  await phone.engine.changeSettings({ startAddress: SCHOOL });
  await phone.settle();
  expect(phone.view.active).toMatchObject({
    failure: null,
    leaveAt: at('08:35'),
    startsFrom: { name: 'School' },
  });
});

test('widgets reload once the leave time is a minute from what they hold', async () => {
  const phone = await phoneWithTrip();
  await phone.lock();
  phone.routing.setDriveMinutes(20.5);
  await phone.advance(2 * MINUTE);
  expect(phone.lockScreen.trip().leaveAt).toBe(at('08:34:30'));
  expect(phone.bridge.widgets.trips[0].leaveAt).toBe(at('08:35'));
  phone.routing.setDriveMinutes(21);
  await phone.advance(2 * MINUTE);
  expect(phone.bridge.widgets.trips[0].leaveAt).toBe(at('08:34'));
});

test('the snapshot stays under 4 KB with many trips and the longest names', async () => {
  const phone = await openPhone();
  for (let index = 1; index <= 10; index++) {
    const name = (index % 2 ? '𠮷' : '\u0001').repeat(99);
    await phone.user.addTrip({
      to: { ...OFFICE, name, lon: index },
      inMin: 60 * index,
    });
  }
  const { snapshot } = phone.bridge.plan;
  expect(snapshot.trips).toHaveLength(6);
  expect(Buffer.byteLength(JSON.stringify(snapshot))).toBeLessThan(4096);
});

test('with no trip, nothing runs', async () => {
  const phone = await phoneWithTrip();
  await phone.engine.cancelTrip(phone.view.active.id);
  await phone.settle();
  expect(phone.bridge.plan).toMatchObject({
    alarms: [],
    fences: [],
    location: 'off',
    liveUntil: null,
    nextWakeAt: null,
  });
  expect(phone.lockScreen.trip()).toBeNull();
  expect(phone.notifications.booked).toEqual([]);
});

test('a busy service is asked hourly, not every minute, about a distant trip', async () => {
  const phone = await phoneWithTrip({}, { arriveBy: at('20:00') });
  await phone.lock();
  phone.faults.fail('routing', 'busy');
  await phone.advance(5 * HOUR);
  expect(phone.log.routes).toHaveLength(6);
});
