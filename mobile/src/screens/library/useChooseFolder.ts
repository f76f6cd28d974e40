import { notify } from '../../components/notify';
import { useLibrary } from '../../hooks/useLibrary';
import { i18n } from '../../i18n';

export function useChooseFolder(): () => void {
  const library = useLibrary();
  return () => {
    library.chooseFolder().then(
      (outcome) => {
        if (outcome === 'unsuitable') notify(i18n.t('library.folder.unsuitable'), 'danger');
      },
      () => notify(i18n.t('library.folder.notSaved'), 'danger'),
    );
  };
}
