import { AppError } from '../../domain/errors/appError';
import type { AppLifecycle } from '../../ports/device';

const IMPORT_TIMEOUT_MS = 20_000;

/**
 * Settles like `work`, unless `signal` aborts or the timeout passes first. With `appLifecycle`,
 * only time in the foreground counts.
 */
export async function raceImportTimeout<Result>(
  work: Promise<Result>,
  signal: AbortSignal,
  appLifecycle?: AppLifecycle,
): Promise<Result> {
  const cleanUpSteps: (() => void)[] = [];

  const interruption = new Promise<never>((_resolve, reject) => {
    const cancelImport = (): void => reject(createCancellationError());
    if (signal.aborted) cancelImport();
    signal.addEventListener('abort', cancelImport);
    cleanUpSteps.push(() => signal.removeEventListener('abort', cancelImport));

    const setRunning = createPausableTimer(IMPORT_TIMEOUT_MS, () =>
      reject(new AppError('analyzerTimeout', `no reading within ${IMPORT_TIMEOUT_MS} ms`)),
    );
    setRunning(true);
    if (appLifecycle) cleanUpSteps.push(appLifecycle.subscribe(setRunning));
    cleanUpSteps.push(() => setRunning(false));
  });

  try {
    return await Promise.race([interruption, work]);
  } finally {
    for (const cleanUp of cleanUpSteps) cleanUp();
  }
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw createCancellationError();
}

function createCancellationError(): AppError {
  return new AppError('analyzerImportCancelled', 'the import signal was aborted');
}

function createPausableTimer(durationMs: number, onEnd: () => void): (isRunning: boolean) => void {
  let remainingMs = durationMs;
  let run: { startedAt: number; timer: ReturnType<typeof setTimeout> } | null = null;
  return (isRunning) => {
    if (run) {
      clearTimeout(run.timer);
      remainingMs -= performance.now() - run.startedAt;
    }
    run = isRunning
      ? { startedAt: performance.now(), timer: setTimeout(onEnd, remainingMs) }
      : null;
  };
}
