import Fastify, { LogController, type FastifyServerOptions } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Config } from './config';
import { Refused } from './errors';
import type { Api } from './handlers/api';
import { healthRoute } from './handlers/health';
import { materialRoutes } from './handlers/materials';
import { meetingRoutes } from './handlers/meetings';
import { openApiRoute } from './handlers/openApi';
import { warnOfUntrustedProxies } from './handlers/proxies';
import { sendRefusal } from './handlers/refusals';
import { seatRoutes } from './handlers/seats';
import { secure } from './handlers/security';
import { socketRoute } from './handlers/socket';
import { webRoutes } from './handlers/web';
import type { Files } from './meetings/files';
import type { MeetingService } from './meetings/service';
import { isWithin } from './network';
import type { Gateway } from './realtime/gateway';
import type { Tls } from './startup/certificate';
import type { Listener } from './startup/reachable';

export function createApi(config: Config, tls?: Tls): Api {
  const proxies = config.TRUSTED_PROXIES;
  const options: FastifyServerOptions & { https: unknown } = {
    https: tls ? { cert: tls.cert, key: tls.key } : null,
    logger: { level: config.LOG_LEVEL, base: null },
    // Fastify's own lines hold addresses and URLs.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: proxies.length > 0 && ((address) => isWithin(address, proxies)),
    bodyLimit: 16_384,
    // Two minutes, and enough for the largest file at under 2 Mbit/s.
    requestTimeout: 120_000 + 5_000 * config.MAX_FILE_MB,
    forceCloseConnections: true,
    return503OnClosing: false,
    frameworkErrors: sendRefusal,
  };
  return Fastify(options).withTypeProvider();
}

/** An empty body is no body, whatever content type the device's HTTP library put on it. */
function acceptEmptyBodies(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}

export interface Backend {
  config: Config;
  service: MeetingService;
  files: Files;
  gateway: Gateway;
  listener: () => Listener;
}

export async function addRoutes(api: Api, backend: Backend): Promise<void> {
  const { config, service, files, gateway, listener } = backend;
  api.setValidatorCompiler(validatorCompiler);
  // The answers' schemas type the handlers and fill the OpenAPI document; they are not run.
  api.setSerializerCompiler(() => JSON.stringify);
  api.setErrorHandler(sendRefusal);
  await secure(api, config);
  warnOfUntrustedProxies(api, config);
  api.setNotFoundHandler((request, reply) =>
    sendRefusal(new Refused('unknownRoute'), request, reply),
  );
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  acceptEmptyBodies(api);

  await openApiRoute(api);
  healthRoute(api, service, config, listener);
  meetingRoutes(api, service, config.HOSTING_KEY);
  seatRoutes(api, service);
  socketRoute(api, gateway);
  await api.register((scope: Api, _options, done) => {
    materialRoutes(scope, files);
    done();
  });
  await api.register(async (scope: Api) => config.WEB_DIR && webRoutes(scope, config.WEB_DIR));
}
