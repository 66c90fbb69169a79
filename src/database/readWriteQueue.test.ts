import { createReadWriteQueue, type AccessMode, type QueueEntry } from './readWriteQueue';

function appendEntries(...modes: AccessMode[]): {
  entries: QueueEntry[];
  listAdmittedIndexes(): Promise<number[]>;
} {
  const appendEntry = createReadWriteQueue();
  const admittedIndexes: number[] = [];
  const entries = modes.map((mode, index) => {
    const entry = appendEntry();
    void entry.waitForAccess(mode).then(() => admittedIndexes.push(index));
    return entry;
  });
  return {
    entries,
    listAdmittedIndexes: () => new Promise((resolve) => setImmediate(resolve, admittedIndexes)),
  };
}

it('admits the readers before the first writer together', async () => {
  const { listAdmittedIndexes } = appendEntries('read', 'read', 'write', 'read');

  expect(await listAdmittedIndexes()).toEqual([0, 1]);
});

it('holds a writer back while any earlier reader is active', async () => {
  const { entries, listAdmittedIndexes } = appendEntries('read', 'read', 'write');

  entries[1].release();

  expect(await listAdmittedIndexes()).toEqual([0, 1]);
});

it('admits the next readers when a writer is released', async () => {
  const { entries, listAdmittedIndexes } = appendEntries('write', 'read', 'read', 'write');

  entries[0].release();

  expect(await listAdmittedIndexes()).toEqual([0, 1, 2]);
});

it('keeps a writer exclusive when it reads', async () => {
  const { entries, listAdmittedIndexes } = appendEntries('write', 'read');

  await entries[0].waitForAccess('read');

  expect(await listAdmittedIndexes()).toEqual([0]);
});
