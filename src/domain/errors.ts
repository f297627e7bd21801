// The two kinds of error that the user hears about.

export const FAILURES = [
  'offline',
  'refused',
  'busy',
  'badReply',
  'noRoute',
  'notSetUp',
  'noOrigin',
] as const;
export type Failure = (typeof FAILURES)[number];

/** An outside service gave no usable answer. It holds no URL, key or position. */
export class ServiceError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(`Service failed: ${failure}`);
    this.failure = failure;
  }
}

export function failureOf(error: unknown): Failure {
  return error instanceof ServiceError ? error.failure : 'badReply';
}

/** A command changed nothing. The message says why, in words fit for a screen. */
export class CommandError extends Error {}
