import { ServerResponse, type IncomingMessage } from 'node:http';
import { refusal } from '@paperless/shared';
import { Refused } from '../errors';
import type { Gateway } from '../realtime/gateway';
import { addressOf, meetingParams, refusals, type Api } from './api';

function destroy(this: { destroy: () => void }): void {
  this.destroy();
}

/**
 * An upgrade passes through Fastify like any request, for its limits and refusals. Unlike with
 * @fastify/websocket, nothing of that request then stays in memory beside the socket.
 */
export function socketRoute(api: Api, gateway: Gateway): void {
  const upgrades = new WeakSet<IncomingMessage>();

  api.server.on('upgrade', (request: IncomingMessage, _socket, head: Buffer) => {
    const { socket } = request;
    socket.on('error', destroy);
    if (head.length > 0) socket.unshift(head);
    upgrades.add(request);
    const response = new ServerResponse(request);
    response.shouldKeepAlive = false;
    try {
      response.assignSocket(socket);
    } catch {
      // It was pipelined behind a request that is still being answered.
      return void socket.destroy();
    }
    response.once('finish', () => socket.destroySoon());
    api.routing(request, response);
  });

  api.get(
    '/meetings/:id/socket',
    {
      exposeHeadRoute: false,
      schema: {
        summary: "Open the meeting's WebSocket, which protocol.md describes",
        params: meetingParams,
        response: refusals,
      },
    },
    (request, reply) => {
      const { raw } = request;
      if (!upgrades.has(raw)) {
        throw new Refused(refusal('invalid', { message: 'Connect here with a WebSocket.' }));
      }
      const address = addressOf(request);
      gateway.checkRoomFor(address);
      reply.hijack();
      reply.raw.detachSocket(raw.socket);
      raw.socket.off('error', destroy);
      gateway.accept(raw, request.params.id, address);
    },
  );
}
