import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/list-row';
import type { IngredientValues } from '@/lib/editing';
import { formatQuantity } from '@/lib/shopping';
import { capitalizeText } from '@/lib/text';

type IngredientRowProps = Pick<ListRowProps, 'subtitle' | 'onPress'> & { ingredient: IngredientValues };

export function IngredientRow({ ingredient, ...rowProps }: IngredientRowProps): ReactElement {
  const quantityText = formatQuantity(ingredient);
  return (
    <ListRow
      {...rowProps}
      title={capitalizeText(ingredient.name)}
      accessibilityLabel={`${quantityText} ${ingredient.name}`.trim()}
      badge={quantityText ? { label: quantityText } : undefined}
      showsChevron={false}
    />
  );
}

export function NoIngredientsRow(): ReactElement {
  return (
    <ListRow icon="basket" title="No ingredients yet" subtitle="They go on the shopping list, scaled to your guests." />
  );
}
