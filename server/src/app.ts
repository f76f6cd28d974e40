import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import Fastify, { LogController, type FastifyServerOptions } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Config } from './config';
import { Refused, StartupError } from './errors';
import type { Api } from './handlers/api';
import { materialRoutes } from './handlers/materials';
import { meetingRoutes } from './handlers/meetings';
import { openApiRoute } from './handlers/openApi';
import { sendRefusal } from './handlers/refusals';
import { seatRoutes } from './handlers/seats';
import { secure } from './handlers/security';
import { socketRoute } from './handlers/socket';
import { webRoutes } from './handlers/web';
import type { MeetingService } from './meetings/service';
import { isWithin } from './network';
import type { Gateway } from './realtime/gateway';

function readCertificate(config: Config): { cert: Buffer; key: Buffer } | null {
  if (!config.TLS_CERT_FILE || !config.TLS_KEY_FILE) return null;
  try {
    const pair = {
      cert: readFileSync(config.TLS_CERT_FILE),
      key: readFileSync(config.TLS_KEY_FILE),
    };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    const cause = (error as Error).message;
    throw new StartupError(`Cannot use TLS_CERT_FILE and TLS_KEY_FILE: ${cause}.`);
  }
}

export function createApi(config: Config): Api {
  const proxies = config.TRUSTED_PROXIES;
  const options: FastifyServerOptions & { https: unknown } = {
    https: readCertificate(config),
    logger: { level: config.LOG_LEVEL, base: null },
    // Fastify's own lines hold addresses and URLs.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: proxies.length > 0 && ((address) => isWithin(address, proxies)),
    bodyLimit: 16_384,
    requestTimeout: 120_000,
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
  gateway: Gateway;
}

export async function addRoutes(api: Api, { config, service, gateway }: Backend): Promise<void> {
  api.setValidatorCompiler(validatorCompiler);
  // The answers' schemas type the handlers and fill the OpenAPI document; they are not run.
  api.setSerializerCompiler(() => JSON.stringify);
  api.setErrorHandler(sendRefusal);
  await secure(api, config);
  api.setNotFoundHandler((request, reply) =>
    sendRefusal(new Refused('unknownRoute'), request, reply),
  );
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  acceptEmptyBodies(api);

  await openApiRoute(api);
  meetingRoutes(api, service, config.HOSTING_KEY);
  seatRoutes(api, service);
  socketRoute(api, gateway);
  await api.register((scope: Api, _options, done) => {
    materialRoutes(scope, service);
    done();
  });
  await api.register(async (scope: Api) => config.WEB_DIR && webRoutes(scope, config.WEB_DIR));
}
