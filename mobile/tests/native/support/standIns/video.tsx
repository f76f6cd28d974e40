import { readFileSync } from 'node:fs';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import type { AppProcess } from '../appProcess';
import { SharedObject, subscribe } from '../emitter';
import { isAndroid } from '../files/disk';
import { realPath } from '../files/uris';

function durationInSeconds(bytes: Buffer) {
  const header = bytes.indexOf('mvhd');
  if (header < 0) throw new Error('Failed to load the player item: Cannot Open');
  return bytes.readUInt32BE(header + 20) / bytes.readUInt32BE(header + 16);
}

/** A released shared object has lost its native side, and only its listeners can be removed. */
function unusableOnceReleased(player) {
  let isReleased = false;
  return new Proxy(player, {
    get(_target, name) {
      if (isReleased && /^(current|play|pause|status|duration|muted)/.test(String(name))) {
        throw new Error('Cannot use shared object that was already released');
      }
      isReleased ||= name === 'release';
      return typeof player[name] === 'function' ? player[name].bind(player) : player[name];
    },
    set: (_target, name, value) => Reflect.set(player, name, value),
  });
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
    availableVideoTracks = [];
    /** Asked to play, which it does only while it is ready. */
    private wantsToPlay = false;
    private readonly appState = subscribe(app.device.events, 'appState', (state) => {
      if (state === 'background') this.pause();
    });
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
      this.setStatus('loading');
      timers.setTimeout(() => this.setStatus('readyToPlay'), app.device.videoSeekMs);
    }

    play() {
      this.want(true);
    }

    pause() {
      this.want(false);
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
        const { decodesVideo: isSupported = true } = app.device.options;
        if (isAndroid) this.availableVideoTracks = [{ isSupported }];
        else if (!isSupported) throw new Error('Failed to load the player item: Cannot Decode');
        this.emit('sourceLoad', { videoSource: source, duration: this.duration });
        this.setStatus('readyToPlay');
      } catch ({ message }) {
        this.setStatus('error', { message });
      }
    }

    release() {
      timers.clearTimeout(this.timer);
      this.appState.remove();
      super.release();
    }

    /** The native player obeys on its own thread, a moment later. */
    private want(toPlay: boolean) {
      void app.later(() => {
        this.wantsToPlay = toPlay;
        this.setPlaying(toPlay && this.status === 'readyToPlay');
      });
    }

    private setStatus(status: string, error?: { message: string }) {
      const oldStatus = this.status;
      this.status = status;
      this.setPlaying(this.wantsToPlay && status === 'readyToPlay');
      void app.later(() => this.emit('statusChange', { status, oldStatus, error }));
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
        if (this.currentTime !== this.duration) return this.keepTime();
        // At its end, Android's player is idle and still wants to play.
        this.wantsToPlay = isAndroid;
        this.setStatus(isAndroid ? 'idle' : 'readyToPlay');
        this.emit('playToEnd');
      };
      this.timer = timers.setTimeout(tick, 250);
    }
  }

  return {
    useVideoPlayer(source, setUp) {
      const key = JSON.stringify(source);
      const player = useMemo(() => {
        const created = unusableOnceReleased(new VideoPlayer(JSON.parse(key)));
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
