import { getStartedStepIds } from '@/lib/editing';
import type { Dinner, Plan } from '@/lib/model';

import { useNow } from './use-now';

export function useStartedStepIds(dinner: Dinner, plan: Plan): ReadonlySet<string> {
  return getStartedStepIds(dinner, plan, useNow('minute'));
}
