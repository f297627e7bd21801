// Which queued trip Home must mention.

import { latestLeave } from '../domain/state';
import type { AppView, TripView } from '../domain/view';

/** It needs no journey, and has no address for the user to check. */
function isQuiet(trip: TripView): boolean {
  return trip.dormant !== null || (trip.addressIssue !== null && !trip.event);
}

/** The soonest to leave, unless the active trip leaves before it anyway. */
export function nextTrip({
  active,
  queue,
}: Pick<AppView, 'active' | 'queue'>): TripView | null {
  const soonest = queue.reduce<TripView | null>(
    (best, trip) =>
      isQuiet(trip) || (best && latestLeave(best) <= latestLeave(trip))
        ? best
        : trip,
    active
  );
  return soonest === active ? null : soonest;
}
