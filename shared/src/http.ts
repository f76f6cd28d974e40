import * as z from 'zod';
import { LIMITS } from './limits';
import { endCauseSchema, idSchema, materialSchema, meetingStateSchema, textSchema } from './model';
import { parsePasswordHash } from './passwordHash';

export const PRODUCT_ID = 'paperless-meeting';
export const HOSTING_KEY_HEADER = 'x-hosting-key';
export const hostingKeySchema = z
  .string()
  .regex(/^[ -~]{8,}$/, 'must be at least 8 ASCII characters');

/** `GET /health` */
export const healthSchema = z.object({
  product: z.literal(PRODUCT_ID),
  protocol: z.int(),
  serverId: idSchema,
  hostingKeyNeeded: z.boolean(),
});
export type Health = z.infer<typeof healthSchema>;

/** `POST /meetings` */
export const draftRequestSchema = z
  .object({
    id: idSchema,
    title: textSchema(LIMITS.titleChars),
    agenda: z.array(textSchema(LIMITS.agendaItemChars)).max(LIMITS.agendaItems),
    accessMode: z.enum(['none', 'password']),
    passwordHash: z
      .string()
      .refine(
        (text) => parsePasswordHash(text) !== null,
        'must be pbkdf2-sha256$<rounds>$<salt hex>$<32 bytes hex>',
      )
      .nullable(),
    hostDeviceId: idSchema,
    hostName: textSchema(LIMITS.deviceNameChars),
    materials: z
      .array(materialSchema)
      .min(1, 'must hold at least one file')
      .refine((all) => new Set(all.map(({ id }) => id)).size === all.length, 'ids must differ'),
  })
  .refine((draft) => (draft.accessMode === 'password') === (draft.passwordHash !== null), {
    path: ['passwordHash'],
    message: 'must be set when accessMode is password, and null otherwise',
  });
export type DraftRequest = z.infer<typeof draftRequestSchema>;

/** One entry of `GET /meetings?state=open` */
export const listedMeetingSchema = z.object({
  id: idSchema,
  title: z.string(),
  hostName: z.string(),
  locked: z.boolean(),
  attendeeCount: z.int(),
  maxDevices: z.int(),
});
export type ListedMeeting = z.infer<typeof listedMeetingSchema>;

/** `GET /meetings/:id` */
export const meetingStatusSchema = z.object({
  id: idSchema,
  state: meetingStateSchema,
  serverId: idSchema,
  endedAt: z.number().optional(),
  cause: endCauseSchema.optional(),
});
export type MeetingStatus = z.infer<typeof meetingStatusSchema>;

/** `POST /meetings/:id/join` */
export const joinRequestSchema = z.object({
  deviceId: idSchema,
  displayName: textSchema(LIMITS.deviceNameChars),
  password: z.string().max(1_000).nullish(),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

/** What a seated device knows of its meeting that never changes. */
export const meetingInfoSchema = z.object({
  id: idSchema,
  title: z.string(),
  agenda: z.array(z.string()),
  hostDeviceId: idSchema,
  locked: z.boolean(),
  maxDevices: z.int(),
  openedAt: z.number(),
  materials: z.array(materialSchema),
});
export type MeetingInfo = z.infer<typeof meetingInfoSchema>;

/** The answer to join and to open: enough to start downloading without another round trip. */
export const admissionSchema = z.object({
  serverId: idSchema,
  meeting: meetingInfoSchema,
  /** The material on the presenter's screen, which is worth fetching first. */
  shownMaterialId: idSchema,
});
export type Admission = z.infer<typeof admissionSchema>;

/** `POST /meetings/:id/receipts`. An age, because device clocks are never compared. */
export const receiptRequestSchema = z.object({ erasedAgoMs: z.number().min(0).default(0) });

/** One entry of `GET /meetings/:id/receipts` */
export const receiptSchema = z.object({ deviceId: idSchema, erasedAt: z.number().nullable() });
export type Receipt = z.infer<typeof receiptSchema>;
