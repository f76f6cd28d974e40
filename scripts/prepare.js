// npm runs this before packing, when installing from git, and after a developer's own install.
import { existsSync, mkdirSync, readFileSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';
import { root, runNpm, runTypeScript } from './bootstrap.js';

const { env } = process;
const isThisFolder = (path) => existsSync(path) && realpathSync(path) === realpathSync(root);

/**
 * During `npm install --global <git URL>`, npm replaces the package's folder, dependencies and
 * all, with a link to its temporary clone, which it later deletes. This puts the folder back.
 */
function repairGlobalInstallFromGit() {
  if (!basename(root).startsWith('git-clone') || !env.npm_config_global_prefix) return;
  const lib = process.platform === 'win32' ? '' : 'lib';
  const place = join(env.npm_config_global_prefix, lib, 'node_modules/paperless-meeting');
  if (!isThisFolder(place)) return;
  unlinkSync(place);
  mkdirSync(place);
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const packages = Object.entries(dependencies).map(([name, version]) => `"${name}@${version}"`);
  runNpm(`install --no-save ${packages.join(' ')}`, place);
}

const isPacking = ['pack', 'publish'].includes(env.npm_command);
if (isPacking || !isThisFolder(env.npm_config_local_prefix ?? '.')) {
  runTypeScript('scripts/build/main.ts');
  repairGlobalInstallFromGit();
}
