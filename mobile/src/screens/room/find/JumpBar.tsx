import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useAttendance } from '../../../hooks/useMeetings';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import { i18n } from '../../../i18n';
import type { AppState } from '../../../store';
import type { Hit } from '../../../store/findSlice';
import { paneOf } from '../../../store/panes';
import { waysBackDropped } from '../../../store/roomSlice';
import { RADIUS, SPACE, useColors } from '../../../theme';
import { selectDocument, selectPlaceName, selectView } from '../roomSelectors';
import { hitKey, usePapers, useSearch } from './useSearch';

function ResultSteps({ hit }: { hit: Hit }): ReactElement | null {
  const { t } = useTranslation();
  const query = useAppSelector(({ find }) => find.query);
  const { results, pick } = useSearch(usePapers(), query);
  const at = results.findIndex((result) => hitKey(result.hit) === hitKey(hit));
  if (at < 0 || results.length < 2) return null;
  const step = (by: number): void => {
    const next = results.at((at + by) % results.length);
    if (next) pick(next, true);
  };
  const arrow = { look: 'plain', iconOnly: true, repeats: true } as const;
  return (
    <View style={styles.group}>
      <Button
        {...arrow}
        icon={ChevronUp}
        label={t('find.search.previous')}
        onPress={() => step(-1)}
      />
      <Text size="small">{t('find.search.position', { at: at + 1, number: results.length })}</Text>
      <Button {...arrow} icon={ChevronDown} label={t('find.search.next')} onPress={() => step(1)} />
    </View>
  );
}

/** A page number is enough only within the paper that is shown. */
function selectWayBackLabel(state: AppState): string | undefined {
  const way = state.room.waysBack.at(-1);
  if (!way) return undefined;
  if (way.wasFollowing) return i18n.t('find.backToPresenter');
  const from = paneOf(way.view, way.side);
  const document = selectDocument(state, from.materialId);
  const isShown = paneOf(selectView(state), way.side).materialId === from.materialId;
  return document && (!isShown || document.kind === 'mp4')
    ? i18n.t('find.backTo', { place: selectPlaceName(state, from) })
    : i18n.t('find.backToPage', { page: from.page });
}

/** After a jump: the way back, and the steps through a search's results. */
export function JumpBar(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { views } = useAttendance();
  const store = useAppStore();
  const hit = useAppSelector(({ find }) => find.hit);
  const label = useAppSelector(selectWayBackLabel);
  if (label === undefined) return null;
  return (
    <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.fieldBorder }]}>
      <Button
        testID="jump-back"
        look="quiet"
        icon={Undo2}
        label={label}
        onPress={() => views.goBack()}
        style={styles.shrinks}
      />
      {hit && <ResultSteps hit={hit} />}
      <Button
        look="plain"
        iconOnly
        icon={X}
        label={t('find.stayHere')}
        onPress={() => store.dispatch(waysBackDropped())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  shrinks: { maxWidth: '100%' },
});
