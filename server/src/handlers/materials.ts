import { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { FileRequest, Files } from '../meetings/files';
import {
  callerOf,
  meetingParams,
  noContent,
  refusals,
  requireSeatKey,
  seatKeySecurity as security,
  type Api,
} from './api';
import { Bodies } from './bodies';

const FILE = '/meetings/:id/materials/:mid';
const CHUNKS = `${FILE}/versions/:v/chunks`;
const BYTES = 'application/octet-stream';

const numberParam = z.coerce.number().int().max(1e9);
const fileParams = meetingParams.extend({ mid: z.string().describe("The material's id") });
const versionParams = fileParams.extend({ v: numberParam.min(1).describe('Its version, from 1') });
const chunkParams = versionParams.extend({ n: numberParam.min(0).describe('The chunk, from 0') });
const bytesSchema = z.custom<unknown>().meta({ type: 'string', format: 'binary' });
const upload = {
  security,
  consumes: [BYTES],
  body: bytesSchema,
  response: { 204: noContent, ...refusals },
};
const download = {
  security,
  produces: [BYTES],
  response: { 200: bytesSchema.describe('The bytes'), ...refusals },
};

function fileOf(request: FastifyRequest): FileRequest {
  const { id, mid, v } = request.params as z.infer<typeof fileParams> & { v?: number };
  return { meetingId: id, materialId: mid, version: v, keyHash: callerOf(request).keyHash };
}

/** Needs a scope of its own, since it leaves every body unread until its upload is checked. */
export function materialRoutes(api: Api, files: Files): void {
  const bodies = new Bodies();
  api.addHook('onRequest', requireSeatKey);
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, _body, done) => done(null));

  api.put(
    FILE,
    { schema: { ...upload, summary: 'Upload a declared file whole', params: fileParams } },
    async (request, reply) => {
      await files.putWhole(fileOf(request), bodies.of(request));
      return reply.code(204).send();
    },
  );

  api.get(
    FILE,
    {
      schema: { ...download, summary: 'Download a file, while holding a seat', params: fileParams },
    },
    async (request, reply) => {
      const { bytes, chunks } = await files.getWhole(fileOf(request));
      const stream = Readable.from(chunks, { objectMode: false });
      return reply.type(BYTES).header('content-length', bytes).send(stream);
    },
  );

  api.put(
    `${CHUNKS}/:n`,
    {
      schema: {
        ...upload,
        summary: 'Upload one chunk of a declared file. The last to arrive completes it',
        params: chunkParams,
      },
    },
    async (request, reply) => {
      await files.putChunk(fileOf(request), request.params.n, bodies.of(request));
      return reply.code(204).send();
    },
  );

  api.get(
    `${CHUNKS}/:n`,
    {
      schema: {
        ...download,
        summary: 'Download one chunk of a complete file',
        params: chunkParams,
      },
    },
    async (request, reply) =>
      reply.type(BYTES).send(await files.getChunk(fileOf(request), request.params.n)),
  );

  api.get(
    CHUNKS,
    {
      schema: {
        summary: 'List the chunks that are stored, to resume an upload',
        security,
        params: versionParams,
        response: { 200: z.array(z.int()), ...refusals },
      },
    },
    (request) => files.storedChunks(fileOf(request)),
  );
}
