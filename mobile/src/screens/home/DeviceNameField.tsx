import { LIMITS, tidyText } from '@paperless/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deviceRenamed, isDeviceName } from '../../store/deviceSlice';

interface Props extends Partial<TextFieldProps> {
  /** The stored name is only the placeholder. */
  startsEmpty?: boolean;
}

/**
 * Saves as it is typed, so that a tap on a meeting never loses a correction. While the field holds
 * no name, the one from before the edit counts.
 */
export function DeviceNameField({ startsEmpty, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = useAppSelector(({ device }) => device.name);
  const [edit, setEdit] = useState<{ typed: string; before: string }>();
  const invalid = edit !== undefined && !isDeviceName(edit.typed);
  return (
    <TextField
      testID="device-name"
      label={t('home.name.label')}
      hint={t('home.name.hint')}
      error={invalid ? t('home.name.invalid', { max: LIMITS.deviceNameChars, name }) : undefined}
      value={edit?.typed ?? (startsEmpty ? '' : name)}
      placeholder={startsEmpty ? name : undefined}
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={(text) => {
        const before = edit?.before ?? name;
        setEdit({ typed: text, before });
        dispatch(deviceRenamed(isDeviceName(text) ? tidyText(text) : before));
      }}
      onBlur={() => !invalid && setEdit(undefined)}
      {...props}
    />
  );
}
