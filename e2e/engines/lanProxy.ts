import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { LAN_HOST } from '../../testkit/browser';

const NO_AUTHENTICATION = Buffer.from([5, 0]);
const CONNECTED = Buffer.from([5, 0, 0, 1, 0, 0, 0, 0, 0, 0]);

/**
 * Chromium's host resolver rules for other browsers: a SOCKS5 proxy that leads the LAN's made-up
 * name to one loopback port, and nothing else anywhere.
 */
export async function startLanProxy(serverPort: number) {
  async function serve(browser: Socket) {
    await once(browser, 'data');
    browser.write(NO_AUTHENTICATION);
    const [request] = await once(browser, 'data');
    if (String(request.subarray(5, -2)) !== LAN_HOST) return browser.destroy();
    browser.write(CONNECTED);
    await pipeline(
      browser,
      connect({ port: serverPort, host: '127.0.0.1', noDelay: true }),
      browser,
    );
  }
  const proxy = createServer({ noDelay: true }, (browser) => {
    browser.on('error', () => browser.destroy());
    serve(browser).catch(() => browser.destroy());
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  return { port: (proxy.address() as AddressInfo).port, close: () => void proxy.close() };
}
