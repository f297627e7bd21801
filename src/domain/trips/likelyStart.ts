// Guesses where a later day's trip will start. An iPhone may not run again before
// the alert is due, so tomorrow's commute must not be timed from the office.

import { metresBetween, NEARBY_M, pointOf, type Point } from '../geo';
import type { Trip } from '../records/trip';
import { placeOf, withRecords, type State } from '../state';

/** Past this, the user has gone to another town and starts from there. */
export const RELOCATED_M = 50_000;

type Sighting = Point & { at: number };

export function likelyStart(
  state: State,
  trip: Trip,
  position: Sighting,
  isTravelling: boolean
): Sighting {
  const place = placeOf(state, trip);
  if (!place || trip.addressIssue) return position;
  const left = metresBetween(position, place);
  const usual = state.templates.get(
    trip.occurrence?.templateId ?? ''
  )?.usualStart;
  const isPartWay =
    usual &&
    left < metresBetween(usual, place) - NEARBY_M &&
    metresBetween(usual, position) < RELOCATED_M;
  if (isPartWay) return { ...usual, at: trip.createdAt };
  return (
    ((isTravelling || left <= NEARBY_M) && trip.estimate?.from) || position
  );
}

export function rememberStart(
  state: State,
  templateId: string | undefined,
  start: Point | null
): State {
  const template = state.templates.get(templateId ?? '');
  if (!template || !start) return state;
  const usualStart = pointOf(start);
  return {
    ...state,
    templates: withRecords(state.templates, [{ ...template, usualStart }]),
  };
}
