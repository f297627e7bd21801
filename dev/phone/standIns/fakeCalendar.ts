// The phone's calendars. A change wakes the app, unless iOS has it suspended.

import type {
  CalendarEvent,
  DeviceCalendar,
} from '../../../src/domain/calendar/types';
import { HOUR } from '../../../src/domain/time';
import type { CalendarService } from '../../../src/services/calendar/types';
import type { Background } from '../system/background';
import type { System } from '../system/types';

type Surroundings = System & { background: Background };

export class FakeCalendar implements CalendarService {
  accounts: DeviceCalendar[] = [
    { id: 'personal', title: 'Personal', account: 'On this phone' },
    { id: 'work', title: 'Work', account: 'Exchange' },
  ];
  entries: CalendarEvent[] = [];
  addedCount = 0;
  readonly #system: Surroundings;

  constructor(system: Surroundings) {
    this.#system = system;
  }

  async calendars(): Promise<DeviceCalendar[]> {
    this.#checkAccess();
    return [...this.accounts];
  }

  async events(
    calendarIds: string[],
    from: number,
    to: number
  ): Promise<CalendarEvent[]> {
    this.#checkAccess();
    return this.entries.filter(
      ({ calendarId, startsAt, endsAt }) =>
        calendarIds.includes(calendarId) && startsAt <= to && endsAt >= from
    );
  }

  /** Unless told otherwise, it starts in two hours and lasts one. */
  add(details: Partial<CalendarEvent> = {}): CalendarEvent {
    const startsAt = details.startsAt ?? this.#system.clock.now() + 2 * HOUR;
    this.addedCount += 1;
    const event = {
      id: `event-${this.addedCount}`,
      calendarId: 'personal',
      title: 'Dentist',
      location: '12 Harbour Street, Northbridge',
      coordinates: null,
      startsAt,
      endsAt: startsAt + HOUR,
      allDay: false,
      cancelled: false,
      declined: false,
      ...details,
    };
    this.#replace([...this.entries, event]);
    return event;
  }

  change(id: string, change: Partial<CalendarEvent>): void {
    this.#replace(
      this.entries.map(event =>
        event.id === id ? { ...event, ...change } : event
      )
    );
  }

  /** Later by `ms`, or earlier if negative. */
  move(id: string, ms: number): void {
    const event = this.entries.find(entry => entry.id === id);
    if (!event) throw new Error(`No event has the id ${id}.`);
    this.change(id, {
      startsAt: event.startsAt + ms,
      endsAt: event.endsAt + ms,
    });
  }

  decline(id: string): void {
    this.change(id, { declined: true });
  }

  delete(id: string): void {
    this.#replace(this.entries.filter(event => event.id !== id));
  }

  #replace(entries: CalendarEvent[]): void {
    const { background, lifecycle, permissions } = this.#system;
    this.entries = entries;
    if (permissions.allows('calendar') && background.isWakeable()) {
      lifecycle.wake('calendar');
    }
  }

  #checkAccess(): void {
    if (!this.#system.permissions.allows('calendar')) {
      throw new Error('The app may not read the calendar.');
    }
  }
}
