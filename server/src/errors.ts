import { refusal, type Refusal, type RefusalCode } from '@paperless/shared';
import type { ZodError } from 'zod';

/** A "no" on its way to the device that asked. */
export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(reason: Refusal | RefusalCode, options?: ErrorOptions) {
    const given = typeof reason === 'string' ? refusal(reason) : reason;
    super(given.code, options);
    this.refusal = given;
  }
}

/** A reason not to start, worded as one line for whoever runs the server. */
export class StartupError extends Error {}

export function codeOf(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return typeof code === 'string' ? code : undefined;
}

/** What may be logged of an error. Its message may quote a meeting's content, so it stays out. */
export function traceOf(error: unknown): object {
  if (!(error instanceof Error)) return { kind: typeof error };
  return {
    kind: error.name,
    code: error instanceof Refused ? error.refusal.code : codeOf(error),
    frames: error.stack?.replace(error.message, '').split('\n').slice(1),
    cause: error.cause === undefined ? undefined : traceOf(error.cause),
  };
}

export function firstProblemOf({ issues: [issue] }: ZodError): string {
  return issue?.path.length ? `${issue.path.join('.')}: ${issue.message}` : `${issue?.message}`;
}
