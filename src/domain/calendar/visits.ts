// Picks out the events that the user has to travel to.

import { foldText } from '../foldText';
import { clip } from '../format';
import { MAX_NAME_LENGTH } from '../records/fields';
import type { EventLink } from '../records/trip';
import type { State } from '../state';
import type { Readings } from './readings';
import type { CalendarEvent, LocationReading } from './types';

export interface Visit {
  link: EventLink;
  reading: Exclude<LocationReading, { kind: 'none' }>;
}

/** The same for an event's copies in several calendars. Null with no title. */
export function meetingKey(event: {
  title: string;
  startsAt: number;
}): string | null {
  const title = foldText(clip(event.title, MAX_NAME_LENGTH));
  return title ? `meeting ${event.startsAt} ${title}` : null;
}

function whereOf(state: State, reading: Visit['reading']): string {
  switch (reading.kind) {
    case 'search':
      return reading.query;
    case 'saved':
      return state.places.get(reading.placeId)?.name ?? '';
    case 'coordinates':
      return `${reading.point.lat.toFixed(5)}, ${reading.point.lon.toFixed(5)}`;
  }
}

export function visitsIn(
  state: State,
  events: CalendarEvent[],
  readings: Readings
): Visit[] {
  // A shared calendar's copy does not know that the user declined.
  const declined = new Set(events.filter(e => e.declined).map(meetingKey));
  declined.delete(null);

  return events.flatMap(event => {
    if (event.allDay || event.cancelled || event.declined) return [];
    if (declined.has(meetingKey(event))) return [];
    let reading = readings.byText.get(event.location) ?? { kind: 'none' };
    if (event.coordinates && reading.kind !== 'saved') {
      const label = reading.kind === 'search' ? reading.query : null;
      reading = { kind: 'coordinates', point: event.coordinates, label };
    }
    if (reading.kind === 'none') return [];
    const { id, calendarId, startsAt, endsAt } = event;
    const title = clip(event.title, MAX_NAME_LENGTH).trim();
    const where = whereOf(state, reading);
    return {
      link: { id, calendarId, title, where, startsAt, endsAt },
      reading,
    };
  });
}
