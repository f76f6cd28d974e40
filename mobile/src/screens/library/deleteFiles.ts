import { notify } from '../../components/notify';
import { i18n } from '../../i18n';
import type { Library } from '../../library/Library';
import type { LibraryFile } from '../../library/libraryFile';
import { listNames } from './fileText';

/** Names what it deleted, and offers Undo for imported copies. */
export function deleteFiles(library: Library, files: LibraryFile[]): void {
  const name = listNames(files.map((file) => file.name));
  const restore = (): void => {
    Promise.all(files.map((file) => library.restore(file))).catch(() =>
      notify(i18n.t('library.notRestored', { name }), 'danger'),
    );
  };
  const canUndo = files.every(({ origin }) => origin === 'imported');
  const undo = canUndo ? { label: i18n.t('common.undo'), onPress: restore } : undefined;
  Promise.all(files.map((file) => library.remove(file))).then(
    () => notify(i18n.t('library.deleted', { name }), 'success', undo),
    () => notify(i18n.t('library.notDeleted', { name }), 'danger'),
  );
}
