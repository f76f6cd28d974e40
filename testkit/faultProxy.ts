import { once } from 'node:events';
import { createServer as createHttpServer, type IncomingMessage } from 'node:http';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Lane, type LinkSpeed } from './faultProxyLink';
import { Tunnel, relayRequest, type ActiveFault, type Fault } from './faultProxyRelay';

export type { Fault, LinkSpeed };

export interface Match {
  method?: string;
  /** A part of the path, or a pattern for it. A meeting's WebSocket is '/socket'. */
  path?: string | RegExp;
}

export interface FaultProxy {
  url: string;
  /**
   * Applies a fault to matching requests (all by default) and to matching sockets that are already
   * open, `times` times or until the returned function lifts it.
   */
  inject: (fault: Fault, match?: Match & { times?: number }) => () => void;
  /** Lifts every fault. */
  heal: () => void;
  /** Sets the link's speed; `{}` is unlimited. */
  slow: (speed: LinkSpeed) => void;
  /** Sends new connections to another server. */
  retarget: (url: string) => void;
  /** How many matching requests have arrived, whatever happened to them. */
  count: (match?: Match) => number;
  close: () => Promise<void>;
}

interface Rule {
  fault: ActiveFault;
  match: Match;
  left: number;
  lift: () => void;
}

function matches({ method, path }: Match, request: IncomingMessage): boolean {
  const url = request.url ?? '';
  if (method !== undefined && method !== request.method) return false;
  return path instanceof RegExp ? path.test(url) : url.includes(path ?? '');
}

async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** A real proxy in front of a loopback server: a TCP link of a set speed, then the faults. */
export async function startFaultProxy(targetUrl: string): Promise<FaultProxy> {
  let target = new URL(targetUrl);
  const rules = new Set<Rule>();
  const requests: IncomingMessage[] = [];
  const tunnels: Tunnel[] = [];
  const sockets = new Set<Socket>();
  const [up, down] = [new Lane(), new Lane()];

  function take(rule: Rule, request: IncomingMessage): boolean {
    const applies = rule.left > 0 && matches(rule.match, request);
    if (applies) rule.left--;
    return applies;
  }

  function faultFor(request: IncomingMessage): ActiveFault | undefined {
    requests.push(request);
    return [...rules].find((rule) => take(rule, request))?.fault;
  }

  const relay = createHttpServer((request, response) =>
    relayRequest(target, request, response, faultFor(request)),
  ).on('upgrade', (request, client) => {
    tunnels.push(new Tunnel(target, request, client, faultFor(request)));
  });
  const relayPort = await listenOnLoopback(relay);

  const link = createServer({ allowHalfOpen: true, noDelay: true }, (client) => {
    const inner = connect({
      port: relayPort,
      host: '127.0.0.1',
      allowHalfOpen: true,
      noDelay: true,
    });
    for (const socket of [client, inner]) {
      sockets.add(socket.on('close', () => sockets.delete(socket)));
    }
    pipeline(client, up.carry(), inner, (error) => error && inner.destroy());
    pipeline(inner, down.carry(), client, (error) => error && client.destroy());
  });

  return {
    url: `http://127.0.0.1:${await listenOnLoopback(link)}`,
    inject(fault, { times = Infinity, ...match } = {}) {
      let markLifted = (): void => undefined;
      const lifted = new Promise<void>((resolve) => (markLifted = resolve));
      const lift = (): void => {
        rules.delete(rule);
        markLifted();
      };
      const rule: Rule = { fault: { ...fault, lifted }, match, left: times, lift };
      rules.add(rule);
      for (const tunnel of tunnels) {
        if (tunnel.isOpen && take(rule, tunnel.request)) tunnel.suffer(rule.fault);
      }
      return lift;
    },
    heal: () => rules.forEach((rule) => rule.lift()),
    slow: (speed) => void (up.speed = down.speed = speed),
    retarget: (url) => void (target = new URL(url)),
    count: (match = {}) => requests.filter((request) => matches(match, request)).length,
    async close() {
      tunnels.forEach((tunnel) => tunnel.close());
      sockets.forEach((socket) => socket.destroy());
      relay.closeAllConnections();
      await Promise.all([link, relay].map((server) => once(server.close(), 'close')));
    },
  };
}
