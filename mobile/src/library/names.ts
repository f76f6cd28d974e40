import { characterCount, LIMITS, tidyText, type MaterialKind } from '@paperless/shared';

/** Hidden files, and downloads in progress. */
const UNSEEN = /^\.|\.(crdownload|crswap|part|tmp)$/i;
/** Office's locks, and what systems leave in every folder. */
const SYSTEM_FILE =
  /^(\._|~\$)|^(\.ds_store|thumbs\.db|desktop\.ini|icon\r|__macosx|\$recycle\.bin|lost\.dir|system volume information)$/i;
const EXTENSION = /\.[a-z\d]*[a-z][a-z\d]*$/i;

/** Nobody means such a file, even if it was picked along with others. */
export function isSystemFile(name: string): boolean {
  return SYSTEM_FILE.test(name);
}

/** What is passed over in a folder. */
export function isClutter(name: string): boolean {
  return UNSEEN.test(name) || isSystemFile(name);
}

export function kindByName(name: string): MaterialKind | null {
  if (/\.pdf\s*$/i.test(name)) return 'pdf';
  return /\.(mp4|m4v)\s*$/i.test(name) ? 'mp4' : null;
}

/** A name such as "Agenda" or "Budget v1.2" claims no type, so its bytes are worth a look. */
export function mayHideDocument(name: string): boolean {
  return !EXTENSION.test(name.slice(1));
}

/** The name that a meeting carries. One that is too long loses its middle. */
export function materialName(name: string, kind: MaterialKind): string {
  const tidy = tidyText(name) || kind;
  if (characterCount(tidy) <= LIMITS.fileNameChars) return tidy;
  const characters = [...tidy];
  const half = Math.floor((LIMITS.fileNameChars - 1) / 2);
  return [...characters.slice(0, half), '…', ...characters.slice(-half)].join('');
}

/** Without case, accents or width, so that "resume" finds "Résumé" and "2" finds "２". */
function searchForm(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether the text holds every word of the query. */
export function matchesQuery(text: string, query: string): boolean {
  const form = searchForm(text);
  return searchForm(query)
    .split(/\s+/)
    .every((word) => form.includes(word));
}
