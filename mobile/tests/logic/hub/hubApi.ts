import { draftRequestSchema, joinRequestSchema } from '@paperless/shared';
import { keyHashOf } from '@paperless/shared/sealing';
import type { ZodType } from 'zod';
import { Refused } from '../../../../server/src/errors';
import type { MeetingNode } from '../../../../server/src/meetings/node';
import type { ChunksApi, VersionAddress } from '../../../src/api/chunks';
import { Failure } from '../../../src/api/failure';
import type { MeetingsApi, SeatAddress } from '../../../src/api/meetings';
import type { Hub } from './Hub';

export type HubApi = MeetingsApi & ChunksApi;

const callerOf = ({ seatKey }: SeatAddress) => ({ keyHash: keyHashOf(seatKey), address: 'hub' });

const fileOf = (seat: SeatAddress, { id, version }: VersionAddress) => ({
  ...callerOf(seat),
  meetingId: seat.meetingId,
  materialId: id,
  version,
});

const bodyOf = (content: Uint8Array) => ({
  announcedBytes: content.length,
  pieces: (async function* () {
    yield content;
  })(),
});

function valid<Value>(schema: ZodType<Value>, request: unknown): Value {
  const { data } = schema.safeParse(request);
  if (!data) throw new Refused('invalid');
  return data;
}

/** What the HTTP handlers and the app's client do between them, without HTTP. */
export function hubApi(hub: Hub): HubApi {
  async function ask<Answer>(handle: (node: MeetingNode) => Promise<Answer>): Promise<Answer> {
    try {
      return structuredClone(await hub.serve(handle));
    } catch (error) {
      throw error instanceof Refused ? new Failure(error.refusal.code, error.refusal) : error;
    }
  }

  return {
    publicKey: () => ask(async ({ service }) => service.publicKey),
    list: () => ask(({ service }) => service.listOpen()),
    status: ({ meetingId }) => ask(({ service }) => service.status(meetingId)),
    create: (seat, request) =>
      ask(({ service }) => service.create(valid(draftRequestSchema, request), callerOf(seat))),
    stored: (seat, paper) => ask(({ files }) => files.storedChunks(fileOf(seat, paper))),
    upload: (seat, paper, { index, content }) =>
      ask(({ files }) => files.putChunk(fileOf(seat, paper), index, bodyOf(content))),
    download: async (seat, paper, { index }) =>
      new Uint8Array(await ask(({ files }) => files.getChunk(fileOf(seat, paper), index))),
    open: (seat) => ask(({ service }) => service.open(seat.meetingId, callerOf(seat))),
    join: (seat, request) =>
      ask(({ service }) =>
        service.join(seat.meetingId, valid(joinRequestSchema, request), callerOf(seat)),
      ),
    leave: (seat) => ask(({ service }) => service.leave(seat.meetingId, callerOf(seat))),
    confirmErasure: (seat, erasedAgoMs) =>
      ask(({ service }) => service.confirmErasure(seat.meetingId, erasedAgoMs, callerOf(seat))),
    missed: (seat) => ask(({ service }) => service.missed(seat.meetingId, callerOf(seat))),
    forgetMissed: (seat) =>
      ask(({ service }) => service.forgetMissed(seat.meetingId, callerOf(seat))),
    receipts: (seat) => ask(({ service }) => service.receipts(seat.meetingId, callerOf(seat))),
  };
}
