import type { Admission } from '@paperless/shared';
import { failureCode, type FailureCode } from '../api/failure';
import type { Ledger, Seat } from './ledger';
import type { Ports } from './ports';

/** After these the server may have seated the device all the same, so its key is kept. */
const UNCERTAIN: (FailureCode | null)[] = [
  'unreachable',
  'strangeAnswer',
  'unavailable',
  'serverFault',
  'tooFast',
];

export async function askToJoin(
  ports: Ports,
  ledger: Ledger,
  seat: Seat,
  password?: string,
): Promise<Admission> {
  const { device } = ports.store.getState();
  try {
    return await ports.api.join(seat, { deviceId: device.id, displayName: device.name, password });
  } catch (error) {
    if (!UNCERTAIN.includes(failureCode(error))) await ledger.forget(seat);
    throw error;
  }
}

/** For a seat whose request was never answered: its admission, or null if it is to be given up. */
export async function recoverAdmission(
  ports: Ports,
  ledger: Ledger,
  seat: Seat,
): Promise<Admission | null> {
  if (!seat.hosts) return askToJoin(ports, ledger, seat);
  const status = await ports.api.status(seat).catch((error: unknown) => {
    if (failureCode(error) !== 'unknownMeeting') throw error;
  });
  return status?.state === 'open' ? ports.api.open(seat) : null;
}
