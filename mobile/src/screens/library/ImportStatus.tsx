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
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACE, useColors } from '../../theme';
import { describeDate, describeFile } from './fileText';
import type { Importing } from './useImport';

export function ImportStatus({ importing }: { importing: Importing }): ReactElement | null {
  const { t } = useTranslation();
  const { progress, shortfall, dismiss } = importing;
  useAnnouncement(shortfall);

  if (progress) {
    const label = t('library.importing', {
      number: Math.min(Math.floor(progress.done) + 1, progress.total),
      total: progress.total,
    });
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
function DropTarget(): ReactElement {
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

function NamesakeQuestion({ namesake, answer }: NonNullable<Importing['question']>): ReactElement {
  const { t } = useTranslation();
  const cancel = (): void => answer('cancel');
  return (
    <Sheet
      kind="dialog"
      title={t('library.namesake.title', { name: namesake.name.normalize() })}
      onClose={cancel}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={cancel} />
          <Button label={t('library.namesake.keepBoth')} onPress={() => answer('keepBoth')} />
          <Button
            label={t('library.namesake.replace')}
            look={namesake.origin === 'shared' ? 'danger' : 'primary'}
            onPress={() => answer('replace')}
          />
        </>
      }
    >
      <Text color="muted">
        {t(`library.namesake.${namesake.origin}`, {
          facts: `${describeFile(namesake)} · ${describeDate(namesake)}`,
        })}
      </Text>
    </Sheet>
  );
}

/** Belongs in the `overlays` of the screen that imports. */
export function ImportOverlays({ importing }: { importing: Importing }): ReactElement {
  const { hovering, question } = importing;
  return (
    <>
      {question && <NamesakeQuestion key={question.namesake.id} {...question} />}
      {hovering && <DropTarget />}
    </>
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
