import { SECOND_MS } from '@/lib/time';

import { createListeners, type Unsubscribe } from './listeners';

export type Clock = {
  /** Epoch milliseconds. */
  now(): number;
  /** Calls `onTick` at the start of every second. Ticks are skipped while the app is suspended. */
  subscribe(onTick: () => void): Unsubscribe;
};

/** All subscribers share one timer, which runs only while there is a subscriber. */
export function createSystemClock(): Clock {
  const listeners = createListeners();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        listeners.emit();
      },
      SECOND_MS - (Date.now() % SECOND_MS)
    );
  }

  return {
    now: () => Date.now(),
    subscribe(onTick) {
      if (listeners.getCount() === 0) scheduleTick();
      const unsubscribe = listeners.subscribe(onTick);
      return () => {
        unsubscribe();
        if (listeners.getCount() === 0) clearTimeout(timer);
      };
    },
  };
}
