import { fileURLToPath } from 'node:url';
import { runCommand } from './command';

await runCommand({
  now: () => Date.now(),
  webDir: fileURLToPath(new URL('../web', import.meta.url)),
});
