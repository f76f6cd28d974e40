import { yupResolver } from '@hookform/resolvers/yup';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { notify } from '../../components/notify';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useWatchedLibrary } from '../../hooks/useLibrary';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { useTextScale } from '../../platform/access/textScale';
import { selectFitFiles, selectLimits } from '../../store/librarySlice';
import { SPACE } from '../../theme';
import { ImportOverlays } from '../library/ImportStatus';
import { useImport } from '../library/useImport';
import { AgendaLinksSheet } from './AgendaLinksSheet';
import { DetailsFields } from './DetailsFields';
import { EMPTY_FORM, forgetForm, keepForm, keptForm } from './keptForm';
import { MaterialOrder } from './MaterialOrder';
import { MaterialPicker } from './MaterialPicker';
import { savePrepared } from './preparedMeetings';
import { registrationSchema, toRegistration } from './registration';

const TWO_COLUMNS_FROM = 900;

export function RegisterScreen({ navigation }: ScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation();
  useWatchedLibrary();
  const importing = useImport(useIsFocused());
  const fitFiles = useAppSelector(selectFitFiles);
  const maxFiles = useAppSelector(selectLimits).files;
  const [opening] = useState(keptForm);
  const { control, handleSubmit, formState, subscribe, getValues, reset } = useForm({
    defaultValues: opening,
    resolver: yupResolver(registrationSchema),
    context: { fitFiles, maxFiles },
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => keepForm(values) }),
    [subscribe],
  );
  const [isLinking, setLinking] = useState(false);
  const twoColumns = useWindowDimensions().width / useTextScale() >= TWO_COLUMNS_FROM;

  const review = handleSubmit((form) => {
    Keyboard.dismiss();
    navigation.navigate('Confirm', toRegistration(form, fitFiles));
  });
  const clear = (): void => {
    const cleared = getValues();
    reset(EMPTY_FORM);
    notify(t('host.cleared'), 'accent', { label: t('common.undo'), onPress: () => reset(cleared) });
  };
  const saveForLater = (): void => {
    const form = getValues();
    const saved = form.accessMode === 'password' ? 'savedWithoutPassword' : 'saved';
    savePrepared(form).then(
      () => {
        forgetForm();
        navigation.popToTop();
        notify(t(`clerk.prepared.${saved}`), 'success');
      },
      () => notify(t('clerk.prepared.failed'), 'danger'),
    );
  };
  const details = <DetailsFields control={control} onLinkPapers={() => setLinking(true)} />;

  return (
    <Screen
      title={t('host.register')}
      onBack={() => navigation.goBack()}
      headerActions={<Button look="quiet" label={t('host.clear')} onPress={clear} />}
      width={twoColumns ? 'wide' : 'column'}
      scrolls={false}
      footer={
        <>
          {/* Here, because the list that it concerns may be scrolled out of view. */}
          <Text size="small" color="danger" role="alert" style={styles.fill}>
            {formState.errors.materials?.message}
          </Text>
          <Button label={t('clerk.prepared.save')} onPress={saveForLater} />
          <Button label={t('host.review')} look="primary" onPress={() => void review()} />
        </>
      }
      overlays={
        <>
          {isLinking && <AgendaLinksSheet control={control} onClose={() => setLinking(false)} />}
          <ImportOverlays importing={importing} />
        </>
      }
    >
      <View style={styles.columns}>
        {twoColumns && (
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.fill}>
            {details}
          </ScrollView>
        )}
        <View style={styles.fill}>
          <MaterialPicker
            control={control}
            importing={importing}
            above={twoColumns ? undefined : details}
          />
          {/* Under the list, where it stays in view and moves no row as it grows. */}
          <MaterialOrder control={control} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row', gap: SPACE.xxl },
});
