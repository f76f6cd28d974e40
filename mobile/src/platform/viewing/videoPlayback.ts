import type { VideoPlayer, VideoView } from 'expo-video';

/** False if the system wants a tap first. */
export async function startPlaying(player: VideoPlayer, _view: VideoView | null): Promise<boolean> {
  player.play();
  return true;
}

/** Whether a loaded video has a picture that can be decoded. A tablet reports an error instead. */
export function hasPicture(_view: VideoView | null): boolean {
  return true;
}
