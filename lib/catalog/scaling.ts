import { clampToRange, GUEST_RANGE, WEIGHT_RANGE_LB, type Dinner, type Dish } from '../model';
import { findCatalogEntry } from './catalog';
import { configureDish } from './configure-dish';

const MAX_SINGLE_ROAST_LB = 24;
const WEIGHT_INCREMENT_LB = 0.25;

export type RoastSize = { weightLb: number; roastCount: number };

/** The roast that feeds `guests`, split into equal roasts where one would be too large. `null` for other dishes. */
export function getSuggestedRoastSize(dish: Dish, guests: number): RoastSize | null {
  const roast = findCatalogEntry(dish.catalogKey)?.roast;
  if (!roast) return null;
  const totalLb = roast.poundsPerGuest * guests;
  const roastCount = Math.max(totalLb > MAX_SINGLE_ROAST_LB ? 2 : 1, Math.ceil(totalLb / roast.maxWeightLb));
  const weightLb = Math.ceil(totalLb / roastCount / WEIGHT_INCREMENT_LB) * WEIGHT_INCREMENT_LB;
  return { weightLb: clampToRange(weightLb, WEIGHT_RANGE_LB), roastCount };
}

/** Sizes a roast for `guests`, after which its weight follows the guest count again. */
export function applySuggestedRoastSize(dish: Dish, guests: number): Dish {
  const size = getSuggestedRoastSize(dish, guests);
  return size ? configureDish(dish, { ...size, isWeightEdited: false }) : dish;
}

type ScaleOptions = {
  /** `true` keeps every roast as already bought; `false` resizes all. By default only edited weights are kept. */
  keepsWeights?: boolean;
};

/** Sets the guest count and resizes roasts. Ingredients keep their base amounts and are scaled when read. */
export function scaleDinner(dinner: Dinner, guestCount: number, { keepsWeights }: ScaleOptions = {}): Dinner {
  const guests = clampToRange(Math.round(guestCount), GUEST_RANGE);
  const dishes = dinner.dishes.map((dish) => {
    if (dish.weightLb === undefined) return dish;
    const keepsWeight = keepsWeights ?? dish.isWeightEdited;
    return keepsWeight ? { ...dish, isWeightEdited: true } : applySuggestedRoastSize(dish, guests);
  });
  return { ...dinner, guests, dishes };
}
