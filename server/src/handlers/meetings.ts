import {
  admissionSchema,
  draftRequestSchema,
  HOSTING_KEY_HEADER,
  listedMeetingSchema,
  meetingStatusSchema,
} from '@paperless/shared';
import * as z from 'zod';
import { Refused } from '../errors';
import type { MeetingService } from '../meetings/service';
import { isSameSecret } from '../secrets';
import {
  callerOf,
  meetingParams,
  refusals,
  requireSeatKey,
  seatKeySecurity,
  type Api,
} from './api';

/** 5,000 pages, each with its own size. */
const DRAFT_BYTES_PER_FILE = 200_000;

export function meetingRoutes(api: Api, service: MeetingService, hostingKey?: string): void {
  api.post(
    '/meetings',
    {
      onRequest: requireSeatKey,
      bodyLimit: (service.limits.files + 1) * DRAFT_BYTES_PER_FILE,
      schema: {
        summary: "Create a draft. The bearer's key becomes the host's",
        security: [...seatKeySecurity, { seatKey: [], hostingKey: [] }],
        body: draftRequestSchema,
        response: { 201: meetingStatusSchema, ...refusals },
      },
    },
    async (request, reply) => {
      const admitHost = (sealed?: string | null): void => {
        const given = sealed ?? String(request.headers[HOSTING_KEY_HEADER] ?? '');
        if (hostingKey && !isSameSecret(given, hostingKey)) throw new Refused('hostingKeyNeeded');
      };
      return reply.code(201).send(await service.create(request.body, callerOf(request), admitHost));
    },
  );

  api.post(
    '/meetings/:id/open',
    {
      onRequest: requireSeatKey,
      schema: {
        summary: 'Begin a meeting whose files are all uploaded',
        security: seatKeySecurity,
        params: meetingParams,
        response: { 200: admissionSchema, ...refusals },
      },
    },
    (request) => service.open(request.params.id, callerOf(request)),
  );

  api.get(
    '/meetings',
    {
      schema: {
        summary: 'List the open meetings, newest first',
        querystring: z.object({ state: z.literal('open').optional() }),
        response: { 200: z.array(listedMeetingSchema), ...refusals },
      },
    },
    () => service.listOpen(),
  );

  api.get(
    '/meetings/:id',
    {
      schema: {
        summary: "Read a meeting's state, also after its end",
        params: meetingParams,
        response: { 200: meetingStatusSchema, ...refusals },
      },
    },
    (request) => service.status(request.params.id),
  );
}
