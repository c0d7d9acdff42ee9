import { getDishName, type Appliance, type Hold, type PlanStep, type Progress } from '../model';
import { getElapsedMin, MINUTE_MS } from '../time';
import { getSlotCount } from './appliances';
import type { DishLayout, TimedStep } from './layout';
import { getDialTempF } from './oven-rules';
import { createPlanStep } from './plan-step';
import { getHold, getWaitEnd, getWaitStepId, isHotHold } from './waits';

const LONG_HOT_WAIT = {
  title: 'Keep hot at 140°F or above',
  instruction:
    'This wait is longer than the dish can sit. Hold it covered at 140°F or above, over low heat or in a slow cooker or warming drawer. Otherwise refrigerate it and reheat it to 165°F.',
};
const LONG_COLD_WAIT = {
  title: 'Cover and refrigerate',
  instruction: 'This wait is longer than planned, so keep it covered in the fridge until it is needed.',
};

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

/** The fields that a generated step takes from the recipe step that it follows. */
function getInheritedFields({ dishId, dishName, courseId, phase, assigneeId }: PlanStep): Partial<PlanStep> {
  return { dishId, dishName, courseId, phase, assigneeId };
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

function createTakeOutStep(recipeStep: PlanStep, shortName: string, progress: Progress): PlanStep {
  return createPlanStep(
    {
      ...getInheritedFields(recipeStep),
      id: `${recipeStep.id}.take-out`,
      kind: 'takeOut',
      title: `Take out the ${shortName}`,
      plannedStart: recipeStep.plannedEnd,
      plannedEnd: recipeStep.plannedEnd,
      location: recipeStep.location,
      applianceId: recipeStep.applianceId,
      applianceName: recipeStep.applianceName,
    },
    progress
  );
}

function createWaitStep(
  recipeStep: PlanStep,
  end: number,
  hold: Hold,
  stovetop: Appliance,
  progress: Progress
): PlanStep {
  const isPastLimit = getElapsedMin(recipeStep.plannedEnd, end) > hold.maxWaitMin;
  const longWait = isHotHold(hold) ? LONG_HOT_WAIT : LONG_COLD_WAIT;
  const isRefrigerated = hold.kind === 'refrigerated' || (isPastLimit && hold.kind === 'ambient');
  const placement: Partial<PlanStep> =
    hold.kind === 'heated'
      ? { location: 'stovetop', applianceId: stovetop.id, applianceName: stovetop.name, slotCount: 1 }
      : { location: isRefrigerated ? 'fridge' : 'counter' };
  return createPlanStep(
    {
      ...getInheritedFields(recipeStep),
      ...placement,
      ...(isPastLimit ? longWait : { title: hold.instruction }),
      id: getWaitStepId(recipeStep.id),
      kind: 'wait',
      plannedStart: recipeStep.plannedEnd,
      plannedEnd: end,
      isRest: recipeStep.isRest,
      hold,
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
      planSteps.push(createTakeOutStep(recipeStep, timedStep.step.foodName ?? layout.dish.shortName, progress));

    const waitEnd = getWaitEnd(layout, index);
    if (waitEnd !== null && waitEnd > timedStep.end) {
      planSteps.push(createWaitStep(recipeStep, waitEnd, getHold(layout.dish, index), stovetop, progress));
    }
  });
  return planSteps;
}
