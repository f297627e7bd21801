// The clock adapter follows the phone's zone, and seldom has to ask for it.

import { DAY, HOUR } from '../../../src/domain/time';
import type { ClockService } from '../../../src/services/clock/types';
import { boot, createAdapter, settle } from './platform';

const SUMMER_TIME = Date.UTC(2027, 2, 28, 1);

function phoneInBerlin() {
  const native = {
    zoneName: jest.fn(() => 'Europe/Berlin'),
    uses24HourClock: jest.fn(() => true),
    offsetMinutesAt: jest.fn((instant: number): number =>
      instant < SUMMER_TIME ? 60 : 120
    ),
  };
  boot('ios', { DoorcueClock: native });
  return { native, clock: createAdapter<ClockService>('clock/phoneClock') };
}

afterEach(() => jest.useRealTimers());

it('is right to the millisecond around a clock change', () => {
  const zone = phoneInBerlin().clock.zone();
  const offsets = [-DAY, -1, 0, DAY].map(ms =>
    zone.offsetMinAt(SUMMER_TIME + ms)
  );

  expect(offsets).toEqual([60, 60, 120, 120]);
});

it('asks the OS for the zone once in a render, and for one offset a day', () => {
  const { clock, native } = phoneInBerlin();
  for (let hour = 0; hour < 10 * 24; hour++)
    clock.zone().offsetMinAt(hour * HOUR);

  expect(native.zoneName).toHaveBeenCalledTimes(1);
  expect(native.offsetMinutesAt).toHaveBeenCalledTimes(11);
});

it('gives the same zone until the zone or the hour setting changes', async () => {
  const { clock, native } = phoneInBerlin();
  const berlin = clock.zone();
  expect(berlin.offsetMinAt(0)).toBe(60);
  await settle();
  expect(clock.zone()).toBe(berlin);

  native.zoneName.mockReturnValue('Asia/Kathmandu');
  native.offsetMinutesAt.mockReturnValue(345);
  await settle();
  const kathmandu = clock.zone();
  expect(kathmandu.offsetMinAt(0)).toBe(345);

  native.uses24HourClock.mockReturnValue(false);
  await settle();
  expect([kathmandu.uses24Hour, clock.zone().uses24Hour]).toEqual([
    true,
    false,
  ]);
});

it('ticks each second until stopped', () => {
  jest.useFakeTimers();
  const draw = jest.fn();
  const stop = phoneInBerlin().clock.onTick(draw);
  jest.advanceTimersByTime(3000);
  stop();
  jest.advanceTimersByTime(3000);

  expect(draw).toHaveBeenCalledTimes(3);
});
