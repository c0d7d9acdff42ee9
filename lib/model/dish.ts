import * as z from 'zod/mini';

import { applianceKindSchema } from './appliance';
import { stepSchema } from './step';

export const DISH_ICONS = [
  'turkey',
  'chicken',
  'ham',
  'beef',
  'pork',
  'lamb',
  'potato',
  'carrot',
  'bean',
  'greens',
  'sprouts',
  'corn',
  'mushroom',
  'squash',
  'grain',
  'casserole',
  'pot',
  'salad',
  'bread',
  'gravy',
  'berries',
  'apple',
  'egg',
  'cheese',
  'sausage',
  'pie',
  'cake',
  'plate',
] as const;

export const ingredientSchema = z.object({
  id: z.string(),
  dishId: z.string(),
  name: z.string(),
  /** Amount for the dish's `baseGuests`. 0 means an unmeasured amount, such as salt to taste. */
  qty: z.number(),
  /** Empty for counted items. */
  unit: z.string(),
});

export const dishSchema = z.object({
  id: z.string(),
  dinnerId: z.string(),
  courseId: z.string(),
  /** `CUSTOM_CATALOG_KEY` for a dish that the cook wrote or imported. */
  catalogKey: z.string(),
  name: z.string(),
  customName: z.optional(z.string()),
  /** Follows "the" in a sentence, such as "turkey" or "rolls". */
  shortName: z.string(),
  icon: z.enum(DISH_ICONS),
  category: z.enum(['roast', 'side', 'bread', 'sauce', 'appetizer', 'dessert']),
  order: z.number(),
  /** Weight of one roast. */
  weightLb: z.optional(z.number()),
  /** The cook set the weight, so a change of guest count keeps it. */
  isWeightEdited: z.optional(z.boolean()),
  /** Number of roasts of `weightLb` that cook together. Absent means 1. */
  roastCount: z.optional(z.number()),
  /** Plans the long end of the federal chart where that exceeds the formula. */
  usesChartTime: z.optional(z.boolean()),
  frozen: z.boolean(),
  /** Applies when `frozen` is set. Absent means `fridge`; `none` roasts from frozen. */
  thawMethod: z.optional(z.enum(['fridge', 'coldWater', 'none'])),
  method: z.enum(['standard', 'reverseSear', 'slowRoast']),
  /** The oven, air fryer or microwave of the dish's steps in that location. */
  applianceId: z.string(),
  applianceKind: applianceKindSchema,
  /** Made the day before and finished on the day. */
  makeAhead: z.boolean(),
  /** Cooked earlier on the day and reheated before serving. */
  reheat: z.optional(z.boolean()),
  /** A neighboring oven temperature that the catalog allows, with an adjusted time. */
  alternateTempF: z.optional(z.number()),
  /** The dish goes straight to the table, so a fix may end it during the serve-up. */
  servesImmediately: z.optional(z.boolean()),
  /** Minutes after the start of the serve-up at which the dish ends. */
  finishDelayMin: z.optional(z.number()),
  /** Catalog steps that the cook removed. */
  removedStepKeys: z.optional(z.array(z.string())),
  baseGuests: z.number(),
  steps: z.array(stepSchema),
  ingredients: z.array(ingredientSchema),
});

export type Ingredient = z.infer<typeof ingredientSchema>;
export type Dish = z.infer<typeof dishSchema>;
export type DishIcon = Dish['icon'];
export type DishCategory = Dish['category'];
export type CookingMethod = Dish['method'];

export const CUSTOM_CATALOG_KEY = 'custom';

export function getDishName(dish: Dish): string {
  return dish.customName ?? dish.name;
}
