import Fuse from 'fuse.js';

import type { NewDishOptions } from '../catalog';
import { getDishName, type CreateId, type Dish } from '../model';
import { clearWaits } from '../scheduling';
import { copyDish } from './dishes';
import { acceptEdit, refuseEdit, type EditResult } from './edit-result';
import { assignDish } from './helpers';
import { isSameName, normalizeName } from './names';

export const MAX_SAVED_DISH_COUNT = 200;

/** A saved dish is identified by its name. */
export function findSavedDish(savedDishes: Dish[], name: string): Dish | undefined {
  return savedDishes.find((savedDish) => isSameName(getDishName(savedDish), name));
}

/** Saves `dish` without its helpers and fixes, replacing a saved dish of the same name. The result is sorted by name. */
export function addSavedDish(savedDishes: Dish[], dish: Dish, createId: CreateId): EditResult<Dish[]> {
  const replacedDish = findSavedDish(savedDishes, getDishName(dish));
  const otherDishes = savedDishes.filter((savedDish) => savedDish !== replacedDish);
  if (otherDishes.length >= MAX_SAVED_DISH_COUNT) {
    return refuseEdit(`You can keep up to ${MAX_SAVED_DISH_COUNT} dishes for other dinners. Delete one to keep this.`);
  }
  const savedDish = copyDish(assignDish(clearWaits(dish), undefined), createId(), createId);
  return acceptEdit(
    [...otherDishes, savedDish].sort((first, second) => getDishName(first).localeCompare(getDishName(second)))
  );
}

/** Creates a dish from a saved one. It starts in the main oven, because its own may have been deleted since. */
export function createDishFromSaved(savedDish: Dish, { dinner, ovenId, createId }: NewDishOptions): Dish {
  const applianceId = savedDish.applianceKind === 'oven' ? ovenId : savedDish.applianceId;
  return { ...copyDish(savedDish, createId(), createId), dinnerId: dinner.id, applianceId };
}

/** Matches by name, tolerating typing errors. A blank `query` returns every dish. */
export function searchSavedDishes(savedDishes: Dish[], query: string): Dish[] {
  const pattern = normalizeName(query);
  if (pattern === '') return savedDishes;
  const index = new Fuse(savedDishes, { keys: ['name'], threshold: 0.3, ignoreLocation: true, ignoreDiacritics: true });
  return index.search(pattern).map((result) => result.item);
}
