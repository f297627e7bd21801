// Works out each waiting trip's buffer, leave time and alerts afresh. It needs
// no request, so it runs on every pass.

import { bookAlerts, isCommitted, markFired } from '../alerts/bookings';
import { keywordMatcher } from '../calendar/keywords';
import { leaveAtFor } from '../countdown';
import { metresBetween } from '../geo';
import type { Trip } from '../records/trip';
import {
  isWaiting,
  mapTrips,
  patched,
  placeOf,
  type Situation,
  type State,
} from '../state';
import { isProAt } from '../tier';
import { bufferFor } from './buffer';
import { originsOf, type TripOrigin } from './origin';

const TOO_FAR_SEC = 5 * 3600;
/** No road covers this in five hours, which tells the same while offline. */
const TOO_FAR_M = 650_000;

/** Nobody is driving to an event like that, unless they said so. */
function isTooFar(
  state: State,
  trip: Trip,
  origin: TripOrigin | null
): boolean {
  const place = placeOf(state, trip);
  if (trip.confirmed || !place) return false;
  return (
    (trip.estimate
      ? trip.estimate.travelSec > TOO_FAR_SEC
      : trip.failure === 'noRoute') ||
    (origin !== null && metresBetween(origin, place) > TOO_FAR_M)
  );
}

function withReach(state: State, trip: Trip, origin: TripOrigin | null): Trip {
  const otherIssue = trip.addressIssue === 'tooFar' ? null : trip.addressIssue;
  const reach = patched(trip, {
    addressIssue: isTooFar(state, trip, origin) ? 'tooFar' : otherIssue,
  });
  if (!origin) return patched(reach, { failure: 'noOrigin', askedFrom: null });
  return trip.failure === 'noOrigin' ? { ...reach, failure: null } : reach;
}

function withLeaveAt(state: State, trip: Trip, situation: Situation): Trip {
  const buffer = bufferFor(state, trip, situation);
  const { leaveNow } = trip.alerts;
  // Easing traffic does not take back "leave now".
  const latchedAt =
    leaveNow && isCommitted(leaveNow, situation.now) ? leaveNow.at : Infinity;
  return patched(trip, {
    buffer,
    leaveAt:
      trip.estimate &&
      Math.min(
        latchedAt,
        leaveAtFor(trip.arriveBy, trip.estimate.travelSec, buffer)
      ),
  });
}

export function retimeTrips(state: State, situation: Situation): State {
  const origins = originsOf(state, situation);
  const isImportant = keywordMatcher(
    isProAt(state.entitlement, situation.now)
      ? state.settings.meetingKeywords
      : []
  );
  return mapTrips(state, stored => {
    let trip = markFired(stored, situation.now);
    if (isWaiting(trip)) {
      const important = trip.event !== null && isImportant(trip.event.title);
      trip = patched(trip, { important });
      trip = withReach(state, trip, origins.get(trip.id) ?? null);
      trip = withLeaveAt(state, trip, situation);
    }
    return bookAlerts(state, trip, situation);
  });
}
