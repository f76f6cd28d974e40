import { LIMITS } from '@paperless/shared';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { PasswordField } from '../../components/PasswordField';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { SPACE } from '../../theme';
import { YourNameField } from '../home/YourNameField';
import { relink } from './agendaLinks';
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

export function DetailsFields({
  control,
  onLinkPapers,
}: Props & { onLinkPapers: () => void }): ReactElement {
  const { t } = useTranslation();
  const { field: access } = useController({ control, name: 'accessMode' });
  const { field: agenda } = useController({ control, name: 'agenda' });
  const { field: links } = useController({ control, name: 'links' });
  return (
    <View style={styles.fields}>
      <FormField
        control={control}
        name="title"
        label={t('host.title')}
        hint={t('common.seal.readable')}
      />
      <FormField
        control={control}
        name="agenda"
        label={t('host.agenda')}
        hint={t('host.agendaHint', { max: LIMITS.agendaItems })}
        multiline
        onChangeText={(text) => {
          links.onChange(relink(links.value, agenda.value, text));
          agenda.onChange(text);
        }}
      />
      <Button
        icon={Link}
        label={t('clerk.links.title')}
        style={styles.links}
        onPress={onLinkPapers}
      />
      <YourNameField testID="register-name" hint={t('door.hostNameHint')} />
      <Choices
        label={t('host.access')}
        options={['none', 'password'] as const}
        labelOf={(mode) => t(`host.accessModes.${mode}`)}
        value={access.value}
        onChange={access.onChange}
      />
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
  links: { alignSelf: 'flex-start' },
  fields: { gap: SPACE.lg, paddingBottom: SPACE.lg },
});
