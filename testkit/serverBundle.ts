import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { repositoryRoot as root } from './repository';

const SOURCES = ['server/src', 'shared/src'];
const ENTRY = 'testkit/serverEntry.ts';
const OTHER_INPUTS = ['testkit/clockJump.ts', 'testkit/serverUsage.ts', 'package-lock.json'];

function fingerprint(): string {
  const sources = SOURCES.flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('.ts'))
      .map((name) => join(folder, name)),
  );
  const hash = createHash('sha256');
  for (const path of [...sources.sort(), ENTRY, ...OTHER_INPUTS]) {
    hash.update(readFileSync(join(root, path)));
  }
  return hash.digest('hex').slice(0, 16);
}

let bundle: string | undefined;

/** The path of the bundled test server, built only when its sources have changed. */
export function serverBundle(): string {
  if (bundle) return bundle;
  const path = join(root, 'node_modules/.cache/test-server', `${fingerprint()}.cjs`);
  if (!existsSync(path)) {
    const outfile = `${path}.${process.pid}`;
    const options = {
      entryPoints: [join(root, ENTRY)],
      outfile,
      bundle: true,
      platform: 'node',
      external: ['libsql'],
      logLevel: 'error',
    };
    // In a process of its own, since esbuild does not load inside Jest's sandbox.
    const esbuild = createRequire(join(root, 'package.json')).resolve('esbuild');
    const script = `require(${JSON.stringify(esbuild)}).buildSync(${JSON.stringify(options)})`;
    execFileSync(process.execPath, ['-e', script]);
    renameSync(outfile, path);
  }
  bundle = path;
  return path;
}
