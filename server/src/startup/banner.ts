import QRCode from 'qrcode';
import { hasWebBuild } from '../handlers/web';
import { EVERYWHERE, LOOPBACK, reachableUrl, readNetwork, urlOf, type Listener } from './reachable';

/** What the terminal says once the server listens: where it is, and how tablets get in. */
export async function bannerFor(listener: Listener, webDir?: string): Promise<string> {
  const { address, certificate } = listener;
  const local = address === '127.0.0.1' || EVERYWHERE.test(address) ? 'localhost' : address;
  const lines = [`Paperless Meeting is running at ${urlOf(local, listener)}`];
  const url = reachableUrl(listener, await readNetwork());

  if (url) {
    lines.push(`On tablets, open ${url}, or scan this code:`);
    lines.push(await QRCode.toString(url, { type: 'terminal', small: true }));
    if (url.startsWith('http:')) {
      lines.push('The connection is not encrypted, and only private addresses are let in.');
    }
  } else if (LOOPBACK.test(address)) {
    lines.push(
      'Only this computer can connect. To let tablets in, add --lan (npm start -- --lan).',
    );
  } else if (certificate) {
    lines.push('Set PUBLIC_URL to the address that tablets should open.');
  } else {
    lines.push('This computer has no private network address. Join the network of the tablets.');
  }
  if (!webDir || !hasWebBuild(webDir)) {
    lines.push('There is no web build, so only the tablet app can connect.');
  }
  return lines.join('\n');
}
