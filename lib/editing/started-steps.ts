import { getStepStatuses } from '../cooking';
import type { Dinner, Dish, Plan } from '../model';

/** The steps that no edit of their dish may move or remove: those that are pinned, and while cooking those that are due. */
export function getStartedStepIds(dinner: Dinner, plan: Plan, now: number): Set<string> {
  const statuses = dinner.status === 'cooking' ? getStepStatuses(plan, now) : undefined;
  const startedSteps = plan.steps.filter(
    ({ id }) => dinner.progress.steps[id]?.actualStart !== undefined || (statuses?.get(id) ?? 'pending') !== 'pending'
  );
  return new Set(startedSteps.map((step) => step.id));
}

export function hasDishStarted(dish: Dish, startedStepIds: ReadonlySet<string>): boolean {
  return dish.steps.some((step) => startedStepIds.has(step.id));
}

/** A helper's copy belongs to its host, and a served dinner is a record of what happened. */
export function isMenuEditable(dinner: Dinner): boolean {
  return !dinner.membership && dinner.status !== 'done';
}
