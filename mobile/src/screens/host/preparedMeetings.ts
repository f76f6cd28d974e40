import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '../../device/ids';
import { encode, KEY_PREFIXES, readAllUnder } from '../../meeting/storedFormat';
import { EMPTY_FORM, forgetForm, keepForm, keptForm } from './keptForm';
import type { RegistrationForm } from './registration';

/** A form that was saved for later, without its password. */
export interface PreparedMeeting extends RegistrationForm {
  preparedId: string;
  savedAt: number;
}

export async function listPrepared(): Promise<PreparedMeeting[]> {
  const all = await readAllUnder<PreparedMeeting>(AsyncStorage, KEY_PREFIXES.prepared);
  return all.sort((one, other) => other.savedAt - one.savedAt);
}

/** A form that came from a prepared meeting takes its place. */
export function savePrepared(form: RegistrationForm): Promise<void> {
  const preparedId = form.preparedId ?? newId();
  const prepared: PreparedMeeting = { ...form, password: '', preparedId, savedAt: Date.now() };
  return AsyncStorage.setItem(KEY_PREFIXES.prepared + preparedId, encode(prepared));
}

export function deletePrepared(preparedId: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIXES.prepared + preparedId);
}

/** Once its meeting has begun, the form goes, and with it the prepared meeting that it came from. */
export function retireForm(): void {
  const { preparedId } = keptForm();
  forgetForm();
  // If this fails, Home goes on listing it.
  if (preparedId !== null) deletePrepared(preparedId).catch(() => undefined);
}

/** Makes it what Register opens with. Another form that was left half done is saved for later. */
export async function takeUp(form: Partial<RegistrationForm>): Promise<void> {
  const left = keptForm();
  if (left.preparedId !== null && left.preparedId === form.preparedId) return;
  if ((left.title + left.agenda).trim() !== '') await savePrepared(left);
  keepForm({ ...EMPTY_FORM, ...form });
}
