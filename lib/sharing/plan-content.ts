import type { Appliance, Dinner, Dish } from '../model';
import { getDayBeforeEnd } from '../scheduling';
import type { SharedDinner } from './dinner-schema';

/** Everything from which a helper's phone builds the same plan as the host's. */
export type PlanContent = {
  dinner: SharedDinner;
  appliances: Appliance[];
  /** The only time that depends on the host's time zone. */
  dayBeforeEnd: number;
};

/** The prefix keeps a received dinner from replacing one of the user's own, whose ids are random. */
export function getJoinedDinnerId(hostDinnerId: string): string {
  return `joined-${hostDinnerId}`;
}

/** Every step is needed for the times, but only a dish that a helper works on needs its recipe. */
function toSharedDish({ removedStepKeys, ...dish }: Dish): Dish {
  if (dish.steps.some((step) => step.assigneeId !== undefined)) return dish;
  return {
    ...dish,
    ingredients: [],
    steps: dish.steps.map(({ instruction, tip, takeOutInstruction, ...step }) => step),
  };
}

export function createPlanContent(dinner: Dinner, appliances: Appliance[]): PlanContent {
  const { id, name, serveAt, guests, templateId, status, courses, helpers, progress } = dinner;
  const dishes = dinner.dishes.map(toSharedDish);
  return {
    dinner: { id, name, serveAt, guests, templateId, status, courses, dishes, helpers, progress },
    appliances,
    dayBeforeEnd: getDayBeforeEnd(dinner),
  };
}

/** The read-only dinner that the phone of `helperId` stores. */
export function toHelperDinner({ dinner, appliances, dayBeforeEnd }: PlanContent, helperId: string): Dinner {
  const dinnerId = getJoinedDinnerId(dinner.id);
  return {
    ...dinner,
    id: dinnerId,
    courses: dinner.courses.map((course) => ({ ...course, dinnerId })),
    dishes: dinner.dishes.map((dish) => ({ ...dish, dinnerId })),
    helpers: dinner.helpers.map((helper) => ({ ...helper, dinnerId })),
    ignoredClashIds: [],
    shoppingChecks: {},
    membership: { helperId, appliances, dayBeforeEnd },
  };
}
