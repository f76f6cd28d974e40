import { request as forward, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect } from 'node:net';
import type { Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';

export type Fault =
  /** Closes the connection: before the server sees the request, or after part of the answer. */
  | { kind: 'cut'; afterBytes?: number }
  /** Holds back the answer past `afterBytes`, or a socket's frames, until the fault is lifted. */
  | { kind: 'stall'; afterBytes?: number }
  /** Nothing arrives and nothing closes, at either end. The connection stays dead for good. */
  | { kind: 'blackHole' }
  /** Changes one byte in the middle of an HTTP answer. */
  | { kind: 'corrupt' }
  /** The server does what was asked, and its answer never arrives. */
  | { kind: 'loseAnswer' }
  /** Answers with a sign-in page, like hotel Wi-Fi. */
  | { kind: 'portal'; status?: number };

export type ActiveFault = Fault & { lifted: Promise<void> };

const PORTAL_PAGE = '<!doctype html><title>Guest Wi-Fi</title><h1>Sign in to continue</h1>';

async function deliver(
  answer: IncomingMessage,
  response: ServerResponse,
  fault: ActiveFault | undefined,
): Promise<void> {
  const body = await buffer(answer);
  if (fault?.kind === 'loseAnswer') return void response.destroy();
  if (fault?.kind === 'corrupt' && body.length > 0) {
    const middle = body.length >> 1;
    body.writeUInt8(body.readUInt8(middle) ^ 0xff, middle);
  }
  // Browsers silently repeat a request that fails on a reused connection, which would hide faults.
  response.writeHead(answer.statusCode ?? 502, { ...answer.headers, connection: 'close' });
  if (fault?.kind !== 'cut' && fault?.kind !== 'stall') return void response.end(body);

  const { afterBytes = 0 } = fault;
  await new Promise((written) => response.write(body.subarray(0, afterBytes), written));
  if (fault.kind === 'cut') return void response.destroy();
  await fault.lifted;
  response.end(body.subarray(afterBytes));
}

export function relayRequest(
  target: URL,
  request: IncomingMessage,
  response: ServerResponse,
  fault: ActiveFault | undefined,
): void {
  if (fault?.kind === 'blackHole') return;
  if (fault?.kind === 'cut' && fault.afterBytes === undefined) return void response.destroy();
  if (fault?.kind === 'portal') {
    response.writeHead(fault.status ?? 200, { 'content-type': 'text/html', connection: 'close' });
    return void response.end(PORTAL_PAGE);
  }
  const { method, url: path, headers } = request;
  const upstream = forward(target, { method, path, headers, agent: false }, (answer) => {
    deliver(answer, response, fault).catch(() => response.destroy());
  });
  upstream.on('error', () => response.destroy());
  response.on('close', () => upstream.destroy());
  request.pipe(upstream);
}

/** A WebSocket passed through byte for byte, to which a fault can happen at any time. */
export class Tunnel {
  private readonly server: Duplex;
  private dead = false;
  private losesAnswers = false;

  constructor(
    target: URL,
    readonly request: IncomingMessage,
    private readonly client: Duplex,
    fault: ActiveFault | undefined,
  ) {
    this.server = connect(Number(target.port), target.hostname).setNoDelay();
    this.join(client, this.server);
    this.join(this.server, client);
    if (fault?.kind === 'portal') {
      this.dead = true;
      const head = `HTTP/1.1 ${fault.status ?? 200} Portal\r\ncontent-type: text/html`;
      client.end(`${head}\r\nconnection: close\r\n\r\n${PORTAL_PAGE}`);
    } else if (fault) this.suffer(fault);
    if (!this.isOpen) return;

    const headers = Object.entries(request.headers).map((pair) => `${pair.join(': ')}\r\n`);
    this.server.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
  }

  get isOpen(): boolean {
    return !this.dead && !this.client.destroyed;
  }

  suffer(fault: ActiveFault): void {
    if (fault.kind === 'blackHole') this.dead = true;
    else if (fault.kind === 'stall') {
      const ends = [this.client, this.server];
      ends.forEach((end) => end.pause());
      void fault.lifted.then(() => ends.forEach((end) => end.resume()));
    } else if (fault.kind === 'loseAnswer') {
      this.losesAnswers = true;
      void fault.lifted.then(() => this.close());
    } else this.close();
  }

  close(): void {
    this.client.destroy();
    this.server.destroy();
  }

  private join(from: Duplex, to: Duplex): void {
    from.on('data', (chunk: Buffer) => {
      if (!this.dead && !(this.losesAnswers && from === this.server)) to.write(chunk);
    });
    for (const event of ['end', 'error']) from.on(event, () => this.dead || to.end());
  }
}
