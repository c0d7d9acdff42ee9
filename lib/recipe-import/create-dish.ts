import { createCustomDish, type NewDishOptions } from '../catalog';
import {
  acceptEdit,
  findIncompleteDishRefusal,
  getCookingSteps,
  MEAT_TARGETS_F,
  rebuildChecks,
  type EditResult,
} from '../editing';
import { DEFAULT_HOLD, type Dish, type Hold, type Step } from '../model';
import { isHeatedStep } from '../scheduling';
import { getDishTraits } from './dish-traits';
import { findDraftRefusal, type RecipeDraft } from './draft';
import { findLastMeatStep } from './meat';

type ThermometerCheck = { afterStepId: string; targetTempF: number };

/** Applies to reheated meat and to dressing. */
const REHEAT_TARGET_F = 165;
const HAM_TIP = 'A precooked ham needs 165°F unless it came in its original sealed package.';
const COLD_HOLD: Hold = { ...DEFAULT_HOLD, kind: 'refrigerated', instruction: 'Cover and refrigerate' };

function createSteps(draft: RecipeDraft, dishId: string): Step[] {
  let isCold = true;
  return draft.steps.map((step, index) => {
    if (step.location === 'fridge' || step.phase !== draft.steps[index - 1]?.phase) isCold = true;
    if (isHeatedStep(step)) isCold = false;
    const { id, title, instruction, tempF, phase, location, passive, pausePoint } = step;
    return {
      id,
      dishId,
      title,
      instruction,
      tempF,
      phase,
      location,
      passive,
      pausePoint,
      durationMin: step.durationMin ?? 0,
      hold: isCold ? COLD_HOLD : undefined,
      isRest: draft.meatKind !== null && step.isRest && !isCold ? true : undefined,
      isThermometerCheck: false,
    };
  });
}

/** The checks that `draft` gains: one on each day that its meat is heated, or one for baked dressing. */
export function listThermometerChecks(draft: RecipeDraft): ThermometerCheck[] {
  const steps = createSteps(draft, '');
  const isDressing = /stuffing|dressing/.test(getDishTraits(draft.name).shortName) && steps.some(({ tempF }) => tempF);
  if (!draft.meatKind && !isDressing) return [];

  const dayBeforeSteps = steps.filter(({ phase }) => phase === 'dayBefore');
  const servingDaySteps = steps.filter(({ phase }) => phase === 'servingDay');
  const servingDayStep = findLastMeatStep(servingDaySteps) ?? getCookingSteps(servingDaySteps).at(-1);
  const dayBeforeStep =
    findLastMeatStep(dayBeforeSteps) ?? (servingDayStep ? undefined : getCookingSteps(dayBeforeSteps).at(-1));
  const firstTargetF = draft.meatKind && !isDressing ? MEAT_TARGETS_F[draft.meatKind] : REHEAT_TARGET_F;
  return [dayBeforeStep, servingDayStep]
    .filter((step) => step !== undefined)
    .map((step, index) => ({ afterStepId: step.id, targetTempF: index === 0 ? firstTargetF : REHEAT_TARGET_F }));
}

/** Builds the dish of a reviewed recipe for `options.dinner`, without adding it. */
export function createImportedDish(draft: RecipeDraft, options: NewDishOptions): EditResult<Dish> {
  const refusal = findDraftRefusal(draft);
  if (refusal) return refusal;

  const traits = getDishTraits(draft.name);
  const category = draft.meatKind ? 'roast' : traits.category;
  const emptyDish = createCustomDish({ ...traits, category, name: draft.name, baseGuests: draft.baseGuests }, options);
  const checks = listThermometerChecks(draft);
  const steps = createSteps(draft, emptyDish.id).flatMap((step) => {
    const targetTempF = checks.find(({ afterStepId }) => afterStepId === step.id)?.targetTempF;
    const checkedSteps = rebuildChecks({ ...emptyDish, steps: [step] }, targetTempF, options.createId).steps;
    return checkedSteps.map((other) =>
      other.isThermometerCheck && traits.icon === 'ham' ? { ...other, tip: HAM_TIP } : other
    );
  });
  const ingredients = draft.ingredients.map(({ id, name, qty, unit }) => ({
    id,
    dishId: emptyDish.id,
    name,
    qty,
    unit,
  }));
  const dish = { ...emptyDish, steps, ingredients };
  return findIncompleteDishRefusal(dish) ?? acceptEdit(dish);
}
