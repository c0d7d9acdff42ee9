import { Parser } from 'htmlparser2';

import { readMarkupLines } from './html-lines';
import { MAX_HTML_DEPTH, MAX_JSON_DEPTH } from './limits';
import type { RecipeSource } from './recipe';

type JsonObject = Record<string, unknown>;

export type JsonLdResult = { source: RecipeSource | null; isTooDeep: boolean };

const MEDIA_TYPE = /ld(?:\+|&#x2b;|&#43;)json/i;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function exceedsJsonDepth(json: string): boolean {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < json.length && depth <= MAX_JSON_DEPTH; index += 1) {
    const character = json[index];
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && (character === '{' || character === '[')) depth += 1;
    else if (!isInString && (character === '}' || character === ']')) depth -= 1;
  }
  return depth > MAX_JSON_DEPTH;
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

/** Streams `html` up to the first JSON-LD recipe with steps. Without one, `source` is the first that has none. */
export function readJsonLd(html: string): JsonLdResult {
  const result: JsonLdResult = { source: null, isTooDeep: false };
  const mediaTypeIndex = html.search(MEDIA_TYPE);
  if (mediaTypeIndex < 0) return result;

  let script: string | null = null;
  let depth = 0;

  function readScript(json: string): void {
    if (!/recipe/i.test(json)) return;
    result.isTooDeep = exceedsJsonDepth(json);
    const sources = result.isTooDeep ? [] : findRecipeNodes(parseScript(json)).map(readRecipeNode);
    result.source = sources.find((source) => source.steps.length > 0) ?? result.source ?? sources[0] ?? null;
    if (result.isTooDeep || result.source?.steps.length) parser.pause();
  }

  const parser = new Parser({
    onopentag(tagName, attributes) {
      if (tagName === 'script' && MEDIA_TYPE.test(attributes.type ?? '')) script = '';
      depth += 1;
      if (depth > MAX_HTML_DEPTH) parser.pause();
    },
    ontext(text) {
      if (script !== null) script += text;
    },
    onclosetag() {
      depth -= 1;
      if (script !== null) readScript(script);
      script = null;
    },
  });
  parser.end(html.slice(Math.max(0, html.lastIndexOf('<', mediaTypeIndex))));
  return result;
}
