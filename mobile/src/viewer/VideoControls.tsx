import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../i18n/format';
import { Text } from '../components/Text';
import { BarButton, sideTestID, type Side } from './BarParts';
import { SeekBar } from './SeekBar';
import type { PageView } from './types';
import type { Playback } from './usePlayback';

const CLOCK_MS = 250;

interface Props {
  side: Side;
  view: PageView;
  playback: Playback;
}

export function VideoControls({ side, view, playback }: Props): ReactElement {
  const { videoPlaying, videoPosMs } = view;
  const { status, durationMs, isMuted } = playback;
  const { t } = useTranslation();
  const [playedMs, setPlayedMs] = useState<number>();
  const readClock = useEffectEvent(() => setPlayedMs(playback.positionMs()));
  useEffect(() => {
    if (!videoPlaying) return;
    const timer = setInterval(() => readClock(), CLOCK_MS);
    return () => {
      clearInterval(timer);
      setPlayedMs(undefined);
    };
  }, [videoPlaying]);

  const positionMs = playedMs ?? videoPosMs;
  return (
    <View style={styles.line}>
      <BarButton
        testID={sideTestID(side, 'video-play')}
        label={t(videoPlaying ? 'viewer.pause' : 'viewer.play')}
        icon={videoPlaying ? Pause : Play}
        disabled={status === 'failed'}
        onPress={playback.togglePlaying}
      />
      <SeekBar
        testID={sideTestID(side, 'video-seek')}
        positionMs={positionMs}
        durationMs={durationMs}
        onSeek={playback.seekTo}
      />
      <Text testID={sideTestID(side, 'video-time')} size="small" style={styles.figures}>
        {`${formatDuration(positionMs)} / ${formatDuration(durationMs)}`}
      </Text>
      <BarButton
        testID={sideTestID(side, 'video-mute')}
        label={t(isMuted ? 'viewer.unmute' : 'viewer.mute')}
        icon={isMuted ? VolumeOff : Volume}
        onPress={() => playback.setMuted(!isMuted)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexBasis: 280, maxWidth: 640 },
  figures: { fontVariant: ['tabular-nums'] },
});
