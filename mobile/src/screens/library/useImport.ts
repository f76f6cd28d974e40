import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { notify } from '../../components/notify';
import { useLibrary } from '../../hooks/useLibrary';
import { i18n } from '../../i18n';
import type { ImportReport } from '../../library/importer';
import { noGaps, walk, type Gaps } from '../../library/walk';
import { listenForDrops } from '../../platform/files/fileDrop';
import { pickFiles } from '../../platform/files/filePicker';
import type { FolderEntry, OfferedFile, ReadableEntry } from '../../device/files/libraryPorts';
import { describeGaps, listNames } from './fileText';

export interface Importing {
  pick: () => void;
  /** Files are being dragged over the page. */
  hovering: boolean;
  progress: { done: number; total: number } | null;
  /** The summary of an import that left something out. It stays until it is dismissed. */
  shortfall: string | null;
  dismiss: () => void;
}

const SHORTFALLS = ['unsupported', 'unreadable', 'notSaved'] as const;

function summarise(report: ImportReport, gaps: Gaps): { text: string; complete: boolean } {
  const counts = (['added', 'alreadyThere'] as const)
    .filter((outcome) => report[outcome].length > 0)
    .map((outcome) => i18n.t(`library.report.${outcome}`, { count: report[outcome].length }));
  const problems = SHORTFALLS.filter((outcome) => report[outcome].length > 0)
    .map((outcome) => i18n.t(`library.report.${outcome}`, { names: listNames(report[outcome]) }))
    .concat(describeGaps(gaps));
  return {
    text: [...counts, ...problems].join(' ') || i18n.t('library.report.nothing'),
    complete: problems.length === 0,
  };
}

/** Imports what is picked, and what is dropped on the calling screen while it is in view. */
export function useImport(): Importing {
  const library = useLibrary();
  const [hovering, setHovering] = useState(false);
  const [progress, setProgress] = useState<Importing['progress']>(null);
  const [shortfall, setShortfall] = useState<string | null>(null);

  const run = useCallback(
    async (files: OfferedFile[], gaps: Gaps): Promise<void> => {
      const total = files.length;
      setShortfall(null);
      setProgress({ done: 0, total });
      const report = await library
        .import(files, (done) => setProgress({ done, total }))
        .finally(() => setProgress(null));
      const { text, complete } = summarise(report, gaps);
      if (complete) notify(text, report.added.length > 0 ? 'success' : 'accent');
      else setShortfall(text);
    },
    [library],
  );

  useFocusEffect(
    useCallback(() => {
      const importDropped = async (dropped: FolderEntry<ReadableEntry>): Promise<void> => {
        const { sightings, gaps } = await walk(dropped);
        const files = sightings.map(({ entry, ...file }) => ({
          ...file,
          read: () => entry.read(),
        }));
        await run(files, gaps);
      };
      return listenForDrops({ onHover: setHovering, onDrop: (all) => void importDropped(all) });
    }, [run]),
  );

  const importPicked = async (): Promise<void> => {
    // A picker that is denied, or already open, throws.
    const files = await pickFiles().catch(() => []);
    if (files.length > 0) await run(files, noGaps());
  };

  return {
    pick: () => void importPicked(),
    hovering,
    progress,
    shortfall,
    dismiss: () => setShortfall(null),
  };
}
