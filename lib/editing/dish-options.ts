import { configureDish, createDish, type NewDishOptions } from '../catalog';
import type { Appliance, CreateId, Dinner, Dish } from '../model';
import { clearWaits, layOutDinner, type TimedStep } from '../scheduling';
import { copyDish, isCustomDish, renameDish } from './dishes';
import { assignDish, getDishAssignment } from './helpers';
import { getSafeTargetF, rebuildChecks } from './meat';

/** Renames `dish`, together with the thermometer checks of a custom dish, which name it. */
export function setDishName(dish: Dish, name: string, createId: CreateId): Dish {
  const renamedDish = renameDish(dish, name);
  return isCustomDish(dish) ? rebuildChecks(renamedDish, getSafeTargetF(dish), createId) : renamedDish;
}

/** Swaps `dish` for another catalog dish that keeps its id, its position, its course and its helper. */
export function changeDishType(dish: Dish, catalogKey: string, options: NewDishOptions): Dish {
  const ovenId = dish.applianceKind === 'oven' ? dish.applianceId : options.ovenId;
  const nextDish = copyDish(createDish(catalogKey, { ...options, ovenId }), dish.id, options.createId);
  const assignment = getDishAssignment(dish);
  const helperId = assignment.kind === 'single' ? assignment.helperId : undefined;
  return assignDish({ ...nextDish, courseId: dish.courseId, order: dish.order }, helperId);
}

/** Whether a fix makes `dish` wait or finish late. */
export function hasWaits(dish: Dish): boolean {
  return Boolean(dish.finishDelayMin) || dish.steps.some((step) => Boolean(step.waitMin));
}

/** Reverts what fixes did to `dish`: its alternate temperature, its reheating and its waits. */
export function revertFixes(dish: Dish): Dish {
  return configureDish(clearWaits(dish), { alternateTempF: undefined, reheat: false });
}

/** The steps of `dish` with the times that they would have once it is saved to `dinner`. */
export function layOutDraft(dinner: Dinner, dish: Dish, appliances: Appliance[]): TimedStep[] {
  const isOnMenu = dinner.dishes.some(({ id }) => id === dish.id);
  const dishes = isOnMenu
    ? dinner.dishes.map((other) => (other.id === dish.id ? dish : other))
    : [...dinner.dishes, dish];
  return layOutDinner({ ...dinner, dishes }, appliances).find((layout) => layout.dish === dish)?.steps ?? [];
}
