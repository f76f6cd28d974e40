import { VideoView } from 'expo-video';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Frame } from './Frame';
import { SEEK_STEP_MS } from './SeekBar';
import type { ViewChange, ViewerProps } from './types';
import { usePlayback, type Playback } from './usePlayback';
import { VideoControls } from './VideoControls';

function Obstacle({ playback }: { playback: Playback }): ReactElement {
  const { t } = useTranslation();
  return playback.status === 'failed' ? (
    <EmptyState icon={VideoOff} title={t('viewer.cannotPlay')} hint={t('viewer.cannotPlayHint')} />
  ) : (
    <EmptyState icon={CirclePlay} title={t('viewer.blocked')}>
      <Button look="primary" label={t('viewer.watch')} onPress={playback.unblock} />
    </EmptyState>
  );
}

export function VideoViewer(props: ViewerProps): ReactElement {
  const { view, side = 'left' } = props;
  const playback = usePlayback(props);
  const { status, positionMs } = playback;
  // A state that went out with the last reported position would make followers seek back.
  const withPosition = (change: ViewChange): ViewChange =>
    view.videoPlaying && status === 'ready' ? { videoPosMs: positionMs(), ...change } : change;
  return (
    <Frame
      {...props}
      isWaiting={!props.document.uri}
      onChange={(change) => props.onChange(withPosition(change))}
      onReport={(change) => props.onReport(withPosition(change))}
      keys={{
        ArrowLeft: () => playback.seekTo(positionMs() - SEEK_STEP_MS),
        ArrowRight: () => playback.seekTo(positionMs() + SEEK_STEP_MS),
        Home: () => playback.seekTo(0),
        End: () => playback.seekTo(playback.durationMs),
        ' ': playback.togglePlaying,
      }}
      renderPage={() => (
        <VideoView
          ref={playback.surface}
          player={playback.player}
          nativeControls={false}
          contentFit="contain"
          surfaceType="textureView"
          playsInline
          allowsVideoFrameAnalysis={false}
          style={styles.video}
        />
      )}
      renderControls={() => <VideoControls side={side} view={view} playback={playback} />}
      notice={(status === 'failed' || status === 'blocked') && <Obstacle playback={playback} />}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%', backgroundColor: 'black' },
});
