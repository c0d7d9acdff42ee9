import { configureDish } from '../catalog';
import {
  DEFAULT_OVEN,
  DEFAULT_STOVETOP,
  type Appliance,
  type CreateId,
  type Dinner,
  type Dish,
  type Step,
} from '../model';
import { clearWaits } from '../scheduling';
import { isSameName } from './names';

export type AddableApplianceKind = 'oven' | 'airFryer' | 'microwave';

type ApplianceMove = { dinner: Dinner; /** As they are after the move. */ movedDishes: Dish[] };

const APPLIANCE_NAMES: Record<AddableApplianceKind, string[]> = {
  oven: ['Second oven', 'Third oven', 'Extra oven'],
  airFryer: ['Air fryer'],
  microwave: ['Microwave'],
};

/** Creates an appliance with default settings and a name that `appliances` does not use yet. */
export function createAppliance(kind: AddableApplianceKind, appliances: Appliance[], createId: CreateId): Appliance {
  const unusedName = APPLIANCE_NAMES[kind].find((name) => !appliances.some((other) => isSameName(other.name, name)));
  const name = unusedName ?? `Appliance ${appliances.length + 1}`;
  return kind === 'oven' ? { ...DEFAULT_OVEN, id: createId(), name } : { id: createId(), name, kind, offsetF: 0 };
}

export function moveDishToAppliance(dish: Dish, appliance: Appliance): Dish {
  if (dish.applianceId === appliance.id) return dish;
  return configureDish(clearWaits(dish), { applianceId: appliance.id, applianceKind: appliance.kind });
}

/** Steps that the cook wrote keep their times, so they go to the appliance that heats most like the deleted one. */
function relocateOwnSteps(dish: Dish, deleted: Appliance): Dish {
  const location = deleted.kind === 'microwave' ? DEFAULT_STOVETOP.kind : DEFAULT_OVEN.kind;
  const isStranded = (step: Step): boolean => !step.catalogStepKey && step.location === deleted.kind;
  if (!dish.steps.some(isStranded)) return dish;
  return { ...dish, steps: dish.steps.map((step) => (isStranded(step) ? { ...step, location } : step)) };
}

function moveDishOffAppliance(dish: Dish, deleted: Appliance, remainingAppliances: Appliance[]): Dish {
  const sameKind = remainingAppliances.find((appliance) => appliance.kind === deleted.kind);
  const relocatedDish = sameKind ? dish : relocateOwnSteps(dish, deleted);
  if (dish.applianceId !== deleted.id) return relocatedDish;
  return moveDishToAppliance(relocatedDish, sameKind ?? remainingAppliances[0] ?? DEFAULT_OVEN);
}

/** Moves every dish that uses `deleted` to another appliance of its kind, or else to the main oven or the stovetop. */
export function moveDishesOffAppliance(
  dinner: Dinner,
  deleted: Appliance,
  remainingAppliances: Appliance[]
): ApplianceMove {
  const dishes = dinner.dishes.map((dish) => moveDishOffAppliance(dish, deleted, remainingAppliances));
  const movedDishes = dishes.filter((dish, index) => dish !== dinner.dishes[index]);
  return { dinner: movedDishes.length > 0 ? { ...dinner, dishes } : dinner, movedDishes };
}
