import { TIMINGS } from '../limits';
import { overLimit } from '../refusals';
import type { Applicant, Identity, LiveMeeting } from './meeting';
import type { Outcome } from './outcomes';
import { accept, refuse, type Rule, type Verdict } from './verdict';

/** Room at the door besides one place for each seat. */
const EXTRA_APPLICANTS = 50;

function changed(applicants: Applicant[]): Outcome {
  return { type: 'applicantsChanged', changed: applicants, goneDeviceIds: [] };
}

export function forgetApplicants(applicants: Applicant[]): Outcome[] {
  const goneDeviceIds = applicants.map(({ deviceId }) => deviceId);
  return applicants.length > 0 ? [{ type: 'applicantsChanged', changed: [], goneDeviceIds }] : [];
}

export function forgottenAt(applicant: Applicant): number {
  return applicant.knockedAt + TIMINGS.knockMemory;
}

export function applicantOfKey(meeting: LiveMeeting, keyHash: string): Applicant | undefined {
  return meeting.applicants.find((applicant) => applicant.keyHash === keyHash);
}

/** Why a device that knows the password cannot have a seat just now, or null if it can. */
export function holdAtDoor(meeting: LiveMeeting, device: Identity, now: number): Verdict | null {
  const known = applicantOfKey(meeting, device.keyHash);
  if (known?.standing === 'turnedAway') return refuse('turnedAway');
  const admitted = known?.standing === 'admitted' || !meeting.askToAdmit;
  if (admitted && meeting.seats.length < meeting.limits.devices) return null;

  const reason = admitted ? overLimit('devices', meeting.limits) : 'awaitingAdmission';
  // Most knocks change nothing, so that waiting costs the journal little.
  if (known && now - known.knockedAt < TIMINGS.knockMemory / 3) return refuse(reason);
  if (!known && meeting.applicants.length >= meeting.limits.devices + EXTRA_APPLICANTS)
    return refuse(reason);
  return refuse(
    reason,
    changed([{ ...device, standing: admitted ? 'admitted' : 'unanswered', knockedAt: now }]),
  );
}

export function giveUpWaiting(meeting: LiveMeeting, keyHash: string): Verdict | null {
  const applicant = applicantOfKey(meeting, keyHash);
  return applicant ? accept(...forgetApplicants([applicant])) : null;
}

export const setDoor: Rule<'door'> = (_meeting, { askToAdmit }) =>
  accept({ type: 'doorSet', askToAdmit });

export const answerApplicants: Rule<'doorAnswer'> = (meeting, { deviceIds, admit }, _seat, now) => {
  const answered = meeting.applicants.filter(({ deviceId }) => deviceIds.includes(deviceId));
  if (answered.length === 0) return refuse('unknownAttendee');
  const standing = admit ? 'admitted' : 'turnedAway';
  return accept(changed(answered.map((applicant) => ({ ...applicant, standing, knockedAt: now }))));
};
