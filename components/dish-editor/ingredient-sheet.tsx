import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { FormSheet } from '@/components/editing/form-sheet';
import { TextInput } from '@/components/form';
import type { SheetController } from '@/hooks/use-sheet';
import type { EditResult, IngredientValues } from '@/lib/editing';
import { formatQuantity } from '@/lib/shopping';

import { parseIngredients } from './ingredient-form';

type IngredientSheetProps = {
  controller: SheetController;
  /** Absent to add ingredients, one on each line. */
  ingredient?: IngredientValues;
  hint?: string;
  /** The sheet closes unless the edit is refused. */
  onSubmit: (ingredients: IngredientValues[]) => EditResult<unknown>;
  /** Runs after the sheet has closed. */
  onRemove?: () => void;
};

/** Mount it only while `controller.isVisible`, so that each opening starts afresh. */
export function IngredientSheet({
  controller,
  ingredient,
  hint,
  onSubmit,
  onRemove,
}: IngredientSheetProps): ReactElement {
  const initialText = ingredient ? `${formatQuantity(ingredient)} ${ingredient.name}`.trim() : '';
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const isDirty = text !== initialText;

  function submitText(): void {
    // The text shows a rounded amount, which must not replace the exact one.
    if (ingredient && !isDirty) return controller.close();
    const parsed = parseIngredients(text);
    const result = parsed.status === 'edited' ? onSubmit(parsed.value) : parsed;
    if (result.status === 'refused') setError(result.message);
    else controller.close();
  }

  return (
    <FormSheet
      controller={controller}
      title={ingredient ? 'Edit ingredient' : 'Add ingredients'}
      submitLabel={ingredient ? 'Update ingredient' : 'Add to the dish'}
      isDirty={isDirty}
      onSubmit={submitText}
    >
      <TextInput
        label={ingredient ? 'Amount and ingredient' : 'One on each line'}
        placeholder="Such as “2 cups flour”"
        hint={hint}
        error={error}
        value={text}
        multiline={!ingredient}
        autoFocus={!ingredient}
        autoCapitalize="none"
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
      />
      {onRemove && (
        <Button
          label="Remove ingredient"
          icon="trash"
          variant="danger"
          size="small"
          onPress={() => controller.close(onRemove)}
        />
      )}
    </FormSheet>
  );
}
