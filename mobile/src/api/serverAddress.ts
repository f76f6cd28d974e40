import { isPrivate } from '@paperless/shared';
// Domains that the public DNS never answers. An iPad is told of the same ones in app.config.ts.
import LOCAL_DOMAINS from './localDomains.json';

const SCHEME = /^[a-z][a-z0-9+.-]*:\/\//;
const HOST = /^(\[[0-9a-f:.]+\]|[a-z0-9_-]+(\.[a-z0-9_-]+)*\.?)$/;
const BARE_NAME = /^[a-z0-9_-]+$/;
const THIS_DEVICE = /^https?:\/\/(([^/]+\.)?localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/;

/** Undoes what keyboards and mail programs do to an address: capitals, spaces, full-width forms. */
export function tidyAddress(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/。/g, '.')
    .replace(/[\s\p{Cf}<>"]/gu, '')
    .toLowerCase();
}

export function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** The origins that a typed address may mean, the encrypted one first. None if it is malformed. */
export function originsOf(typed: string): string[] {
  const text = tidyAddress(typed);
  return (SCHEME.test(text) ? [text] : [`https://${text}`, `http://${text}`]).flatMap((address) => {
    const url = parseUrl(address);
    const usable = url && /^https?:$/.test(url.protocol) && HOST.test(url.hostname);
    return usable && url.username === '' ? [url.origin] : [];
  });
}

export function isEncrypted(origin: string): boolean {
  return origin.startsWith('https:');
}

function isLocalName(hostname: string): boolean {
  const name = hostname.replace(/\.$/, '');
  return BARE_NAME.test(hostname) || LOCAL_DOMAINS.some((domain) => name.endsWith(`.${domain}`));
}

/** Plain HTTP may not leave the local network. */
export function isSafeToUse(origin: string): boolean {
  const { hostname } = new URL(origin);
  return isEncrypted(origin) || isLocalName(hostname) || isPrivate(hostname.replace(/[[\]]/g, ''));
}

export function isOnThisDevice(origin: string): boolean {
  return THIS_DEVICE.test(origin);
}

export function withoutScheme(origin: string): string {
  return origin.replace(SCHEME, '');
}
