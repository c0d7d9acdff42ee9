import { getStepStatuses, type StepStatus } from '@/lib/cooking';
import type { Dinner, Plan } from '@/lib/model';

import { useNow } from './use-now';

/** Whether the steps of `dinner` follow the clock. A helper's copy may never learn that the host has started. */
export function isDinnerLive({ status, membership }: Dinner): boolean {
  return status === 'cooking' || (status === 'draft' && membership !== undefined);
}

/** The status of each step by id. Unless the dinner is live, only the steps marked Done on a draft have one. */
export function useStepStatuses(dinner: Dinner, plan: Plan): Map<string, StepStatus> {
  const now = useNow('minute');
  if (isDinnerLive(dinner)) return getStepStatuses(plan, now);
  const doneSteps = dinner.status === 'draft' ? plan.steps.filter((step) => step.doneAt !== null) : [];
  return new Map(doneSteps.map(({ id }) => [id, 'done']));
}
