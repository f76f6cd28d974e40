import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { useAttendance } from '../../hooks/useMeetings';
import { usePageWidths } from '../../hooks/usePageWidths';
import { useAppSelector } from '../../hooks/useStore';
import type { AppState } from '../../store';
import { paneOf, type Side } from '../../store/panes';
import { selectPresents, selectSynced } from '../../store/selectors';
import { Floating } from '../../viewer/Floating';
import type { ViewerProps } from '../../viewer/types';
import { Viewer } from '../../viewer/Viewer';
import { BoardPageButtons, UndoButton } from './DrawingControls';
import { JumpBar } from './find/JumpBar';
import { PaperOverlay } from './find/PaperOverlay';
import { selectIsOutdated } from './paneSelectors';
import { PaperOnItsWay } from './PaperOnItsWay';
import { selectDocument } from './roomSelectors';
import { useMarks } from './useMarks';
import { usePictureFirst } from './usePictureFirst';
import type { Tools } from './useTools';

type Passed = 'floating' | 'barExtras' | 'hidesBar' | 'barHeight' | 'onBarHeight';

interface Props extends Pick<ViewerProps, Passed> {
  side: Side;
  tools: Tools;
}

function selectControl(state: AppState): ViewerProps['control'] {
  if (selectPresents(state)) return 'presenter';
  return selectSynced(state) ? 'synced' : 'free';
}

/** One side of the room. It reads the view for itself, so that a page turn renders little else. */
export function PaperPane({ side, tools, barExtras, floating, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  const { views } = useAttendance();
  const [{ view, at }, pageHandle] = usePictureFirst(side);
  const pane = paneOf(view, side);
  const document = useAppSelector((state) => selectDocument(state, pane.materialId));
  const control = useAppSelector(selectControl);
  const pageWidths = usePageWidths();
  const [marks, noted] = useMarks(side, pane, tools);
  const isOutdated = useAppSelector((state) => selectIsOutdated(state, noted));
  const recalls = useAppSelector(({ room }) => room.forceSyncCount);
  const waysOut = (
    <>
      {side === 'left' && <JumpBar />}
      {floating}
    </>
  );
  if (!document || (document.kind !== 'whiteboard' && !document.uri)) {
    return (
      <View testID={`pane-${side}`} style={styles.absence}>
        <PaperOnItsWay materialId={pane.materialId} />
        <Floating>{waysOut}</Floating>
      </View>
    );
  }
  const writes = marks.tool?.kind !== 'move' && marks.tool?.kind !== 'highlight';
  return (
    <Viewer
      {...rest}
      {...marks}
      {...pageWidths}
      side={side}
      document={document}
      view={pane}
      pageHandle={pageHandle}
      videoAt={at}
      control={control}
      recalls={recalls}
      onChange={(change) => views.change(change, side)}
      onJump={() => views.keepWayBack(side)}
      renderOverlay={(shown) => <PaperOverlay {...shown} document={document} side={side} />}
      onReport={(change) => views.report(change, side)}
      floating={
        <>
          {isOutdated && <Badge tone="warning" label={t('viewer.notes.earlier')} />}
          {waysOut}
        </>
      }
      barExtras={
        <>
          {writes && <UndoButton {...noted} />}
          {document.kind === 'whiteboard' && <BoardPageButtons side={side} page={pane.page} />}
          {barExtras}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ absence: { flex: 1 } });
