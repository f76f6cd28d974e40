import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors } from '../theme';
import { Card } from './Card';

const TITLE_WIDTHS = ['55%', '40%', '65%'] as const;

export function SkeletonRows(): ReactElement {
  const { t } = useTranslation();
  const shade = { backgroundColor: useColors().border };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.row}>
          <View style={[styles.icon, shade]} />
          <View style={styles.lines}>
            <View style={[styles.line, shade, { width }]} />
            <View style={[styles.line, shade]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { width: 40, height: 40, borderRadius: RADIUS.control },
  lines: { flex: 1, gap: SPACE.sm },
  line: { width: '25%', height: SPACE.md, borderRadius: RADIUS.pill },
});
