// On-time rates, breakdowns and their wording.

import fc from 'fast-check';
import {
  tallyByDestination,
  tallyByWeekday,
} from '../../../src/domain/history/breakdowns';
import {
  emptyTally,
  onTimePercent,
  tallyOf,
  travelMinOf,
} from '../../../src/domain/history/tally';
import {
  describeArrivals,
  describeResult,
  describeTally,
  formatRate,
} from '../../../src/domain/history/wording';
import { MONDAY_FIRST } from '../../../src/helpers/week';
import { anyResult, finished } from './results';

const MONDAY = '2027-01-11T09:00Z';
const SUNDAY = '2027-01-10T09:00Z';

describe('the on-time rate', () => {
  it('counts arrivals only, with other endings beside it', () => {
    const endings = [-4, 0, 1, 'missed', 'noArrival', 'noArrival'] as const;
    const tally = tallyOf(endings.map(ending => finished(MONDAY, ending)));
    expect(formatRate(tally)).toBe('67%');
    expect(describeArrivals(tally)).toBe('2 of 3 arrivals on time');
    expect(describeTally(tally)).toBe(
      '6 trips: 2 on time, 1 late, 1 missed, 2 no arrival'
    );
  });

  it('is a dash with no arrivals', () => {
    expect(onTimePercent(tallyOf([]))).toBeNull();
    expect(formatRate(tallyOf([finished(MONDAY, 'missed')]))).toBe('–');
  });

  it.each([
    [999, 1, 99],
    [1, 999, 1],
    [1000, 0, 100],
    [0, 3, 0],
    [1, 7, 13],
  ])('for %i on time and %i late is %i', (onTime, late, percent) => {
    expect(onTimePercent({ ...emptyTally(), onTime, late })).toBe(percent);
  });
});

describe('a result', () => {
  it.each([
    [-4, '4 min early'],
    [0, 'On time'],
    [1, '1 min late'],
    [110, '1 h 50 min late'],
    ['missed', 'Missed'],
    ['noArrival', 'No arrival'],
  ] as const)('that ended %s reads "%s"', (ending, words) => {
    expect(describeResult(finished(MONDAY, ending))).toBe(words);
  });

  it.each([
    ['the time measured', 0, {}, 20],
    ['the estimate with no departure', 0, { departedAt: null }, 31],
    ['the estimate with no arrival', 'noArrival', {}, 31],
    ['nothing with neither', 'noArrival', { travelSec: null }, null],
    ['nothing when missed', 'missed', {}, null],
  ] as const)('counts as travel %s', (_, ending, changes, minutes) => {
    const result = finished(MONDAY, ending, 'Office', {
      travelSec: 1840,
      ...changes,
    });
    expect(travelMinOf(result)).toBe(minutes);
  });
});

describe('breakdowns', () => {
  it('lists the busiest destination first, under its newest name', () => {
    const destinations = tallyByDestination([
      finished(MONDAY, -1, 'Gym'),
      finished(MONDAY, 3, 'Studio', { placeId: 'work' }),
      finished(SUNDAY, -2, 'Office', { placeId: 'work' }),
    ]);
    expect(
      destinations.map(({ name, tally }) => [name, formatRate(tally)])
    ).toEqual([
      ['Studio', '50%'],
      ['Gym', '100%'],
    ]);
  });

  it('keeps two places of one name apart', () => {
    const branches = ['north', 'south'].map(placeId =>
      finished(MONDAY, 0, 'Bank', { placeId })
    );
    expect(tallyByDestination(branches)).toHaveLength(2);
  });

  it('gives every weekday, from Monday to Sunday', () => {
    const week = tallyByWeekday(
      [finished(MONDAY, -1), finished(SUNDAY, 2)],
      MONDAY_FIRST
    );
    expect(week.map(({ tally }) => formatRate(tally)).join(' ')).toBe(
      '100% – – – – – 0%'
    );
  });

  it('add up to the whole', () => {
    fc.assert(
      fc.property(fc.array(anyResult), results => {
        const { worstLateMin: _worst, ...sums } = tallyOf(results);
        for (const parts of [
          tallyByDestination(results),
          tallyByWeekday(results, MONDAY_FIRST),
        ]) {
          for (const key of Object.keys(sums) as (keyof typeof sums)[]) {
            const values = parts.map(part => part.tally[key]);
            expect(values.reduce((a, b) => a + b, 0)).toBe(sums[key]);
          }
        }
        expect(sums.trafficMinCaught).toBe(
          results.reduce((sum, result) => sum + result.trafficMinCaught, 0)
        );
      }),
      { seed: 1 }
    );
  });
});
