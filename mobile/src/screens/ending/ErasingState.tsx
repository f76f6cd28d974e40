import Eraser from 'lucide-react-native/icons/eraser';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../theme';

export function ErasingState({ failed }: { failed: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  useAnnouncement(failed && t('ending.failed.title'));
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
