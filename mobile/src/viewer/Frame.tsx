import { visibleRegion, type Rect, type Size } from '@paperless/shared';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { firstSize } from '../platform/viewing/viewerInput';
import { SPACE, useColors } from '../theme';
import { revealing } from './fitWidth';
import { Floating } from './Floating';
import { Pane } from './Pane';
import { isSameCamera } from './touches';
import type { ViewerProps } from './types';
import { usePageLayout, type PageLayout } from './usePageLayout';
import { usePaneKeys } from './usePaneKeys';
import { useViewActions, viewOf, type ViewActions } from './useViewActions';
import { ViewerBar } from './ViewerBar';
import { Waiting } from './Waiting';

interface Props extends ViewerProps {
  renderPage: (shown: PageLayout) => ReactNode;
  /** The bar's controls for this kind of document. */
  renderControls: (shown: PageLayout, actions: ViewActions) => ReactNode;
  /** Keys that do something else than for pages. */
  keys?: Record<string, () => void>;
  /** The page has no picture yet. */
  isWaiting?: boolean;
  /** Covers the page. */
  notice?: ReactNode;
}

const UNMEASURED: Size = { width: 1, height: 1 };

/** Brings the view into line with what its owner's pane shows, whose shape may have changed. */
function useReportedShape({ view, control, onReport }: Props, shown: PageLayout): void {
  const { camera, ownAspect, layout, pageWidths } = shown;
  const isWidened = pageWidths !== null && !isSameCamera(camera, view);
  const isStale = control !== 'synced' && (isWidened || view.paneAspect !== ownAspect);
  const report = useEffectEvent(() =>
    onReport(isWidened ? viewOf(camera, ownAspect) : { paneAspect: ownAspect }),
  );
  const isDue = isStale && layout.pane !== UNMEASURED;
  useEffect(() => void (isDue && report()), [isDue, ownAspect, camera]);
}

/** A follower under Fit width sees part of the page, and is taken to each highlight once. */
function useFollowedHighlight({ highlight, control, holdsStill }: Props, shown: PageLayout): void {
  const { layout, camera, pageWidths, wander } = shown;
  const followed = useRef<Rect>(undefined);
  const follow = useEffectEvent((rect: Rect) => {
    followed.current = rect;
    wander(revealing(layout, camera, rect));
  });
  const canFollow =
    control === 'synced' && pageWidths !== null && !holdsStill && layout.pane !== UNMEASURED;
  useEffect(() => {
    if (canFollow && highlight && highlight !== followed.current) follow(highlight);
  }, [canFollow, highlight]);
}

/** A pane above its bar: all that pages and videos have in common. */
export function Frame(props: Props): ReactElement {
  const { document, side = 'left', notice } = props;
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

  const shown = usePageLayout(props, pane);
  const actions = useViewActions({ ...props, ...shown });
  useReportedShape(props, shown);
  useFollowedHighlight(props, shown);
  usePaneKeys(root, { shown, actions, isMain: side === 'left', own: props.keys });

  // For the whole page, and for those who cannot drag.
  const pointAtView = (): void =>
    props.onMark?.({ kind: 'highlight', rect: visibleRegion(shown.layout, shown.camera) });

  const { name, kind } = document;
  const testID = `pane-${side}`;
  return (
    <View
      ref={root}
      style={[styles.root, { backgroundColor: notice ? colors.ground : colors.recess }]}
    >
      <View style={styles.room}>
        <View
          ref={area}
          testID={testID}
          role="group"
          aria-label={
            kind === 'mp4' ? name : t('viewer.pageOfDocument', { name, page: shown.page })
          }
          onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}
          style={styles.area}
        >
          {pane !== UNMEASURED && (
            <Pane {...props} testID={testID} shown={shown} actions={actions}>
              {props.renderPage(shown)}
            </Pane>
          )}
          {props.isWaiting && !notice && <Waiting />}
          {notice ? (
            <ScrollView
              style={[StyleSheet.absoluteFill, { backgroundColor: colors.ground }]}
              contentContainerStyle={styles.notice}
            >
              {notice}
            </ScrollView>
          ) : null}
        </View>
        <Floating>{props.floating}</Floating>
      </View>
      {!props.hidesBar && (
        <ViewerBar
          side={side}
          zoom={shown.zoom}
          fitsWidth={kind === 'pdf' ? shown.pageWidths !== null : undefined}
          actions={actions}
          height={props.barHeight}
          onHeight={props.onBarHeight}
          extras={
            <>
              {props.tool?.kind === 'highlight' && (
                <Button
                  look="quiet"
                  label={t(shown.zoom > 1 ? 'room.highlightView' : 'room.highlightPage')}
                  onPress={pointAtView}
                />
              )}
              {props.barExtras}
            </>
          }
        >
          {props.renderControls(shown, actions)}
        </ViewerBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, minWidth: 0 },
  room: { flex: 1 },
  notice: { flexGrow: 1 },
  area: { flex: 1, margin: SPACE.sm, overflow: 'hidden' },
});
