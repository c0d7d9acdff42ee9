import {
  clampStepValues,
  hasTemperature,
  refuseEdit,
  type IngredientValues,
  type MeatKind,
  type Refusal,
  type StepValues,
} from '../editing';
import { clampToRange, MAX_INGREDIENT_COUNT, MAX_STEP_COUNT, STEP_DURATION_RANGE_MIN, type Step } from '../model';

/** A time that depends on the weight, as in "20 minutes per pound plus 20 minutes". */
export type WeightRule = { minPerLb: number; extraMin: number };

export type DraftStep = Pick<Step, 'id' | 'title' | 'instruction' | 'tempF' | 'phase' | 'location' | 'passive'> & {
  /** The recipe's own words. Absent on a step that the cook added. */
  sourceText?: string;
  /** Absent when the recipe gives no time and none can be guessed. */
  durationMin?: number;
  weightRule?: WeightRule;
  isTimeGuessed: boolean;
  isTempGuessed: boolean;
  pausePoint: boolean;
  isRest: boolean;
  /** The wait continues through the night after `durationMin`. */
  isOvernightWait?: boolean;
};

export type DraftIngredient = IngredientValues & { id: string; sourceText?: string };

/** A recipe under review. It is never stored. */
export type RecipeDraft = {
  name: string;
  baseGuests: number;
  isYieldGuessed: boolean;
  meatKind: MeatKind | null;
  weightLb?: number;
  steps: DraftStep[];
  ingredients: DraftIngredient[];
};

export const PUT_AWAY_MIN = 5;

/** A dish can gain one thermometer check on each of its two days. */
const MAX_DRAFT_STEP_COUNT = MAX_STEP_COUNT - 2;

export function createBlankStep(id: string): DraftStep {
  const flags = { passive: false, pausePoint: false, isRest: false, isTimeGuessed: false, isTempGuessed: false };
  return { id, title: '', phase: 'servingDay', location: 'counter', ...flags };
}

export function needsTemperature(step: DraftStep): boolean {
  return hasTemperature(step.location) && step.tempF === undefined;
}

export function isStepIncomplete(step: DraftStep): boolean {
  return step.durationMin === undefined || needsTemperature(step);
}

/** Sets the weight, and the time of each step that is given per pound. */
export function setDraftWeight(draft: RecipeDraft, weightLb: number | undefined): RecipeDraft {
  const steps = draft.steps.map((step) => {
    if (!step.weightRule) return step;
    if (weightLb === undefined) return { ...step, durationMin: undefined };
    const durationMin = Math.ceil(step.weightRule.minPerLb * weightLb + step.weightRule.extraMin);
    return { ...step, durationMin: clampToRange(durationMin, STEP_DURATION_RANGE_MIN) };
  });
  return { ...draft, weightLb, steps };
}

/** Replaces the item that has the id of `item`, or appends `item`. */
function upsertItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  const isNew = items.every(({ id }) => id !== item.id);
  return isNew ? [...items, item] : items.map((other) => (other.id === item.id ? item : other));
}

/** Food is put away for the night, unless the recipe's own last step leaves it out, as with bread that dries. */
function endInRefrigerator(dayBeforeSteps: DraftStep[]): DraftStep[] {
  const lastStep = dayBeforeSteps.at(-1);
  if (!lastStep || lastStep.location === 'fridge' || lastStep.isOvernightWait) return dayBeforeSteps;
  const putAwayStep = { ...createBlankStep(`${lastStep.id}.put-away`), title: 'Cover and refrigerate overnight' };
  const otherSteps = dayBeforeSteps.filter(({ id }) => id !== putAwayStep.id);
  return [...otherSteps, { ...putAwayStep, durationMin: PUT_AWAY_MIN, phase: 'dayBefore', location: 'fridge' }];
}

/** Changes or adds the step `stepId`. The cook has now seen its values, so they no longer count as guessed. */
export function saveDraftStep(draft: RecipeDraft, stepId: string, values: StepValues): RecipeDraft {
  const previousStep = draft.steps.find(({ id }) => id === stepId);
  const weightRule = previousStep?.durationMin === values.durationMin ? previousStep?.weightRule : undefined;
  const step = {
    ...(previousStep ?? createBlankStep(stepId)),
    ...clampStepValues(values),
    weightRule,
    isTimeGuessed: false,
    isTempGuessed: false,
  };
  const steps = upsertItem(draft.steps, step);
  const dayBeforeSteps = endInRefrigerator(steps.filter(({ phase }) => phase === 'dayBefore'));
  return { ...draft, steps: [...dayBeforeSteps, ...steps.filter(({ phase }) => phase !== 'dayBefore')] };
}

export function removeDraftStep(draft: RecipeDraft, stepId: string): RecipeDraft {
  return { ...draft, steps: draft.steps.filter(({ id }) => id !== stepId) };
}

/** Changes or adds the ingredient `id`. */
export function saveDraftIngredient(draft: RecipeDraft, id: string, values: IngredientValues): RecipeDraft {
  const sourceText = draft.ingredients.find((ingredient) => ingredient.id === id)?.sourceText;
  return { ...draft, ingredients: upsertItem(draft.ingredients, { ...values, id, sourceText }) };
}

export function removeDraftIngredient(draft: RecipeDraft, ingredientId: string): RecipeDraft {
  return { ...draft, ingredients: draft.ingredients.filter(({ id }) => id !== ingredientId) };
}

/** Why `draft` cannot become a dish yet. */
export function findDraftRefusal({ steps, ingredients }: RecipeDraft): Refusal | null {
  if (steps.length > MAX_DRAFT_STEP_COUNT) {
    return refuseEdit(`A recipe can have up to ${MAX_DRAFT_STEP_COUNT} steps, and this one has ${steps.length}.`);
  }
  if (ingredients.length > MAX_INGREDIENT_COUNT) {
    return refuseEdit(
      `A dish can have up to ${MAX_INGREDIENT_COUNT} ingredients, and this one has ${ingredients.length}.`
    );
  }
  const incompleteStep = steps.find(isStepIncomplete);
  if (!incompleteStep) return null;
  return refuseEdit(`“${incompleteStep.title}” needs a ${needsTemperature(incompleteStep) ? 'temperature' : 'time'}.`);
}
