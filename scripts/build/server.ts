import { build } from 'esbuild';
import { root } from '../paths';
import type { BuildStep } from './step';

const OUTPUT = 'dist/server/cli.js';

// The CommonJS packages inside an ES module bundle still call require() for Node's own modules.
const REQUIRE_SHIM = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

export const serverStep: BuildStep = {
  name: 'the server',
  inputs: ['package.json', 'server/src', 'shared/src'],
  output: OUTPUT,
  async run() {
    await build({
      absWorkingDir: root,
      entryPoints: ['server/src/cli.ts'],
      outfile: OUTPUT,
      bundle: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      external: ['libsql'],
      banner: { js: `#!/usr/bin/env node\n${REQUIRE_SHIM}` },
      logLevel: 'warning',
    });
  },
};
