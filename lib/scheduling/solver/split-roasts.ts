import { configureDish } from '../../catalog';
import { getDishName, type Appliance, type Dinner, type Dish, type Plan } from '../../model';
import { getCapacity } from '../appliances';
import { listOtherAppliances } from './remedies';

function getCopyId(id: string): string {
  return `${id}-2`;
}

/** The original keeps the ingredients, since they already cover every guest. */
function createCopy(dish: Dish): Dish {
  const id = getCopyId(dish.id);
  const steps = dish.steps.map((step) => ({ ...step, id: getCopyId(step.id), dishId: id }));
  return { ...dish, id, customName: `${getDishName(dish)} 2`, steps, ingredients: [] };
}

function splitRoast(dinner: Dinner, dish: Dish, oven: Appliance): Dinner {
  const totalCount = dish.roastCount ?? 1;
  const movedCount = Math.floor(totalCount / 2);
  const parts = [
    configureDish(dish, { roastCount: totalCount - movedCount, isWeightEdited: true }),
    configureDish(createCopy(dish), { roastCount: movedCount, isWeightEdited: true, applianceId: oven.id }),
  ];
  const steps = { ...dinner.progress.steps };
  for (const { id } of dish.steps) {
    const progress = steps[id];
    if (progress) steps[getCopyId(id)] = progress;
  }
  const dishes = dinner.dishes.flatMap((other) => (other.id === dish.id ? parts : [other]));
  return {
    ...dinner,
    dishes: dishes.map((other, order) => ({ ...other, order })),
    progress: { ...dinner.progress, steps },
  };
}

/** Divides each dish of several roasts that exceeds its oven into two dishes in two ovens, unless it is already in. */
export function splitOversizedRoasts(dinner: Dinner, appliances: Appliance[], plan: Plan, now = -Infinity): Dinner {
  let result = dinner;
  for (const dish of dinner.dishes) {
    if ((dish.roastCount ?? 1) < 2 || dinner.dishes.some(({ id }) => id === getCopyId(dish.id))) continue;
    const step = plan.steps.find(({ dishId, location }) => dishId === dish.id && location === 'oven');
    const ownOven = appliances.find(({ id }) => id === step?.applianceId);
    const [otherOven] = listOtherAppliances(dish, appliances);
    if (!step || !ownOven || !otherOven || step.plannedStart <= now) continue;
    if (step.slotCount > getCapacity(ownOven)) result = splitRoast(result, dish, otherOven);
  }
  return result;
}
