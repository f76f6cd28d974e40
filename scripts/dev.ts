// The server restarts and the app refreshes as their sources change. The app expects both on one
// origin, so a proxy stands in front of them.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { createProxyServer } from 'httpxy';
import { freePort } from '../testkit/freePort';
import { copyPdfJs } from './build/web';
import { EXPO_CLI, EXPO_SETTINGS } from './expo';
import { fromRoot, root } from './paths';

const SERVER_PATHS = /^\/(health|meetings|openapi\.json|pdfjs)\b/;

if (existsSync('.env')) process.loadEnvFile();
const { PORT = '8080', APP_PORT = '8090' } = process.env;
const appUrl = `http://localhost:${APP_PORT}`;
const metroPort = await freePort();

const WEB_DIR = fromRoot('dist/dev');
await copyPdfJs(WEB_DIR);
await writeFile(`${WEB_DIR}/index.html`, `<meta http-equiv="refresh" content="0; url=${appUrl}">`);

function run(args: string[], cwd: string, env: NodeJS.ProcessEnv): void {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  child.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => child.kill());
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

const watch = [fromRoot('node_modules/tsx/dist/cli.mjs'), 'watch', '--clear-screen=false'];
run([...watch, 'server/src/cli.ts', ...process.argv.slice(2)], root, { PORT, WEB_DIR });
run([EXPO_CLI, 'start', '--localhost', '--port', String(metroPort)], fromRoot('mobile'), {
  ...EXPO_SETTINGS,
  // Under CI, Expo watches no files.
  CI: undefined,
});

const proxy = createProxyServer();
function routeOf({ url = '' }: IncomingMessage): { target: string } {
  return { target: `http://127.0.0.1:${SERVER_PATHS.test(url) ? PORT : metroPort}` };
}
createServer((request, response) => {
  proxy.web(request, response, routeOf(request)).catch(() => response.destroy());
})
  .on('upgrade', (request, socket: Socket, head) => {
    proxy.ws(request, socket, routeOf(request), head).catch(() => socket.destroy());
  })
  .listen(Number(APP_PORT), '127.0.0.1', () => console.log(`The app, with hot reload: ${appUrl}`));
