export type Range = { readonly min: number; readonly max: number };

export const WEIGHT_RANGE_LB: Range = { min: 0.5, max: 30 };
export const OFFSET_RANGE_F: Range = { min: -50, max: 50 };
export const GUEST_RANGE: Range = { min: 1, max: 40 };
export const STEP_DURATION_RANGE_MIN: Range = { min: 1, max: 1440 };
export const STEP_TEMP_RANGE_F: Range = { min: 150, max: 550 };
export const THAW_RANGE_DAYS: Range = { min: 1, max: 10 };
export const RACK_SLOT_RANGE: Range = { min: 1, max: 8 };

export const MAX_DISH_COUNT = 100;
export const MAX_STEP_COUNT = 50;
export const MAX_INGREDIENT_COUNT = 100;
export const MAX_COURSE_COUNT = 6;
export const MAX_HELPER_COUNT = 12;
export const MAX_OVEN_COUNT = 3;

/** Applies to dinner, course, dish, appliance and helper names. */
export const MAX_NAME_LENGTH = 60;
/** Applies to step titles and ingredient names. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_INSTRUCTION_LENGTH = 2000;

export function clampToRange(value: number, range: Range): number {
  return Math.min(range.max, Math.max(range.min, value));
}
