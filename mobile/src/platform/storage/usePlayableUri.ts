/** A uri that a video player can open, once there is one. */
export function usePlayableUri(uri: string | undefined): string | undefined {
  return uri;
}
