import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { useSheet } from '@/hooks/use-sheet';
import type { Dinner, Dish, PlanStep } from '@/lib/model';

import { IngredientsSheet } from './ingredients-sheet';

/** Opens the amounts of the dish of `step`. The sheet keeps that dish when the next step begins. */
export function IngredientsButton({ dinner, step }: { dinner: Dinner; step: PlanStep }): ReactElement {
  const sheet = useSheet<Dish>();
  const dish =
    step.kind === 'recipe' && !step.isThermometerCheck ? dinner.dishes.find(({ id }) => id === step.dishId) : undefined;
  return (
    <>
      {dish && dish.ingredients.length > 0 && (
        <Button
          label="Ingredients"
          icon="list"
          variant="outline"
          size="small"
          style={styles.button}
          onPress={() => sheet.open(dish)}
        />
      )}
      <IngredientsSheet controller={sheet} dinner={dinner} />
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
