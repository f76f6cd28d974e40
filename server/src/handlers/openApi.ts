import swagger from '@fastify/swagger';
import { HOSTING_KEY_HEADER, PROTOCOL_VERSION } from '@paperless/shared';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './api';

/** Describes the routes that are added after it, at `/openapi.json`. */
export async function openApiRoute(api: Api): Promise<void> {
  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Paperless Meeting', version: String(PROTOCOL_VERSION) },
      components: {
        securitySchemes: {
          seatKey: {
            type: 'http',
            scheme: 'bearer',
            description: '64 random hex digits that a device makes up for each meeting',
          },
          hostingKey: { type: 'apiKey', in: 'header', name: HOSTING_KEY_HEADER },
        },
      },
    },
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}
