import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Presentation from 'lucide-react-native/icons/presentation';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../hooks/useStore';
import { ICON, RADIUS, SPACE, TARGET, useColors } from '../../theme';
import { selectDocuments } from './roomSelectors';

const ICONS = { pdf: FileText, mp4: Film, whiteboard: Presentation };

interface Props {
  label: string;
  selectedId: string;
  onSelect: (materialId: string) => void;
}

/** Long names shrink first. If the tabs still overflow, the strip scrolls to the selected one. */
export function MaterialTabs({ label, selectedId, onSelect }: Props): ReactElement {
  const colors = useColors();
  const documents = useAppSelector(selectDocuments);
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [starts, setStarts] = useState<Record<string, number>>({});
  const start = starts[selectedId] ?? 0;
  useEffect(() => strip.current?.scrollTo({ x: Math.max(0, start - TARGET) }), [start, width]);
  const maxWidth = Math.max(MIN_TAB_WIDTH, width / documents.length);
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.strip}
    >
      {documents.map(({ id, name, kind }) => {
        const Icon = ICONS[kind];
        const isSelected = id === selectedId;
        const ink = isSelected ? 'accentText' : 'muted';
        return (
          <Touchable
            key={id}
            role="tab"
            aria-selected={isSelected}
            onPress={() => isSelected || onSelect(id)}
            onLayout={({ nativeEvent: { layout } }) =>
              setStarts((known) => ({ ...known, [id]: layout.x }))
            }
            style={[
              styles.tab,
              { maxWidth },
              isSelected && { backgroundColor: colors.accentWash, borderColor: colors.accent },
            ]}
          >
            <Icon size={ICON.small} color={colors[ink]} style={styles.icon} />
            <Text size="small" weight="medium" color={ink} numberOfLines={1} style={styles.name}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const MIN_TAB_WIDTH = 150;

const styles = StyleSheet.create({
  strip: { flex: 1 },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  icon: { flexShrink: 0 },
  name: { flexShrink: 1 },
});
