// Lists the notifications and alarms that the OS should be holding.

import { currentBookings } from '../alerts/bookings';
import { alertText, TEST_ALERT_TEXT } from '../alerts/wording';
import type { AlertKind, Trip } from '../records/trip';
import { isWaiting, nameOf, type Situation, type State } from '../state';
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

/** A guess from the calendar must not ring through silence unless it is a good one. */
function deservesAlarm(trip: Trip, at: number, underWay: Trip[]): boolean {
  if (trip.confirmed || trip.source !== 'calendar') return true;
  const originAge = at - (trip.estimate?.from?.at ?? at);
  const isPassedOver = underWay.some(other => other.arriveBy > trip.arriveBy);
  return originAge <= HOUR && !trip.dormant && !isPassedOver;
}

export function plannedAlarms(state: State, now: number): PlannedAlarm[] {
  const underWay = state.trips.filter(trip => !isWaiting(trip));
  const alarms = state.trips.flatMap(trip => {
    const at = trip.alerts.leaveNow?.at;
    if (at === undefined || !deservesAlarm(trip, at, underWay)) return [];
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
