import type { Clash, Dinner, Dish, Plan, PlanStep } from '../model';

/** The dishes on one side of a temperature clash. */
export type ClashSide = { tempF: number | null; dishes: Dish[]; steps: PlanStep[]; roast: Dish | undefined };

/** In time order. */
export function getClashSteps(plan: Plan, clash: Clash): PlanStep[] {
  return plan.steps.filter((step) => clash.stepIds.includes(step.id));
}

/** The dishes that `steps` belong to, in menu order. */
export function getStepDishes(dinner: Dinner, steps: PlanStep[]): Dish[] {
  return dinner.dishes.filter((dish) => steps.some((step) => step.dishId === dish.id));
}

/** The two sides of a temperature clash. The one that is easier to move is first: no roast, then fewer dishes. */
export function getClashSides(dinner: Dinner, plan: Plan, clash: Clash): ClashSide[] {
  const clashSteps = getClashSteps(plan, clash);
  const sides = [...new Set(clashSteps.map((step) => step.tempF))].map((tempF) => {
    const steps = clashSteps.filter((step) => step.tempF === tempF);
    const dishes = getStepDishes(dinner, steps);
    return { tempF, dishes, steps, roast: dishes.find((dish) => dish.category === 'roast') };
  });
  return sides.sort((a, b) => Number(!!a.roast) - Number(!!b.roast) || a.dishes.length - b.dishes.length);
}
