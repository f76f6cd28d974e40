import { randomBytes } from 'node:crypto';
import type { LiveMeeting, Meeting } from '@paperless/shared/rules';
import { sumBy, uniq } from 'es-toolkit';
import type { LiveMeeting020, Meeting020 } from './meeting';

/** The only limits that release knew. */
const LIMITS_020 = { files: 5, fileBytes: 1_048_576, devices: 5 };

function liveMeetingOf({ hostName, ...stored }: LiveMeeting020): LiveMeeting {
  const openedAt = stored.openedAt ?? stored.createdAt;
  const formerSeats = stored.formerSeats.map(({ times, ...former }) => ({
    ...former,
    ...(times ?? { joinedAt: openedAt, leftAt: openedAt }),
    screen: false,
  }));
  const presentAt = (at: number): string[] =>
    [...stored.seats, ...formerSeats.filter(({ leftAt }) => leftAt > at)]
      .filter(({ joinedAt }) => joinedAt <= at)
      .map(({ deviceId }) => deviceId);
  let lastSerial = 0;
  const whiteboard = stored.whiteboard.map(({ id, strokes }) => ({
    id,
    strokes: strokes.map((stroke) => ({ ...stroke, serial: (lastSerial += 1) })),
  }));
  const points = sumBy(whiteboard, (page) => sumBy(page.strokes, (one) => one.points.length));
  return {
    ...stored,
    limits: LIMITS_020,
    agendaLinks: [],
    agendaItem: null,
    keyCheck: null,
    storageKey: randomBytes(32).toString('hex'),
    materials: stored.materials.map((material) => ({ ...material, version: 1 })),
    incoming: [],
    withholdings: {},
    lastVersions: Object.fromEntries(stored.materials.map(({ id }) => [id, 1])),
    seats: stored.seats.map((seat) => ({
      ...seat,
      screen: false,
      connectedAt: seat.lastSeen,
      toldUpTo: seat.joinedAt,
      publicKey: null,
      wrappedKey: null,
      keyAsk: null,
    })),
    formerSeats,
    nonVotingDeviceIds: [],
    askToAdmit: false,
    applicants: [],
    breakUntil: 0,
    whiteboard,
    ink: { lastSerial, points },
    votes: stored.votes.map(({ result, ballots, ...vote }) => ({
      ...vote,
      ballots: Object.entries(result ? {} : ballots).map(([deviceId, choice]) => ({
        deviceId,
        choice,
      })),
      result: result && {
        ...result,
        entitled: uniq([...presentAt(result.closedAt), ...Object.keys(ballots)]),
      },
    })),
  };
}

export function fromRelease020(stored: Meeting020): Meeting {
  if (stored.state !== 'ended') return liveMeetingOf(stored);
  return { ...stored, deletedAt: stored.endedAt, missed: null };
}
