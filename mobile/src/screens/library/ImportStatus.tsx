import FileDown from 'lucide-react-native/icons/file-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACE, useColors } from '../../theme';
import type { Importing } from './useImport';

export function ImportStatus({ importing }: { importing: Importing }): ReactElement | null {
  const { t } = useTranslation();
  const { progress, shortfall, dismiss } = importing;
  useAnnouncement(shortfall);

  if (progress) {
    const label = t('library.importing', { number: progress.done + 1, total: progress.total });
    return (
      <Card>
        <Text size="small">{label}</Text>
        <ProgressBar label={label} fraction={progress.done / (progress.total || 1)} />
      </Card>
    );
  }
  if (shortfall === null) return null;
  return (
    <Notice text={shortfall} icon={TriangleAlert}>
      <Button label={t('common.close')} icon={X} iconOnly look="plain" onPress={dismiss} />
    </Notice>
  );
}

/** Covers the screen while files are dragged over it. */
export function DropTarget(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      style={[styles.target, { backgroundColor: colors.accentWash, borderColor: colors.accent }]}
    >
      <EmptyState icon={FileDown} tone="accent" title={t('library.dropHere')} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    inset: SPACE.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
});
