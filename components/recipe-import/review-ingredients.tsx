import type { ReactElement } from 'react';

import { IngredientSheet } from '@/components/dish-editor/ingredient-sheet';
import { AddButton } from '@/components/editing/add-button';
import { IngredientRow, NoIngredientsRow } from '@/components/editing/ingredient-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section-heading';
import type { RecipeReview } from '@/hooks/use-recipe-review';
import { useServices } from '@/hooks/use-services';
import { useSheet } from '@/hooks/use-sheet';
import { acceptEdit, type EditResult, type IngredientValues } from '@/lib/editing';
import { removeDraftIngredient, saveDraftIngredient, type DraftIngredient } from '@/lib/recipe-import';

export function ReviewIngredients({ review: { draft, editDraft } }: { review: RecipeReview }): ReactElement {
  const { createId } = useServices();
  const sheet = useSheet<DraftIngredient | undefined>();
  const editedIngredient = sheet.value;

  function saveIngredients(valuesList: IngredientValues[]): EditResult<void> {
    const items = valuesList.map((values, index) => ({
      values,
      id: (index === 0 && editedIngredient?.id) || createId(),
    }));
    return acceptEdit(
      editDraft((current) => items.reduce((next, { id, values }) => saveDraftIngredient(next, id, values), current))
    );
  }

  function removeIngredient({ id, name }: DraftIngredient): void {
    editDraft((current) => removeDraftIngredient(current, id), `Removed ${name}`);
  }

  function renderIngredient(ingredient: DraftIngredient): ReactElement {
    return (
      <IngredientRow
        key={ingredient.id}
        ingredient={ingredient}
        subtitle={ingredient.sourceText && `“${ingredient.sourceText}”`}
        onPress={() => sheet.open(ingredient)}
      />
    );
  }

  return (
    <Section
      title="Ingredients"
      action={<AddButton label="Add" accessibilityLabel="Add ingredients" onPress={() => sheet.open(undefined)} />}
    >
      <RowGroup>
        {draft.ingredients.map(renderIngredient)}
        {draft.ingredients.length === 0 && <NoIngredientsRow />}
      </RowGroup>
      {sheet.isVisible && (
        <IngredientSheet
          controller={sheet}
          ingredient={editedIngredient}
          hint={editedIngredient?.sourceText && `The recipe says: ${editedIngredient.sourceText}`}
          onSubmit={saveIngredients}
          onRemove={editedIngredient && (() => removeIngredient(editedIngredient))}
        />
      )}
    </Section>
  );
}
