import type { Dinner, Dish, Plan } from '../model';

/** A roast that the cook checked before its time, that passed, and that now waits after its rest. */
export function findEarlyRoast(dinner: Dinner, plan: Plan): Dish | undefined {
  return dinner.dishes.find((dish) => {
    const steps = plan.steps.filter((step) => step.dishId === dish.id);
    const check = steps.find((step) => step.isThermometerCheck);
    if (!check || check.doneAt === null || !steps.some((step) => step.kind === 'wait' && step.isRest)) return false;
    return steps.some(
      (step) => step.plannedEnd === check.plannedStart && step.kind === 'recipe' && step.doneAt !== null
    );
  });
}
