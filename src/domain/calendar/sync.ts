// Compares the next day's events with the trips, and brings the trips into line.

import { foldText } from '../foldText';
import type { EventLink, Trip } from '../records/trip';
import {
  isWaiting,
  patched,
  withTrips,
  type Situation,
  type State,
} from '../state';
import { DAY } from '../time';
import { createTrip, movedTo, rerouted } from '../trips/create';
import { dropTrips } from '../trips/queue';
import { isEventSpent, visitKey } from '../trips/spent';
import { applyFindings, destinationFor, type Finding } from './destinations';
import type { Readings } from './readings';
import type { CalendarEvent } from './types';
import { meetingKey, visitsIn, type Visit } from './visits';

export const CALENDAR_WINDOW = DAY;

/** A successful read. Only what it covers can be taken as deleted. */
interface CalendarRead {
  calendarIds: string[];
  from: number;
  events: CalendarEvent[];
  readings: Readings;
}

export function chosenCalendars({ settings }: State): string[] {
  return (settings.calendarAutoStart && settings.calendarIds) || [];
}

/** A trip that the user confirmed is theirs, and stays. */
export function withdrawUnchosen(state: State): State {
  // Settings that could not be read have turned nothing off.
  if (state.settings.calendarIds === null) return state;
  const chosen = new Set(chosenCalendars(state));
  return dropTrips(
    state,
    trip =>
      trip.event !== null &&
      !trip.confirmed &&
      isWaiting(trip) &&
      !chosen.has(trip.event.calendarId)
  );
}

function coordinatesIn({ link, reading }: Visit): Finding[] {
  if (reading.kind !== 'coordinates') return [];
  const name = reading.label || link.title || link.where;
  const found = { ...reading.point, name, address: link.where, isArea: false };
  return [{ text: link.where, found }];
}

function destinationOf(
  state: State,
  { link, reading }: Visit
): Pick<Trip, 'placeId' | 'addressIssue'> {
  return reading.kind === 'saved'
    ? { placeId: reading.placeId, addressIssue: null }
    : destinationFor(state, link.where);
}

function followEvent(state: State, trip: Trip, visit: Visit): Trip {
  const { link } = visit;
  let next = patched(trip, { event: link });
  if (link.startsAt !== trip.event?.startsAt) {
    next = movedTo(next, link.startsAt);
  }
  const destination = destinationOf(state, visit);
  const isRelocated =
    foldText(link.where) !== foldText(trip.event?.where ?? '');
  const goesElsewhere = isRelocated
    ? trip.placeId === null || trip.placeId !== destination.placeId
    : trip.placeId === null && destination.placeId !== null;
  return goesElsewhere && isWaiting(trip)
    ? rerouted({ ...next, ...destination, confirmed: false })
    : next;
}

/** Of an event's copies, the one that already has a trip or was skipped counts. */
function withoutCopies(
  visits: Visit[],
  isKnown: (link: EventLink) => boolean
): Visit[] {
  const seen = new Set<string>();
  return [
    ...visits.filter(({ link }) => isKnown(link)),
    ...visits.filter(({ link }) => !isKnown(link)),
  ].filter(({ link }) => {
    const keys = [link.id, visitKey(link), meetingKey(link) ?? link.id];
    const isCopy = keys.some(key => seen.has(key));
    keys.forEach(key => seen.add(key));
    return !isCopy;
  });
}

export function syncCalendar(
  before: State,
  { calendarIds, from, events, readings }: CalendarRead,
  situation: Situation
): State {
  const chosen = new Set(chosenCalendars(before));
  const read = new Set(calendarIds.filter(id => chosen.has(id)));
  const isCovered = (event: {
    calendarId: string;
    startsAt: number;
  }): boolean =>
    read.has(event.calendarId) &&
    event.startsAt > Math.max(from, situation.now) &&
    event.startsAt < from + CALENDAR_WINDOW;

  const visits = visitsIn(before, events.filter(isCovered), readings);
  const state = applyFindings(before, visits.flatMap(coordinatesIn), situation);

  // A resync can change an event's id, which leaves its time and place to go by.
  const presentIds = new Set(visits.map(({ link }) => link.id));
  const tripsByKey = new Map<string, Trip>();
  for (const trip of state.trips) {
    if (!trip.event) continue;
    const { id } = trip.event;
    tripsByKey.set(presentIds.has(id) ? id : visitKey(trip.event), trip);
  }

  const followed = new Map<string, Trip>();
  const added: Trip[] = [];
  const isKnown = (link: EventLink): boolean =>
    tripsByKey.has(link.id) || isEventSpent(state, link);
  for (const visit of withoutCopies(visits, isKnown)) {
    const { link } = visit;
    const trip = tripsByKey.get(link.id) ?? tripsByKey.get(visitKey(link));
    if (trip) {
      followed.set(trip.id, followEvent(state, trip, visit));
    } else if (!isEventSpent(state, link)) {
      const fields = { ...destinationOf(state, visit), id: situation.newId() };
      added.push(
        createTrip(
          {
            ...fields,
            source: 'calendar',
            arriveBy: link.startsAt,
            event: link,
          },
          situation.now
        )
      );
    }
  }

  const deleted = new Set(
    state.trips.filter(
      ({ id, event }) => event && isCovered(event) && !followed.has(id)
    )
  );
  const kept = state.trips.map(trip => followed.get(trip.id) ?? trip);
  return dropTrips(withTrips(state, [...kept, ...added]), trip =>
    deleted.has(trip)
  );
}
