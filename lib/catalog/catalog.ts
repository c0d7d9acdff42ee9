import type { CatalogEntry } from './catalog-entry';
import { APPETIZERS } from './entries/appetizers';
import { BREADS } from './entries/breads';
import { CAKES_AND_PUDDINGS } from './entries/cakes-and-puddings';
import { CASSEROLES } from './entries/casseroles';
import { DRESSINGS } from './entries/dressings';
import { PIES } from './entries/pies';
import { POTATOES } from './entries/potatoes';
import { POULTRY_AND_HAM } from './entries/poultry-and-ham';
import { RED_MEATS } from './entries/red-meats';
import { ROASTED_VEGETABLES } from './entries/roasted-vegetables';
import { SALADS } from './entries/salads';
import { SAUCES } from './entries/sauces';
import { STOVETOP_SIDES } from './entries/stovetop-sides';

/** In category order. Stored dinners refer to entry and step keys, so those never change. */
export const CATALOG: readonly CatalogEntry[] = [
  ...POULTRY_AND_HAM,
  ...RED_MEATS,
  ...POTATOES,
  ...DRESSINGS,
  ...CASSEROLES,
  ...ROASTED_VEGETABLES,
  ...STOVETOP_SIDES,
  ...SALADS,
  ...BREADS,
  ...SAUCES,
  ...APPETIZERS,
  ...PIES,
  ...CAKES_AND_PUDDINGS,
];

const ENTRIES_BY_KEY = new Map(CATALOG.map((entry) => [entry.key, entry]));

export function findCatalogEntry(catalogKey: string): CatalogEntry | undefined {
  return ENTRIES_BY_KEY.get(catalogKey);
}
