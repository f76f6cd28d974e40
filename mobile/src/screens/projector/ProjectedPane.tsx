import { noop } from 'es-toolkit/function/noop';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { paneOf, type Side } from '../../store/panes';
import { Viewer } from '../../viewer/Viewer';
import { PaperOnItsWay } from '../room/PaperOnItsWay';
import { selectDocument, selectStrokes } from '../room/roomSelectors';
import { useHighlight } from '../room/useHighlight';
import { usePictureFirst } from '../room/usePictureFirst';

export function ProjectedPane({ side }: { side: Side }): ReactElement {
  const [{ view, at }, pageHandle] = usePictureFirst(side);
  const pane = paneOf(view, side);
  const document = useAppSelector((state) => selectDocument(state, pane.materialId));
  const strokes = useAppSelector((state) => selectStrokes(state, pane));
  const highlight = useHighlight();
  const isHighlighted = highlight?.materialId === pane.materialId && highlight.page === pane.page;
  return (
    <View style={styles.pane}>
      {document && (document.kind === 'whiteboard' || document.uri) ? (
        <Viewer
          hidesBar
          side={side}
          document={document}
          view={pane}
          videoAt={at}
          pageHandle={pageHandle}
          control="synced"
          strokes={strokes}
          highlight={isHighlighted ? highlight.rect : undefined}
          pageWidths={null}
          onPageWidths={noop}
          onChange={noop}
          onReport={noop}
        />
      ) : (
        <PaperOnItsWay materialId={pane.materialId} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1, minWidth: 0 } });
