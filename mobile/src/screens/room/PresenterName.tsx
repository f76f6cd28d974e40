import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectPresents } from '../../store/selectors';
import { selectNameOf } from './roomSelectors';

export function PresenterName(): ReactElement | null {
  const { t } = useTranslation();
  const name = useAppSelector((state) => selectNameOf(state, state.room.presenterDeviceId));
  const presents = useAppSelector(selectPresents);
  if (name === '') return null;
  return (
    <Text testID="presenter-name" size="caption" color="muted" numberOfLines={1}>
      {presents ? t('door.youPresent') : t('door.presenter', { name })}
    </Text>
  );
}
