import type { Structure } from '../device/pdf/content';
import { fold } from './folding';

/** The page's number as it is printed, if that is not its place in the file. */
export function printedLabel(structure: Structure | undefined, page: number): string | undefined {
  const label = structure?.labels?.[page - 1]?.trim();
  return label && label !== String(page) ? label : undefined;
}

/** The printed label, with the place that the page indicator shows. */
export function numberOfPage(structure: Structure | undefined, page: number): string {
  const label = printedLabel(structure, page);
  return label ? `${label} (${page})` : String(page);
}

/** A printed label comes before a place in the file. Case counts only where two labels differ by it. */
export function pageNamed(typed: string, pageCount: number, labels: string[] = []): number | null {
  const plain = (text: string): string => fold(text).replace(/\s/g, '').replaceAll('ー', '-');
  const wanted = plain(typed);
  if (wanted === '') return null;
  const labelled =
    labels.indexOf(typed.trim()) + 1 || labels.findIndex((label) => plain(label) === wanted) + 1;
  const page = labelled || (/^\d+$/.test(wanted) ? Number(wanted) : 0);
  return page >= 1 && page <= pageCount ? page : null;
}
