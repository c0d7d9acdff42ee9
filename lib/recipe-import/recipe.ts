import type { ParsedIngredient } from './ingredient';
import type { ParsedInstruction } from './instruction';

/** The text that a reader found, before any of it is interpreted. */
export type RecipeSource = { title: string | null; yieldText: string | null; ingredients: string[]; steps: string[] };

export type ParsedStep = ParsedInstruction & { text: string };

export type ParsedRecipe = {
  title: string | null;
  /** The number of people that the recipe serves. */
  servings: number | null;
  ingredients: ParsedIngredient[];
  /** Never empty. */
  steps: ParsedStep[];
};

export type ParseFailure = 'tooLarge' | 'tooDeep' | 'tooManyItems' | 'notRecipe' | 'noSteps';

export type ParseResult = { status: 'parsed'; recipe: ParsedRecipe } | { status: 'failed'; cause: ParseFailure };
