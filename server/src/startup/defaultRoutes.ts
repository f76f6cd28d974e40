import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

async function outputOf(command: string, ...args: string[]): Promise<string> {
  return (await promisify(execFile)(command, args, { timeout: 2_000, windowsHide: true })).stdout;
}

/** How each system prints its routing table, and what a default route looks like in it. */
const TABLES = {
  linux: {
    read: () => readFile('/proc/net/route', 'utf8'),
    row: /^(?<via>\S+)\s+0{8}(\s+\S+){4}\s+(?<metric>\d+)\s+0{8}\s/gm,
  },
  win32: {
    read: () => outputOf('route', 'print', '-4', '0.0.0.0'),
    row: /^ *0\.0\.0\.0 +0\.0\.0\.0 +.+? +(?<via>\d+\.[\d.]+) +(?<metric>\d+)\s*$/gm,
  },
  bsd: {
    read: () => outputOf('netstat', '-rn', '-f', 'inet'),
    row: /^default +\S+ +\S+ +(?<via>\S+)/gm,
  },
};
type System = keyof typeof TABLES;

/** The interfaces with a default route, the preferred first. Windows gives their addresses. */
export function defaultRoutesIn(table: string, system: System): string[] {
  return [...table.matchAll(TABLES[system].row)]
    .map(({ groups }) => ({ via: groups?.via ?? '', metric: Number(groups?.metric ?? 0) }))
    .sort((one, other) => one.metric - other.metric)
    .map(({ via }) => via);
}

/** None where the table cannot be read, which leaves the choice to the interfaces' kinds. */
export async function readDefaultRoutes(): Promise<string[]> {
  const { platform } = process;
  const system = platform === 'linux' || platform === 'win32' ? platform : 'bsd';
  return defaultRoutesIn(await TABLES[system].read().catch(() => ''), system);
}
