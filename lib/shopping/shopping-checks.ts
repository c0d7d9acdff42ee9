import type { Dinner } from '../model';
import type { ShoppingItem } from './build-shopping-list';

/** A check records the current amount, so the item is unchecked again if that amount grows. */
export function setItemChecked(dinner: Dinner, item: ShoppingItem, isChecked: boolean): Dinner {
  const shoppingChecks = { ...dinner.shoppingChecks, [item.key]: item.purchaseAmount };
  if (!isChecked) delete shoppingChecks[item.key];
  return { ...dinner, shoppingChecks };
}

export function clearShoppingChecks(dinner: Dinner): Dinner {
  return { ...dinner, shoppingChecks: {} };
}
