import { getDishName, type Dish, type PlanStep } from '../model';

/** Words of five letters or more, which leaves out "and", "the" and "with". */
const KEYWORD_PATTERN = /\p{L}{5,}/gu;

/** Returns the name of the step's dish, or `null` when the step has no dish or its title identifies the dish. */
export type DishLabelFinder = (step: Pick<PlanStep, 'dishId' | 'dishName' | 'title'>) => string | null;

function listKeywords(text: string): string[] {
  return text.toLowerCase().match(KEYWORD_PATTERN) ?? [];
}

/** Maps each term to the id of the only dish that has it, or to `null` when several do. */
function indexDishIds(dishes: Dish[], listTerms: (dish: Dish) => string[]): Map<string, string | null> {
  const dishIds = new Map<string, string | null>();
  for (const dish of dishes) {
    for (const term of new Set(listTerms(dish))) dishIds.set(term, dishIds.has(term) ? null : dish.id);
  }
  return dishIds;
}

/** A title identifies its dish by a short name, or by a keyword of the full name, that no other dish has. */
export function createDishLabelFinder(dishes: Dish[]): DishLabelFinder {
  const shortNames = new Map(dishes.map((dish) => [dish.id, dish.shortName.toLowerCase()]));
  const dishIdsByShortName = indexDishIds(dishes, (dish) => [dish.shortName.toLowerCase()]);
  const dishIdsByKeyword = indexDishIds(dishes, (dish) => listKeywords(getDishName(dish)));

  return ({ dishId, dishName, title }) => {
    if (dishId === null) return null;
    const shortName = shortNames.get(dishId) ?? '';
    const hasShortName = dishIdsByShortName.get(shortName) === dishId && title.toLowerCase().includes(shortName);
    const hasKeyword = listKeywords(title).some((keyword) => dishIdsByKeyword.get(keyword) === dishId);
    return hasShortName || hasKeyword ? null : dishName;
  };
}
