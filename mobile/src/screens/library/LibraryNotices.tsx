import FolderX from 'lucide-react-native/icons/folder-x';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Actions } from '../../components/Actions';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { notify } from '../../components/notify';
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
  const inspectorMissing = useAppSelector((state) => state.library.inspectorMissing);
  const forgetFolder = (): void => {
    library.forgetFolder().catch(() => notify(t('library.failedHint'), 'danger'));
  };
  return (
    <>
      {folderLost && (
        <Notice text={t('library.folder.lost')} icon={FolderX}>
          <Actions>
            {library.folderOffer === 'choosable' && (
              <Button label={t('library.folder.forget')} look="plain" onPress={forgetFolder} />
            )}
            <Button label={t('library.folder.chooseAgain')} onPress={chooseFolder} />
          </Actions>
        </Notice>
      )}
      {inspectorMissing && (
        <Notice text={t('library.inspectorMissing')} icon={Info}>
          <Button label={t('common.retry')} onPress={() => void library.refresh()} />
        </Notice>
      )}
    </>
  );
}
