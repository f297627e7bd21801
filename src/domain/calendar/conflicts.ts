// Finds events that overlap, or leave too little time to travel between them.

import type { Trip } from '../records/trip';
import { SECOND } from '../time';
import type { TripOrigin } from '../trips/origin';

/** For each trip in a conflict, the title of the other event. */
export function conflictsIn(
  trips: readonly Trip[],
  origins: Map<string, TripOrigin | null>
): Map<string, string> {
  const conflicts = new Map<string, string>();
  const titleOf = ({ event }: Trip): string => event?.title || 'another event';
  const check = (first: Trip, second: Trip, travelSec: number): void => {
    if (!first.event || !second.event) return;
    if (second.event.startsAt < first.event.startsAt) return;
    if (second.event.startsAt - first.event.endsAt < travelSec * SECOND) {
      conflicts.set(first.id, titleOf(second));
      conflicts.set(second.id, titleOf(first));
    }
  };

  const byStart = trips
    .flatMap(trip => (trip.event ? { trip, ...trip.event } : []))
    .sort((a, b) => a.startsAt - b.startsAt);
  let lastToEnd = byStart[0];
  for (const current of byStart) {
    const { trip } = current;
    const after = origins.get(trip.id)?.after;
    if (after) check(after, trip, trip.estimate?.travelSec ?? 0);
    if (!lastToEnd || lastToEnd === current) continue;
    check(lastToEnd.trip, trip, 0);
    if (current.endsAt > lastToEnd.endsAt) lastToEnd = current;
  }
  return conflicts;
}
