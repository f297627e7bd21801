// The words that Home and the map put to a trip.

import { FAILURES } from '../../../src/domain/errors';
import type { Estimate } from '../../../src/domain/records/estimate';
import { DAY, HOUR, MINUTE } from '../../../src/domain/time';
import { NO_BUFFER } from '../../../src/domain/trips/buffer';
import type { TripView } from '../../../src/domain/view';
import { bufferParts } from '../../../src/helpers/bufferWords';
import {
  arrivalIfLeavingNow,
  countdownWords,
  etaMessage,
} from '../../../src/helpers/countdownWords';
import { staleLabel } from '../../../src/helpers/freshness';
import { nextTrip } from '../../../src/helpers/nextTrip';
import { trendWords } from '../../../src/helpers/trendWords';

const now = Date.UTC(2027, 3, 12, 8);
const zone = { offsetMinAt: () => 0, uses24Hour: true };
const estimate: Estimate = {
  travelSec: 1200,
  fetchedAt: now,
  typed: false,
  from: null,
  trend: [{ at: now, travelSec: 1200 }],
  peakTravelSec: 1200,
};
const trip = (fields: Partial<TripView> = {}) =>
  ({
    name: 'Office',
    arriveBy: now + HOUR,
    leaveAt: now + 35 * MINUTE,
    staleAt: now + 4 * MINUTE,
    buffer: NO_BUFFER,
    departedAt: null,
    failure: null,
    addressIssue: null,
    dormant: null,
    estimate,
    ...fields,
  }) as TripView;

test.each([
  [-HOUR, 'Time to go', 'Leave now', 'Leave now'],
  [0, 'Time to go', 'Leave now', 'Leave now'],
  [1, 'Get ready', '1 min', 'Leave in 1 minute'],
  [10 * MINUTE, 'Get ready', '10 min', 'Leave in 10 minutes'],
  [10 * MINUTE + 1, 'On schedule', '11 min', 'Leave in 11 minutes'],
  [99 * MINUTE, 'On schedule', '99 min', 'Leave in 99 minutes'],
  [100 * MINUTE, 'On schedule', '1 h 40 min', 'Leave in 1 hour 40 minutes'],
  [12 * HOUR, 'On schedule', '12 h', 'Leave in 12 hours'],
  [12 * HOUR + 1, 'On schedule', '20:00', 'Leave today at 20:00'],
  [3 * DAY, 'On schedule', '08:00', 'Leave on Thu 15 Apr at 08:00'],
])('%i ms before leaving: %s, %s', (timeOut, urgency, figure, spoken) => {
  expect(countdownWords(now + timeOut, now, zone)).toMatchObject({
    urgency,
    figure,
    spoken,
  });
});

test.each([
  [3600, "You'd arrive at 09:00, on time."],
  [3601, "You'd arrive at 09:01, 1 min late."],
  [4200, "You'd arrive at 09:10, 10 min late."],
])('a drive of %i s from now: %s', (travelSec, sentence) => {
  expect(arrivalIfLeavingNow(now + HOUR, travelSec, now, zone).sentence).toBe(
    sentence
  );
});

test.each([
  [{}, "I'm leaving at 08:35 and should reach Office at about 08:55."],
  [
    { leaveAt: now - MINUTE },
    "I'm leaving now and should reach Office at about 08:20.",
  ],
  [
    { departedAt: now - 5 * MINUTE },
    "I'm on my way and should reach Office at about 08:15.",
  ],
  [
    { leaveAt: now, estimate: { ...estimate, travelSec: 3601 } },
    "I'm leaving now and should reach Office at about 09:01.",
  ],
  [
    { leaveAt: now + 3 * DAY },
    "I'm leaving at 08:00 and should reach Office at about 08:20 on Thu 15 Apr.",
  ],
  [{ departedAt: now - HOUR }, "I'm on my way to Office."],
  [
    { departedAt: now, estimate: null, leaveAt: null },
    "I'm on my way to Office.",
  ],
  [{ estimate: null, leaveAt: null }, 'I plan to be at Office by 09:00.'],
])('the shared message for %j', (fields, message) => {
  expect(etaMessage(trip(fields), now, zone)).toBe(message);
});

describe('the stale badge', () => {
  test('appears at staleAt, and names the day once that is not today', () => {
    expect(staleLabel(trip(), now + 4 * MINUTE - 1, zone)).toBeNull();
    expect(staleLabel(trip(), now + 4 * MINUTE, zone)).toBe(
      'Last updated 08:00'
    );
    expect(staleLabel(trip(), now + DAY, zone)).toBe(
      'Last updated 08:00 yesterday'
    );
  });

  test('reads differently for each failure', () => {
    const labels = FAILURES.map(failure =>
      staleLabel(trip({ failure }), now, zone)
    );
    expect(new Set(labels).size).toBe(FAILURES.length);
    expect(labels).toContain('Offline · Last updated 08:00');
  });

  test('never passes typed minutes off as a reading', () => {
    const typed = trip({ estimate: { ...estimate, typed: true } });
    expect(staleLabel(typed, now, zone)).toBe('Using your minutes');
  });
});

test.each([
  [1680, '8 min slower since 08:00'],
  [1020, '3 min faster since 08:00'],
  [1220, 'Traffic steady since 08:00'],
])('a drive that went from 1200 s to %i s is %s', (travelSec, words) => {
  const later = { ...estimate, travelSec, fetchedAt: now + MINUTE };
  expect(trendWords(later, now + MINUTE, zone)).toBe(words);
});

test('the breakdown signs each part and leaves out those that add nothing', () => {
  expect(
    bufferParts({ ...NO_BUFFER, weekday: 8, weather: 10, learned: -4 })
  ).toEqual(['Weekday +8', 'Weather +10', 'Learned −4']);
});

test('Home mentions a queued trip only if it leaves before the active one', () => {
  const [sooner, later] = [trip(), trip({ leaveAt: now + DAY })];
  const queue = [later, sooner];
  expect(nextTrip({ active: later, queue })).toBe(sooner);
  expect(nextTrip({ active: null, queue })).toBe(sooner);
  expect(nextTrip({ active: sooner, queue })).toBeNull();
  expect(nextTrip({ active: null, queue: [] })).toBeNull();
});
