import { CATEGORY_LABELS, searchCatalog, type CatalogEntry } from '@/lib/catalog';
import { searchSavedDishes } from '@/lib/editing';
import type { Dish, DishCategory } from '@/lib/model';

export type CatalogFilter = DishCategory | 'all' | 'saved';

export type CatalogChoice = { kind: 'catalog'; entry: CatalogEntry } | { kind: 'saved'; savedDish: Dish };

export type CatalogRow = { key: string } & (
  { kind: 'heading'; title: string } | (CatalogChoice & { isFirst: boolean; isLast: boolean })
);

export const SAVED_DISHES_LABEL = 'Your dishes';

function buildGroup(title: string, choices: CatalogChoice[]): CatalogRow[] {
  if (choices.length === 0) return [];
  const rows = choices.map((choice, index) => ({
    ...choice,
    key: choice.kind === 'catalog' ? choice.entry.key : choice.savedDish.id,
    isFirst: index === 0,
    isLast: index === choices.length - 1,
  }));
  return [{ kind: 'heading', key: title, title }, ...rows];
}

/** The rows of the Add dish list. A search covers every category, best match first, whatever `filter` is. */
export function buildCatalogRows(query: string, filter: CatalogFilter, savedDishes: Dish[]): CatalogRow[] {
  const savedChoices = searchSavedDishes(savedDishes, query).map((savedDish) => ({
    kind: 'saved' as const,
    savedDish,
  }));
  const catalogChoices = searchCatalog(query).map((entry) => ({ kind: 'catalog' as const, entry }));
  if (query.trim() !== '') return buildGroup('Matches', [...savedChoices, ...catalogChoices]);

  const categoryRows = Object.entries(CATEGORY_LABELS)
    .filter(([category]) => filter === 'all' || filter === category)
    .flatMap(([category, label]) =>
      buildGroup(
        label,
        catalogChoices.filter(({ entry }) => entry.category === category)
      )
    );
  const showsSaved = filter === 'all' || filter === 'saved';
  return [...buildGroup(SAVED_DISHES_LABEL, showsSaved ? savedChoices : []), ...categoryRows];
}
