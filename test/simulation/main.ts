import { parseArgs } from 'node:util';
import { runProgram, UsageError } from '@bekal/server/platform/program';
import { runSimulation } from './simulation';

await runProgram(async () => {
  const { values } = parseArgs({
    options: { seed: { type: 'string', default: '1' }, steps: { type: 'string', default: '5000' } },
  });
  const seed = Number(values.seed);
  const stepCount = Number(values.steps);
  if (!Number.isSafeInteger(seed) || !Number.isSafeInteger(stepCount) || stepCount < 1)
    throw new UsageError('Usage: npm run simulate -- --seed <integer> --steps <positive integer>');

  const { actionCounts, eventCounts } = await runSimulation({
    seed,
    stepCount,
    onProgress: (completedCount, date) => console.log(`${date}: ${completedCount} steps agree`),
  });
  console.table(actionCounts);
  const eventRows = Object.entries(eventCounts).map(([name, count]) => [name, { count }]);
  console.table(Object.fromEntries(eventRows.sort()));
  console.log(`Seed ${seed}: no difference in ${stepCount} steps.`);
});
