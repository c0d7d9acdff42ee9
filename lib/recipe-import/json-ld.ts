import { readMarkupLines } from './html-lines';
import { MAX_JSON_DEPTH } from './limits';
import type { RecipeSource } from './recipe';

type JsonObject = Record<string, unknown>;

type JsonLdResult = { source: RecipeSource | null; isTooDeep: boolean };

/** A script holds raw text up to its end tag, so it can be found without tokenizing the rest of the page. */
const JSON_LD_SCRIPT = /<script(?=[^<>]*ld(?:\+|&#x2b;|&#43;)json)[^<>]*>([^]*?)(?:<\/script|$)/gi;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function exceedsJsonDepth(json: string): boolean {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && (character === '}' || character === ']')) depth -= 1;
    else if (!isInString && (character === '{' || character === '[')) {
      depth += 1;
      if (depth > MAX_JSON_DEPTH) return true;
    }
  }
  return false;
}

/** Accepts what sites put in a script besides JSON: a comment or CDATA wrapper, a semicolon, raw line breaks. */
function parseScript(script: string): unknown {
  const start = script.search(/\{|(?<!CDATA)\[\s*\{/);
  const end = script[start] === '[' ? script.lastIndexOf(']') : script.lastIndexOf('}');
  try {
    return JSON.parse(script.slice(start, end + 1).replace(/[\t\n\r]/g, ' '));
  } catch {
    return null;
  }
}

function hasType(node: JsonObject, pattern: RegExp): boolean {
  return [node['@type']].flat().some((type) => typeof type === 'string' && pattern.test(type));
}

function findRecipeNodes(value: unknown): JsonObject[] {
  if (Array.isArray(value)) return value.flatMap(findRecipeNodes);
  if (!isJsonObject(value)) return [];
  return hasType(value, /\brecipe$/i) ? [value] : Object.values(value).flatMap(findRecipeNodes);
}

/** The text of a string, a list, a `HowToStep` or a `HowToSection`, whose name is a heading and is left out. */
function readLines(value: unknown): string[] {
  if (typeof value === 'string' || typeof value === 'number') return readMarkupLines(String(value));
  if (Array.isArray(value)) return value.flatMap(readLines);
  if (!isJsonObject(value)) return [];
  const itemLines = readLines(value.itemListElement ?? value.steps ?? value.item);
  if (itemLines.length > 0) return itemLines;
  return hasType(value, /section$/i) ? readLines(value.text) : readLines(value.text || value.description || value.name);
}

/** An array holds one ingredient in each item, whatever line breaks the item contains. */
function readIngredients(value: unknown): string[] {
  if (!Array.isArray(value) || value.length === 1) return readLines(value);
  return value.flat().flatMap((item) => readLines(item).join(' ') || []);
}

function readRecipeNode(node: JsonObject): RecipeSource {
  return {
    title: readLines(node.name)[0] ?? null,
    yieldText: readLines(node.recipeYield).at(-1) ?? null,
    ingredients: readIngredients(node.recipeIngredient ?? node.ingredients),
    steps: readLines(node.recipeInstructions),
  };
}

/** `source` is the first JSON-LD recipe in `html` that has steps, or else the first that has none. */
export function readJsonLd(html: string): JsonLdResult {
  let firstSource: RecipeSource | undefined;
  for (const [, script = ''] of html.matchAll(JSON_LD_SCRIPT)) {
    if (!/recipe/i.test(script)) continue;
    if (exceedsJsonDepth(script)) return { source: null, isTooDeep: true };
    const sources = findRecipeNodes(parseScript(script)).map(readRecipeNode);
    const source = sources.find(({ steps }) => steps.length > 0);
    if (source) return { source, isTooDeep: false };
    firstSource ??= sources[0];
  }
  return { source: firstSource ?? null, isTooDeep: false };
}
