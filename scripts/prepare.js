// npm runs this before packing, when installing from git, and after a developer's own install.
import { existsSync, realpathSync } from 'node:fs';
import { basename } from 'node:path';
import { root, runTypeScript } from './bootstrap.js';

const { env } = process;
const isThisFolder = (path) => existsSync(path) && realpathSync(path) === realpathSync(root);

// npm would report success, and leave a link to its temporary clone, which it then deletes.
const isGlobalFromGit = env.npm_config_global === 'true' && basename(root).startsWith('git-clone');
if (isGlobalFromGit && env.npm_config_install_links !== 'true') {
  console.error('To install from git, add a flag: npm install --global --install-links <git URL>');
  process.exit(1);
}

const isPacking = ['pack', 'publish'].includes(env.npm_command);
if (isPacking || !isThisFolder(env.npm_config_local_prefix ?? '.')) {
  runTypeScript('scripts/build/main.ts');
}
