import type { Socket } from 'node:net';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { isPrivate, refusal } from '@paperless/shared';
import type { Config } from '../config';
import { Refused } from '../errors';
import { isWithin } from '../network';
import { addressOf, type Api } from './api';

const SELF = "'self'";
const OWN_OR_MADE = [SELF, 'blob:', 'data:'];

/** No upgrade-insecure-requests: on a plain-HTTP LAN it would break every request. */
const CONTENT_POLICY = {
  'default-src': [SELF],
  // pdf.js decodes scans in WebAssembly.
  'script-src': [SELF, "'wasm-unsafe-eval'"],
  'worker-src': [SELF, 'blob:'],
  // react-native-web writes its styles inline.
  'style-src': [SELF, "'unsafe-inline'"],
  'img-src': OWN_OR_MADE,
  'media-src': OWN_OR_MADE,
  'font-src': OWN_OR_MADE,
  'connect-src': OWN_OR_MADE,
  'object-src': ["'none'"],
  'base-uri': [SELF],
  'form-action': [SELF],
  'frame-ancestors': ["'none'"],
};

export function mayUsePlainHttp(address: string, config: Config): boolean {
  return isPrivate(address) || isWithin(address, config.TRUSTED_PROXIES);
}

export async function secure(api: Api, config: Config): Promise<void> {
  const encrypted = config.TLS_CERT_FILE !== undefined;
  if (!encrypted) {
    api.server.prependListener('connection', (socket: Socket) => {
      if (!mayUsePlainHttp(socket.remoteAddress ?? '', config)) socket.destroy();
    });
  }
  await api.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: encrypted && { includeSubDomains: false },
    // On plain HTTP, browsers ignore these two and say so in the console.
    crossOriginOpenerPolicy: encrypted,
    originAgentCluster: encrypted,
    xFrameOptions: { action: 'deny' },
  });
  await api.register(rateLimit, {
    max: config.MAX_REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: addressOf,
    errorResponseBuilder: (_request, { ttl }) =>
      new Refused(refusal('tooFast', { retryAfterMs: ttl })),
  });
}
