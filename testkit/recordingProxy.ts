import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline, type Readable } from 'node:stream';
import { WebSocket, WebSocketServer } from 'ws';

export interface RecordingProxy {
  url: string;
  /** All that has crossed in either direction: addresses, headers, bodies and socket frames. */
  record: () => Buffer;
  close: () => Promise<void>;
}

/** A listener on the network. It undoes framing, masking and compression, as a real one would. */
export async function startRecordingProxy(targetUrl: string): Promise<RecordingProxy> {
  // One list per body, so that what was split in transit is whole again in the record.
  const pieces: Buffer[][] = [];
  const note = (...texts: (string | undefined)[]): void =>
    void pieces.push([Buffer.from(texts.join('\n'))]);
  function tapped(body: Readable): Readable {
    const own: Buffer[] = [];
    pieces.push(own);
    return body.on('data', (piece: Buffer) => own.push(piece));
  }

  const server = createServer((request, response) => {
    const { method, url: path, rawHeaders } = request;
    note(path, ...rawHeaders);
    const headers = { ...request.headers, 'accept-encoding': 'identity' };
    const upstream = forward(targetUrl, { method, path, headers }, (answer) => {
      note(...answer.rawHeaders);
      response.writeHead(answer.statusCode ?? 502, answer.headers);
      pipeline(tapped(answer), response, () => undefined);
    });
    tapped(request).pipe(upstream.on('error', () => response.destroy()));
  });

  const sockets = new WebSocketServer({ server }).on('connection', (client, request) => {
    note(request.url, ...request.rawHeaders);
    const upstream = new WebSocket(targetUrl.replace('http', 'ws') + request.url);
    const opened = new Promise((resolve) => upstream.once('open', resolve));
    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      from.on('error', () => to.terminate());
      from.on('close', (code) => (code >= 4000 ? to.close(code) : to.close()));
      from.on('message', (frame: Buffer, binary) => {
        pieces.push([frame]);
        void opened.then(() => to.send(frame, { binary }));
      });
    }
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    record: () => Buffer.concat(pieces.flat()),
    async close() {
      sockets.clients.forEach((client) => client.terminate());
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
