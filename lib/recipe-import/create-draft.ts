import { convertUnit } from 'parse-ingredient';

import {
  clampToRange,
  GUEST_RANGE,
  MAX_TITLE_LENGTH,
  STEP_DURATION_RANGE_MIN,
  THAW_RANGE_DAYS,
  WEIGHT_RANGE_LB,
  type CreateId,
} from '../model';
import { isHeatedStep } from '../scheduling';
import { capitalizeText } from '../text';
import { HOUR_MIN } from '../time';
import { getDishTraits, shortenTitle } from './dish-traits';
import { PUT_AWAY_MIN, setDraftWeight, type DraftStep, type RecipeDraft } from './draft';
import { createDraftSteps } from './draft-steps';
import { OVERNIGHT_MIN } from './duration';
import { findMeat, type Meat } from './meat';
import { normalizeNumbers, NUMBER_SOURCE, parseMixedNumber } from './numbers';
import type { ParsedRecipe } from './recipe';
import { truncateText } from './text';

/** From the end of day-before work at 9 pm to the morning. */
const NIGHT_MIN = 12 * HOUR_MIN;
const MAX_UNREFRIGERATED_MIN = 2 * HOUR_MIN;
const WEIGHT = new RegExp(`(${NUMBER_SOURCE})[ -]{0,2}(pound|lb|kg|kilogram)`, 'i');

/** The ingredient list decides, since a method also names meat that the dish is only served with. */
function findRecipeMeat({ title, ingredients, steps }: ParsedRecipe): Meat | null {
  if (ingredients.length > 0) return findMeat(ingredients.map(({ text }) => text).join('\n'));
  return findMeat([title, ...steps.map(({ text }) => text)].join('\n'));
}

function findWeightLb({ title, ingredients, steps }: ParsedRecipe): number | undefined {
  const lines = [...ingredients, { text: title ?? '' }, ...steps].map(({ text }) => text);
  const meatText = lines.filter((line) => findMeat(line)).join('\n');
  const [, amount, unit = ''] = WEIGHT.exec(normalizeNumbers(meatText)) ?? [];
  const weightLb = amount && convertUnit(parseMixedNumber(amount), unit.toLowerCase(), 'pound');
  return weightLb ? clampToRange(Math.round(weightLb * 10) / 10, WEIGHT_RANGE_LB) : undefined;
}

/** A thaw or brine that is timed per pound can last days, so it is computed once, before the days are planned. */
function fixIdleTime(step: DraftStep, weightLb: number | undefined): DraftStep {
  if (!step.weightRule || isHeatedStep(step)) return step;
  return { ...step, weightRule: undefined, durationMin: weightLb && Math.ceil(step.weightRule.minPerLb * weightLb) };
}

function isIdleFor(step: DraftStep, minimumMin: number): boolean {
  return step.passive && !isHeatedStep(step) && (step.durationMin ?? 0) >= minimumMin;
}

function refrigerateLongWait(step: DraftStep): DraftStep {
  if (step.location === 'fridge' || !isIdleFor(step, MAX_UNREFRIGERATED_MIN + 1)) return step;
  return { ...step, location: 'fridge', isRest: false, instruction: `Keep it in the fridge. ${step.instruction}` };
}

/** Moves the last overnight wait, and all that precedes it, to the day before. The night covers most of that wait. */
function planOvernightWait(steps: DraftStep[]): DraftStep[] {
  const waitIndex = steps.findLastIndex((step) => isIdleFor(step, OVERNIGHT_MIN));
  return steps.map((step, index) => {
    if (index !== waitIndex) return index < waitIndex ? { ...step, phase: 'dayBefore' } : step;
    const durationMin = Math.max(PUT_AWAY_MIN, (step.durationMin ?? 0) - NIGHT_MIN);
    const title = /overnight/i.test(step.title) || durationMin > PUT_AWAY_MIN ? step.title : `${step.title} overnight`;
    return { ...step, title, durationMin, phase: 'dayBefore', isOvernightWait: true };
  });
}

/** A step lasts at most a day, so a longer one becomes several. */
function splitLongStep(step: DraftStep, createId: CreateId): DraftStep[] {
  const { max: maxMin } = STEP_DURATION_RANGE_MIN;
  if (step.durationMin === undefined || step.durationMin <= maxMin) return [step];
  const totalMin = Math.min(step.durationMin, THAW_RANGE_DAYS.max * maxMin);
  const partCount = Math.ceil(totalMin / maxMin);
  return Array.from({ length: partCount }, (_, index) => ({
    ...step,
    id: createId(),
    title: `${step.title} (${index + 1} of ${partCount})`,
    durationMin: Math.min(maxMin, totalMin - index * maxMin),
    isOvernightWait: step.isOvernightWait && index === partCount - 1,
    isTimeGuessed: totalMin !== step.durationMin,
  }));
}

/** A dish may pause just before its first heat, and in the refrigerator unless it is partly cooked meat. */
function markPausePoints(steps: DraftStep[], isMeat: boolean): DraftStep[] {
  const heatIndex = steps.findIndex((step) => step.phase === 'servingDay' && isHeatedStep(step));
  return steps.map((step, index) => {
    const isSafeInFridge = step.location === 'fridge' && (!isMeat || index < heatIndex);
    return { ...step, pausePoint: step.phase === 'servingDay' && (index === heatIndex - 1 || isSafeInFridge) };
  });
}

/** Turns `recipe` into steps that the scheduler can plan. A recipe without a yield is taken to serve `guests`. */
export function createRecipeDraft(recipe: ParsedRecipe, options: { guests: number; createId: CreateId }): RecipeDraft {
  const { guests, createId } = options;
  const meat = findRecipeMeat(recipe);
  const name = capitalizeText(shortenTitle(recipe.title ?? meat?.name ?? ''));
  const stepTexts = recipe.steps.map(({ text }) => text);
  const weightLb = findWeightLb(recipe);
  const recipeSteps = createDraftSteps(stepTexts, getDishTraits(name).shortName, createId).map((step) =>
    fixIdleTime(step, weightLb)
  );
  const meatKind = meat && recipeSteps.some(isHeatedStep) ? meat.kind : null;
  const plannedSteps = planOvernightWait(meat ? recipeSteps.map(refrigerateLongWait) : recipeSteps);
  const steps = plannedSteps.flatMap((step) => splitLongStep(step, createId));

  const draft: RecipeDraft = {
    name,
    baseGuests: clampToRange(recipe.servings ?? guests, GUEST_RANGE),
    isYieldGuessed: recipe.servings === null || recipe.servings > GUEST_RANGE.max,
    meatKind,
    steps: markPausePoints(steps, meatKind !== null),
    ingredients: recipe.ingredients.map(({ text, name: ingredientName, qty, unit }) => ({
      id: createId(),
      sourceText: text,
      name: truncateText(ingredientName, MAX_TITLE_LENGTH),
      qty,
      unit,
    })),
  };
  return setDraftWeight(draft, weightLb);
}
