import { isOwnStep, type Dinner, type Plan, type PlanStep } from '../model';
import { groupByDay, type DayGroup } from '../time';

/** The thaw and day-before steps, by calendar day. A helper's copy lists only that helper's. */
export function getAdvanceJobs(dinner: Dinner, plan: Plan): DayGroup<PlanStep>[] {
  const steps = plan.steps.filter(
    (step) => step.phase !== 'servingDay' && (!dinner.membership || isOwnStep(dinner, step))
  );
  return groupByDay(steps);
}
