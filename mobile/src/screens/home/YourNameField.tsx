import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextFieldProps } from '../../components/TextField';
import { useAppSelector } from '../../hooks/useStore';
import { defaultDeviceName } from '../../i18n/defaultDeviceName';
import type { AppState } from '../../store';
import { DeviceNameField } from './DeviceNameField';

export const selectIsUnnamed = ({ device }: AppState): boolean =>
  device.name === defaultDeviceName(device.id);

/** Asks for a person's name, so "Tablet 3F2A" is only its placeholder. */
export function YourNameField(props: Partial<TextFieldProps>): ReactElement {
  const { t } = useTranslation();
  const isUnnamed = useAppSelector(selectIsUnnamed);
  return <DeviceNameField label={t('door.yourName')} startsEmpty={isUnnamed} {...props} />;
}
