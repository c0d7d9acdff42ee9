import { Parser } from 'htmlparser2';

import { MAX_HTML_DEPTH, MAX_MARKUP_LENGTH } from './limits';
import { normalizeSpacing, splitLines } from './text';

export type HtmlElement = { tagName: string; attributes: Record<string, string> };

/** The inline content between two block boundaries. */
export type HtmlLine = {
  text: string;
  /** 1 to 6 inside `h1` to `h6`. */
  headingLevel: number | null;
  /** All of the text is bold. */
  isBold: boolean;
  /** All of the text is inside links. */
  isLink: boolean;
  listItem: HtmlElement | null;
  /** The nearest ancestor with an `itemprop` in `MICRODATA_PROPERTIES`. */
  property: HtmlElement | null;
  /** What the class or id of the nearest telling ancestor says that the line is. */
  hint: 'ingredients' | 'steps' | null;
  /** The depth of the deepest element that contains both this line and the previous one. */
  sharedDepth: number;
};

type Context = Omit<HtmlLine, 'text' | 'sharedDepth'> & { isSkipped: boolean };

const BLOCK_TAG =
  /^(?:p|div|li|[uod]l|d[dt]|h[1-6r]|br|tr|table|section|article|header|footer|main|blockquote|pre|summary|figure)$/;
const SPACED_TAG = /^(?:td|th|label)$/;
const SKIPPED_TAG = /^(?:noscript|template|svg|nav|select|textarea|iframe|title|figcaption|video)$/;
const MICRODATA_PROPERTIES = /\b(?:recipeIngredient|ingredients|recipeInstructions|recipeYield)\b/i;
const RAW_TEXT = /<!--[^]*?(?:-->|$)|<(script|style)(?=[\s>])[^]*?(?:<\/\1\s*>|$)/gi;
const INGREDIENTS_HEADING = />\s{0,200}ingredients/i;
const MARKUP = /<\/?[a-z]|&#?\w+;/i;

const ROOT_CONTEXT: Context = {
  headingLevel: null,
  isBold: false,
  isLink: false,
  listItem: null,
  property: null,
  hint: null,
  isSkipped: false,
};

function readHint({ tagName, attributes }: HtmlElement): HtmlLine['hint'] {
  // A blog lists its tags, such as "ingredient-flour", in the classes of these elements.
  if (tagName === 'body' || tagName === 'article') return null;
  const names = `${attributes.class} ${attributes.id}`;
  if (/ingredient/i.test(names)) return 'ingredients';
  return /instruction|directions|method|preparation|(?:\b|_)steps?(?:\b|_)/i.test(names) ? 'steps' : null;
}

function createContext(parent: Context, element: HtmlElement): Context {
  const { tagName, attributes } = element;
  return {
    headingLevel: /^h[1-6]$/.test(tagName) ? Number(tagName[1]) : parent.headingLevel,
    isBold: parent.isBold || tagName === 'b' || tagName === 'strong',
    isLink: parent.isLink || tagName === 'a' || tagName === 'button',
    listItem: tagName === 'li' ? element : parent.listItem,
    property: MICRODATA_PROPERTIES.test(attributes.itemprop ?? '') ? element : parent.property,
    hint: readHint(element) ?? parent.hint,
    isSkipped: parent.isSkipped || SKIPPED_TAG.test(tagName),
  };
}

/**
 * The part of `html` worth tokenizing, which is the slow stage: no scripts, styles or comments, and at most
 * `MAX_MARKUP_LENGTH` characters around the first ingredients heading.
 */
function selectMarkup(html: string): string {
  const markup = html.replace(RAW_TEXT, '');
  if (markup.length <= MAX_MARKUP_LENGTH) return markup;
  const startIndex = Math.max(0, markup.search(INGREDIENTS_HEADING) - MAX_MARKUP_LENGTH / 4);
  return markup.slice(startIndex, startIndex + MAX_MARKUP_LENGTH);
}

/** Flattens `html` into lines of visible text. Returns `null` if its elements nest deeper than `MAX_HTML_DEPTH`. */
export function readHtmlLines(html: string): HtmlLine[] | null {
  const lines: HtmlLine[] = [];
  const contexts: Context[] = [];
  let currentLine: HtmlLine | null = null;
  let sharedDepth = 0;
  let isTooDeep = false;

  function appendText(text: string): void {
    const context = contexts.at(-1) ?? ROOT_CONTEXT;
    if (context.isSkipped) return;
    const isBlank = text.trim() === '';
    if (currentLine) {
      currentLine.text += text;
      if (isBlank) return;
      currentLine.isBold &&= context.isBold || text.trim() === ':';
      currentLine.isLink &&= context.isLink;
      currentLine.property ??= context.property;
    } else if (!isBlank) {
      currentLine = { ...context, text, sharedDepth };
      lines.push(currentLine);
    }
    if (!isBlank) sharedDepth = contexts.length;
  }

  const parser = new Parser({
    onopentag(tagName, attributes) {
      const element = { tagName, attributes };
      const context = createContext(contexts.at(-1) ?? ROOT_CONTEXT, element);
      const isProperty = context.property === element;
      if (BLOCK_TAG.test(tagName) || (isProperty && currentLine?.property)) currentLine = null;
      contexts.push(context);
      if (SPACED_TAG.test(tagName)) appendText(' ');
      if (isProperty && tagName === 'meta') appendText(attributes.content ?? '');
      isTooDeep ||= contexts.length > MAX_HTML_DEPTH;
      if (isTooDeep) parser.pause();
    },
    ontext: appendText,
    onclosetag(tagName) {
      contexts.pop();
      sharedDepth = Math.min(sharedDepth, contexts.length);
      if (BLOCK_TAG.test(tagName)) currentLine = null;
    },
  });
  parser.end(selectMarkup(html));

  if (isTooDeep) return null;
  for (const line of lines) line.text = normalizeSpacing(line.text);
  return lines.filter((line) => line.text !== '');
}

function decodeMarkup(text: string): string {
  if (!MARKUP.test(text)) return text;
  const lines = readHtmlLines(text.replaceAll('\n', '<br>')) ?? [];
  return lines.map((line) => line.text).join('\n');
}

/** The lines of a JSON-LD string. Sites put markup in these strings, and many escape it a second time. */
export function readMarkupLines(text: string): string[] {
  return splitLines(decodeMarkup(decodeMarkup(text)));
}
