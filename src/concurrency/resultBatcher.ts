/** Runs `work`, and settles like it. */
type ResultBatcher = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Holds each outcome until all running work has ended, but no longer than `maxDelayMs`. */
export function createResultBatcher(maxDelayMs: number): ResultBatcher {
  const heldOutcomes: (() => void)[] = [];
  let runningCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function releaseOutcomes(): void {
    clearTimeout(timer);
    timer = undefined;
    heldOutcomes.splice(0).forEach((release) => release());
  }

  function waitForBatch(): Promise<void> {
    return new Promise((release) => {
      heldOutcomes.push(release);
      runningCount--;
      if (runningCount === 0) releaseOutcomes();
      else timer ??= setTimeout(releaseOutcomes, maxDelayMs);
    });
  }

  return (work) => {
    runningCount++;
    return work().finally(waitForBatch);
  };
}
