import { useEffect, useState } from 'react';
import { notify } from '../../components/notify';
import type { FolderEntry, OfferedFile, ReadableEntry } from '../../device/files/libraryPorts';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useLibrary } from '../../hooks/useLibrary';
import { i18n } from '../../i18n';
import type { ImportOutcome, ImportResult, NamesakeChoice } from '../../library/importer';
import { isFit, type LibraryFile } from '../../library/libraryFile';
import { noGaps, walk, type Gaps } from '../../library/walk';
import { listenForDrops } from '../../platform/files/fileDrop';
import { pickFiles } from '../../platform/files/filePicker';
import { describeGaps, listNames } from './fileText';

export interface Importing {
  pick: () => void;
  /** Files are being dragged over the page. */
  hovering: boolean;
  progress: { done: number; total: number } | null;
  /** The import waits until this is answered. */
  question: { namesake: LibraryFile; answer: (choice: NamesakeChoice) => void } | null;
  /** The summary of an import that left something out. It stays until it is dismissed. */
  shortfall: string | null;
  dismiss: () => void;
}

const SUCCESSES = ['added', 'replaced', 'alreadyThere'] as const;
const SHORTFALLS = ['unsupported', 'unreadable', 'notSaved'] as const;

function hasFlaw({ file }: ImportResult): boolean {
  return !!file && !isFit(file.verdict) && !['unchecked', 'overLimit'].includes(file.verdict);
}

function summarise(results: ImportResult[], gaps: Gaps): { lines: string[]; isComplete: boolean } {
  const namesOf = (wanted: ImportOutcome): string[] =>
    results.filter(({ outcome }) => outcome === wanted).map(({ name }) => name);
  const counts = SUCCESSES.map((outcome) => [outcome, namesOf(outcome).length] as const)
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => i18n.t(`library.report.${outcome}`, { count }));
  const problems = [
    ...SHORTFALLS.map((outcome) => [outcome, namesOf(outcome)] as const),
    ['flawed', results.filter(hasFlaw).map(({ name }) => name)] as const,
  ]
    .filter(([, names]) => names.length > 0)
    .map(([problem, names]) => i18n.t(`library.report.${problem}`, { names: listNames(names) }))
    .concat(describeGaps(gaps));
  return { lines: [...counts, ...problems], isComplete: problems.length === 0 };
}

/** Imports what is picked, and what is dropped on the page while `takesDrops` holds. */
export function useImport(
  takesDrops: boolean,
  onImported?: (file: LibraryFile) => void,
): Importing {
  const library = useLibrary();
  const [hovering, setHovering] = useState(false);
  const [progress, setProgress] = useState<Importing['progress']>(null);
  const [question, setQuestion] = useState<Importing['question']>(null);
  const [shortfall, setShortfall] = useState<string | null>(null);
  // An import that waited for a screen which is gone would hold up every later one.
  const [isGone] = useState(() => new AbortController());
  useEffect(() => () => isGone.abort(), [isGone]);

  const chooseFor = (namesake: LibraryFile): Promise<NamesakeChoice> =>
    new Promise<NamesakeChoice>((answer) => {
      if (isGone.signal.aborted) return answer('keepBoth');
      isGone.signal.addEventListener('abort', () => answer('cancel'));
      setQuestion({ namesake, answer });
    }).finally(() => setQuestion(null));

  const importAll = async (files: OfferedFile[], gaps: Gaps): Promise<void> => {
    const onProgress = (done: number): void => setProgress({ done, total: files.length });
    setShortfall(null);
    onProgress(0);
    const results = await library
      .import(files, { onProgress, chooseFor })
      .finally(() => setProgress(null));
    const { lines, isComplete } = summarise(results, gaps);
    if (!isComplete) setShortfall(lines.join(' '));
    else if (lines.length > 0) notify(lines.join(' '), 'success');
    else if (results.length === 0) notify(i18n.t('library.report.nothing'));
    const last = results.findLast(({ file }) => file)?.file;
    if (last) onImported?.(last);
  };
  const run = useLatestCallback((files: OfferedFile[], gaps: Gaps) => void importAll(files, gaps));

  useEffect(() => {
    if (!takesDrops) return;
    const importDropped = async (dropped: FolderEntry<ReadableEntry>): Promise<void> => {
      const { sightings, gaps } = await walk(dropped);
      const files = sightings.map(({ entry, ...file }) => ({
        ...file,
        open: async () => ({ bytes: file.bytes, read: entry.read }),
      }));
      run(files, gaps);
    };
    return listenForDrops({ onHover: setHovering, onDrop: (all) => void importDropped(all) });
  }, [takesDrops, run]);

  const importPicked = async (): Promise<void> => {
    // A picker that is denied, or already open, throws.
    const files = await pickFiles().catch(() => []);
    if (files.length > 0) run(files, noGaps());
  };

  return {
    pick: () => void importPicked(),
    hovering,
    progress,
    question,
    shortfall,
    dismiss: () => setShortfall(null),
  };
}
