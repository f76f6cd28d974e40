import type { VideoPlayer, VideoView } from 'expo-video';

function elementOf(view: VideoView | null): HTMLVideoElement | undefined {
  return view?.nativeRef.current as HTMLVideoElement | undefined;
}

/** expo-video drops the promise of play(), which is the only sign of a refusal. */
export async function startPlaying(_player: VideoPlayer, view: VideoView | null): Promise<boolean> {
  try {
    await elementOf(view)?.play();
    return true;
  } catch (error) {
    return !(error instanceof DOMException && error.name === 'NotAllowedError');
  }
}

/** A browser that lacks the picture's codec plays the sound alone, and reports no error. */
export function hasPicture(_player: VideoPlayer, view: VideoView | null): boolean {
  return elementOf(view)?.videoWidth !== 0;
}
