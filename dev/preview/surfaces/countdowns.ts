// A snapshot's trips in the words and colours that the native surfaces give them.

import { minutesLeft, toneAt, type Tone } from '../../../src/domain/countdown';
import {
  formatClock,
  formatDay,
  formatMinutes,
  formatTravel,
} from '../../../src/domain/format';
import { WIDGET_MAX_AGE } from '../../../src/domain/plan/snapshot';
import type { Snapshot, SnapshotTrip } from '../../../src/domain/plan/types';
import { HOUR } from '../../../src/domain/time';
import { formatMoment } from '../../../src/helpers/freshness';
import type { ClockService } from '../../../src/services/clock/types';
import { tripsAhead } from '../../phone/system/lockScreen';
import type { VirtualPhone } from '../../phone/virtualPhone';

const LONGEST_COUNT = 12 * HOUR;

export interface Countdown {
  trip: SnapshotTrip;
  accent: Snapshot['accent'];
  tone: Tone;
  minutes: number;
  /** Set when the trip is too far off to count down to. */
  day: string | null;
  /** The words above the figure. */
  caption: string;
  figure: string;
  /** The figure where there is room for only a few characters. */
  compact: string;
  sentence: string;
  leave: string;
  travel: string;
  arrive: string;
  freshness: string;
}

function freshnessOf(trip: SnapshotTrip, clock: ClockService): string {
  if (trip.checkedAt === null) return 'Travel time set by you';
  const time = formatMoment(trip.checkedAt, clock.now(), clock.zone());
  if (clock.now() >= trip.staleAt) return `Last updated ${time}`;
  return `${trip.mode === 'walk' ? 'Route' : 'Traffic'} checked ${time}`;
}

function wordsFor({
  tone,
  minutes,
  day,
  leave,
}: Pick<Countdown, 'tone' | 'minutes' | 'day' | 'leave'>): Pick<
  Countdown,
  'caption' | 'figure' | 'compact' | 'sentence'
> {
  if (minutes === 0) {
    const figure = 'Leave now';
    return { caption: 'Time to go', figure, compact: 'Now', sentence: figure };
  }
  if (day) {
    const caption = `Leave ${day}`;
    return {
      caption,
      figure: leave,
      compact: leave,
      sentence: `${caption}, ${leave}`,
    };
  }
  const figure = formatMinutes(minutes);
  return {
    caption: tone === 'amber' ? 'Get ready · leave in' : 'Leave in',
    figure,
    compact: minutes < 100 ? `${minutes}m` : leave,
    sentence: `Leave in ${figure}`,
  };
}

export function countdownsOf(
  snapshot: Snapshot | null,
  clock: ClockService
): Countdown[] {
  if (!snapshot) return [];
  const [now, zone] = [clock.now(), clock.zone()];
  return tripsAhead(snapshot, now).map(trip => {
    const { leaveAt } = trip;
    const timing = {
      tone: toneAt(leaveAt, now, snapshot.calm),
      minutes: minutesLeft(leaveAt, now),
      day: leaveAt - now > LONGEST_COUNT ? formatDay(leaveAt, now, zone) : null,
      leave: formatClock(leaveAt, zone),
    };
    return {
      ...timing,
      ...wordsFor(timing),
      trip,
      accent: snapshot.accent,
      travel: formatTravel(trip.travelSec),
      arrive: formatClock(trip.arriveBy, zone),
      freshness: freshnessOf(trip, clock),
    };
  });
}

/** Widgets are reloaded seldom, so only a failure marks them old at once. */
export function widgetCountdowns({ bridge, clock }: VirtualPhone): Countdown[] {
  if (!bridge.widgets) return [];
  const trips = bridge.widgets.trips.map(trip =>
    trip.staleAt === trip.checkedAt
      ? trip
      : { ...trip, staleAt: trip.staleAt + WIDGET_MAX_AGE }
  );
  return countdownsOf({ ...bridge.widgets, trips }, clock);
}

export function lockScreenCountdown({
  lockScreen,
  clock,
}: VirtualPhone): Countdown | undefined {
  const shown = lockScreen.trip();
  return countdownsOf(lockScreen.snapshot, clock).find(
    ({ trip }) => trip === shown
  );
}
