import type { Tally } from '@paperless/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { SPACE } from '../../theme';

const LINES = [
  ['for', 'success'],
  ['against', 'danger'],
  ['abstain', 'accent'],
  ['notVoted', 'muted'],
] as const;

export function TallyBars({ tally }: { tally: Tally }): ReactElement {
  const { t } = useTranslation();
  const total = LINES.reduce((sum, [name]) => sum + tally[name], 0);
  return (
    <View style={styles.lines}>
      {LINES.map(([name, color]) => (
        <View key={name} style={styles.line}>
          <View style={styles.figures}>
            <Text size="small">{t(`tools.vote.${name}`)}</Text>
            <Text size="small" weight="semibold" testID={`tally-${name}`}>
              {tally[name]}
            </Text>
          </View>
          <ProgressBar
            label={t(`tools.vote.${name}`)}
            fraction={tally[name] / total}
            color={color}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.sm },
  line: { gap: SPACE.xs },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
});
