import type { HtmlElement, HtmlLine } from './html-lines';
import {
  endsSentence,
  findYieldText,
  getSectionKind,
  hasStepNumber,
  isInstructionLike,
  isMeasuredLine,
  isMetadata,
  isNote,
  joinDetachedAmounts,
  removeListMarker,
  startsWithAmount,
} from './line-patterns';
import type { RecipeSource } from './recipe';
import { countWords, removeBullet } from './text';

type ListKind = 'ingredients' | 'steps';

/** A page can name a section more than once, as in a table of contents or in the article above its recipe card. */
const MAX_HEADING_COUNT = 8;
const CARD_WEIGHT = 3;
/** A short link can be the tab of a section. A longer one leads to another article. */
const MAX_TAB_WORD_COUNT = 3;

function isLabel(line: HtmlLine): boolean {
  const isEmphasized = line.headingLevel !== null || line.isBold;
  if (!isEmphasized || removeBullet(line.text) !== line.text) return false;
  return countWords(line.text) <= 8 && !endsSentence(line.text) && !isIngredientText(line.text);
}

function isContent(line: HtmlLine): boolean {
  return !isLabel(line) && !isMetadata(line.text) && getSectionKind(line.text) === null;
}

/** Joins consecutive lines that belong to the same element. */
function joinLines(lines: HtmlLine[], getElement: (line: HtmlLine) => HtmlElement | null): string[] {
  const texts: string[] = [];
  let previousElement: HtmlElement | null = null;
  for (const line of lines) {
    const element = getElement(line);
    texts.push(element && element === previousElement ? `${texts.pop()} ${line.text}` : line.text);
    previousElement = element;
  }
  return texts;
}

function selectProperty(lines: HtmlLine[], pattern: RegExp): HtmlLine[] {
  return lines.filter((line) => pattern.test(line.property?.attributes.itemprop ?? ''));
}

function readMicrodataIngredients(lines: HtmlLine[]): string[] {
  const ingredientLines = selectProperty(lines, /ingredient/i).filter(isContent);
  const hasOneContainer = ingredientLines[0]?.property === ingredientLines.at(-1)?.property;
  return joinLines(ingredientLines, (line) => (hasOneContainer ? line.listItem : line.property));
}

function isStepText(text: string): boolean {
  return isInstructionLike(removeListMarker(text));
}

function isIngredientText(text: string): boolean {
  return startsWithAmount(removeBullet(text)) && !isMetadata(text);
}

/** Whether a heading as prominent as the section's own names a group within the section. */
function isGroupHeading(heading: HtmlLine, nextLine: HtmlLine | undefined, kind: ListKind): boolean {
  if (getSectionKind(heading.text) === kind) return /\bfor\b/i.test(heading.text);
  if (kind === 'ingredients') return isIngredientText(nextLine?.text ?? '');
  return (
    hasStepNumber(heading.text) || /^step 1$/i.test(nextLine?.text ?? '') || /^(?:for|to|make) |:$/i.test(heading.text)
  );
}

/** The lines from `startIndex` to the next section heading or the end of the element that holds the section. */
function readSection(lines: HtmlLine[], startIndex: number, kind: ListKind): HtmlLine[] {
  const headingLevel = lines[startIndex - 1]?.headingLevel ?? 0;
  const followingLines = lines.slice(startIndex);
  const section: HtmlLine[] = [];
  let containerDepth = Infinity;
  let hasItem = false;
  for (const [index, line] of followingLines.entries()) {
    // Until the first item, the section can still leave a wrapper around its heading and controls.
    if (!hasItem) containerDepth = Math.min(containerDepth, line.sharedDepth);
    if (line.sharedDepth < containerDepth) break;
    if (line.isLink && !(line.listItem && (hasItem || isIngredientText(line.text)))) continue;
    if ((getSectionKind(line.text) ?? kind) !== kind) break;
    const isPeerHeading = line.headingLevel !== null && line.headingLevel <= headingLevel;
    if (isPeerHeading && hasItem && !isGroupHeading(line, followingLines[index + 1], kind)) break;
    if (hasItem && kind === 'steps' && /^(?:serves|makes) \d/i.test(line.text)) break;
    if (!isContent(line)) continue;
    section.push(line);
    hasItem ||= line.listItem !== null || LIST_READERS[kind].isItem(line.text);
  }
  return section;
}

function selectIngredients(section: HtmlLine[]): string[] {
  const methodIndex = section.findIndex(({ text }) => isStepText(text) && endsSentence(text) && countWords(text) > 8);
  const lines = methodIndex > 0 && !section[methodIndex]?.listItem ? section.slice(0, methodIndex) : section;
  const listedLines = lines.filter((line) => line.listItem);
  if (listedLines.length * 2 > lines.length) return joinLines(listedLines, (line) => line.listItem);
  return joinDetachedAmounts(lines.map((line) => line.text));
}

/** Some recipe cards repeat the ingredients of each step below it. */
function isStepIngredient({ text, hint }: HtmlLine): boolean {
  return isMeasuredLine(text) || (hint === 'ingredients' && isIngredientText(text));
}

function selectSteps(section: HtmlLine[]): string[] {
  const proseLines = section.filter((line) => !line.isLink && !isStepIngredient(line));
  const listedLines = proseLines.filter((line) => line.listItem);
  const stepLines = listedLines.length * 2 >= proseLines.length ? listedLines : proseLines;
  return stepLines.map((line) => line.text).filter((text) => !isNote(text));
}

const LIST_READERS = {
  ingredients: { selectItems: selectIngredients, isItem: isIngredientText },
  steps: { selectItems: selectSteps, isItem: isStepText },
};

/** The items of the section in which most lines look like items of `kind`. A recipe card outranks the article. */
function selectBestList(sections: HtmlLine[][], kind: ListKind): string[] {
  const { selectItems, isItem } = LIST_READERS[kind];
  const candidates = sections.map((section) => {
    const items = selectItems(section);
    const isCard = section.some((line) => line.hint === kind && line.listItem);
    return { items, score: items.filter(isItem).length * (isCard ? CARD_WEIGHT : 1) };
  });
  return candidates.reduce((best, next) => (next.score > best.score ? next : best), { items: [], score: 0 }).items;
}

function readHeadedList(lines: HtmlLine[], kind: ListKind, headingPattern: RegExp): string[] {
  const startIndexes = lines.flatMap(({ text, isLink }, index) => {
    const isArticleLink = isLink && countWords(text) > MAX_TAB_WORD_COUNT;
    return headingPattern.test(text) && !isArticleLink && getSectionKind(text) === kind ? index + 1 : [];
  });
  const sections = startIndexes.slice(0, MAX_HEADING_COUNT).map((index) => readSection(lines, index, kind));
  return selectBestList(sections, kind);
}

function readHintedList(lines: HtmlLine[], kind: ListKind): string[] {
  return selectBestList([lines.filter((line) => line.hint === kind && !line.isLink && isContent(line))], kind);
}

function isListedIngredient(line: HtmlLine): boolean {
  return isIngredientText(line.text) || (line.listItem !== null && !line.isLink && isContent(line));
}

/** For a page without headings: the first run of lines with amounts is the ingredients, and the method follows. */
function readUnlabeledList(lines: HtmlLine[], kind: ListKind): string[] {
  const runIndex = lines.findIndex((line, index) => {
    if (line.isLink || !isMeasuredLine(removeBullet(line.text))) return false;
    return lines.slice(index, index + 6).filter(({ text, isLink }) => !isLink && isIngredientText(text)).length >= 3;
  });
  const stepsIndex = lines.findIndex(({ text }, index) => index > runIndex && isStepText(text) && endsSentence(text));
  if (runIndex < 0 || stepsIndex < 0) return [];
  if (kind === 'steps') return selectSteps(readSection(lines, stepsIndex, kind));
  const listIndex = lines.slice(0, runIndex).findLastIndex((line) => !isListedIngredient(line)) + 1;
  return selectIngredients(readSection(lines.slice(0, stepsIndex), listIndex, kind));
}

function readMicrodataList(lines: HtmlLine[], kind: ListKind): string[] {
  if (kind === 'ingredients') return readMicrodataIngredients(lines);
  const steps = selectProperty(lines, /instructions/i)
    .filter(isContent)
    .map((line) => line.text);
  return steps.some(isStepText) ? steps : [];
}

/** Tries the evidence from strongest to weakest. "How to make …" often heads an article's summary of the method. */
function readList(lines: HtmlLine[], kind: ListKind): string[] {
  const readers = [
    () => readMicrodataList(lines, kind),
    () => readHeadedList(lines, kind, /^(?!how to|step.by)/i),
    () => readHeadedList(lines, kind, /^(?:how to|step.by)/i),
    () => readHintedList(lines, kind),
    () => readUnlabeledList(lines, kind),
  ];
  for (const readItems of readers) {
    const items = readItems();
    if (items.length > 0) return items;
  }
  return [];
}

/** Reads a recipe from the visible `lines` of a page. */
export function readPageBody(lines: HtmlLine[]): RecipeSource {
  return {
    title: lines.find((line) => line.headingLevel === 1 && !line.isLink)?.text ?? null,
    yieldText: selectProperty(lines, /yield/i)[0]?.text ?? findYieldText(lines.map((line) => line.text)),
    ingredients: readList(lines, 'ingredients'),
    steps: readList(lines, 'steps'),
  };
}
