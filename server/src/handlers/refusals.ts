import { refusal, REFUSALS, type Refusal } from '@paperless/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refused, traceOf } from '../errors';

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refused) return error.refusal;
  const [problem] = error.validation ?? [];
  if (problem) {
    const field = problem.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return refusal('invalid', { message: `${field}: ${problem.message}` });
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return refusal(request.method === 'PUT' ? 'fileTooLarge' : 'requestTooLarge');
  return status < 500 ? refusal('invalid', { message: error.message }) : refusal('serverFault');
}

/** Answers every failure as `{code, message}`. */
export function sendRefusal(
  error: FastifyError | Refused,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const answer = refusalFor(error as FastifyError, request);
  const [status] = REFUSALS[answer.code];
  if (status >= 500) {
    request.log.error({ route: request.routeOptions.url, ...traceOf(error) }, 'a request failed');
  }
  if (answer.retryAfterMs) reply.header('retry-after', Math.ceil(answer.retryAfterMs / 1_000));
  // Fastify would hang up on an unread body, and a proxy that is still sending it would answer 502.
  reply.removeHeader('connection');
  void reply.code(status).header('cache-control', 'no-store').type('application/json').send(answer);
}
