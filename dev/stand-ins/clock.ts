import type { Clock } from '@/services/clock';
import { createListeners } from '@/services/listeners';

export type AdjustableClock = Clock & {
  setTime(time: number): void;
  advance(durationMs: number): void;
};

/** A clock that never ticks, so an adjustable clock on top of it moves only when told to. */
export function createFrozenClock(time: number): Clock {
  return { now: () => time, subscribe: () => () => undefined };
}

/** Runs at an offset from `baseClock`, and ticks once more on each adjustment. */
export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  const listeners = createListeners();
  let offsetMs = 0;

  function advanceTime(durationMs: number): void {
    offsetMs += durationMs;
    listeners.emit();
  }

  return {
    now: () => baseClock.now() + offsetMs,
    subscribe(onTick) {
      const subscriptions = [baseClock.subscribe(onTick), listeners.subscribe(onTick)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    setTime: (time) => advanceTime(time - baseClock.now() - offsetMs),
    advance: advanceTime,
  };
}
