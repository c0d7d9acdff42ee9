import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { DinnerScreenProps } from '@/components/dinner-route';
import { MissingScreen } from '@/components/navigation/missing-screen';
import { PaidRoute } from '@/components/unlock/paid-route';
import { useNewDishOptions } from '@/hooks/use-new-dish-options';
import { createCustomDish } from '@/lib/catalog';
import { isMenuEditable } from '@/lib/editing';
import type { Dish } from '@/lib/model';

import { DishEditor } from './dish-editor';

/** The `dishId` that opens the editor on a custom dish that is not on the menu yet. */
const NEW_DISH_ID = 'new';

export function DishEditorScreen({ dinner, plan }: DinnerScreenProps): ReactElement {
  const { dishId, courseId } = useLocalSearchParams<{ dishId: string; courseId?: string }>();
  const newDishOptions = useNewDishOptions(dinner);
  const isNew = dishId === NEW_DISH_ID && isMenuEditable(dinner);

  function createNewDish(): Dish {
    const dish = createCustomDish({ name: '' }, newDishOptions);
    return dinner.courses.some(({ id }) => id === courseId) && courseId ? { ...dish, courseId } : dish;
  }

  const storedDish = dinner.dishes.find(({ id }) => id === dishId);
  // The editor keeps its dish while it closes after removing it.
  const [initialDish] = useState(() => (isNew ? createNewDish() : storedDish));
  if (!initialDish)
    return <MissingScreen title="This dish was removed" message={`It’s no longer on the menu of ${dinner.name}.`} />;

  const editor = <DishEditor dinner={dinner} plan={plan} initialDish={initialDish} />;
  return isNew ? <PaidRoute feature="customDishes">{editor}</PaidRoute> : editor;
}
