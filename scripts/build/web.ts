import { cp, readFile, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { runExpo } from '../expo';
import { fromRoot } from '../paths';
import { compressFolder } from './compress';
import type { BuildStep } from './step';

const OUTPUT = 'dist/web';
const PDFJS_FILES = [
  'legacy/build/pdf.worker.min.mjs',
  'legacy/build/pdf.renderer.min.mjs',
  'cmaps',
  'standard_fonts',
  'wasm',
  'iccs',
];

export async function copyPdfJs(folder: string): Promise<void> {
  const source = fromRoot('node_modules/pdfjs-dist');
  const manifest = await readFile(join(source, 'package.json'), 'utf8');
  const { version } = JSON.parse(manifest) as { version: string };
  for (const path of PDFJS_FILES) {
    const target = join(folder, 'pdfjs', version, basename(path));
    await cp(join(source, path), target, { recursive: true });
  }
}

export function webStep({ quick }: { quick: boolean }): BuildStep {
  return {
    name: 'the web app',
    quick,
    inputs: [
      'shared/src',
      ...[
        'src',
        'assets',
        'public',
        'App.tsx',
        'index.ts',
        'app.config.ts',
        'metro.config.js',
        'babel.config.js',
      ].map((path) => `mobile/${path}`),
    ],
    output: OUTPUT,
    async run() {
      await rm(fromRoot(OUTPUT), { recursive: true, force: true });
      // Expo only exports into its own project folder.
      const exported = fromRoot('mobile/dist/web');
      await runExpo(['export', '--platform', 'web', '--output-dir', exported], {
        NODE_ENV: 'production',
      });
      await cp(exported, fromRoot(OUTPUT), { recursive: true });
      await rm(exported, { recursive: true });
      await rm(fromRoot(OUTPUT, 'metadata.json'));
      await copyPdfJs(fromRoot(OUTPUT));
      if (!quick) await compressFolder(fromRoot(OUTPUT));
    },
  };
}
