import { createKeyedQueue } from './keyedQueue';

const neverSettle = () => new Promise<never>(() => {});

it('runs the tasks of one key in order, without overlap', async () => {
  const enqueueTask = createKeyedQueue();
  const events: string[] = [];
  async function runTask(name: string): Promise<void> {
    events.push(`${name} starts`);
    await new Promise(setImmediate);
    events.push(`${name} ends`);
  }

  await Promise.all(['a', 'b'].map((name) => enqueueTask('key', () => runTask(name))));

  expect(events).toEqual(['a starts', 'a ends', 'b starts', 'b ends']);
});

it('does not wait for a task of another key', async () => {
  const enqueueTask = createKeyedQueue();
  void enqueueTask('first', neverSettle);

  expect(await enqueueTask('second', async () => 'result')).toBe('result');
});

it('runs a task after an earlier one has failed', async () => {
  const enqueueTask = createKeyedQueue();
  const failure = enqueueTask('key', () => Promise.reject(new Error('failure')));
  const next = enqueueTask('key', async () => 'result');

  await expect(failure).rejects.toThrow('failure');
  expect(await next).toBe('result');
});
