// Everything that the rules work on. A rule returns the very same objects where
// it changed nothing, which is how the store knows what to write.

import isEqual from 'fast-deep-equal';
import { CommandError } from './errors';
import { metresBetween, type Point } from './geo';
import { everyPermission, type Permissions } from './permissions';
import type { Lookup } from './records/lookup';
import type { Place } from './records/place';
import type { TripResult } from './records/result';
import type { RouteLine } from './records/routeLine';
import { DEFAULT_SETTINGS, type Settings } from './records/settings';
import type { Template } from './records/template';
import type { Trip } from './records/trip';
import type { Whereabouts } from './records/whereabouts';
import type { CachedEntitlement } from './tier';
import type { Zone } from './time';

export interface State {
  settings: Settings;
  permissions: Permissions;
  entitlement: CachedEntitlement;
  /** In queue order. */
  trips: readonly Trip[];
  lines: ReadonlyMap<string, RouteLine>;
  places: ReadonlyMap<string, Place>;
  templates: ReadonlyMap<string, Template>;
  lookups: ReadonlyMap<string, Lookup>;
  whereabouts: Whereabouts | null;
  /** Events and occurrences that must make no new trip, and until when. */
  spent: Readonly<Record<string, number>>;
  /** Alerts that the OS has accepted. One that it no longer holds has fired. */
  handedOver: readonly string[];
  testAlertAt: number | null;
  setAside: number;
  /** Results that go into the history with the next write. */
  finished: readonly TripResult[];
}

/** What the rules need to know that is not stored. */
export interface Situation {
  now: number;
  zone: Zone;
  onScreen: boolean;
  /** Every fix up to this instant has been seen. */
  caughtUpTo: number;
  newId(): string;
}

export const EMPTY_STATE: State = {
  settings: DEFAULT_SETTINGS,
  permissions: everyPermission('askable'),
  entitlement: { isPro: false, proSource: 'none', checkedAt: 0 },
  trips: [],
  lines: new Map(),
  places: new Map(),
  templates: new Map(),
  lookups: new Map(),
  whereabouts: null,
  spent: {},
  handedOver: [],
  testAlertAt: null,
  setAside: 0,
  finished: [],
};

/** The record with the change applied, or the record itself if that is no change. */
export function patched<T extends object>(record: T, change: Partial<T>): T {
  let result = record;
  for (const key of Object.keys(change) as (keyof T)[]) {
    if (!isEqual(record[key], change[key])) {
      result = { ...result, [key]: change[key] };
    }
  }
  return result;
}

export function withRecords<T extends { id: string }>(
  records: ReadonlyMap<string, T>,
  added: readonly T[]
): ReadonlyMap<string, T> {
  if (added.length === 0) return records;
  const result = new Map(records);
  added.forEach(record => result.set(record.id, record));
  return result;
}

export function withoutRecords<T>(
  records: ReadonlyMap<string, T>,
  isDropped: (record: T) => boolean
): ReadonlyMap<string, T> {
  const kept = [...records].filter(([, record]) => !isDropped(record));
  return kept.length === records.size ? records : new Map(kept);
}

export function inQueueOrder(trips: readonly Trip[]): Trip[] {
  return [...trips].sort(
    (a, b) =>
      a.queueOrder - b.queueOrder ||
      a.createdAt - b.createdAt ||
      (a.id < b.id ? -1 : 1)
  );
}

export function withTrips(state: State, trips: readonly Trip[]): State {
  const isSame =
    trips.length === state.trips.length &&
    trips.every((trip, index) => trip === state.trips[index]);
  return isSame ? state : { ...state, trips: inQueueOrder(trips) };
}

export function mapTrips(state: State, change: (trip: Trip) => Trip): State {
  return withTrips(state, state.trips.map(change));
}

/** Adds the trip, or replaces the one with its id. */
export function putTrip(state: State, trip: Trip): State {
  return state.trips.some(({ id }) => id === trip.id)
    ? mapTrips(state, other => (other.id === trip.id ? trip : other))
    : withTrips(state, [...state.trips, trip]);
}

export function requireTrip(state: State, tripId: string): Trip {
  const trip = state.trips.find(({ id }) => id === tripId);
  if (!trip) throw new CommandError('That trip has already ended.');
  return trip;
}

export function isWaiting(trip: Trip): boolean {
  return trip.state !== 'departed';
}

export function isActive(trip: Trip): boolean {
  return trip.state === 'active' || trip.state === 'leaveNow';
}

/** The user is expected to travel for it, so it may count down. */
export function isInPlay(trip: Trip): boolean {
  return trip.addressIssue === null && trip.dormant === null;
}

export function placeOf(state: State, trip: Trip): Place | null {
  return trip.placeId === null
    ? null
    : (state.places.get(trip.placeId) ?? null);
}

/** Wider than the arrival circle, since two addresses can name one building. */
const SAME_SITE_M = 200;

export function isAtSite(
  state: State,
  trip: Trip,
  point: Point | null | undefined
): boolean {
  const place = placeOf(state, trip);
  return !!place && !!point && metresBetween(point, place) <= SAME_SITE_M;
}

export function nameOf(state: State, trip: Trip): string {
  return placeOf(state, trip)?.name ?? trip.event?.where ?? 'Unknown place';
}

/** With no estimate, the arrival is the latest that leaving could be. */
export function latestLeave(trip: Trip): number {
  return trip.leaveAt ?? trip.arriveBy;
}
