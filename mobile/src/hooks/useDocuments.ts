import { createContext, use, useSyncExternalStore } from 'react';
import type { Documents } from '../documents/Documents';
import type { PdfDocument } from '../documents/PdfDocument';

export const DocumentsContext = createContext<Documents | null>(null);

export function useDocuments(): Documents {
  const documents = use(DocumentsContext);
  if (!documents) throw new Error('useDocuments needs a DocumentsProvider');
  return documents;
}

/** The open PDF at this address, for as long as it is open. */
export function usePdf(uri: string | undefined): PdfDocument | undefined {
  const documents = useDocuments();
  return useSyncExternalStore(documents.subscribe, () => documents.get(uri));
}

const NEVER_CHANGES = (): (() => void) => () => undefined;

/** Something of a PDF that changes as it is read. `pick` has to return what it holds, not a copy. */
export function useReading<Value>(
  pdf: PdfDocument | undefined,
  pick: (pdf: PdfDocument) => Value,
): Value | undefined {
  return useSyncExternalStore(pdf?.subscribe ?? NEVER_CHANGES, () => pdf && pick(pdf));
}
