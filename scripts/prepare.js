import { realpathSync } from 'node:fs';
import { root, runTypeScript } from './bootstrap.js';

// npm runs this before packing, when installing from git, and after a developer's own install.
// Only the last needs no build.
const { npm_command: command, npm_config_local_prefix: project = '.' } = process.env;
const isOwnInstall =
  command !== 'pack' && command !== 'publish' && realpathSync(project) === realpathSync(root);

if (!isOwnInstall) runTypeScript('scripts/build/main.ts');
