import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import List from 'lucide-react-native/icons/list';
import Presentation from 'lucide-react-native/icons/presentation';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector } from '../../hooks/useStore';
import { useTextScale } from '../../platform/access/textScale';
import { paneOf, type Side } from '../../store/panes';
import { selectPaperNews } from '../../store/seenPapersSlice';
import { ICON, RADIUS, SPACE, TARGET, useColors } from '../../theme';
import type { ViewerDocument } from '../../viewer/types';
import { PaperMark } from './papers/PaperMark';
import { selectDocuments, selectView } from './roomSelectors';
import type { OpensSheets } from './sheets';

export const TAB_ICONS = { pdf: FileText, mp4: Film, whiteboard: Presentation };
const MIN_TAB_WIDTH = 176;
/** A tab's icon, padding and border. */
const TAB_FRAME = ICON.small + SPACE.sm + 2 * (SPACE.md + 1);
/** This many tabs take too long to scroll through. */
const LISTED_FROM = 8;

interface TabProps extends Pick<ViewerDocument, 'id' | 'name' | 'kind'> {
  isSelected: boolean;
  maxWidth: number;
  onSelect: (materialId: string) => void;
  onWidth: (materialId: string, width: number) => void;
}

const Tab = memo(function Tab(props: TabProps): ReactElement {
  const { id, name, kind, isSelected, maxWidth, onSelect, onWidth } = props;
  const colors = useColors();
  const Icon = TAB_ICONS[kind];
  const ink = isSelected ? 'accentText' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => isSelected || onSelect(id)}
      onLayout={({ nativeEvent }) => onWidth(id, nativeEvent.layout.width)}
      style={[
        styles.tab,
        isSelected && { backgroundColor: colors.accentWash, borderColor: colors.accent },
      ]}
    >
      <Icon size={ICON.small} color={colors[ink]} />
      <Text
        size="small"
        weight="medium"
        color={ink}
        numberOfLines={1}
        style={{ maxWidth: maxWidth - TAB_FRAME }}
      >
        {name}
      </Text>
      <PaperMark materialId={id} />
    </Touchable>
  );
});

interface Props {
  label: string;
  selectedId: string;
  onSelect: (materialId: string) => void;
}

/** Long names shrink first. If the tabs still overflow, the strip scrolls to the selected one. */
function MaterialTabs({ label, selectedId, onSelect }: Props): ReactElement {
  const documents = useAppSelector(selectDocuments);
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [tabWidths, setTabWidths] = useState<Record<string, number>>({});
  const select = useLatestCallback(onSelect);
  const noteWidth = useCallback(
    (id: string, tabWidth: number) => setTabWidths((known) => ({ ...known, [id]: tabWidth })),
    [],
  );
  const before = documents.slice(
    0,
    documents.findIndex(({ id }) => id === selectedId),
  );
  const start = before.reduce((sum, { id }) => sum + (tabWidths[id] ?? 0), 0);
  useEffect(
    () => strip.current?.scrollTo({ x: Math.max(0, start - TARGET), animated: false }),
    [start, width],
  );
  const leastWidth = Math.min(MIN_TAB_WIDTH * useTextScale(), width ? width - TARGET : Infinity);
  const maxWidth = Math.max(leastWidth, width / documents.length);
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
      {documents.map(({ id, name, kind }) => (
        <Tab
          key={id}
          id={id}
          name={name}
          kind={kind}
          isSelected={id === selectedId}
          maxWidth={maxWidth}
          onSelect={select}
          onWidth={noteWidth}
        />
      ))}
    </ScrollView>
  );
}

export function PaneTabs({ side, onOpen }: OpensSheets & { side: Side }): ReactElement {
  const { t } = useTranslation();
  const { views } = useAttendance();
  const isListed = useAppSelector((state) => selectDocuments(state).length >= LISTED_FROM);
  // Its own tab may be scrolled out of view.
  const markedId = useAppSelector(
    (state) => selectDocuments(state).find(({ id }) => selectPaperNews(state, id))?.id,
  );
  return (
    <>
      <MaterialTabs
        label={t(side === 'left' ? 'room.materials' : 'room.rightMaterials')}
        selectedId={useAppSelector((state) => paneOf(selectView(state), side).materialId)}
        onSelect={(materialId) => views.change({ materialId }, side)}
      />
      {isListed && markedId && <PaperMark materialId={markedId} />}
      {isListed && (
        <Button
          look="plain"
          icon={List}
          label={t('papers.allTabs')}
          style={styles.listButton}
          onPress={() => onOpen(`${side}Tabs`)}
        />
      )}
    </>
  );
}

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
  listButton: { paddingHorizontal: SPACE.sm },
});
