// Each alert fires once and on time, whatever happens to the app.

import { DAY, HOUR, MINUTE, SECOND } from '../../src/domain/time';
import {
  at,
  bookedAt,
  kindsFired,
  OFFICE,
  openPhone,
  phoneWithTrip,
} from './setUp';

const fired = phone => phone.log.alerts.map(alert => [alert.kind, alert.at]);
const USUAL = [
  ['reminder30', at('08:05')],
  ['reminder10', at('08:25')],
  ['leaveNow', at('08:35')],
];

test.each(['ios', 'android'])(
  '%s alerts at 30, 10 and 0 minutes in a pocket',
  async platform => {
    const phone = await phoneWithTrip({ platform });
    await phone.lock();
    await phone.advanceTo(at('08:59'));
    expect(fired(phone)).toEqual(USUAL);
    expect(phone.log.alarms.map(alarm => alarm.at)).toEqual([at('08:35')]);
    expect(phone.view.active.state).toBe('leaveNow');
  }
);

test.each([
  ['ios', 'kill'],
  ['ios', 'reboot'],
  ['android', 'kill'],
  ['android', 'reboot'],
])(
  '%s still alerts once after a %s at 20 minutes out',
  async (platform, event) => {
    const phone = await phoneWithTrip({ platform });
    await phone.advanceTo(at('08:15'));
    await phone[event]();
    await phone.advanceTo(at('08:35:20'));
    phone.notifications.shown = [];
    await phone.open();
    await phone.advance(10 * MINUTE);
    expect(fired(phone)).toEqual(USUAL);
    expect(phone.log.alarms).toHaveLength(1);
  }
);

test('restarting every half minute keeps the countdown and repeats no alert', async () => {
  const phone = await phoneWithTrip();
  while (phone.now < at('08:45')) {
    await phone.advance(30 * SECOND);
    phone.notifications.shown = [];
    await phone.launch();
    expect(phone.view.active.leaveAt).toBe(at('08:35'));
  }
  expect(fired(phone)).toEqual(USUAL);
});

test('easing traffic does not undo leave-now, but an edit does', async () => {
  const phone = await phoneWithTrip();
  await phone.advanceTo(at('08:35'));
  phone.routing.setDriveMinutes(10);
  await phone.advanceTo(at('08:40'));
  expect(phone.view.active).toMatchObject({
    state: 'leaveNow',
    leaveAt: at('08:35'),
  });

  const { id } = phone.view.active;
  await phone.user.addTrip({ id, to: OFFICE, arriveBy: at('09:30') });
  expect(phone.view.active.state).toBe('active');
  await phone.advanceTo(at('09:20'));
  expect(phone.log.firedAt('leaveNow')).toEqual([at('08:35'), at('09:15')]);
});

test('a jam that puts the leave time in the past fires leave-now at once, alone', async () => {
  const phone = await phoneWithTrip();
  await phone.lock();
  phone.routing.setDriveMinutes(58);
  await phone.advanceTo(at('08:50'));
  expect(fired(phone)).toEqual([['leaveNow', at('08:02')]]);
});

test('a jump of five minutes is announced once, in place of the reminder it passed', async () => {
  const phone = await phoneWithTrip();
  await phone.lock();
  phone.routing.setDriveMinutes(28);
  await phone.advanceTo(at('08:15'));
  expect(phone.log.alerts).toMatchObject([
    { kind: 'earlier', at: at('08:02'), title: 'Leave earlier, in 25 min' },
  ]);
});

test('a jump that the user sees on screen is not announced', async () => {
  const phone = await phoneWithTrip();
  phone.routing.setDriveMinutes(28);
  await phone.advanceTo(at('08:15'));
  expect(phone.log.alerts).toMatchObject([
    { kind: 'reminder30', title: 'Leave in 25 min' },
  ]);
});

test('a trip made inside 30 minutes gets no 30-minute reminder', async () => {
  const phone = await phoneWithTrip({}, { arriveBy: at('08:45') });
  await phone.advanceTo(at('08:30'));
  expect(kindsFired(phone)).toEqual(['reminder10', 'leaveNow']);
});

test('the reminder invites a tap only if nothing kept the traffic live', async () => {
  const reminderAfter = async arriveBy => {
    const phone = await phoneWithTrip({ platform: 'ios' }, { arriveBy });
    phone.background.refreshEvery = null;
    await phone.lock();
    await phone.advanceTo(arriveBy);
    return phone.log.alerts[0].body;
  };
  expect(await reminderAfter(at('18:00'))).toContain('Tap for live traffic');
  expect(await reminderAfter(at('10:00'))).not.toContain('Tap');
});

test('the soonest alerts are booked when there are more than iOS holds', async () => {
  const phone = await openPhone({ platform: 'ios' });
  for (let day = 29; day >= 0; day--) {
    await phone.user.addTrip({ to: OFFICE, arriveBy: at('09:00', day) });
  }
  expect(phone.notifications.booked).toHaveLength(63);
  expect(bookedAt(phone, 'leaveNow')).toEqual(
    Array.from({ length: 21 }, (_, day) => at('08:35', day))
  );
});

test('setting the clock back does not repeat an alert', async () => {
  const phone = await phoneWithTrip();
  await phone.advanceTo(at('08:36'));
  phone.notifications.shown = [];
  await phone.setClock(at('07:30'));
  await phone.advanceTo(at('08:50'));
  expect(fired(phone)).toEqual(USUAL);
});

test('alert texts follow a change of zone and clock style', async () => {
  const phone = await phoneWithTrip();
  await phone.setZone('America/New_York', false);
  expect(phone.notifications.booked.at(-1)).toMatchObject({
    at: at('08:35'),
    body: '20 min drive to Office. You are due at 4:00 AM.',
  });
});

test('a leave-now that the OS holds back is shown by the running app', async () => {
  const phone = await phoneWithTrip({ permissions: { alarms: 'blocked' } });
  await phone.lock();
  await phone.advanceTo(at('08:34'));
  phone.notifications.nextDueAt = () =>
    phone.notifications.booked.find(alert => alert.at > at('08:35'))?.at ??
    Infinity;
  await phone.advanceTo(at('08:40'));
  expect(phone.log.firedAt('leaveNow')).toEqual([at('08:35:10')]);
});

test('the test alert sounds the notification and the alarm', async () => {
  const phone = await openPhone();
  await phone.engine.sendTestAlert();
  await phone.advance(HOUR);
  expect(phone.log.alerts).toMatchObject([
    { title: 'Test alert', at: at('08:00:05') },
  ]);
  expect(phone.log.alarms).toHaveLength(1);
});

describe('quiet hours', () => {
  test.each([
    ['07:00', '09:00', ['leaveNow']],
    ['22:00', '08:10', ['reminder10', 'leaveNow']],
    ['08:20', '06:00', ['reminder30', 'leaveNow']],
    ['08:00', '08:00', ['reminder30', 'reminder10', 'leaveNow']],
  ])('from %s to %s let %j through', async (quietStart, quietEnd, kinds) => {
    const phone = await phoneWithTrip(
      { paid: true, settings: { quietStart, quietEnd } },
      { arriveBy: at('09:05') }
    );
    phone.kill();
    await phone.advance(DAY);
    expect(kindsFired(phone)).toEqual(kinds);
  });

  test('mute nothing for a free user', async () => {
    const phone = await phoneWithTrip({
      settings: { quietStart: '07:00', quietEnd: '09:00' },
    });
    await phone.advanceTo(at('08:40'));
    expect(fired(phone)).toEqual(USUAL);
  });
});
