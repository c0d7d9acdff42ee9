import { findDurations } from './duration';
import {
  endsSentence,
  findYieldText,
  getSectionKind,
  hasStepNumber,
  isInstructionLike,
  isMeasuredLine,
  isMetadata,
  isSubheading,
  joinDetachedAmounts,
  removeListMarker,
  startsWithAmount,
  startsWithVerb,
  type SectionKind,
} from './line-patterns';
import type { RecipeSource } from './recipe';
import { countWords, removeBullet, splitLines } from './text';

type Line = {
  /** Without its bullet or number. */
  text: string;
  /** The whole line if it is only a number, which can be a step number or the amount of the next line. */
  bareNumber?: string;
  isNumbered: boolean;
  isListed: boolean;
  /** Set if the line is a section heading. */
  opens: SectionKind | null;
};

const MAX_TITLE_WORD_COUNT = 12;
const MAX_UNMEASURED_WORD_COUNT = 5;
/** The quote marks of an email, and the time and sender that a chat app copies with each message. */
const MESSAGE_PREFIX =
  /^(?:> ?)+|^(?:\[[\d/., -]{0,14}\d:\d\d[^\]]{0,16}\]|[\d/.]{6,10}, [\d:]{4,5}(?: [ap]m)? -) [^:]{1,30}: /i;
const TITLE_PADDING = /^(?:ok(?:ay)?,? )?here(?:['’]s| is) (?:the |my )?|:$|[ (]{1,2}(?:makes|serves) \d.*/gi;
/** A word that a scanned page breaks across two lines. */
const WORD_BREAK = /(?<=[a-z]{2})-\r?\n(?=[a-z]{2})/g;
const SIGN_OFF = /^(?:love|hugs|xoxo|thanks|cheers|best wishes)\b[,!]?(?: \S+){0,2}$/i;
const INLINE_HEADING = /^([^:]{3,30}): (.+)$/;
const INLINE_STEP_NUMBER = /(?<=[.!]) (?=(?:step )?\d{1,2}[.):] [a-z])/i;
/** A line that ends like this was wrapped in the middle of a sentence. */
const OPEN_ENDING = /(?:,|\b(?:and|or|the|an?|to|for|at|of|with|into|until|about|then))$/i;
/** "Roast potatoes" is a title, although it starts with a verb. */
const VERB_LIKE_TITLE =
  /^(?:roast|brown|cream|pound|dump|drop|stir|mash|steam|toast)\b(?! (?:the|an?|in|for|at|until)\b)/i;

function removeMarkdown(line: string): string {
  return line.replace(/^#{1,6} ?(?![^#]*#)|\*\*|__/g, '').replace(/^([*_])(\S[^*_]*)\1$/, '$2');
}

/** Splits "Ingredients: 2 eggs, 1 cup milk" and "1. Mix. 2. Bake." into the lines that they stand for. */
function expandLine(line: string): string[] {
  const [, label = '', content = ''] = INLINE_HEADING.exec(line) ?? [];
  const kind = isMetadata(line) || /^\d+ ?(?:min|h)/i.test(content) ? null : getSectionKind(label);
  if (kind === 'ingredients') return [label, ...content.split(/[,;] /)];
  if (kind === 'steps') return [label, ...content.split(INLINE_STEP_NUMBER)];
  if (kind === 'other') return [];
  return hasStepNumber(line) ? line.split(INLINE_STEP_NUMBER) : [line];
}

function readLine(line: string): Line {
  const text = removeListMarker(line);
  const bareNumber = /^\d+$/.exec(removeBullet(line))?.[0];
  return {
    text,
    bareNumber,
    isNumbered: hasStepNumber(removeBullet(line)),
    isListed: text !== line,
    opens: getSectionKind(text),
  };
}

function isIngredientLine(line: Line): boolean {
  return startsWithAmount(line.text) && !isInstructionLike(line.text);
}

function isTitle(line: Line, nextLine: Line | undefined): boolean {
  const { text, opens, isNumbered, isListed } = line;
  if (!nextLine || isNumbered || countWords(text) > MAX_TITLE_WORD_COUNT || isMetadata(text)) return false;
  if (opens) return /^how to \w+ (?!it|them|this)/i.test(text);
  if (findDurations(text.replace(/overnight/i, '')).some(({ index }) => index > 0)) return false;
  if (nextLine.opens === 'ingredients' || isMetadata(nextLine.text)) return true;
  if (isListed || isIngredientLine(line) || /[.,:]$|\d{3}|^(?:hi|hey|hello|dear)\b/i.test(text)) return false;
  return !isInstructionLike(text) || VERB_LIKE_TITLE.test(text) || isIngredientLine(nextLine);
}

/** The title is the first line, or follows the sentences of a greeting. */
function findTitleIndex(lines: Line[]): number {
  const recipeIndex = lines.findIndex((line) => line.opens || isIngredientLine(line) || startsWithVerb(line.text));
  return lines.slice(0, recipeIndex + 1).findIndex((line, index) => {
    const nextLine = lines[index + 1];
    return isTitle(line, nextLine) && (index === 0 || index < recipeIndex || nextLine?.opens === 'ingredients');
  });
}

/** Whether `line` is the rest of the step that `previousLine` belongs to. */
function continuesStep(line: Line, previousLine: Line, isInNumberedStep: boolean): boolean {
  if (line.isListed) return false;
  if (isInNumberedStep || OPEN_ENDING.test(previousLine.text)) return true;
  return (
    !endsSentence(previousLine.text) && !startsWithVerb(line.text) && !/^(?:once|when|meanwhile)\b/i.test(line.text)
  );
}

function joinStepLines(lines: Line[]): string[] {
  const steps: string[] = [];
  let previousLine: Line | null = null;
  let isInNumberedStep = false;
  for (const line of lines) {
    const isGroupName = !line.isListed && countWords(line.text) <= 2 && !/[\d.!]/.test(line.text);
    const followsStep = previousLine === null || endsSentence(previousLine.text);
    if (isSubheading(line.text) || (isGroupName && followsStep && !startsWithVerb(line.text))) {
      previousLine = null;
      continue;
    }
    const isContinuation: boolean = previousLine !== null && continuesStep(line, previousLine, isInNumberedStep);
    steps.push(isContinuation ? `${steps.pop()} ${line.text}` : line.text);
    if (!isContinuation) isInNumberedStep = line.isNumbered;
    previousLine = line;
  }
  return steps.map((step) => step.trim());
}

/** The section of `line` in a text that has no method heading, given the `section` of the line before it. */
function inferSection(line: Line, section: SectionKind, neighbors: { previous?: Line; next?: Line }): SectionKind {
  const { previous, next } = neighbors;
  if (section === 'steps') {
    const followsSubheading = previous !== undefined && isSubheading(previous.text);
    return followsSubheading && isIngredientLine(line) ? 'ingredients' : 'steps';
  }
  if (startsWithAmount(line.text)) return isInstructionLike(line.text) ? 'steps' : section;
  // A wordy ingredient can read like an instruction, but it is not a sentence and more ingredients follow it.
  if (!endsSentence(line.text) && next && isMeasuredLine(next.text)) return section;
  const isSentence = endsSentence(line.text) && countWords(line.text) > MAX_UNMEASURED_WORD_COUNT;
  return isSentence || isInstructionLike(line.text) || line.text === '' ? 'steps' : section;
}

/** The section of a line above the first heading, which is an introduction unless it has the shape of a list item. */
function inferFirstSection(line: Line, headings: Set<SectionKind | null>): SectionKind | null {
  if (!headings.has('steps') && startsWithVerb(line.text) && isInstructionLike(line.text)) return 'steps';
  if (headings.has('ingredients')) return null;
  if (!headings.has('steps') && (isInstructionLike(line.text) || line.text === '')) return 'steps';
  const isShortItem = countWords(line.text) <= MAX_UNMEASURED_WORD_COUNT && !/[.!?,]$/.test(line.text);
  return isIngredientLine(line) || line.isListed || isShortItem ? 'ingredients' : null;
}

function sortLines(lines: Line[]): Record<SectionKind, Line[]> {
  const headings = new Set(lines.map((line) => line.opens));
  const sections: Record<SectionKind, Line[]> = { ingredients: [], steps: [], other: [] };
  let section: SectionKind | null = null;
  for (const [index, line] of lines.entries()) {
    if (line.opens) section = line.opens;
    else if (section === null) section = inferFirstSection(line, headings);
    else if (section !== 'other' && !headings.has('steps'))
      section = inferSection(line, section, { previous: lines[index - 1], next: lines[index + 1] });
    if (!line.opens) sections[section ?? 'other'].push(line);
  }
  return sections;
}

function hasAction(step: string): boolean {
  return step.split(/[.,;:] | and | then /i).some(startsWithVerb) || findDurations(step).length > 0;
}

/** Sorts the lines of pasted `text` into a title, ingredients and steps, by heading where it has one, else by shape. */
export function readPastedText(text: string): RecipeSource {
  const lineTexts = splitLines(text.replace(WORD_BREAK, ''))
    .map((line) => removeMarkdown(line.replace(MESSAGE_PREFIX, '')))
    .filter((line) => !SIGN_OFF.test(line))
    .flatMap(expandLine);
  const lines = lineTexts.filter((line) => /[a-z\d¼-¾]/i.test(line)).map(readLine);
  const titleIndex = findTitleIndex(lines);
  const sections = sortLines(lines.slice(titleIndex + 1).filter((line) => !isMetadata(line.text)));
  const steps = joinStepLines(sections.steps);
  return {
    title: lines[titleIndex]?.text.replace(TITLE_PADDING, '') ?? null,
    yieldText: findYieldText(lineTexts),
    ingredients: joinDetachedAmounts(sections.ingredients.map((line) => line.bareNumber ?? line.text)).filter((line) =>
      /[a-z]/i.test(line)
    ),
    steps: steps.some(hasAction) ? steps : [],
  };
}
