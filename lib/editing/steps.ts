import { produce } from 'immer';

import { configureDish, resetStep } from '../catalog';
import {
  clampToRange,
  MAX_STEP_COUNT,
  STEP_DURATION_RANGE_MIN,
  STEP_TEMP_RANGE_F,
  THAW_RANGE_DAYS,
  type CreateId,
  type Dish,
  type Range,
  type Step,
  type StepLocation,
} from '../model';
import { DAY_MIN } from '../time';
import { isCustomDish } from './dishes';
import { acceptEdit, refuseEdit, type EditResult, type Refusal } from './edit-result';
import { getSafeTargetF, rebuildChecks } from './meat';
import { shiftId, sortByIds } from './ordering';
import { canPrecedeCheck, findOrderRefusal, findRemovalRefusal, getPhaseIndex } from './step-rules';

export type StepValues = Pick<
  Step,
  'title' | 'instruction' | 'durationMin' | 'tempF' | 'phase' | 'location' | 'passive' | 'pausePoint' | 'assigneeId'
>;

export const DEFAULT_STEP_TEMP_F = 350;

const THAW_RANGE_MIN: Range = { min: THAW_RANGE_DAYS.min * DAY_MIN, max: THAW_RANGE_DAYS.max * DAY_MIN };
const REFRIGERATE_DURATION_MIN = 5;

export function hasTemperature(location: StepLocation): boolean {
  return location === 'oven' || location === 'airFryer';
}

/** The fields that `updateStep` changes. Where and on which day a catalog step happens follows the dish's options. */
export function getEditableFields(step: Step): (keyof StepValues)[] {
  if (step.isThermometerCheck || step.phase === 'thaw') return ['durationMin', 'assigneeId'];
  const fields = ['title', 'instruction', 'durationMin', 'tempF', 'passive', 'pausePoint', 'assigneeId'] as const;
  return step.catalogStepKey === undefined ? [...fields, 'phase', 'location'] : [...fields];
}

/** Whether `resetStep` would change `step`. */
export function isStepEdited(dish: Dish, step: Step): boolean {
  const catalogStep = resetStep(dish, step.id).steps.find(({ id }) => id === step.id) ?? step;
  const fields = [...getEditableFields(step), 'isDurationEdited', 'isTempEdited'] as const;
  return fields.some((field) => step[field] !== catalogStep[field]);
}

export function clampStepValues<Values extends Pick<Step, 'phase' | 'location' | 'durationMin' | 'tempF'>>(
  step: Values
): Values {
  const durationRange = step.phase === 'thaw' ? THAW_RANGE_MIN : STEP_DURATION_RANGE_MIN;
  const tempF = clampToRange(Math.round(step.tempF ?? DEFAULT_STEP_TEMP_F), STEP_TEMP_RANGE_F);
  return {
    ...step,
    durationMin: clampToRange(Math.round(step.durationMin), durationRange),
    tempF: hasTemperature(step.location) ? tempF : undefined,
  };
}

/** Stores `steps`, with each thermometer check matched to the cooking that it follows. */
function setSteps(dish: Dish, steps: Step[], createId: CreateId): Dish {
  const nextDish = { ...dish, steps };
  return configureDish(
    isCustomDish(dish) ? rebuildChecks(nextDish, getSafeTargetF(dish), createId, dish.steps) : nextDish,
    {}
  );
}

function isCatalogCheck(step: Step): boolean {
  return step.isThermometerCheck && step.catalogStepKey !== undefined;
}

/** The end of the step's day, except that cooking precedes a catalog check and the day before ends in the fridge. */
function findInsertionIndex(steps: Step[], step: Step): number {
  const endIndex = steps.filter((other) => getPhaseIndex(other) <= getPhaseIndex(step)).length;
  const checkIndex = steps.findIndex(
    (other) => isCatalogCheck(other) && other.phase === step.phase && canPrecedeCheck(step, other)
  );
  if (checkIndex !== -1) return checkIndex;
  const lastStep = steps[endIndex - 1];
  return lastStep?.phase === 'dayBefore' && step.phase === 'dayBefore' && lastStep.location === 'fridge'
    ? endIndex - 1
    : endIndex;
}

/** Inserts `step`. The first day-before step of a dish brings a step that refrigerates the food overnight. */
function insertStep(steps: Step[], step: Step, createId: CreateId): Step[] {
  const insertedSteps = [step];
  if (step.phase === 'dayBefore' && step.location !== 'fridge' && steps.every(({ phase }) => phase !== 'dayBefore')) {
    insertedSteps.push({
      id: createId(),
      dishId: step.dishId,
      title: 'Cover and refrigerate overnight',
      durationMin: REFRIGERATE_DURATION_MIN,
      phase: 'dayBefore',
      location: 'fridge',
      passive: false,
      pausePoint: false,
      isThermometerCheck: false,
      assigneeId: step.assigneeId,
    });
  }
  const index = findInsertionIndex(steps, step);
  return [...steps.slice(0, index), ...insertedSteps, ...steps.slice(index)];
}

function refuseStepLimit(): Refusal {
  return refuseEdit(`A dish can have up to ${MAX_STEP_COUNT} steps. Remove one to add another.`);
}

export function findStepLimitRefusal(dish: Dish): Refusal | null {
  return dish.steps.length < MAX_STEP_COUNT ? null : refuseStepLimit();
}

/** Accepts `dish` unless it exceeds the step limit, which generated steps count toward. */
export function limitSteps(dish: Dish): EditResult<Dish> {
  return dish.steps.length > MAX_STEP_COUNT ? refuseStepLimit() : acceptEdit(dish);
}

/** The time of a step that the cook writes is planned as entered, also in a convection oven. */
export function addStep(dish: Dish, values: StepValues, createId: CreateId): EditResult<Dish> {
  const step = clampStepValues({
    ...values,
    id: createId(),
    dishId: dish.id,
    isThermometerCheck: false,
    isDurationEdited: true,
  });
  return limitSteps(setSteps(dish, insertStep(dish.steps, step, createId), createId));
}

/** A `durationMin` or `tempF` in `changes` is marked as edited, so pass only the fields that the cook changed. */
export function updateStep(
  dish: Dish,
  stepId: string,
  changes: Partial<StepValues>,
  createId: CreateId
): EditResult<Dish> {
  const step = dish.steps.find(({ id }) => id === stepId);
  if (!step) return acceptEdit(dish);

  const fields = getEditableFields(step).filter((field) => field in changes);
  const changedStep = produce(step, (draft) => {
    for (const field of fields) Object.assign(draft, { [field]: changes[field] });
    if (fields.includes('durationMin')) draft.isDurationEdited = true;
    if (fields.includes('tempF') && hasTemperature(draft.location)) draft.isTempEdited = true;
    // A hold describes the food as it leaves one location.
    if (draft.location !== step.location) delete draft.hold;
  });
  const nextStep = clampStepValues(changedStep);
  const otherSteps = dish.steps.filter((other) => other !== step);
  const followingStep = dish.steps[dish.steps.indexOf(step) + 1];
  const separatesCheck = nextStep.location !== step.location && followingStep && isCatalogCheck(followingStep);
  const steps =
    nextStep.phase === step.phase && !separatesCheck
      ? dish.steps.map((other) => (other === step ? nextStep : other))
      : insertStep(otherSteps, nextStep, createId);
  return limitSteps(setSteps(dish, steps, createId));
}

export function removeStep(dish: Dish, stepId: string, createId: CreateId): EditResult<Dish> {
  const step = dish.steps.find(({ id }) => id === stepId);
  if (!step) return acceptEdit(dish);
  const removedStepKeys = step.catalogStepKey
    ? [...(dish.removedStepKeys ?? []), step.catalogStepKey]
    : dish.removedStepKeys;
  const steps = dish.steps.filter((other) => other !== step);
  return findRemovalRefusal(dish, step) ?? acceptEdit(setSteps({ ...dish, removedStepKeys }, steps, createId));
}

/** Brings back the catalog steps that the cook removed. */
export function restoreRemovedSteps(dish: Dish): EditResult<Dish> {
  return limitSteps(configureDish({ ...dish, removedStepKeys: undefined }, {}));
}

/** `stepIds` is the new order of every step of `dish`. */
export function reorderSteps(dish: Dish, stepIds: string[], createId: CreateId): EditResult<Dish> {
  const steps = sortByIds(dish.steps, stepIds);
  return findOrderRefusal(dish.steps, steps) ?? acceptEdit(setSteps(dish, steps, createId));
}

/** Moves a step to the nearest valid position in `direction`, or returns `null` if there is none. */
export function moveStep(dish: Dish, stepId: string, direction: -1 | 1, createId: CreateId): Dish | null {
  const index = dish.steps.findIndex((step) => step.id === stepId);
  for (let offset = direction; dish.steps[index + offset]; offset += direction) {
    const result = reorderSteps(dish, shiftId(dish.steps, stepId, offset), createId);
    if (result.status === 'edited' && result.value.steps[index]?.id !== stepId) return result.value;
  }
  return null;
}
