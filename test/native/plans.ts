// The plans that the native tests decode and draw.

import { AMBER_LEAD } from '../../src/domain/countdown';
import {
  PLAN_VERSION,
  type Plan,
  type SnapshotTrip,
} from '../../src/domain/plan/types';
import { HOUR, MINUTE } from '../../src/domain/time';

const NOW = Date.UTC(2027, 0, 11, 7, 0);

function trip(
  name: string,
  leaveIn: number,
  more: Partial<SnapshotTrip> = {}
): SnapshotTrip {
  const leaveAt = NOW + leaveIn;
  return {
    id: `trip-${leaveIn}`,
    name,
    mode: 'drive',
    started: false,
    startsAt: leaveAt - HOUR,
    amberAt: leaveAt - AMBER_LEAD,
    leaveAt,
    arriveBy: leaveAt + 25 * MINUTE,
    travelSec: 1200,
    checkedAt: NOW,
    staleAt: NOW + 10 * MINUTE,
    ...more,
  };
}

function plan(trips: SnapshotTrip[], calm = false): Plan {
  const live = trips.some(({ started }) => started);
  return {
    version: PLAN_VERSION,
    snapshot: {
      version: PLAN_VERSION,
      calm,
      accent: { exact: '#0761E0', light: '#0761E0', dark: '#64B0FF' },
      trips,
    },
    reloadWidgets: true,
    alarms: trips.map(({ id, leaveAt, name }) => ({
      id,
      at: leaveAt,
      title: `Leave now for ${name}`,
    })),
    fences: live
      ? [{ id: 'origin', lat: 52.52, lon: 13.405, radiusM: 300 }]
      : [],
    location: live ? 'precise' : 'off',
    liveUntil: live ? NOW + 3 * HOUR : null,
    underWayTo: null,
    nextWakeAt: trips.length > 0 ? NOW + 2 * MINUTE : null,
  };
}

export async function namedPlans() {
  const office = trip('Office', 35 * MINUTE, { started: true });
  const cafe = trip('Café "東京" 🚗', 4 * HOUR + 0.5, {
    mode: 'walk',
    checkedAt: null,
    travelSec: 450.5,
  });
  return Object.entries({
    'no trip': plan([]),
    'one trip': plan([office]),
    calm: plan([office], true),
    'a day of trips': plan([office, cafe]),
    'a later trip': plan([cafe]),
  }).map(([name, value]) => ({ name, madeAt: NOW, plan: value }));
}
