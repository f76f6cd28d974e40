import {
  admissionSchema,
  joinRequestSchema,
  missedRecordSchema,
  receiptRequestSchema,
  receiptSchema,
} from '@paperless/shared';
import * as z from 'zod';
import type { MeetingService } from '../meetings/service';
import {
  callerOf,
  meetingParams,
  noContent,
  refusals,
  requireSeatKey,
  seatKeySecurity,
  type Api,
} from './api';

const seated = { security: seatKeySecurity, params: meetingParams };

export function seatRoutes(api: Api, service: MeetingService): void {
  api.post(
    '/meetings/:id/join',
    {
      onRequest: requireSeatKey,
      schema: {
        ...seated,
        summary: 'Take a seat. The same device id and key get the same seat back',
        body: joinRequestSchema,
        response: { 200: admissionSchema, ...refusals },
      },
    },
    (request) => service.join(request.params.id, request.body, callerOf(request)),
  );

  api.post(
    '/meetings/:id/leave',
    {
      onRequest: requireSeatKey,
      schema: {
        ...seated,
        summary: "Give up a seat. The host's leaving ends the meeting or deletes the draft",
        response: { 204: noContent, ...refusals },
      },
    },
    async (request, reply) => {
      await service.leave(request.params.id, callerOf(request));
      return reply.code(204).send();
    },
  );

  api.post(
    '/meetings/:id/receipts',
    {
      onRequest: requireSeatKey,
      schema: {
        ...seated,
        summary: 'Report that this device has erased the meeting',
        body: receiptRequestSchema.nullish(),
        response: { 204: noContent, ...refusals },
      },
    },
    async (request, reply) => {
      const erasedAgoMs = request.body?.erasedAgoMs ?? 0;
      await service.confirmErasure(request.params.id, erasedAgoMs, callerOf(request));
      return reply.code(204).send();
    },
  );

  api.get(
    '/meetings/:id/receipts',
    {
      onRequest: requireSeatKey,
      schema: {
        ...seated,
        summary: 'List who has erased, for the host, until 30 days after the end',
        response: { 200: z.array(receiptSchema), ...refusals },
      },
    },
    (request) => service.receipts(request.params.id, callerOf(request)),
  );

  api.get(
    '/meetings/:id/missed',
    {
      onRequest: requireSeatKey,
      schema: {
        ...seated,
        summary: 'Read what the host missed before the end, for 12 hours after it',
        response: { 200: missedRecordSchema, ...refusals },
      },
    },
    (request) => service.missed(request.params.id, callerOf(request)),
  );

  api.delete(
    '/meetings/:id/missed',
    {
      onRequest: requireSeatKey,
      schema: {
        ...seated,
        summary: 'Erase that, once the host has it',
        response: { 204: noContent, ...refusals },
      },
    },
    async (request, reply) => {
      await service.forgetMissed(request.params.id, callerOf(request));
      return reply.code(204).send();
    },
  );
}
