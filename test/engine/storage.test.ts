// What is stored survives, and what cannot be read is never destroyed.

import { MINUTE } from '../../src/domain/time';
import {
  at,
  history,
  OFFICE,
  openPhone,
  phoneWithTrip,
  queueNames,
  SCHOOL,
} from './setUp';

const DISK_FULL = new Error('disk full');
const keysTouched = phone =>
  [...phone.log.reads, ...phone.log.writes].flatMap(call => call.keys);

test('launch and refresh touch no history, and a refresh writes under 10 KB', async () => {
  const phone = await phoneWithTrip();
  await phone.user.addSampleHistory(250);
  phone.log.clear();
  await phone.launch();
  for (let step = 0; step < 50; step++) {
    phone.routing.setDriveMinutes(20 + (step % 2));
    await phone.engine.refresh();
  }
  expect(keysTouched(phone).filter(key => key.startsWith('history'))).toEqual(
    []
  );
  expect(Math.max(...phone.log.writes.map(write => write.bytes))).toBeLessThan(
    10_000
  );
});

test('finishing a trip touches the last page of history only', async () => {
  const phone = await phoneWithTrip();
  await phone.user.addSampleHistory(250);
  await phone.launch();
  phone.log.clear();
  await phone.engine.markArrived(phone.view.active.id);
  expect(
    new Set(keysTouched(phone).filter(key => key.startsWith('history')))
  ).toEqual(new Set(['history:2']));
  expect(await history(phone)).toHaveLength(251);
});

test('a fix that changes nothing writes nothing', async () => {
  const phone = await phoneWithTrip();
  await phone.advance(10_000);
  phone.log.clear();
  await phone.deliverFix(phone.location.measure());
  expect(phone.view.position.at).toBe(phone.now);
  expect(phone.log.writes).toEqual([]);
});

test('a deleted result stays deleted, and undoing twice restores it once', async () => {
  const phone = await openPhone();
  await phone.user.addSampleHistory(150);
  const before = await history(phone);
  for (const result of [before[0], before[149]]) {
    await phone.engine.deleteResult(result.tripId);
    await phone.launch();
    expect(await history(phone)).toHaveLength(149);
    await phone.engine.restoreResult(result);
    await phone.engine.restoreResult(result);
  }
  await phone.launch();
  expect(new Set(await history(phone))).toEqual(new Set(before));
});

test.each(['storage.getMany', 'storage.getAllKeys'])(
  'if %s fails at launch, nothing is overwritten or cancelled, and a retry opens it all',
  async call => {
    const phone = await phoneWithTrip();
    phone.faults.fail(call, new Error('locked'));
    phone.log.clear();
    await phone.launch();
    expect(phone.view.status).toBe('failed');
    await expect(
      phone.engine.changeSettings({ calmMode: true })
    ).rejects.toThrow('not be loaded');
    expect(phone.log).toMatchObject({ writes: [], plans: [] });
    expect(phone.notifications.booked).toHaveLength(3);

    phone.faults.clear();
    await phone.engine.start();
    expect(phone.view.active.leaveAt).toBe(at('08:35'));
  }
);

test('data from a newer version is refused, untouched', async () => {
  const phone = await phoneWithTrip();
  phone.kill();
  phone.storage.entries.format = '{"version":2}';
  const before = { ...phone.storage.entries };
  await phone.launch();
  await phone.wake('tick');
  expect(phone.view.status).toBe('newer');
  expect(phone.storage.entries).toEqual(before);
});

test('any one unreadable record is set aside and reported, and the rest open', async () => {
  const original = await phoneWithTrip(
    { settings: { calendarAutoStart: true } },
    { repeatOn: [1] }
  );
  await original.user.addTrip({ to: SCHOOL, arriveBy: at('15:00') });
  await original.user.addSampleHistory(3);
  original.calendar.add({ startsAt: at('18:00') });
  await original.wake('calendar');
  const saved = JSON.stringify(original.save());

  for (const key of Object.keys(original.storage.entries)) {
    const phone = await openPhone({ saved: JSON.parse(saved) });
    phone.kill();
    phone.storage.entries[key] = '{"torn';
    await phone.launch();
    await history(phone);
    await phone.launch();
    expect({ key, ...phone.view.problems }).toMatchObject({ key, setAside: 1 });
    expect(phone.storage.entries[`unreadable:1:${key}`]).toBe('{"torn');
    const others = original.view.queue.filter(({ id }) => key !== `trip:${id}`);
    expect(phone.view.queue.map(({ id }) => id)).toEqual(
      expect.arrayContaining(others.map(({ id }) => id))
    );
    await phone.engine.dismissSetAside();
    expect(phone.view.problems.setAside).toBe(0);
  }
});

test('one bad row costs its page of history no other row', async () => {
  const phone = await openPhone();
  await phone.user.addSampleHistory(5);
  const rows = JSON.parse(phone.storage.entries['history:0']);
  rows[2].weekday = 'Monday';
  phone.storage.entries['history:0'] = JSON.stringify(rows);
  for (let launch = 0; launch < 2; launch++) {
    await phone.launch();
    expect(await history(phone)).toHaveLength(4);
    expect(phone.view.problems.setAside).toBe(1);
  }
});

test('on a full disk a command is refused and changes nothing', async () => {
  const phone = await phoneWithTrip();
  phone.faults.fail('storage.setMany', DISK_FULL);
  await expect(phone.user.addTrip({ to: SCHOOL })).rejects.toThrow(
    'could not be saved'
  );
  expect(queueNames(phone)).toEqual(['Office']);
});

test('on a full disk the countdown goes on, and is saved once there is room', async () => {
  const phone = await phoneWithTrip();
  phone.faults.fail('storage.setMany', DISK_FULL);
  phone.routing.setDriveMinutes(30);
  await phone.advanceTo(at('08:25'));
  expect(phone.log.firedAt('leaveNow')).toEqual([at('08:25')]);
  phone.movement.drive(OFFICE);
  await phone.advance(30 * MINUTE);
  expect(phone.view.problems.unsaved).toBe(true);

  phone.faults.clear();
  await phone.lock();
  await phone.launch();
  expect(phone.view.problems.unsaved).toBe(false);
  expect(await history(phone)).toMatchObject([{ outcome: 'arrived' }]);
});

test('an icon that cannot be saved is switched back', async () => {
  const phone = await openPhone();
  phone.faults.fail('storage.setMany', DISK_FULL);
  await expect(
    phone.engine.changeSettings({ iconVariant: 3 })
  ).rejects.toThrow();
  expect(phone.icon.chosen).toEqual({ variant: 0, palette: 0 });
});
