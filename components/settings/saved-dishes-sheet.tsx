import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyView } from '@/components/empty-view';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { RowGroupItem } from '@/components/row-group';
import { Sheet } from '@/components/sheets';
import { SPACING } from '@/constants/layout';
import { useSavedDishes } from '@/hooks/use-saved-dishes';
import { useSheet, type SheetController } from '@/hooks/use-sheet';
import { describeDish } from '@/lib/catalog';
import { getDishName, type Dish } from '@/lib/model';

import { DeleteSavedDishSheet } from './delete-saved-dish-sheet';

export function SavedDishesSheet({ controller }: { controller: SheetController }): ReactElement {
  const listRef = useRef<FlashListRef<Dish>>(null);
  const deleteSheet = useSheet<Dish>();
  const { savedDishes } = useSavedDishes();

  function renderDish({ item: dish, index }: ListRenderItemInfo<Dish>): ReactElement {
    const name = getDishName(dish);
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === savedDishes.length - 1}>
        <ListRow
          title={name}
          subtitle={describeDish(dish)}
          dishIcon={dish.icon}
          action={
            <IconButton
              icon="trash"
              iconSize={20}
              accessibilityLabel={`Delete ${name}`}
              onPress={() => deleteSheet.open(dish)}
            />
          }
        />
      </RowGroupItem>
    );
  }

  return (
    <Sheet controller={controller} title="Saved dishes" listRef={listRef}>
      <FlashList
        ref={listRef}
        data={savedDishes}
        keyExtractor={(dish) => dish.id}
        renderItem={renderDish}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyView
            illustration="recipe"
            title="No saved dishes"
            message="Add a dish of your own to any menu, and you can keep it here for other dinners."
          />
        }
      />
      <DeleteSavedDishSheet controller={deleteSheet} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { padding: SPACING.gutter, paddingTop: SPACING.sm } });
