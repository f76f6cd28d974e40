import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import type { PdfDocument } from '../../../documents/PdfDocument';
import { patternFor } from '../../../documents/search';
import { rectsOf } from '../../../documents/textPlaces';
import { useDocuments } from '../../../hooks/useDocuments';
import { useAttendance } from '../../../hooks/useMeetings';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import { findChanged, type Hit } from '../../../store/findSlice';
import type { ViewerDocument } from '../../../viewer/types';
import { selectDocuments } from '../roomSelectors';

/** A word that is found more often than this needs a second word, not a longer list. */
const MOST_RESULTS = 5_000;

export interface Paper extends ViewerDocument {
  /** Absent until the file has arrived. */
  pdf?: PdfDocument;
}

export interface Result {
  hit: Hit;
  name: string;
  pdf: PdfDocument;
}

export interface Search {
  pattern: RegExp | null;
  results: Result[];
  total: number;
  /** Shows a result. A step from one to the next is no new jump to go back from. */
  pick: (result: Result, isStep?: boolean) => void;
}

/** The meeting's PDFs, which are all read from now on. The list is new whenever more is known. */
export function usePapers(): Paper[] {
  const documents = useDocuments();
  const materials = useAppSelector(selectDocuments);
  const papers = useMemo(
    () =>
      materials
        .filter(({ kind }) => kind === 'pdf')
        .map((material) => ({ ...material, pdf: documents.get(material.uri) })),
    [documents, materials],
  );
  useEffect(() => {
    // One at a time, since on a tablet each takes a web view.
    void papers.reduce((before, { pdf }) => before.then(() => pdf?.read()), Promise.resolve());
  }, [papers]);
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = papers.map(({ pdf }) => pdf?.subscribe(listener));
      return () => stops.forEach((stop) => stop?.());
    },
    [papers],
  );
  const progress = useSyncExternalStore(subscribe, () =>
    papers.map(({ pdf }) => `${pdf?.pagesRead} ${pdf?.failure}`).join(),
  );
  return useMemo(() => (progress ? [...papers] : papers), [papers, progress]);
}

export function useSearch(papers: Paper[], query: string): Search {
  const { views } = useAttendance();
  const store = useAppStore();
  const pattern = useMemo(() => patternFor(query), [query]);
  const found = useMemo(() => {
    const results: Result[] = [];
    let total = 0;
    for (const { id: materialId, name, uri, pdf } of papers) {
      if (!pattern || !pdf || !uri) continue;
      for (const { page, count } of pdf.countHits(pattern)) {
        total += count;
        for (let index = 0; index < count && results.length < MOST_RESULTS; index += 1)
          results.push({ hit: { materialId, uri, page, index }, name, pdf });
      }
    }
    return { results, total };
  }, [papers, pattern]);

  const pick = ({ hit, pdf }: Result, isStep?: boolean): void => {
    const { materialId, page, index } = hit;
    const content = pdf.contentOf(page);
    const span = pattern && pdf.findHits(page, pattern)[index];
    const rect = content && span ? rectsOf(content, span)[0] : undefined;
    store.dispatch(findChanged({ hit }));
    views.jump({ materialId, page, rect, isStep });
  };
  return { pattern, ...found, pick };
}

export function hitKey({ uri, page, index }: Hit): string {
  return `${uri} ${page} ${index}`;
}
