import type { Dinner, Plan, PlanStep, StepProgress } from '../model';
import { floorToMinute } from '../time';
import { getBlockingChecks } from './blocking-checks';

/** Merges `changes`, keyed by step id, into the progress of `dinner`. */
export function updateStepProgress(dinner: Dinner, changes: Record<string, StepProgress>): Dinner {
  const steps = { ...dinner.progress.steps };
  for (const [stepId, change] of Object.entries(changes)) steps[stepId] = { ...steps[stepId], ...change };
  return { ...dinner, progress: { ...dinner.progress, steps } };
}

function hasFinished(step: PlanStep, now: number): boolean {
  return step.doneAt !== null || (step.plannedEnd <= now && !step.isThermometerCheck);
}

/** Other generated steps follow from recipe steps. A serve-up that has only started moves with a later dinner. */
function canBePinned(step: PlanStep, now: number): boolean {
  return step.kind === 'recipe' || step.kind === 'warmPlates' || (step.kind === 'serveUp' && hasFinished(step, now));
}

/**
 * Records the times of everything that has started by `now`, so that no later replanning moves it.
 * A step that is Done, or precedes one of its dish that is, has started whatever the clock says.
 */
export function pinStartedSteps(dinner: Dinner, plan: Plan, now: number): Dinner {
  const pinnedAt = floorToMinute(now);
  const blockingChecks = getBlockingChecks(plan);
  const changes: Record<string, StepProgress> = {};
  const startedDishIds = new Set<string | null>();
  for (const step of [...plan.steps].reverse()) {
    if (step.doneAt !== null && step.dishId !== null) startedDishIds.add(step.dishId);
    const isDue = step.plannedStart <= pinnedAt && !blockingChecks.has(step.id);
    const hasStarted = isDue || step.doneAt !== null || startedDishIds.has(step.dishId);
    if (!hasStarted || !canBePinned(step, pinnedAt)) continue;
    changes[step.id] = hasFinished(step, pinnedAt)
      ? { actualStart: step.plannedStart, actualDurationMin: step.durationMin }
      : { actualStart: step.plannedStart };
  }
  const recordedIds = new Set(dinner.progress.ovenActions.map((action) => action.id));
  const ovenActions = plan.ovenActions.filter(
    (action) => recordedIds.has(action.id) || (action.start <= pinnedAt && !blockingChecks.has(action.id))
  );
  return updateStepProgress({ ...dinner, progress: { ...dinner.progress, pinnedAt, ovenActions } }, changes);
}
