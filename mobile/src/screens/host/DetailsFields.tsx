import { LIMITS } from '@paperless/shared';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/PasswordField';
import { Text } from '../../components/Text';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { SPACE, useColors } from '../../theme';
import type { RegistrationForm } from './registration';

interface Props {
  control: Control<RegistrationForm>;
}

interface FormFieldProps extends Props, TextFieldProps {
  name: 'title' | 'agenda' | 'password';
}

function FormField({ control, name, ...rest }: FormFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const Field = name === 'password' ? PasswordField : TextField;
  return (
    <Field
      testID={`register-${name}`}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function DetailsFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { field: access } = useController({ control, name: 'accessMode' });
  const chosen = { backgroundColor: colors.accentWash, borderColor: colors.accent };
  return (
    <View style={styles.fields}>
      <FormField control={control} name="title" label={t('host.title')} />
      <FormField
        control={control}
        name="agenda"
        label={t('host.agenda')}
        hint={t('host.agendaHint', { max: LIMITS.agendaItems })}
        multiline
      />
      <View style={styles.access}>
        <Text size="small" weight="medium">
          {t('host.access')}
        </Text>
        <View role="radiogroup" aria-label={t('host.access')} style={styles.modes}>
          {(['none', 'password'] as const).map((mode) => (
            <Button
              key={mode}
              role="radio"
              aria-checked={access.value === mode}
              label={t(`host.accessModes.${mode}`)}
              icon={access.value === mode ? CircleDot : Circle}
              style={[styles.mode, access.value === mode && chosen]}
              onPress={() => access.onChange(mode)}
            />
          ))}
        </View>
      </View>
      {access.value === 'password' && (
        <FormField
          control={control}
          name="password"
          label={t('host.password')}
          hint={t('host.passwordHint', {
            min: LIMITS.passwordMinChars,
            max: LIMITS.passwordMaxChars,
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.lg, paddingBottom: SPACE.lg },
  access: { gap: SPACE.xs },
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  mode: { flexGrow: 1, justifyContent: 'flex-start' },
});
