import { DAY_MS, MINUTE_MS } from '../../src/domain/dates/durations';
import type { ServerFeature } from '../feature';
import type { FileContext } from '../files/fileStorage';
import type { Logger } from '../logging';
import { pruneOperationResults } from './operationResults';
import { pruneTemporaryFiles } from './temporaryFiles';

interface PruningContext extends FileContext {
  log: Logger;
  getNow(): Date;
  onClose(handler: () => Promise<void>): void;
}

const FIRST_RUN_DELAY_MS = 30 * MINUTE_MS;

export const pruningFeature: ServerFeature<PruningContext> = { startWorkers: startPruning };

/** Each instance of the server prunes on its own, since doing it twice does no harm. */
async function startPruning(context: PruningContext): Promise<void> {
  let lastRun = Promise.resolve();
  let timer = setTimeout(startRun, FIRST_RUN_DELAY_MS);

  function startRun(): void {
    timer = setTimeout(startRun, DAY_MS);
    lastRun = pruneStorage(context).catch((error: unknown) =>
      context.log.warn({ err: error }, 'Pruning failed'),
    );
  }

  context.onClose(() => {
    clearTimeout(timer);
    return lastRun;
  });
}

async function pruneStorage({ db, filesDirectory, getNow }: PruningContext): Promise<void> {
  await pruneOperationResults(db, getNow());
  await pruneTemporaryFiles(filesDirectory, getNow());
}
