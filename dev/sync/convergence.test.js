// SYNC_SEED_COUNT and SYNC_DATABASE_SEED_COUNT set how many scenarios run, from SYNC_FIRST_SEED on.
import { test } from 'node:test';
import fc from 'fast-check';
import { scenarioArbitrary } from './testing/randomScenario.js';
import { assertScenarioConverges } from './testing/simulation.js';
import { createTestBackend, startRealBackend } from './testing/testBackends.js';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 120);
const DATABASE_SEED_COUNT = Number(process.env.SYNC_DATABASE_SEED_COUNT ?? 10);

async function assertSeedsConverge(seedCount, getBackend) {
  const property = fc.asyncProperty(scenarioArbitrary, (scenario) =>
    assertScenarioConverges(getBackend(scenario), scenario),
  );
  for (let seed = FIRST_SEED; seed < FIRST_SEED + seedCount; seed++) {
    await fc.assert(property, { seed, numRuns: 1, unbiased: true });
  }
}

test('three devices converge through the fake backend', async () => {
  await assertSeedsConverge(SEED_COUNT, ({ pageSize }) => createTestBackend({ pageSize }));
});

test('three devices converge through the real backend', async (context) => {
  const backend = await startRealBackend();
  context.after(backend.close);
  await assertSeedsConverge(DATABASE_SEED_COUNT, () => backend);
});
