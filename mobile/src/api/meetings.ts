import {
  admissionSchema,
  healthSchema,
  listedMeetingSchema,
  meetingStatusSchema,
  missedRecordSchema,
  receiptSchema,
  type Admission,
  type DraftRequest,
  type JoinRequest,
  type ListedMeeting,
  type MeetingStatus,
  type MissedRecord,
  type Receipt,
} from '@paperless/shared';
import type { AxiosRequestConfig } from 'axios';
import { bearer, request, requestNoContent } from './http';

export interface MeetingAddress {
  serverUrl: string;
  meetingId: string;
}

export interface SeatAddress extends MeetingAddress {
  seatKey: string;
}

export function meetingUrl({ serverUrl, meetingId }: MeetingAddress): string {
  return `${serverUrl}/meetings/${encodeURIComponent(meetingId)}`;
}

function seatRoute(method: string, seat: SeatAddress, path: string): AxiosRequestConfig {
  return { method, url: meetingUrl(seat) + path, headers: bearer(seat.seatKey) };
}

/** One function per route. Each rejects with a Failure. */
export const meetingsApi = {
  list(serverUrl: string): Promise<ListedMeeting[]> {
    return request(listedMeetingSchema.array(), { url: `${serverUrl}/meetings?state=open` });
  },

  async publicKey(serverUrl: string): Promise<string> {
    const schema = healthSchema.pick({ publicKey: true });
    return (await request(schema, { url: `${serverUrl}/health` })).publicKey;
  },

  status(meeting: MeetingAddress, timeoutMs?: number): Promise<MeetingStatus> {
    return request(meetingStatusSchema, {
      url: meetingUrl(meeting),
      ...(timeoutMs && { timeout: timeoutMs }),
    });
  },

  create(
    seat: SeatAddress,
    draft: DraftRequest,
    /** Sealing puts it in the draft's credentials. */
    _hostingKey?: string | null,
  ): Promise<MeetingStatus> {
    return request(meetingStatusSchema, {
      method: 'POST',
      url: `${seat.serverUrl}/meetings`,
      headers: bearer(seat.seatKey),
      data: draft,
    });
  },

  open(seat: SeatAddress): Promise<Admission> {
    return request(admissionSchema, seatRoute('POST', seat, '/open'));
  },

  join(seat: SeatAddress, data: JoinRequest): Promise<Admission> {
    return request(admissionSchema, { ...seatRoute('POST', seat, '/join'), data });
  },

  leave(seat: SeatAddress): Promise<void> {
    return requestNoContent(seatRoute('POST', seat, '/leave'));
  },

  confirmErasure(seat: SeatAddress, erasedAgoMs: number): Promise<void> {
    return requestNoContent({ ...seatRoute('POST', seat, '/receipts'), data: { erasedAgoMs } });
  },

  receipts(seat: SeatAddress): Promise<Receipt[]> {
    return request(receiptSchema.array(), seatRoute('GET', seat, '/receipts'));
  },

  missed(seat: SeatAddress): Promise<MissedRecord> {
    return request(missedRecordSchema, seatRoute('GET', seat, '/missed'));
  },

  forgetMissed(seat: SeatAddress): Promise<void> {
    return requestNoContent(seatRoute('DELETE', seat, '/missed'));
  },
};

export type MeetingsApi = typeof meetingsApi;
