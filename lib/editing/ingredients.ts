import { MAX_INGREDIENT_COUNT, MAX_TITLE_LENGTH, type CreateId, type Dish, type Ingredient } from '../model';
import { parseIngredientLine } from '../recipe-import';
import { acceptEdit, refuseEdit, type EditResult, type Refusal } from './edit-result';

/** `qty` is the amount for the guest count that is passed with it. */
export type IngredientValues = Pick<Ingredient, 'name' | 'qty' | 'unit'>;

function refuseIngredientLimit(): Refusal {
  return refuseEdit(`A dish can have up to ${MAX_INGREDIENT_COUNT} ingredients.`);
}

/** Reads one ingredient from each line of `text`, skipping blank lines and headings such as "For the sauce:". */
export function parseIngredients(text: string): EditResult<IngredientValues[]> {
  const lines = text.split(/[\r\n]+/).filter((line) => line.trim() !== '');
  if (lines.length > MAX_INGREDIENT_COUNT) return refuseIngredientLimit();
  const ingredients = lines.map(parseIngredientLine).filter(({ isHeading, name }) => !isHeading && name !== '');
  if (ingredients.length === 0) return refuseEdit('Enter an ingredient, such as “2 cups flour”.');
  if (ingredients.some(({ name }) => name.length > MAX_TITLE_LENGTH)) {
    return refuseEdit(`Use ${MAX_TITLE_LENGTH} characters or fewer for each ingredient.`);
  }
  return acceptEdit(ingredients.map(({ name, qty, unit }) => ({ name, qty, unit })));
}

function toBaseValues(dish: Dish, { name, qty, unit }: IngredientValues, guests: number): IngredientValues {
  return { name, unit, qty: (qty * dish.baseGuests) / guests };
}

export function addIngredients(
  dish: Dish,
  valuesList: IngredientValues[],
  { guests, createId }: { guests: number; createId: CreateId }
): EditResult<Dish> {
  if (dish.ingredients.length + valuesList.length > MAX_INGREDIENT_COUNT) return refuseIngredientLimit();
  const added = valuesList.map((values) => ({
    id: createId(),
    dishId: dish.id,
    ...toBaseValues(dish, values, guests),
  }));
  return acceptEdit({ ...dish, ingredients: [...dish.ingredients, ...added] });
}

export function updateIngredient(dish: Dish, ingredientId: string, values: IngredientValues, guests: number): Dish {
  const ingredients = dish.ingredients.map((ingredient) =>
    ingredient.id === ingredientId ? { ...ingredient, ...toBaseValues(dish, values, guests) } : ingredient
  );
  return { ...dish, ingredients };
}

export function removeIngredient(dish: Dish, ingredientId: string): Dish {
  return { ...dish, ingredients: dish.ingredients.filter(({ id }) => id !== ingredientId) };
}
