import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets';
import { useSavedDishes } from '@/hooks/use-saved-dishes';
import type { ValueSheetController } from '@/hooks/use-sheet';
import { getDishName, type Dish } from '@/lib/model';

export function DeleteSavedDishSheet({ controller }: { controller: ValueSheetController<Dish> }): ReactElement | null {
  const { deleteSavedDish } = useSavedDishes();
  const dish = controller.value;
  if (!dish) return null;

  return (
    <ConfirmSheet
      controller={controller}
      title={`Delete ${getDishName(dish)}?`}
      message="It leaves your saved dishes. Dinners that already have it keep it."
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => deleteSavedDish(dish.id)}
    />
  );
}
