import { characterCount, LIMITS, tidyPassword, tidyText } from '@paperless/shared';
import * as yup from 'yup';
import { i18n } from '../../i18n';
import type { LibraryFile } from '../../library/libraryFile';
import type { MeetingPlan } from '../../meeting/hosting';
import { agendaItems, type FormLink } from './agendaLinks';

export type ChosenFile = Pick<LibraryFile, 'id' | 'name'>;

/** The form as it is typed. */
export interface RegistrationForm {
  title: string;
  agenda: string;
  accessMode: 'none' | 'password';
  password: string;
  materials: ChosenFile[];
  /** By agenda item. */
  links: (FormLink | null)[];
  /** The prepared meeting from which the form was filled. */
  preparedId: string | null;
}

/** What the host reviews. The files are the versions that were listed at that moment. */
export interface Registration {
  title: string;
  agenda: string[];
  agendaLinks: NonNullable<MeetingPlan['agendaLinks']>;
  password: string | null;
  files: LibraryFile[];
}

/** The Library's files that may go into a meeting right now, by id. */
export type FitFiles = ReadonlyMap<string, LibraryFile>;

interface Allowance {
  fitFiles: FitFiles;
  maxFiles: number;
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
  links: yup.mixed<RegistrationForm['links']>().defined(),
  preparedId: yup.string().defined().nullable(),
});

export function toRegistration(form: RegistrationForm, fitFiles: FitFiles): Registration {
  const agenda = agendaItems(form.agenda);
  const files = form.materials.flatMap(({ id }) => fitFiles.get(id) ?? []);
  return {
    title: tidyText(form.title),
    agenda,
    // A link goes with a file that was taken out, and a file may have become shorter.
    agendaLinks: agenda.map((_, item) => {
      const link = form.links[item];
      const file = files.findIndex(({ id }) => id === link?.fileId);
      return link && file >= 0
        ? { file, page: Math.min(link.page, files[file]?.pageCount ?? 1) }
        : null;
    }),
    password: form.accessMode === 'password' ? tidyPassword(form.password) : null,
    files,
  };
}
