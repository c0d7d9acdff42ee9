import type { ReactElement } from 'react';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { IngredientSheet } from '@/components/dish-editor/ingredient-sheet';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section-heading';
import type { RecipeReview } from '@/hooks/use-recipe-review';
import { useServices } from '@/hooks/use-services';
import { useSheet } from '@/hooks/use-sheet';
import { acceptEdit, type EditResult, type IngredientValues } from '@/lib/editing';
import { capitalizeText, removeDraftIngredient, saveDraftIngredient, type DraftIngredient } from '@/lib/recipe-import';
import { formatQuantity } from '@/lib/shopping';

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
    const quantityText = formatQuantity(ingredient);
    return (
      <ListRow
        key={ingredient.id}
        title={capitalizeText(ingredient.name)}
        subtitle={ingredient.sourceText && `“${ingredient.sourceText}”`}
        accessibilityLabel={`${quantityText} ${ingredient.name}`.trim()}
        trailing={quantityText && <Badge label={quantityText} />}
        showsChevron={false}
        onPress={() => sheet.open(ingredient)}
      />
    );
  }

  return (
    <Section
      title="Ingredients"
      action={
        <Button
          label="Add"
          accessibilityLabel="Add ingredients"
          icon="plus"
          variant="outline"
          size="small"
          onPress={() => sheet.open(undefined)}
        />
      }
    >
      <RowGroup>
        {draft.ingredients.map(renderIngredient)}
        {draft.ingredients.length === 0 && (
          <ListRow icon="basket" title="No ingredients" subtitle="Add them to put this dish on the shopping list." />
        )}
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
