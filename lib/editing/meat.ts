import type { CreateId, Dish, Step, StepPhase } from '../model';
import { isHeatedStep } from '../scheduling';

export const MEAT_KINDS = ['poultry', 'groundMeat', 'wholeCut'] as const;
export type MeatKind = (typeof MEAT_KINDS)[number];

/** Federal safe minimum internal temperatures. */
export const MEAT_TARGETS_F: Record<MeatKind, number> = { poultry: 165, groundMeat: 160, wholeCut: 145 };

/** The federal minimum oven temperature for roasting raw meat and poultry. */
export const MIN_MEAT_OVEN_TEMP_F = 325;

const REHEAT_TARGET_F = 165;
const CHECK_DURATION_MIN = 5;
const PROBE_LOCATION = 'in the thickest part';

/** The steps that cook the food itself: those in an oven or air fryer, or without any, every heated step. */
export function getCookingSteps(steps: Step[]): Step[] {
  const heatedSteps = steps.filter((step) => isHeatedStep(step) && !step.isThermometerCheck);
  const roastingSteps = heatedSteps.filter((step) => step.tempF !== undefined);
  return roastingSteps.length > 0 ? roastingSteps : heatedSteps;
}

/** The target of the first thermometer check of `dish`. */
export function getSafeTargetF(dish: Dish): number | undefined {
  return dish.steps.find((step) => step.isThermometerCheck)?.targetTempF;
}

export function getMeatKind(dish: Dish): MeatKind | null {
  const targetF = getSafeTargetF(dish);
  if (targetF === undefined) return null;
  return MEAT_KINDS.find((kind) => MEAT_TARGETS_F[kind] <= targetF) ?? 'wholeCut';
}

/** Whether `dish` is a meat that has not passed its check at the step `stepId`. A step without an id is a new one. */
export function isMeatRaw(dish: Dish, stepId: string | undefined): boolean {
  const checkIndex = dish.steps.findIndex((step) => step.isThermometerCheck);
  const stepIndex = dish.steps.findIndex((step) => step.id === stepId);
  return dish.category === 'roast' && stepIndex < checkIndex;
}

export function isBelowMeatMinimum(tempF: number | undefined): boolean {
  return tempF !== undefined && tempF < MIN_MEAT_OVEN_TEMP_F;
}

function buildCheck(dish: Dish, cookingStep: Step | undefined, targetTempF: number, createId: CreateId): Step {
  const phase = cookingStep?.phase ?? 'servingDay';
  const currentCheck = dish.steps.find((step) => step.isThermometerCheck && step.phase === phase);
  return {
    ...(currentCheck ?? { id: createId(), durationMin: CHECK_DURATION_MIN, assigneeId: cookingStep?.assigneeId }),
    dishId: dish.id,
    title: `Check the ${dish.shortName || 'meat'} for ${targetTempF}°F`,
    instruction: `It must read ${targetTempF}°F ${PROBE_LOCATION}. If it reads lower, keep cooking and add time.`,
    phase,
    location: cookingStep?.location ?? 'counter',
    tempF: cookingStep?.tempF,
    rackSlots: cookingStep?.rackSlots,
    passive: false,
    pausePoint: false,
    isThermometerCheck: true,
    targetTempF,
    probeLocation: PROBE_LOCATION,
  };
}

function keepLastOfEachPhase(steps: Step[]): Step[] {
  return [...new Map<StepPhase, Step>(steps.map((step) => [step.phase, step])).values()];
}

/** For each day, the step that its check follows: the heated step before it now, or cooking that was added later. */
function findCheckedSteps(steps: Step[], previousSteps: Step[]): Step[] {
  const cookingSteps = getCookingSteps(steps);
  const isNewCooking = (step: Step): boolean =>
    cookingSteps.includes(step) &&
    !previousSteps.some(
      ({ id, phase, location }) => id === step.id && phase === step.phase && location === step.location
    );
  const precedesCheck = (step: Step, index: number): boolean =>
    steps.slice(index).some((later) => later.isThermometerCheck && later.phase === step.phase);

  const candidates = steps.filter(
    (step, index) =>
      isHeatedStep(step) && !step.isThermometerCheck && (precedesCheck(step, index) || isNewCooking(step))
  );
  return keepLastOfEachPhase(candidates.length > 0 ? candidates : cookingSteps);
}

/**
 * Gives a custom dish one check after each day's cooking, so that meat is never stored partly cooked. The check of a
 * second day is for reheated meat. A `targetF` of `undefined` removes the checks. `previousSteps` are the steps before
 * the edit, which tell newly added cooking from a side task that already followed the check.
 */
export function rebuildChecks(
  dish: Dish,
  targetF: number | undefined,
  createId: CreateId,
  previousSteps = dish.steps
): Dish {
  const ownSteps = dish.steps.filter((step) => !step.isThermometerCheck);
  if (targetF === undefined) return { ...dish, steps: ownSteps };

  const checkedSteps = findCheckedSteps(dish.steps, previousSteps);
  if (checkedSteps.length === 0)
    return { ...dish, steps: [...ownSteps, buildCheck(dish, undefined, targetF, createId)] };

  const steps = ownSteps.flatMap((step) => {
    if (!checkedSteps.includes(step)) return [step];
    const checkTargetF = step === checkedSteps[0] ? targetF : Math.max(targetF, REHEAT_TARGET_F);
    return [step, buildCheck(dish, step, checkTargetF, createId)];
  });
  return { ...dish, steps };
}

/** Marks a custom dish as meat, which the scheduler then never pauses between its cooking and its check. */
export function setMeatKind(dish: Dish, kind: MeatKind | null, createId: CreateId): Dish {
  const category = kind ? 'roast' : 'side';
  return rebuildChecks({ ...dish, category }, kind ? MEAT_TARGETS_F[kind] : undefined, createId);
}
