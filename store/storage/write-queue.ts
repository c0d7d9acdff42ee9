import { SECOND_MS } from '@/lib/time';
import type { Clock } from '@/services/clock';
import type { KeyValueStorage } from '@/services/key-value-storage';
import { createListeners, type Unsubscribe } from '@/services/listeners';

export const RETRY_INTERVAL_MS = 5 * SECOND_MS;

export type WriteQueue = {
  /** Replaces any waiting write of `key`. A `text` of `null` removes the key. */
  enqueue(key: string, text: string | null): void;
  /** Tries every waiting write, failed ones included, and resolves to whether all of them are stored. */
  flush(): Promise<boolean>;
  /** Reports after each batch of writes whether any is still unsaved. */
  subscribe(onResult: (hasFailedWrites: boolean) => void): Unsubscribe;
};

/** Runs one write at a time, so that an older value never lands after a newer one. */
export function createWriteQueue(storage: KeyValueStorage, clock: Clock): WriteQueue {
  const pendingTexts = new Map<string, string | null>();
  const listeners = createListeners<[hasFailedWrites: boolean]>();
  let lastBatch = Promise.resolve(true);
  let cancelRetry: Unsubscribe | undefined;

  async function writeBatch(): Promise<boolean> {
    cancelRetry?.();
    let hasFailedWrites = false;
    for (const [key, text] of [...pendingTexts]) {
      try {
        await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
        if (pendingTexts.get(key) === text) pendingTexts.delete(key);
      } catch {
        hasFailedWrites = true;
      }
    }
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
      pendingTexts.set(key, text);
      void flushWrites();
    },
    flush: flushWrites,
    subscribe: listeners.subscribe,
  };
}
