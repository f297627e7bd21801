// Writes build/native/fixtures.json: plans, and what TypeScript makes of them at
// chosen instants. The Swift and Kotlin tests must give the same answers.

import { mkdirSync, writeFileSync } from 'node:fs';
import { minutesLeft, toneAt } from '../../src/domain/countdown';
import { formatMinutes, formatTravel } from '../../src/domain/format';
import type { Plan, Snapshot, SnapshotTrip } from '../../src/domain/plan/types';
import { MINUTE } from '../../src/domain/time';
import { WAKE_REASONS } from '../../src/services/lifecycle/types';
import { themeFor } from '../../src/theme/theme';
import { namedPlans } from './plans';

function readingOf(trip: SnapshotTrip | undefined, now: number, calm: boolean) {
  if (!trip) return null;
  const minutes = minutesLeft(trip.leaveAt, now);
  return {
    tripId: trip.id,
    minutes,
    minutesText: formatMinutes(minutes),
    travelText: formatTravel(trip.travelSec),
    tone: toneAt(trip.leaveAt, now, calm),
    stale: now >= trip.staleAt,
  };
}

function probeAt({ trips, calm }: Snapshot, now: number) {
  const upcoming = trips.filter(trip => now <= trip.arriveBy);
  const onLockScreen = upcoming.find(
    trip => trip.started || now >= trip.startsAt
  );
  return {
    now,
    upcomingIds: upcoming.map(trip => trip.id),
    widget: readingOf(upcoming[0], now, calm),
    lockScreen: readingOf(onLockScreen, now, calm),
  };
}

/** Both sides of every instant at which something drawn changes. */
function probeInstants({ snapshot }: Plan, madeAt: number) {
  const edges = snapshot.trips.flatMap(trip => [
    trip.startsAt,
    trip.amberAt,
    trip.staleAt,
    trip.arriveBy,
    ...[120, 99, 35, 1, 0].map(minutes => trip.leaveAt - minutes * MINUTE),
  ]);
  const instants = edges.flatMap(edge => [edge - 1, edge, edge + 1]);
  return [...new Set([madeAt, ...instants])].sort((a, b) => a - b);
}

/** Text that applyPlan must refuse. */
function undecodable(plan: Plan) {
  const json = JSON.stringify(plan);
  return [
    '',
    '{}',
    json.slice(0, -1),
    json.replace('"leaveAt"', '"departAt"'),
    JSON.stringify({ ...plan, version: plan.version + 1 }),
    JSON.stringify({ ...plan, location: 'everywhere' }),
  ];
}

async function main() {
  const plans = await namedPlans();
  const withTrips = plans.find(({ plan }) => plan.snapshot.trips.length > 0);
  if (!withTrips) throw new Error('No plan holds a trip.');
  const fixtures = {
    cases: plans.map(({ name, madeAt, plan }) => ({
      name,
      madeAt,
      plan,
      probes: probeInstants(plan, madeAt).map(now =>
        probeAt(plan.snapshot, now)
      ),
    })),
    undecodable: undecodable(withTrips.plan),
    wakeReasons: WAKE_REASONS,
    colours: {
      light: themeFor('light', withTrips.plan.snapshot.accent.light).colors,
      dark: themeFor('dark', withTrips.plan.snapshot.accent.dark).colors,
    },
  };
  mkdirSync('build/native', { recursive: true });
  writeFileSync('build/native/fixtures.json', JSON.stringify(fixtures));
}

void main();
