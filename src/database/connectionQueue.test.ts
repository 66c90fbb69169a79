import { createConnectionQueue, type ConnectionQueue } from './connectionQueue';

let queue: ConnectionQueue;
beforeEach(() => {
  queue = createConnectionQueue();
});

function isResolved(promise: Promise<void>): Promise<boolean> {
  const nextTask = new Promise<boolean>((resolve) => setImmediate(resolve, false));
  return Promise.race([promise.then(() => true), nextTask]);
}

it('admits a reader while an earlier reader runs', async () => {
  await queue.takeTicket().waitToRead();

  expect(await isResolved(queue.takeTicket().waitToRead())).toBe(true);
});

it.each(['waitToRead', 'waitToWrite'] as const)(
  'blocks %s until an earlier writer has left',
  async (wait) => {
    const writer = queue.takeTicket();
    await writer.waitToWrite();
    const admission = queue.takeTicket()[wait]();
    expect(await isResolved(admission)).toBe(false);

    writer.leave();

    expect(await isResolved(admission)).toBe(true);
  },
);

it('blocks a writer until every earlier reader has left', async () => {
  const [first, second] = [queue.takeTicket(), queue.takeTicket()];
  await Promise.all([first.waitToRead(), second.waitToRead()]);
  const admission = queue.takeTicket().waitToWrite();
  second.leave();
  expect(await isResolved(admission)).toBe(false);

  first.leave();

  expect(await isResolved(admission)).toBe(true);
});

it('lets no reader overtake a waiting writer', async () => {
  await queue.takeTicket().waitToRead();
  void queue.takeTicket().waitToWrite();

  expect(await isResolved(queue.takeTicket().waitToRead())).toBe(false);
});

it('lets no reader overtake a caller that has not said what it needs', async () => {
  queue.takeTicket();

  expect(await isResolved(queue.takeTicket().waitToRead())).toBe(false);
});
