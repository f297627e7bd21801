// Turns recurring templates into trips, eight days ahead and once each.

import isEqual from 'fast-deep-equal';
import type { Template } from '../records/template';
import type { Trip } from '../records/trip';
import {
  isWaiting,
  mapTrips,
  patched,
  withoutRecords,
  withRecords,
  withTrips,
  type Situation,
  type State,
} from '../state';
import { instantAt, localDay, weekdayOf } from '../time';
import { createTrip, movedTo, rerouted } from './create';
import { dropTrips } from './queue';
import { occurrenceKey } from './spent';

const DAYS_AHEAD = 8;

function runsOn(template: Template, day: number): boolean {
  return (
    template.active &&
    day >= template.firstDay &&
    template.weekdays.includes(weekdayOf(day))
  );
}

function routeOf({
  placeId,
  origin,
  mode,
}: Template): Pick<Trip, 'placeId' | 'origin' | 'mode'> {
  return { placeId, origin, mode };
}

/** Follows the template's time and the phone's zone. Null if it no longer occurs. */
function followTemplate(
  state: State,
  trip: Trip,
  { now, zone }: Situation
): Trip | null {
  const { occurrence } = trip;
  if (!occurrence || !isWaiting(trip)) return trip;
  const template = state.templates.get(occurrence.templateId);
  // Its template could not be read, which is no reason to lose the trip too.
  if (!template) return trip;
  if (!runsOn(template, occurrence.day)) return null;
  const at = instantAt(occurrence.day, template.arriveTime, zone);
  if (at === occurrence.at) return trip;
  return at > now
    ? { ...movedTo(trip, at), occurrence: { ...occurrence, at } }
    : null;
}

function missingTrips(state: State, { now, zone, newId }: Situation): Trip[] {
  const made = new Set(
    state.trips.map(
      ({ occurrence }) =>
        occurrence && occurrenceKey(occurrence.templateId, occurrence.day)
    )
  );
  const today = localDay(now, zone);
  const trips: Trip[] = [];
  for (const template of state.templates.values()) {
    if (!state.places.has(template.placeId)) continue;
    for (let day = today; day <= today + DAYS_AHEAD; day++) {
      const key = occurrenceKey(template.id, day);
      if (made.has(key) || key in state.spent || !runsOn(template, day)) {
        continue;
      }
      const at = instantAt(day, template.arriveTime, zone);
      if (at <= now) continue;
      trips.push(
        createTrip(
          {
            ...routeOf(template),
            id: newId(),
            source: 'template',
            arriveBy: at,
            bufferOverrideMin: template.bufferOverrideMin,
            occurrence: { templateId: template.id, day, at },
          },
          now
        )
      );
    }
  }
  return trips;
}

export function syncTemplates(state: State, situation: Situation): State {
  const gone = new Set<string>();
  const followed = mapTrips(state, trip => {
    const next = followTemplate(state, trip, situation);
    if (!next) gone.add(trip.id);
    return next ?? trip;
  });
  const added = missingTrips(followed, situation);
  return dropTrips(withTrips(followed, [...followed.trips, ...added]), trip =>
    gone.has(trip.id)
  );
}

/** Its waiting trips take what changed, and keep the user's other edits. */
export function editTemplate(
  state: State,
  before: Template,
  after: Template
): State {
  const templates = withRecords(state.templates, [after]);
  return mapTrips({ ...state, templates }, trip => {
    if (trip.occurrence?.templateId !== after.id || !isWaiting(trip)) {
      return trip;
    }
    const routed = isEqual(routeOf(before), routeOf(after))
      ? trip
      : rerouted({ ...trip, ...routeOf(after) });
    return before.bufferOverrideMin === after.bufferOverrideMin
      ? routed
      : patched(routed, { bufferOverrideMin: after.bufferOverrideMin });
  });
}

export function deleteTemplate(state: State, templateId: string): State {
  const templates = withoutRecords(
    state.templates,
    ({ id }) => id === templateId
  );
  return dropTrips(
    { ...state, templates },
    trip => trip.occurrence?.templateId === templateId && isWaiting(trip)
  );
}
