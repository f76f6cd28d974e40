import type { AddressInfo } from 'node:net';
import { addRoutes, createApi } from './app';
import { limitsOf, listenHostOf, type Config } from './config';
import { chunkStore } from './database/chunkStore';
import { meetingStore } from './database/meetingStore';
import { openPostgres } from './database/postgres';
import { openSqlite } from './database/sqlite';
import { codeOf, StartupError } from './errors';
import type { Api } from './handlers/api';
import { assembleNode } from './meetings/node';
import type { Rooms } from './meetings/rooms';
import type { Sweeper } from './meetings/sweeper';
import { Gateway } from './realtime/gateway';
import { readTls } from './startup/certificate';
import type { Listener } from './startup/reachable';
import { wrapping } from './wrapping';

export interface RunningServer {
  address: Listener;
  rooms: Rooms;
  sweeper: Sweeper;
  gateway: Gateway;
  close: () => Promise<void>;
}

async function listen(api: Api, config: Config): Promise<void> {
  const [host, port] = [listenHostOf(config), config.PORT];
  try {
    await api.ready();
    // Fastify's `listen` would log each of this machine's addresses.
    await new Promise<void>((resolve, reject) => {
      api.server.once('error', reject).listen({ host, port, backlog: 4_096 }, resolve);
    });
  } catch (error) {
    if (codeOf(error) === 'EADDRINUSE') {
      throw new StartupError(`Port ${port} is taken. Stop what uses it, or set PORT to another.`);
    }
    throw new StartupError(`Cannot listen on ${host}:${port}: ${(error as Error).message}.`);
  }
}

export async function startServer(config: Config, now: () => number): Promise<RunningServer> {
  const tls = readTls(config, now());
  const api = createApi(config, tls);
  const listener = (): Listener => ({
    ...(api.server.address() as AddressInfo),
    publicUrl: config.PUBLIC_URL,
    certificate: tls?.certificate,
  });
  const database = await (config.DATABASE_URL
    ? openPostgres(config.DATABASE_URL)
    : openSqlite(config.DATA_DIR, api.log));
  const store = meetingStore(database);
  const storage = { store, chunks: chunkStore(database), peers: database.peers };
  const server = await database.read((sql) =>
    sql.selectFrom('server').selectAll().executeTakeFirstOrThrow(),
  );
  const keyPair = { publicKey: server.public_key, privateKey: server.private_key };
  const ports = { ...storage, serverId: server.id, keyPair, wrapping, now, log: api.log };
  const { rooms, sweeper, service, files } = assembleNode(ports, config, limitsOf(config));
  const gateway = new Gateway(rooms, config.MAX_SOCKETS_PER_ADDRESS);
  await addRoutes(api, { config, service, files, gateway, listener });
  await sweeper.recover();
  await listen(api, config);
  sweeper.start();

  const close = async (): Promise<void> => {
    api.server.close();
    await Promise.all([sweeper.stop(), gateway.close()]);
    await Promise.allSettled([sweeper.savePulses()]);
    api.server.closeAllConnections();
    await api.close();
    await database.close();
  };
  return { address: listener(), rooms, sweeper, gateway, close };
}
