import copy from 'copy-to-clipboard';

export function onLink(listener: (link: string) => void): void {
  if (location.pathname === '/') return;
  const link = location.href;
  // Or a reload would bring the invitation back, long after it was answered.
  history.replaceState(null, '', '/');
  listener(link);
}

export const LINK_HANDOVER: 'share' | 'copy' = 'copy';

/** The browser's own clipboard interface is missing on plain HTTP. */
export async function passLinkOn(link: string): Promise<void> {
  if (!(await copy(link))) throw new Error('The browser refused to copy.');
}
