import { setTimeout as delay } from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import type { Logger } from '../logging';
import { createKeyedLimiter, type ConcurrencyLimits } from './keyedLimiter';

const POLLING_INTERVAL_MS = 1000;

export interface JobContext {
  jobs: PgBoss;
  log: Logger;
  /** Registers a function that is awaited before the database connections close. */
  onClose(stopWorker: () => Promise<void>): void;
}

interface JobWorkerOptions<Data> {
  queueName: string;
  limits: ConcurrencyLimits;
  /** The key that `limits.perKey` counts by. */
  getKey(data: Data): string | Promise<string>;
  /** pg-boss retries the job if this rejects. */
  runJob(job: PgBoss.JobWithMetadata<Data>): Promise<void>;
}

/** Runs a queue's jobs concurrently. With `jobs.work`, one slow job would delay all later ones. */
export function startJobWorker<Data>(
  { jobs, log, onClose }: JobContext,
  { queueName, limits, getKey, runJob }: JobWorkerOptions<Data>,
): void {
  const runLimited = createKeyedLimiter(limits);
  const activeJobs = new Set<Promise<unknown>>();
  const shutdown = new AbortController();
  const { signal } = shutdown;

  async function settleJob(job: PgBoss.JobWithMetadata<Data>): Promise<void> {
    try {
      await runLimited(await getKey(job.data), () => {
        // A job that has not started is left to the next process.
        signal.throwIfAborted();
        return runJob(job);
      });
      await jobs.complete(queueName, job.id);
    } catch (error) {
      await jobs.fail(queueName, job.id, error as Error);
    }
  }

  function startJob(job: PgBoss.JobWithMetadata<Data>): void {
    const activeJob: Promise<unknown> = settleJob(job)
      .catch((error: unknown) => log.warn({ err: error }, `Job ${job.id} is retried on expiry`))
      .finally(() => activeJobs.delete(activeJob));
    activeJobs.add(activeJob);
  }

  async function pollQueue(): Promise<void> {
    while (!signal.aborted) {
      // `fetch` answers a database error with no jobs.
      const [job] = await jobs.fetch<Data>(queueName, { includeMetadata: true });
      if (job) startJob(job);
      else await delay(POLLING_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const polling = pollQueue();
  onClose(async () => {
    shutdown.abort();
    await polling;
    await Promise.all(activeJobs);
  });
}
