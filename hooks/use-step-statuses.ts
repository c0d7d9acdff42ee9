import { getCookState, type StepStatus } from '@/lib/cooking';
import type { Dinner, Plan } from '@/lib/model';

import { useNow } from './use-now';

/** `overdue`: the step's time ran out a short while ago, and nobody has marked it Done. */
export type TimelineStatus = StepStatus | 'overdue';

/** Whether the steps of `dinner` follow the clock. A helper's copy may never learn that the host has started. */
export function isDinnerLive({ status, membership }: Dinner): boolean {
  return status === 'cooking' || (status === 'draft' && membership !== undefined);
}

/** The status of each step by id. Unless the dinner is live, only the steps marked Done on a draft have one. */
export function useStepStatuses(dinner: Dinner, plan: Plan): Map<string, TimelineStatus> {
  const now = useNow('minute');
  if (isDinnerLive(dinner)) {
    const { statuses, overdue } = getCookState(dinner, plan, now);
    return new Map<string, TimelineStatus>([...statuses, ...overdue.map(({ id }) => [id, 'overdue'] as const)]);
  }
  const doneSteps = dinner.status === 'draft' ? plan.steps.filter((step) => step.doneAt !== null) : [];
  return new Map(doneSteps.map(({ id }) => [id, 'done']));
}
