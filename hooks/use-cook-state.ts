import { getCookState, type CookState } from '@/lib/cooking';
import type { Dinner, Plan } from '@/lib/model';

import { useNow } from './use-now';

/** Plan times are whole minutes, so the state is derived once a minute. */
export function useCookState(dinner: Dinner, plan: Plan): CookState & { now: number } {
  const now = useNow('minute');
  return { ...getCookState(dinner, plan, now), now };
}
