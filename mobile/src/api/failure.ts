import type { Refusal, RefusalCode } from '@paperless/shared';

/** The server's refusals, and what can go wrong without it saying so. */
export type FailureCode =
  | RefusalCode
  | 'unreachable'
  | 'strangeAnswer'
  | 'offline'
  | 'cancelled'
  | 'alreadySeated'
  | 'deviceFull';

export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: Pick<Refusal, 'triesLeft' | 'retryAfterMs' | 'limit'> = {},
  ) {
    super(code);
  }
}

export function failureCode(error: unknown): FailureCode | null {
  return error instanceof Failure ? error.code : null;
}

const PASSING: (FailureCode | null)[] = [
  'unreachable',
  'strangeAnswer',
  'unavailable',
  'serverFault',
  'tooFast',
];

/** Whether the same request may succeed later, or may even have succeeded now. */
export function isPassing(error: unknown): boolean {
  return PASSING.includes(failureCode(error));
}
