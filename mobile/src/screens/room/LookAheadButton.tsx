import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector } from '../../hooks/useStore';
import { selectLooksAhead } from './paneSelectors';
import { RailButton } from './RailButton';

export function LookAheadButton(): ReactElement {
  const { t } = useTranslation();
  const { views } = useAttendance();
  const isOn = useAppSelector(selectLooksAhead);
  return (
    <RailButton
      label={t('clerk.lookAhead')}
      icon={Eye}
      on={isOn}
      onPress={() => (isOn ? views.follow() : views.browse())}
    />
  );
}
