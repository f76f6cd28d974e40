import type { Admission } from '@paperless/shared';
import { failureCode, type FailureCode } from '../api/failure';
import type { SeatRecords } from './seatRecords';
import type { Ports } from './ports';
import { sendReports } from './reports';
import type { Stay } from './Stay';

/** After these the server may have seated the device all the same, so its key is kept. */
const UNCERTAIN: (FailureCode | null)[] = [
  'unreachable',
  'strangeAnswer',
  'unavailable',
  'serverFault',
  'tooFast',
];

/** An earlier, unanswered request may have taken a seat, which then owes its receipt. */
const OVER: (FailureCode | null)[] = ['meetingEnded', 'seatGone'];

export function leavesDoubt(error: unknown): boolean {
  return UNCERTAIN.includes(failureCode(error));
}

export async function askToJoin(
  ports: Ports,
  seats: SeatRecords,
  stay: Stay,
  password?: string,
): Promise<Admission> {
  const { seat } = stay;
  const { device } = ports.store.getState();
  try {
    return await ports.api.join(seat, { deviceId: device.id, displayName: device.name, password });
  } catch (error) {
    // Another request for the same seat may have settled it meanwhile.
    if (seat.stage !== 'requested' || leavesDoubt(error)) throw error;
    await (seat.hosts || OVER.includes(failureCode(error)) ? stay.end('left') : seats.forget(seat));
    throw error;
  }
}

/** For a seat whose request was never answered: its admission, or null if it is to be given up. */
export async function recoverAdmission(
  ports: Ports,
  seats: SeatRecords,
  stay: Stay,
): Promise<Admission | null> {
  const { seat } = stay;
  if (!seat.hosts) {
    // An earlier seat that the server still holds for this device would be in the way.
    await sendReports(ports, seats, seat.serverUrl);
    return seat.stage === 'requested' ? askToJoin(ports, seats, stay) : null;
  }
  const status = await ports.api.status(seat).catch((error: unknown) => {
    if (failureCode(error) !== 'unknownMeeting') throw error;
  });
  return status?.state === 'open' ? ports.api.open(seat) : null;
}

/**
 * A seat that was never admitted has no socket to hear of the end, though a host's already holds
 * the files. Returns whether there is no need to ask again.
 */
export async function settleRequest(ports: Ports, stay: Stay): Promise<boolean> {
  const { seat } = stay;
  if (seat.stage !== 'requested') return true;
  const { id, cause, endedAt } = await ports.api.status(seat);
  if (id !== seat.meetingId || !cause) return false;
  if (seat.stage === 'requested') await stay.end(cause, endedAt);
  return true;
}
