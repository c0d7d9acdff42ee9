import type { Clash, Dinner, Plan } from '@/lib/model';
import { getUpcomingClashes } from '@/lib/scheduling';

import { useNow } from './use-now';

/** The clashes that this phone's user can still fix. A helper's copy and a finished dinner have none. */
export function useOpenClashes(dinner: Dinner, plan: Plan): { clashes: Clash[]; ignoredClashes: Clash[] } {
  const now = useNow('minute');
  if (dinner.membership || dinner.status === 'done') return { clashes: [], ignoredClashes: [] };
  return {
    clashes: getUpcomingClashes(plan.clashes, now),
    ignoredClashes: getUpcomingClashes(plan.ignoredClashes, now),
  };
}
