import type { X509Certificate } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { networkInterfaces, type NetworkInterfaceInfo } from 'node:os';
import { isPrivate } from '@paperless/shared';
import { readDefaultRoutes } from './defaultRoutes';

export const LOOPBACK = /^((::ffff:)?127\.|::1$)/;
export const EVERYWHERE = /^(0\.0\.0\.0|::)$/;
const LINK_LOCAL = /^169\.254\./;
/** Networks of containers and virtual machines, unless the default route leads through one. */
const VIRTUAL =
  /^(docker|podman|cni|lx[cd]br|br-|bridge1|veth|virbr|vmnet|vboxnet)|virtualbox|vmware/i;
const VPN = /^(u?tun|tap|wg|ppp|ipsec|zt|cscotun|gpd|nordlynx)|vpn|wireguard|tailscale|zerotier/i;
const NETWORK_LASTS_MS = 5_000;

export interface Network {
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>;
  defaultRoutes: string[];
}

export interface Listener extends Pick<AddressInfo, 'address' | 'port'> {
  publicUrl?: string;
  certificate?: X509Certificate;
}

let lastRead: { at: number; network: Promise<Network> } | undefined;

/** Read again and again, since a laptop is carried from one network to the next. */
export function readNetwork(): Promise<Network> {
  const at = performance.now();
  if (!lastRead || at - lastRead.at > NETWORK_LASTS_MS) {
    const network = readDefaultRoutes().then((defaultRoutes) => ({
      interfaces: networkInterfaces(),
      defaultRoutes,
    }));
    lastRead = { at, network };
  }
  return lastRead.network;
}

/** This machine's addresses, from the likeliest to be in the tablets' network to the least. */
function rankedAddresses({ interfaces, defaultRoutes }: Network): string[] {
  return Object.entries(interfaces)
    .flatMap(([name, infos = []]) => infos.map((info) => ({ name, ...info })))
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .flatMap(({ name, address, mac, netmask }) => {
      const route = defaultRoutes.findIndex((via) => via === name || via === address);
      if (route < 0 && VIRTUAL.test(name)) return [];
      const isTunnel = VPN.test(name) || /^[0:]+$/.test(mac) || netmask === '255.255.255.255';
      const kind = LINK_LOCAL.test(address) ? 2 : Number(isTunnel);
      return { address, kind, route: route < 0 ? defaultRoutes.length : route };
    })
    .sort((one, other) => one.kind - other.kind || one.route - other.route)
    .map(({ address }) => address);
}

/** A browser refuses an address that the certificate does not name. */
function certifiedHost(certificate: X509Certificate, addresses: string[]): string | undefined {
  const names = [...(certificate.subjectAltName ?? '').matchAll(/DNS:([\w.-]+)(?=,|$)/g)];
  return (
    names.map(([, name]) => name).find((name) => name !== 'localhost') ??
    addresses.find((address) => certificate.checkIP(address))
  );
}

export function urlOf(host: string, { certificate, port }: Listener): string {
  return `${certificate ? 'https' : 'http'}://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

/** Where other devices reach this server, if they can. */
export function reachableUrl(listener: Listener, network: Network): string | undefined {
  const { publicUrl, address, certificate } = listener;
  if (publicUrl || LOOPBACK.test(address)) return publicUrl;
  const addresses = EVERYWHERE.test(address) ? rankedAddresses(network) : [address];
  const host = certificate ? certifiedHost(certificate, addresses) : addresses.find(isPrivate);
  return host && urlOf(host, listener);
}

export interface Arrival {
  /** The name or address under which the device asked. */
  hostname: string;
  localAddress: string;
  forwarded: boolean;
}

/**
 * What one device should put in its invitations. One that came through a proxy, a name or a
 * container's published port keeps its own address, since the interfaces lie behind those.
 */
export function inviteUrlFor(
  { hostname, localAddress, forwarded }: Arrival,
  listener: Listener,
  network: Network,
): string | undefined {
  const asked = localAddress.replace('::ffff:', '');
  const isDirect = !forwarded && (LOOPBACK.test(localAddress) || hostname === asked);
  return isDirect ? reachableUrl(listener, network) : listener.publicUrl;
}
