import { findProgram } from '../../testkit/programs';
import { WINDOW, type EngineKind } from './engine';

const executablePath = findProgram('firefox-esr', 'firefox');

export const firefox: EngineKind = {
  name: 'Firefox',
  isInstalled: executablePath !== undefined,

  async start(home, socksPort) {
    const { launch } = await import('puppeteer-core');
    const browser = await launch({
      browser: 'firefox',
      executablePath,
      defaultViewport: WINDOW,
      env: { PATH: process.env.PATH, HOME: home },
      extraPrefsFirefox: {
        'network.proxy.type': 1,
        'network.proxy.socks': '127.0.0.1',
        'network.proxy.socks_port': socksPort,
        'network.proxy.socks5_remote_dns': true,
        'network.proxy.allow_bypass': false,
        'network.proxy.failover_direct': false,
      },
    });
    const page = await browser.newPage();
    page.on('dialog', (dialog) => void dialog.accept());
    return {
      goTo: (url) => page.goto(url),
      evaluate: (work, argument) => page.evaluate(work, argument),
      async stroke(first, ...rest) {
        await page.mouse.move(...first);
        await page.mouse.down();
        for (const point of rest) await page.mouse.move(...point);
        await page.mouse.up();
      },
      type: (text) => page.keyboard.type(text),
      chooseFiles: async (paths) => (await page.$('input[type=file]')).uploadFile(...paths),
      screenshot: async () => Buffer.from(await page.screenshot()),
      close: () => browser.close(),
    };
  },
};
