// How the queue is laid out, and what it says of each trip.

import { START_TIME as NOW, zoneNamed } from '../../../dev/phone/world/zones';
import { DAY, HOUR, MINUTE, type Weekday } from '../../../src/domain/time';
import { createTrip } from '../../../src/domain/trips/create';
import type { Origin, TripView } from '../../../src/domain/view';
import { queueRows } from '../../../src/helpers/queueRows';
import {
  describeArrival,
  describeLeaving,
  describeRepeat,
  tripNotes,
} from '../../../src/helpers/queueWords';

const LONDON = zoneNamed('Europe/London');

function trip(
  name: string,
  dueIn: number,
  fields: Partial<TripView> = {}
): TripView {
  const arriveBy = NOW + dueIn;
  return {
    ...createTrip({ id: name, placeId: name, arriveBy, source: 'manual' }, NOW),
    name,
    place: null,
    startsFrom: null,
    estimate: {
      travelSec: 1200,
      peakTravelSec: 1200,
      fetchedAt: NOW,
      typed: false,
      from: null,
      trend: [],
    },
    leaveAt: arriveBy - 25 * MINUTE,
    staleAt: NOW + 10 * MINUTE,
    outOfOrder: false,
    conflictsWith: null,
    ...fields,
  };
}

const from = (name: string, kind: Origin['kind']) => ({
  startsFrom: { name, kind, lat: 0, lon: 0 },
});

const outline = (queue: TripView[], zone = LONDON) =>
  queueRows(queue, [], NOW, zone).map(row =>
    row.kind === 'trip'
      ? `${row.joinsPrevious ? '|' : ''}${row.trip.name}`
      : 'text' in row && row.text
  );

describe('the rows', () => {
  it("keep the user's order under each day's label", () => {
    const queue = [
      trip('Gym', 5 * HOUR),
      trip('Office', HOUR),
      trip('School', DAY),
      trip('Dentist', 3 * DAY),
    ];
    expect(outline(queue)).toEqual([
      'Today',
      'Gym',
      'Office',
      'Tomorrow',
      'School',
      'Thu 15 Apr',
      'Dentist',
    ]);
  });

  it('show a day once after a flight splits a reordered one', () => {
    const queue = [
      trip('Dinner', 11 * HOUR),
      trip('Office', HOUR),
      trip('Gym', 10 * HOUR),
    ];
    expect(outline(queue, zoneNamed('Asia/Tokyo'))).toEqual([
      'Today',
      'Office',
      'Tomorrow',
      'Dinner',
      'Gym',
    ]);
  });

  it('join a trip only to the one that it starts from', () => {
    const queue = [
      trip('School', HOUR, from('Departed already', 'chained')),
      trip('Office', 2 * HOUR, from('School', 'chained')),
      trip('Nowhere', 3 * HOUR, from('Office', 'typed')),
      trip('Gym', 4 * HOUR, from('Office', 'chained')),
    ];
    expect(outline(queue)).toEqual([
      'Today',
      'School',
      '|Office',
      'Nowhere',
      'Gym',
    ]);
  });
});

describe("a trip's words", () => {
  it.each<[Partial<TripView>, RegExp]>([
    [{}, /^$/],
    [{ addressIssue: 'pending' }, /^Looking up the address:$/],
    [
      { addressIssue: 'pending', failure: 'offline' },
      /^Looking up.*connection/,
    ],
    [{ addressIssue: 'notFound' }, /^Check the address:.*wasn't found/],
    [{ addressIssue: 'area' }, /^Check the address:.*town/],
    [
      { addressIssue: 'tooFar', failure: 'noRoute' },
      /^Check the address:.*5 hours/,
    ],
    [{ estimate: null }, /^Checking traffic:$/],
    [{ estimate: null, failure: 'noRoute' }, /^No travel time:No route/],
    [{ failure: 'offline' }, /^Offline · Last updated 08:00:$/],
    [{ conflictsWith: 'Review' }, /^Conflict:.*“Review”/],
    [{ conflictsWith: '' }, /^Conflict:.*another event/],
    [{ outOfOrder: true }, /^Out of order:/],
  ])('explain %j', (fields, words) => {
    const notes = tripNotes(trip('Office', HOUR, fields), NOW, LONDON);
    expect(
      notes.map(({ label, cause = '' }) => `${label}:${cause}`).join()
    ).toMatch(words);
  });

  it('promise no leave time that has no alert', () => {
    const silent = trip('Paris', 9 * HOUR, { addressIssue: 'tooFar' });
    expect(describeLeaving(silent, NOW, LONDON).time).toBeNull();
  });

  it('name the day of a departure before midnight', () => {
    const late = trip('Airport', 16 * HOUR + 10 * MINUTE);
    expect(describeLeaving(late, NOW, LONDON)).toEqual({
      label: 'Leave today',
      time: '23:45',
    });
  });

  it("follow the phone's 12-hour setting", () => {
    const walk = trip('Gym', 5 * HOUR, { mode: 'walk' });
    expect(describeArrival(walk, zoneNamed('Europe/London', false))).toBe(
      'Arrive by 1:00 PM · 20 min walk'
    );
  });
});

it.each<[Weekday[], string]>([
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[0, 6], 'Weekends'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[0, 4, 1], 'Mon, Thu, Sun'],
])('a repeat on %j reads as %s, at its own wall time', (weekdays, week) => {
  const zone = zoneNamed('Asia/Kathmandu', false);
  expect(describeRepeat({ weekdays, arriveTime: '00:05' }, zone)).toBe(
    `${week} · Arrive by 12:05 AM`
  );
});
