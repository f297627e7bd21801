// The paid buffers, weather and routes, and access to them.

import { totalBufferMin } from '../../src/domain/countdown';
import { DAY, HOUR, MINUTE } from '../../src/domain/time';
import { draftOf } from '../../src/helpers/tripDrafts';
import { at, bookedAt, OFFICE, openPhone, phoneWithTrip } from './setUp';

const MONDAY_12 = [null, 12, null, null, null, null, null];

async function bufferWith(paid, place, trip = {}) {
  const phone = await openPhone({ paid });
  await phone.user.addPlace('Office', {
    ...OFFICE,
    parkingBufferMin: 0,
    defaultBufferMin: null,
    ...place,
  });
  phone.weather.outlook = { condition: 'snow', precipProb: 0.9 };
  await phone.user.addTrip({ to: OFFICE, inMin: 180, ...trip });
  return phone.view.active.buffer;
}

test('a free user’s buffer is the base alone, whatever is stored', async () => {
  const buffer = await bufferWith(false, {
    defaultBufferMin: 7,
    parkingBufferMin: 9,
    weekdayBufferMin: MONDAY_12,
  });
  expect([buffer.base, totalBufferMin(buffer)]).toEqual([7, 7]);
});

test.each([
  [{}, {}, [5, 0]],
  [{ defaultBufferMin: 0 }, {}, [0, 0]],
  [{ defaultBufferMin: 7, weekdayBufferMin: MONDAY_12 }, {}, [0, 12]],
  [
    { defaultBufferMin: 7, weekdayBufferMin: MONDAY_12 },
    { bufferOverrideMin: 0 },
    [0, 0],
  ],
])(
  'with place %j and trip %j, base and weekday are %j',
  async (place, trip, expected) => {
    const { base, weekday } = await bufferWith(true, place, trip);
    expect([base, weekday]).toEqual(expected);
  }
);

test('paid parts add up, to at most 90 minutes', async () => {
  const buffer = await bufferWith(true, { parkingBufferMin: 8 });
  expect(buffer).toMatchObject({
    base: 5,
    parking: 8,
    firstTime: 5,
    weather: 10,
  });
  expect(totalBufferMin(await bufferWith(true, { parkingBufferMin: 85 }))).toBe(
    90
  );
});

describe('the learned adjustment', () => {
  async function afterMondays(minutesEarly, place = {}) {
    const phone = await openPhone({
      paid: true,
      permissions: { locationAlways: 'blocked' },
    });
    await phone.user.addPlace('Office', {
      ...OFFICE,
      parkingBufferMin: 0,
      defaultBufferMin: null,
      ...place,
    });
    for (const [week, early] of minutesEarly.entries()) {
      const id = await phone.user.addTrip({ to: OFFICE });
      await phone.advanceTo(at('08:40', 7 * week));
      await phone.engine.markLeft(id);
      await phone.advanceTo(at('09:00', 7 * week) - early * MINUTE);
      await phone.engine.markArrived(id);
      await phone.advanceTo(at('08:00', 7 * week + 7));
      await phone.launch();
    }
    return phone;
  }
  const monday = phone => phone.view.places[0].learnedAdjustMin[1];

  test('three arrivals 4 minutes early move Monday, and only Monday, 4 later', async () => {
    const phone = await afterMondays([4, 4, 4]);
    await phone.user.addTrip({ to: OFFICE, repeatOn: [1, 2] });
    expect(bookedAt(phone, 'leaveNow').slice(0, 2)).toEqual([
      at('08:39', 21),
      at('08:35', 22),
    ]);
    await phone.engine.resetLearned(phone.view.places[0].id);
    expect(phone.view.active.leaveAt).toBe(at('08:35', 21));
  });

  test.each([
    [[4, 4], 0],
    [[4, 1, 4], 0],
    [[3, 20, 6], -6],
    [[14, 15, 16], -10],
    [[4, 4, 4, 0, 0, 0], -4],
    [[4, 4, 4, -1], 0],
    [[4, 4, 4, -1, 4, 4], 0],
  ])('arrivals %j minutes early give %i', async (minutesEarly, expected) => {
    expect(monday(await afterMondays(minutesEarly))).toBe(expected);
  });

  test('time spent parking is not time to spare', async () => {
    expect(monday(await afterMondays([9, 9, 9], { parkingBufferMin: 6 }))).toBe(
      -3
    );
  });
});

describe('weather', () => {
  async function forecastPhone(
    condition,
    precipProb,
    { arriveBy = at('13:00'), ...options } = {}
  ) {
    const phone = await openPhone({ paid: true, ...options });
    phone.weather.outlook = { condition, precipProb };
    await phone.user.addTrip({ to: OFFICE, arriveBy });
    return phone;
  }

  test.each([
    ['snow', 0.5, 10],
    ['rain', 0.5, 5],
    ['snow', 0.49, 0],
    ['rain', 0.49, 0],
    ['other', 0.9, 0],
  ])('%s at %d adds %i minutes', async (condition, precipProb, minutes) => {
    const phone = await forecastPhone(condition, precipProb);
    expect(phone.view.active.buffer.weather).toBe(minutes);
    expect(bookedAt(phone, 'weatherPrep')).toEqual(
      minutes ? [at('10:00')] : []
    );
  });

  test.each([
    ['goes out once, now, if its time has passed', {}, [at('08:00')]],
    [
      'waits for quiet hours to end',
      { quietStart: '23:00', quietEnd: '08:30' },
      [at('08:30')],
    ],
    ['never follows leave-now', { quietStart: '23:00', quietEnd: '09:50' }, []],
  ])('the prep alert %s', async (_, settings, times) => {
    const phone = await forecastPhone('rain', 0.9, {
      arriveBy: at('10:00'),
      settings,
    });
    await phone.advanceTo(at('10:00'));
    expect(phone.log.firedAt('weatherPrep')).toEqual(times);
  });

  test('the prep alert comes back with the snow', async () => {
    const phone = await forecastPhone('snow', 0.6);
    phone.weather.outlook.precipProb = 0.4;
    await phone.advanceTo(at('10:30'));
    phone.weather.outlook.precipProb = 0.9;
    await phone.advanceTo(at('12:00'));
    expect(phone.log.firedAt('weatherPrep')).toHaveLength(1);
  });

  test.each(['fail', 'hang'])(
    'if calls %s, the cache lasts three hours',
    async fault => {
      const phone = await forecastPhone('snow', 0.9);
      phone.faults[fault]('weather');
      phone.routing.setDriveMinutes(30);
      await phone.advanceTo(at('10:55'));
      expect(phone.view.active.leaveAt).toBe(at('12:10'));
      await phone.advanceTo(at('11:05'));
      expect(phone.view.active.leaveAt).toBe(at('12:20'));
    }
  );

  test.each([{ paid: false }, { settings: { weatherOn: false } }])(
    '%j asks for none',
    async options => {
      const phone = await forecastPhone('snow', 0.9, options);
      await phone.advance(HOUR);
      expect(phone.log.forecasts).toEqual([]);
    }
  );
});

test('the chosen alternate is the one that is timed, until it closes', async () => {
  const phone = await phoneWithTrip({ paid: true }, { routeIndex: 2 });
  const { travelSec } = phone.view.active.estimate;
  expect(travelSec).toBeGreaterThan(1200);
  await phone.launch();
  await phone.advance(2 * MINUTE);
  expect(phone.view.active.estimate).toMatchObject({
    travelSec,
    fetchedAt: phone.now,
  });

  const { active } = phone.view;
  const destination = { ...OFFICE, placeId: active.placeId };
  const preview = await phone.engine.previewTrip({
    ...active,
    destination,
    repeatOn: null,
  });
  expect(preview.routeIndex).toBe(2);

  phone.routing.roadClosed = true;
  await phone.advance(2 * MINUTE);
  expect(phone.view.active).toMatchObject({
    routeIndex: 0,
    routeChanged: true,
  });
});

test('confirming the same alternate under a new number repeats no alert', async () => {
  const phone = await phoneWithTrip({ paid: true }, { routeIndex: 1 });
  await phone.advanceTo(at('08:40'));
  const draft = draftOf(phone.view.active);
  const preview = await phone.engine.previewTrip(draft);
  const [main, chosen, other] = preview.routes;
  const reordered = {
    ...preview,
    routes: [main, other, chosen],
    routeIndex: 2,
  };
  await phone.engine.confirmTrip(draft, reordered, { routeIndex: 2 });
  await phone.advance(MINUTE);
  expect(phone.log.firedAt('leaveNow')).toHaveLength(1);
});

describe('access', () => {
  test('walking is refused without it', async () => {
    await expect(phoneWithTrip({}, { mode: 'walk' })).rejects.toThrow(
      'Doorcue Pro'
    );
  });

  test.each(['cancelled', 'failed', 'pending'])(
    'a %s purchase unlocks nothing',
    async outcome => {
      const phone = await openPhone({ platform: 'ios' });
      phone.store.outcome = outcome;
      expect(await phone.engine.purchase('monthly')).toBe(outcome);
      expect(phone.view.isPro).toBe(false);
    }
  );

  test('follows an approval and a refund', async () => {
    const phone = await openPhone({ settings: { calmMode: true } });
    phone.store.setOwned('monthly');
    await phone.settle();
    expect(phone.view).toMatchObject({
      isPro: true,
      proSource: 'monthly',
      calm: true,
    });
    expect(phone.bridge.plan.snapshot.calm).toBe(true);
    phone.store.setOwned(null);
    await phone.settle();
    expect(phone.view).toMatchObject({
      isPro: false,
      calm: false,
      settings: { calmMode: true },
    });
  });

  test('outlasts an unreachable store by seven days', async () => {
    const phone = await openPhone({ paid: true });
    phone.store.outcome = 'unreachable';
    await phone.advance(7 * DAY);
    await phone.launch();
    expect(phone.view.isPro).toBe(true);
    await phone.advance(MINUTE);
    await phone.launch();
    expect(phone.view.isPro).toBe(false);
  });
});
