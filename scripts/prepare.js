// npm runs this before packing, when installing from git, and after a developer's own install.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';
import { root, runTypeScript } from './bootstrap.js';

const { env } = process;
const isThisFolder = (path) => existsSync(path) && realpathSync(path) === realpathSync(root);

/**
 * During `npm install --global <git URL>`, npm links its temporary clone into the place of the
 * package, unpacks through that link and then deletes the clone. An empty folder belongs there.
 */
function removeLinkToTemporaryClone() {
  if (!basename(root).startsWith('git-clone') || !env.npm_config_global_prefix) return;
  const lib = process.platform === 'win32' ? '' : 'lib';
  const place = join(env.npm_config_global_prefix, lib, 'node_modules/paperless-meeting');
  if (!isThisFolder(place)) return;
  unlinkSync(place);
  mkdirSync(place);
}

const isPacking = ['pack', 'publish'].includes(env.npm_command);
if (isPacking || !isThisFolder(env.npm_config_local_prefix ?? '.')) {
  runTypeScript('scripts/build/main.ts');
  removeLinkToTemporaryClone();
}
