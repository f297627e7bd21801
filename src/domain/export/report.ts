// The history as a page to print: one A4 sheet for each month that has trips,
// oldest first.

import { formatClock } from '../format';
import { groupByMonth } from '../history/months';
import type { TripResult } from '../records/result';
import { DAY, MINUTE } from '../time';
import { monthPage, type ReadClock } from './monthPage';

export interface PrintColors {
  text: string;
  secondary: string;
  rule: string;
  onTime: string;
  late: string;
  missed: string;
}

// No cell wraps, so a page's height depends only on its count of rows. The
// fullest is under 1,000 px of A4's 1,123, which leaves room for the padding
// that iOS adds. Fixed heights are avoided, since they can add a blank page.
const styleSheet = (colors: PrintColors): string => `
@page { size: A4; margin: 0; }
body { margin: 0; color: ${colors.text}; font: 12px/19px -apple-system, Roboto, Arial, sans-serif; -webkit-text-size-adjust: none; }
section { padding: 36px 36px 0; }
section + section { page-break-before: always; }
header { display: flex; justify-content: space-between; align-items: baseline; }
h1 { margin: 0; font-size: 22px; line-height: 28px; }
p { margin: 4px 0 12px; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
th, td { padding: 0 4px 0 0; border-bottom: 1px solid ${colors.rule}; text-align: left; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
th { border-color: ${colors.secondary}; }
.tight { display: flex; gap: 20px; align-items: flex-start; font-size: 10px; line-height: 13px; }
.note { margin-top: 12px; }
header span, th, .note, .noArrival { color: ${colors.secondary}; }
.onTime { color: ${colors.onTime}; }
.late { color: ${colors.late}; font-weight: 600; }
.missed { color: ${colors.missed}; font-weight: 600; }
`;

/** Formats each minute of the day once, however many trips share it. */
function clockReader(uses24Hour: boolean): ReadClock {
  const utc = { offsetMinAt: () => 0, uses24Hour };
  const readings = new Map<number, string>();
  return (instant, offsetMin) => {
    const minute = (Math.floor(instant / MINUTE) + offsetMin) % (DAY / MINUTE);
    const reading = readings.get(minute) ?? formatClock(minute * MINUTE, utc);
    readings.set(minute, reading);
    return reading;
  };
}

export function historyReport(
  results: TripResult[],
  uses24Hour: boolean,
  colors: PrintColors
): string {
  const readClock = clockReader(uses24Hour);
  const pages = [...groupByMonth(results)]
    .sort(([a], [b]) => a - b)
    .map(([month, trips]) =>
      monthPage(
        month,
        trips.sort((a, b) => a.arriveBy - b.arriveBy),
        readClock
      )
    );
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>Doorcue trip history</title><style>${styleSheet(colors)}</style></head><body>${pages.join('')}</body></html>`;
}
