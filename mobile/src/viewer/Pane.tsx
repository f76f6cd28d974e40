import { sheetShift, type Point } from '@paperless/shared';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Magnified } from '../platform/viewing/Magnified';
import { useColors } from '../theme';
import { HighlightBox, Ink, inkHeight, InkLayer } from './Ink';
import { PaneSignal } from './overlay/Spot';
import type { MarkProps, Tool, ViewerProps } from './types';
import { useCamera } from './useCamera';
import type { PageLayout } from './usePageLayout';
import { usePaneInput } from './usePaneInput';
import { useTouchGesture } from './useTouchGesture';
import type { ViewActions } from './useViewActions';
import { WetInk, type WetInkHandle } from './WetInk';

interface Props extends MarkProps, Pick<ViewerProps, 'document' | 'renderOverlay'> {
  testID: string;
  shown: PageLayout;
  actions: ViewActions;
  /** The page's content. */
  children: ReactNode;
}

const MOVE: Tool = { kind: 'move' };

/** One transform carries the page and all that is drawn on it. */
export function Pane(props: Props): ReactElement {
  const { testID, document, shown, actions, strokes, highlight, tool = MOVE, children } = props;
  const { page, layout } = shown;
  const { pane, sheet, rotation } = layout;
  const colors = useColors();
  const surface = useRef<View>(null);
  const wetInk = useRef<WetInkHandle>(null);

  const place = `${document.id} ${page}`;
  const rig = useCamera(shown.camera, `${place} ${rotation}`, actions);
  const { camera } = rig;
  const pull = useSharedValue<Point>([0, 0]);
  const { hasStylus = false, onStylus } = props;
  const signal = usePaneInput({ pane: surface, layout, rig, wetInk, actions, onStylus });
  const draws = tool.kind !== 'move';
  const gesture = useTouchGesture({ layout, camera, pull, draws, hasStylus, signal, testID });
  const transform = useAnimatedStyle(() => {
    const [x, y] = sheetShift(layout, camera.value);
    return {
      transform: [
        { translateX: x + pull.value[0] },
        { translateY: y + pull.value[1] },
        { rotate: `${layout.rotation}deg` },
        { scale: camera.value.zoom },
      ],
    };
  }, [layout, camera, pull]);

  const height = inkHeight(sheet);
  const { zoom } = shown.camera;
  const shownWidth = sheet.width * zoom;
  const frame = {
    ...sheet,
    left: (pane.width - sheet.width) / 2,
    top: (pane.height - sheet.height) / 2,
    backgroundColor: colors.paper,
  };
  return (
    <GestureDetector gesture={gesture}>
      <View ref={surface} collapsable={false} style={styles.surface}>
        <Animated.View testID={`${testID}-page`} style={[styles.sheet, frame, transform]}>
          <View style={styles.picture}>{children}</View>
          <View style={[styles.overlay, draws && styles.untouchable]}>
            <PaneSignal value={signal}>
              {props.renderOverlay?.({ page, sheet, zoom, rotation })}
            </PaneSignal>
          </View>
          {!!strokes?.length && (
            <Magnified size={sheet} zoom={zoom}>
              <Ink key={place} strokes={strokes} height={height} />
            </Magnified>
          )}
          {highlight && (
            <InkLayer height={height}>
              <HighlightBox
                testID="highlight"
                rect={highlight}
                height={height}
                shownWidth={shownWidth}
              />
            </InkLayer>
          )}
          <WetInk
            ref={wetInk}
            tool={tool}
            place={place}
            height={height}
            shownWidth={shownWidth}
            strokes={strokes}
            onMark={props.onMark}
            onMarking={props.onMarking}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  sheet: { position: 'absolute', pointerEvents: 'box-none' },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
});
