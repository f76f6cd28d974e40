import { LIMITS } from '@paperless/shared';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Shrink from 'lucide-react-native/icons/shrink';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE, TARGET, useColors } from '../theme';
import { Button } from '../components/Button';
import { Later } from '../components/Later';
import { useWindowShape } from '../hooks/useWindowShape';
import { BarButton, BarGroup, Readout, sideTestID, type Side } from './BarParts';
import type { ViewActions } from './useViewActions';

interface ZoomProps {
  side: Side;
  zoom: number;
  /** Absent where there is no text to fit. */
  fitsWidth?: boolean;
  actions: ViewActions;
}

const NUDGES = [
  { name: 'left', icon: ArrowLeft, direction: [-1, 0] },
  { name: 'up', icon: ArrowUp, direction: [0, -1] },
  { name: 'down', icon: ArrowDown, direction: [0, 1] },
  { name: 'right', icon: ArrowRight, direction: [1, 0] },
] as const;

/** The percentage opens buttons that move the view, for those who cannot drag. */
const ZoomControls = memo(function ZoomControls(props: ZoomProps): ReactElement {
  const { side, zoom, fitsWidth, actions } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const [showsNudges, setShowsNudges] = useState(false);
  const percent = `${Math.round(zoom * 100)}%`;
  // A phone has room for one line of buttons, so the percentage opens the rest.
  const isNarrow = useWindowShape() === 'narrow';
  const showsSteps = !isNarrow || showsNudges;
  const isFitted = zoom <= LIMITS.minZoom;
  return (
    <>
      <BarGroup>
        {showsSteps && (
          <BarButton
            testID={sideTestID(side, 'zoom-out')}
            label={t('viewer.zoomOut')}
            icon={Minus}
            disabled={isFitted}
            onPress={actions.zoomOut}
          />
        )}
        <Readout
          testID={sideTestID(side, 'zoom-indicator')}
          text={percent}
          label={t(showsNudges ? 'viewer.hideNudges' : 'viewer.showNudges', { percent })}
          onPress={() => setShowsNudges(!showsNudges)}
        />
        {showsSteps && (
          <>
            <BarButton
              testID={sideTestID(side, 'zoom-in')}
              label={t('viewer.zoomIn')}
              icon={Plus}
              disabled={zoom >= LIMITS.maxZoom}
              onPress={actions.zoomIn}
            />
            <BarButton
              testID={sideTestID(side, 'rotate')}
              label={t('viewer.rotate')}
              icon={RotateCw}
              onPress={actions.rotate}
            />
          </>
        )}
      </BarGroup>
      {fitsWidth !== undefined && (
        <Button
          testID={sideTestID(side, 'fit-width')}
          look={fitsWidth ? 'quiet' : 'plain'}
          label={t('viewer.fitWidth')}
          icon={MoveHorizontal}
          iconOnly={isNarrow}
          // Browsers read the first, tablets the second.
          aria-pressed={fitsWidth}
          accessibilityState={{ selected: fitsWidth }}
          onPress={actions.toggleFitWidth}
          style={[
            styles.compact,
            fitsWidth && { backgroundColor: colors.accentWash, borderColor: colors.accent },
          ]}
        />
      )}
      {showsNudges && (
        <BarGroup>
          {NUDGES.map(({ name, icon, direction }) => (
            <BarButton
              key={name}
              label={t(`viewer.nudge.${name}`)}
              icon={icon}
              disabled={isFitted}
              onPress={() => actions.nudge([...direction])}
            />
          ))}
          <BarButton
            label={t('viewer.fit')}
            icon={Shrink}
            disabled={isFitted}
            onPress={actions.fit}
          />
        </BarGroup>
      )}
    </>
  );
});

interface Props extends ZoomProps {
  children: ReactNode;
  extras: ReactNode;
  height?: number;
  onHeight?: (needed: number) => void;
}

export function ViewerBar({ children, extras, height, onHeight, ...zoom }: Props): ReactElement {
  const { card, border } = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: card, borderColor: border }]}>
      <View style={{ minHeight: height }}>
        <View
          onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
          style={styles.controls}
        >
          <Later>
            {children}
            <ZoomControls {...zoom} />
            {extras}
          </Later>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  controls: {
    minHeight: TARGET + 2 * SPACE.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  compact: { paddingHorizontal: SPACE.sm },
});
