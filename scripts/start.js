import { existsSync } from 'node:fs';
import { runTypeScript } from './bootstrap.js';

runTypeScript('scripts/build/main.ts');
if (existsSync('.env')) process.loadEnvFile();
// The server takes over this process, so flags and signals reach it directly.
await import('../dist/server/cli.js');
