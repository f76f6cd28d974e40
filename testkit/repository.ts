import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

function findRoot(folder: string): string {
  if (existsSync(join(folder, 'tsconfig.base.json'))) return folder;
  if (dirname(folder) === folder) throw new Error('Run the tests from inside the repository.');
  return findRoot(dirname(folder));
}

// Jest has no import.meta and ES modules have no __dirname, so the search starts where we run.
export const repositoryRoot = findRoot(process.cwd());
