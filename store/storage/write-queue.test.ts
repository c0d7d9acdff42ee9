import { createFakeServices } from '@/test/fakes/services';
import { flushPromises } from '@/test/start-app';

import { createWriteQueue, RETRY_INTERVAL_MS } from './write-queue';

function createQueue() {
  const { storage, clock } = createFakeServices();
  return { storage, clock, queue: createWriteQueue(storage, clock) };
}

it('writes only the latest of several changes to one key', async () => {
  const { storage, queue } = createQueue();
  ['1', '2', '3'].forEach((text) => queue.enqueue('a', text));
  await queue.flush();
  expect(storage.writtenKeys).toEqual(['a']);
  expect(storage.records.get('a')).toBe('3');
});

it('starts a write only after the previous one has finished', async () => {
  const { storage, queue } = createQueue();
  let finishFirstWrite = () => {};
  const setItem = jest.spyOn(storage, 'setItem');
  setItem.mockReturnValueOnce(new Promise((resolve) => (finishFirstWrite = resolve)));

  queue.enqueue('a', 'old');
  await flushPromises();
  queue.enqueue('a', 'new');
  await flushPromises();
  expect(setItem).toHaveBeenCalledTimes(1);

  finishFirstWrite();
  await flushPromises();
  expect(storage.records.get('a')).toBe('new');
});

it('writes the other keys when one write fails', async () => {
  const { storage, queue } = createQueue();
  const setItem = storage.setItem;
  storage.setItem = (key, text) => (key === 'a' ? Promise.reject(new Error('disk full')) : setItem(key, text));
  queue.enqueue('a', '1');
  queue.enqueue('b', '2');
  expect(await queue.flush()).toBe(false);
  expect([...storage.records]).toEqual([['b', '2']]);
});

it('retries a failed write after the retry interval', async () => {
  const { storage, clock, queue } = createQueue();
  storage.isFailing = true;
  queue.enqueue('a', '1');
  await flushPromises();
  storage.isFailing = false;

  clock.advance(RETRY_INTERVAL_MS - 1);
  await flushPromises();
  expect(storage.records.has('a')).toBe(false);

  clock.advance(1);
  await flushPromises();
  expect(storage.records.get('a')).toBe('1');
});

it('does not restore a removed key when its failed write is retried', async () => {
  const { storage, queue } = createQueue();
  storage.isFailing = true;
  queue.enqueue('a', '1');
  await flushPromises();
  storage.isFailing = false;
  queue.enqueue('a', null);
  await queue.flush();
  expect(storage.records.size).toBe(0);
});

it('never writes a change before an earlier change of another key', async () => {
  const { storage, queue } = createQueue();
  const setItem = jest.spyOn(storage, 'setItem');
  queue.enqueue('a', '1');
  queue.enqueue('b', '2');
  queue.enqueue('a', '3');
  await queue.flush();
  expect(setItem.mock.calls.map(([, text]) => text)).toEqual(['1', '2', '3']);
});

it('does not retry a failed write that a later one has replaced', async () => {
  const { storage, queue } = createQueue();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  queue.enqueue('a', 'old');
  queue.enqueue('b', '1');
  queue.enqueue('a', 'new');
  await queue.flush();
  expect(storage.records.get('a')).toBe('new');
});
