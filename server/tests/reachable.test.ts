import { X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { makeCertificate } from '../../testkit/certificates';
import { defaultRoutesIn } from '../src/startup/defaultRoutes';
import { inviteUrlFor, reachableUrl, type Network } from '../src/startup/reachable';

const LAN = { address: '0.0.0.0', port: 8080 };

function network(addresses: Record<string, string>, ...defaultRoutes: string[]): Network {
  const entries = Object.entries({ lo: '127.0.0.1', ...addresses }).map(([name, address]) => {
    const mac = name.startsWith('corp') ? '00:00:00:00:00:00' : '02:00:00:00:00:01';
    return [name, [{ address, mac, family: 'IPv4', internal: name === 'lo' }]];
  });
  return { interfaces: Object.fromEntries(entries), defaultRoutes };
}

const OTHERS = { docker0: '172.17.0.1', tun0: '10.8.0.2', eth1: '169.254.3.4' };

test.each([
  ['Wi-Fi beside Docker, a VPN and a link-local port', { ...OTHERS, wlan0: '192.168.1.5' }, []],
  ['Wi-Fi while a VPN has the default route', { ...OTHERS, wlan0: '192.168.1.5' }, ['tun0']],
  ['Wi-Fi beside a tunnel of any name', { corp: '10.9.0.2', en0: '192.168.1.5' }, ['corp']],
  ['the port with the default route', { eth0: '10.0.0.7', en0: '192.168.1.5' }, ['en0', 'eth0']],
  ['a bridge that has the default route', { ...OTHERS, 'br-lan': '192.168.1.5' }, ['br-lan']],
  ['the private one of two ports', { eth0: '203.0.113.9', eth1: '192.168.1.5' }, ['eth0']],
  [
    'Wi-Fi on Windows, beside WSL and a VPN',
    {
      'vEthernet (WSL)': '172.20.0.1',
      OpenVPN: '10.8.0.2',
      Ethernet: '10.1.1.1',
      'Wi-Fi': '192.168.1.5',
    },
    ['10.8.0.2', '192.168.1.5'],
  ],
])('the invitation names %s', (_case, addresses, routes) => {
  expect(reachableUrl(LAN, network(addresses, ...routes))).toBe('http://192.168.1.5:8080');
});

test('with nothing better it names a VPN, then a link-local address, and never Docker', () => {
  const { tun0, eth1, docker0 } = OTHERS;
  expect(
    [OTHERS, { docker0, eth1 }, { docker0 }].map((all) => reachableUrl(LAN, network(all))),
  ).toEqual([`http://${tun0}:8080`, `http://${eth1}:8080`, undefined]);
});

test('with a certificate it names a host that the certificate covers', () => {
  const folder = mkdtempSync(join(tmpdir(), 'paperless-reachable-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const urlFor = (names: string) => {
    const pem = readFileSync(makeCertificate(folder, names).TLS_CERT_FILE);
    return reachableUrl(
      { ...LAN, certificate: new X509Certificate(pem) },
      network({ en0: '10.0.0.7' }),
    );
  };
  expect(['DNS:*.a.test,DNS:meet.test', 'IP:10.0.0.7', 'DNS:*.a.test'].map(urlFor)).toEqual([
    'https://meet.test:8080',
    'https://10.0.0.7:8080',
    undefined,
  ]);
});

test('a device behind a proxy or a published port keeps its own address', () => {
  const machine = network({ tun0: '10.8.0.2', eth0: '172.17.0.2' }, 'eth0');
  const urlFor = (hostname: string, localAddress: string, forwarded = false, more = {}) =>
    inviteUrlFor({ hostname, localAddress, forwarded }, { ...LAN, ...more }, machine);
  expect(urlFor('localhost', '127.0.0.1')).toBe('http://172.17.0.2:8080');
  expect(urlFor('10.8.0.2', '10.8.0.2')).toBe('http://172.17.0.2:8080');
  expect(urlFor('192.168.1.5', '172.17.0.2')).toBeUndefined();
  expect(urlFor('meet.test', '127.0.0.1', true)).toBeUndefined();
  expect(urlFor('node-1', '127.0.0.1', true, { publicUrl: 'https://a.test' })).toBe(
    'https://a.test',
  );
});

test('finds the default routes in the tables of Linux, macOS and Windows', () => {
  const linux = `Iface\tDestination\tGateway \tFlags\tRefCnt\tUse\tMetric\tMask\t\tMTU\tWindow\tIRTT
wlan0\t00000000\t0101A8C0\t0003\t0\t0\t600\t00000000\t0\t0\t0
tun0\t00000000\t0100080A\t0003\t0\t0\t0\t00000080\t0\t0\t0
eth0\t00000000\t0100000A\t0003\t0\t0\t100\t00000000\t0\t0\t0
eth0\t0000000A\t00000000\t0001\t0\t0\t100\t00FFFFFF\t0\t0\t0`;
  const mac = `Destination        Gateway            Flags               Netif Expire
default            link#22            UCSg                utun4
default            192.168.1.1        UGScIg                en0
127                127.0.0.1          UCS                   lo0`;
  const windows = `Netzwerkziel    Netzwerkmaske          Gateway    Schnittstelle Metrik\r
          0.0.0.0          0.0.0.0      192.168.1.1      192.168.1.5     35\r
          0.0.0.0          0.0.0.0   Auf Verbindung         10.8.0.2      5\r
          0.0.0.0          0.0.0.0      192.168.1.1  Standard\r`;
  expect(defaultRoutesIn(linux, 'linux')).toEqual(['eth0', 'wlan0']);
  expect(defaultRoutesIn(mac, 'bsd')).toEqual(['utun4', 'en0']);
  expect(defaultRoutesIn(windows, 'win32')).toEqual(['10.8.0.2', '192.168.1.5']);
});
