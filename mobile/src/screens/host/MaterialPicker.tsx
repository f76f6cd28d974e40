import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { notify } from '../../components/notify';
import { RowList } from '../../components/RowList';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { isFit, stateOf, type LibraryFile } from '../../library/libraryFile';
import { selectCircumstances, selectLimits } from '../../store/librarySlice';
import { SPACE } from '../../theme';
import { FileRow } from '../library/FileRow';
import { ImportStatus } from '../library/ImportStatus';
import { LibraryNotices } from '../library/LibraryNotices';
import { LibraryPlaceholder } from '../library/LibraryPlaceholder';
import { SEARCHABLE_FROM, useFileSearch } from '../library/useFileSearch';
import type { Importing } from '../library/useImport';
import { ChoiceMark } from './ChoiceMark';
import type { RegistrationForm } from './registration';

interface Props {
  control: Control<RegistrationForm>;
  importing: Importing;
  /** The rest of the form, where there is room for one column only. */
  above?: ReactElement;
}

export function MaterialPicker({ control, importing, above }: Props): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'materials' });
  const circumstances = useAppSelector(selectCircumstances);
  const search = useFileSearch(SEARCHABLE_FROM);
  const chosen = field.value;
  const max = useAppSelector(selectLimits).files;

  const toggle = ({ id, name }: LibraryFile): void => {
    const others = chosen.filter((file) => file.id !== id);
    if (others.length < chosen.length) field.onChange(others);
    else if (chosen.length < max) field.onChange([...chosen, { id, name }]);
    else notify(t('host.problems.materialsMany', { max }), 'danger');
  };

  const renderOption = (item: LibraryFile): ReactElement => {
    const state = stateOf(item, circumstances);
    const place = 1 + chosen.findIndex(({ id }) => id === item.id);
    const disabled = place === 0 && !isFit(state);
    return (
      <FileRow
        testID="material-option"
        role="checkbox"
        aria-checked={place > 0}
        file={item}
        state={state}
        selected={place > 0}
        disabled={disabled}
        leading={<ChoiceMark place={place} disabled={disabled} />}
        onPress={() => toggle(item)}
      />
    );
  };

  return (
    <RowList
      fills
      items={search.files}
      renderRow={renderOption}
      header={
        <>
          {above}
          <View style={styles.heading}>
            <View style={styles.fill}>
              <Text size="heading">{t('host.materials')}</Text>
              <Text size="small" color="muted">
                {t('host.chosenCount', { chosen: chosen.length, max })}
              </Text>
            </View>
            <Button
              testID="register-import"
              label={t('library.import')}
              icon={Plus}
              onPress={importing.pick}
            />
          </View>
          <ImportStatus importing={importing} />
          <LibraryNotices />
          {search.field}
        </>
      }
      empty={<LibraryPlaceholder />}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
