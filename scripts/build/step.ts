import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { fromRoot, root } from '../paths';

export interface BuildStep {
  name: string;
  /** Files and folders, relative to the repository, whose content decides the result. */
  inputs: string[];
  output: string;
  /** A quick run accepts any current output, and its own is replaced by the next full run. */
  quick?: boolean;
  run: () => Promise<void>;
}

export function filesUnder(path: string): string[] {
  if (!existsSync(path)) return [];
  if (statSync(path).isFile()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesUnder(fromRoot(input)))) {
    hash.update(`${relative(root, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Runs a step unless its output was made from the same inputs. */
export async function runIfStale({ name, inputs, output, quick, run }: BuildStep): Promise<void> {
  const stamp = fromRoot('dist/stamps', output.replaceAll('/', '-'));
  const sources = fingerprint(['package-lock.json', 'scripts/build', ...inputs]);
  const wanted = quick ? sources : `${sources} full`;
  const exists = existsSync(stamp) && existsSync(fromRoot(output));
  if (exists && readFileSync(stamp, 'utf8').startsWith(wanted)) return;

  console.error(`Building ${name}…`);
  rmSync(stamp, { force: true });
  await run();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, wanted);
}
