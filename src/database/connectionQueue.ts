/** A caller's place in the queue. The caller says what it needs once it knows its statement. */
export interface Ticket {
  /** Resolves once every earlier writer has left. Readers run at the same time. */
  waitToRead(): Promise<void>;
  /** Resolves once every earlier caller has left. Later ones wait until this one leaves. */
  waitToWrite(): Promise<void>;
  leave(): void;
}

/** A readers-writer lock that admits its callers in the order of their tickets. */
export interface ConnectionQueue {
  takeTicket(): Ticket;
  /** Whether anyone holds the connection or waits for it. */
  hasCallers(): boolean;
  /** Resolves once those who hold a ticket now have left. */
  waitForCallers(): Promise<void>;
}

function createSignal(): [signalled: Promise<void>, signal: () => void] {
  let signal!: () => void;
  const signalled = new Promise<void>((resolve) => (signal = resolve));
  return [signalled, signal];
}

export function createConnectionQueue(): ConnectionQueue {
  let writersLeft = Promise.resolve();
  let callersLeft = Promise.resolve();
  let callerCount = 0;

  function takeTicket(): Ticket {
    const earlierWritersLeft = writersLeft;
    const earlierCallersLeft = callersLeft;
    const [readersAdmitted, admitReaders] = createSignal();
    const [left, signalLeft] = createSignal();
    writersLeft = earlierWritersLeft.then(() => readersAdmitted);
    callersLeft = earlierCallersLeft.then(() => left);
    callerCount++;
    return {
      waitToRead() {
        admitReaders();
        return earlierWritersLeft;
      },
      waitToWrite: () => earlierCallersLeft,
      leave() {
        callerCount--;
        admitReaders();
        signalLeft();
      },
    };
  }

  return { takeTicket, hasCallers: () => callerCount > 0, waitForCallers: () => callersLeft };
}
