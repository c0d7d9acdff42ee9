import { MAX_INGREDIENT_COUNT, type CreateId, type Dish, type Ingredient } from '../model';
import { acceptEdit, refuseEdit, type EditResult, type Refusal } from './edit-result';

/** `qty` is the amount for the guest count that is passed with it. */
export type IngredientValues = Pick<Ingredient, 'name' | 'qty' | 'unit'>;

export function refuseIngredientLimit(): Refusal {
  return refuseEdit(`A dish can have up to ${MAX_INGREDIENT_COUNT} ingredients.`);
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
