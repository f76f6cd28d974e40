import { LIMITS } from '@paperless/shared';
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

const PATH = '/meetings/:id/materials/:mid';
const BYTES = 'application/octet-stream';
const params = meetingParams.extend({ mid: z.string().describe("The material's id") });
const fileSchema = z.custom<Buffer>().meta({ type: 'string', format: 'binary' });

/** Needs a scope of its own, since it reads every body as bytes whatever its content type. */
export function materialRoutes(api: Api, service: MeetingService): void {
  api.addHook('onRequest', requireSeatKey);
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  api.put(
    PATH,
    {
      bodyLimit: LIMITS.fileBytes,
      schema: {
        summary: 'Upload a file that the draft declared',
        security: seatKeySecurity,
        consumes: [BYTES],
        params,
        body: fileSchema,
        response: { 204: noContent, ...refusals },
      },
    },
    async (request, reply) => {
      const { id, mid } = request.params;
      await service.upload(id, mid, request.body ?? Buffer.alloc(0), callerOf(request));
      return reply.code(204).send();
    },
  );

  api.get(
    PATH,
    {
      schema: {
        summary: 'Download a file, while holding a seat',
        security: seatKeySecurity,
        params,
        produces: [BYTES],
        response: { 200: fileSchema.describe('The file'), ...refusals },
      },
    },
    async (request, reply) => {
      const { id, mid } = request.params;
      const content = await service.download(id, mid, callerOf(request));
      return reply.type(BYTES).send(content);
    },
  );
}
