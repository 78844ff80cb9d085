/** `npm run simulate -- --seed N --steps N`. See docs/sync.md. */
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { runScript } from '@/dev/scripts/commandLine';

import { runSimulation } from './runSimulation';

const MAX_PRINTED_DETAILS = 4;

function parseInteger(name: string, text: string): number {
  if (!/^\d{1,9}$/.test(text)) throw new Error(`Expected an integer from 0 to 999999999, found --${name} ${text}`);
  return Number(text);
}

runScript(async () => {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: String(randomInt(1_000_000)) },
      steps: { type: 'string', default: '2000' },
    },
  });
  const seed = parseInteger('seed', values.seed);
  const stepCount = parseInteger('steps', values.steps);
  const label = `seed=${seed} steps=${stepCount}`;
  console.log(`Simulating ${label}`);
  const { counts, violations } = await runSimulation(seed, stepCount);
  console.log(
    Object.entries(counts)
      .map(([name, count]) => `${name}=${count}`)
      .join(' ')
  );
  for (const { invariant, details } of violations) {
    console.error(`Violated: ${invariant} (${details.length} details)`);
    details.slice(0, MAX_PRINTED_DETAILS).forEach(detail => console.error(`  ${detail}`));
  }
  if (violations.length > 0) throw new Error(`FAILED ${label}`);
  console.log(`PASSED ${label}`);
});
