import * as z from 'zod';
import { meetingInfoSchema } from './http';
import { LIMITS } from './limits';
import {
  attendeeSchema,
  choiceSchema,
  departureSchema,
  endCauseSchema,
  hex32BytesSchema,
  highlightSchema,
  idSchema,
  pageSchema,
  questionSchema,
  strokeSchema,
  tallySchema,
  textSchema,
  timerCauseSchema,
  viewStateSchema,
  voteSchema,
  whiteboardPageSchema,
} from './model';
import { refusalSchema } from './refusals';

export const PROTOCOL_VERSION = 1;

/** Why the server closed a socket. React Native reports all other failures as 1006. */
export const CLOSE_CODES = {
  /** The meeting or the seat is over; the frame before says which. */
  over: 4000,
  /** Another tab took the seat. Reconnecting would start a tug of war. */
  replaced: 4001,
  /** The hello was refused; the frame before says why. */
  refused: 4002,
  /** Silent, too slow, too fast or superseded. Reconnect for a snapshot. */
  dropped: 4003,
} as const;
export type CloseReason = keyof typeof CLOSE_CODES;

function frame<Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
): z.ZodObject<{ type: z.ZodLiteral<Type> } & Shape> {
  return z.object({ type: z.literal(type), ...shape });
}

/** A command that has an id is answered by `ack` or `refused`, and applies once if repeated. */
const commandId = z.string().min(1).max(64).optional();

const helloSchema = frame('hello', {
  protocol: z.int(),
  deviceId: idSchema,
  seatKey: hex32BytesSchema,
  /** One per run of the app, which tells a reconnect from a second tab. */
  runId: idSchema.optional(),
  downloading: z.boolean().optional(),
});
export type Hello = z.infer<typeof helloSchema>;

const roomCommandSchemas = [
  frame('viewstate', { commandId, view: viewStateSchema }),
  frame('sync', { commandId, synced: z.boolean() }),
  frame('forceSync', { commandId }),
  frame('downloading', { commandId, downloading: z.boolean() }),
  frame('highlight', { commandId, highlight: highlightSchema }),
  frame('whiteboardPage', { commandId, pageId: idSchema }),
  frame('stroke', {
    commandId,
    page: pageSchema,
    stroke: strokeSchema.omit({ authorDeviceId: true }),
  }),
  frame('undo', { commandId, page: pageSchema, strokeId: idSchema }),
  frame('voteOpen', { commandId, voteId: idSchema, subject: textSchema(LIMITS.questionChars) }),
  frame('ballot', { commandId, voteId: idSchema, choice: choiceSchema }),
  frame('voteClose', { commandId, voteId: idSchema }),
  frame('question', { commandId, questionId: idSchema, text: textSchema(LIMITS.questionChars) }),
  frame('questionAnswered', { commandId, questionId: idSchema }),
  frame('handOver', { commandId, toDeviceId: idSchema }),
  frame('handOverAnswer', { commandId, accept: z.boolean() }),
  frame('remove', { commandId, deviceId: idSchema }),
  frame('keepOpen', { commandId }),
  frame('end', { commandId }),
] as const;
export type RoomCommand = z.infer<(typeof roomCommandSchemas)[number]>;

export const clientMessageSchema = z.discriminatedUnion('type', [
  helloSchema,
  frame('heartbeat', {}),
  ...roomCommandSchemas,
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

const presenceShape = {
  presenterDeviceId: idSchema,
  attendees: z.array(attendeeSchema),
  formerAttendees: z.array(attendeeSchema.pick({ deviceId: true, displayName: true })),
};
const shownHighlightSchema = highlightSchema.extend({ remainingMs: z.number() });
const offerSchema = z.object({ toDeviceId: idSchema, remainingMs: z.number() });
const countdownSchema = z.object({ cause: timerCauseSchema, remainingMs: z.number() });

export const serverMessageSchema = z.discriminatedUnion('type', [
  frame('snapshot', {
    serverId: idSchema,
    meeting: meetingInfoSchema,
    ...presenceShape,
    view: viewStateSchema,
    viewAgeMs: z.number(),
    forceSyncCount: z.int(),
    highlight: shownHighlightSchema.nullable(),
    whiteboard: z.array(whiteboardPageSchema),
    votes: z.array(voteSchema),
    questions: z.array(questionSchema),
    offer: offerSchema.nullable(),
    countdown: countdownSchema.nullable(),
  }),
  frame('heartbeat', {}),
  frame('ack', { commandId: z.string() }),
  frame('refused', { commandId, ...refusalSchema.shape }),
  frame('presence', presenceShape),
  frame('viewstate', { view: viewStateSchema, ageMs: z.number().optional() }),
  frame('forceSync', { forceSyncCount: z.int() }),
  frame('highlight', { highlight: shownHighlightSchema }),
  frame('whiteboardPage', { page: whiteboardPageSchema }),
  frame('stroke', { page: pageSchema, stroke: strokeSchema }),
  frame('undo', { page: pageSchema, strokeId: idSchema }),
  frame('voteOpen', { vote: voteSchema }),
  frame('ballot', { voteId: idSchema, choice: choiceSchema }),
  frame('tally', { voteId: idSchema, tally: tallySchema.nullable() }),
  frame('voteClose', { vote: voteSchema }),
  frame('question', { question: questionSchema }),
  frame('inbox', { questions: z.array(questionSchema) }),
  frame('handOver', { offer: offerSchema }),
  frame('handOverAnswer', {
    toDeviceId: idSchema,
    outcome: z.enum(['accepted', 'declined', 'lapsed']),
  }),
  frame('countdown', { countdown: countdownSchema.nullable() }),
  frame('ended', {
    meetingId: idSchema,
    serverId: idSchema,
    cause: endCauseSchema,
    endedAt: z.number(),
  }),
  frame('unseated', { meetingId: idSchema, serverId: idSchema, cause: departureSchema }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
export type ServerMessageOf<Type extends ServerMessage['type']> = Extract<
  ServerMessage,
  { type: Type }
>;
export type Snapshot = ServerMessageOf<'snapshot'>;
