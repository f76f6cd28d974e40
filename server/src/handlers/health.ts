import { healthSchema, PRODUCT_ID, PROTOCOL_VERSION, type Health } from '@paperless/shared';
import type { FastifyRequest } from 'fastify';
import type { Config } from '../config';
import type { MeetingService } from '../meetings/service';
import { inviteUrlFor, readNetwork, type Arrival, type Listener } from '../startup/reachable';
import { refusals, type Api } from './api';
import { isForwarded } from './proxies';

function arrivalOf(request: FastifyRequest): Arrival {
  const { hostname, socket } = request;
  return { hostname, localAddress: socket.localAddress ?? '', forwarded: isForwarded(request) };
}

export function healthRoute(
  api: Api,
  service: MeetingService,
  config: Config,
  listener: () => Listener,
): void {
  api.get(
    '/health',
    { schema: { summary: 'Check the server', response: { 200: healthSchema, ...refusals } } },
    async (request): Promise<Health> => ({
      product: PRODUCT_ID,
      protocol: PROTOCOL_VERSION,
      serverId: await service.readServerId(),
      hostingKeyNeeded: config.HOSTING_KEY !== undefined,
      limits: service.limits,
      publicKey: service.publicKey,
      inviteUrl: inviteUrlFor(arrivalOf(request), listener(), await readNetwork()),
    }),
  );
}
