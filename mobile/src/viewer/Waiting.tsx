import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { SPACE, useColors } from '../theme';

/** Most pages come sooner than this, and a sign for them would only flicker. */
const PATIENCE_MS = 400;

/** Lies over a page whose picture is still being made. */
export function Waiting(): ReactElement | null {
  const { t } = useTranslation();
  const { accent } = useColors();
  const [isLate, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isLate) return null;
  return (
    <View style={styles.cover}>
      <View accessible role="progressbar" aria-label={t('viewer.drawing')}>
        <Card style={styles.sign}>
          <ActivityIndicator aria-hidden role="none" color={accent} />
          <Text>{t('viewer.drawing')}</Text>
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    pointerEvents: 'none',
  },
  sign: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
