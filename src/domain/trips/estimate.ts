// What to ask the routing service about a trip, and what its answer changes.

import type { Failure } from '../errors';
import { totalBufferMin } from '../countdown';
import { metresBetween, pointOf, type Point } from '../geo';
import type { Estimate, Route } from '../records/estimate';
import type { Mode } from '../records/fields';
import type { Trip } from '../records/trip';
import { isWaiting, mapTrips, type State } from '../state';
import { isProAt } from '../tier';
import { MINUTE, SECOND } from '../time';
import { MAX_BURST, ORIGIN_SHIFT_M } from './cadence';
import { rearmed } from './create';
import type { TripOrigin } from './origin';

/** Nearer than this, the roads as they are beat a prediction. */
const LEAVING_SOON = 15 * MINUTE;
const TREND_POINTS = 40;

export interface TrafficQuestion {
  tripId: string;
  revision: number;
  askedAt: number;
  origin: Pick<TripOrigin, 'lat' | 'lon' | 'kind' | 'seenAt'>;
  destination: Point;
  mode: Mode;
  /** The user sets off a buffer early, so this is before arriveBy. */
  target: number;
  leavingNow: boolean;
  along: string | undefined;
}

export interface TrafficReply {
  question: TrafficQuestion;
  answer: Route | Failure;
}

export function trafficQuestion(
  state: State,
  trip: Trip,
  origin: TrafficQuestion['origin'],
  destination: Point,
  now: number
): TrafficQuestion {
  const line =
    trip.routeIndex > 0 && isProAt(state.entitlement, now)
      ? state.lines.get(trip.id)
      : undefined;
  const isOnLine = line && metresBetween(line.start, origin) <= ORIGIN_SHIFT_M;
  return {
    tripId: trip.id,
    revision: trip.revision,
    askedAt: now,
    origin,
    destination: pointOf(destination),
    mode: trip.mode,
    target: trip.arriveBy - totalBufferMin(trip.buffer) * MINUTE,
    leavingNow: trip.leaveAt !== null && trip.leaveAt - now <= LEAVING_SOON,
    along: (isOnLine && line.alternate) || undefined,
  };
}

function estimateFrom(
  previous: Estimate | null,
  { askedAt, origin }: TrafficQuestion,
  travelSec: number
): Estimate {
  // A longer drive from somewhere else is not traffic.
  const comparable =
    previous?.from && metresBetween(previous.from, origin) <= ORIGIN_SHIFT_M
      ? previous
      : null;
  const trend = comparable?.trend ?? [];
  return {
    travelSec,
    fetchedAt: askedAt,
    typed: false,
    from: { ...pointOf(origin), at: origin.seenAt ?? askedAt },
    trend:
      trend.at(-1)?.travelSec === travelSec
        ? trend
        : [
            ...trend.slice(0, 1),
            ...trend.slice(1).slice(2 - TREND_POINTS),
            { at: askedAt, travelSec },
          ],
    peakTravelSec: Math.max(travelSec, comparable?.peakTravelSec ?? 0),
  };
}

/** Leave-now was timed from a place that the user turns out not to start from. */
function wasFalseAlarm(
  { alerts, askedFrom, estimate }: Trip,
  { askedAt, origin, target }: TrafficQuestion,
  route: Route
): boolean {
  if (!alerts.leaveNow?.fired || !estimate?.from) return false;
  const hasOnlySetOff =
    askedFrom?.isPhone &&
    origin.kind === 'phone' &&
    alerts.leaveNow.at - estimate.from.at <= LEAVING_SOON;
  return (
    !hasOnlySetOff &&
    metresBetween(estimate.from, origin) > ORIGIN_SHIFT_M &&
    target - route.travelSec * SECOND - askedAt > LEAVING_SOON
  );
}

/** A failure keeps the last estimate. */
export function withReply(
  trip: Trip,
  { question, answer }: TrafficReply
): Trip {
  const asked: Trip = {
    ...trip,
    attempts: [...trip.attempts, question.askedAt]
      .filter(at => at <= question.askedAt)
      .slice(-MAX_BURST),
    askedFrom: {
      ...pointOf(question.origin),
      isPhone: question.origin.kind === 'phone',
    },
  };
  if (typeof answer === 'string') return { ...asked, failure: answer };

  const lostAlternate =
    trip.routeIndex > 0 && (!question.along || answer.replanned === true);
  return {
    ...(wasFalseAlarm(trip, question, answer) ? rearmed(asked) : asked),
    failure: null,
    estimate: estimateFrom(
      lostAlternate ? null : trip.estimate,
      question,
      answer.travelSec
    ),
    ...(lostAlternate && { routeIndex: 0, routeChanged: true }),
  };
}

/** Drops a reply to a trip that has since been edited, or answered again. */
export function applyReplies(
  state: State,
  replies: TrafficReply[],
  now: number
): State {
  const byTrip = new Map(replies.map(reply => [reply.question.tripId, reply]));
  return mapTrips(state, trip => {
    const reply = byTrip.get(trip.id);
    if (reply?.question.revision !== trip.revision) return trip;
    const isOvertaken = trip.attempts.some(
      at => at > reply.question.askedAt && at <= now
    );
    return isWaiting(trip) && !isOvertaken ? withReply(trip, reply) : trip;
  });
}

export function typedEstimate(minutes: number, now: number): Estimate {
  return {
    travelSec: minutes * 60,
    fetchedAt: now,
    typed: true,
    from: null,
    trend: [],
    peakTravelSec: 0,
  };
}

export function trafficMinCaught(estimate: Estimate | null): number {
  const first = estimate?.trend[0];
  return estimate && first
    ? Math.round((estimate.peakTravelSec - first.travelSec) / 60)
    : 0;
}
