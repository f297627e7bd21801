// Works out each waiting trip's buffer, leave time and alerts afresh. It needs
// no request, so it runs on every pass.

import { bookAlerts, isCommitted, markFired } from '../alerts/bookings';
import { keywordMatcher } from '../calendar/keywords';
import { leaveAtFor } from '../countdown';
import type { Trip } from '../records/trip';
import {
  isWaiting,
  mapTrips,
  patched,
  type Situation,
  type State,
} from '../state';
import { isProAt } from '../tier';
import { bufferFor } from './buffer';
import { originsOf } from './origin';
import { reachMarker } from './reach';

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
  const withReach = reachMarker(state, situation);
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
      trip = withLeaveAt(state, trip, situation);
      trip = withReach(trip, origins.get(trip.id) ?? null);
    }
    return bookAlerts(state, trip, situation);
  });
}
