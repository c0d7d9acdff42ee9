import type { Appliance, Dinner, Plan, StepProgress } from '../model';
import { buildPlan, findOvenBand, getPreheatMin, layOutDinner, type DishLayout, type TimedStep } from '../scheduling';
import { floorToMinute, getElapsedMin, MINUTE_MS } from '../time';
import { getBlockingChecks } from './blocking-checks';
import { applyDelays, delaySteps } from './delay-dishes';
import { updateStepProgress } from './pin-steps';

/** A running step that an edit shortened ends now at the earliest, since it was still running a moment ago. */
function keepRunningSteps(dinner: Dinner, layouts: DishLayout[], now: number): Dinner {
  const changes: Record<string, StepProgress> = {};
  for (const { step, isPinned, start, end } of layouts.flatMap((layout) => layout.steps)) {
    const wasRunning = isPinned && dinner.progress.steps[step.id]?.actualDurationMin === undefined;
    if (wasRunning && end < now && !step.isThermometerCheck && step.phase !== 'thaw') {
      changes[step.id] = { actualDurationMin: getElapsedMin(start, now) };
    }
  }
  return updateStepProgress(dinner, changes);
}

/** `now`, plus a preheat if the step needs an oven that `previousPlan` has off. */
export function getEarliestStart({ appliance }: TimedStep, previousPlan: Plan, now: number): number {
  const needsPreheat = appliance?.kind === 'oven' && !findOvenBand(previousPlan.ovenBands, appliance.id, now);
  return needsPreheat ? now + getPreheatMin(appliance) * MINUTE_MS : now;
}

/**
 * Makes a pinned and then changed dinner possible again: a serving-day step that the change put in the past is delayed
 * with the rest of its dish, and the serving time follows if it must.
 */
export function replanFromNow(dinner: Dinner, appliances: Appliance[], previousPlan: Plan, now: number): Dinner {
  const currentMinute = floorToMinute(now);
  const changed = keepRunningSteps(dinner, layOutDinner(dinner, appliances), currentMinute);
  const blockingChecks = getBlockingChecks(buildPlan(changed, appliances));
  const delayedLayouts = layOutDinner(changed, appliances).flatMap((layout) => {
    const latenessesMs = layout.steps.map((timedStep) => {
      const canMove =
        !timedStep.isPinned && timedStep.step.phase === 'servingDay' && !blockingChecks.has(timedStep.step.id);
      return canMove ? getEarliestStart(timedStep, previousPlan, currentMinute) - timedStep.start : 0;
    });
    const lateIndex = latenessesMs.findIndex((latenessMs) => latenessMs > 0);
    return lateIndex === -1 ? [] : [delaySteps(layout, lateIndex, Math.max(...latenessesMs))];
  });
  return applyDelays(changed, appliances, delayedLayouts);
}
