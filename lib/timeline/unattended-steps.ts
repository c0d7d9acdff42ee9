import { type Dinner, isOwnStep, type Plan, type PlanStep } from '../model';

/** Steps that were marked Done once the food was on the heat, and whose cooking time is still running at `now`. */
export function listUnattendedSteps(dinner: Dinner, plan: Plan, now: number): PlanStep[] {
  return plan.steps.filter((step) => {
    const isOnHeat = step.kind === 'recipe' && step.passive && step.applianceId !== null;
    const isRunning = step.plannedStart <= now && now < step.plannedEnd;
    return isOnHeat && isRunning && step.doneAt !== null && isOwnStep(dinner, step);
  });
}
