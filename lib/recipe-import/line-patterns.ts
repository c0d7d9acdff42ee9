import { buildAlternation, countWords, removeBullet } from './text';
import { ACTION_VERB, LEAD_WORD } from './vocabulary';

export type SectionKind = 'ingredients' | 'steps' | 'other';

const MAX_HEADING_LENGTH = 70;
const MAX_SUBHEADING_WORD_COUNT = 6;
/** One ingredient can hold two amounts, as in "1 ham, 8 lb". */
const MIN_RUN_LENGTH = 3;

const INGREDIENTS_LABEL = buildAlternation(`
  (?:the_|recipe_|main_)?ingredients?(?:_list|_needed|_you_need|_in_.+)? (?:what_)?you(?:['’]ll|_will)?_need shopping_list
`);
const STEPS_LABEL = buildAlternation(`
  (?:the_|recipe_|cooking_|baking_|preparation_)?(?:instructions?|directions?|method|steps|procedure|preparation)
  step[-_]by[-_]step(?:_\\w+)? what_(?:to|you)_do how_to(?:_(?:make|cook|prepare|do)(?:_it|_them|_this)?)?
  (?:steps_to_)?make_it
  let['’]s_(?:get_)?cook(?:ing)?
`);
const OTHER_LABEL = buildAlternation(`
  (?:recipe_|cook['’]?s['’]?_|chef['’]?s['’]?_|top_)?(?:notes?|tips?|variations?) equipment storage video
  nutrition(?:al)?(?:_\\w+)?(?::?_\\(?per_\\w+\\)?)? (?:\\d+_)?(?:comments?|reviews?) leave_a_\\w+ related_\\w+ more_recipes you_(?:may|might)_.+
  share(?:_this.*)? tags source did_you_make_.+ rate_this.* about_the_author
`);
const SECTION_HEADINGS = [
  ['ingredients', new RegExp(`^${INGREDIENTS_LABEL}(?: for .+| ?\\(.*\\)| ?1x.*| \\d{1,2}(?: \\w+)?)?$`, 'i')],
  ['steps', new RegExp(`^${STEPS_LABEL}(?: for .+| ?\\(.*\\))?$|^how to (?:make|cook) [^.]+$`, 'i')],
  ['other', new RegExp(`^${OTHER_LABEL}$`, 'i')],
] as const;

const STEP_NUMBER =
  /^(?:step ?#?\d{1,2}\b ?[.:)–—-]?|\(?\d{1,2} ?(?:[.:](?!\d)|[)\u20e3]|[–—-] (?!\d)|$)|[a-h][.)](?= )) ?/i;
const UNPUNCTUATED_STEP_NUMBER = new RegExp(
  `^\\d{1,2}(?: (?=(?:pre-?heat|meanwhile,?|${ACTION_VERB} (?:the|an?)|in a) )|(?=(?!pound)${ACTION_VERB} ))`,
  'i'
);
const LEADING_VERB = new RegExp(`^(?:${LEAD_WORD},? ){0,3}${ACTION_VERB}(?![a-zé'’-])`, 'i');
const LEADING_PHRASE = /^(?:in|into|on|using|with|once|when|while|after|before|if|meanwhile|you) \S+ \S+ \S/i;
const OVEN_SETTING = /\boven\b.{0,20}\d{3}|(?:\bat |@ ?)\d{3}(?!\d| ?(?:g|ml|cal))/i;
const LEADING_AMOUNT = /^(?:[\d¼-¾⅓-⅞]|(?:an?|one|two|three|four|half|some|few|pinch|dash|handful|juice|zest) )/i;
const QUANTITY = '[\\d¼-¾⅓-⅞][\\d¼-¾⅓-⅞/⁄.–\\- ]{0,8}';
const MEASURE = buildAlternation(`
  cups? tablespoons? teaspoons? tb?sps? tbs k?g grams? ml oz ounces? lbs? pounds? whole large medium small cloves? cans?
`);
const MEASURED_AMOUNT = new RegExp(`^${QUANTITY}${MEASURE}\\b`, 'i');
/** An amount without a food, and the note after it: "2 slices, toasted". */
const DETACHED_AMOUNT = new RegExp(
  `^(${QUANTITY}(?:(?!clove)${MEASURE}|each|(?:item|piece|slice|pinch)(?:e?s|\\(e?s\\))?)?)(, [a-z].*| \\([^()]*\\))?$`,
  'i'
);
const INGREDIENT_BOUNDARY = new RegExp(
  `, (?=${QUANTITY})|(?<=[a-z]{3})(?<!plus|about) (?=${QUANTITY}${MEASURE}\\b)`,
  'i'
);
/** Ingredients whose first word is also a verb. */
const VERB_LIKE_FOOD =
  /^(?:brown (?:sugar|rice)|cream (?:cheese|of)|dry \w+$|cool whip|split peas|top (?:round|sirloin)|\w+$)/i;
const METADATA = new RegExp(
  `^(?:${buildAlternation(`
    (?:prep(?:aration)?|cook(?:ing)?|total|active|bake|baking|rest(?:ing)?)_time (?:prep|total|ready_in)(?=:?_\\d)
    cook(?=:) serves servings? yields? makes(?=:?_(?:about_)?\\d) feeds calories \\d+_(?:calories|servings)$ (?:course|cuisine|author|by|from)(?=:)
    (?:print|pin|save|jump_to)_recipe cook_mode prevent_your_screen advertisement us_customary (?:metric|scale)(?=$|_\\d) 1x \\dx$ sent_from_my
    (?:sent|to|cc|date|subject)(?=:) skip_to_(?:main_)?(?:content|recipe) home(?=_[»>›/|])
  `)}\\b|https?://\\S+$|#[a-z]\\w+ #|[★☆]{3})`,
  'i'
);
const YIELD = /\b(?:serves|servings?|yields?|feeds|makes)\b:? ?(?:about )?\d.{0,30}|\b\d{1,2} (?:servings|people)\b/i;

/** The kind of section that `line` opens, or `null` if it is not a section heading. */
export function getSectionKind(line: string): SectionKind | null {
  if (line.length > MAX_HEADING_LENGTH) return null;
  const label = line.replace(/^[^a-z\d]+|[^a-z\d)]+$/gi, '');
  return SECTION_HEADINGS.find(([, pattern]) => pattern.test(label))?.[0] ?? null;
}

export function hasStepNumber(line: string): boolean {
  return STEP_NUMBER.test(line) || UNPUNCTUATED_STEP_NUMBER.test(line);
}

export function removeListMarker(line: string): string {
  return removeBullet(line).replace(STEP_NUMBER, '').replace(UNPUNCTUATED_STEP_NUMBER, '');
}

export function startsWithVerb(text: string): boolean {
  return LEADING_VERB.test(text);
}

export function startsWithAmount(line: string): boolean {
  return LEADING_AMOUNT.test(line) && !STEP_NUMBER.test(line);
}

/** Stricter than `startsWithAmount`: the number has a kitchen unit. */
export function isMeasuredLine(line: string): boolean {
  return MEASURED_AMOUNT.test(line);
}

/** Rejoins ingredients whose amount is on a line of its own, either all before their names or all after them. */
export function joinDetachedAmounts(lines: string[]): string[] {
  const amounts = lines.map((line) => DETACHED_AMOUNT.exec(line));
  const [firstLine = ''] = lines;
  const isNameFirst = Boolean(amounts[1]) && !startsWithAmount(firstLine) && !isSubheading(firstLine);
  return lines.flatMap((line, index) => {
    if (amounts[index]) return [];
    const [, amount, note = ''] = amounts[isNameFirst ? index + 1 : index - 1] ?? [];
    return amount ? `${amount} ${line}${note}` : line;
  });
}

/** Splits a list that has lost its line breaks: "2 cups flour, 1 tsp salt, 3 eggs". */
export function splitIngredientRun(lines: string[]): string[] {
  const parts = lines.length === 1 ? lines.flatMap((line) => line.split(INGREDIENT_BOUNDARY)) : [];
  return parts.length >= MIN_RUN_LENGTH ? parts : lines;
}

export function endsSentence(line: string): boolean {
  return /[.!?][)"”]?$/.test(line);
}

/** Whether `line` reads as an instruction rather than as an ingredient or a title. */
export function isInstructionLike(line: string): boolean {
  if (OVEN_SETTING.test(line)) return true;
  if (startsWithVerb(line)) return !VERB_LIKE_FOOD.test(line);
  if (startsWithAmount(line)) return /^\d{3}\b.* (?:min|hour|hr)/i.test(line);
  return LEADING_PHRASE.test(line) || countWords(line) > 12;
}

/** Whether `line` names a group of steps, such as "For the filling" or "Crust:". */
export function isSubheading(line: string): boolean {
  const isLabel = line.endsWith(':') || /^(?:for the|to make) [^,.:]+$/i.test(line);
  return isLabel && countWords(line) <= MAX_SUBHEADING_WORD_COUNT && !/\d/.test(line);
}

/** Whether `line` is a fact about the recipe or a control of its page, such as "Prep time: 10 min". */
export function isMetadata(line: string): boolean {
  return METADATA.test(line) && line.length < 120;
}

/** Whether `line` is a remark beside the method, such as "Tip: use cold butter". */
export function isNote(line: string): boolean {
  return /^\W{0,2}(?:(?:cook['’]s |chef['’]s |pro |top )?(?:notes?|tips?|hint)|per serving|nutrition) ?[:|–—-]/i.test(
    line
  );
}

export function findYieldText(lines: string[]): string | null {
  // Recipe cards often put the label and its value on separate lines.
  return YIELD.exec(lines.join(' '))?.[0] ?? null;
}
