import { SECOND_MS } from '@/lib/time';
import type { Clock } from '@/services/clock';
import type { KeyValueStorage } from '@/services/key-value-storage';
import { createListeners, type Unsubscribe } from '@/services/listeners';

export const RETRY_INTERVAL_MS = 5 * SECOND_MS;

type WriteQueue = {
  /** A `text` of `null` removes the key. */
  enqueue(key: string, text: string | null): void;
  /** Tries every waiting write, failed ones included, and resolves to whether all of them are stored. */
  flush(): Promise<boolean>;
  /** Reports after each batch of writes whether any is still unsaved. */
  subscribe(onResult: (hasFailedWrites: boolean) => void): Unsubscribe;
};

type Write = { key: string; text: string | null };

/** Runs one write at a time, in order, so that a terminated app leaves a state that it has been in. */
export function createWriteQueue(storage: KeyValueStorage, clock: Clock): WriteQueue {
  const pendingWrites: Write[] = [];
  const listeners = createListeners<[hasFailedWrites: boolean]>();
  let lastBatch = Promise.resolve(true);
  let cancelRetry: Unsubscribe | undefined;

  async function writeBatch(): Promise<boolean> {
    cancelRetry?.();
    const failedWrites = new Map<string, Write>();
    for (const write of pendingWrites.splice(0)) {
      const { key, text } = write;
      try {
        await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
        failedWrites.delete(key);
      } catch {
        failedWrites.set(key, write);
      }
    }
    pendingWrites.unshift(...failedWrites.values());
    const hasFailedWrites = failedWrites.size > 0;
    if (hasFailedWrites) scheduleRetry();
    listeners.emit(hasFailedWrites);
    return !hasFailedWrites;
  }

  function scheduleRetry(): void {
    const failedAt = clock.now();
    cancelRetry = clock.subscribe(() => {
      // The absolute value keeps retries going after the device's clock is set back.
      if (Math.abs(clock.now() - failedAt) >= RETRY_INTERVAL_MS) void flushWrites();
    });
  }

  function flushWrites(): Promise<boolean> {
    lastBatch = lastBatch.then(writeBatch);
    return lastBatch;
  }

  return {
    enqueue(key, text) {
      // Replacing any earlier write of `key` would move it across the writes of other keys.
      if (pendingWrites.at(-1)?.key === key) pendingWrites.pop();
      pendingWrites.push({ key, text });
      void flushWrites();
    },
    flush: flushWrites,
    subscribe: listeners.subscribe,
  };
}
