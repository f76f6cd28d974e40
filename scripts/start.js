import { existsSync } from 'node:fs';
import { clearInterval, setInterval } from 'node:timers';
import { runTypeScript } from './bootstrap.js';

const PARENT_CHECK_MS = 100;

/** npm hands a signal to the shell between us, and some shells die without passing it on. */
function stopWithParent() {
  const parent = process.ppid;
  const check = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(check);
    process.kill(process.pid, 'SIGTERM');
  }, PARENT_CHECK_MS).unref();
}

if (process.env.npm_lifecycle_event === 'start') stopWithParent();
runTypeScript('scripts/build/main.ts');
if (existsSync('.env')) process.loadEnvFile();
// The server takes over this process, so flags and signals reach it directly.
await import('../dist/server/cli.js');
