// Says how a trip's travel time has moved since it was first read.

import { formatMinutes } from '../domain/format';
import type { Estimate } from '../domain/records/estimate';
import type { Zone } from '../domain/time';
import { formatMoment } from './freshness';

export function trendWords(
  { trend: [first], travelSec, fetchedAt }: Estimate,
  now: number,
  zone: Zone
): string {
  if (!first) return 'No live traffic yet';
  if (first.at === fetchedAt) return 'Watching traffic';

  // Each is rounded as it was shown, so the difference matches what the user saw.
  const change = Math.round(travelSec / 60) - Math.round(first.travelSec / 60);
  const since = `since ${formatMoment(first.at, now, zone)}`;
  if (change === 0) return `Traffic steady ${since}`;
  return `${formatMinutes(Math.abs(change))} ${change > 0 ? 'slower' : 'faster'} ${since}`;
}
