import { useState } from 'react';

import { addDish, removeDish } from '@/lib/editing';
import { findDinnerChangeFeature, type PaidFeature } from '@/lib/entitlement';
import { getDishName, type Dinner, type Dish } from '@/lib/model';

import { useFeatureGate } from './use-feature-gate';
import { useMenuEdits } from './use-menu-edits';
import type { SheetController } from './use-sheet';
import { useToast } from './use-toast';

type AddDishes = {
  /** The id of each dish that was added since the sheet opened, by the key of its row. */
  addedDishIds: Record<string, string | undefined>;
  refusalMessage: string | undefined;
  getAddFeature(dish: Dish): PaidFeature | null;
  /** Adds `dish`, or removes the dish that the row `rowKey` added. */
  toggleDish(rowKey: string, dish: Dish): void;
};

/** Adds dishes while `sheet` stays open. A dish that needs the unlock closes it, and is added after the purchase. */
export function useAddDishes(dinner: Dinner, sheet: SheetController): AddDishes {
  const { showToast } = useToast();
  const { isLocked, runIfUnlocked } = useFeatureGate();
  const { editMenu, tryMenuEdit } = useMenuEdits(dinner.id);
  const [addedDishIds, setAddedDishIds] = useState<AddDishes['addedDishIds']>({});
  const [refusalMessage, setRefusalMessage] = useState<string>();

  function getAddFeature(dish: Dish): PaidFeature | null {
    return findDinnerChangeFeature(dinner, { ...dinner, dishes: [...dinner.dishes, dish] });
  }

  function addAfterPurchase(dish: Dish): void {
    const result = tryMenuEdit((current) => addDish(current, dish), `Added ${getDishName(dish)}`);
    if (result.status === 'refused') showToast({ message: result.message });
  }

  function toggleDish(rowKey: string, dish: Dish): void {
    const addedDishId = addedDishIds[rowKey];
    setRefusalMessage(undefined);
    if (addedDishId) {
      editMenu((current) => removeDish(current, addedDishId));
      return setAddedDishIds({ ...addedDishIds, [rowKey]: undefined });
    }
    const feature = getAddFeature(dish);
    if (isLocked(feature)) return sheet.close(() => runIfUnlocked(feature, () => addAfterPurchase(dish)));

    const result = tryMenuEdit((current) => addDish(current, dish));
    if (result.status === 'refused') setRefusalMessage(result.message);
    else setAddedDishIds({ ...addedDishIds, [rowKey]: dish.id });
  }

  return { addedDishIds, refusalMessage, getAddFeature, toggleDish };
}
