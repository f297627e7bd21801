// Runs one kind of outside work, one round at a time. Each service has its own
// lane, so one that is slow, hung or throwing holds up no other.

import { SECOND } from '../../domain/time';
import type { ClockService } from '../../services/clock/types';

/** Well past any service's own limit. Judged by the clock, as timers may not run. */
const HUNG_AFTER = 25 * SECOND;

export interface Lane {
  /** Starts a round, or one more after the current one. Never rejects. */
  run(): Promise<void>;
  /** Settles when the lane goes idle. Null if it is. */
  busy(): Promise<void> | null;
}

export function createLane(
  clock: ClockService,
  work: () => Promise<void>
): Lane {
  let round: { startedAt: number } | null = null;
  let isWantedAgain = false;
  let busy: Promise<void> | null = null;
  let goIdle: (() => void) | undefined;

  async function runRounds(): Promise<void> {
    do {
      isWantedAgain = false;
      const own = { startedAt: clock.now() };
      round = own;
      // Whatever failed is still due, so the next wake takes it up again.
      await work().catch(() => undefined);
      if (round !== own) return;
    } while (isWantedAgain);
    round = null;
    busy = null;
    goIdle?.();
  }

  return {
    run() {
      busy ??= new Promise(resolve => (goIdle = resolve));
      const done = busy;
      if (round && Math.abs(clock.now() - round.startedAt) < HUNG_AFTER) {
        isWantedAgain = true;
      } else {
        void runRounds();
      }
      return done;
    },
    busy: () => busy,
  };
}

/**
 * Asks one at a time, as the vendor allows five requests a second, and stops
 * after a second so that the answers so far are saved in one write.
 */
export async function askInTurn<Question, Answer>(
  clock: ClockService,
  questions: Question[],
  ask: (question: Question) => Promise<Answer>
): Promise<Answer[]> {
  const startedAt = clock.now();
  const answers: Answer[] = [];
  for (const question of questions) {
    answers.push(await ask(question));
    if (clock.now() - startedAt >= SECOND) break;
  }
  return answers;
}
