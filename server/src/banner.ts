import { networkInterfaces, type NetworkInterfaceInfo } from 'node:os';
import type { AddressInfo } from 'node:net';
import QRCode from 'qrcode';
import type { Config } from './config';
import { hasWebBuild } from './handlers/web';
import { isPrivate } from '@paperless/shared';

const LOOPBACK = /^(127\.|::1$)/;
const EVERYWHERE = /^(0\.0\.0\.0|::)$/;
/** Bridges of containers and virtual machines, which no tablet can reach. */
const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vboxnet|vEthernet)/;

export type Interfaces = NodeJS.Dict<NetworkInterfaceInfo[]>;

function reachableHosts(listening: string, encrypted: boolean, interfaces: Interfaces): string[] {
  if (LOOPBACK.test(listening)) return [];
  if (!EVERYWHERE.test(listening)) return [listening];
  return Object.entries(interfaces)
    .flatMap(([name, addresses]) => (VIRTUAL.test(name) ? [] : (addresses ?? [])))
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
    .filter((address) => encrypted || isPrivate(address));
}

/** What the terminal says once the server listens: where it is, and how tablets get in. */
export async function bannerFor(
  config: Config,
  { address, port }: AddressInfo,
  interfaces: Interfaces = networkInterfaces(),
): Promise<string> {
  const encrypted = config.TLS_CERT_FILE !== undefined;
  const urlOf = (host: string): string =>
    `${encrypted ? 'https' : 'http'}://${host.includes(':') ? `[${host}]` : host}:${port}`;
  const local = address === '127.0.0.1' || EVERYWHERE.test(address) ? 'localhost' : address;
  const lines = [`Paperless Meeting is running at ${urlOf(local)}`];
  const urls = config.PUBLIC_URL
    ? [config.PUBLIC_URL]
    : reachableHosts(address, encrypted, interfaces).map(urlOf);

  if (urls[0]) {
    lines.push(`On tablets, open ${urls.join(' or ')}, or scan this code:`);
    lines.push(await QRCode.toString(urls[0], { type: 'terminal', small: true }));
    if (urls[0].startsWith('http:')) {
      lines.push('The connection is not encrypted, and only private addresses are let in.');
    }
  } else if (LOOPBACK.test(address)) {
    lines.push(
      'Only this computer can connect. To let tablets in, add --lan (npm start -- --lan).',
    );
  } else {
    lines.push('This computer has no private network address. Join the network of the tablets.');
  }
  if (!config.WEB_DIR || !hasWebBuild(config.WEB_DIR)) {
    lines.push('There is no web build, so only the tablet app can connect.');
  }
  return lines.join('\n');
}
