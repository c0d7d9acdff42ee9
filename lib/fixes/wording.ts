import type { Dinner, Dish, PlanStep } from '../model';
import { joinWords } from '../text';
import { formatShortTime, type HourCycle } from '../time';

export const MAX_LISTED_COUNT = 4;

/** A step title for the middle of a sentence: "carve the turkey". */
export function formatAction(step: PlanStep): string {
  return step.title.charAt(0).toLowerCase() + step.title.slice(1);
}

/** "the rolls and dressing". */
export function formatDishes(dishes: Dish[]): string {
  return `the ${joinWords([...new Set(dishes.map((dish) => dish.shortName))], MAX_LISTED_COUNT)}`;
}

/** Whether `formatDishes(dishes)` takes a plural verb: "rolls" and "pigs in blankets" do, "asparagus" does not. */
export function isPlural(dishes: Dish[]): boolean {
  return new Set(dishes.map((dish) => dish.shortName)).size > 1 || /[^su]s$/i.test(dishes[0]?.shortName ?? '');
}

export function getPronoun(dishes: Dish[]): string {
  return isPlural(dishes) ? 'them' : 'it';
}

/** "at 3:15", or "at 7:40 the day before". */
export function formatStepTime(step: PlanStep, hourCycle: HourCycle): string {
  return `at ${formatShortTime(step.plannedStart, hourCycle)}${step.phase === 'dayBefore' ? ' the day before' : ''}`;
}

/** "the air fryer" or "the second oven"; an oven with a personal name, such as "Ann's oven", takes no article. */
export function formatAppliance(name: string): string {
  return /['’]s\b|^the /i.test(name) ? name : `the ${name.toLowerCase()}`;
}

/** The helper's name; `undefined` for the host. */
export function findHelperName(dinner: Dinner, assigneeId: string | null): string | undefined {
  return dinner.helpers.find((helper) => helper.id === assigneeId)?.displayName;
}
