import { characterCount, LIMITS, tidyPassword, tidyText } from '@paperless/shared';
import * as yup from 'yup';
import { i18n } from '../../i18n';
import type { LibraryFile } from '../../library/libraryFile';

export type ChosenFile = Pick<LibraryFile, 'id' | 'name'>;

/** The form as it is typed. */
export interface RegistrationForm {
  title: string;
  agenda: string;
  accessMode: 'none' | 'password';
  password: string;
  materials: ChosenFile[];
}

/** What the host reviews. The files are the versions that were listed at that moment. */
export interface Registration {
  title: string;
  agenda: string[];
  password: string | null;
  files: LibraryFile[];
}

/** The Library's files that may go into a meeting right now, by id. */
export type FitFiles = ReadonlyMap<string, LibraryFile>;

interface Allowance {
  fitFiles: FitFiles;
  maxFiles: number;
}

/** Word pastes a soft line break as a vertical tab, and Pages as a line separator. */
function agendaItems(text: string): string[] {
  return text
    .split(/[\r\n\v\f\u2028\u2029]/)
    .map(tidyText)
    .filter((item) => item !== '');
}

function titleProblem(title: string): string | undefined {
  const length = characterCount(tidyText(title));
  if (length === 0) return i18n.t('host.problems.titleMissing');
  if (length > LIMITS.titleChars) {
    return i18n.t('host.problems.titleLong', { max: LIMITS.titleChars, length });
  }
}

function agendaProblem(agenda: string): string | undefined {
  const items = agendaItems(agenda);
  if (items.length > LIMITS.agendaItems) {
    return i18n.t('host.problems.agendaMany', { max: LIMITS.agendaItems, length: items.length });
  }
  const item = 1 + items.findIndex((text) => characterCount(text) > LIMITS.agendaItemChars);
  if (item > 0) return i18n.t('host.problems.agendaLong', { item, max: LIMITS.agendaItemChars });
}

function passwordProblem(password: string): string | undefined {
  const { passwordMinChars: min, passwordMaxChars: max } = LIMITS;
  const length = characterCount(tidyPassword(password));
  if (length < min || length > max) return i18n.t('host.problems.passwordLength', { min, max });
}

function materialsProblem(
  materials: ChosenFile[],
  { fitFiles, maxFiles }: Allowance,
): string | undefined {
  if (materials.length === 0) return i18n.t('host.problems.materialsMissing');
  if (materials.length > maxFiles) {
    return i18n.t('host.problems.materialsMany', { max: maxFiles });
  }
  const unfit = materials.find(({ id }) => !fitFiles.has(id));
  return unfit && i18n.t('host.problems.materialUnfit', { name: unfit.name.normalize() });
}

function rule<Value>(
  problemOf: (value: Value, allowance: Allowance) => string | undefined,
): (value: Value, test: yup.TestContext) => true | yup.ValidationError {
  return (value, test) => {
    const problem = problemOf(value, test.options.context as Allowance);
    // As a function, or yup would fill in a "${…}" that is part of a file's name.
    return problem === undefined || test.createError({ message: () => problem });
  };
}

/** Its context is the `Allowance`. */
export const registrationSchema: yup.ObjectSchema<RegistrationForm> = yup.object({
  title: yup.string().defined().test(rule(titleProblem)),
  agenda: yup.string().defined().test(rule(agendaProblem)),
  accessMode: yup.string<RegistrationForm['accessMode']>().defined(),
  password: yup
    .string()
    .defined()
    .when('accessMode', { is: 'password', then: (text) => text.test(rule(passwordProblem)) }),
  materials: yup.mixed<ChosenFile[]>().defined().test(rule(materialsProblem)),
});

export function toRegistration(form: RegistrationForm, fitFiles: FitFiles): Registration {
  return {
    title: tidyText(form.title),
    agenda: agendaItems(form.agenda),
    password: form.accessMode === 'password' ? tidyPassword(form.password) : null,
    files: form.materials.flatMap(({ id }) => fitFiles.get(id) ?? []),
  };
}
