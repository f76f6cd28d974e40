import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Actions } from '../../components/Actions';
import { Card } from '../../components/Card';
import { Emblem } from '../../components/Emblem';
import { Text } from '../../components/Text';
import type { Exit } from '../../store/selectors';
import { ICON, SPACE, useColors } from '../../theme';
import { exitTitle } from './exitText';

const ERASED_KINDS = ['files', 'notes', 'shared'] as const;

/** Tells a participant why the meeting is over and what went with it. */
export function ErasedReport({
  exit,
  children,
}: {
  exit: Exit;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.area}>
      <View style={styles.heading}>
        <Emblem icon={ShieldCheck} tone="success" />
        <Text size="title" centered>
          {exitTitle(exit)}
        </Text>
        {exit.cause !== 'expired' && (
          <Text color="muted" centered>
            {t(`ending.cause.${exit.cause}`)}
          </Text>
        )}
      </View>
      <Card>
        <Text weight="semibold">{t('ending.erased')}</Text>
        {ERASED_KINDS.map((kind) => (
          <View key={kind} style={styles.line}>
            <Check size={ICON.regular} color={colors.success} />
            <Text style={styles.label}>{t(`ending.kinds.${kind}`)}</Text>
          </View>
        ))}
      </Card>
      <Actions centered>{children}</Actions>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xl },
  heading: { alignItems: 'center', gap: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  label: { flex: 1 },
});
