import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { numbered } from '../i18n/agenda';
import { SPACE } from '../theme';
import { Text } from './Text';

interface Props {
  items: readonly string[];
  /** By item: a line that goes under it. */
  details?: (string | undefined)[];
}

export function AgendaList({ items, details = [] }: Props): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {numbered(items).map((item, index) => (
        <View key={index} role="listitem">
          <Text>{item}</Text>
          {details[index] !== undefined && (
            <Text size="small" color="muted">
              {details[index]}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
