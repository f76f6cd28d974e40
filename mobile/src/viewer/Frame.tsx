import { visibleRegion, type Size } from '@paperless/shared';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { firstSize, useKeys } from '../platform/viewing/viewerInput';
import { SPACE, useColors } from '../theme';
import { Button } from '../components/Button';
import { Pane } from './Pane';
import type { ViewerProps } from './types';
import { usePageLayout, type PageLayout } from './usePageLayout';
import { useViewActions, type ViewActions } from './useViewActions';
import { ViewerBar } from './ViewerBar';

interface Props extends ViewerProps {
  renderPage: (shown: PageLayout) => ReactNode;
  /** The bar's controls for this kind of document. */
  renderControls: (shown: PageLayout, actions: ViewActions) => ReactNode;
  /** What the left and right arrow keys do, if they do not turn pages. */
  onStep?: (direction: number) => void;
  /** Covers the page. */
  notice?: ReactNode;
}

const UNMEASURED: Size = { width: 1, height: 1 };

/** A pane above its bar: all that pages and videos have in common. */
export function Frame(props: Props): ReactElement {
  const { document, view, control, side = 'left', onChange, notice } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const root = useRef<View>(null);
  const area = useRef<View>(null);

  const [pane, setPane] = useState(UNMEASURED);
  const resize = ({ width, height }: Size): void => {
    // A screen under another has no size on the web.
    if (width < 1 || height < 1) return;
    setPane((old) => (old.width === width && old.height === height ? old : { width, height }));
  };
  useLayoutEffect(() => void (area.current && resize(firstSize(area.current))), []);
  const isMeasured = pane !== UNMEASURED;

  const shown = usePageLayout(document, view, pane, control === 'synced');
  const actions = useViewActions({ ...shown, document, view, onChange });

  const { ownAspect, page } = shown;
  const reportAspect = useEffectEvent(() => props.onReport({ paneAspect: ownAspect }));
  const isAspectStale = isMeasured && control !== 'synced' && view.paneAspect !== ownAspect;
  useEffect(() => void (isAspectStale && reportAspect()), [isAspectStale, ownAspect]);

  const step = props.onStep ?? actions.turn;
  const upOrDown = (direction: number): void =>
    view.zoom > 1 ? actions.nudge([0, direction]) : actions.turn(direction);
  useKeys(
    root,
    {
      ArrowLeft: () => step(-1),
      ArrowRight: () => step(1),
      ArrowUp: () => upOrDown(-1),
      ArrowDown: () => upOrDown(1),
      PageUp: () => actions.turn(-1),
      PageDown: () => actions.turn(1),
      'Shift+ArrowLeft': () => actions.nudge([-1, 0]),
      'Shift+ArrowRight': () => actions.nudge([1, 0]),
      '+': actions.zoomIn,
      '-': actions.zoomOut,
    },
    side === 'left',
  );

  // For the whole page, and for those who cannot drag.
  const pointAtView = (): void =>
    props.onHighlight?.({
      materialId: document.id,
      page,
      rect: visibleRegion(shown.layout, shown.camera),
    });

  const { name, kind } = document;
  const testID = `pane-${side}`;
  return (
    <View
      ref={root}
      style={[styles.root, { backgroundColor: notice ? colors.ground : colors.recess }]}
    >
      <View
        ref={area}
        testID={testID}
        role="group"
        aria-label={kind === 'mp4' ? name : t('viewer.pageOfDocument', { name, page })}
        onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}
        style={styles.area}
      >
        {isMeasured && (
          <Pane {...props} testID={testID} shown={shown} actions={actions}>
            {props.renderPage(shown)}
          </Pane>
        )}
        {kind !== 'whiteboard' && !document.uri && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={colors.accent}
            style={StyleSheet.absoluteFill}
          />
        )}
        {notice ? (
          <ScrollView
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.ground }]}
            contentContainerStyle={styles.notice}
          >
            {notice}
          </ScrollView>
        ) : null}
      </View>
      <ViewerBar
        side={side}
        zoom={view.zoom}
        actions={actions}
        extras={
          <>
            {props.barExtras}
            {props.tool?.kind === 'highlight' && (
              <Button
                look="quiet"
                label={t(view.zoom > 1 ? 'room.highlightView' : 'room.highlightPage')}
                onPress={pointAtView}
              />
            )}
          </>
        }
      >
        {props.renderControls(shown, actions)}
      </ViewerBar>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, minWidth: 0 },
  notice: { flexGrow: 1 },
  area: { flex: 1, margin: SPACE.sm, overflow: 'hidden' },
});
