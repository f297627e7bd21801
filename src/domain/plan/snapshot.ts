// Builds what the lock screen, watch, widgets and voice shortcut draw.

import isEqual from 'fast-deep-equal';
import { accentFor } from '../../theme/accent';
import { AMBER_LEAD } from '../countdown';
import { clip } from '../format';
import type { Trip } from '../records/trip';
import {
  isActive,
  isInPlay,
  isWaiting,
  nameOf,
  type Situation,
  type State,
} from '../state';
import { isProAt } from '../tier';
import { HOUR, MINUTE } from '../time';
import { staleAt } from '../trips/cadence';
import { SELF_START_LEAD } from '../trips/queue';
import { PLAN_VERSION, type Snapshot, type SnapshotTrip } from './types';

// Six trips with names of 40 four-byte characters stay under the 4 KB limit.
const MAX_TRIPS = 6;
const NAME_LENGTH = 40;

/** The iOS widgets allow for this before they call a reading old. */
export const WIDGET_MAX_AGE = 30 * MINUTE;

/** iOS ends a Live Activity after 8 hours, which must not be before arrival. */
export const LOCK_SCREEN_LEAD = 7.5 * HOUR;

export function surfaceName(state: State, trip: Trip): string {
  return clip(nameOf(state, trip), NAME_LENGTH);
}

export function isCalm(state: State, now: number): boolean {
  return state.settings.calmMode && isProAt(state.entitlement, now);
}

function snapshotTrip(state: State, trip: Trip, now: number): SnapshotTrip[] {
  const { estimate, leaveAt, arriveBy } = trip;
  if (!estimate || leaveAt === null) return [];
  if (!isWaiting(trip) || !isInPlay(trip)) return [];
  return [
    {
      id: trip.id,
      name: surfaceName(state, trip),
      mode: trip.mode,
      started: isActive(trip) && arriveBy - now <= LOCK_SCREEN_LEAD,
      startsAt: leaveAt - SELF_START_LEAD,
      amberAt: leaveAt - AMBER_LEAD,
      leaveAt,
      arriveBy,
      travelSec: estimate.travelSec,
      checkedAt: estimate.typed ? null : estimate.fetchedAt,
      staleAt: staleAt(trip) ?? estimate.fetchedAt,
    },
  ];
}

export function snapshotOf(state: State, now: number): Snapshot {
  return {
    version: PLAN_VERSION,
    calm: isCalm(state, now),
    accent: accentFor(state.settings),
    trips: state.trips
      .flatMap(trip => snapshotTrip(state, trip, now))
      .sort(
        (a, b) => Number(b.started) - Number(a.started) || a.leaveAt - b.leaveAt
      )
      .slice(0, MAX_TRIPS),
  };
}

/** iOS rations widget reloads off screen, so small changes do not spend one. */
export function widgetsNeedReload(
  shown: Snapshot | null,
  next: Snapshot,
  { now, onScreen }: Situation
): boolean {
  if (!shown) return true;
  const checkedAt = ({ trips }: Snapshot): number => trips[0]?.checkedAt ?? 0;
  if (checkedAt(next) - checkedAt(shown) > (onScreen ? 0 : WIDGET_MAX_AGE)) {
    return true;
  }
  const outline = (snapshot: Snapshot): unknown => ({
    ...snapshot,
    trips: snapshot.trips.map(trip => [
      trip.id,
      trip.name,
      trip.mode,
      trip.started,
      trip.arriveBy,
      trip.leaveAt <= now,
      trip.staleAt === trip.checkedAt,
    ]),
  });
  return (
    !isEqual(outline(shown), outline(next)) ||
    next.trips.some(
      ({ leaveAt }, index) =>
        Math.abs(leaveAt - (shown.trips[index]?.leaveAt ?? 0)) >= MINUTE
    )
  );
}
