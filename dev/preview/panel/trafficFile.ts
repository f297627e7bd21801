// Reads a recording of drive times, a CSV file with the columns time and
// travelSec, and lines it up with the phone's clock.

import moment from 'moment';
import Papa from 'papaparse';
import { clip } from '../../../src/domain/format';
import { DAY, SECOND, wallClock, type Zone } from '../../../src/domain/time';
import type { TrafficSeries } from '../../phone/world/traffic';

const TIMES_OF_DAY = ['H:mm', 'H:mm:ss', 'h:mm A', 'h:mm:ss A'];
const MAX_TRAVEL_SEC = DAY / SECOND;

/** The wall-clock time as written, whatever zone it was recorded in. */
function readTime(cell: string): number {
  if (!cell.includes(':')) return NaN;
  const dated = moment.parseZone(cell, moment.ISO_8601, true);
  return dated.isValid()
    ? dated.utc(true).valueOf()
    : moment.utc(cell.replace(/^0(?=\d)/, ''), TIMES_OF_DAY, true).valueOf() %
        DAY;
}

/** Three digits after a point or comma could be thousands, so they are refused. */
function readSeconds(cell: string): number {
  const isClear =
    /^\d+([.,]\d+)?$/.test(cell) && !/^\d\d?[.,]\d{3}$/.test(cell);
  return isClear ? Number(cell.replace(',', '.')) : NaN;
}

function columnOf(row: string[] | undefined, name: string): number {
  return (row ?? []).findIndex(
    cell => cell.toLowerCase().replace(/[\s_]/g, '') === name
  );
}

/** Its times are wall-clock readings. Throws a message that names the line. */
export function readTrafficFile(text: string): TrafficSeries {
  const lines = text.split(/\r\n?|\n/);
  const headerIndex = lines.findIndex(line => /travel[\s_]?sec/i.test(line));
  const [header, ...rows] = Papa.parse<string[]>(
    lines.slice(headerIndex).join('\n'),
    {
      delimiter: /[;\t|]/.exec(lines[headerIndex] ?? '')?.[0] ?? ',',
      transform: cell => cell.trim(),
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
  rows.forEach((row, index) => {
    if (row.join('') === '') return;
    const refusal = (column: number, advice: string): Error =>
      new Error(
        `Line ${headerIndex + index + 2}: “${clip(row[column] ?? '', 40)}” ${advice}`
      );
    const at = readTime(row[timeColumn] ?? '');
    const travelSec = readSeconds(row[travelColumn] ?? '');
    const width = header?.length ?? 0;
    if (Number.isNaN(at)) {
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
    series.push([at, travelSec]);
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
