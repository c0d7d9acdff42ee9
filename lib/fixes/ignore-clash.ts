import type { Dinner } from '../model';

/** The clash stays out of `plan.clashes` until its steps change, because its id then changes too. */
export function ignoreClash(dinner: Dinner, clashId: string): Dinner {
  if (dinner.ignoredClashIds.includes(clashId)) return dinner;
  return { ...dinner, ignoredClashIds: [...dinner.ignoredClashIds, clashId] };
}

export function restoreClash(dinner: Dinner, clashId: string): Dinner {
  return { ...dinner, ignoredClashIds: dinner.ignoredClashIds.filter((id) => id !== clashId) };
}
