import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { version } from '../../package.json';
import { readConfig } from './config';
import { StartupError } from './errors';
import { keepHeapTight } from './memory';
import { startServer, type RunningServer } from './server';
import { bannerFor } from './startup/banner';

const HELP = `Usage: paperless-meeting [--lan]

Serves Paperless Meeting: its API, its sockets and the web app, on one port.

Options:
  --lan          Let tablets on your private network in, over plain HTTP
  -h, --help     Show this help
  -v, --version  Show the version

Settings, from the environment or a .env file in this folder:
  PORT                         The port (8080)
  DATA_DIR                     The folder of the SQLite database (./data)
  DATABASE_URL                 Use PostgreSQL instead: postgres://user:password@host/name
  PUBLIC_URL                   The address for invitations, such as https://meet.example.org
  TLS_CERT_FILE, TLS_KEY_FILE  Serve HTTPS, to every address
  TRUSTED_PROXIES              The addresses of your reverse proxies
  MAX_FILES, MAX_FILE_MB       Per meeting (5), and per file (1)
  MAX_DEVICES                  Per meeting (5)
  HOSTING_KEY                  Needed to create a meeting, if set

docs/self-hosting.md lists the rest.`;

const OPTIONS = {
  lan: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
} as const;

export interface Surroundings {
  now: () => number;
  /** Where the web build is, unless WEB_DIR says otherwise. */
  webDir?: string;
}

function readOptions(): Partial<Record<keyof typeof OPTIONS, boolean>> {
  try {
    return parseArgs({ options: OPTIONS }).values;
  } catch (error) {
    throw new StartupError(`${(error as Error).message.split('. ')[0]}. See --help.`);
  }
}

async function serve({ now, webDir }: Surroundings): Promise<RunningServer | undefined> {
  const options = readOptions();
  if (options.help || options.version) return void console.log(options.help ? HELP : version);
  if (existsSync('.env')) process.loadEnvFile();
  const settings = readConfig(process.env);
  const config = {
    ...settings,
    LAN: options.lan ?? settings.LAN,
    WEB_DIR: settings.WEB_DIR ?? webDir,
  };
  keepHeapTight();
  const server = await startServer(config, now);

  // Ctrl+C under npm arrives twice: from the terminal, and passed on by npm.
  let closing: Promise<void> | undefined;
  const shutDown = (): void => void (closing ??= server.close().finally(() => process.exit()));
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
  console.log(await bannerFor(server.address, config.WEB_DIR));
  return server;
}

/** Runs the `paperless-meeting` command. A reason not to start is one line and exit code 1. */
export async function runCommand(surroundings: Surroundings): Promise<RunningServer | undefined> {
  try {
    return await serve(surroundings);
  } catch (error) {
    const { message, cause } = error as Error;
    const detail = cause instanceof Error ? ` ${cause.message}` : '';
    console.error(error instanceof StartupError ? message : `Cannot start: ${message}${detail}`);
    process.exit(1);
  }
}
