import { Command, InvalidArgumentError } from 'commander';
import { startSimulation } from './simulation';

function createIntegerParser(minimum: number): (text: string) => number {
  return (text) => {
    if (/^\d{1,15}$/.test(text) && Number(text) >= minimum) return Number(text);
    throw new InvalidArgumentError(`It must be an integer of at least ${minimum}.`);
  };
}

async function runSimulation({ seed, runs }: { seed: number; runs: number }): Promise<void> {
  const simulation = await startSimulation();
  const failedSeeds: number[] = [];
  try {
    for (let runSeed = seed; runSeed < seed + runs; runSeed++) {
      const failure = await simulation.runSeed(runSeed);
      if (!failure) continue;
      failedSeeds.push(runSeed);
      if (runs === 1) console.error(failure.trace.join('\n'));
      console.error(`Seed ${runSeed} failed: ${failure.error}`);
    }
  } finally {
    await simulation.stop();
  }
  console.table(Object.fromEntries(Object.entries(simulation.eventCounts).sort()));
  console.log(`${runs - failedSeeds.length} of ${runs} runs passed, from seed ${seed}`);
  if (failedSeeds.length > 0) process.exitCode = 1;
}

new Command('simulate')
  .description(
    'Drives the sync code of five devices against the real server through random faults.',
  )
  .option('--seed <number>', 'the first seed', createIntegerParser(0), 1)
  .option(
    '--runs <count>',
    'consecutive seeds; a single run prints its events if it fails',
    createIntegerParser(1),
    10,
  )
  .action(runSimulation)
  .parseAsync()
  .catch((error: unknown) => {
    console.error(error);
    process.exit(1);
  });
