// The device's calendars and events, in one shape for both platforms.

import type { Point } from '../geo';

export interface DeviceCalendar {
  id: string;
  title: string;
  /** The account that it belongs to, which tells like-named calendars apart. */
  account: string;
}

export interface CalendarEvent {
  /** Unique for each occurrence of a repeating event. */
  id: string;
  calendarId: string;
  title: string;
  location: string;
  coordinates: Point | null;
  startsAt: number;
  endsAt: number;
  allDay: boolean;
  cancelled: boolean;
  declined: boolean;
}

/** What an event's location field turned out to be. */
export type LocationReading =
  | { kind: 'none' }
  | { kind: 'saved'; placeId: string }
  | { kind: 'coordinates'; point: Point; label: string | null }
  | { kind: 'search'; query: string };
