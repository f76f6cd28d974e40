import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Api } from './api';

/** Paths that change whenever their content does. */
const IMMUTABLE = /^\/(_expo\/static|assets|pdfjs\/\d[^/]*)\//;

export function hasWebBuild(folder: string): boolean {
  return existsSync(join(folder, 'index.html'));
}

export async function webRoutes(api: Api, folder: string): Promise<void> {
  if (!hasWebBuild(folder)) return;
  api.addHook('onRequest', (request, reply, done) => {
    const lasting = IMMUTABLE.test(request.url);
    reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    reply.header('vary', 'accept-encoding');
    done();
  });
  await api.register(fastifyStatic, {
    root: resolve(folder),
    preCompressed: true,
    cacheControl: false,
  });
  api.get('/join/*', { schema: { hide: true } }, (_request, reply) => reply.sendFile('index.html'));
}
