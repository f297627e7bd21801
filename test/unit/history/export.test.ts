// The CSV, JSON and printable exports.

import fc from 'fast-check';
import Papa from 'papaparse';
import { historyReport } from '../../../src/domain/export/report';
import { historyCsv, historyJson } from '../../../src/domain/export/rows';
import type { TripResult } from '../../../src/domain/records/result';
import { PRINT_COLORS } from '../../../src/theme/print';
import { anyResult, AWKWARD_NAME, finished, monthOfTrips } from './results';

const DUE = '2027-01-11T09:00-03:30';
const HEADER =
  'tripId,departedAt,arrivedAt,deltaMin,trafficMinCaught,weekday,outcome,arriveBy,travelSec,mode,source,placeId,placeName,placeAddress';

const readCsv = (results: TripResult[]) =>
  Papa.parse<Record<string, string>>(historyCsv(results), { header: true })
    .data;

describe('CSV', () => {
  it('has a byte order mark, a header and a row for each result', () => {
    const csv = historyCsv([
      finished(DUE, -4, 'Office', { tripId: 'a', trafficMinCaught: 8 }),
      finished('2027-01-10T23:30Z', 'missed', 'Gym', { tripId: 'b' }),
    ]);
    expect(csv.split('\r\n')).toEqual([
      `\ufeff${HEADER}`,
      'a,2027-01-11T08:36:00-03:30,2027-01-11T08:56:00-03:30,-4,8,1,arrived,2027-01-11T09:00:00-03:30,1200,drive,manual,place-Office,Office,1 High Street',
      'b,,,,0,0,missed,2027-01-10T23:30:00+00:00,1200,drive,manual,place-Gym,Gym,1 High Street',
    ]);
  });

  it.each([AWKWARD_NAME, '+44 Club', '-4', '@home', '\t=1', ' =1', '=1\n+2'])(
    'keeps %j from being read as a formula',
    text => {
      expect(
        readCsv([finished(DUE, -4, text, { placeAddress: text })])
      ).toMatchObject([
        { placeName: `'${text}`, placeAddress: `'${text}`, deltaMin: '-4' },
      ]);
    }
  );

  it('leaves other text as it is', () => {
    const placeName = 'A+E, "Stoke-on-Trent"\n東京';
    expect(readCsv([finished(DUE, 0, placeName)])).toMatchObject([
      { placeName },
    ]);
  });

  it('reads back with every row, instant and name', () => {
    fc.assert(
      fc.property(fc.array(anyResult, { minLength: 1 }), results => {
        const rows = readCsv(results);
        expect(rows.map(row => Date.parse(row.arriveBy!))).toEqual(
          results.map(result => result.arriveBy)
        );
        results.forEach(({ placeName }, index) =>
          expect([placeName, `'${placeName}`]).toContain(rows[index]?.placeName)
        );
      }),
      { seed: 3 }
    );
  });
});

describe('JSON', () => {
  it('has the same fields, with null where unknown and text untouched', () => {
    const [row] = JSON.parse(
      historyJson([finished(DUE, 'noArrival', AWKWARD_NAME)])
    );
    expect(Object.keys(row).join()).toBe(HEADER);
    expect(row).toMatchObject({
      departedAt: '2027-01-11T08:40:00-03:30',
      arrivedAt: null,
      deltaMin: null,
      weekday: 1,
      placeName: AWKWARD_NAME,
    });
  });
});

describe('the printable report', () => {
  const report = (results: TripResult[], uses24Hour = true) =>
    historyReport(results, uses24Hour, PRINT_COLORS);

  it('has a section for each month with trips, oldest first', () => {
    const results = [
      ...monthOfTrips('2027-01', 2),
      ...monthOfTrips('2026-10', 2),
    ];
    const before = [...results];
    expect(report(results).match(/(?<=<h1>)[^<]+/g)).toEqual([
      'October 2026',
      'January 2027',
    ]);
    expect(results).toEqual(before);
  });

  it('shows times on the trip’s own clock, as the phone writes them', () => {
    const results = [finished('2027-01-11T17:30+09:00', -4)];
    expect(report(results)).toContain(
      '<td>17:30</td><td>17:06</td><td>17:26</td>'
    );
    expect(report(results, false)).toContain('<td>5:30 PM</td>');
  });

  it('lets no name add markup', () => {
    const tags = (name: string) =>
      report([finished(DUE, 0, name)]).match(/<[^>]*>/g);
    const markup = fc.constantFrom(
      '<',
      '>',
      '&',
      '"',
      '</td>',
      '<script>',
      '<!--'
    );
    fc.assert(
      fc.property(fc.string({ unit: markup }), name => {
        expect(tags(name)).toEqual(tags('Office'));
      }),
      { seed: 4 }
    );
  });

  it('lists up to 124 trips, and beyond that totals each day and says so', () => {
    const full = report(monthOfTrips('2027-01', 124));
    expect(full.match(/<tr><td>/g)).toHaveLength(124);
    expect(full).not.toContain('totalled by day');

    const overfull = report(monthOfTrips('2027-01', 125));
    const perDay = overfull.match(/(?<=<tr><td>[^<]+<\/td><td>)\d+/g) ?? [];
    expect(perDay.map(Number).reduce((a, b) => a + b, 0)).toBe(125);
    expect(overfull).toContain('totalled by day');
  });
});
