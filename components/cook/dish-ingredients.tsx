import plur from 'plur';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { VStack } from '@/components/stack';
import { Overline, Text } from '@/components/text';
import type { Dinner } from '@/lib/model';
import { buildShoppingList, formatItemName, formatQuantity } from '@/lib/shopping';

/** The ingredients of one dish, scaled to the dinner's guests. */
export function DishIngredients({ dinner, dishId }: { dinner: Dinner; dishId: string | null }): ReactElement | null {
  const items = buildShoppingList({ ...dinner, dishes: dinner.dishes.filter((dish) => dish.id === dishId) });
  if (items.length === 0) return null;
  return (
    <VStack gap="sm">
      <Overline role="heading">{`For ${dinner.guests} ${plur('guest', dinner.guests)}`}</Overline>
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.key}
            title={formatItemName(item)}
            trailing={<Text align="right">{formatQuantity(item) || 'as needed'}</Text>}
          />
        ))}
      </RowGroup>
    </VStack>
  );
}
