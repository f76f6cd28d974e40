import { existsSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { fromRoot } from '../paths';
import { succeeds } from './command';
import { installBrowserIfMissing } from './installBrowser';

export interface Tally {
  passed: number;
  failed: number;
}

interface Report {
  numPassedTests?: number;
  numFailedTests?: number;
  stats?: { expected: number; unexpected: number };
}

const REPORT = fromRoot('dist/test-report.json');
const WORKERS = availableParallelism();

/** Each command counts as one check. They use a core each, so they run side by side. */
async function checks(...commands: string[]): Promise<Tally> {
  const results = await Promise.all(commands.map((command) => succeeds(command)));
  const passed = results.filter(Boolean).length;
  return { passed, failed: results.length - passed };
}

/** A runner that fails with no failed test, as when a file does not load, counts as one failure. */
async function tests(command: string, env?: NodeJS.ProcessEnv): Promise<Tally> {
  rmSync(REPORT, { force: true });
  const ok = await succeeds(command, env);
  if (!existsSync(REPORT)) return { passed: 0, failed: 1 };
  const report = JSON.parse(readFileSync(REPORT, 'utf8')) as Report;
  return {
    passed: report.stats?.expected ?? report.numPassedTests ?? 0,
    failed: Math.max(report.stats?.unexpected ?? report.numFailedTests ?? 0, ok ? 0 : 1),
  };
}

export const STAGES: Record<string, () => Promise<Tally>> = {
  lint: () => checks('npx eslint .', 'npx prettier --check .'),
  types: () => checks('npm run --silent typecheck'),
  build: () => checks('npm run --silent build'),
  unit: () =>
    tests(
      `npx vitest run --maxWorkers ${WORKERS} --reporter default --reporter json --outputFile "${REPORT}"`,
    ),
  native: () =>
    tests(`cd mobile && npx jest --maxWorkers ${WORKERS} --json --outputFile "${REPORT}"`),
  // Hermes's compiler is not published for every processor, and is not what this checks.
  bundles: () =>
    checks(
      'cd mobile && npx expo export -p ios -p android --no-bytecode --no-minify --output-dir dist/native',
    ),
  async browser() {
    await installBrowserIfMissing();
    return tests(`npx playwright test --workers ${Math.min(WORKERS, 4)} --reporter list,json`, {
      PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT,
    });
  },
};
