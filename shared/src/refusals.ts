import * as z from 'zod';
import { LIMITS, MEBIBYTE, type MeetingLimits } from './limits';

/** Every way in which the server says no: its HTTP status and its English message. */
export const REFUSALS = {
  invalid: [400, 'The request is not valid.'],
  tooManyFiles: [400, 'Too many files.'],
  uploadMismatch: [400, 'The file does not match its declared size and SHA-256.'],
  unknownPage: [400, 'This meeting has no such page.'],
  protocolMismatch: [400, 'The app and the server use different protocol versions.'],
  seatKeyNeeded: [401, 'Send the seat key, 64 hex digits, as a bearer token.'],
  passwordNeeded: [401, 'This meeting needs a password.'],
  wrongPassword: [401, 'Wrong password.'],
  hostingKeyNeeded: [401, 'This server needs its hosting key to create a meeting.'],
  foreignCredentials: [401, 'These credentials were sealed for another seat or server.'],
  noSeat: [403, 'This device has no seat in the meeting.'],
  meetingFull: [403, 'Meeting is full.'],
  awaitingAdmission: [403, 'The organiser has been asked to let this device in.'],
  turnedAway: [403, 'The organiser did not let this device in.'],
  withheld: [403, 'The organiser has withheld this file from this device.'],
  notVoting: [403, 'This seat does not vote.'],
  screenOnly: [403, 'A screen only shows the meeting.'],
  hostOnly: [403, 'Only the organiser can do this.'],
  presenterOnly: [403, 'Only the presenter can do this.'],
  unknownRoute: [404, 'There is nothing at this address.'],
  unknownMeeting: [404, 'There is no such meeting.'],
  unknownMaterial: [404, 'This meeting has no such file.'],
  unknownAttendee: [404, 'That device is not another attendee of this meeting.'],
  unknownQuestion: [404, 'There is no such question.'],
  idTaken: [409, 'That id is already in use.'],
  notOpen: [409, 'The meeting has not begun.'],
  alreadyOpen: [409, 'The meeting has already begun.'],
  filesMissing: [409, 'Upload every file before the meeting begins.'],
  stillSeated: [409, 'This device is still in the meeting.'],
  attendeeOffline: [409, 'That device is offline.'],
  attendeeOnline: [409, 'That device is back online.'],
  pageInUse: [409, 'Only an empty page can be removed, and not the only one.'],
  offerPending: [409, 'Another hand-over is waiting for an answer.'],
  noOffer: [409, 'The hand-over is no longer on offer.'],
  voteAlreadyOpen: [409, 'Close the open vote first.'],
  voteNotOpen: [409, 'This vote is not open.'],
  notOwnLastStroke: [409, 'Only your own last stroke can be undone.'],
  tooManySeats: [409, 'Too many devices have come and gone in this meeting.'],
  tooManyPages: [409, `Up to ${LIMITS.whiteboardPages} whiteboard pages.`],
  whiteboardFull: [409, 'The whiteboard is full.'],
  tooManyQuestions: [409, `Up to ${LIMITS.questionsPerMeeting} questions per meeting.`],
  tooManyVotes: [409, `Up to ${LIMITS.votesPerMeeting} votes per meeting.`],
  meetingEnded: [410, 'This meeting has ended.'],
  seatGone: [410, 'This seat was given up.'],
  fileTooLarge: [413, 'The file is too large.'],
  requestTooLarge: [413, 'The request is too large.'],
  joinLocked: [429, 'Too many wrong passwords. Joining is locked for a minute.'],
  tooManyDrafts: [429, 'Too many meetings from this address are waiting to begin.'],
  tooFast: [429, 'Too many requests. Try again in a moment.'],
  serverFault: [500, 'The server failed. Try again.'],
  unavailable: [503, 'The server cannot reach its database. Try again.'],
  storageFull: [507, 'The server has no room left.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof REFUSALS;

export const refusalSchema = z.object({
  code: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
  message: z.string(),
  triesLeft: z.int().optional(),
  retryAfterMs: z.number().optional(),
  /** The number of files, bytes or devices that was exceeded. */
  limit: z.int().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export function refusal(code: RefusalCode, details?: Partial<Omit<Refusal, 'code'>>): Refusal {
  return { code, message: REFUSALS[code][1], ...details };
}

const LIMIT_REFUSALS = {
  files: ['tooManyFiles', (limit) => `Up to ${limit} files per meeting.`],
  fileBytes: [
    'fileTooLarge',
    (limit) => `A file may have at most ${limit / MEBIBYTE} MB (${limit} bytes).`,
  ],
  devices: ['meetingFull', (limit) => `Meeting is full (${limit} devices).`],
} satisfies Record<keyof MeetingLimits, [RefusalCode, (limit: number) => string]>;

/** A refusal that names the limit which the server, or one meeting, has. */
export function overLimit(exceeded: keyof MeetingLimits, limits: MeetingLimits): Refusal {
  const [code, describe] = LIMIT_REFUSALS[exceeded];
  return refusal(code, { message: describe(limits[exceeded]), limit: limits[exceeded] });
}
