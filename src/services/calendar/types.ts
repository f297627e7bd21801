// The device's calendar, read-only. A failed read rejects: it never looks empty.

import type {
  CalendarEvent,
  DeviceCalendar,
} from '../../domain/calendar/types';

export interface CalendarService {
  calendars(): Promise<DeviceCalendar[]>;
  /** No calendar ids means no events. */
  events(
    calendarIds: string[],
    from: number,
    to: number
  ): Promise<CalendarEvent[]>;
}
