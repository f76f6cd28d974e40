import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { leaveOut } from './leaveOut';
import { repositoryRoot } from './repository';

export interface CorpusFile {
  file: string;
  path: string;
  kind: 'pdf' | 'mp4';
  bytes: number;
  sha256: string;
  traits: string[];
  expect: 'opens' | 'over-limit' | 'needs-password' | 'codec-dependent';
  pages?: number;
  page1?: { width: number; height: number };
  durationMs?: number;
}

/**
 * The real-world files that CORPUS_DIR/manifest.json lists. Without the folder the list is empty
 * and `purpose` is reported as left out, so declare corpus tests only where there are files.
 */
export function corpusFiles(purpose: string): CorpusFile[] {
  if (!process.env.CORPUS_DIR) {
    leaveOut(purpose, 'CORPUS_DIR is not set');
    return [];
  }
  const folder = resolve(repositoryRoot, process.env.CORPUS_DIR);
  const manifest = readFileSync(join(folder, 'manifest.json'), 'utf8');
  const entries = JSON.parse(manifest) as Omit<CorpusFile, 'path'>[];
  return entries.map((entry) => ({ ...entry, path: join(folder, entry.file) }));
}
