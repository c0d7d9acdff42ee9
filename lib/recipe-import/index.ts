export { parseIngredientLine, type ParsedIngredient } from './ingredient';
