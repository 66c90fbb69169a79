import { Command, InvalidArgumentError, Option } from 'commander';
import { SCENARIO_NAMES, startSimulation, type ScenarioName } from './simulation';

const PROGRESS_INTERVAL = 25;

function createIntegerParser(minimum: number): (text: string) => number {
  return (text) => {
    if (/^\d{1,15}$/.test(text) && Number(text) >= minimum) return Number(text);
    throw new InvalidArgumentError(`It must be an integer of at least ${minimum}.`);
  };
}

interface Options {
  seed: number;
  runs: number;
  scenario?: ScenarioName;
}

async function runSimulation({ seed, runs, scenario }: Options): Promise<void> {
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
      let hasPassed = true;
      for (const name of scenario ? [scenario] : SCENARIO_NAMES) {
        const failure = await simulation.runSeed(name, seed + runCount);
        if (!failure) continue;
        hasPassed = false;
        if (runs === 1) console.error(failure.trace.join('\n'), failure.error);
        console.error(`Seed ${seed + runCount} of ${name} failed: ${failure.error}`);
      }
      if (hasPassed) passCount++;
    }
  } finally {
    await simulation.stop();
  }
  console.table(Object.fromEntries(Object.entries(simulation.eventCounts).sort()));
  printProgress();
  if (passCount < runs) process.exitCode = 1;
}

new Command('simulate')
  .description('Drives the app on several devices against the real server through random faults.')
  .option('--seed <number>', 'the first seed', createIntegerParser(0), 1)
  .option(
    '--runs <count>',
    'consecutive seeds; a single run prints its events if it fails',
    createIntegerParser(1),
    10,
  )
  .addOption(new Option('--scenario <name>', 'only this one').choices(SCENARIO_NAMES))
  .action(runSimulation)
  .parseAsync()
  .catch((error: unknown) => {
    console.error(error);
    process.exit(1);
  });
