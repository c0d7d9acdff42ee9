import { getBlockingChecks, getCookState, type CookState } from '../cooking';
import type { Dinner, Plan, PlanStep } from '../model';

/** The cook state at `time`, on the assumption that `passedChecks` have passed. */
export type ReadCookState = (time: number, passedChecks?: PlanStep[]) => CookState;

type PlanVariant = { plan: Plan; blockingChecks: Map<string, PlanStep> };

function createVariant(plan: Plan, passedChecks: PlanStep[]): PlanVariant {
  const steps = plan.steps.map((step) => (passedChecks.includes(step) ? { ...step, doneAt: step.plannedStart } : step));
  const passedPlan = { ...plan, steps };
  return { plan: passedPlan, blockingChecks: getBlockingChecks(passedPlan) };
}

/** A snapshot reads many instants but few sets of passed checks, so the blocking checks are computed once per set. */
export function createCookStateReader(dinner: Dinner, plan: Plan): ReadCookState {
  const variantsByKey = new Map<string, PlanVariant>();
  return (time, passedChecks = []) => {
    const key = passedChecks.map((check) => check.id).join();
    const variant = variantsByKey.get(key) ?? createVariant(plan, passedChecks);
    variantsByKey.set(key, variant);
    return getCookState(dinner, variant.plan, time, variant.blockingChecks);
  };
}
