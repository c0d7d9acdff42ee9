import { EMPTY_PROGRESS, type Appliance, type Dinner, type Step, type StepProgress } from '../model';
import { buildPlan } from '../scheduling';
import { pinStartedSteps, updateStepProgress } from './pin-steps';

function getSteps(dinner: Dinner): Step[] {
  return dinner.dishes.flatMap((dish) => dish.steps);
}

/** Forgets what happened in Cook Mode, and keeps the ticks of the Day before list. */
export function clearPins(dinner: Dinner): Dinner {
  const steps: Record<string, StepProgress> = {};
  for (const step of getSteps(dinner)) {
    const doneAt = dinner.progress.steps[step.id]?.doneAt;
    if (step.phase !== 'servingDay' && doneAt !== undefined) steps[step.id] = { doneAt };
  }
  return { ...dinner, progress: { ...EMPTY_PROGRESS, steps } };
}

/** Starts Cook Mode. The cook thereby confirms the work that the plan puts before `now`, serving-day checks apart. */
export function startCooking(dinner: Dinner, appliances: Appliance[], { now }: { now: number }): Dinner {
  const pastChecks = buildPlan(dinner, appliances).steps.filter(
    (step) => step.isThermometerCheck && step.phase === 'dayBefore' && step.doneAt === null && step.plannedEnd <= now
  );
  const confirmed = updateStepProgress(
    dinner,
    Object.fromEntries(pastChecks.map((check) => [check.id, { doneAt: now }]))
  );
  return { ...pinStartedSteps(confirmed, buildPlan(confirmed, appliances), now), status: 'cooking' };
}

/** Ends the step alarms. Once serving-day work has begun its progress is kept, so that cooking can resume. */
export function stopCooking(dinner: Dinner, appliances: Appliance[], { now }: { now: number }): Dinner {
  const pinned = pinStartedSteps(dinner, buildPlan(dinner, appliances), now);
  const hasBegun = getSteps(pinned).some(
    (step) => step.phase === 'servingDay' && pinned.progress.steps[step.id]?.actualStart !== undefined
  );
  return { ...(hasBegun ? pinned : clearPins(dinner)), status: 'draft' };
}

export function finishDinner(dinner: Dinner, appliances: Appliance[], { now }: { now: number }): Dinner {
  return { ...pinStartedSteps(dinner, buildPlan(dinner, appliances), now), status: 'done' };
}
