import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

test('the type check names every way in which twins differ', () => {
  const folder = mkdtempSync(join(tmpdir(), 'paperless-twins-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const files = {
    'same.ts': 'export type Id = string; export function open(id: Id) {}',
    'same.web.tsx': 'export const open = () => {};',
    'other.ts': 'export const size = () => 1; export const name = "";',
    'other.web.ts': 'export const size = async () => 1; export const extra = 1;',
    'alone.web.ts': 'export {};',
    'helper.ts': 'export {};',
  };
  for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);

  const { status, stderr } = spawnSync('node', ['--import=tsx', 'scripts/checkTwins.ts', folder]);

  expect(
    String(stderr)
      .replaceAll(/^\S*\//gm, '')
      .trim()
      .split('\n'),
  ).toEqual([
    'alone has no twin',
    'helper has no twin',
    'other has size on the web as () => Promise<number>, not () => number',
    'other lacks name on the web',
    'other lacks extra on tablets',
  ]);
  expect(status).toBe(1);
});
