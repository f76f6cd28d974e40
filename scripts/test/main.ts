import { mkdirSync } from 'node:fs';
import { fromRoot } from '../paths';
import { STAGES, type Tally } from './stages';

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(STAGES, name));
if (unknown) {
  console.error(`No stage is named "${unknown}". Choose from: ${Object.keys(STAGES).join(', ')}.`);
  process.exit(1);
}

mkdirSync(fromRoot('dist'), { recursive: true });
const total: Tally = { passed: 0, failed: 0 };
const summary: string[] = [];
for (const [name, run] of Object.entries(STAGES)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  console.log(`\n── ${name} ──`);
  const start = performance.now();
  const { passed, failed } = await run();
  const seconds = Math.round((performance.now() - start) / 1000);
  summary.push(
    `${failed > 0 ? '✗' : '✓'} ${name}: ${passed} of ${passed + failed} in ${seconds} s`,
  );
  total.passed += passed;
  total.failed += failed;
}

console.log(`\n${summary.join('\n')}\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
