import * as z from 'zod';
import { LIMITS } from './limits';
import {
  agendaLinkSchema,
  attendeeSchema,
  base64Schema,
  endCauseSchema,
  formerAttendeeSchema,
  hex32BytesSchema,
  idSchema,
  incomingMaterialSchema,
  materialSchema,
  meetingLimitsSchema,
  meetingStateSchema,
  publicKeySchema,
  sealableTextSchema,
  textSchema,
  voteSchema,
  wrappedKeySchema,
} from './model';
import { parsePasswordHash } from './passwordHash';

export const PRODUCT_ID = 'paperless-meeting';
export const HOSTING_KEY_HEADER = 'x-hosting-key';
export const hostingKeySchema = z
  .string()
  .regex(/^[ -~]{8,}$/, 'must be at least 8 ASCII characters');

const passwordSchema = z.string().max(1_000).nullish();
const passwordHashSchema = z
  .string()
  .refine(
    (text) => parsePasswordHash(text) !== null,
    'must be pbkdf2-sha256$<rounds>$<salt hex>$<32 bytes hex>',
  )
  .nullable();

/** What a request's `credentials` hold, in place of the plain fields and the header. */
export const credentialsSchema = z.object({
  password: passwordSchema,
  passwordHash: passwordHashSchema.optional(),
  hostingKey: z.string().nullish(),
});
export type Credentials = z.infer<typeof credentialsSchema>;
const sealedCredentialsSchema = base64Schema(8_192).optional();

/** `GET /health` */
export const healthSchema = z.object({
  product: z.literal(PRODUCT_ID),
  protocol: z.int(),
  serverId: idSchema,
  hostingKeyNeeded: z.boolean(),
  limits: meetingLimitsSchema,
  /** For sealing `credentials`. */
  publicKey: publicKeySchema,
  /** The address at which other devices reach this server, if they can. */
  inviteUrl: z.string().optional(),
});
export type Health = z.infer<typeof healthSchema>;

/** `POST /meetings` */
export const draftRequestSchema = z
  .object({
    id: idSchema,
    title: textSchema(LIMITS.titleChars),
    agenda: z.array(sealableTextSchema(LIMITS.agendaItemChars)).max(LIMITS.agendaItems),
    /** By agenda item: the page that it names, if any. */
    agendaLinks: z.array(agendaLinkSchema.nullable()).max(LIMITS.agendaItems).optional(),
    accessMode: z.enum(['none', 'password']),
    passwordHash: passwordHashSchema,
    credentials: sealedCredentialsSchema,
    hostDeviceId: idSchema,
    hostName: textSchema(LIMITS.deviceNameChars),
    materials: z
      .array(materialSchema)
      .min(1, 'must hold at least one file')
      .refine((all) => new Set(all.map(({ id }) => id)).size === all.length, 'ids must differ'),
    /** The public half of the host seat's key pair. */
    publicKey: publicKeySchema.optional(),
    /** Makes it a sealed meeting: the hash of its key, and that key wrapped for the host. */
    sealing: z.object({ keyCheck: hex32BytesSchema, wrappedKey: wrappedKeySchema }).optional(),
  })
  .refine(
    (draft) =>
      draft.credentials ?? (draft.accessMode === 'password') === (draft.passwordHash !== null),
    {
      path: ['passwordHash'],
      message: 'must be set when accessMode is password, and null otherwise',
    },
  )
  .refine(({ sealing, materials }) => materials.every(({ sha256 }) => !sealing !== !sha256), {
    path: ['materials'],
    message: 'sha256 must be null in a sealed meeting, and set otherwise',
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
  /** When the server had deleted the last of its copies. */
  deletedAt: z.number().optional(),
});
export type MeetingStatus = z.infer<typeof meetingStatusSchema>;

/** `POST /meetings/:id/join` */
export const joinRequestSchema = z.object({
  deviceId: idSchema,
  displayName: textSchema(LIMITS.deviceNameChars),
  password: passwordSchema,
  credentials: sealedCredentialsSchema,
  screen: z.boolean().optional(),
  /** The public half of the seat's key pair. A seat without one gets no meeting key. */
  publicKey: publicKeySchema.optional(),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

/** A meeting's files as one device may see them. */
export const manifestSchema = z.object({
  materials: z.array(materialSchema),
  /** Files that are kept from this device. They are not among its `materials`. */
  withheldMaterialIds: z.array(idSchema),
  /** For the organiser: by material id, the devices from which it is kept. */
  withholdings: z.record(z.string(), z.array(idSchema)),
  /** The organiser sees all of these, anyone else their own. */
  incoming: z.array(incomingMaterialSchema),
  /** By material id, the highest version ever declared. The next one must be higher. */
  lastVersions: z.record(z.string(), z.int()),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** What a seated device knows of its meeting. Only the manifest's part changes. */
export const meetingInfoSchema = z.object({
  id: idSchema,
  title: z.string(),
  agenda: z.array(z.string()),
  agendaLinks: z.array(agendaLinkSchema.nullable()),
  hostDeviceId: idSchema,
  locked: z.boolean(),
  maxDevices: z.int(),
  limits: meetingLimitsSchema,
  /** The hash of the meeting's key, or null if it is not sealed. */
  keyCheck: hex32BytesSchema.nullable(),
  /** In a meeting that is not sealed, what a browser seals its own storage with. */
  storageKey: hex32BytesSchema.nullable(),
  openedAt: z.number(),
  ...manifestSchema.shape,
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

/** `GET /meetings/:id/missed`: what happened while the organiser was away, kept past the end. */
export const missedRecordSchema = z.object({
  votes: z.array(voteSchema),
  attendees: z.array(attendeeSchema),
  formerAttendees: z.array(formerAttendeeSchema),
});
export type MissedRecord = z.infer<typeof missedRecordSchema>;

/** One entry of `GET /meetings/:id/receipts` */
export const receiptSchema = z.object({ deviceId: idSchema, erasedAt: z.number().nullable() });
export type Receipt = z.infer<typeof receiptSchema>;
