import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { useLibrary } from '../../hooks/useLibrary';
import type { LibraryFile } from '../../library/libraryFile';
import { deleteFiles } from './deleteFiles';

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
      setAsked(null);
      deleteFiles(library, [file]);
    },
    [library],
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
