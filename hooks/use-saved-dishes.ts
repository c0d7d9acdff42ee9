import { useAtomValue, useStore } from 'jotai';

import type { Dish } from '@/lib/model';
import { deleteSavedDish, saveCustomDish, savedDishesAtom } from '@/store/saved-dishes';

type SavedDishes = {
  savedDishes: Dish[];
  saveCustomDish(dish: Dish): ReturnType<typeof saveCustomDish>;
  deleteSavedDish(dishId: string): void;
};

export function useSavedDishes(): SavedDishes {
  const store = useStore();
  return {
    savedDishes: useAtomValue(savedDishesAtom),
    saveCustomDish: (dish) => saveCustomDish(store, dish),
    deleteSavedDish: (dishId) => void deleteSavedDish(store, dishId),
  };
}
