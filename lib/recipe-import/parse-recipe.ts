import { readHtmlLines } from './html-lines';
import { parseIngredientLines } from './ingredient';
import { parseInstruction } from './instruction';
import { readJsonLd } from './json-ld';
import { MAX_PAGE_BYTES, MAX_SOURCE_ITEM_COUNT, MAX_TEXT_LENGTH } from './limits';
import { isSubheading, removeListMarker, splitIngredientRun } from './line-patterns';
import { readPageBody } from './page-body';
import { readPastedText } from './pasted-text';
import type { ParsedRecipe, ParseFailure, ParseResult, RecipeSource } from './recipe';
import { countWords } from './text';

const MIN_COPY_LENGTH = 3;
const MAX_STEP_TITLE_WORD_COUNT = 6;
const SERVING_COUNT = /(\d{1,3})(?: ?(?:-|–|to) ?\d{1,3})?/;

function createFailure(cause: ParseFailure): ParseResult {
  return { status: 'failed', cause };
}

/** The lower end of a range, so that scaling never leaves too little. "1 loaf" and "2 cups" count no people. */
function parseServings(yieldText: string | null): number | null {
  const match = SERVING_COUNT.exec(yieldText ?? '');
  if (!match) return null;
  const count = Number(match[1]);
  const unit = match.input.slice(match.index + match[0].length);
  const isAmount = /^\W{0,2}(?:cups?|quarts?|pints?|loa(?:f|ves)|pies?|cakes?|dozen|inch|lb|pounds?|oz|g|ml)\b/i.test(
    unit
  );
  return count > 0 && !isAmount ? count : null;
}

function parseSource(source: RecipeSource): ParseResult {
  if ([...source.steps, ...source.ingredients].join('').length > MAX_TEXT_LENGTH) return createFailure('tooLarge');
  const ingredientLines = splitIngredientRun(source.ingredients);
  if (source.steps.length + ingredientLines.length > MAX_SOURCE_ITEM_COUNT) return createFailure('tooManyItems');

  const stepTexts = source.steps.map(removeListMarker).filter((text) => /\p{L}/u.test(text) && !isSubheading(text));
  if (stepTexts.length === 0) return createFailure(source.ingredients.length > 0 ? 'noSteps' : 'notRecipe');
  const recipe = {
    title: source.title,
    servings: parseServings(source.yieldText),
    ingredients: parseIngredientLines(ingredientLines).filter(({ name, isHeading }) => name && !isHeading),
    steps: stepTexts.map((text) => ({ text, ...parseInstruction(text) })),
  };
  return { status: 'parsed', recipe };
}

/** Pages repeat a list for print, for small screens or in other units. The copies end their items in the same words. */
function removeCopies(items: string[]): string[] {
  const endings = items.map((item) => item.slice(item.lastIndexOf(' ') + 1));
  const copyLength = [3, 2]
    .map((copyCount) => items.length / copyCount)
    .find((length) => {
      const repeatCount = endings.filter((ending, index) => ending === endings[index - length]).length;
      return length >= MIN_COPY_LENGTH && repeatCount >= 0.8 * (items.length - length);
    });
  return items.slice(0, copyLength);
}

function countAllWords(items: string[]): number {
  return countWords(items.join(' '));
}

/** Some sites put only the titles of their steps in the JSON-LD. */
function hasFullSteps({ steps }: RecipeSource): boolean {
  return steps.length > 0 && countAllWords(steps) > steps.length * MAX_STEP_TITLE_WORD_COUNT;
}

function mergeSources(structured: RecipeSource, body: RecipeSource): RecipeSource {
  const hasLongerBody = countAllWords(body.steps) > 3 * countAllWords(structured.steps);
  return {
    title: structured.title ?? body.title,
    yieldText: structured.yieldText ?? body.yieldText,
    ingredients: structured.ingredients.length > 0 ? structured.ingredients : body.ingredients,
    steps: hasLongerBody && !hasFullSteps(structured) ? body.steps : structured.steps,
  };
}

function parsePageSource(source: RecipeSource): ParseResult {
  return parseSource({ ...source, ingredients: removeCopies(source.ingredients), steps: removeCopies(source.steps) });
}

/** Reads the recipe of a web page from its JSON-LD, and from its body whatever the JSON-LD lacks. */
export function readRecipePage(html: string): ParseResult {
  if (html.length > MAX_PAGE_BYTES) return createFailure('tooLarge');
  const { source, isTooDeep } = readJsonLd(html);
  if (isTooDeep) return createFailure('tooDeep');
  if (source && hasFullSteps(source) && source.ingredients.length > 0) return parsePageSource(source);

  const lines = readHtmlLines(html);
  if (!lines) return createFailure('tooDeep');
  const body = readPageBody(lines);
  if (source) return parsePageSource(mergeSources(source, body));
  // Many pages that are not recipes have a "Directions" or "Steps" heading.
  return body.ingredients.length > 0 ? parsePageSource(body) : createFailure('notRecipe');
}

export function readRecipeText(text: string): ParseResult {
  return text.length > MAX_TEXT_LENGTH ? createFailure('tooLarge') : parseSource(readPastedText(text));
}

function getRecipe(result: ParseResult): ParsedRecipe | null {
  return result.status === 'parsed' ? result.recipe : null;
}

/** `readRecipePage` without the cause of a failure. */
export function parseRecipePage(html: string): ParsedRecipe | null {
  return getRecipe(readRecipePage(html));
}

/** `readRecipeText` without the cause of a failure. */
export function parseRecipeText(text: string): ParsedRecipe | null {
  return getRecipe(readRecipeText(text));
}
