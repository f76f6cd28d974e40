import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../platform/access/textScale';
import { SPACE } from '../theme';
import { Text } from './Text';

/** As in "3. Budget", "4a) Roads" or "TOP 5: Parks". */
const OWN_NUMBER = /^(\S+ )?\(?\d{1,2}[a-z]?[.):、]/;

/** Numbers the items, unless the organiser has: a second set of numbers could disagree. */
export function AgendaList({ items }: { items: readonly string[] }): ReactElement {
  const isNumbered = items.some((item) => OWN_NUMBER.test(item.normalize('NFKC')));
  const minWidth = SPACE.xl * useTextScale();
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          {!isNumbered && (
            <Text color="muted" style={[styles.number, { minWidth }]}>
              {`${index + 1}.`}
            </Text>
          )}
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  item: { flexDirection: 'row', gap: SPACE.xs },
  number: { fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
});
