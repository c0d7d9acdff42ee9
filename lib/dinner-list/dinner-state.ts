import { getCookState } from '../cooking';
import { findLateStart } from '../fixes';
import { isOwnStep, type Dinner, type Plan, type PlanStep } from '../model';

/** What a current dinner needs next from this phone's cook. */
export type DinnerState =
  | { kind: 'emptyMenu' }
  | { kind: 'lateStart'; step: PlanStep }
  | { kind: 'active'; step: PlanStep }
  /** `step` is due, but a thermometer check that belongs to another cook has not passed. */
  | { kind: 'blocked'; step: PlanStep }
  | { kind: 'upcoming'; step: PlanStep; isFirst: boolean }
  | { kind: 'unassigned' }
  | { kind: 'finished' };

/** Excludes waits, and the dial changes of advance work, which stay open when that work is checked off early. */
function isTask(step: PlanStep): boolean {
  return step.kind !== 'wait' && (step.dishId !== null || step.phase === 'servingDay');
}

export function getDinnerState(dinner: Dinner, plan: Plan, now: number): DinnerState {
  if (dinner.dishes.length === 0) return { kind: 'emptyMenu' };
  const lateStart = dinner.membership ? null : findLateStart(dinner, plan, now);
  if (lateStart) return { kind: 'lateStart', step: lateStart.firstStep };

  const tasks = plan.steps.filter((step) => isTask(step) && isOwnStep(dinner, step));
  if (tasks.length === 0) return { kind: 'unassigned' };
  const { current, statuses } = getCookState(dinner, plan, now);
  if (current && isTask(current)) return { kind: 'active', step: current };

  const step = tasks.find(({ id }) => statuses.get(id) === 'pending');
  if (!step) return { kind: 'finished' };
  return step.plannedStart > now ? { kind: 'upcoming', step, isFirst: step === tasks[0] } : { kind: 'blocked', step };
}
