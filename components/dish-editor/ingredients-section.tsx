import plur from 'plur';
import type { ReactElement } from 'react';

import { AddButton } from '@/components/editing/add-button';
import { IngredientRow, NoIngredientsRow } from '@/components/editing/ingredient-row';
import { Note } from '@/components/note';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section-heading';
import type { DishDraft } from '@/hooks/use-dish-draft';
import { useServices } from '@/hooks/use-services';
import { useSheet } from '@/hooks/use-sheet';
import {
  acceptEdit,
  addIngredients,
  isMenuEditable,
  removeIngredient,
  updateIngredient,
  type EditResult,
  type IngredientValues,
} from '@/lib/editing';
import type { Dinner, Dish, Ingredient } from '@/lib/model';
import { getScaledQty } from '@/lib/shopping';

import { IngredientSheet } from './ingredient-sheet';

export function IngredientsSection({ dinner, draft }: { dinner: Dinner; draft: DishDraft }): ReactElement {
  const { createId } = useServices();
  const sheet = useSheet<Ingredient | undefined>();
  const { dish } = draft;
  const { guests } = dinner;
  const isEditable = isMenuEditable(dinner);
  const guestsText = `Amounts are for ${guests} ${plur('guest', guests)}.`;
  const editedIngredient = sheet.value;

  function saveIngredients(valuesList: IngredientValues[]): EditResult<Dish> {
    const [values] = valuesList;
    if (editedIngredient && values)
      return draft.tryEdit(acceptEdit(updateIngredient(dish, editedIngredient.id, values, guests)));
    return draft.tryEdit(addIngredients(dish, valuesList, { guests, createId }));
  }

  function renderIngredient(ingredient: Ingredient): ReactElement {
    const scaledIngredient = { ...ingredient, qty: getScaledQty(ingredient, dish, guests) };
    return (
      <IngredientRow
        key={ingredient.id}
        ingredient={scaledIngredient}
        onPress={isEditable ? () => sheet.open(scaledIngredient) : undefined}
      />
    );
  }

  return (
    <Section
      title="Ingredients"
      action={
        isEditable && (
          <AddButton label="Add" accessibilityLabel="Add ingredients" onPress={() => sheet.open(undefined)} />
        )
      }
    >
      <RowGroup>
        {dish.ingredients.map(renderIngredient)}
        {dish.ingredients.length === 0 && <NoIngredientsRow />}
      </RowGroup>
      {dish.ingredients.length > 0 && <Note icon="users">{guestsText}</Note>}
      {sheet.isVisible && (
        <IngredientSheet
          controller={sheet}
          ingredient={editedIngredient}
          hint={guestsText}
          onSubmit={saveIngredients}
          onRemove={
            editedIngredient &&
            (() => draft.applyEdit(removeIngredient(dish, editedIngredient.id), `Removed ${editedIngredient.name}`))
          }
        />
      )}
    </Section>
  );
}
