import { once } from 'node:events';
import path from 'node:path';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import { MINUTE_MS } from '../../src/domain/dates/durations';
import { AppError, type ErrorParams } from '../../src/domain/errors/appError';

type WorkerReply<Result> =
  { result: Result } | { error: { code: string; message: string; params: ErrorParams } };

// A bundle has its workers beside it as JavaScript. In a checkout, tsx compiles them.
const EXTENSION = path.extname(__filename);
const WORKER_ARGUMENTS = EXTENSION === '.ts' ? ['--require', 'tsx/cjs'] : [];

const TIMEOUT_MS = 2 * MINUTE_MS;
const HEAP_MEGABYTES = 1024;
const LIMIT_ERROR_CODES = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

/** Each thread has a heap of its own. The key is the district. */
export const WORKER_CONCURRENCY = { perKey: 1, total: 2 };

/**
 * Hands `request` to a new thread, whose `entryPath` lacks its extension. It throws `limitErrorCode`
 * if the thread exceeds its time or memory.
 */
export async function runInWorker<Result>(
  entryPath: string,
  request: unknown,
  limitErrorCode: string,
): Promise<Result> {
  const worker = new Worker(entryPath + EXTENSION, {
    workerData: request,
    execArgv: WORKER_ARGUMENTS,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
  });
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const [reply] = (await once(worker, 'message', { signal })) as [WorkerReply<Result>];
    if ('result' in reply) return reply.result;
    throw new AppError(reply.error.code, reply.error.message, reply.error.params);
  } catch (error) {
    if (!LIMIT_ERROR_CODES.includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
    throw new AppError(
      limitErrorCode,
      `Reading the file takes over ${TIMEOUT_MS} ms or ${HEAP_MEGABYTES} MB.`,
    );
  } finally {
    await worker.terminate();
  }
}

/** In a thread's entry point: answers the request of `runInWorker`. */
export function answerWorkerRequest(handleRequest: (request: never) => Promise<unknown>): void {
  async function buildReply(): Promise<WorkerReply<unknown>> {
    try {
      return { result: await handleRequest(workerData as never) };
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      return { error: { code: error.code, message: error.message, params: error.params } };
    }
  }
  // A rejection reaches the main thread as the worker's `error` event.
  void buildReply().then((reply) => parentPort?.postMessage(reply));
}
