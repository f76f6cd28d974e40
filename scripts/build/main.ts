import { parseArgs } from 'node:util';
import { serverStep } from './server';
import { runIfStale } from './step';
import { webStep } from './web';

const { values, positionals } = parseArgs({
  options: { quick: { type: 'boolean', default: false } },
  allowPositionals: true,
});

const steps = new Map([
  ['server', serverStep],
  ['web', webStep(values)],
]);

try {
  for (const part of positionals.length > 0 ? positionals : steps.keys()) {
    const step = steps.get(part);
    if (!step) throw new Error(`No part is named "${part}". Choose server or web.`);
    await runIfStale(step);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
