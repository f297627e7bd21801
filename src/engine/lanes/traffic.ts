// Reads the traffic for the trips that are due. The active trip has a lane to
// itself, so that a long queue never delays it.

import { failureOf } from '../../domain/errors';
import { pointOf } from '../../domain/geo';
import type { Trip } from '../../domain/records/trip';
import { isActive, isWaiting, placeOf } from '../../domain/state';
import { earliestRefresh, refreshDueAt } from '../../domain/trips/cadence';
import {
  applyReplies,
  trafficQuestion,
  type TrafficQuestion,
  type TrafficReply,
} from '../../domain/trips/estimate';
import { originsOf } from '../../domain/trips/origin';
import type { Core } from '../core';
import { askInTurn, createLane, type Lane } from './lane';

export interface Traffic {
  lanes: Lane[];
  /** Makes the active trip and failed ones due, within two requests a minute. */
  hurry(): void;
  /** The user asked, so the limit does not apply. */
  refreshNow(): Promise<void>;
}

export function createTraffic(core: Core, isLocating: () => boolean): Traffic {
  const { clock, routing } = core.services;
  const hurried = new Set<string>();

  function dueQuestions(isOwn: (trip: Trip) => boolean): TrafficQuestion[] {
    const state = core.state();
    const situation = core.situation();
    const own = state.trips.filter(isOwn);
    if (own.length === 0) return [];
    const origins = originsOf(state, situation);
    return own.flatMap(trip => {
      const origin = origins.get(trip.id);
      const place = placeOf(state, trip);
      // Timed from an old position, a trip could ring at once for nothing.
      if (origin?.kind === 'phone' && !trip.pin && isLocating()) return [];
      const isDue =
        hurried.has(trip.id) ||
        refreshDueAt(state, trip, origin, situation) <= situation.now;
      return origin && place && isDue
        ? trafficQuestion(state, trip, origin, place, situation.now)
        : [];
    });
  }

  async function ask(question: TrafficQuestion): Promise<TrafficReply> {
    const { origin, destination, mode, target, leavingNow, along } = question;
    try {
      const [route] = await routing.route(
        pointOf(origin),
        destination,
        mode,
        target,
        { leavingNow, along }
      );
      return { question, answer: route ?? 'badReply' };
    } catch (error) {
      return { question, answer: failureOf(error) };
    } finally {
      hurried.delete(question.tripId);
    }
  }

  const lanes = [isActive, (trip: Trip) => trip.state === 'queued'].map(isOwn =>
    createLane(clock, async () => {
      const replies = await askInTurn(clock, dueQuestions(isOwn), ask);
      if (replies.length === 0) return;
      await core.observe((state, { now }) => applyReplies(state, replies, now));
    })
  );

  function hurry(isAllowed: (trip: Trip) => boolean): void {
    for (const trip of core.state().trips) {
      const isWanted = isActive(trip) || (isWaiting(trip) && trip.failure);
      if (isWanted && isAllowed(trip)) hurried.add(trip.id);
    }
  }

  return {
    lanes,
    hurry: () => hurry(trip => earliestRefresh(trip) <= clock.now()),
    async refreshNow() {
      hurry(() => true);
      await Promise.all(lanes.map(lane => lane.run()));
    },
  };
}
