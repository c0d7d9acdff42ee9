import {
  getDishName,
  type Appliance,
  type Clash,
  type Dinner,
  type Dish,
  type DishIcon,
  type Hold,
  type Plan,
  type PlanStep,
} from '../model';
import { buildPlan } from '../scheduling';
import { formatDuration, getElapsedMin, type HourCycle } from '../time';
import { getClashSteps } from './clash-steps';
import { findHelperName, formatAction, formatAppliance, formatDishes, formatStepTime, getPronoun } from './wording';

export type DishChange = {
  dishId: string;
  dishName: string;
  icon: DishIcon;
  /** The dish is cooked in another way, not only at another time. */
  isRemedy: boolean;
  /** The main change and its reason, as one sentence. */
  summary: string;
  /** Every step with a new time, in order. `previousStart` is `null` on a step that a remedy added. */
  movedSteps: { step: PlanStep; previousStart: number | null }[];
};

export type PlanChange = { dinner: Dinner; previousPlan: Plan; plan: Plan; hourCycle: HourCycle };

const WAIT_PHRASES: Record<Hold['kind'], string> = {
  covered: 'cover',
  heated: 'keep warm',
  refrigerated: 'refrigerate',
  ambient: 'set aside',
};

function findStep(plan: Plan, stepId: string): PlanStep | undefined {
  return plan.steps.find((step) => step.id === stepId);
}

function getRecipeSteps(plan: Plan, dish: Dish): PlanStep[] {
  return plan.steps.filter((step) => step.dishId === dish.id && step.kind === 'recipe' && step.phase !== 'thaw');
}

export function listMovedSteps(dish: Dish, { previousPlan, plan }: PlanChange): DishChange['movedSteps'] {
  return getRecipeSteps(plan, dish)
    .map((step) => ({ step, previousStart: findStep(previousPlan, step.id)?.plannedStart ?? null }))
    .filter(({ step, previousStart }) => step.plannedStart !== previousStart);
}

/** The job that overlapped `stepId` in a hands clash and that moves least, if it moves less than `stepId`. */
function findRivalStep(stepId: string, clash: Clash, { previousPlan, plan }: PlanChange): PlanStep | undefined {
  const own = findStep(previousPlan, stepId);
  function getDisplacementMs(step: PlanStep): number {
    return Math.abs(step.plannedStart - (findStep(plan, step.id)?.plannedStart ?? Infinity));
  }
  if (!own) return undefined;
  return getClashSteps(previousPlan, clash)
    .filter((step) => step.plannedStart < own.plannedEnd && own.plannedStart < step.plannedEnd)
    .filter((step) => getDisplacementMs(step) < getDisplacementMs(own))
    .sort((a, b) => getDisplacementMs(a) - getDisplacementMs(b))[0];
}

function describeReason(step: PlanStep, clash: Clash | undefined, change: PlanChange): string {
  if (!clash) return 'to make room for the other dishes';
  if (clash.kind === 'temperature') return `when the oven can be at ${step.tempF}°F`;
  if (clash.kind === 'burner') return 'so there is a burner for it';
  if (clash.kind === 'rack') return `so everything fits in ${formatAppliance(step.applianceName ?? 'oven')}`;
  const rival = findRivalStep(step.id, clash, change);
  const helperName = findHelperName(change.dinner, clash.assigneeId);
  return `so ${helperName ? `${helperName} is` : 'your hands are'} free ${rival ? `to ${formatAction(rival)}` : 'for the other dishes'}`;
}

/** "Mash the potatoes at 3:10 and keep warm, so your hands are free to carve the turkey." */
export function describeStepMove(step: PlanStep, clash: Clash | undefined, change: PlanChange): string {
  const hold = change.plan.steps.find(
    (other) => other.hold && other.dishId === step.dishId && other.plannedStart === step.plannedEnd
  )?.hold;
  const wait = hold ? ` and ${WAIT_PHRASES[hold.kind]}` : '';
  return `${step.title} ${formatStepTime(step, change.hourCycle)}${wait}, ${describeReason(step, clash, change)}.`;
}

/** The step that puts `dish` in its oven or other appliance, and how many minutes earlier it now does so. */
export function findCookingShift(
  dish: Dish,
  { previousPlan, plan }: PlanChange
): { step: PlanStep; leadMin: number } | null {
  const step = getRecipeSteps(plan, dish).find(
    ({ phase, location }) => phase === 'servingDay' && location === dish.applianceKind
  );
  const previous = step && findStep(previousPlan, step.id);
  return step ? { step, leadMin: getElapsedMin(step.plannedStart, previous?.plannedStart ?? step.plannedStart) } : null;
}

export function describeRoastMove(dish: Dish, change: PlanChange): string | null {
  const shift = dish.category === 'roast' ? findCookingShift(dish, change) : null;
  if (!shift || shift.leadMin <= 0) return null;
  const time = formatStepTime(shift.step, change.hourCycle);
  return `Put ${formatDishes([dish])} in ${formatDuration(shift.leadMin)} earlier, ${time}, to leave time for the other dishes while it rests.`;
}

/** Describes the last moved step of the most serious clash; without a clash, the last moved step that is hands-on or baked. */
function describeMove(steps: PlanStep[], change: PlanChange): string {
  for (const isTemperature of [true, false]) {
    const clashes = change.previousPlan.clashes.filter(({ kind }) => (kind === 'temperature') === isTemperature);
    for (const clash of clashes.reverse()) {
      const step = steps.find(({ id }) => clash.stepIds.includes(id));
      if (step) return describeStepMove(step, clash, change);
    }
  }
  const candidates = steps.filter((step) => !step.isThermometerCheck && (!step.passive || step.tempF !== null));
  const step = candidates.at(-1) ?? steps[0];
  return step ? describeStepMove(step, undefined, change) : '';
}

/** `previous` is absent for a roast that the fix split off from a dish of several. */
function describeRemedy(previous: Dish | undefined, dish: Dish, change: PlanChange): string | null {
  const steps = getRecipeSteps(change.plan, dish).filter((step) => !step.isThermometerCheck);
  const [firstStep, lastStep] = [steps[0], steps.at(-1)];
  if (!firstStep || !lastStep) return null;
  const name = formatDishes([dish]);
  if (!previous) {
    const oven = formatAppliance(findCookingShift(dish, change)?.step.applianceName ?? 'other oven');
    return `Roast the other ${dish.shortName} in ${oven}, because they do not fit in one.`;
  }
  const temp = lastStep.tempF === null ? '' : ` at ${lastStep.tempF}°F`;
  const reheating = `reheat ${getPronoun([dish])}${temp} ${formatStepTime(lastStep, change.hourCycle).replace('at', 'from')}`;
  if (dish.makeAhead && !previous.makeAhead) {
    return `Make ${name} the day before${lastStep.phase === 'servingDay' ? ` and ${reheating}` : ''}, so there is less to do on the day.`;
  }
  if (dish.reheat && !previous.reheat) {
    return `Cook ${name} early, starting ${formatStepTime(firstStep, change.hourCycle)}, and ${reheating}, so the last hour is less crowded.`;
  }
  const step = steps
    .filter(({ location }) => location === dish.applianceKind)
    .sort((a, b) => b.durationMin - a.durationMin)[0];
  if (!step) return null;
  const timing = `${formatDuration(step.durationMin)}, starting ${formatStepTime(step, change.hourCycle)}`;
  if (dish.applianceId !== previous.applianceId) {
    return `Cook ${name} in ${formatAppliance(step.applianceName ?? 'oven')} for ${timing}, where there is room.`;
  }
  if (dish.alternateTempF === previous.alternateTempF) return null;
  return `Cook ${name} at ${dish.alternateTempF}°F for ${timing}, so the oven suits the other dishes too.`;
}

/** What `dinner` changes against `previous` and why, one entry for each changed dish: remedies first, then menu order. */
export function describeChanges(
  previous: Dinner,
  dinner: Dinner,
  appliances: Appliance[],
  hourCycle: HourCycle
): DishChange[] {
  const change = {
    dinner,
    previousPlan: buildPlan(previous, appliances),
    plan: buildPlan(dinner, appliances),
    hourCycle,
  };
  const dishChanges = dinner.dishes.flatMap((dish): DishChange[] => {
    const previousDish = previous.dishes.find(({ id }) => id === dish.id);
    const remedy = describeRemedy(previousDish, dish, change);
    const movedSteps = listMovedSteps(dish, change);
    if (!remedy && movedSteps.length === 0) return [];
    const summary =
      remedy ??
      describeRoastMove(dish, change) ??
      describeMove(
        movedSteps.map(({ step }) => step),
        change
      );
    return [
      { dishId: dish.id, dishName: getDishName(dish), icon: dish.icon, isRemedy: remedy !== null, summary, movedSteps },
    ];
  });
  return dishChanges.sort((a, b) => Number(b.isRemedy) - Number(a.isRemedy));
}
