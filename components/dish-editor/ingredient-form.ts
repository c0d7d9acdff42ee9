import { acceptEdit, refuseEdit, refuseIngredientLimit, type EditResult, type IngredientValues } from '@/lib/editing';
import { MAX_INGREDIENT_COUNT, MAX_TITLE_LENGTH } from '@/lib/model';
import { parseIngredientLine } from '@/lib/recipe-import';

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
