// How the meeting's key gets from seat to seat. The server only passes wrapped copies on.
import { TIMINGS } from '../limits';
import type { LiveMeeting, Seat } from './meeting';
import type { Outcome } from './outcomes';
import { accept, type Rule } from './verdict';

function seatsWithoutKey({ keyCheck, seats }: LiveMeeting): Seat[] {
  return keyCheck === null ? [] : seats.filter((seat) => seat.publicKey && !seat.wrappedKey);
}

/** In the order of their seats, and so the organiser first. */
function holderIds({ seats }: LiveMeeting): string[] {
  return seats.filter((seat) => seat.connection && seat.wrappedKey).map(({ deviceId }) => deviceId);
}

/** Asks the next holder wherever the last one has dropped, failed or taken too long. */
export function askForKeys(meeting: LiveMeeting, now: number): Outcome[] {
  const waiting = seatsWithoutKey(meeting);
  const holders = waiting.length > 0 ? holderIds(meeting) : [];
  return waiting.flatMap(({ deviceId, keyAsk }): Outcome[] => {
    const asked = keyAsk ? holders.indexOf(keyAsk.holderDeviceId) : -1;
    const holderDeviceId = holders[(asked + 1) % holders.length];
    if (!holderDeviceId || (keyAsk && asked >= 0 && keyAsk.until > now)) return [];
    const change = { keyAsk: { holderDeviceId, until: now + TIMINGS.keyAnswer } };
    return [{ type: 'seatChanged', deviceId, change }];
  });
}

export function nextKeyAskAt(meeting: LiveMeeting): number {
  const waiting = seatsWithoutKey(meeting);
  if (waiting.length === 0 || holderIds(meeting).length === 0) return Infinity;
  return Math.min(...waiting.map(({ keyAsk }) => keyAsk?.until ?? 0));
}

/** A slow holder's answer still counts, and a second one changes nothing. */
export const takeWrappedKey: Rule<'keyWrap'> = (meeting, { publicKey, wrappedKey }, holder) => {
  const waiting = holder.wrappedKey ? seatsWithoutKey(meeting) : [];
  return accept(
    ...waiting
      .filter((seat) => seat.publicKey === publicKey)
      .map(({ deviceId }): Outcome => ({
        type: 'seatChanged',
        deviceId,
        change: { wrappedKey, keyAsk: { holderDeviceId: holder.deviceId, until: 0 } },
      })),
  );
};

export const rejectKey: Rule<'keyReject'> = (_meeting, { wrappedKey }, seat) =>
  seat.wrappedKey === wrappedKey
    ? accept({ type: 'seatChanged', deviceId: seat.deviceId, change: { wrappedKey: null } })
    : accept();
