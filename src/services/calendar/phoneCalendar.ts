// The device's calendar, through react-native-calendar-events as patched in
// patches/. iOS and Android send different fields, and one schema reads both.

import RNCalendarEvents from 'react-native-calendar-events';
import * as z from 'zod';
import type {
  CalendarEvent,
  DeviceCalendar,
} from '../../domain/calendar/types';
import { pointSchema, type Point } from '../../domain/geo';
import type { CalendarService } from './types';

/** Absent text is '' on iOS and null on Android. */
const textSchema = z.string().catch('');
const instantSchema = z.iso.datetime().transform(text => Date.parse(text));

const calendarSchema = z.object({
  id: z.string(),
  title: textSchema,
  source: textSchema,
});

const eventSchema = z.object({
  id: z.string(),
  calendar: z.object({ id: z.string() }),
  title: textSchema,
  location: textSchema,
  startDate: instantSchema,
  endDate: instantSchema,
  allDay: z.boolean(),
  recurrence: textSchema,
  declined: z.boolean(),
  // Only iOS sends the rest. Android leaves cancelled events out.
  cancelled: z.boolean().default(false),
  isDetached: z.boolean().default(false),
  occurrenceDate: instantSchema.optional(),
  structuredLocation: z
    .object({
      coords: z
        .object({ latitude: z.unknown(), longitude: z.unknown() })
        .optional(),
    })
    .optional(),
});
type LibraryEvent = z.infer<typeof eventSchema>;

/** A series shares one id. iOS remembers where a moved occurrence first was. */
function occurrenceId(event: LibraryEvent): string {
  return event.recurrence || event.isDetached
    ? `${event.id}@${event.occurrenceDate ?? event.startDate}`
    : event.id;
}

function coordinatesOf({ structuredLocation }: LibraryEvent): Point | null {
  const { latitude: lat, longitude: lon } = structuredLocation?.coords ?? {};
  const isBlank = lat === 0 && lon === 0;
  return isBlank ? null : (pointSchema.safeParse({ lat, lon }).data ?? null);
}

function eventFrom(event: LibraryEvent): CalendarEvent {
  return {
    id: occurrenceId(event),
    calendarId: event.calendar.id,
    title: event.title,
    location: event.location,
    coordinates: coordinatesOf(event),
    startsAt: event.startDate,
    endsAt: event.endDate,
    allDay: event.allDay,
    cancelled: event.cancelled,
    declined: event.declined,
  };
}

async function calendars(): Promise<DeviceCalendar[]> {
  return z
    .array(calendarSchema)
    .parse(await RNCalendarEvents.findCalendars())
    .map(({ id, title, source }) => ({ id, title, account: source }));
}

export function createPhoneCalendar(): CalendarService {
  return {
    calendars,
    async events(calendarIds, from, to) {
      const ids = (await calendars())
        .map(({ id }) => id)
        .filter(id => calendarIds.includes(id));
      // The library reads an empty list as every calendar.
      if (ids.length === 0) return [];

      const events = await RNCalendarEvents.fetchAllEvents(
        new Date(from).toISOString(),
        new Date(to).toISOString(),
        ids
      );
      return z
        .array(eventSchema)
        .parse(events)
        .map(eventFrom)
        .sort((a, b) => a.startsAt - b.startsAt);
    },
  };
}
