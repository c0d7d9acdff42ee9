import type { ReactElement } from 'react';

import { Sheet } from '@/components/sheets';
import type { ValueSheetController } from '@/hooks/use-sheet';
import { getDishName, type Dinner, type Dish } from '@/lib/model';

import { DishIngredients } from './dish-ingredients';

type IngredientsSheetProps = { controller: ValueSheetController<Dish>; dinner: Dinner };

export function IngredientsSheet({ controller, dinner }: IngredientsSheetProps): ReactElement | null {
  const dish = controller.value;
  if (!dish) return null;
  return (
    <Sheet controller={controller} title={getDishName(dish)}>
      <DishIngredients dinner={dinner} dishId={dish.id} />
    </Sheet>
  );
}
