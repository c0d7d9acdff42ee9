import type { ResourceUse } from './resources';
import type { ClashWindow } from './temperature-clashes';

/** One clash for each unbroken period in which `allUses` exceed `capacity`. */
export function findCapacityClashes(allUses: ResourceUse[], capacity: number): ClashWindow[] {
  const uses = allUses.filter((use) => use.start < use.end);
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
