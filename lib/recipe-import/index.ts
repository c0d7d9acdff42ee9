export { createImportedDish, listThermometerChecks } from './create-dish';
export { createRecipeDraft } from './create-draft';
export * from './draft';
export { parseIngredientLine } from './ingredient';
export { parseInstruction } from './instruction';
export { parseRecipePage, parseRecipeText, readRecipePage, readRecipeText } from './parse-recipe';
export { parseWebLink } from './web-link';
export { MAX_PAGE_BYTES, MAX_PAGE_MEGABYTES, MAX_REVIEW_STEP_COUNT, MAX_TEXT_KILOBYTES } from './limits';
export type { ParseResult } from './recipe';
