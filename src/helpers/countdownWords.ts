// The countdown in words: the figure that Home shows, the sentence that a screen
// reader says, and the message that shares the arrival time.

import { minutesLeft, toneAt, type Tone } from '../domain/countdown';
import { formatClock, formatMinutes } from '../domain/format';
import { MINUTE, SECOND, type Zone } from '../domain/time';
import type { TripView } from '../domain/view';
import { dayInSentence, formatMoment } from './freshness';

/** Beyond this, a day and time say more than a count. */
const LONGEST_COUNT_MIN = 12 * 60;

const URGENCY: Record<Tone, string> = {
  sage: 'On schedule',
  amber: 'Get ready',
  red: 'Time to go',
};

const SPOKEN_UNITS: Record<string, string> = { h: 'hour', min: 'minute' };

export interface CountdownWords {
  kind: 'minutes' | 'hours' | 'clock' | 'now';
  urgency: string;
  /** Stands above the figure. */
  lead: string | null;
  figure: string;
  /** The lead and the figure as they are said. */
  spoken: string;
}

export function countdownWords(
  leaveAt: number,
  now: number,
  zone: Zone
): CountdownWords {
  const minutes = minutesLeft(leaveAt, now);
  // Calm mode holds the colour only. The words still tell the truth.
  const urgency = URGENCY[toneAt(leaveAt, now, false)];

  if (minutes === 0) {
    const figure = 'Leave now';
    return { kind: 'now', urgency, lead: null, figure, spoken: figure };
  }
  if (minutes > LONGEST_COUNT_MIN) {
    const lead = `Leave ${dayInSentence(leaveAt, now, zone)} at`;
    const figure = formatClock(leaveAt, zone);
    return {
      kind: 'clock',
      urgency,
      lead,
      figure,
      spoken: `${lead} ${figure}`,
    };
  }

  const figure = formatMinutes(minutes);
  const inFull = figure.replace(
    /(\d+) (h|min)/g,
    (_, count: string, unit: string) =>
      `${count} ${SPOKEN_UNITS[unit]}${count === '1' ? '' : 's'}`
  );
  return {
    kind: figure.includes('h') ? 'hours' : 'minutes',
    urgency,
    lead: 'Leave in',
    figure,
    spoken: `Leave in ${inFull}`,
  };
}

/** Rounded up like lateness, so that the two figures add up. */
function arrivalFrom(setsOffAt: number, travelSec: number): number {
  return Math.ceil((setsOffAt + travelSec * SECOND) / MINUTE) * MINUTE;
}

/** When leaving at once gets the user there, and by how much that is late. */
export function arrivalIfLeavingNow(
  arriveBy: number,
  travelSec: number,
  now: number,
  zone: Zone
): { isLate: boolean; sentence: string } {
  const arrival = arrivalFrom(now, travelSec);
  const lateMin = Math.ceil((arrival - arriveBy) / MINUTE);
  const isLate = lateMin > 0;
  const clock = formatClock(arrival, zone);
  const verdict = isLate ? `${formatMinutes(lateMin)} late` : 'on time';
  return { isLate, sentence: `You'd arrive at ${clock}, ${verdict}.` };
}

export function etaMessage(
  { name, arriveBy, estimate, leaveAt, departedAt }: TripView,
  now: number,
  zone: Zone
): string {
  const at = (instant: number): string => formatMoment(instant, now, zone);
  const setsOffAt = departedAt ?? Math.max(leaveAt ?? now, now);
  const arrival = estimate && arrivalFrom(setsOffAt, estimate.travelSec);
  // A drive that has overrun its estimate has no arrival time to promise.
  const eta =
    arrival !== null &&
    arrival >= now &&
    `should reach ${name} at about ${at(arrival)}`;

  if (departedAt !== null) {
    return eta ? `I'm on my way and ${eta}.` : `I'm on my way to ${name}.`;
  }
  if (!eta) return `I plan to be at ${name} by ${at(arriveBy)}.`;
  return setsOffAt > now
    ? `I'm leaving at ${formatClock(setsOffAt, zone)} and ${eta}.`
    : `I'm leaving now and ${eta}.`;
}
