import { CUSTOM_CATALOG_KEY, DEFAULT_STOVETOP, type CreateId, type Dinner, type Dish } from '../model';
import { getDefaultApplianceKind } from './capabilities';
import { findCatalogEntry } from './catalog';
import { configureDish } from './configure-dish';
import { applySuggestedRoastSize } from './scaling';

export type NewDishOptions = {
  /** The dish is created for the end of this dinner's main course, but not added to it. */
  dinner: Dinner;
  ovenId: string;
  createId: CreateId;
};

type CustomDishFields = Pick<Dish, 'name'> & Partial<Pick<Dish, 'shortName' | 'icon' | 'category' | 'baseGuests'>>;

/** Creates a dish without steps or ingredients, for a recipe that the cook writes or imports. */
export function createCustomDish(fields: CustomDishFields, { dinner, ovenId, createId }: NewDishOptions): Dish {
  return {
    id: createId(),
    dinnerId: dinner.id,
    courseId: dinner.courses[0]?.id ?? '',
    catalogKey: CUSTOM_CATALOG_KEY,
    name: fields.name,
    shortName: fields.shortName ?? fields.name.toLowerCase(),
    icon: fields.icon ?? 'plate',
    category: fields.category ?? 'side',
    order: Math.max(-1, ...dinner.dishes.map((dish) => dish.order)) + 1,
    frozen: false,
    method: 'standard',
    applianceId: ovenId,
    applianceKind: 'oven',
    makeAhead: false,
    baseGuests: fields.baseGuests ?? dinner.guests,
    steps: [],
    ingredients: [],
  };
}

/** Creates a catalog dish. A roast is sized for the dinner's guests. */
export function createDish(catalogKey: string, options: NewDishOptions): Dish {
  const entry = findCatalogEntry(catalogKey);
  if (!entry) throw new Error(`Unknown catalogKey "${catalogKey}".`);
  const emptyDish = createCustomDish(entry, options);
  const applianceKind = getDefaultApplianceKind(entry);
  const dish: Dish = {
    ...emptyDish,
    catalogKey,
    applianceKind,
    applianceId: applianceKind === 'oven' ? options.ovenId : DEFAULT_STOVETOP.id,
    servesImmediately: entry.servesImmediately,
    ingredients: entry.ingredients.map(([qty, unit, name], index) => ({
      id: `${emptyDish.id}.ingredient-${index}`,
      dishId: emptyDish.id,
      name,
      qty,
      unit,
    })),
  };
  return entry.roast ? applySuggestedRoastSize(dish, options.dinner.guests) : configureDish(dish, {});
}
