import { DAY_MS, MINUTE_MS } from '../../src/domain/dates/durations';
import type { ServerFeature } from '../feature';
import type { FileContext } from '../files/fileStorage';
import { startPeriodicTask, type PeriodicTaskContext } from '../scheduling/periodicTask';
import { pruneOperationResults } from './operationResults';
import { pruneTemporaryFiles } from './temporaryFiles';

interface PruningContext extends FileContext, PeriodicTaskContext {
  getNow(): Date;
}

const FIRST_RUN_DELAY_MS = 30 * MINUTE_MS;

export const pruningFeature: ServerFeature<PruningContext> = { startWorkers: startPruning };

async function startPruning(context: PruningContext): Promise<void> {
  startPeriodicTask(context, {
    name: 'Pruning',
    firstDelayMs: FIRST_RUN_DELAY_MS,
    intervalMs: DAY_MS,
    runTask: () => pruneStorage(context),
  });
}

async function pruneStorage({ db, filesDirectory, getNow }: PruningContext): Promise<void> {
  await pruneOperationResults(db, getNow());
  await pruneTemporaryFiles(filesDirectory, getNow());
}
