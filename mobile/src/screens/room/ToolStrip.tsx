import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Later } from '../../components/Later';
import { useColors } from '../../theme';
import { RailButton } from './RailButton';

/** The rail of an upright phone: one line under the page, which scrolls or opens out. */
export function ToolStrip({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { card, border } = useColors();
  const [isOpen, setOpen] = useState(false);
  return (
    <View
      role="toolbar"
      aria-label={t('room.tools')}
      style={[styles.strip, { backgroundColor: card, borderColor: border }]}
    >
      <Later>
        <ScrollView
          horizontal={!isOpen}
          showsHorizontalScrollIndicator={false}
          style={styles.tools}
          contentContainerStyle={isOpen && styles.opened}
        >
          {children}
        </ScrollView>
        <View style={[styles.more, { borderColor: border }]}>
          <RailButton
            label={t(isOpen ? 'viewer.fewerTools' : 'viewer.moreTools')}
            icon={isOpen ? ChevronDown : Ellipsis}
            aria-expanded={isOpen}
            onPress={() => setOpen(!isOpen)}
          />
        </View>
      </Later>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { maxHeight: '50%', minHeight: 57, flexDirection: 'row', borderTopWidth: 1 },
  tools: { flex: 1, margin: 2 },
  opened: { flexDirection: 'row', flexWrap: 'wrap' },
  more: { justifyContent: 'flex-end', padding: 2, borderStartWidth: 1 },
});
