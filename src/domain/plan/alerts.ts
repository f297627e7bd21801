// Lists the notifications and alarms that the OS should be holding.

import { currentBookings } from '../alerts/bookings';
import { alertText, TEST_ALERT_TEXT } from '../alerts/wording';
import type { AlertKind, Trip } from '../records/trip';
import { nameOf, type Situation, type State } from '../state';
import { HOUR } from '../time';
import { surfaceName } from './snapshot';
import type { PlannedAlarm, PlannedAlert } from './types';

/** iOS keeps 64 pending notifications, and one is saved for the test alert. */
const MAX_ALERTS = 63;
const MAX_ALARMS = 15;

function alertId(trip: Trip, kind: AlertKind, at: number): string {
  // One can come several times in a revision, and the other outlasts revisions.
  const isByTime = kind === 'earlier' || kind === 'checkAddress';
  return `${trip.id}.${isByTime ? at : trip.revision}.${kind}`;
}

function testAlerts({ testAlertAt: at }: State, now: number): PlannedAlert[] {
  return at === null
    ? []
    : [
        {
          ...TEST_ALERT_TEXT,
          id: `test.${at}`,
          at,
          kind: 'leaveNow',
          due: at <= now,
        },
      ];
}

export function plannedAlerts(
  state: State,
  { now, zone }: Situation
): PlannedAlert[] {
  const bookings = state.trips
    .flatMap(trip =>
      currentBookings(trip).map(([kind, booking]) => ({
        trip,
        kind,
        ...booking,
      }))
    )
    .sort((a, b) => a.at - b.at);
  const alerts = [
    ...bookings.filter(({ fired }) => fired),
    ...bookings.filter(({ fired }) => !fired).slice(0, MAX_ALERTS),
  ].map(({ trip, kind, at, fired }) => ({
    ...alertText(kind, trip, nameOf(state, trip), fired ? now : at, zone),
    id: alertId(trip, kind, at),
    at,
    kind,
    due: fired,
  }));
  return [...alerts, ...testAlerts(state, now)];
}

/** A guess from the calendar and an old position must not ring through silence. */
function deservesAlarm(trip: Trip, at: number): boolean {
  if (trip.dormant) return false;
  const originAge = at - (trip.estimate?.from?.at ?? at);
  return trip.confirmed || trip.source !== 'calendar' || originAge <= HOUR;
}

export function plannedAlarms(state: State, now: number): PlannedAlarm[] {
  const alarms = state.trips.flatMap(trip => {
    const at = trip.alerts.leaveNow?.at;
    if (at === undefined || !deservesAlarm(trip, at)) return [];
    const title = `Leave now for ${surfaceName(state, trip)}`;
    return { id: alertId(trip, 'leaveNow', at), at, title };
  });
  return [
    ...alarms,
    ...testAlerts(state, now).map(({ id, at, title }) => ({ id, at, title })),
  ]
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_ALARMS);
}
