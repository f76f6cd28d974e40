import * as z from 'zod';
import { manifestSchema, meetingInfoSchema } from './http';
import { CEILINGS, LIMITS } from './limits';
import {
  attendeeSchema,
  choiceSchema,
  departureSchema,
  doorSchema,
  drawnStrokeSchema,
  endCauseSchema,
  formerAttendeeSchema,
  hex32BytesSchema,
  highlightSchema,
  idSchema,
  materialSchema,
  pageSchema,
  publicKeySchema,
  questionSchema,
  sealableTextSchema,
  tallySchema,
  textSchema,
  timerCauseSchema,
  viewStateSchema,
  voteSchema,
  wirePageSchema,
  wireStrokeSchema,
  wrappedKeySchema,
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

const deviceIdsSchema = z.array(idSchema).max(CEILINGS.devices);
const agendaItemSchema = z.int().min(0);

const roomCommandSchemas = [
  frame('viewstate', { commandId, view: viewStateSchema }),
  frame('sync', { commandId, synced: z.boolean() }),
  frame('forceSync', { commandId }),
  frame('downloading', { commandId, downloading: z.boolean() }),
  frame('highlight', { commandId, highlight: highlightSchema }),
  frame('whiteboardPage', { commandId, pageId: idSchema }),
  frame('whiteboardPageRemove', { commandId, pageId: idSchema }),
  frame('stroke', {
    commandId,
    page: pageSchema,
    /** Given, it names the page, whose number changes when an earlier one is removed. */
    pageId: idSchema.optional(),
    stroke: drawnStrokeSchema,
  }),
  frame('strokes', { commandId, pageId: idSchema, after: z.int() }),
  frame('undo', { commandId, page: pageSchema, strokeId: idSchema }),
  frame('voteOpen', {
    commandId,
    voteId: idSchema,
    subject: sealableTextSchema(LIMITS.motionChars),
    agendaItem: agendaItemSchema.optional(),
  }),
  frame('ballot', { commandId, voteId: idSchema, choice: choiceSchema }),
  frame('voteClose', { commandId, voteId: idSchema }),
  frame('voteWithdraw', { commandId, voteId: idSchema }),
  frame('voting', { commandId, deviceId: idSchema, voting: z.boolean() }),
  frame('question', {
    commandId,
    questionId: idSchema,
    text: sealableTextSchema(LIMITS.questionChars),
  }),
  frame('questionAnswered', { commandId, questionId: idSchema }),
  frame('handOver', { commandId, toDeviceId: idSchema }),
  frame('handOverAnswer', { commandId, accept: z.boolean() }),
  frame('handOverWithdraw', { commandId }),
  frame('handBack', { commandId }),
  frame('takeBack', { commandId }),
  frame('remove', { commandId, deviceId: idSchema }),
  frame('freeSeat', { commandId, deviceId: idSchema }),
  frame('rename', {
    commandId,
    deviceId: idSchema,
    displayName: textSchema(LIMITS.deviceNameChars),
  }),
  frame('door', { commandId, askToAdmit: z.boolean() }),
  frame('doorAnswer', { commandId, deviceIds: deviceIdsSchema, admit: z.boolean() }),
  frame('materialDeclare', {
    commandId,
    material: materialSchema,
    withheldFrom: deviceIdsSchema.optional(),
  }),
  frame('materialAccept', { commandId, materialId: idSchema }),
  frame('materialCancel', { commandId, materialId: idSchema }),
  frame('materialWithdraw', { commandId, materialId: idSchema }),
  frame('materialOrder', { commandId, materialIds: z.array(idSchema).max(CEILINGS.files) }),
  frame('materialWithhold', { commandId, materialId: idSchema, deviceIds: deviceIdsSchema }),
  frame('agendaItem', { commandId, agendaItem: agendaItemSchema.nullable() }),
  frame('break', { commandId, minutes: z.int().min(1).max(LIMITS.breakMinutes) }),
  frame('breakEnd', { commandId }),
  frame('keyWrap', { commandId, publicKey: publicKeySchema, wrappedKey: wrappedKeySchema }),
  frame('keyReject', { commandId, wrappedKey: wrappedKeySchema }),
  frame('keepOpen', { commandId }),
  frame('end', { commandId }),
] as const;
export type RoomCommand = z.infer<(typeof roomCommandSchemas)[number]>;

/** Another frame, under the key that this socket was given in `channelKey`. */
const sealedFrameSchema = frame('sealed', { box: z.string() });

export const clientMessageSchema = z.discriminatedUnion('type', [
  helloSchema,
  sealedFrameSchema,
  frame('heartbeat', {}),
  ...roomCommandSchemas,
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

/** A snapshot lists everyone; `presence` only those who have changed, come or gone. */
const presenceShape = {
  presenterDeviceId: idSchema,
  attendees: z.array(attendeeSchema),
  formerAttendees: z.array(formerAttendeeSchema),
};
/** All that cannot be read without the meeting's key, and that key if this seat has it yet. */
const contentShape = {
  wrappedKey: wrappedKeySchema.nullable(),
  meeting: meetingInfoSchema,
  whiteboard: z.array(wirePageSchema),
  votes: z.array(voteSchema),
  questions: z.array(questionSchema),
};
const breakSchema = z.object({ remainingMs: z.number() });
const shownHighlightSchema = highlightSchema.extend({ remainingMs: z.number() });
const offerSchema = z.object({ toDeviceId: idSchema, remainingMs: z.number() });
const countdownSchema = z.object({ cause: timerCauseSchema, remainingMs: z.number() });

export const serverMessageSchema = z.discriminatedUnion('type', [
  frame('channelKey', { wrappedKey: wrappedKeySchema }),
  sealedFrameSchema,
  frame('snapshot', {
    serverId: idSchema,
    ...contentShape,
    ...presenceShape,
    view: viewStateSchema,
    viewAgeMs: z.number(),
    forceSyncCount: z.int(),
    highlight: shownHighlightSchema.nullable(),
    offer: offerSchema.nullable(),
    countdown: countdownSchema.nullable(),
    break: breakSchema.nullable(),
    agendaItem: agendaItemSchema.nullable(),
    /** Only the organiser is told who waits. */
    door: doorSchema,
    /** The seats for which this device is asked to wrap the meeting's key. */
    keyRequests: z.array(publicKeySchema),
  }),
  frame('key', contentShape),
  frame('keyRequest', { publicKey: publicKeySchema }),
  frame('materials', manifestSchema.shape),
  frame('door', { door: doorSchema }),
  frame('agendaItem', { agendaItem: agendaItemSchema.nullable() }),
  frame('break', { break: breakSchema.nullable() }),
  frame('heartbeat', {}),
  frame('ack', { commandId: z.string() }),
  frame('refused', { commandId, ...refusalSchema.shape }),
  frame('presence', presenceShape),
  frame('viewstate', { view: viewStateSchema, ageMs: z.number().optional() }),
  frame('forceSync', { forceSyncCount: z.int() }),
  frame('highlight', { highlight: shownHighlightSchema }),
  frame('whiteboardPage', { page: wirePageSchema }),
  frame('whiteboardPageRemove', { pageId: idSchema }),
  frame('stroke', { page: pageSchema, stroke: wireStrokeSchema }),
  frame('strokes', { after: z.int(), page: wirePageSchema }),
  frame('undo', { page: pageSchema, strokeId: idSchema }),
  frame('voteOpen', { vote: voteSchema }),
  /** Null once the ballot no longer counts. */
  frame('ballot', { voteId: idSchema, choice: choiceSchema.nullable() }),
  frame('tally', { voteId: idSchema, tally: tallySchema.nullable() }),
  frame('voteClose', { vote: voteSchema }),
  frame('voteWithdraw', { voteId: idSchema }),
  frame('question', { question: questionSchema }),
  frame('inbox', { questions: z.array(questionSchema) }),
  frame('handOver', { offer: offerSchema }),
  frame('handOverAnswer', {
    toDeviceId: idSchema,
    outcome: z.enum(['accepted', 'declined', 'lapsed', 'withdrawn']),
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
