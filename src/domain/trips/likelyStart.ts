// Guesses where a later day's trip will start. An iPhone may not run again before
// the alert is due, so tomorrow's commute must not be timed from the office.

import { metresBetween, NEARBY_M, type Point } from '../geo';
import type { Trip } from '../records/trip';
import { isWaiting, placeOf, type State } from '../state';

/** Past this, the user has gone to another town and starts from there. */
export const RELOCATED_M = 50_000;

type Sighting = Point & { at: number };

/** Returns a step to call for each trip, in queue order. */
export function startGuesser(
  state: State,
  position: Sighting
): (trip: Trip) => Sighting {
  const isTravelling = !state.trips.every(isWaiting);
  const usualByTemplate = new Map<string | undefined, Sighting>();

  return trip => {
    const templateId = trip.occurrence?.templateId;
    const usual = trip.estimate?.from ?? usualByTemplate.get(templateId);
    const place = placeOf(state, trip);
    if (!usual || !place || trip.addressIssue) return position;
    if (templateId) usualByTemplate.set(templateId, usual);

    const left = metresBetween(position, place);
    const isPartWay =
      left < metresBetween(usual, place) - NEARBY_M &&
      metresBetween(usual, position) < RELOCATED_M;
    return isTravelling || left <= NEARBY_M || (templateId && isPartWay)
      ? usual
      : position;
  };
}
