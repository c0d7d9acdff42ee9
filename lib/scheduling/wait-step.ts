import { CUSTOM_CATALOG_KEY, type Appliance, type Dish, type Hold, type PlanStep, type Progress } from '../model';
import { getElapsedMin } from '../time';
import { createPlanStep, getInheritedFields } from './plan-step';
import { getWaitStepId, isHotHold } from './waits';

/** A wait of at most this length is too short for the refrigerator or a cover to matter. */
const BRIEF_WAIT_MIN = 10;
const BRIEF_HOLD: Hold = { kind: 'ambient', maxWaitMin: BRIEF_WAIT_MIN, instruction: 'Set aside for a few minutes' };
const HEATED_WAIT_INSTRUCTION =
  'Use the lowest heat that keeps it at 140°F or above. Stir now and then, and add a splash of liquid if it thickens.';
const LONG_HOT_WAIT = {
  title: 'Keep hot at 140°F or above',
  instruction:
    'This wait is longer than the dish can sit. Hold it covered at 140°F or above, over low heat or in a slow cooker or warming drawer. Otherwise refrigerate it and reheat it to 165°F.',
};
const LONG_COLD_WAIT = {
  title: 'Cover and refrigerate',
  instruction: 'This wait is longer than planned, so keep it covered in the fridge until it is needed.',
};

type Wait = { end: number; hold: Hold; dish: Dish };

/** Nothing is known about a custom dish. A catalog dish with raw meat has a thermometer check. */
function mayContainRawMeat(dish: Dish): boolean {
  return dish.catalogKey === CUSTOM_CATALOG_KEY || dish.steps.some((step) => step.isThermometerCheck);
}

/** Prepared food stays on the counter for a brief wait. Raw meat never does. */
function selectHold(recipeStep: PlanStep, { hold, dish }: Wait, durationMin: number): Hold {
  const isPrepared = hold.kind === 'refrigerated' && recipeStep.location === 'counter' && !mayContainRawMeat(dish);
  return isPrepared && durationMin <= Math.min(BRIEF_WAIT_MIN, hold.maxWaitMin) ? BRIEF_HOLD : hold;
}

/** Whether the cook has to do anything to the food when a wait that is within its limit begins. */
function needsAction({ location, passive, isRest }: PlanStep, hold: Hold, durationMin: number): boolean {
  // The wait is the only signal that unattended cooking has ended, or that the burner must be turned down.
  if (hold.kind === 'heated' || (passive && (location === 'stovetop' || location === 'microwave'))) return true;
  const staysInPlace = isRest || location === 'fridge' || (hold.kind === 'ambient' && passive);
  return !staysInPlace && durationMin > BRIEF_WAIT_MIN;
}

function getPlacement(hold: Hold, isPastLimit: boolean, stovetop: Appliance): Partial<PlanStep> {
  if (hold.kind === 'heated') {
    return { location: 'stovetop', applianceId: stovetop.id, applianceName: stovetop.name, slotCount: 1 };
  }
  const isRefrigerated = hold.kind === 'refrigerated' || (isPastLimit && hold.kind === 'ambient');
  return { location: isRefrigerated ? 'fridge' : 'counter' };
}

function getText(hold: Hold, isPastLimit: boolean): Pick<PlanStep, 'title' | 'instruction'> {
  if (isPastLimit) return isHotHold(hold) ? LONG_HOT_WAIT : LONG_COLD_WAIT;
  return { title: hold.instruction, instruction: hold.kind === 'heated' ? HEATED_WAIT_INSTRUCTION : null };
}

/** The step that keeps the food from the end of `recipeStep` until `wait.end`. */
export function createWaitStep(recipeStep: PlanStep, wait: Wait, stovetop: Appliance, progress: Progress): PlanStep {
  const durationMin = getElapsedMin(recipeStep.plannedEnd, wait.end);
  const hold = selectHold(recipeStep, wait, durationMin);
  const isPastLimit = durationMin > hold.maxWaitMin;
  return createPlanStep(
    {
      ...getInheritedFields(recipeStep),
      ...getPlacement(hold, isPastLimit, stovetop),
      ...getText(hold, isPastLimit),
      id: getWaitStepId(recipeStep.id),
      kind: 'wait',
      plannedStart: recipeStep.plannedEnd,
      plannedEnd: wait.end,
      needsAction: isPastLimit || needsAction(recipeStep, hold, durationMin),
      isRest: recipeStep.isRest,
      hold,
    },
    progress
  );
}
