import * as z from 'zod';
import { LIMITS, SEAL_OVERHEAD } from './limits';
import { characterCount, tidyText } from './text';

export const idSchema = z.guid();
export const hex32BytesSchema = z.string().regex(/^[0-9a-f]{64}$/i, 'must be 64 hex digits');
export const pageSchema = z.int().min(1);
const unitSchema = z.number().min(0).max(1);

export function textSchema(maxChars: number): z.ZodString {
  return z
    .string()
    .overwrite(tidyText)
    .min(1, 'must not be empty')
    .refine((text) => characterCount(text) <= maxChars, `must be at most ${maxChars} characters`);
}

export const SEALED_PREFIX = 'sealed:';

export function base64Schema(maxBytes: number): z.ZodString {
  return z
    .string()
    .max(4 * Math.ceil(maxBytes / 3))
    .regex(/^[A-Za-z0-9+/]+={0,2}$/, 'must be base64');
}

/** Text that may arrive sealed. The server then bounds its bytes, as it cannot count characters. */
export function sealableTextSchema(maxChars: number): z.ZodString {
  const sealed = base64Schema(4 * maxChars + SEAL_OVERHEAD);
  return z
    .string()
    .overwrite(tidyText)
    .min(1, 'must not be empty')
    .refine(
      (text) =>
        characterCount(text) <= maxChars ||
        (text.startsWith(SEALED_PREFIX) &&
          sealed.safeParse(text.slice(SEALED_PREFIX.length)).success),
      `must be at most ${maxChars} characters`,
    );
}

export const publicKeySchema = base64Schema(32).length(44);
/** A key that only one seat's private key opens. */
export const wrappedKeySchema = base64Schema(80);

export const meetingLimitsSchema = z.object({
  files: z.int().min(1),
  fileBytes: z.int().min(1),
  devices: z.int().min(1),
});

/** Stands where a material id would, so that the whiteboard is viewed like any document. */
export const WHITEBOARD_ID = '00000000-0000-0000-0000-000000000000';

const pageSizeSchema = z.tuple([z.number().positive(), z.number().positive()]);
/** Width and height of a page as the PDF displays it, after its CropBox and Rotate. */
export type PageSize = z.infer<typeof pageSizeSchema>;

export const materialSchema = z.object({
  id: idSchema.refine((id) => id !== WHITEBOARD_ID, 'is reserved for the whiteboard'),
  /** Rises when the file is replaced. The bytes of one version never change. */
  version: z.int().min(1).default(1),
  name: sealableTextSchema(LIMITS.fileNameChars),
  kind: z.enum(['pdf', 'mp4']),
  bytes: z.int().min(1),
  /** Null in a sealed meeting, where each chunk proves itself and a hash would give the file away. */
  sha256: hex32BytesSchema.toLowerCase().nullable(),
  pageCount: z.int().min(1).max(LIMITS.pagesPerFile).nullable(),
  order: z.int().min(0),
  /** One per page. The last entry also stands for all the pages after it. */
  pageSizes: z.array(pageSizeSchema).min(1).max(LIMITS.pagesPerFile).optional(),
});
export type Material = z.infer<typeof materialSchema>;
export type MaterialKind = Material['kind'];

/** A file on its way into an open meeting. */
export const incomingMaterialSchema = z.object({
  material: materialSchema,
  fromDeviceId: idSchema,
  uploaded: z.boolean(),
  /** The organiser's own are accepted from the start. */
  accepted: z.boolean(),
});
export type IncomingMaterial = z.infer<typeof incomingMaterialSchema>;

export const agendaLinkSchema = z.object({ materialId: idSchema, page: pageSchema });
export type AgendaLink = z.infer<typeof agendaLinkSchema>;

const paneViewSchema = z.object({
  zoom: z.number().min(LIMITS.minZoom).max(LIMITS.maxZoom),
  /** The centre of the view, in 0–1 coordinates of the page before the user's rotation. */
  offsetX: unitSchema,
  offsetY: unitSchema,
  rotation: z.literal([0, 90, 180, 270]),
  videoPosMs: z.number().min(0),
  videoPlaying: z.boolean(),
  /** Width over height of the presenter's pane, so that other shapes show all of it. */
  paneAspect: z.number().positive().optional(),
});
export type PaneView = z.infer<typeof paneViewSchema>;

export const viewStateSchema = z.object({
  meetingId: idSchema.optional(),
  materialId: idSchema,
  page: pageSchema,
  ...paneViewSchema.shape,
  split: z.boolean(),
  rightMaterialId: idSchema.nullable(),
  rightPage: pageSchema.nullable(),
  /** Left out, the right pane shows its page whole and upright. */
  right: paneViewSchema.optional(),
  seq: z.number(),
});
export type ViewState = z.infer<typeof viewStateSchema>;
export type Rotation = ViewState['rotation'];

/** The first page of a material, whole and upright. */
export function openingView(materialId: string): ViewState {
  return {
    materialId,
    page: 1,
    zoom: 1,
    offsetX: 0.5,
    offsetY: 0.5,
    rotation: 0,
    split: false,
    rightMaterialId: null,
    rightPage: null,
    videoPosMs: 0,
    videoPlaying: false,
    seq: 0,
  };
}

const rectSchema = z.object({ x: unitSchema, y: unitSchema, w: unitSchema, h: unitSchema });
export type Rect = z.infer<typeof rectSchema>;

export const highlightSchema = z.object({
  id: idSchema,
  materialId: idSchema,
  page: pageSchema,
  rect: rectSchema,
});
export type Highlight = z.infer<typeof highlightSchema>;

const pointSchema = z.tuple([unitSchema, unitSchema]);
export type Point = z.infer<typeof pointSchema>;

/** Two numbers of full precision, as JSON and then as base64. */
const SEALED_CHARS_PER_POINT = 72;

export const inkSchema = z.object({
  color: z.string().regex(/^#[0-9a-f]{6}$/i, 'must be a colour such as #2563eb'),
  /** As a fraction of the page's width. */
  width: z.number().positive().max(0.1),
  points: z.array(pointSchema).min(1).max(LIMITS.pointsPerStroke),
});

const sealedInkSchema = z
  .object({
    pointCount: z.int().min(1).max(LIMITS.pointsPerStroke),
    sealed: base64Schema(LIMITS.frameBytes),
  })
  .refine(
    ({ pointCount, sealed }) => sealed.length <= SEALED_CHARS_PER_POINT * (pointCount + 3),
    'must not be longer than its points',
  );

const strokeHeadSchema = z.object({
  id: idSchema,
  /** The part before this one, where a long line is cut into several strokes. */
  continues: idSchema.optional(),
});
const placedHeadSchema = strokeHeadSchema.extend({
  authorDeviceId: idSchema,
  /** Its place in the order of a whiteboard's strokes, which the server gives it. */
  serial: z.int().optional(),
});
export type Stroke = z.infer<typeof placedHeadSchema> & z.infer<typeof inkSchema>;

/** A stroke as its author sends it, with its ink plain or sealed. */
export const drawnStrokeSchema = z.union([
  inkSchema.extend(strokeHeadSchema.shape),
  sealedInkSchema.safeExtend(strokeHeadSchema.shape),
]);
export const wireStrokeSchema = z.union([
  inkSchema.extend(placedHeadSchema.shape),
  sealedInkSchema.safeExtend(placedHeadSchema.shape),
]);
export type WireStroke = z.infer<typeof wireStrokeSchema>;

export const wirePageSchema = z.object({
  id: idSchema,
  index: z.int().min(0),
  strokes: z.array(wireStrokeSchema),
  /** Set while more strokes follow this serial. */
  moreAfter: z.int().optional(),
});
export type WirePage = z.infer<typeof wirePageSchema>;
export type WhiteboardPage = Omit<WirePage, 'strokes'> & { strokes: Stroke[] };

export const attendeeSchema = z.object({
  deviceId: idSchema,
  displayName: z.string(),
  role: z.enum(['presenter', 'participant']),
  synced: z.boolean(),
  online: z.boolean(),
  downloading: z.boolean(),
  /** A projector, which only shows. */
  screen: z.boolean(),
  voting: z.boolean(),
  joinedAt: z.number(),
  lastSeen: z.number(),
});
export type Attendee = z.infer<typeof attendeeSchema>;

/** `freed`: the organiser gave the seat of an offline device to another. */
export const departureSchema = z.enum(['left', 'removed', 'freed']);
export type Departure = z.infer<typeof departureSchema>;

/** One seat that was given up. A device that came back has one for each time it went. */
export const formerAttendeeSchema = z.object({
  ...attendeeSchema.pick({ deviceId: true, displayName: true, screen: true, joinedAt: true }).shape,
  leftAt: z.number(),
  departure: departureSchema,
});
export type FormerAttendee = z.infer<typeof formerAttendeeSchema>;

export const doorSchema = z.object({
  askToAdmit: z.boolean(),
  waiting: z.array(
    z.object({
      ...attendeeSchema.pick({ deviceId: true, displayName: true, screen: true }).shape,
      waitsFor: z.enum(['admission', 'seat']),
    }),
  ),
});
export type Door = z.infer<typeof doorSchema>;

export const choiceSchema = z.enum(['for', 'against', 'abstain']);
export type Choice = z.infer<typeof choiceSchema>;

export const tallySchema = z.object({
  for: z.int(),
  against: z.int(),
  abstain: z.int(),
  notVoted: z.int(),
});
export type Tally = z.infer<typeof tallySchema>;

export const isTied = (tally: Tally): boolean => tally.for === tally.against;

/** A vote as one device may see it. */
export const voteSchema = z.object({
  id: idSchema,
  subject: z.string(),
  state: z.enum(['open', 'closed']),
  openedAt: z.number(),
  closedAt: z.number().nullable(),
  /** While the vote is open, only the presenter has it. */
  tally: tallySchema.nullable(),
  /** Only while the vote is open: a closed one keeps its totals alone. */
  ownChoice: choiceSchema.nullable(),
  agendaItem: z.int().optional(),
  /** For the organiser, once it is closed: the devices that could vote. */
  entitled: z.array(idSchema).optional(),
});
export type Vote = z.infer<typeof voteSchema>;

export const questionSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  authorName: z.string(),
  text: z.string(),
  state: z.enum(['new', 'answered']),
  createdAt: z.number(),
});
export type Question = z.infer<typeof questionSchema>;

export const meetingStateSchema = z.enum(['draft', 'open', 'ended']);

export const timerCauseSchema = z.enum(['hostAbsent', 'presenterIdle']);
export type TimerCause = z.infer<typeof timerCauseSchema>;

export const endCauseSchema = z.enum([
  'presenterEnded',
  'hostLeft',
  'draftAbandoned',
  ...timerCauseSchema.options,
]);
export type EndCause = z.infer<typeof endCauseSchema>;
