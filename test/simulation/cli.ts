import { Command, InvalidArgumentError } from 'commander';
import { startSimulation } from './simulation';

const PROGRESS_INTERVAL = 25;

function createIntegerParser(minimum: number): (text: string) => number {
  return (text) => {
    if (/^\d{1,15}$/.test(text) && Number(text) >= minimum) return Number(text);
    throw new InvalidArgumentError(`It must be an integer of at least ${minimum}.`);
  };
}

async function runSimulation({ seed, runs }: { seed: number; runs: number }): Promise<void> {
  let isInterrupted = false;
  // The running seed finishes, so that the temporary database is dropped.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (isInterrupted = true));
  const simulation = await startSimulation();
  let runCount = 0;
  let passCount = 0;
  const printProgress = () =>
    console.log(`${passCount} of ${runCount} runs passed, from seed ${seed}`);
  try {
    for (; runCount < runs && !isInterrupted; runCount++) {
      if (runCount > 0 && runCount % PROGRESS_INTERVAL === 0) printProgress();
      const failure = await simulation.runSeed(seed + runCount);
      if (failure && runs === 1) console.error(failure.trace.join('\n'));
      if (failure) console.error(`Seed ${seed + runCount} failed: ${failure.error}`);
      else passCount++;
    }
  } finally {
    await simulation.stop();
  }
  console.table(Object.fromEntries(Object.entries(simulation.eventCounts).sort()));
  printProgress();
  if (passCount < runs) process.exitCode = 1;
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
