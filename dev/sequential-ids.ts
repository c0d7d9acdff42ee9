import type { CreateId } from '@/lib/model';

/** Returns `prefix-1`, `prefix-2` and so on, so that sample and test data is the same on every run. */
export function createSequentialIds(prefix: string): CreateId {
  let idCount = 0;
  return () => `${prefix}-${++idCount}`;
}
