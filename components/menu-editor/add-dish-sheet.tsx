import { FlashList, type FlashListRef } from '@shopify/flash-list';
import plur from 'plur';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { ChoiceChips, type ChoiceOption } from '@/components/chip';
import { RefusalNote } from '@/components/editing/refusal-note';
import { EmptyView } from '@/components/empty-view';
import { SearchField } from '@/components/form';
import { Note } from '@/components/note';
import { RowGroupItem } from '@/components/row-group';
import { DeleteSavedDishSheet } from '@/components/settings/delete-saved-dish-sheet';
import { Sheet } from '@/components/sheets';
import { Overline } from '@/components/text';
import { SPACING } from '@/constants/layout';
import { useAddDishes } from '@/hooks/use-add-dishes';
import { useFeatureGate } from '@/hooks/use-feature-gate';
import { useIsShortLayout } from '@/hooks/use-is-short-layout';
import { useNewDishOptions } from '@/hooks/use-new-dish-options';
import { useSavedDishes } from '@/hooks/use-saved-dishes';
import { useSheet, type SheetController } from '@/hooks/use-sheet';
import { CATEGORY_LABELS, createDish } from '@/lib/catalog';
import { createDishFromSaved, isCustomDish, isSameName } from '@/lib/editing';
import { FREE_DISH_COUNT, getAddDishFeature } from '@/lib/entitlement';
import type { Course, Dinner, Dish, DishCategory } from '@/lib/model';

import { CatalogDishRow, type CatalogRowState } from './catalog-dish-row';
import {
  buildCatalogRows,
  SAVED_DISHES_LABEL,
  type CatalogChoice,
  type CatalogFilter,
  type CatalogRow,
} from './catalog-rows';
import { OwnRecipeRows } from './own-recipe-rows';

const CATEGORY_OPTIONS = Object.entries(CATEGORY_LABELS).map(([value, label]) => ({
  value: value as DishCategory,
  label,
}));

type AddDishSheetProps = { controller: SheetController; dinner: Dinner; course: Course };

function isOnMenu(choice: CatalogChoice, { dishes }: Dinner): boolean {
  if (choice.kind === 'catalog') return dishes.some((dish) => dish.catalogKey === choice.entry.key);
  return dishes.some((dish) => isCustomDish(dish) && isSameName(dish.name, choice.savedDish.name));
}

/** Mount it only while `controller.isVisible`. */
export function AddDishSheet({ controller, dinner, course }: AddDishSheetProps): ReactElement {
  const listRef = useRef<FlashListRef<CatalogRow>>(null);
  const isShort = useIsShortLayout();
  const deleteSheet = useSheet<Dish>();
  const newDishOptions = useNewDishOptions(dinner);
  const { savedDishes } = useSavedDishes();
  const { addedDishIds, refusalMessage, getAddFeature, toggleDish } = useAddDishes(dinner, controller);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<CatalogFilter>('all');
  const isFull = useFeatureGate().isLocked(getAddDishFeature(dinner));
  const isSearching = query.trim() !== '';
  const addedCount = Object.values(addedDishIds).filter(Boolean).length;
  const savedOptions: ChoiceOption<CatalogFilter>[] =
    savedDishes.length > 0 ? [{ value: 'saved', label: SAVED_DISHES_LABEL }] : [];

  function showRows(nextQuery: string, nextFilter: CatalogFilter): void {
    setQuery(nextQuery);
    setFilter(nextFilter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function createChosenDish(choice: CatalogChoice, createId: () => string): Dish {
    const options = { ...newDishOptions, createId };
    const dish =
      choice.kind === 'catalog'
        ? createDish(choice.entry.key, options)
        : createDishFromSaved(choice.savedDish, options);
    return { ...dish, courseId: course.id };
  }

  function getRowState(row: CatalogChoice & { key: string }): CatalogRowState {
    if (addedDishIds[row.key]) return 'added';
    return isOnMenu(row, dinner) ? 'onMenu' : 'available';
  }

  function renderRow(row: CatalogRow): ReactElement {
    if (row.kind === 'heading')
      return (
        <Overline role="heading" style={styles.heading}>
          {row.title}
        </Overline>
      );
    const previewDish = createChosenDish(row, () => row.key);
    return (
      <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
        <CatalogDishRow
          dish={previewDish}
          state={getRowState(row)}
          feature={getAddFeature(previewDish)}
          onPress={() => toggleDish(row.key, createChosenDish(row, newDishOptions.createId))}
          onDelete={row.kind === 'saved' ? () => deleteSheet.open(row.savedDish) : undefined}
        />
      </RowGroupItem>
    );
  }

  const rows = buildCatalogRows(query, filter, savedDishes);
  const ownRecipeRows = <OwnRecipeRows controller={controller} dinner={dinner} courseId={course.id} />;
  return (
    <Sheet
      controller={controller}
      title={dinner.courses.length > 1 ? `Add to ${course.name}` : 'Add a dish'}
      listRef={listRef}
      header={
        <>
          <SearchField label="Search dishes" value={query} onChangeText={(text) => showRows(text, 'all')} />
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.filters}
            contentContainerStyle={styles.filtersContent}
          >
            <ChoiceChips
              accessibilityLabel="Category"
              size="small"
              options={[{ value: 'all', label: 'All' }, ...savedOptions, ...CATEGORY_OPTIONS]}
              value={filter}
              onChange={(nextFilter) => showRows('', nextFilter)}
            />
          </ScrollView>
          {isFull && <Note icon="lock">{`A free menu has up to ${FREE_DISH_COUNT} dishes.`}</Note>}
          <RefusalNote message={refusalMessage} />
        </>
      }
      footer={
        // In landscape the list needs the height, and the close button does the same.
        !isShort && (
          <Button
            label={addedCount > 0 ? `Done, ${addedCount} ${plur('dish', addedCount)} added` : 'Done'}
            isFlexible
            onPress={() => controller.close()}
          />
        )
      }
    >
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => renderRow(item)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={!isSearching && filter === 'all' ? ownRecipeRows : null}
        ListEmptyComponent={
          <EmptyView
            illustration="search"
            title="No dishes found"
            message="Try another word, or bring your own recipe."
          />
        }
        ListFooterComponent={isSearching || filter !== 'all' ? ownRecipeRows : null}
        ListFooterComponentStyle={styles.listFooter}
      />
      <DeleteSavedDishSheet controller={deleteSheet} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filters: { marginHorizontal: -SPACING.gutter },
  filtersContent: { paddingHorizontal: SPACING.gutter },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
  listFooter: { paddingTop: SPACING.lg },
});
