import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from '../../testkit/browser';
import { succeeds } from './command';

export async function installBrowserIfMissing(): Promise<void> {
  if (findChromium() || existsSync(chromium.executablePath())) return;
  if (existsSync('/etc/debian_version')) {
    const apt = `${process.getuid?.() === 0 ? '' : 'sudo -n '}apt-get -qq`;
    await succeeds(`${apt} update && ${apt} install -y chromium fonts-noto-cjk`, {
      DEBIAN_FRONTEND: 'noninteractive',
    });
  }
  if (!findChromium()) await succeeds('npx playwright install chromium');
}
