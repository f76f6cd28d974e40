import {
  draftRequestSchema,
  joinRequestSchema,
  LITE_LIMITS,
  type Admission,
} from '@paperless/shared';
import {
  admissionOf,
  createDraft,
  hostKeyHashOf,
  listingOf,
  receiptsOf,
  seatOfKey,
  statusOf,
  whyNoSeat,
  type Command,
  type Meeting,
} from '@paperless/shared/rules';
import { matchesPassword, sha256Of } from '../../../../server/src/secrets';
import { Failure } from '../../../src/api/failure';
import type { MeetingsApi, SeatAddress } from '../../../src/api/meetings';
import type { Hub } from './Hub';

export interface HubApi extends MeetingsApi {
  /** The app fetches files through its folder, so `MeetingsApi` lacks this route. */
  download(seat: SeatAddress, materialId: string): Promise<Uint8Array>;
}

export function hubApi(hub: Hub): HubApi {
  function reach(): Hub {
    if (!hub.running) throw new Failure('unreachable');
    return hub;
  }

  function submit({ meetingId, seatKey }: SeatAddress, command: Command): Meeting {
    const { meeting, refusal } = reach().submit(meetingId, command, seatKey);
    if (refusal) throw new Failure(refusal.code, refusal);
    return meeting;
  }

  function admit({ seatKey }: SeatAddress, meeting: Meeting): Admission {
    if (meeting.state === 'ended') throw new Failure('meetingEnded');
    return structuredClone(admissionOf(meeting, seatKey, hub.serverId));
  }

  return {
    list: async () =>
      [...reach().meetings.values()].flatMap((meeting) =>
        meeting.state === 'open' ? [listingOf(meeting)] : [],
      ),

    status: async ({ meetingId }) => statusOf(reach().read(meetingId), hub.serverId),

    async create({ seatKey }, request) {
      const { data } = draftRequestSchema.safeParse(request);
      if (!data) throw new Failure('invalid');
      const draft = createDraft(
        reach().meetings.get(data.id),
        data,
        seatKey,
        { limits: LITE_LIMITS, storageKey: '0'.repeat(64) },
        hub.now(),
      );
      if ('code' in draft) throw new Failure(draft.code);
      hub.save(draft);
      return statusOf(draft, hub.serverId);
    },

    async upload(seat, materialId, content, { onProgress }) {
      const sha256 = sha256Of(Buffer.from(content));
      submit(seat, { type: 'upload', materialId, bytes: content.length, sha256 });
      const files = hub.files.get(seat.meetingId) ?? new Map();
      hub.files.set(seat.meetingId, files.set(materialId, content));
      onProgress(content.length);
    },

    open: async (seat) => admit(seat, submit(seat, { type: 'open' })),

    async join(seat, request) {
      const { data } = joinRequestSchema.safeParse(request);
      if (!data) throw new Failure('invalid');
      const { password, ...device } = data;
      const meeting = reach().read(seat.meetingId);
      const hash = meeting.state === 'ended' ? null : meeting.passwordHash;
      const passwordCorrect = password && hash ? await matchesPassword(password, hash) : undefined;
      return admit(
        seat,
        submit(seat, { type: 'join', ...device, address: 'hub', passwordCorrect }),
      );
    },

    async download({ meetingId, seatKey }, materialId) {
      const meeting = reach().read(meetingId);
      if (meeting.state === 'ended') throw new Failure('meetingEnded');
      if (!seatOfKey(meeting, seatKey)) throw new Failure(whyNoSeat(meeting, seatKey));
      const content = hub.files.get(meetingId)?.get(materialId);
      if (!content) throw new Failure('unknownMaterial');
      return content;
    },

    leave: async (seat) => void submit(seat, { type: 'leave' }),

    confirmErasure: async (seat, erasedAgoMs) =>
      void submit(seat, { type: 'receipt', erasedAgoMs }),

    async receipts({ meetingId, seatKey }) {
      const meeting = reach().read(meetingId);
      if (hostKeyHashOf(meeting) !== seatKey) throw new Failure('hostOnly');
      return receiptsOf(meeting);
    },
  };
}
