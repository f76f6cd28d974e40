import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector } from '../../hooks/useStore';
import { useTextScale } from '../../platform/access/textScale';
import { SPACE, useColors } from '../../theme';
import { selectLooksAhead } from './paneSelectors';

const LABELLED_FROM = 700;

export function LookAheadButton(): ReactElement {
  const { t } = useTranslation();
  const { views } = useAttendance();
  const colors = useColors();
  const isOn = useAppSelector(selectLooksAhead);
  return (
    <Button
      look="plain"
      icon={Eye}
      iconOnly={useWindowDimensions().width / useTextScale() < LABELLED_FROM}
      label={t('clerk.lookAhead')}
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      onPress={() => (isOn ? views.follow() : views.browse())}
      style={[
        { paddingHorizontal: SPACE.sm },
        isOn && { backgroundColor: colors.accentWash, borderColor: colors.accent },
      ]}
    />
  );
}
