// Where each trip starts: a typed address, the trip before it, or the phone.

import { pointOf, type Fix, type Point, type Spot } from '../geo';
import { LIVE_WINDOW } from '../countdown';
import type { Trip } from '../records/trip';
import {
  isAtSite,
  isInPlay,
  isWaiting,
  latestLeave,
  placeOf,
  type Situation,
  type State,
} from '../state';
import { isSameDay, localDay } from '../time';
import type { Origin } from '../view';
import { likelyStart } from './likelyStart';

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
    isSameDay(fix.at, now, zone)
    ? fix
    : null;
}

/** Where a place search should look first. */
export function searchBias(state: State, situation: Situation): Point | null {
  const near = phonePosition(state, situation) ?? state.settings.startAddress;
  return near && pointOf(near);
}

/** Not if only one can be made, nor if it would lead from a place to itself. */
function canFollow(state: State, before: Trip, trip: Trip): boolean {
  const { arriveBy } = trip;
  const isOnlyInvited = isWaiting(before) && !before.confirmed;
  const isDuring =
    arriveBy > before.arriveBy && arriveBy < (before.event?.endsAt ?? 0);
  return (
    arriveBy !== before.arriveBy &&
    !(isOnlyInvited && isDuring) &&
    !isAtSite(state, trip, placeOf(state, before))
  );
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
    const isLater = day > today && latestLeave(trip) - now > LIVE_WINDOW;
    if (
      !position ||
      (day > today && state.permissions.location !== 'granted')
    ) {
      return startAddress && named(startAddress, 'startAddress');
    }
    const { lat, lon, at } =
      trip.pin ??
      (isLater ? likelyStart(state, trip, position, isTravelling) : position);
    const seenAt = trip.pin ? position.at : at;
    return {
      lat,
      lon,
      name: 'Current location',
      kind: 'phone',
      seenAt,
      after: null,
    };
  }

  const origins = new Map<string, TripOrigin | null>();
  const lastOfDay = new Map<number, { trip: Trip; after: Trip | null }>();
  for (const trip of state.trips) {
    const day = localDay(trip.arriveBy, zone);
    const last = lastOfDay.get(day);
    const after =
      (last && !canFollow(state, last.trip, trip) ? last.after : last?.trip) ??
      null;
    const previousPlace = after && placeOf(state, after);
    if (trip.origin) {
      origins.set(trip.id, named(trip.origin, 'typed'));
    } else if (previousPlace) {
      // Once the phone has settled, that is where the trip really starts.
      const { lat, lon } = trip.pin?.reached ? trip.pin : previousPlace;
      const { name } = previousPlace;
      origins.set(trip.id, {
        lat,
        lon,
        name,
        kind: 'chained',
        seenAt: null,
        after,
      });
    } else {
      origins.set(trip.id, unchained(trip, day));
    }
    if (isInPlay(trip)) lastOfDay.set(day, { trip, after });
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
