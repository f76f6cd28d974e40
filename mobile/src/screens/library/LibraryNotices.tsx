import FolderX from 'lucide-react-native/icons/folder-x';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useLibrary } from '../../hooks/useLibrary';
import { useAppSelector } from '../../hooks/useStore';
import { selectFolderLost } from '../../store/librarySlice';
import { useChooseFolder } from './useChooseFolder';

/** What keeps listed files from being used, wherever they are listed. */
export function LibraryNotices(): ReactElement {
  const { t } = useTranslation();
  const library = useLibrary();
  const chooseFolder = useChooseFolder();
  const folderLost = useAppSelector(selectFolderLost);
  const parserMissing = useAppSelector((state) => state.library.parserMissing);
  return (
    <>
      {folderLost && (
        <Notice text={t('library.folder.lost')} icon={FolderX}>
          <Button label={t('library.folder.chooseAgain')} onPress={chooseFolder} />
        </Notice>
      )}
      {parserMissing && (
        <Notice text={t('library.parserMissing')} icon={Info}>
          <Button label={t('common.retry')} onPress={() => void library.refresh()} />
        </Notice>
      )}
    </>
  );
}
