// The history as CSV and JSON: one row for each result, with the same fields.

import Papa from 'papaparse';
import type { TripResult } from '../records/result';
import { MINUTE } from '../time';

const COLUMNS = [
  'tripId',
  'departedAt',
  'arrivedAt',
  'deltaMin',
  'trafficMinCaught',
  'weekday',
  'outcome',
  'arriveBy',
  'travelSec',
  'mode',
  'source',
  'placeId',
  'placeName',
  'placeAddress',
] satisfies (keyof TripResult)[];

type Row = Record<(typeof COLUMNS)[number], string | number | null>;

// Papa's own pattern misses a formula that holds a line break or follows a space.
const FORMULA_START = /^\s*[=+\-@\t\r]/;

const BATCH_ROWS = 100;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "2027-01-11T08:56:00-05:00". */
function isoTime(instant: number | null, offsetMin: number): string | null {
  if (instant === null) return null;
  const wall = new Date(instant + offsetMin * MINUTE).toISOString();
  const sign = offsetMin < 0 ? '-' : '+';
  const size = Math.abs(offsetMin);
  return `${wall.slice(0, 19)}${sign}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

function rowOf(result: TripResult): Row {
  return {
    ...result,
    departedAt: isoTime(result.departedAt, result.offsetMin),
    arrivedAt: isoTime(result.arrivedAt, result.offsetMin),
    arriveBy: isoTime(result.arriveBy, result.offsetMin),
  };
}

/** In batches, so that the rows of a long history are freed as it goes. */
function writeRows(
  results: TripResult[],
  write: (rows: Row[]) => string
): string[] {
  const parts: string[] = [];
  for (let start = 0; start < results.length; start += BATCH_ROWS) {
    parts.push(write(results.slice(start, start + BATCH_ROWS).map(rowOf)));
  }
  return parts;
}

/** Opens with a byte order mark, without which Excel misreads UTF-8. */
export function historyCsv(results: TripResult[]): string {
  const options = {
    columns: COLUMNS,
    header: false,
    escapeFormulae: FORMULA_START,
  };
  const lines = writeRows(results, rows =>
    ['', Papa.unparse(rows, options)].join('\r\n')
  );
  return [Papa.BYTE_ORDER_MARK, Papa.unparse([COLUMNS]), ...lines].join('');
}

/** An array with one result on each line. */
export function historyJson(results: TripResult[]): string {
  const lines = writeRows(results, rows =>
    rows.map(row => JSON.stringify(row, COLUMNS)).join(',\n')
  );
  return `[\n${lines.join(',\n')}\n]`;
}
