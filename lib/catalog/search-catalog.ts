import Fuse from 'fuse.js';

import { MAX_NAME_LENGTH, type DishCategory } from '../model';
import { CATALOG } from './catalog';
import type { CatalogEntry } from './catalog-entry';

/** In display order. */
export const CATEGORY_LABELS: Record<DishCategory, string> = {
  roast: 'Roasts',
  side: 'Sides',
  bread: 'Breads',
  sauce: 'Sauces',
  appetizer: 'Appetizers',
  dessert: 'Desserts',
};

const searchIndex = new Fuse(CATALOG, {
  keys: [{ name: 'name', weight: 3 }, 'keywords', 'category'],
  threshold: 0.3,
  ignoreLocation: true,
  ignoreDiacritics: true,
});

/** Matches, best first, tolerating typing errors. A blank `query` returns the whole catalog in category order. */
export function searchCatalog(query: string): readonly CatalogEntry[] {
  const pattern = query.trim().slice(0, MAX_NAME_LENGTH).replace(/\s+/g, ' ');
  return pattern === '' ? CATALOG : searchIndex.search(pattern).map((result) => result.item);
}
