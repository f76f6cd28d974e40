import { Linking, Share } from 'react-native';

/** Tells of the link that opened the app, and of every later one. */
export function onLink(listener: (link: string) => void): void {
  void Linking.getInitialURL().then((link) => link && listener(link));
  Linking.addEventListener('url', ({ url }) => listener(url));
}

/** How `passLinkOn` hands a link over. */
export const LINK_HANDOVER: 'share' | 'copy' = 'share';

export async function passLinkOn(link: string): Promise<void> {
  await Share.share({ message: link });
}
