import { TIMINGS } from '@paperless/shared';
import { failureCode, type FailureCode } from '../api/failure';
import type { SeatRecords, SeatRecord } from './seatRecords';
import type { Ports } from './ports';

/** Answers that only the seat's own server gives, and that asking again would not change. */
const FINAL: (FailureCode | null)[] = ['meetingEnded', 'seatGone', 'noSeat'];

async function delivered(seat: SeatRecord, report: Promise<void>): Promise<boolean> {
  try {
    await report;
    return true;
  } catch (error) {
    const code = failureCode(error);
    return FINAL.includes(code) || (code === 'unknownMeeting' && seat.serverId === null);
  }
}

async function settle(ports: Ports, seats: SeatRecords, seat: SeatRecord): Promise<boolean> {
  const left = seat.cause !== 'left' || (await delivered(seat, ports.api.leave(seat)));
  if (seat.erasedAt === null) return false;
  const erasedAgoMs = Math.max(0, ports.now() - seat.erasedAt);
  const confirmed = left && (await delivered(seat, ports.api.confirmErasure(seat, erasedAgoMs)));
  if (!confirmed && erasedAgoMs < TIMINGS.receiptRetention) return false;
  await seats.forget(seat);
  return true;
}

/**
 * Tells each server what this device owes it: that it left, and, only once verified, that it
 * erased. Returns whether all is told.
 */
export async function sendReports(
  ports: Ports,
  seats: SeatRecords,
  serverUrl?: string,
): Promise<boolean> {
  const owing = (await seats.all()).filter(
    (seat) => seat.cause !== null && seat.serverUrl === (serverUrl ?? seat.serverUrl),
  );
  return (await Promise.all(owing.map((seat) => settle(ports, seats, seat)))).every(Boolean);
}
