import { clamp, TIMINGS } from '@paperless/shared';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { hasPicture, startPlaying } from '../platform/viewing/videoPlayback';
import type { ViewerProps } from './types';

export interface Playback {
  player: VideoPlayer;
  surface: RefObject<VideoView | null>;
  /** `blocked`: the video should be playing, and the system wants a tap first. */
  status: 'loading' | 'ready' | 'blocked' | 'failed';
  durationMs: number;
  isMuted: boolean;
  setMuted: (muted: boolean) => void;
  positionMs: () => number;
  togglePlaying: () => void;
  seekTo: (ms: number) => void;
  unblock: () => void;
}

const TICK_MS = 250;
const REPORT_MS = 1_000;
/** Playing from this close to the end would start the video again. */
const END_MARGIN_MS = 100;
/** Rounding only: a paused video is talked about, so everyone needs the same frame. */
const PAUSED_DRIFT_MS = 1;

/** Keeps a player where the view says and, unless it follows, the view where the player is. */
export function usePlayback(props: ViewerProps): Playback {
  const { document, view, videoAt, control, onChange, onReport } = props;
  const { videoPosMs, videoPlaying } = view;
  const follows = control === 'synced';
  const surface = useRef<VideoView>(null);
  const [status, setStatus] = useState<Playback['status']>('loading');
  const [durationMs, setDurationMs] = useState(0);
  const [chosenMuted, setMuted] = useState<boolean>();
  const isMuted = chosenMuted ?? control !== 'presenter';
  const player = useVideoPlayer(document.uri ?? null, (created) => {
    created.muted = true;
    created.audioMixingMode = 'mixWithOthers';
    created.allowsExternalPlayback = false;
  });

  const positionMs = (): number => Math.round(player.currentTime * 1000);
  const heldAt = useRef(0);
  useEffect(() => {
    heldAt.current = videoAt ?? performance.now();
  }, [videoAt, videoPosMs, videoPlaying]);

  const play = async (): Promise<void> => {
    if (await startPlaying(player, surface.current)) return;
    // Browsers allow a silent video where they refuse one with sound.
    if (isMuted) setStatus('blocked');
    else setMuted(true);
  };
  const catchUp = (): void => {
    if (status !== 'ready') return;
    const elapsed = videoPlaying ? performance.now() - heldAt.current : 0;
    const endMs = durationMs || Infinity;
    const dueMs = Math.min(videoPosMs + elapsed, endMs);
    if (!videoPlaying) player.pause();
    const drift = Math.abs(positionMs() - dueMs);
    if (drift > (videoPlaying ? TIMINGS.videoDrift : PAUSED_DRIFT_MS)) {
      player.currentTime = dueMs / 1000;
    }
    if (!videoPlaying) return;
    if (!player.playing && Math.max(dueMs, positionMs()) < endMs - END_MARGIN_MS) void play();
    else if (!follows && dueMs === endMs) onReport({ videoPlaying: false, videoPosMs: endMs });
  };
  const onViewChanged = useEffectEvent(catchUp);
  useEffect(() => {
    player.muted = isMuted;
    onViewChanged();
  }, [player, isMuted, status, videoAt, videoPosMs, videoPlaying]);

  const onTick = useEffectEvent(() => {
    if (follows) return catchUp();
    if (performance.now() - heldAt.current < REPORT_MS - TICK_MS / 2) return;
    // A player that is filling its buffer, as after a seek, does not count as playing.
    if (player.status === 'loading') return;
    // The system pauses a video while the app is away, and the view then has to say so.
    onReport({ videoPosMs: positionMs(), videoPlaying: player.playing });
  });
  useEffect(() => {
    if (!videoPlaying || status !== 'ready') return;
    const timer = setInterval(() => onTick(), TICK_MS);
    return () => clearInterval(timer);
  }, [videoPlaying, status]);

  const takeStatus = (reported: VideoPlayer['status']): void => {
    if (reported === 'error') return setStatus('failed');
    if (reported !== 'readyToPlay') return;
    if (!hasPicture(player, surface.current)) return setStatus('failed');
    setDurationMs(Number.isFinite(player.duration) ? Math.round(player.duration * 1000) : 0);
    // An iPad loads a failed video again when the app returns.
    setStatus((before) => (before === 'blocked' ? before : 'ready'));
  };
  useEventListener(player, 'statusChange', (event) => takeStatus(event.status));
  const onMount = useEffectEvent(() => takeStatus(player.status));
  useEffect(() => onMount(), []);
  useEventListener(player, 'playToEnd', () => {
    if (!follows && videoPlaying) onReport({ videoPlaying: false, videoPosMs: positionMs() });
  });

  const seekTo = (wantedMs: number, playing = videoPlaying): void => {
    const ms = Math.round(clamp(wantedMs, 0, durationMs));
    player.currentTime = ms / 1000;
    onChange({ videoPosMs: ms, videoPlaying: playing && ms < durationMs });
  };
  return {
    player,
    surface,
    status: status === 'blocked' && !videoPlaying ? 'ready' : status,
    durationMs,
    isMuted,
    setMuted,
    positionMs,
    seekTo,
    togglePlaying() {
      const isOver = durationMs > 0 && positionMs() >= durationMs - END_MARGIN_MS;
      if (status === 'blocked') setStatus('ready');
      if (!videoPlaying && isOver) seekTo(0, true);
      else onChange({ videoPosMs: positionMs(), videoPlaying: !videoPlaying });
    },
    unblock() {
      setStatus('ready');
      void play();
    },
  };
}
