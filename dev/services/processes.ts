import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
// Ctrl-C reaches a child directly, and a second signal would cut its clean shutdown short.
const TERMINATION_DELAY_MS = 1500;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  const timers = [
    setTimeout(() => child.kill('SIGTERM'), TERMINATION_DELAY_MS),
    setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS),
  ];
  await once(child, 'exit');
  timers.forEach(clearTimeout);
}

/** Returns the body of the first response from `url`. Rejects when `signal` is aborted. */
export async function waitForResponse(url: string, signal: AbortSignal): Promise<string> {
  for (;;) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response) return response.text();
    await delay(POLL_INTERVAL_MS, undefined, { signal });
  }
}
