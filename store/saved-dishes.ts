import * as z from 'zod/mini';

import { addSavedDish, type Refusal } from '@/lib/editing';
import { dishSchema, type Dish } from '@/lib/model';

import { servicesAtom, type AppStore } from './app-store';
import type { SaveResult } from './storage/persistence';
import { createStoredAtom } from './storage/stored-atom';

/** Custom dishes that the cook keeps for other dinners, sorted by name. */
export const savedDishesAtom = createStoredAtom<Dish[]>('saved-dishes', z.array(dishSchema), []);

/** Keeps a copy of `dish` for other dinners, replacing a saved dish of the same name. */
export function saveCustomDish(store: AppStore, dish: Dish): SaveResult | Refusal {
  const result = addSavedDish(store.get(savedDishesAtom), dish, store.get(servicesAtom).createId);
  return result.status === 'edited' ? store.set(savedDishesAtom, result.value) : result;
}

export function deleteSavedDish(store: AppStore, dishId: string): SaveResult {
  return store.set(savedDishesAtom, (dishes) => dishes.filter((dish) => dish.id !== dishId));
}
