export const MEBIBYTE = 1_048_576;

/** What whoever runs the server may raise. A meeting keeps those with which it was made. */
export interface MeetingLimits {
  files: number;
  fileBytes: number;
  devices: number;
}

export const LITE_LIMITS: MeetingLimits = { files: 5, fileBytes: MEBIBYTE, devices: 5 };
export const CEILINGS: MeetingLimits = { files: 50, fileBytes: 200 * MEBIBYTE, devices: 1_000 };

/** Files are stored and moved in pieces of this much content. */
export const CHUNK_BYTES = MEBIBYTE;
/** What sealing adds to a chunk or a field: a nonce and a tag. */
export const SEAL_OVERHEAD = 28;

export function chunkCount(bytes: number): number {
  return Math.ceil(bytes / CHUNK_BYTES);
}

/** Every other size and count that the app and the server agree on. */
export const LIMITS = {
  titleChars: 80,
  agendaItems: 20,
  agendaItemChars: 120,
  passwordMinChars: 4,
  passwordMaxChars: 32,
  deviceNameChars: 40,
  fileNameChars: 255,
  questionChars: 300,
  motionChars: 1_000,
  breakMinutes: 180,
  pagesPerFile: 5_000,
  minZoom: 1,
  maxZoom: 6,

  passwordTries: 3,
  wrongPasswordsPerAddress: 30,
  /** Devices that have left one meeting, since each keeps a receipt. */
  formerDevices: 1_000,
  formerSeatsPerDevice: 10,
  /** Files ever handed out in one meeting, withdrawn ones included. */
  materialsEver: 500,
  /** In a meeting for more devices, only the organiser and the presenter see everyone's status. */
  devicesWithOpenStatus: 50,
  whiteboardPages: 20,
  pointsPerStroke: 1_000,
  strokesPerMeeting: 20_000,
  pointsPerMeeting: 500_000,
  /** A whiteboard travels in batches of about 50 KB, so that page turns never wait behind it. */
  pointsPerBatch: 2_000,
  questionsPerMeeting: 500,
  votesPerMeeting: 200,
  /** Commands that a device may have unanswered. The server remembers as many ids per seat. */
  commandsInFlight: 16,
  /** The largest frame that a device may send: twice the longest stroke. */
  frameBytes: 131_072,
} as const;

const SECOND = 1_000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;

/** Every duration that the app and the server agree on, in milliseconds. */
export const TIMINGS = {
  viewInterval: 100,
  videoDrift: SECOND,
  highlight: 10 * SECOND,
  handOverOffer: 30 * SECOND,
  passwordLock: MINUTE,
  wrongPasswordMemory: 10 * MINUTE,
  /** How often a device at the door asks again. */
  knock: SECOND,
  /** A device that has not asked for this long is no longer at the door. */
  knockMemory: 30 * SECOND,
  /** How long one key holder has before the next is asked. */
  keyAnswer: 3 * SECOND,

  heartbeat: 5 * SECOND,
  /** A device that hears nothing for this long shows Reconnecting. */
  serverSilence: 12 * SECOND,
  /** A device that says nothing for this long is shown as offline. */
  deviceSilence: 20 * SECOND,

  presenterReclaim: MINUTE,
  hostAbsence: 10 * MINUTE,
  presenterIdle: 30 * MINUTE,
  endingWarning: 5 * MINUTE,
  draftIdle: HOUR,
  materialExpiry: 12 * HOUR,
  missedRecord: 12 * HOUR,
  receiptRetention: 30 * 24 * HOUR,
} as const;
