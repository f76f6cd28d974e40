import { hex32BytesSchema, refusalSchema } from '@paperless/shared';
import { keyHashOf } from '@paperless/shared/sealing';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { Refused } from '../errors';
import type { Caller } from '../meetings/service';
import { networkOf } from '../network';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const meetingParams = z.object({ id: z.string().describe("The meeting's id") });
export const noContent = z.undefined().describe('Done');
/** Spread into a route's responses. */
export const refusals = { default: refusalSchema.describe('A refusal') };
export const seatKeySecurity = [{ seatKey: [] }];

function seatKeyOf({ headers }: FastifyRequest): string {
  const token = /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  const seatKey = hex32BytesSchema.safeParse(token);
  if (!seatKey.success) throw new Refused('seatKeyNeeded');
  return seatKey.data;
}

/** An `onRequest` hook, so that a body without a key is never read. */
export function requireSeatKey(request: FastifyRequest, _reply: unknown, done: () => void): void {
  seatKeyOf(request);
  done();
}

export function addressOf(request: FastifyRequest): string {
  // A socket that is already gone has no address.
  return networkOf(request.ip ?? '');
}

export function callerOf(request: FastifyRequest): Caller {
  return { keyHash: keyHashOf(seatKeyOf(request)), address: addressOf(request) };
}
