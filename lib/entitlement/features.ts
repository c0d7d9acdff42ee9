/** Everything that the one-time unlock adds. A feature that is not listed here is free. */
export const PAID_FEATURES = [
  'unlimitedDishes',
  'holidayMenus',
  'guestScaling',
  'shoppingList',
  'customDishes',
  'recipeImport',
  'extraOvens',
  'smallAppliances',
  'roastMethods',
  'makeAhead',
  'courses',
  'helpers',
  'cookTogether',
  'watchApp',
] as const;

export type PaidFeature = (typeof PAID_FEATURES)[number];

export const FREE_DISH_COUNT = 4;
export const FREE_COURSE_COUNT = 1;
export const FREE_OVEN_COUNT = 1;

/** Returns `null` if `value`, such as a route parameter, is not a member of `PAID_FEATURES`. */
export function parsePaidFeature(value: unknown): PaidFeature | null {
  return PAID_FEATURES.find((feature) => feature === value) ?? null;
}
