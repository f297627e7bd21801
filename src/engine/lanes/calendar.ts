// Reads the calendar, and looks up the addresses that it brings.

import {
  applyFindings,
  textsToLookUp,
  type Finding,
} from '../../domain/calendar/destinations';
import { readLocations, type Readings } from '../../domain/calendar/readings';
import {
  CALENDAR_WINDOW,
  chosenCalendars,
  syncCalendar,
} from '../../domain/calendar/sync';
import { MINUTE } from '../../domain/time';
import { searchBias } from '../../domain/trips/origin';
import type { Core } from '../core';
import { askInTurn, createLane, type Lane } from './lane';

const RETRY_AFTER = 4 * MINUTE;

export interface Calendar {
  events: Lane;
  lookups: Lane;
  /** The network may be back, so failed lookups need not wait. */
  retryLookups(): void;
}

export function createCalendar(core: Core): Calendar {
  const { calendar, clock, routing } = core.services;
  const askedAt = new Map<string, number>();
  let readings: Readings | null = null;

  const events = createLane(clock, async () => {
    const state = core.state();
    const calendarIds = chosenCalendars(state);
    if (calendarIds.length === 0 || state.permissions.calendar !== 'granted') {
      return core.report({ calendarUnreadable: false });
    }
    const from = clock.now();
    const read = await calendar
      .events(calendarIds, from, from + CALENDAR_WINDOW)
      .catch(() => null);
    core.report({ calendarUnreadable: read === null });
    if (!read) return;
    await core.observe((latest, situation) => {
      readings = readLocations(latest, read, readings);
      return syncCalendar(
        latest,
        { calendarIds, from, events: read, readings },
        situation
      );
    });
  });

  async function lookUp(text: string): Promise<Finding[]> {
    askedAt.set(text, clock.now());
    try {
      const near = searchBias(core.state(), core.situation());
      const [found = null] = await routing.geocode(text, { near });
      return [{ text, found }];
    } catch {
      return [];
    }
  }

  const lookups = createLane(clock, async () => {
    const texts = new Set(textsToLookUp(core.state()));
    askedAt.forEach((at, text) => {
      const mayRetry = Math.abs(clock.now() - at) >= RETRY_AFTER;
      if (mayRetry || !texts.has(text)) askedAt.delete(text);
    });
    const due = [...texts].filter(text => !askedAt.has(text));
    if (due.length === 0) return;
    const findings = (await askInTurn(clock, due, lookUp)).flat();
    await core.observe((state, situation) =>
      applyFindings(state, findings, situation)
    );
  });

  return { events, lookups, retryLookups: () => askedAt.clear() };
}
