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
  const layouts = layOutDinner(changed, appliances);
  const delayedEnds = new Map<string | undefined, number>();

  function delayLateSteps(layout: DishLayout): DishLayout[] {
    const latenessesMs = layout.steps.map((timedStep) => {
      const { step, start, isPinned, dependency } = timedStep;
      if (isPinned || step.phase !== 'servingDay') return 0;
      const earliestStart = blockingChecks.has(step.id)
        ? start
        : getEarliestStart(timedStep, previousPlan, currentMinute);
      return Math.max(earliestStart, delayedEnds.get(dependency?.step.id) ?? start) - start;
    });
    const lateIndex = latenessesMs.findIndex((latenessMs) => latenessMs > 0);
    if (lateIndex === -1) return [];
    const delayed = delaySteps(layout, lateIndex, Math.max(...latenessesMs));
    for (const { step, end } of delayed.steps) delayedEnds.set(step.id, end);
    return [delayed];
  }

  // Roasts go first, because the dishes that need their drippings follow them.
  const roasts = layouts.filter(({ dish }) => dish.category === 'roast');
  const others = layouts.filter(({ dish }) => dish.category !== 'roast');
  return applyDelays(changed, appliances, [...roasts, ...others].flatMap(delayLateSteps));
}
