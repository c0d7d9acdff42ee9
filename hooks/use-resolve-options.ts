import { getAllowedRemedies } from '@/lib/entitlement';
import type { ResolveOptions } from '@/lib/scheduling';
import { SECOND_MS } from '@/lib/time';

import { useFeatureGate } from './use-feature-gate';
import { useNow } from './use-now';

/** Solver options that change once a minute. `now` is inside the current minute, so no step is placed at its start. */
export function useResolveOptions(): Required<ResolveOptions> {
  const { isUnlocked } = useFeatureGate();
  return { now: useNow('minute') + SECOND_MS, allowedRemedies: getAllowedRemedies(isUnlocked) };
}
