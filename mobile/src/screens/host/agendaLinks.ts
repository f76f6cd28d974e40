import { tidyText } from '@paperless/shared';

/** The page of a Library file that an agenda item names. */
export interface FormLink {
  fileId: string;
  page: number;
}

/** Word pastes a soft line break as a vertical tab, and Pages as a line separator. */
export function agendaItems(text: string): string[] {
  return text
    .split(/[\r\n\v\f\u2028\u2029]/)
    .map(tidyText)
    .filter((item) => item !== '');
}

/** Keeps each link with its item while the agenda is edited: moved, or reworded where it stands. */
export function relink(
  links: (FormLink | null)[],
  textBefore: string,
  textAfter: string,
): (FormLink | null)[] {
  const unclaimed: (string | null)[] = agendaItems(textBefore);
  const origins = agendaItems(textAfter).map((item) => {
    const origin = unclaimed.indexOf(item);
    if (origin >= 0) unclaimed[origin] = null;
    return origin;
  });
  return origins.map((origin, index) => {
    const isReworded = origin < 0 && typeof unclaimed[index] === 'string';
    return links[isReworded ? index : origin] ?? null;
  });
}
