import Eraser from 'lucide-react-native/icons/eraser';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { announce } from '../../platform/announce';
import { useColors } from '../../theme';

export function ErasingState({ failed }: { failed: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  useEffect(() => {
    if (failed) announce(t('ending.failed.title'));
  }, [failed, t]);
  return (
    <EmptyState
      icon={failed ? TriangleAlert : Eraser}
      tone={failed ? 'danger' : 'neutral'}
      title={t(failed ? 'ending.failed.title' : 'ending.erasing')}
      hint={failed ? t('ending.failed.hint') : undefined}
    >
      <ActivityIndicator aria-label={t('ending.erasing')} color={colors.muted} />
    </EmptyState>
  );
}
