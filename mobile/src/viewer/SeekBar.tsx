import { clamp } from '@paperless/shared';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { formatDuration } from '../i18n/format';
import { useKeys } from '../platform/viewing/viewerInput';
import { RADIUS, SPACE, TARGET, useColors } from '../theme';

export const SEEK_STEP_MS = 5_000;
const KNOB = 16;

interface Props {
  positionMs: number;
  durationMs: number;
  onSeek: (ms: number) => void;
  testID: string;
}

/** The video moves when the finger lets go, so that followers seek once. */
export function SeekBar({ positionMs, durationMs, onSeek, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const bar = useRef<View>(null);
  const track = useRef({ left: 0, width: 1 }).current;
  const [heldMs, setHeldMs] = useState<number>();
  const msAt = ({ nativeEvent }: GestureResponderEvent): number =>
    clamp((nativeEvent.pageX - track.left) / track.width, 0, 1) * durationMs;

  const back = (): void => onSeek(positionMs - SEEK_STEP_MS);
  const forward = (): void => onSeek(positionMs + SEEK_STEP_MS);
  useKeys(bar, {
    ArrowLeft: back,
    ArrowDown: back,
    ArrowRight: forward,
    ArrowUp: forward,
    Home: () => onSeek(0),
    End: () => onSeek(durationMs),
  });

  const shownMs = heldMs ?? positionMs;
  const share = `${durationMs ? clamp(shownMs / durationMs, 0, 1) * 100 : 0}%` as const;
  return (
    <View
      ref={bar}
      testID={testID}
      accessible
      tabIndex={0}
      role="slider"
      aria-label={t('viewer.position')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs / 1000)}
      aria-valuenow={Math.round(shownMs / 1000)}
      aria-valuetext={formatDuration(shownMs)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'increment' ? forward() : back()
      }
      onLayout={({ nativeEvent }) => void (track.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => durationMs > 0}
      onResponderGrant={(event) => {
        track.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        setHeldMs(msAt(event));
      }}
      onResponderMove={(event) => setHeldMs(msAt(event))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => setHeldMs(undefined)}
      onResponderRelease={(event) => {
        setHeldMs(undefined);
        onSeek(msAt(event));
      }}
      style={styles.bar}
    >
      <View style={[styles.track, { backgroundColor: colors.fieldBorder }]}>
        <View style={[styles.played, { width: share, backgroundColor: colors.accent }]} />
        <View
          style={[
            styles.knob,
            heldMs !== undefined && styles.held,
            { left: share, backgroundColor: colors.accent },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    height: TARGET,
    justifyContent: 'center',
    marginHorizontal: SPACE.md,
    userSelect: 'none',
  },
  track: { height: 4, borderRadius: RADIUS.pill, justifyContent: 'center', pointerEvents: 'none' },
  played: { height: '100%', borderRadius: RADIUS.pill },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: RADIUS.pill,
  },
  held: { transform: [{ scale: 1.4 }] },
});
