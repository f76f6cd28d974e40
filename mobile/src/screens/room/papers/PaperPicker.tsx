import type { Material } from '@paperless/shared';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Actions } from '../../../components/Actions';
import { Button } from '../../../components/Button';
import { RowList } from '../../../components/RowList';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useLibrary } from '../../../hooks/useLibrary';
import { useAppSelector } from '../../../hooks/useStore';
import { isFit, stateOf, type LibraryFile } from '../../../library/libraryFile';
import { selectCircumstances, selectFitFiles } from '../../../store/librarySlice';
import { FileRow } from '../../library/FileRow';
import { ImportOverlays, ImportStatus } from '../../library/ImportStatus';
import { LibraryNotices } from '../../library/LibraryNotices';
import { LibraryPlaceholder } from '../../library/LibraryPlaceholder';
import { SEARCHABLE_FROM, useFileSearch } from '../../library/useFileSearch';
import { useImport } from '../../library/useImport';
import { selectHosts } from '../roomSelectors';
import type { SheetProps } from '../sheets';
import { HandOutButton } from './HandOutButton';
import { WithholdSheet } from './WithholdSheet';

/** Chooses one file of the Library, as a new paper or as a new version of `replaced`. */
export function PaperPicker({
  replaced,
  onClose,
}: SheetProps & { replaced?: Material }): ReactElement {
  const { t } = useTranslation();
  const library = useLibrary();
  useEffect(() => library.watch(), [library]);
  const [chosenId, setChosenId] = useState('');
  const [importedId, setImportedId] = useState('');
  const importing = useImport(true, ({ id }) => {
    setImportedId(id);
    setChosenId(id);
  });
  const search = useFileSearch(SEARCHABLE_FROM);
  const circumstances = useAppSelector(selectCircumstances);
  const chosen = useAppSelector(selectFitFiles).get(chosenId);
  const hosts = useAppSelector(selectHosts);
  const withheldSoFar = useAppSelector(
    ({ room }) => room.meeting?.withholdings[replaced?.id ?? ''],
  );
  const [withheldFrom, setWithheldFrom] = useState(withheldSoFar);
  const [isWithholding, setIsWithholding] = useState(false);

  const renderOption = (file: LibraryFile): ReactElement => {
    const state = stateOf(file, circumstances);
    return (
      <FileRow
        testID="material-option"
        role="radio"
        aria-checked={file === chosen}
        file={file}
        state={state}
        icon={file === chosen ? CircleCheck : Circle}
        selected={file === chosen}
        disabled={!isFit(state)}
        onPress={() => setChosenId(file.id)}
      />
    );
  };
  // What was just imported comes first, so that it is in view.
  const options = [...search.files].sort(
    (one, other) => +(other.id === importedId) - +(one.id === importedId),
  );
  const count = withheldFrom?.length ?? 0;

  if (isWithholding) {
    return (
      <WithholdSheet
        title={t('papers.withholdFromWhom')}
        withheldFrom={withheldFrom ?? []}
        onSave={(deviceIds) => {
          setWithheldFrom(deviceIds);
          setIsWithholding(false);
        }}
        onClose={() => setIsWithholding(false)}
      />
    );
  }
  return (
    <>
      <Sheet
        title={replaced ? t('papers.replaceNamed', { name: replaced.name }) : t('papers.choose')}
        onClose={onClose}
        scrolls={false}
        footer={
          <>
            {hosts && (
              <Button
                icon={EyeOff}
                label={count > 0 ? t('papers.withheldCount', { count }) : t('papers.withhold')}
                onPress={() => setIsWithholding(true)}
              />
            )}
            <HandOutButton
              file={chosen}
              replaces={replaced?.id}
              withheldFrom={withheldFrom}
              onBegun={onClose}
            />
          </>
        }
      >
        <RowList
          items={options}
          renderRow={renderOption}
          header={
            <>
              {replaced && <Text color="muted">{t('papers.replaceHint')}</Text>}
              {!hosts && <Text color="muted">{t('papers.offerHint')}</Text>}
              <Actions>
                <Button
                  testID="library-import"
                  label={t('library.import')}
                  icon={Plus}
                  onPress={importing.pick}
                />
              </Actions>
              <ImportStatus importing={importing} />
              <LibraryNotices />
              {search.field}
              {options.length === 0 && <LibraryPlaceholder />}
            </>
          }
        />
      </Sheet>
      <ImportOverlays importing={importing} />
    </>
  );
}
