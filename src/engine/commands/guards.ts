// Refuses a command with a message that names the cause.

import type * as z from 'zod';
import { CommandError } from '../../domain/errors';
import type { State } from '../../domain/state';
import { isProAt, PAID_TIER_NAME } from '../../domain/tier';

export function checked<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (!result.success) throw new CommandError(result.error.issues[0]?.message);
  return result.data;
}

export function requirePro(state: State, now: number, feature: string): void {
  if (!isProAt(state.entitlement, now)) {
    throw new CommandError(`${feature} needs ${PAID_TIER_NAME}.`);
  }
}

export function orRefuse<T>(attempt: Promise<T>, message: string): Promise<T> {
  return attempt.catch(() => {
    throw new CommandError(message);
  });
}
