import { layOut, LIMITS, visibleRegion, WHITEBOARD_ID, type Highlight } from '@paperless/shared';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector } from '../../hooks/useStore';
import type { AppState } from '../../store';
import { paneOf, sidesOf } from '../../store/panes';
import { selectSynced } from '../../store/selectors';
import { SPACE } from '../../theme';
import { contains } from '../../viewer/fitWidth';
import { shapeOfPage } from '../../viewer/usePageLayout';
import { selectLooksAhead } from './paneSelectors';
import { selectDocument, selectPlaceName, selectView } from './roomSelectors';
import { useHighlight } from './useHighlight';

/** Whether a pane has the highlight in view, or has nothing in view but the highlight. */
function selectSees(state: AppState, { materialId, page, rect }: Highlight): boolean {
  const view = selectView(state);
  const document = selectDocument(state, materialId);
  return sidesOf(view).some((side) => {
    const pane = paneOf(view, side);
    if (!document || pane.materialId !== materialId || pane.page !== page) return false;
    const room = { width: pane.paneAspect ?? 1, height: 1 };
    const region = visibleRegion(layOut(shapeOfPage(document, page), room, pane.rotation), pane);
    return pane.zoom === LIMITS.minZoom || contains(region, rect) || contains(rect, region);
  });
}

export function PointingStrip(): ReactElement | null {
  const { t } = useTranslation();
  const { views } = useAttendance();
  const highlight = useHighlight();
  const place = useAppSelector((state) =>
    highlight && !selectSynced(state) && !selectSees(state, highlight)
      ? selectPlaceName(state, highlight)
      : undefined,
  );
  const text = place !== undefined && t('room.pointing', { place });
  useAnnouncement(text);
  if (!highlight || !text) return null;
  return (
    <Notice strip tone="accent" text={text}>
      <Button label={t('room.show')} onPress={() => views.jump(highlight)} />
    </Notice>
  );
}

export function LookAheadStrip(): ReactElement | null {
  const { t } = useTranslation();
  const { views } = useAttendance();
  const place = useAppSelector((state) =>
    selectLooksAhead(state)
      ? selectPlaceName(state, (state.room.own ?? state.room.shared).view)
      : undefined,
  );
  const showsWhiteboard = useAppSelector((state) => {
    const view = selectView(state);
    return sidesOf(view).some((side) => paneOf(view, side).materialId === WHITEBOARD_ID);
  });
  const text =
    place !== undefined &&
    t(`viewer.lookAhead.${showsWhiteboard ? 'whiteboard' : 'only'}`, { place });
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Notice strip icon={EyeOff} text={text}>
      <View style={styles.buttons}>
        <Button label={t('viewer.lookAhead.back')} onPress={() => views.follow()} />
        <Button label={t('viewer.lookAhead.share')} onPress={() => views.shareLookAhead()} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
