// Says how old a trip's travel time is, and why a service gave no answer.

import type { Failure } from '../domain/errors';
import { formatClock, formatDay } from '../domain/format';
import { isSameDay, type Zone } from '../domain/time';
import type { TripView } from '../domain/view';

/** A label short enough for a badge, and a sentence that explains it. */
export const FAILURE_WORDS: Record<Failure, { label: string; reason: string }> =
  {
    offline: {
      label: 'Offline',
      reason: "The maps service can't be reached. Check your connection.",
    },
    refused: {
      label: 'Service refused',
      reason: 'The maps service refused the request.',
    },
    busy: {
      label: 'Service busy',
      reason: 'The maps service has too many requests just now.',
    },
    badReply: {
      label: 'Service error',
      reason: "The maps service sent an answer that couldn't be read.",
    },
    noRoute: {
      label: 'No route',
      reason: 'No route was found between these two places.',
    },
    notSetUp: {
      label: 'Not set up',
      reason: "The maps service isn't set up in this build.",
    },
    noOrigin: {
      label: 'No starting point',
      reason: "Doorcue doesn't know where this trip starts.",
    },
  };

/** "tomorrow" or "on Mon 11 Jan". */
export function dayInSentence(
  instant: number,
  now: number,
  zone: Zone
): string {
  const day = formatDay(instant, now, zone);
  const isDate = /\d/.test(day);
  return isDate ? `on ${day}` : day.toLowerCase();
}

/** The time, with its day unless that is today. */
export function formatMoment(instant: number, now: number, zone: Zone): string {
  const clock = formatClock(instant, zone);
  return isSameDay(instant, now, zone)
    ? clock
    : `${clock} ${dayInSentence(instant, now, zone)}`;
}

/** "Offline · Last updated 08:05". Null while the estimate is fresh or absent. */
export function staleLabel(
  { estimate, failure, staleAt }: TripView,
  now: number,
  zone: Zone
): string | null {
  if (!estimate) return null;
  const isOld = staleAt !== null && now >= staleAt;
  if (!failure && !isOld && !estimate.typed) return null;

  const age = estimate.typed
    ? 'Using your minutes'
    : `Last updated ${formatMoment(estimate.fetchedAt, now, zone)}`;
  return failure ? `${FAILURE_WORDS[failure].label} · ${age}` : age;
}
