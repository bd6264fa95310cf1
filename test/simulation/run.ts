import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runSimulation } from './simulate';

// Usage: npx tsx test/simulation/run.ts [--operations N] [--seed N] [--users N] [--concurrency N] [--checkpoints N]

const MIN_USER_COUNT = 4;
const OPERATIONS_PER_USER = 2_500;
const MAX_PRINTED_FAILURE_COUNT = 30;

const countSchema = z.coerce.number().int().positive();
const argumentsSchema = z.object({
  operations: countSchema.default(5_000),
  seed: z.coerce.number().int().default(1),
  users: countSchema.min(2).optional(),
  concurrency: countSchema.default(1),
  checkpoints: countSchema.default(10),
});

async function runFromCommandLine() {
  const options = Object.fromEntries(argumentsSchema.keyof().options.map((name) => [name, { type: 'string' }]));
  const { operations, seed, users, concurrency, checkpoints } = argumentsSchema.parse(parseArgs({ options }).values);
  const userCount = users ?? Math.max(MIN_USER_COUNT, Math.round(operations / OPERATIONS_PER_USER));

  const { failures, uncoveredTypes, eventCounts, completedCount, recordCount } = await runSimulation({
    seed,
    userCount,
    concurrency,
    operationCount: operations,
    checkpointCount: checkpoints,
    onCheckpoint: (count) => console.log(`${count} operations checked after ${Math.round(process.uptime())} s`),
  });

  console.table(Object.fromEntries(Object.entries(eventCounts).sort()));
  for (const failure of failures.slice(0, MAX_PRINTED_FAILURE_COUNT)) console.error(failure);
  if (uncoveredTypes.length > 0) console.error(`never accepted: ${uncoveredTypes.join(', ')}`);
  console.log(
    `seed ${seed}: ${completedCount} operations, ${userCount} users, ${recordCount} records, ${failures.length} failures`
  );
  process.exitCode = failures.length + uncoveredTypes.length > 0 ? 1 : 0;
}

void runFromCommandLine();
