import { readFileSync } from 'node:fs';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import type { AppProcess } from '../appProcess';
import { SharedObject } from '../emitter';
import { realPath } from '../files/uris';

function durationInSeconds(bytes: Buffer) {
  const header = bytes.indexOf('mvhd');
  if (header < 0) throw new Error('Failed to load the player item: Cannot Open');
  return bytes.readUInt32BE(header + 20) / bytes.readUInt32BE(header + 16);
}

/**
 * expo-video, which opens the real file and keeps time. Its view has the testID `native-video`,
 * and `props.player` has `currentTime`, `playing`, `muted` and the `seeks` made.
 */
export function createVideo(app: AppProcess) {
  const { now, globals: timers } = app.clock;

  class VideoPlayer extends SharedObject {
    status = 'idle';
    playing = false;
    muted = false;
    duration = 0;
    timeUpdateEventInterval = 0;
    readonly seeks: number[] = [];
    private position = { seconds: 0, at: now() };
    private timer = 0;

    constructor(source) {
      super();
      this.replace(source);
    }

    get currentTime() {
      const played = this.playing ? (now() - this.position.at) / 1000 : 0;
      return Math.min(this.position.seconds + played, this.duration || Infinity);
    }

    set currentTime(seconds: number) {
      this.seeks.push(seconds);
      this.position = { seconds, at: now() };
    }

    play() {
      this.setPlaying(true);
    }

    pause() {
      this.setPlaying(false);
    }

    replace(source) {
      void this.replaceAsync(source);
    }

    async replaceAsync(source) {
      if (!source) return this.setStatus('idle');
      this.setStatus('loading');
      try {
        const path = realPath(app.device.disk, source.uri ?? source);
        this.duration = await app.later(() => durationInSeconds(readFileSync(path)));
        this.emit('sourceLoad', { videoSource: source, duration: this.duration });
        this.setStatus('readyToPlay');
      } catch ({ message }) {
        this.setStatus('error', { message });
      }
    }

    release() {
      timers.clearTimeout(this.timer);
      super.release();
    }

    private setStatus(status: string, error?: { message: string }) {
      const oldStatus = this.status;
      this.status = status;
      this.emit('statusChange', { status, oldStatus, error });
    }

    private setPlaying(isPlaying: boolean) {
      if (isPlaying === this.playing) return;
      this.position = { seconds: this.currentTime, at: now() };
      this.playing = isPlaying;
      void app.later(() => this.emit('playingChange', { isPlaying, oldIsPlaying: !isPlaying }));
      this.keepTime();
    }

    private keepTime() {
      timers.clearTimeout(this.timer);
      if (!this.playing) return;
      const tick = () => {
        if (this.timeUpdateEventInterval)
          this.emit('timeUpdate', { currentTime: this.currentTime });
        if (this.currentTime !== this.duration) return this.keepTime();
        this.pause();
        this.emit('playToEnd');
      };
      this.timer = timers.setTimeout(tick, this.timeUpdateEventInterval * 1000 || 250);
    }
  }

  return {
    useVideoPlayer(source, setUp) {
      const key = JSON.stringify(source);
      const player = useMemo(() => {
        const created = new VideoPlayer(JSON.parse(key));
        setUp?.(created);
        return created;
        // eslint-disable-next-line react-hooks/exhaustive-deps -- only a new source makes a new player
      }, [key]);
      useEffect(() => () => player.release(), [player]);
      return player;
    },
    VideoView: (props) => <View {...props} testID="native-video" />,
  };
}
