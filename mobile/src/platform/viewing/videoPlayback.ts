import type { VideoPlayer, VideoView } from 'expo-video';

/** False if the system wants a tap first. */
export async function startPlaying(player: VideoPlayer, _view: VideoView | null): Promise<boolean> {
  player.play();
  return true;
}

/** Android plays the sound alone of a picture that it cannot decode. iOS lists its tracks later. */
export function hasPicture(player: VideoPlayer, _view: VideoView | null): boolean {
  const tracks = player.availableVideoTracks;
  return tracks.length === 0 || tracks.some(({ isSupported }) => isSupported);
}
