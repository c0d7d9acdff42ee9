import { produce } from 'immer';

import type { Appliance, Dinner, Plan, PlanStep } from '../model';
import {
  getCapacity,
  getPlannedDurationMin,
  hasTemperatureConflict,
  layOutDinner,
  type DishLayout,
  type TimedStep,
} from '../scheduling';
import { getElapsedMin, MINUTE_MS } from '../time';
import { applyDelays, delaySteps } from './delay-dishes';
import { pinStartedSteps, updateStepProgress } from './pin-steps';

/** Steps of other dishes that were to enter the appliance after `step` and do not fit if it stays until `newEnd`. */
function findDisplacedStepIds(plan: Plan, step: PlanStep, newEnd: number, capacity: number): Set<string> {
  const others = plan.steps.filter(
    (other) => other.applianceId === step.applianceId && other.slotCount > 0 && other.dishId !== step.dishId
  );
  const displacedDishIds = new Set<string | null>();
  const displacedIds = new Set<string>();
  others.forEach((other, index) => {
    if (other.plannedStart < step.plannedEnd || displacedDishIds.has(other.dishId)) return;
    const usedSlotCount = others
      .slice(0, index + 1)
      .filter((inside) => inside.plannedEnd > other.plannedStart && !displacedDishIds.has(inside.dishId))
      .reduce((total, inside) => total + inside.slotCount, step.slotCount);
    const lacksSpace = other.plannedStart < newEnd && usedSlotCount > capacity;
    const hasConflict =
      step.tempF !== null &&
      other.tempF !== null &&
      hasTemperatureConflict(
        { start: step.plannedStart, end: newEnd, tempF: step.tempF },
        { start: other.plannedStart, end: other.plannedEnd, tempF: other.tempF }
      );
    if (lacksSpace || hasConflict) {
      displacedDishIds.add(other.dishId);
      displacedIds.add(other.id);
    }
  });
  return displacedIds;
}

/** The step at or after `index` with which the dish next leaves an oven or air fryer, within the same phase. */
function findOvenExit({ steps }: DishLayout, index: number): TimedStep | undefined {
  return steps.find(
    ({ step }, stepIndex) =>
      stepIndex >= index &&
      step.phase === steps[index]?.step.phase &&
      step.tempF !== undefined &&
      steps[stepIndex + 1]?.step.location !== step.location
  );
}

/** The time that a check gained when the cook opened it early. Lengthening the check uses that up first. */
function getLeadMs(layout: DishLayout, index: number): number {
  const previous = layout.steps[index - 1];
  const check = layout.steps[index];
  if (!previous || !check?.step.isThermometerCheck) return 0;
  const plannedMin = getPlannedDurationMin(previous.step, previous.appliance) + check.step.durationMin;
  return Math.max(0, previous.start + plannedMin * MINUTE_MS - check.end);
}

/** The clock may have started the successors of `step`, but they cannot have begun while it was still going. */
function unpinSuccessors(dinner: Dinner, plan: Plan, step: PlanStep): Dinner {
  return produce(dinner, (draft) => {
    for (const other of plan.steps) {
      const progress = draft.progress.steps[other.id];
      const isSuccessor = other.dishId === step.dishId && other.plannedStart >= step.plannedEnd && other !== step;
      if (progress && isSuccessor && other.doneAt === null) delete draft.progress.steps[other.id];
    }
  });
}

/** Ends the recipe step `step` at `newEnd`, and delays the rest of its dish, its dependents and the steps it displaces. */
export function lengthenStep(
  dinner: Dinner,
  appliances: Appliance[],
  { plan, step, newEnd, now }: { plan: Plan; step: PlanStep; newEnd: number; now: number }
): Dinner {
  const pinned = unpinSuccessors(pinStartedSteps(dinner, plan, now), plan, step);
  const layouts = layOutDinner(pinned, appliances);
  const ownLayout = layouts.find(({ dish }) => dish.id === step.dishId);
  const index = ownLayout?.steps.findIndex((timedStep) => timedStep.step.id === step.id) ?? -1;
  const ownStep = ownLayout?.steps[index];
  if (!ownLayout || !ownStep) return dinner;

  const delayMs = Math.max(0, newEnd - step.plannedEnd - getLeadMs(ownLayout, index));
  const exit = findOvenExit(ownLayout, index);
  const exitStep = plan.steps.find(({ id }) => id === exit?.step.id);
  const displacedIds =
    exit?.appliance && exitStep
      ? findDisplacedStepIds(plan, exitStep, exit.end + delayMs, getCapacity(exit.appliance))
      : new Set<string>();
  const laterOwnSteps = new Set(ownLayout.steps.slice(index));
  const dependentLayouts = layouts.flatMap((layout) => {
    const firstIndex = layout.steps.findIndex(
      ({ step: other, dependency, isPinned }) =>
        !isPinned && (displacedIds.has(other.id) || (dependency !== null && laterOwnSteps.has(dependency)))
    );
    return firstIndex === -1 ? [] : [delaySteps(layout, firstIndex, delayMs)];
  });

  // Pinning the step in this copy keeps it, and everything before it, in place while its successors move.
  const steps = ownLayout.steps.map((timedStep) =>
    timedStep === ownStep ? { ...timedStep, end: newEnd, isPinned: true } : timedStep
  );
  const lengthened = updateStepProgress(pinned, {
    [step.id]: { actualDurationMin: getElapsedMin(step.plannedStart, newEnd) },
  });
  return applyDelays(lengthened, appliances, [
    delaySteps({ ...ownLayout, steps }, index + 1, delayMs),
    ...dependentLayouts,
  ]);
}
