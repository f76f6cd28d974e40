import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { notify } from '../../components/notify';
import { useWatchedLibrary } from '../../hooks/useLibrary';
import { useAppSelector } from '../../hooks/useStore';
import { selectListedFiles } from '../../store/librarySlice';
import type { Summary } from '../../store/summariesSlice';
import { useTakeUp } from '../host/useTakeUp';

/** Starts a new form from a past meeting, with those of its papers that the Library has by name. */
export function UseAgainButton({ summary }: { summary: Summary }): ReactElement {
  const { t } = useTranslation();
  const takeUp = useTakeUp();
  useWatchedLibrary();
  const files = useAppSelector(selectListedFiles);
  const isListing = useAppSelector(({ library }) => library.phase === 'loading');

  function start(): void {
    const { title, agenda = [], agendaLinks = [], locked } = summary;
    const papers = (summary.papers ?? [])
      .filter(({ fate }) => fate === undefined)
      .map((paper) => ({
        ...paper,
        file: files.findLast(({ name }) => name.normalize().trim() === paper.name),
      }));
    const missing = papers.filter(({ file }) => !file).map(({ name }) => name);
    if (missing.length > 0) notify(t('clerk.again.missing', { names: missing.join(', ') }));
    takeUp({
      title,
      agenda: agenda.join('\n'),
      accessMode: locked ? 'password' : 'none',
      materials: papers.flatMap(({ file }) => (file ? { id: file.id, name: file.name } : [])),
      links: agendaLinks.map((link) => {
        const file = papers.find(({ id }) => id === link?.materialId)?.file;
        return link && file ? { fileId: file.id, page: link.page } : null;
      }),
    });
  }
  return (
    <Button label={t('clerk.again.action')} icon={RotateCcw} busy={isListing} onPress={start} />
  );
}
