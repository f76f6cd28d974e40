import Cast from 'lucide-react-native/icons/cast';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { numberOfPage } from '../../../documents/pageLabels';
import { usePdf, useReading } from '../../../hooks/useDocuments';
import { useAppSelector } from '../../../hooks/useStore';
import type { AppState } from '../../../store';
import { pageKey, type PageRef } from '../../../store/notesSlice';
import { paneOf, sidesOf } from '../../../store/panes';
import { selectPresents } from '../../../store/selectors';
import { ICON, RADIUS, SPACE, toneColors, TYPE, useColors, type Tone } from '../../../theme';
import { Thumbnail } from '../../../viewer/Thumbnail';
import type { ViewerDocument } from '../../../viewer/types';
import { selectStrokes } from '../roomSelectors';

const PICTURE_SIDE = 112;
export const TILE_WIDTH = PICTURE_SIDE + SPACE.xl;

export function tileHeight(textScale: number): number {
  return TILE_WIDTH + Math.ceil(TYPE.small.lineHeight * textScale);
}

function selectIsPresented(state: AppState, { materialId, page }: PageRef): boolean {
  const { own, shared } = state.room;
  const { view } = (selectPresents(state) && own) || shared;
  return sidesOf(view)
    .map((side) => paneOf(view, side))
    .some((pane) => pane.materialId === materialId && pane.page === page);
}

function Flag({
  icon: Icon,
  tone,
  label,
}: {
  icon: LucideIcon;
  tone: Tone;
  label: string;
}): ReactElement {
  const { ink, wash } = toneColors(useColors(), tone);
  return (
    <View style={[styles.flag, { backgroundColor: wash, borderColor: ink }]}>
      <Icon size={ICON.small} color={ink} />
      <Text
        size="caption"
        weight="medium"
        numberOfLines={1}
        style={[styles.shrinks, { color: ink }]}
      >
        {label}
      </Text>
    </View>
  );
}

interface Props {
  document: ViewerDocument;
  page: number;
  isOwn: boolean;
  isPainted: boolean;
  onPress: () => void;
}

export function PageTile({ document, page, isOwn, isPainted, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const at = { materialId: document.id, page };
  const structure = useReading(usePdf(document.uri), (pdf) => pdf.structure);
  const isPresented = useAppSelector((state) => selectIsPresented(state, at));
  const isNoted = useAppSelector(({ notes }) => pageKey(at) in notes.byPage);
  const strokes = useAppSelector((state) => selectStrokes(state, at));
  const number = numberOfPage(structure, page);
  const [presenter, notes] = [t('find.pages.presenter'), t('find.pages.notes')];
  return (
    <Touchable
      testID="page-thumbnail"
      aria-label={[t('find.page', { page: number }), isPresented && presenter, isNoted && notes]
        .filter(Boolean)
        .join(', ')}
      aria-current={isOwn}
      onPress={onPress}
      style={[
        styles.tile,
        isOwn && { backgroundColor: colors.accentWash, borderColor: colors.accent },
      ]}
    >
      <Thumbnail
        document={isPainted ? document : { ...document, uri: undefined }}
        page={page}
        side={PICTURE_SIDE}
        strokes={strokes.length > 0 ? strokes : undefined}
      />
      <Text size="small" weight={isOwn ? 'semibold' : 'regular'} numberOfLines={1}>
        {number}
      </Text>
      <View style={styles.flags}>
        {isPresented && <Flag icon={Cast} tone="success" label={presenter} />}
        {isNoted && <Flag icon={PenLine} tone="warning" label={notes} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    margin: 2,
    paddingTop: SPACE.xs,
    gap: 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  flags: {
    position: 'absolute',
    top: SPACE.sm,
    start: SPACE.xs,
    end: SPACE.xs,
    gap: 2,
    alignItems: 'center',
  },
  flag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  shrinks: { flexShrink: 1 },
});
