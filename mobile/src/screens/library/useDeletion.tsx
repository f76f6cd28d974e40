import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { notify } from '../../components/notify';
import { useLibrary } from '../../hooks/useLibrary';
import type { LibraryFile } from '../../library/libraryFile';

interface Deletion {
  request: (file: LibraryFile) => void;
  dialog: ReactElement | null;
}

/** An import is a copy: it goes at once, with Undo. A file in the shared folder is the user's own. */
export function useDeletion(): Deletion {
  const { t } = useTranslation();
  const library = useLibrary();
  const [asked, setAsked] = useState<LibraryFile | null>(null);

  const remove = useCallback(
    (file: LibraryFile) => {
      const name = file.name.normalize();
      const isCopy = file.origin === 'imported';
      const restore = (): void => {
        library.restore(file).catch(() => notify(t('library.notRestored', { name }), 'danger'));
      };
      const undo = isCopy ? { label: t('common.undo'), onPress: restore } : undefined;
      setAsked(null);
      (isCopy ? library.remove(file) : library.erase([file])).then(
        () => notify(t('library.deleted', { name }), 'success', undo),
        () => notify(t('library.notDeleted', { name }), 'danger'),
      );
    },
    [library, t],
  );
  const request = useCallback(
    (file: LibraryFile) => (file.origin === 'shared' ? setAsked(file) : remove(file)),
    [remove],
  );

  const dialog = asked && (
    <Dialog
      title={t('library.deleteTitle')}
      message={t('library.deleteMessage', { name: asked.name.normalize() })}
      confirm={{ label: t('common.delete'), look: 'danger', onPress: () => remove(asked) }}
      onCancel={() => setAsked(null)}
    />
  );
  return { request, dialog };
}
