import type { FastifyRequest } from 'fastify';
import type { Config } from '../config';
import { isWithin } from '../network';
import type { Api } from './api';

const FORWARDING_HEADERS = ['x-forwarded-for', 'x-real-ip', 'forwarded'];
/** Any device can send such a header, and must not fill the log with it. */
const MOST_WARNINGS = 10;

export function isForwarded({ headers }: FastifyRequest): boolean {
  return FORWARDING_HEADERS.some((name) => name in headers);
}

/** Behind a proxy that is not trusted, all guests share one address and so one lockout. */
export function warnOfUntrustedProxies(api: Api, { TRUSTED_PROXIES }: Config): void {
  const warned = new Set<string>();
  api.addHook('onRequest', (request, _reply, done) => {
    const proxy = request.socket.remoteAddress?.replace('::ffff:', '') ?? '';
    const isNews = isForwarded(request) && !warned.has(proxy) && warned.size < MOST_WARNINGS;
    if (isNews && !isWithin(proxy, TRUSTED_PROXIES)) {
      warned.add(proxy);
      api.log.warn(
        `A request was forwarded by ${proxy}. If that is your proxy, set TRUSTED_PROXIES=${proxy}, or one guest's wrong passwords will lock out all.`,
      );
    }
    done();
  });
}
