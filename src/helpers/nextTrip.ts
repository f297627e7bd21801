// Which queued trip Home must mention.

import { latestLeave } from '../domain/state';
import type { AppView, TripView } from '../domain/view';

/** The soonest to leave, unless the active trip leaves before it anyway. */
export function nextTrip({
  active,
  queue,
}: Pick<AppView, 'active' | 'queue'>): TripView | null {
  const soonest = queue.reduce<TripView | null>(
    (best, trip) =>
      best && latestLeave(best) <= latestLeave(trip) ? best : trip,
    active
  );
  return soonest === active ? null : soonest;
}
