import { LIMITS } from '../limits';
import type { IncomingMaterial, Material } from '../model';
import { overLimit, refusal, type Refusal } from '../refusals';
import { fitView } from '../views';
import {
  isWithheld,
  seatOfKey,
  whyNoSeat,
  type LiveMeeting,
  type Meeting,
  type Papers,
  type Seat,
} from './meeting';
import type { Outcome } from './outcomes';
import { moveView } from './presenting';
import { accept, refuse, type Rule, type Verdict } from './verdict';

/** One version of a file. Without a number it is the one that is listed, or on its way. */
export interface VersionRef {
  materialId: string;
  version?: number;
}

export interface Upload extends VersionRef {
  bytes: number;
  sha256: string | null;
}

function isNamedBy({ materialId, version }: VersionRef): (material: Material) => boolean {
  return (material) =>
    material.id === materialId && (version ?? material.version) === material.version;
}

function incomingOf(meeting: LiveMeeting, ref: VersionRef): IncomingMaterial | undefined {
  return meeting.incoming.find(({ material }) => isNamedBy(ref)(material));
}

function incomingBesides(meeting: LiveMeeting, materialId: string): IncomingMaterial[] {
  return meeting.incoming.filter(({ material }) => material.id !== materialId);
}

/** Every version whose bytes the server needs. Any others are to be erased. */
export function heldVersions(meeting: Meeting): Material[] {
  if (meeting.state === 'ended') return [];
  return [...meeting.materials, ...meeting.incoming.map(({ material }) => material)];
}

/** The version whose bytes this key may send, which is known before any of them is read. */
export function uploadTarget(
  meeting: Meeting,
  keyHash: string,
  ref: VersionRef,
): Material | Refusal {
  if (meeting.state === 'ended') return refusal('meetingEnded');
  const seat = seatOfKey(meeting, keyHash);
  if (!seat) return refusal(whyNoSeat(meeting, keyHash));
  const incoming = incomingOf(meeting, ref);
  if (incoming?.fromDeviceId === seat.deviceId) return incoming.material;
  if (seat.deviceId !== meeting.hostDeviceId) return refusal('hostOnly');
  const listed = meeting.materials.find(isNamedBy(ref));
  if (listed) return meeting.state === 'draft' ? listed : refusal('alreadyOpen');
  const full = meeting.state === 'draft' && meeting.materials.length >= meeting.limits.files;
  return full ? overLimit('files', meeting.limits) : refusal('unknownMaterial');
}

export function downloadTarget(
  meeting: Meeting,
  keyHash: string,
  ref: VersionRef,
): Material | Refusal {
  if (meeting.state === 'ended') return refusal('meetingEnded');
  const seat = seatOfKey(meeting, keyHash);
  if (!seat) return refusal(whyNoSeat(meeting, keyHash));
  if (isWithheld(meeting, ref.materialId, seat.deviceId)) return refusal('withheld');
  const hasArrived =
    meeting.state === 'open' || meeting.uploadedMaterialIds.includes(ref.materialId);
  return (hasArrived && meeting.materials.find(isNamedBy(ref))) || refusal('unknownMaterial');
}

function changePapers(papers: Partial<Papers>): Outcome {
  return { type: 'papersChanged', papers };
}

/** Changes the list, and takes the presenter's view along. */
function relist(meeting: LiveMeeting, listed: Material[], incoming: IncomingMaterial[]): Verdict {
  const materials = listed.map((material, order) => ({ ...material, order }));
  const view = fitView(meeting.view, { materials, whiteboard: meeting.whiteboard });
  return accept(changePapers({ materials, incoming }), ...moveView(meeting, view));
}

/** A file is listed only once it is both whole and accepted, so nobody sees half of one. */
function advance(meeting: LiveMeeting, arriving: IncomingMaterial): Verdict {
  const { material, uploaded, accepted } = arriving;
  const others = incomingBesides(meeting, material.id);
  if (!uploaded || !accepted) return accept(changePapers({ incoming: [...others, arriving] }));
  const byId = new Map([...meeting.materials, material].map((one) => [one.id, one]));
  return relist(meeting, [...byId.values()], others);
}

export function recordUpload(meeting: LiveMeeting, upload: Upload, seat: Seat): Verdict {
  const declared = uploadTarget(meeting, seat.keyHash, upload);
  if ('code' in declared) return refuse(declared);
  const hashDiffers = declared.sha256 !== null && declared.sha256 !== upload.sha256;
  if (declared.bytes !== upload.bytes || hashDiffers) return refuse('uploadMismatch');
  const incoming = incomingOf(meeting, upload);
  return incoming
    ? advance(meeting, { ...incoming, uploaded: true })
    : accept({ type: 'draftFileArrived', materialId: declared.id });
}

export function dropOffersOf(meeting: LiveMeeting, deviceId: string): Outcome[] {
  const incoming = meeting.incoming.filter(({ fromDeviceId }) => fromDeviceId !== deviceId);
  return incoming.length < meeting.incoming.length ? [changePapers({ incoming })] : [];
}

function withholding(
  meeting: LiveMeeting,
  materialId: string,
  deviceIds: string[],
): Partial<Papers> {
  const guests = [...new Set(deviceIds)].filter((id) => id !== meeting.hostDeviceId);
  return { withholdings: { ...meeting.withholdings, [materialId]: guests } };
}

export const declareMaterial: Rule<'materialDeclare'> = (
  meeting,
  { material, withheldFrom },
  seat,
) => {
  const { limits, lastVersions } = meeting;
  const hosts = seat.deviceId === meeting.hostDeviceId;
  const lastVersion = lastVersions[material.id] ?? 0;
  if (!hosts && seat.deviceId !== meeting.presenterDeviceId) return refuse('presenterOnly');
  if (!hosts && (lastVersion > 0 || withheldFrom)) return refuse('hostOnly');
  if (material.version <= lastVersion) return refuse('idTaken');
  if ((material.sha256 === null) !== (meeting.keyCheck !== null)) return refuse('invalid');
  if (material.bytes > limits.fileBytes) return refuse(overLimit('fileBytes', limits));
  const ids = new Set([...heldVersions(meeting), material].map(({ id }) => id));
  const exhausted = lastVersion === 0 && Object.keys(lastVersions).length >= LIMITS.materialsEver;
  if (ids.size > limits.files || exhausted) return refuse(overLimit('files', limits));

  const arriving = { material, fromDeviceId: seat.deviceId, uploaded: false, accepted: hosts };
  return accept(
    changePapers({
      incoming: [...incomingBesides(meeting, material.id), arriving],
      lastVersions: { ...lastVersions, [material.id]: material.version },
      ...(withheldFrom && withholding(meeting, material.id, withheldFrom)),
    }),
  );
};

export const acceptMaterial: Rule<'materialAccept'> = (meeting, { materialId }) => {
  const incoming = incomingOf(meeting, { materialId });
  return incoming ? advance(meeting, { ...incoming, accepted: true }) : refuse('unknownMaterial');
};

/** The sender gives an upload up, or the organiser declines it. */
export const cancelMaterial: Rule<'materialCancel'> = (meeting, { materialId }, { deviceId }) => {
  const incoming = incomingOf(meeting, { materialId });
  if (!incoming) return refuse('unknownMaterial');
  if (deviceId !== incoming.fromDeviceId && deviceId !== meeting.hostDeviceId)
    return refuse('hostOnly');
  return accept(changePapers({ incoming: incomingBesides(meeting, materialId) }));
};

export const withdrawMaterial: Rule<'materialWithdraw'> = (meeting, { materialId }) => {
  const kept = meeting.materials.filter(({ id }) => id !== materialId);
  if (kept.length === meeting.materials.length) return refuse('unknownMaterial');
  return relist(meeting, kept, incomingBesides(meeting, materialId));
};

/** A file that arrived while the order was on its way goes last. */
export const orderMaterials: Rule<'materialOrder'> = (meeting, { materialIds }) => {
  const order = [...materialIds, ...meeting.materials.map(({ id }) => id)];
  const ordered = [...meeting.materials].sort((a, b) => order.indexOf(a.id) - order.indexOf(b.id));
  return relist(meeting, ordered, meeting.incoming);
};

export const withholdMaterial: Rule<'materialWithhold'> = (meeting, { materialId, deviceIds }) =>
  heldVersions(meeting).some(({ id }) => id === materialId)
    ? accept(changePapers(withholding(meeting, materialId, deviceIds)))
    : refuse('unknownMaterial');
