import { clampToRange, DEFAULT_STOVETOP, WEIGHT_RANGE_LB, type ApplianceKind, type Dish, type Step } from '../model';
import { getDishCapabilities } from './capabilities';
import { findCatalogEntry } from './catalog';
import { COOK_STEP_KEY, REHEAT_STEP_KEY, type DishOptions } from './catalog-entry';
import { mergeSteps } from './merge-steps';
import { buildRecipeSteps } from './recipe-steps';
import { buildRoastSteps } from './roast-steps';
import { isRoastedFromFrozen } from './roast-time';

const DEFAULT_APPLIANCE_TEMP_F = 350;

/** Pass `applianceId` and `applianceKind` together. A `weightLb` sets `isWeightEdited` unless that is passed too. */
export type DishChanges = Partial<DishOptions & Pick<Dish, 'applianceId' | 'isWeightEdited'>>;

/** The catalog's unedited steps for the options of `dish`. Empty for a custom dish. */
function buildCatalogSteps(dish: Dish): Step[] {
  const entry = findCatalogEntry(dish.catalogKey);
  if (!entry) return [];
  const steps = entry.roast ? buildRoastSteps(entry, dish) : buildRecipeSteps(entry, dish);
  const idsByKey = new Map(dish.steps.map((step) => [step.catalogStepKey, step.id]));
  return steps
    .filter((step) => step.isThermometerCheck || !dish.removedStepKeys?.includes(step.key))
    .map(({ key, ...step }) => ({
      ...step,
      id: idsByKey.get(key) ?? `${dish.id}.${key}`,
      dishId: dish.id,
      catalogStepKey: key,
    }));
}

/** Applies `changes`, except for options that do not suit the dish. */
function applyChanges(dish: Dish, changes: DishChanges): Dish {
  const next = { ...dish, ...changes };
  if (changes.weightLb !== undefined) {
    next.weightLb = clampToRange(changes.weightLb, WEIGHT_RANGE_LB);
    next.isWeightEdited = changes.isWeightEdited ?? true;
  }
  const capabilities = getDishCapabilities(next);
  if (!capabilities.methods.includes(next.method)) next.method = 'standard';
  if (!capabilities.applianceKinds.includes(next.applianceKind)) {
    const [defaultKind = dish.applianceKind] = capabilities.applianceKinds;
    // A stovetop dish that leaves the microwave may be sent to the main oven; it returns to the stovetop.
    const returnsToStovetop = defaultKind === 'stovetop' && next.applianceKind === 'oven';
    next.applianceKind = returnsToStovetop ? DEFAULT_STOVETOP.kind : dish.applianceKind;
    next.applianceId = returnsToStovetop ? DEFAULT_STOVETOP.id : dish.applianceId;
  }
  if (changes.reheat && !changes.makeAhead && capabilities.canReheat) next.makeAhead = false;
  next.makeAhead &&= capabilities.canMakeAhead;
  next.reheat &&= capabilities.canReheat && !next.makeAhead;
  if (next.alternateTempF !== undefined && !getDishCapabilities(next).alternateTempsF.includes(next.alternateTempF)) {
    next.alternateTempF = undefined;
  }
  return next;
}

/** A time or temperature entered for one way of cooking would be wrong for another. */
function invalidatesCookingEdits(dish: Dish, next: Dish): boolean {
  return (
    dish.method !== next.method ||
    dish.applianceKind !== next.applianceKind ||
    isRoastedFromFrozen(dish) !== isRoastedFromFrozen(next) ||
    (!dish.usesChartTime && next.usesChartTime === true)
  );
}

function clearEditFlags(step: Step): Step {
  return { ...step, isDurationEdited: undefined, isTempEdited: undefined };
}

/** Moves a step that the cook wrote along with its dish. */
function relocateOwnStep(step: Step, fromKind: ApplianceKind, toKind: ApplianceKind): Step {
  if (step.location !== fromKind || fromKind === toKind || fromKind === 'stovetop') return step;
  const hasTemperature = toKind === 'oven' || toKind === 'airFryer';
  return { ...step, location: toKind, tempF: hasTemperature ? (step.tempF ?? DEFAULT_APPLIANCE_TEMP_F) : undefined };
}

/**
 * Rebuilds the steps of `dish` for new options and keeps the cook's edits. An option that does not suit the dish is
 * ignored. With empty `changes`, it restores a missing thermometer check and matches it to an edited roast step.
 */
export function configureDish(dish: Dish, changes: DishChanges): Dish {
  const next = applyChanges(dish, changes);
  const clearsEdits = invalidatesCookingEdits(dish, next);
  const currentSteps = dish.steps.map((step) => {
    if (step.catalogStepKey === undefined) return relocateOwnStep(step, dish.applianceKind, next.applianceKind);
    const isCookingStep = step.catalogStepKey === COOK_STEP_KEY || step.catalogStepKey === REHEAT_STEP_KEY;
    return clearsEdits && isCookingStep ? clearEditFlags(step) : step;
  });
  return { ...next, steps: mergeSteps(currentSteps, buildCatalogSteps(dish), buildCatalogSteps(next)) };
}

/** Discards every edit to one catalog step, except its position, day and assignee. */
export function resetStep(dish: Dish, stepId: string): Dish {
  const catalogStep = buildCatalogSteps(dish).find((step) => step.id === stepId);
  if (!catalogStep) return dish;
  const steps = dish.steps.map((step) =>
    step.id === stepId
      ? { ...catalogStep, phase: step.phase, assigneeId: step.assigneeId, waitMin: step.waitMin }
      : step
  );
  return configureDish({ ...dish, steps }, {});
}
