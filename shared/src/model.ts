import * as z from 'zod';
import { LIMITS } from './limits';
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

/** Stands where a material id would, so that the whiteboard is viewed like any document. */
export const WHITEBOARD_ID = '00000000-0000-0000-0000-000000000000';

const pageSizeSchema = z.tuple([z.number().positive(), z.number().positive()]);
/** Width and height of a page as the PDF displays it, after its CropBox and Rotate. */
export type PageSize = z.infer<typeof pageSizeSchema>;

export const materialSchema = z.object({
  id: idSchema.refine((id) => id !== WHITEBOARD_ID, 'is reserved for the whiteboard'),
  name: textSchema(LIMITS.fileNameChars),
  kind: z.enum(['pdf', 'mp4']),
  bytes: z.int().min(1),
  sha256: hex32BytesSchema.toLowerCase(),
  pageCount: z.int().min(1).max(LIMITS.pagesPerFile).nullable(),
  order: z.int().min(0),
  /** One per page. The last entry also stands for all the pages after it. */
  pageSizes: z.array(pageSizeSchema).min(1).max(LIMITS.pagesPerFile).optional(),
});
export type Material = z.infer<typeof materialSchema>;
export type MaterialKind = Material['kind'];

export const viewStateSchema = z.object({
  meetingId: idSchema.optional(),
  materialId: idSchema,
  page: pageSchema,
  zoom: z.number().min(LIMITS.minZoom).max(LIMITS.maxZoom),
  /** The centre of the view, in 0–1 coordinates of the page before the user's rotation. */
  offsetX: unitSchema,
  offsetY: unitSchema,
  rotation: z.literal([0, 90, 180, 270]),
  split: z.boolean(),
  rightMaterialId: idSchema.nullable(),
  rightPage: pageSchema.nullable(),
  videoPosMs: z.number().min(0),
  videoPlaying: z.boolean(),
  seq: z.number(),
  /** Width over height of the presenter's left pane, so that other shapes show all of it. */
  paneAspect: z.number().positive().optional(),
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

export const strokeSchema = z.object({
  id: idSchema,
  authorDeviceId: idSchema,
  color: z.string().regex(/^#[0-9a-f]{6}$/i, 'must be a colour such as #2563eb'),
  /** As a fraction of the page's width. */
  width: z.number().positive().max(0.1),
  points: z.array(pointSchema).min(1).max(LIMITS.pointsPerStroke),
});
export type Stroke = z.infer<typeof strokeSchema>;

export const whiteboardPageSchema = z.object({
  id: idSchema,
  index: z.int().min(0),
  strokes: z.array(strokeSchema),
});
export type WhiteboardPage = z.infer<typeof whiteboardPageSchema>;

export const attendeeSchema = z.object({
  deviceId: idSchema,
  displayName: z.string(),
  role: z.enum(['presenter', 'participant']),
  synced: z.boolean(),
  online: z.boolean(),
  downloading: z.boolean(),
  joinedAt: z.number(),
  lastSeen: z.number(),
});
export type Attendee = z.infer<typeof attendeeSchema>;

export const choiceSchema = z.enum(['for', 'against', 'abstain']);
export type Choice = z.infer<typeof choiceSchema>;

export const tallySchema = z.object({
  for: z.int(),
  against: z.int(),
  abstain: z.int(),
  notVoted: z.int(),
});
export type Tally = z.infer<typeof tallySchema>;

/** A vote as one device may see it. */
export const voteSchema = z.object({
  id: idSchema,
  subject: z.string(),
  state: z.enum(['open', 'closed']),
  openedAt: z.number(),
  closedAt: z.number().nullable(),
  /** While the vote is open, only the presenter has it. */
  tally: tallySchema.nullable(),
  ownChoice: choiceSchema.nullable(),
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

export const departureSchema = z.enum(['left', 'removed']);
export type Departure = z.infer<typeof departureSchema>;
