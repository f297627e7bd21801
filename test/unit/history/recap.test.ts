// Which day a trip belongs to, and a month's heat map and summary.

import fc from 'fast-check';
import moment from 'moment';
import { dayOf, groupByMonth } from '../../../src/domain/history/months';
import {
  latenessOf,
  recapOf,
  weeksOf,
} from '../../../src/domain/history/recap';
import { tallyOf } from '../../../src/domain/history/tally';
import {
  formatMonth,
  summariseMonth,
} from '../../../src/domain/history/wording';
import { dateFromDay } from '../../../src/domain/time';
import { MONDAY_FIRST } from '../../../src/helpers/week';
import { anyResult, finished } from './results';

const month = (year: number, number: number) => year * 12 + number - 1;
const DUE = '2027-01-11T09:00Z';

describe('a trip’s date', () => {
  it.each([
    ['2026-12-31T23:30-08:00', 'December 2026'],
    ['2027-01-01T00:10+13:00', 'January 2027'],
    ['2028-02-29T23:59+05:45', 'February 2028'],
  ])('for %s is the one on its own clock', (due, name) => {
    const result = finished(due, 45);
    expect(dateFromDay(dayOf(result))).toBe(due.slice(0, 10));
    const months = [...groupByMonth([result]).keys()];
    expect(months.map(key => formatMonth(key))).toEqual([name]);
  });

  it('puts it on exactly one day of its month’s recap', () => {
    fc.assert(
      fc.property(anyResult, result => {
        const local = moment.utc(result.arriveBy).utcOffset(result.offsetMin);
        const key = month(local.year(), local.month() + 1);
        const { days } = recapOf(key, groupByMonth([result]).get(key) ?? []);
        expect(days).toHaveLength(local.daysInMonth());
        expect(
          days.filter(day => day.tally.trips > 0).map(day => day.dayOfMonth)
        ).toEqual([local.date()]);
      }),
      { seed: 2 }
    );
  });
});

describe('the heat map', () => {
  it.each([
    [[], null],
    [[-3, 0], 'onTime'],
    [[-3, 'noArrival'], 'onTime'],
    [[-30, 1], 'slightlyLate'],
    [[5, 5], 'slightlyLate'],
    [[-3, 6], 'veryLate'],
    [[-3, 'missed'], 'veryLate'],
    [['noArrival'], 'unknown'],
  ] as const)('shows a day of %j as %s', (endings, lateness) => {
    const results = endings.map(ending => finished(DUE, ending));
    expect(latenessOf(tallyOf(results))).toBe(lateness);
  });

  it.each([
    [2027, 2, 4, 0],
    [2027, 1, 5, 4],
    [2027, 8, 6, 6],
  ])(
    'lays %i-%i out in %i weeks from column %i',
    (year, number, rows, column) => {
      const { days } = recapOf(month(year, number), []);
      const weeks = weeksOf(days, MONDAY_FIRST);
      expect(weeks.map(week => week.length)).toEqual(Array(rows).fill(7));
      expect(weeks[0]?.[column]?.dayOfMonth).toBe(1);
      expect(weeks.flat().filter(Boolean)).toEqual(days);
    }
  );
});

describe('the summary', () => {
  const recap = recapOf(month(2027, 1), [
    finished(DUE, -2, 'Office'),
    finished(DUE, 4, 'Office'),
    finished(DUE, 'noArrival', 'Airport', { travelSec: 3600 }),
    finished(DUE, 0, 'Gym'),
    finished(DUE, 'noArrival', 'Shop', { travelSec: 300 }),
    finished(DUE, 'missed', 'Coast', { travelSec: 9000 }),
  ]);

  it('names the three destinations that took the most time', () => {
    expect(
      recap.topDestinations.map(({ name, tally }) => [name, tally.travelMin])
    ).toEqual([
      ['Airport', 60],
      ['Office', 40],
      ['Gym', 20],
    ]);
  });

  it('counts no travel for a missed trip', () => {
    expect(summariseMonth(recap.tally)).toBe(
      'You spent 2 h 5 min travelling on 5 trips, and missed 1 more.'
    );
    expect(summariseMonth(tallyOf([finished(DUE, 'missed')]))).toBe(
      'You missed 1 trip.'
    );
  });
});
