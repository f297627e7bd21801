// The voice shortcut's answer, worded as ios/Doorcue/Logic/SpokenAnswer.swift has it.

import { MINUTE } from '../../../src/domain/time';
import type { Countdown } from './countdowns';

function count(amount: number, unit: string): string {
  return amount === 1 ? `1 ${unit}` : `${amount} ${unit}s`;
}

function spokenLength(minutes: number): string {
  if (minutes < 1) return 'less than a minute';
  if (minutes < 100) return count(minutes, 'minute');
  const hours = count(Math.floor(minutes / 60), 'hour');
  return minutes % 60 ? `${hours} and ${count(minutes % 60, 'minute')}` : hours;
}

export function spokenAnswer(
  countdown: Countdown | undefined,
  now: number
): string {
  if (!countdown) return 'You have no trip coming up.';
  const { trip, minutes, day, leave } = countdown;
  const ago = (instant: number): string =>
    `${spokenLength(Math.floor((now - instant) / MINUTE))} ago`;

  if (minutes === 0) {
    const advice = `Leave now for ${trip.name}.`;
    const isOverdue = now - trip.leaveAt >= MINUTE;
    return isOverdue
      ? `${advice} You were due to leave ${ago(trip.leaveAt)}.`
      : advice;
  }
  const when = day ?? `in ${spokenLength(minutes)},`;
  const advice = `Leave for ${trip.name} ${when} at ${leave}.`;
  if (trip.checkedAt === null)
    return `${advice} That uses the travel time you typed.`;
  return now < trip.staleAt
    ? advice
    : `${advice} That was last checked ${ago(trip.checkedAt)}, so open Doorcue for a fresh time.`;
}
