import type { ClashWindow } from './temperature-clashes';

/** A hands-on step of at most this length may interrupt another. */
const MAX_INTERRUPTION_MIN = 5;

/** A half-open period in which a step takes `amount` of a resource: rack slots, burners or one person. */
export type ResourceUse = { stepId: string; start: number; end: number; amount: number };

export function occupiesHands(passive: boolean, durationMin: number): boolean {
  return !passive && durationMin > MAX_INTERRUPTION_MIN;
}

/** One clash for each unbroken period in which `uses` exceed `capacity`. */
export function findCapacityClashes(uses: ResourceUse[], capacity: number): ClashWindow[] {
  const changesByTime = new Map<number, number>();
  for (const { start, end, amount } of uses) {
    changesByTime.set(start, (changesByTime.get(start) ?? 0) + amount);
    changesByTime.set(end, (changesByTime.get(end) ?? 0) - amount);
  }
  const windows: ClashWindow[] = [];
  let load = 0;
  let overloadStart: number | null = null;
  for (const time of [...changesByTime.keys()].sort((a, b) => a - b)) {
    load += changesByTime.get(time) ?? 0;
    if (load > capacity) {
      overloadStart ??= time;
    } else if (overloadStart !== null) {
      const start = overloadStart;
      const stepIds = uses.filter((use) => use.start < time && use.end > start).map((use) => use.stepId);
      windows.push({ stepIds, start, end: time });
      overloadStart = null;
    }
  }
  return windows;
}
