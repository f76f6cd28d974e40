/** Every size and count that the app and the server agree on. */
export const LIMITS = {
  filesPerMeeting: 5,
  fileBytes: 1_048_576,
  devicesPerMeeting: 5,

  titleChars: 80,
  agendaItems: 20,
  agendaItemChars: 120,
  passwordMinChars: 4,
  passwordMaxChars: 32,
  deviceNameChars: 40,
  fileNameChars: 255,
  questionChars: 300,
  pagesPerFile: 5_000,
  minZoom: 1,
  maxZoom: 6,

  passwordTries: 3,
  wrongPasswordsPerAddress: 30,
  /** Seats ever taken in one meeting, since each keeps a receipt. */
  seatsPerMeeting: 200,
  whiteboardPages: 20,
  pointsPerStroke: 1_000,
  strokesPerMeeting: 20_000,
  pointsPerMeeting: 500_000,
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
  receiptRetention: 30 * 24 * HOUR,
} as const;
