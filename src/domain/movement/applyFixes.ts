// Runs the stream of fixes past the trips. Each fix is judged at its own time,
// however late it was delivered.

import type { Fix } from '../geo';
import type { Trip } from '../records/trip';
import { mapTrips, patched, type Situation, type State } from '../state';
import { deadlineOf } from '../trips/finish';
import { startDue } from '../trips/queue';
import { judgeArrival, judgePresence } from './arrival';
import { judgeDeparture } from './departure';
import { settlePins } from './pins';
import { judgeErrand } from './resume';
import { currentWatch } from './watch';
import { withFix } from './whereabouts';

function underWay(state: State, tripId: string, at: number): Trip | undefined {
  return state.trips.find(
    trip =>
      trip.id === tripId &&
      trip.departedAt !== null &&
      trip.departedAt <= at &&
      at <= deadlineOf(trip)
  );
}

function judgeWaiting(
  state: State,
  fix: Fix,
  latestAt: number,
  situation: Situation
): State {
  const watch = currentWatch(state, situation);
  if (!watch) return state;
  const present = judgePresence(state, watch, fix, situation);
  if (present !== state) return present;

  // The fix that this one confirms may itself have been at the destination.
  const next = judgeDeparture(state, watch, fix, latestAt);
  const { outside, id } = watch.trip;
  const departed = outside && underWay(next, id, outside.fix.at);
  return departed
    ? judgeArrival(next, departed, outside.fix, outside.after, situation)
    : next;
}

function judgeUnderWay(
  state: State,
  fix: Fix,
  latestAt: number,
  situation: Situation
): State {
  return state.trips
    .filter(({ departedAt }) => departedAt !== null)
    .reduce((next, { id }) => {
      const trip = underWay(next, id, fix.at);
      if (!trip) return next;
      const arrived = judgeArrival(next, trip, fix, latestAt, situation);
      return arrived === next && next.whereabouts?.latest === fix
        ? judgeErrand(next, trip, next.whereabouts)
        : arrived;
    }, state);
}

function applyFix(state: State, fix: Fix, situation: Situation): State {
  const latestAt = state.whereabouts?.latest.at ?? 0;
  if (fix.at === latestAt) return state;
  const then = { ...situation, now: Math.max(fix.at, latestAt) };
  const seen =
    fix.at > latestAt
      ? { ...state, whereabouts: withFix(state.whereabouts, fix) }
      : state;
  const watched = settlePins(startDue(seen, then.now), then);
  const judged = judgeWaiting(watched, fix, latestAt, then);
  return judgeUnderWay(judged, fix, latestAt, then);
}

/** After the clock is set back, every new fix would look late. */
export function rewindMovement(state: State, now: number): State {
  const known = state.whereabouts;
  if (!known || known.latest.at <= now) return state;
  const whereabouts = withFix(null, { ...known.trusted, at: 0 });
  return mapTrips({ ...state, whereabouts }, trip =>
    patched(trip, {
      outside: null,
      pin: trip.pin && { ...trip.pin, at: Math.min(trip.pin.at, now) },
      departedAt: trip.departedAt && Math.min(trip.departedAt, now),
    })
  );
}

export function applyFixes(
  state: State,
  fixes: Fix[],
  situation: Situation
): State {
  const { now } = situation;
  return (
    fixes
      // Satellite time can run ahead of the phone's.
      .map(fix => (fix.at > now ? { ...fix, at: now } : fix))
      .sort((a, b) => a.at - b.at)
      .reduce(
        (next, fix) => applyFix(next, fix, situation),
        rewindMovement(state, now)
      )
  );
}
