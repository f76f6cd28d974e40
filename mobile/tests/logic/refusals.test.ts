import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { meetingsApi } from '../../src/api/meetings';
import { openSocketChannel } from '../../src/api/socketChannel';

test("a newer server's refusal is heard as one, over HTTP and on the socket", async () => {
  const refusal = { code: 'notYetInvented', message: 'No.' };
  const server = createServer((_request, response) =>
    response.writeHead(409, { 'content-type': 'application/json' }).end(JSON.stringify(refusal)),
  );
  new WebSocketServer({ server }).on('connection', (socket) =>
    socket.send(JSON.stringify({ type: 'refused', commandId: 'c1', ...refusal })),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  vi.stubGlobal('WebSocket', WebSocket);
  const { port } = server.address() as AddressInfo;
  const meeting = { serverUrl: `http://127.0.0.1:${port}`, meetingId: 'm' };
  const heard = new Promise((onMessage) => {
    const channel = openSocketChannel(meeting, { onOpen() {}, onClose() {}, onMessage });
    onTestFinished(() => {
      channel.close();
      server.close();
      vi.unstubAllGlobals();
    });
  });

  expect(await heard).toMatchObject({ commandId: 'c1', code: 'protocolMismatch' });
  await expect(meetingsApi.status(meeting)).rejects.toMatchObject({ code: 'protocolMismatch' });
});
