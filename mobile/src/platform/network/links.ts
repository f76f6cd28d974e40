import { AppState, Linking, Share } from 'react-native';

/** Tells of the link that opened the app, and of every later one. */
export function onLink(listener: (link: string) => void): void {
  let opener: string | null = null;
  async function readOpener(): Promise<void> {
    const link = await Linking.getInitialURL();
    if (link && link !== opener) listener(link);
    opener = link;
  }
  void readOpener();
  // Android can start a new activity, by a new link, on JavaScript that is still running.
  AppState.addEventListener('change', (state) => state === 'active' && void readOpener());
  Linking.addEventListener('url', ({ url }) => listener(url));
}

/** How `passLinkOn` hands a link over. */
export const LINK_HANDOVER: 'share' | 'copy' = 'share';

export async function passLinkOn(link: string): Promise<void> {
  await Share.share({ message: link });
}
