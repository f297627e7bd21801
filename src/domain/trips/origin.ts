// Where each trip starts: a typed address, the trip before it, or the phone.

import {
  metresBetween,
  pointOf,
  type Fix,
  type Point,
  type Spot,
} from '../geo';
import { LIVE_WINDOW } from '../countdown';
import type { Trip } from '../records/trip';
import {
  isWaiting,
  latestLeave,
  placeOf,
  type Situation,
  type State,
} from '../state';
import { localDay } from '../time';
import type { Origin } from '../view';

/** Within this of a place, the phone counts as being there. */
export const NEARBY_M = 500;

export interface TripOrigin extends Origin {
  /** When the phone was last seen there. Null if that does not matter. */
  seenAt: number | null;
  /** The trip that it is chained after. */
  after: Trip | null;
}

function named(spot: Spot, kind: Origin['kind']): TripOrigin {
  return { ...pointOf(spot), name: spot.name, kind, seenAt: null, after: null };
}

/** Without the permission nothing updates it, so it is believed for today only. */
export function phonePosition(
  state: State,
  { now, zone }: Situation
): Fix | null {
  const fix = state.whereabouts?.trusted;
  if (!fix) return null;
  return state.permissions.location === 'granted' ||
    localDay(fix.at, zone) === localDay(now, zone)
    ? fix
    : null;
}

/** Where a place search should look first. */
export function searchBias(state: State, situation: Situation): Point | null {
  const near = phonePosition(state, situation) ?? state.settings.startAddress;
  return near && pointOf(near);
}

export function originsOf(
  state: State,
  situation: Situation
): Map<string, TripOrigin | null> {
  const { now, zone } = situation;
  const position = phonePosition(state, situation);
  const today = localDay(now, zone);
  const isTravelling = !state.trips.every(isWaiting);

  function unchained(trip: Trip, day: number): TripOrigin | null {
    const { startAddress } = state.settings;
    if (!position) return startAddress && named(startAddress, 'startAddress');

    // Tomorrow's commute must not be timed from the office or from halfway
    // there: an iPhone may not run again before its alert is due.
    const place = placeOf(state, trip);
    const isElsewhereForNow =
      day > today &&
      latestLeave(trip) - now > LIVE_WINDOW &&
      (isTravelling ||
        (place !== null && metresBetween(position, place) <= NEARBY_M));
    const from =
      trip.pin ?? ((isElsewhereForNow && trip.estimate?.from) || position);
    return {
      ...pointOf(from),
      name: 'Current location',
      kind: 'phone',
      seenAt: trip.pin ? position.at : from.at,
      after: null,
    };
  }

  const origins = new Map<string, TripOrigin | null>();
  const lastOfDay = new Map<number, { trip: Trip; after: Trip | null }>();
  for (const trip of state.trips) {
    const day = localDay(trip.arriveBy, zone);
    const last = lastOfDay.get(day);
    // Of two trips due at one time only one is made, so neither follows the other.
    const after =
      (last?.trip.arriveBy === trip.arriveBy ? last.after : last?.trip) ?? null;
    const previousPlace = after && placeOf(state, after);
    if (trip.origin) {
      origins.set(trip.id, named(trip.origin, 'typed'));
    } else if (previousPlace) {
      // Once the phone has settled, that is where the trip really starts.
      const settled = trip.pin?.reached ? pointOf(trip.pin) : {};
      origins.set(trip.id, {
        ...named(previousPlace, 'chained'),
        ...settled,
        after,
      });
    } else {
      origins.set(trip.id, unchained(trip, day));
    }
    if (trip.addressIssue === null) lastOfDay.set(day, { trip, after });
  }
  return origins;
}

export function originView(
  origin: TripOrigin | null | undefined
): Origin | null {
  return origin
    ? { ...pointOf(origin), kind: origin.kind, name: origin.name }
    : null;
}
