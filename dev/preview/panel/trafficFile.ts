// Reads a recording of drive times, a CSV file with the columns time and
// travelSec, and lines it up with the phone's clock.

import moment, { type Moment } from 'moment';
import Papa from 'papaparse';
import { clip } from '../../../src/domain/format';
import {
  DAY,
  MINUTE,
  SECOND,
  wallClock,
  type Zone,
} from '../../../src/domain/time';
import type { TrafficSeries } from '../../phone/world/traffic';

const TIMES_OF_DAY = ['H:mm', 'H:mm:ss', 'h:mm A', 'h:mm:ss A'];
const MAX_TRAVEL_SEC = DAY / SECOND;

function readTime(cell: string): Moment {
  if (!cell.includes(':')) return moment.invalid();
  const dated = moment.parseZone(cell, moment.ISO_8601, true);
  return dated.isValid()
    ? dated
    : moment.utc(cell.replace(/^0(?=\d)/, ''), TIMES_OF_DAY, true);
}

/** Three digits after a point or comma could be thousands, so they are refused. */
function readSeconds(cell: string): number {
  return /^\d\d?[.,]\d{3}$/.test(cell) ? NaN : Number(cell.replace(',', '.'));
}

function columnOf(row: string[] | undefined, name: string): number {
  return (row ?? []).findIndex(
    cell => cell.toLowerCase().replace(/[\s_]/g, '') === name
  );
}

/** Times are on the first reading's wall clock. An error names its line. */
export function readTrafficFile(text: string): TrafficSeries {
  const lines = text.split(/\r\n?|\n/);
  const headerIndex = lines.findIndex(line => /travel[\s_]?sec/i.test(line));
  const [header, ...rows] = Papa.parse<string[]>(
    lines.slice(headerIndex).join('\n'),
    {
      delimiter: /[;\t|]/.exec(lines[headerIndex] ?? '')?.[0] ?? ',',
      transform: cell => cell.normalize('NFKC').trim(),
    }
  ).data;
  const timeColumn = columnOf(header, 'time');
  const travelColumn = columnOf(header, 'travelsec');
  if (timeColumn < 0 || travelColumn < 0) {
    throw new Error(
      `Line ${Math.max(1, headerIndex + 1)}: expected the header time,travelSec, in a UTF-8 file.`
    );
  }

  const series: TrafficSeries = [];
  let offsetMin: number | undefined;
  rows.forEach((row, index) => {
    if (row.join('') === '') return;
    const refusal = (column: number, advice: string): Error =>
      new Error(
        `Line ${headerIndex + index + 2}: “${clip(row[column] ?? '', 40)}” ${advice}`
      );
    const time = readTime(row[timeColumn] ?? '');
    const travelSec = readSeconds(row[travelColumn] ?? '');
    const width = header?.length ?? 0;
    if (!time.isValid()) {
      throw refusal(
        timeColumn,
        'is not a time like 08:05 or 2027-04-12 08:05.'
      );
    }
    if (!(travelSec > 0 && travelSec <= MAX_TRAVEL_SEC)) {
      throw refusal(
        travelColumn,
        `is not plain seconds, like 1200, up to ${MAX_TRAVEL_SEC}.`
      );
    }
    if (row[width]) throw refusal(width, 'lies beyond the last column.');
    offsetMin ??= time.utcOffset();
    series.push([time.valueOf() + offsetMin * MINUTE, travelSec]);
  });
  if (series.length === 0) {
    throw new Error(`Line ${headerIndex + 2}: there are no readings.`);
  }
  return series.sort(([a], [b]) => a - b);
}

/** From the current time of day, or from its start if it never gets to that. */
export function playFromNow(
  recording: TrafficSeries,
  now: number,
  zone: Zone
): TrafficSeries {
  const first = recording[0]?.[0] ?? 0;
  const last = recording.at(-1)?.[0] ?? 0;
  const sinceFirst = wallClock(now, zone).valueOf() - first;
  const sameTimeOfDay = first + (((sinceFirst % DAY) + DAY) % DAY);
  const start = sameTimeOfDay < last ? sameTimeOfDay : first;
  return recording.map(([at, travelSec]) => [now + at - start, travelSec]);
}
