import { useEffect, useState } from 'react';
import { AppError } from '../../domain/errors/appError';
import type { ProgressListener } from '../../domain/register/yearBook';

export type Job<Result> = (onProgress: ProgressListener) => Promise<Result>;

export type JobState<Result> =
  | { status: 'running'; progress: number }
  | { status: 'done'; result: Result }
  | { status: 'failed'; error: unknown; retryJob(): void };

const INITIAL_STATE = { status: 'running', progress: 0 } as const;

/** Runs `job`, and cancels it when it is replaced or the component unmounts. Memoize it. */
export function useJob<Result>(job: Job<Result> | undefined): JobState<Result> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [latest, setLatest] = useState<{ job: Job<Result>; state: JobState<Result> }>();

  useEffect(() => {
    if (!job) return undefined;
    let isCancelled = false;
    const setState = (state: JobState<Result>): void => {
      if (!isCancelled) setLatest({ job, state });
    };

    function retryJob(): void {
      setState(INITIAL_STATE);
      setAttemptCount(attemptCount + 1);
    }

    job((progress) => {
      if (isCancelled) throw new AppError('jobCancelled', 'The job has no screen any more');
      setState({ status: 'running', progress });
    }).then(
      (result) => setState({ status: 'done', result }),
      (error: unknown) => {
        // The screen hides the cause of an unexpected error, so the log keeps it.
        if (!(error instanceof AppError)) console.error(error);
        setState({ status: 'failed', error, retryJob });
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [job, attemptCount]);

  return latest && latest.job === job ? latest.state : INITIAL_STATE;
}
