import { REFUSALS, type Refusal, type RefusalCode } from '@paperless/shared';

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

export const PASSWORD_REFUSALS: FailureCode[] = ['passwordNeeded', 'wrongPassword', 'joinLocked'];

/** A newer server's refusal is a refusal all the same. Passed over, it would leave its caller waiting. */
export function withKnownCode(answer: unknown): unknown {
  const { code } = (answer ?? {}) as { code?: unknown };
  const isNew = typeof code === 'string' && !Object.hasOwn(REFUSALS, code);
  return isNew ? { ...(answer as object), code: 'protocolMismatch' } : answer;
}
