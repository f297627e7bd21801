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

/** Opens with a byte order mark, without which Excel misreads UTF-8. */
export function historyCsv(results: TripResult[]): string {
  const table = { fields: COLUMNS, data: results.map(rowOf) };
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse(table, { escapeFormulae: FORMULA_START })
  );
}

export function historyJson(results: TripResult[]): string {
  return JSON.stringify(results.map(rowOf), COLUMNS, 2);
}
