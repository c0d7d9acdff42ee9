import type { Dish, Step, StepPhase } from '../model';
import { isHeatedStep } from '../scheduling';
import { isCustomDish } from './dishes';
import { refuseEdit, type Refusal } from './edit-result';
import { getCookingSteps } from './meat';

export const STEP_PHASES: readonly StepPhase[] = ['thaw', 'dayBefore', 'servingDay'];

export function getPhaseIndex(step: Pick<Step, 'phase'>): number {
  return STEP_PHASES.indexOf(step.phase);
}

function findIndexById(steps: Step[], stepId: string): number {
  return steps.findIndex((step) => step.id === stepId);
}

/** Whether `check` can follow `step`. A catalog check has its own location; any other takes that of `step`. */
export function canPrecedeCheck(step: Step | undefined, check: Step): boolean {
  if (!step) return false;
  return check.catalogStepKey === undefined ? isHeatedStep(step) : step.location === check.location;
}

/** A thermometer check stays right after its cooking, and neither that cooking nor a catalog step crosses it. */
function keepsCheck(check: Step, steps: Step[], nextSteps: Step[]): boolean {
  const index = findIndexById(steps, check.id);
  const nextIndex = findIndexById(nextSteps, check.id);
  if (canPrecedeCheck(steps[index - 1], check) && !canPrecedeCheck(nextSteps[nextIndex - 1], check)) return false;

  return steps.every((step, stepIndex) => {
    const wasBefore = stepIndex < index;
    const isBefore = findIndexById(nextSteps, step.id) < nextIndex;
    const isBound = step.catalogStepKey !== undefined || (wasBefore && canPrecedeCheck(step, check));
    return !isBound || wasBefore === isBefore;
  });
}

/** Why `nextSteps`, a permutation of `steps`, is not a valid order. */
export function findOrderRefusal(steps: Step[], nextSteps: Step[]): Refusal | null {
  const hasOrderedPhases = nextSteps.every(
    (step, index) => getPhaseIndex(nextSteps[index - 1] ?? step) <= getPhaseIndex(step)
  );
  if (!hasOrderedPhases) return refuseEdit('A step can only move within its own day.');
  const keepsChecks = steps.every((step) => !step.isThermometerCheck || keepsCheck(step, steps, nextSteps));
  return keepsChecks ? null : refuseEdit('The thermometer check has to stay right after the cooking.');
}

/** Why `step` has to stay in `dish`. */
export function findRemovalRefusal(dish: Dish, step: Step): Refusal | null {
  if (step.isThermometerCheck) return refuseEdit('The thermometer check stays, since only it shows the food is safe.');
  if (step.phase === 'thaw' || step.repeat) return refuseEdit('To skip thawing, turn off Frozen.');
  const nextCatalogStep = dish.steps
    .slice(findIndexById(dish.steps, step.id) + 1)
    .find((later) => later.catalogStepKey);
  const isCheckedCooking =
    step.catalogStepKey !== undefined && isHeatedStep(step) && nextCatalogStep?.isThermometerCheck;
  return isCheckedCooking ? refuseEdit('This step stays, since the thermometer check comes right after it.') : null;
}

/** Why `nextDish` cannot replace `dish` while cooking: a step that has started keeps its position and location. */
export function findStartedStepRefusal(
  dish: Dish,
  nextDish: Dish,
  startedStepIds: ReadonlySet<string>
): Refusal | null {
  const movedStep = dish.steps.find((step, index) => {
    const nextStep = nextDish.steps[index];
    return startedStepIds.has(step.id) && (nextStep?.id !== step.id || nextStep.location !== step.location);
  });
  return movedStep ? refuseEdit(`“${movedStep.title}” has already started, so it has to stay where it is.`) : null;
}

/** Why `dish` is not ready to be planned. */
export function findIncompleteDishRefusal(dish: Dish): Refusal | null {
  if (dish.steps.every((step) => step.isThermometerCheck)) return refuseEdit('Add at least one step.');
  const isUncookedMeat = isCustomDish(dish) && dish.category === 'roast' && getCookingSteps(dish.steps).length === 0;
  return isUncookedMeat ? refuseEdit('Add the step that cooks the meat, in the oven or on the stovetop.') : null;
}
