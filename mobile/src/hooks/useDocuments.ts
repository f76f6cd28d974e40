import {
  createContext,
  startTransition,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import type { FirstPageStep } from '../device/pdf/pdfEngine.types';
import type { Documents } from '../documents/Documents';
import type { PdfDocument } from '../documents/PdfDocument';

export const DocumentsContext = createContext<Documents | null>(null);

export function useDocuments(): Documents {
  const documents = use(DocumentsContext);
  if (!documents) throw new Error('useDocuments needs a DocumentsProvider');
  return documents;
}

/**
 * Turns true once a page that is on its way has got this far, in a render that gives way to others.
 * pdf.js passes each of its steps through this thread, and would wait for whatever is built here.
 */
export function useAfterFirstPage(step: FirstPageStep, isWanted = true): boolean {
  const documents = useDocuments();
  const [isDue, setIsDue] = useState(false);
  if (isDue && !isWanted) setIsDue(false);
  useEffect(() => {
    if (!isWanted) return;
    void documents.whenFirstPage(step).then(() => startTransition(() => setIsDue(true)));
  }, [documents, step, isWanted]);
  return isDue;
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
