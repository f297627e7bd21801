// How trips end, and what they leave in the history.

import { HOUR, MINUTE, SECOND } from '../../src/domain/time';
import { draftOf } from '../../src/helpers/tripDrafts';
import {
  at,
  history,
  kindsFired,
  OFFICE,
  openPhone,
  phoneWithTrip,
  SCHOOL,
  spot,
} from './setUp';

test('a drive leaves a result with its delta and the traffic caught', async () => {
  const phone = await phoneWithTrip();
  await phone.lock();
  phone.routing.setDriveMinutes(27);
  await phone.advanceTo(at('08:10'));
  phone.routing.setDriveMinutes(20);
  await phone.advanceTo(at('08:35'));
  phone.movement.drive(OFFICE);
  await phone.advance(30 * MINUTE);
  expect(await history(phone)).toMatchObject([
    {
      outcome: 'arrived',
      deltaMin: -5,
      trafficMinCaught: 7,
      weekday: 1,
      placeName: 'Office',
    },
  ]);
  expect(phone.view.places[0].visitCount).toBe(1);
  expect(phone.bridge.plan.location).toBe('off');
});

test.each([
  [-61, -1],
  [-1, 0],
  [0, 0],
  [1, 1],
])(
  'arriving %i s after the time is a delta of %i',
  async (seconds, deltaMin) => {
    const phone = await phoneWithTrip();
    const { id } = phone.view.active;
    await phone.advanceTo(at('08:35'));
    await phone.engine.markLeft(id);
    await phone.advanceTo(at('09:00') + seconds * SECOND);
    await Promise.all([
      phone.engine.markArrived(id),
      phone.engine.markArrived(id),
    ]);
    expect(await history(phone)).toMatchObject([{ deltaMin }]);
  }
);

test.each(['ios', 'android'])(
  'school, then the office, on %s',
  async platform => {
    const phone = await openPhone({ platform, now: at('07:00') });
    await phone.user.addTrip({ to: SCHOOL, arriveBy: at('07:50') });
    await phone.user.addTrip({ to: OFFICE, arriveBy: at('08:45') });
    expect(phone.view.queue[1].startsFrom).toMatchObject({
      kind: 'chained',
      name: 'School',
    });
    await phone.lock();

    await phone.advanceTo(at('07:25'));
    phone.movement.drive(spot('Red light', 2550, 90));
    await phone.advance(8 * MINUTE);
    phone.movement.drive(SCHOOL);
    await phone.advanceTo(at('08:20'));
    expect(phone.view.underWay).toEqual([]);
    phone.movement.drive(OFFICE);
    await phone.advanceTo(at('09:00'));

    expect(phone.log.firedAt('leaveNow')).toEqual([at('07:25'), at('08:20')]);
    const [office, school] = await history(phone);
    expect(school).toMatchObject({ placeName: 'School', outcome: 'arrived' });
    expect(office).toMatchObject({ placeName: 'Office', outcome: 'arrived' });
    expect(office.departedAt).toBeGreaterThan(at('08:20'));
  }
);

test('a destination 250 m away arrives', async () => {
  const bakery = spot('Bakery', 250);
  const phone = await phoneWithTrip({}, { to: bakery });
  await phone.advanceTo(at('08:35'));
  phone.movement.walk(bakery);
  await phone.advance(5 * MINUTE);
  expect(await history(phone)).toMatchObject([
    { outcome: 'arrived', departedAt: null },
  ]);
  expect(phone.view.places[0].visitCount).toBe(1);
});

test('being there already ends the trip only in the last ten minutes, with no alarm', async () => {
  const phone = await phoneWithTrip({}, { to: spot('Next door', 40) });
  await phone.advanceTo(at('08:24'));
  expect(phone.view.active).not.toBeNull();
  await phone.advanceTo(at('08:40'));
  expect(kindsFired(phone)).not.toContain('leaveNow');
  expect(await history(phone)).toMatchObject([{ outcome: 'arrived' }]);
  expect(phone.view.places[0].visitCount).toBe(0);
});

test('a GPS jump onto the destination does not end the trip', async () => {
  const phone = await phoneWithTrip();
  await phone.advanceTo(at('08:30:10'));
  await phone.jumpGps(12_000);
  await phone.advanceTo(at('08:36'));
  expect(phone.view.active.state).toBe('leaveNow');
});

test('a missed trip is recorded and does not block the next', async () => {
  const phone = await phoneWithTrip();
  await phone.user.addTrip({ to: SCHOOL, arriveBy: at('11:00') });
  await phone.lock();
  await phone.advanceTo(at('09:01'));
  expect(await history(phone)).toMatchObject([
    { outcome: 'missed', deltaMin: null },
  ]);
  expect(phone.view.active).toMatchObject({
    name: 'School',
    startsFrom: { kind: 'phone' },
  });
});

test('with no arrival within two hours, location stops and no time is recorded', async () => {
  const phone = await phoneWithTrip();
  await phone.lock();
  await phone.advanceTo(at('08:35'));
  phone.movement.drive(SCHOOL);
  await phone.advanceTo(at('10:59'));
  expect(phone.bridge.plan.location).toBe('precise');
  await phone.advanceTo(at('11:01'));
  expect(phone.bridge.plan).toMatchObject({ location: 'off', liveUntil: null });
  expect(await history(phone)).toMatchObject([
    { outcome: 'noArrival', arrivedAt: null },
  ]);
});

test('a first fix after a gap across the arrival time proves no time', async () => {
  const phone = await phoneWithTrip();
  await phone.advanceTo(at('08:35'));
  phone.movement.drive(OFFICE);
  await phone.advance(2 * MINUTE);
  phone.location.hasSignal = false;
  await phone.advance(HOUR);
  phone.location.hasSignal = true;
  await phone.advance(2 * MINUTE);
  expect(await history(phone)).toMatchObject([
    { outcome: 'noArrival', arrivedAt: null },
  ]);
});

test('fixes stored while JS was not running are judged at their own times', async () => {
  const phone = await phoneWithTrip();
  await phone.advanceTo(at('08:30'));
  phone.kill();
  phone.location.hasSignal = false;
  phone.location.stored = [
    { ...spot('', 500), at: at('08:36'), accuracyM: 10, speedMps: 10 },
    { ...OFFICE, at: at('08:56'), accuracyM: 10, speedMps: 0 },
  ];
  await phone.advanceTo(at('15:00'));
  await phone.open();
  expect(await history(phone)).toMatchObject([
    { outcome: 'arrived', departedAt: at('08:36'), deltaMin: -4 },
  ]);
  expect(phone.location.stored).toEqual([]);
});

test('deleting a place cancels its trips and leaves its history whole', async () => {
  const phone = await phoneWithTrip({}, { repeatOn: [1, 2] });
  await phone.engine.markArrived(phone.view.active.id);
  await phone.engine.deletePlace(phone.view.places[0].id);
  await phone.launch();
  expect(phone.view).toMatchObject({ places: [], queue: [], templates: [] });
  expect(await history(phone)).toMatchObject([{ placeName: 'Office' }]);
});

test('driving past the door two hours early does not end the trip', async () => {
  const phone = await phoneWithTrip({}, { to: SCHOOL, arriveBy: at('10:30') });
  await phone.lock();
  phone.movement.drive(spot('Home', 6000, 90));
  await phone.advanceTo(at('10:10'));
  expect(phone.log.firedAt('leaveNow')).toEqual([at('10:05')]);
});

test('a quick drop-off short of the school gate still lets the next trip end', async () => {
  const phone = await phoneWithTrip({}, { to: SCHOOL, arriveBy: at('08:25') });
  await phone.user.addTrip({ to: OFFICE, arriveBy: at('09:00') });
  await phone.lock();
  await phone.advanceTo(at('08:15'));
  phone.movement.drive(spot('Kerb', 2800, 90));
  await phone.advance(360 * SECOND);
  phone.movement.drive(OFFICE);
  await phone.advanceTo(at('08:50'));
  expect(phone.log.firedAt('leaveNow')).toEqual([at('08:00')]);
  expect(await history(phone)).toMatchObject([
    { placeName: 'Office', outcome: 'arrived' },
    { placeName: 'School', outcome: 'noArrival' },
  ]);
  expect(phone.bridge.plan.location).toBe('off');
});

test('an iPhone that slept through the alert still records the drive', async () => {
  const phone = await phoneWithTrip(
    { platform: 'ios' },
    { arriveBy: at('09:00', 1) }
  );
  phone.background.refreshEvery = null;
  await phone.lock();
  await phone.advanceTo(at('08:35', 1));
  phone.movement.drive(OFFICE);
  await phone.advanceTo(at('12:00', 1));
  await phone.open();
  expect(await history(phone)).toMatchObject([
    { outcome: 'arrived', deltaMin: -5 },
  ]);
});

test.each([160, 210])(
  'a repeating walk of %i m alerts, and arrives after it began',
  async metres => {
    const school = spot('School', metres);
    const phone = await phoneWithTrip({}, { to: school, repeatOn: [1, 2] });
    await phone.engine.cancelTrip(phone.view.active.id);
    await phone.lock();
    await phone.advanceTo(at('08:53', 1));
    phone.movement.walk(school);
    await phone.advance(5 * MINUTE);
    expect(phone.log.firedAt('leaveNow')).toEqual([at('08:35', 1)]);
    expect(await history(phone)).toMatchObject([{ deltaMin: -6 }]);
  }
);

test('an early minute at the door is an arrival, also on fixes with no speed', async () => {
  const phone = await phoneWithTrip({}, { to: SCHOOL });
  const measure = phone.location.measure.bind(phone.location);
  phone.location.measure = () => ({ ...measure(), speedMps: null });
  await phone.advanceTo(at('08:20'));
  phone.movement.drive(SCHOOL);
  await phone.advanceTo(at('08:26'));
  phone.movement.drive(OFFICE);
  await phone.advanceTo(at('08:40'));
  expect(await history(phone)).toMatchObject([{ deltaMin: -35 }]);
});

test('after an edit made offline, passing the old destination is no arrival', async () => {
  const phone = await phoneWithTrip({}, { to: spot('Old', 3000) });
  await phone.setAirplaneMode(true);
  const draft = {
    ...draftOf(phone.view.active),
    destination: { ...OFFICE, placeId: null },
  };
  await phone.engine.confirmTrip(draft, await phone.engine.previewTrip(draft), {
    typedMin: 20,
  });
  await phone.advanceTo(at('08:50'));
  phone.movement.drive(OFFICE);
  await phone.advanceTo(at('09:20'));
  expect(await history(phone)).toMatchObject([{ deltaMin: 10 }]);
});
