import type { LaunchOptions } from '@playwright/test';
import { findProgram } from './programs';

/** Browsers treat localhost as secure. Under this name they behave as on a plain-HTTP LAN. */
export const LAN_HOST = 'meeting-room.test';
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export function findChromium(): string | undefined {
  return findProgram(...BROWSER_NAMES);
}

/** For chromium.launch(): the browser on PATH, else Playwright's own, able to reach loopback only. */
export function browserLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1`,
      '--no-proxy-server',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
    ],
  };
}

/** The origin under which that browser reaches a loopback server as if it were on the LAN. */
export function lanOrigin(loopbackUrl: string): string {
  const url = new URL(loopbackUrl);
  url.hostname = LAN_HOST;
  return url.origin;
}
