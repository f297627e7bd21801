// Events become trips, and the trips follow what happens to the events.

import { CommandError } from '../../src/domain/errors';
import { HOUR, MINUTE } from '../../src/domain/time';
import { draftOf } from '../../src/helpers/tripDrafts';
import {
  at,
  bookedAt,
  history,
  kindsFired,
  OFFICE,
  openPhone,
  queueNames,
} from './setUp';

const ADDRESS = '14 Harbour Street, Leith';

async function calendarPhone(options = {}) {
  const phone = await openPhone({
    settings: { calendarAutoStart: true },
    ...options,
  });
  await phone.lock();
  const sync = () => phone.wake('calendar');
  const add = async details => {
    const event = phone.calendar.add({
      title: 'Dentist',
      location: ADDRESS,
      ...details,
    });
    await sync();
    return event;
  };
  return { phone, add, sync };
}

test('an event 3 hours ahead starts by itself and alerts once, with no screen', async () => {
  const { phone, add } = await calendarPhone();
  await add({ startsAt: at('11:00') });
  expect(phone.view.queue).toMatchObject([
    { state: 'queued', confirmed: false },
  ]);
  await phone.advanceTo(at('09:34'));
  expect(phone.lockScreen.trip()).toBeNull();
  await phone.advanceTo(at('09:35'));
  expect(phone.view.active.source).toBe('calendar');
  expect(phone.lockScreen.trip().leaveAt).toBe(at('10:35'));
  await phone.advanceTo(at('13:00'));
  expect(phone.log.firedAt('leaveNow')).toEqual([at('10:35')]);
  expect(phone.log.alarms).toHaveLength(1);
  expect(phone.view.places).toEqual([]);
});

test('with a position over an hour old it notifies, but rings no alarm', async () => {
  const { phone, add } = await calendarPhone({ platform: 'ios' });
  await add({ startsAt: at('18:00') });
  phone.kill();
  await phone.advanceTo(at('18:00'));
  expect(phone.log.firedAt('leaveNow')).toEqual([at('17:35')]);
  expect(phone.log.alarms).toEqual([]);
});

test('a moved or relocated event takes its trip along', async () => {
  const { phone, add, sync } = await calendarPhone();
  const { id } = await add();
  const [before] = phone.view.queue;
  phone.calendar.move(id, HOUR);
  await sync();
  expect(bookedAt(phone, 'leaveNow')).toEqual([at('10:35')]);
  phone.calendar.change(id, { location: '9 Mill Lane, Bath' });
  phone.routing.setDriveMinutes(40);
  await sync();
  expect(phone.view.queue).toMatchObject([
    { id: before.id, leaveAt: at('10:15') },
  ]);
  expect(phone.view.queue[0].placeId).not.toBe(before.placeId);
});

test.each([
  ['deleted', (calendar, id) => calendar.delete(id)],
  ['declined', (calendar, id) => calendar.decline(id)],
  ['cancelled', (calendar, id) => calendar.change(id, { cancelled: true })],
  ['made all-day', (calendar, id) => calendar.change(id, { allDay: true })],
  [
    'moved online',
    (calendar, id) => calendar.change(id, { location: 'https://zoom.us/j/1' }),
  ],
])(
  'an event that is %s loses its trip, alerts and activity',
  async (_, change) => {
    const { phone, add, sync } = await calendarPhone();
    const { id } = await add({ startsAt: at('09:15') });
    expect(phone.lockScreen.trip()).not.toBeNull();
    change(phone.calendar, id);
    await sync();
    expect(phone.view.queue).toEqual([]);
    expect(phone.lockScreen.trip()).toBeNull();
    expect([...phone.notifications.booked, ...phone.alarms.booked]).toEqual([]);
  }
);

test('copies in two calendars make one trip, which stays skipped when both move', async () => {
  const { phone, add, sync } = await calendarPhone();
  const [first, second] = phone.calendar.accounts;
  const events = [
    await add({ calendarId: first.id }),
    await add({ calendarId: second.id, location: `${ADDRESS}, UK` }),
  ];
  expect(phone.view.queue).toHaveLength(1);
  await phone.engine.cancelTrip(phone.view.queue[0].id);
  phone.kill();
  events.forEach(({ id }) => phone.calendar.move(id, HOUR));
  await phone.launch();
  await sync();
  expect(phone.view.queue).toEqual([]);
});

test('a shared copy of a declined event makes no trip', async () => {
  const { phone, add } = await calendarPhone();
  await add({ declined: true });
  await add({ calendarId: phone.calendar.accounts[1].id });
  expect(phone.view.queue).toEqual([]);
});

test('an event whose id changes on a resync keeps its trip and repeats no alert', async () => {
  const { phone, add, sync } = await calendarPhone();
  const { id } = await add({ startsAt: at('08:30') });
  await phone.advanceTo(at('08:10'));
  phone.calendar.change(id, { id: 'after resync' });
  await sync();
  expect(phone.log.firedAt('leaveNow')).toEqual([at('08:05')]);
});

test('skipping Monday’s repeat keeps Tuesday’s, and the text is looked up once', async () => {
  const { phone, add } = await calendarPhone();
  await add({ id: 'series@1', startsAt: at('10:00') });
  await add({
    id: 'series@2',
    startsAt: at('10:00', 1),
    location: ADDRESS.toUpperCase(),
  });
  await phone.engine.cancelTrip(phone.view.queue[0].id);
  await phone.advanceTo(at('11:00', 1));
  expect(phone.log.firedAt('leaveNow')).toEqual([at('09:35', 1)]);
  expect(phone.log.geocodes).toHaveLength(1);
});

test('arriving early does not make the trip again', async () => {
  const { phone, add, sync } = await calendarPhone();
  await add();
  await phone.engine.markArrived(phone.view.queue[0].id);
  await sync();
  expect(phone.view.queue).toEqual([]);
});

test('a failed read or a revoked permission cancels nothing', async () => {
  const { phone, add, sync } = await calendarPhone();
  await add();
  phone.faults.fail('calendar', new Error('query failed'));
  await sync();
  expect(phone.view.problems.calendarUnreadable).toBe(true);
  phone.faults.clear();
  await phone.setPermission('calendar', 'blocked');
  await phone.advanceTo(at('09:40'));
  expect(phone.log.firedAt('leaveNow')).toEqual([at('09:35')]);
});

test.each([{ calendarAutoStart: false }, { calendarIds: [] }])(
  '%j withdraws unconfirmed trips only',
  async change => {
    const { phone, add } = await calendarPhone();
    await add();
    await add({ title: 'Vet', startsAt: at('14:00') });
    const { id, arriveBy, place } = phone.view.queue[1];
    await phone.user.addTrip({ id, arriveBy, to: place });
    await phone.engine.changeSettings(change);
    await phone.settle();
    expect(bookedAt(phone, 'leaveNow')).toEqual([at('13:35')]);
    expect(phone.view.places).toEqual([]);
  }
);

test('an event first seen offline is looked up when the network returns', async () => {
  const { phone, add } = await calendarPhone();
  await phone.setAirplaneMode(true);
  await add();
  expect(phone.view.queue).toMatchObject([{ addressIssue: 'pending' }]);
  await phone.setAirplaneMode(false);
  await phone.advance(5 * MINUTE);
  expect(bookedAt(phone, 'leaveNow')).toEqual([at('09:35')]);
});

test('saved places and coordinates resolve without the geocoder', async () => {
  const { phone, add } = await calendarPhone();
  await phone.user.addPlace('Office', { ...OFFICE, defaultBufferMin: 0 });
  await add({ location: '  OFFICE ' });
  await add({
    title: 'Picnic',
    location: '',
    coordinates: { lat: 51.6, lon: -0.1 },
    startsAt: at('13:00'),
  });
  expect(queueNames(phone)).toEqual(['Office', 'Picnic']);
  expect(phone.view.queue[0].leaveAt).toBe(at('09:40'));
  expect(phone.log.geocodes).toEqual([]);
});

test('neither titles nor passcodes are sent, and passcodes are not stored', async () => {
  const { phone, add } = await calendarPhone();
  await add({ location: `${ADDRESS}; https://zoom.us/j/812?pwd=Hush77` });
  expect(phone.log.geocodes.map(({ query }) => query)).toEqual([ADDRESS]);
  expect(JSON.stringify(phone.storage.entries)).not.toContain('Hush77');
});

test.each([
  ['notFound', routing => (routing.placesFor = () => [])],
  [
    'area',
    routing => (routing.placesFor = () => [{ ...OFFICE, isArea: true }]),
  ],
  ['tooFar', routing => routing.setDriveMinutes(301)],
])(
  'an address that is %s gets one notice and no alarm',
  async (addressIssue, spoil) => {
    const { phone, add } = await calendarPhone();
    spoil(phone.routing);
    await add();
    expect(phone.view).toMatchObject({
      active: null,
      queue: [{ addressIssue }],
    });
    await phone.advanceTo(at('12:00'));
    expect(kindsFired(phone)).toEqual(['checkAddress']);
    expect(phone.log.alarms).toEqual([]);
    expect(await history(phone)).toEqual([]);
  }
);

test('moving an event with an unknown address does not repeat the notice', async () => {
  const { phone, add, sync } = await calendarPhone();
  phone.routing.placesFor = () => [];
  phone.calendar.move((await add()).id, HOUR);
  await sync();
  expect(kindsFired(phone)).toEqual(['checkAddress']);
});

test('an event that can never be looked up warns the user', async () => {
  const { phone, add } = await calendarPhone();
  await phone.setAirplaneMode(true);
  await add();
  await phone.advanceTo(at('10:00'));
  expect(phone.log.alerts).toMatchObject([
    { kind: 'noEstimate', at: at('08:30') },
  ]);
});

test.each([
  ['moved', (calendar, id) => calendar.move(id, -HOUR), [at('09:00')]],
  ['deleted', (calendar, id) => calendar.delete(id), []],
])(
  'confirming an event that was %s meanwhile is refused',
  async (_, change, arrivals) => {
    const { phone, add, sync } = await calendarPhone();
    const event = await add();
    const [trip] = phone.view.queue;
    change(phone.calendar, event.id);
    await sync();
    await expect(phone.user.addTrip(draftOf(trip))).rejects.toThrow(
      CommandError
    );
    expect(phone.view.queue.map(({ arriveBy }) => arriveBy)).toEqual(arrivals);
  }
);

test('a corrected address mends other events now, and later ones', async () => {
  const { phone, add } = await calendarPhone();
  phone.routing.placesFor = () => [];
  await add();
  await add({ startsAt: at('16:00') });
  const { id, arriveBy } = phone.view.queue[0];
  await phone.user.addTrip({ id, arriveBy, to: OFFICE });
  await phone.launch();
  await add({ startsAt: at('20:00') });
  expect(queueNames(phone)).toEqual(['Office', 'Office', 'Office']);
  expect(phone.log.geocodes).toHaveLength(1);
});

test('a second sync of 200 unchanged events makes no request and no write', async () => {
  const { phone, sync } = await calendarPhone();
  for (let index = 0; index < 200; index++) {
    phone.calendar.add({
      location: `${index + 1} Harbour Street, Leith`,
      startsAt: at('12:00') + index * 5 * MINUTE,
    });
  }
  await sync();
  expect(phone.view.queue.filter(trip => trip.leaveAt)).toHaveLength(200);
  phone.log.clear();
  await sync();
  expect(phone.log).toMatchObject({
    geocodes: [],
    routes: [],
    writes: [],
    plans: [],
  });
});

describe('paid rules', () => {
  async function threeEvents(paid) {
    const { phone, add } = await calendarPhone({ paid });
    await add({
      title: 'Job INTERVIEW',
      startsAt: at('10:00'),
      endsAt: at('11:00'),
    });
    await add({
      title: 'Interviewing course',
      location: '2 Mill Lane',
      startsAt: at('11:10'),
      endsAt: at('12:00'),
    });
    await add({
      title: 'Lunch',
      location: '3 Kiln Way',
      startsAt: at('12:20'),
      endsAt: at('13:00'),
    });
    return phone.view.queue.map(trip => [
      trip.buffer.meeting,
      trip.conflictsWith,
    ]);
  }

  test('flag too short a gap, and add 5 minutes for a whole keyword', async () => {
    expect(await threeEvents(true)).toEqual([
      [5, 'Interviewing course'],
      [0, 'Job INTERVIEW'],
      [0, null],
    ]);
  });

  test('do nothing for a free user', async () => {
    expect(await threeEvents(false)).toEqual(Array(3).fill([0, null]));
  });
});
