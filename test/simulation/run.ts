/** `npm run simulate -- --seeds 1000` runs many seeds; `-- --first 42 --seeds 1` replays one. */
import { parseArgs } from 'node:util';

import { memoryBackend } from './memory-backend';
import { simulate } from './simulate';

async function main() {
  const options = {
    first: { type: 'string', default: '1' },
    seeds: { type: 'string', default: '50' },
  } as const;
  const { first, seeds } = parseArgs({ options }).values;
  const totals = { seeds: 0, 'failed seeds': 0 };

  for (let seed = Number(first); totals.seeds < Number(seeds); seed += 1, totals.seeds += 1) {
    try {
      const counts = await simulate(seed, memoryBackend(seed));
      for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
    } catch (error) {
      console.error(`Seed ${seed} failed: ${error.stack.slice(0, 3_000)}`);
      totals['failed seeds'] += 1;
      process.exitCode = 1;
    }
  }
  console.table(totals);
}

void main();
