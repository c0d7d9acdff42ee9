import { getDishName, type Appliance, type Dish, type PlanStep, type Progress, type Step } from '../model';
import { MINUTE_MS } from '../time';
import { getSlotCount } from './appliances';
import type { DishLayout, TimedStep } from './layout';
import { getDialTempF } from './oven-rules';
import { createPlanStep, getInheritedFields } from './plan-step';
import { createWaitStep } from './wait-step';
import { getHold, getWaitEnd } from './waits';

function createRecipeStep({ dish }: DishLayout, timedStep: TimedStep, progress: Progress): PlanStep {
  const { step, appliance } = timedStep;
  const tempF = appliance?.kind === 'oven' || appliance?.kind === 'airFryer' ? step.tempF : undefined;
  return createPlanStep(
    {
      id: step.id,
      kind: 'recipe',
      dishId: dish.id,
      dishName: getDishName(dish),
      courseId: dish.courseId,
      title: step.title,
      instruction: step.instruction,
      tip: step.tip,
      plannedStart: timedStep.start,
      plannedEnd: timedStep.end,
      phase: step.phase,
      location: step.location,
      applianceId: appliance?.id,
      applianceName: appliance?.name,
      tempF,
      dialTempF: appliance && tempF !== undefined ? getDialTempF(tempF, appliance) : null,
      slotCount: getSlotCount(step, appliance),
      passive: step.passive,
      isThermometerCheck: step.isThermometerCheck,
      targetTempF: step.targetTempF,
      probeLocation: step.probeLocation,
      isRest: step.isRest,
      dependsOnStepId: timedStep.dependency?.step.id,
      assigneeId: step.assigneeId,
    },
    progress
  );
}

function createRepeatSteps(recipeStep: PlanStep, { step }: TimedStep, progress: Progress): PlanStep[] {
  if (!step.repeat) return [];
  const { intervalMin, title } = step.repeat;
  const repeatCount = Math.max(0, Math.ceil(recipeStep.durationMin / intervalMin) - 1);
  return Array.from({ length: repeatCount }, (_, index) => {
    const time = recipeStep.plannedStart + (index + 1) * intervalMin * MINUTE_MS;
    const id = `${step.id}.repeat-${index + 1}`;
    return createPlanStep(
      { ...getInheritedFields(recipeStep), id, kind: 'repeat', title, plannedStart: time, plannedEnd: time },
      progress
    );
  });
}

function createTakeOutStep(recipeStep: PlanStep, step: Step, dish: Dish, progress: Progress): PlanStep {
  return createPlanStep(
    {
      ...getInheritedFields(recipeStep),
      id: `${recipeStep.id}.take-out`,
      kind: 'takeOut',
      title: `Take out the ${step.foodName ?? dish.shortName}`,
      instruction: step.takeOutInstruction,
      plannedStart: recipeStep.plannedEnd,
      plannedEnd: recipeStep.plannedEnd,
      location: recipeStep.location,
      applianceId: recipeStep.applianceId,
      applianceName: recipeStep.applianceName,
    },
    progress
  );
}

function leavesAppliance(timedStep: TimedStep, next: TimedStep | undefined): boolean {
  const kind = timedStep.appliance?.kind;
  if (kind !== 'oven' && kind !== 'airFryer') return false;
  return next?.appliance?.id !== timedStep.appliance?.id || next?.start !== timedStep.end;
}

/** The recipe steps of one dish, each followed by its repeats, its take-out and its wait. */
export function buildDishSteps(layout: DishLayout, stovetop: Appliance, progress: Progress): PlanStep[] {
  const planSteps: PlanStep[] = [];
  layout.steps.forEach((timedStep, index) => {
    const next = layout.steps[index + 1];
    const recipeStep = createRecipeStep(layout, timedStep, progress);
    planSteps.push(recipeStep, ...createRepeatSteps(recipeStep, timedStep, progress));
    if (leavesAppliance(timedStep, next))
      planSteps.push(createTakeOutStep(recipeStep, timedStep.step, layout.dish, progress));

    const waitEnd = getWaitEnd(layout, index);
    if (waitEnd !== null && waitEnd > timedStep.end) {
      const wait = { end: waitEnd, hold: getHold(layout.dish, index), dish: layout.dish };
      planSteps.push(createWaitStep(recipeStep, wait, stovetop, progress));
    }
  });
  return planSteps;
}
