import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { MINUTE_MS } from '../../../src/domain/dates/durations';
import { AppError } from '../../../src/domain/errors/appError';
import type { ListedProperty } from '../../../src/domain/import/customerList';
import type { ListSummary } from '../../../src/domain/import/importProtocol';
import { mapInSlices } from '../../scheduling/timeSlices';
import type { ListReply, ListRequest } from './listMessages';

// A bundle has the worker beside it as JavaScript. In a checkout, tsx compiles it.
const EXTENSION = path.extname(__filename);
const WORKER_PATH = path.join(__dirname, `listWorker${EXTENSION}`);
const WORKER_ARGUMENTS = EXTENSION === '.ts' ? ['--require', 'tsx/cjs'] : [];

const TIMEOUT_MS = 2 * MINUTE_MS;
const HEAP_MEGABYTES = 1024;
const LIMIT_ERROR_CODES = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

export interface UploadedList extends ListSummary {
  properties: ListedProperty[];
}

/** Runs `readCustomerList` on a thread of its own, with limited time and memory. */
export async function readListInWorker(request: ListRequest): Promise<UploadedList> {
  const reply = await runWorker(request);
  if ('error' in reply) {
    throw new AppError(reply.error.code, reply.error.message, reply.error.params);
  }
  const properties = await mapInSlices(
    reply.serializedProperties,
    (json) => JSON.parse(json) as ListedProperty,
  );
  return { ...reply.summary, properties };
}

async function runWorker(request: ListRequest): Promise<ListReply> {
  const worker = new Worker(WORKER_PATH, {
    workerData: request,
    execArgv: WORKER_ARGUMENTS,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
  });
  try {
    const [reply] = await once(worker, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return reply as ListReply;
  } catch (error) {
    if (!LIMIT_ERROR_CODES.includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
    throw new AppError(
      'importFileTooComplex',
      `Reading the file takes over ${TIMEOUT_MS} ms or ${HEAP_MEGABYTES} MB.`,
    );
  } finally {
    await worker.terminate();
  }
}
