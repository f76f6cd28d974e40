import { recall, remember } from '../../platform/storage/tabMemory';
import type { RegistrationForm } from './registration';

const MEMORY = 'registration';

export const EMPTY_FORM: RegistrationForm = {
  title: '',
  agenda: '',
  accessMode: 'none',
  password: '',
  materials: [],
  links: [],
  preparedId: null,
};

/** What Register opens with. It stays through Back and a reload, until its meeting begins. */
export function keptForm(): RegistrationForm {
  return { ...EMPTY_FORM, ...recall<RegistrationForm>(MEMORY) };
}

export function keepForm(form: RegistrationForm): void {
  remember(MEMORY, form);
}

export function forgetForm(): void {
  remember(MEMORY, undefined);
}
