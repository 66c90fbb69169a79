export type AccessMode = 'read' | 'write';

export interface QueueEntry {
  /** The first call fixes the entry's mode. */
  waitForAccess(mode: AccessMode): Promise<void>;
  release(): void;
}

function createSignal(): { promise: Promise<void>; resolve(): void } {
  let resolve!: () => void;
  const promise = new Promise<void>((onResolved) => (resolve = onResolved));
  return { promise, resolve };
}

/**
 * Returns a function that appends an entry to a FIFO queue. A writer waits for all earlier entries,
 * and a reader for the earlier writers.
 */
export function createReadWriteQueue(): () => QueueEntry {
  let tails = { read: Promise.resolve(), write: Promise.resolve() };

  return function appendEntry() {
    const earlierTails = tails;
    const readersAllowed = createSignal();
    const released = createSignal();
    tails = {
      read: earlierTails.read.then(() => readersAllowed.promise),
      write: earlierTails.write.then(() => released.promise),
    };
    let entryMode: AccessMode | undefined;

    return {
      waitForAccess(mode) {
        entryMode ??= mode;
        if (entryMode === 'read') readersAllowed.resolve();
        return earlierTails[entryMode];
      },
      release() {
        readersAllowed.resolve();
        released.resolve();
      },
    };
  };
}
