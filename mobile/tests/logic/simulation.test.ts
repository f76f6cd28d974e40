// SIMULATION_RUNS=10000 plays more scripts, and SIMULATION_SEED other ones. A failure prints the
// shortest script that fast-check finds for it, which belongs in simulation/regressions.ts.
import fc from 'fast-check';
import { test } from 'vitest';
import { play, scriptArbitrary } from './simulation/play';
import { REGRESSIONS } from './simulation/regressions';

const numRuns = Number(process.env.SIMULATION_RUNS ?? 200);
const seed = Number(process.env.SIMULATION_SEED ?? 1);
const SHRINKING_MS = 120_000;

test(
  `${numRuns} random meetings keep every promise through drops, restarts and clock jumps`,
  { timeout: SHRINKING_MS + numRuns * 1_000 },
  () => fc.assert(fc.asyncProperty(scriptArbitrary, play), { numRuns, seed, unbiased: true }),
);

test.each(Object.entries(REGRESSIONS))('%s', (_title, script) => play(script));
