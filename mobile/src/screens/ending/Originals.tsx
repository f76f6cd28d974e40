import Files from 'lucide-react-native/icons/files';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { notify } from '../../components/notify';
import { useLibrary } from '../../hooks/useLibrary';
import { useAppSelector } from '../../hooks/useStore';
import { selectImportedOriginals } from '../../store/handedOutSlice';
import { listNames } from '../library/fileText';

/** Offers to delete the imported copies that went into a meeting. */
export function Originals({ meetingId }: { meetingId: string }): ReactElement | null {
  const { t } = useTranslation();
  const library = useLibrary();
  // After a reload the Library has not been opened yet.
  useEffect(() => void library.scan(), [library]);
  const files = useAppSelector((state) => selectImportedOriginals(state, meetingId), shallowEqual);
  if (files.length === 0) return null;

  const names = listNames(files.map(({ name }) => name));
  // Without Undo, whose bytes would stay if the tab were closed next.
  const erase = (): void => {
    library.erase(files).then(
      () => notify(t('papers.originals.deleted', { names }), 'success'),
      () => notify(t('library.notDeleted', { name: names }), 'danger'),
    );
  };
  return (
    <Notice tone="neutral" icon={Files} text={t('papers.originals.stillThere', { names })}>
      <Button label={t('papers.originals.delete')} onPress={erase} />
    </Notice>
  );
}
