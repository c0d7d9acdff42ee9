import { DAY_MIN, HOUR_MIN } from '../time';
import { normalizeNumbers, NUMBER_SOURCE, parseMixedNumber, replaceNumberWords } from './numbers';
import { buildAlternation, buildWordPattern } from './text';
import { ACTION_VERB } from './vocabulary';

export type MinuteRange = { min: number; max: number };

/**
 * `sequential` adds to the step. `total` restates its sentence. `perPound` is a rate. `reference` is a moment within
 * another time ("after 20 minutes") or applies on a condition. `ignored` is storage, an interval or an alternative.
 */
type DurationRole = 'sequential' | 'total' | 'perPound' | 'reference' | 'ignored';

type DurationMention = MinuteRange & { role: DurationRole; index: number };

export const OVERNIGHT_MIN = 8 * HOUR_MIN;

const CONTEXT_LENGTH = 160;
// Both tables are keyed by the first letter of the unit.
const UNIT_POUNDS: Record<string, number> = { l: 1, p: 1, k: 2.2046, g: 0.0022046 };
const UNIT_MINUTES: Record<string, number> = { s: 1 / 60, m: 1, h: HOUR_MIN, d: DAY_MIN };

const UNIT = '(?:sec(?:ond)?s?|min(?:ute)?s?|h(?:ou)?rs?|h|days?)(?![a-z])';
const FILLER = '(?:(?:more|longer|additional|extra|further|full|whole|or so|or more) )?';
const TERM = `${NUMBER_SOURCE}(?:\\+|-?ish)?[ -]{0,2}${FILLER}${UNIT}`;
const COMPOUND_TERM = `${NUMBER_SOURCE} ?h(?:(?:ou)?rs?)?\\.?,? ?(?:and |& )?\\d{1,2} ?m(?:in(?:ute)?s?)?(?![a-z])`;
const TIME = `(?:${COMPOUND_TERM}|${TERM})`;
const RANGE_SEPARATOR = '(?: ?[-~] ?|[ -]{1,2}to[ -])(?:about )?';
const DURATION = new RegExp(
  `(?:(${TIME})${RANGE_SEPARATOR}|(${NUMBER_SOURCE})(?:${RANGE_SEPARATOR}| or | and ))?(${TIME})|\\bover-? ?night\\b`,
  'g'
);
/** The last number in "bake 30 minutes, uncover, then 15 more", which takes the earlier unit. */
const BARE_EXTENSION = /\b(another \d{1,2}|\d{1,2} (?:more|longer))(?=[.,]?$)(?<=\bmin.{1,100})/;
const TERM_PARTS = new RegExp(`(${NUMBER_SOURCE})(?:\\+|-?ish)?[ -]{0,2}${FILLER}([smhd])`, 'g');

const STORAGE = buildWordPattern(`
  stor(?:e|es|ed|ing|age(?!_(?:lid|bag|container))) leftovers? air-?tight good_for stays?_fresh shelf_life
  (?:will|can|should|it|they)_(?:keep|last|stay) keeps lasts be_kept keep,?_(?:well|for|refrigerated)
  (?:use|consume|eat|eaten|enjoy|enjoyed|best|serve)_within
  (?:make|made|prepared?|do)[-_]ahead (?:can|may)_be_(?:made|prepared|assembled|frozen|refrigerated)
`);
const ACTIVE_WAIT = buildWordPattern('marinate marinade brine soak rise proof ferment thaw defrost cure steep');

// Each pattern below is tested on the text just before or after a time, or on the gap since the previous time.
const PER_POUND = /^\)?,? ?(?:(?:per|a|for (?:each|every)|each) |\/ ?)(\d{1,3})? ?(lb|pound|kg|kilo|g\b|gram)/;
const PER_SIDE = /^,? ?(?:(?:or so|more|longer) )?(?:(?:per|a|(?:on |for )?(?:each|either)) |\/ ?)side|^ on both sides/;
const PER_SIDE_BEFORE = /\b(?:each side|per side)(?: of the \w+)?,? (?:for |is )?(?:about |around |approximately )?$/;
const INTERVAL_BEFORE = /\b(?:every|each|intervals of|increments of|bursts of) (?:about )?$/;
const INTERVAL_AFTER = /^[ -](?:intervals?|increments?|bursts?|spurts?|at a time|old|in between|between)\b/;
const LIMIT_BEFORE = /\b(?:avoid|not|don['’]t|never)\b[^,]*\b(?:more|longer) than $/;
const DIFFERENCE_AFTER = /^ (?:less|fewer|short|shy|under)\b/;
const ADVANCE_AFTER = /^ (?:ahead|in advance|before(?:hand)?\b|prior)/;
const REFERENCE_BEFORE = new RegExp(
  `\\b${buildAlternation(`
    after last final first at at_the around_the within with when once(?:_the)? those these the check(?:ing)?
  `)} (?:about |around |the )?$`
);
const REFERENCE_AFTER =
  /^ (?:mark|in(?=[,.]|$)|into the (?:bak|cook|roast)|left|remain|(?:are|is) up|before .{0,30}\b(?:end|done|ready|finish))/;
const CONDITION =
  /^[(*]?(?:if|alternatively|or|otherwise|note|tip|another option|to re-?(?:heat|crisp|warm)|for (?:an? )?(?:\w+ier|thicker|thinner|softer|firmer|mini|small(?:er)?|larger?))\b/i;
const ALTERNATIVE_GAP =
  /(?:\b(?:or|ideally|preferably|better|best|up to|(?:no|not) (?:more|longer) than|max(?:imum)?|as long as)\b|\()/;
const DONENESS_AFTER = /^ for (?:very )?(?:medium|well|rare)/;
const LATER_STAGE = /\b(?:until|then|followed)\b/;
const SEQUENCE_GAP = /\b(?:then|another|more|additional|further|before|again|followed)\b|[;)]/;
/** A new command, unless an "or" introduces it: "3 minutes, add wine or stock and simmer 10 minutes". */
const NEW_ACTION_GAP = new RegExp(`^(?![\\W]*(?:or|if)\\b(?! until)).*(?:,| and) ${ACTION_VERB}\\b`);

/** Lowercases `text` and spells its times with digits. */
function normalizeTimes(text: string): string {
  return normalizeNumbers(replaceNumberWords(text.toLowerCase()))
    .replace(/\b(?:an|1) hour and (?:a )?half/g, '90 minutes')
    .replace(/\b3[ -]quarters of an hour/g, '45 minutes')
    .replace(/\b(?:a |1 )?quarter (?:of an )?hour/g, '15 minutes')
    .replace(/\b(?:a |1 )?half(?: an |[ -])hour/g, '30 minutes')
    .replace(/\bhalf a minute/g, '30 seconds')
    .replace(/(\d) (?:of )?an hour/g, '$1 hour')
    .replace(/\b(?:a )?couple (?:of )?(?=(?:more )?(?:min|hour|day))/g, '2 ')
    .replace(/\b(?:an?|another)(?: (?:further|additional|extra|full|good))? (?=(?:minute|min|hour|day)\b)/g, '1 ')
    .replace(/(\d h(?:(?:ou)?rs?)?) (\d\d?) ?- ?(\d\d? ?min)/g, '$1 $2 min-$1 $3')
    .replace(/\b(\d\d?) min(?:ute)?s? (?:and )?30 sec(?:ond)?s?/g, '$1.5 minutes')
    .replace(/\b1 (minute|min|hour|day) or 2\b/g, '1-2 $1')
    .replace(/(\d h(?:(?:ou)?rs?)? (?:15|20|30|40|45))(?=$|[.,](?!\d))/g, '$1 minutes')
    .replace(BARE_EXTENSION, '$1 minutes');
}

function parseMinutes(time: string): number {
  const terms = [...time.matchAll(TERM_PARTS)];
  return terms.reduce(
    (total, [, amount = '', unit = '']) => total + parseMixedNumber(amount) * (UNIT_MINUTES[unit] ?? 0),
    0
  );
}

function parseRange([, lowerTime, lowerAmount, time]: RegExpMatchArray): MinuteRange {
  if (time === undefined) return { min: OVERNIGHT_MIN, max: OVERNIGHT_MIN };
  const max = parseMinutes(time);
  const unit = [...time.matchAll(TERM_PARTS)][0]?.[2];
  const min = parseMinutes(lowerTime ?? (lowerAmount ? `${lowerAmount} ${unit}` : time));
  return { min: Math.min(min, max), max };
}

/** Whether `sentence` applies only in some case, as in "If it is pale, bake 5 more minutes". */
export function isConditional(sentence: string): boolean {
  return CONDITION.test(sentence);
}

export function isStorageAdvice(sentence: string): boolean {
  return STORAGE.test(sentence);
}

/** Whether a time says how long food keeps, or how early it may be made. */
function isStorageTime(before: string, after: string, maxMin: number): boolean {
  const isLimit = /\b(?:up ?to|as long as|within) $|\bcan be (?:kept|stored)\b[^,]*$/.test(before);
  const isDays = maxMin >= DAY_MIN;
  if (isDays && /\b(?:refrigerate|freeze|discard) after $/.test(before)) return true;
  if (isDays && (isLimit || ADVANCE_AFTER.test(after))) return !ACTIVE_WAIT.test(before) || maxMin > 2 * DAY_MIN;
  const isPermission = isLimit || /\bcan\b/.test(before);
  if (isPermission && /^ (?:ahead|in advance)/.test(after)) return true;
  return STORAGE.test(before) && (isDays || isLimit) && !before.endsWith('at least ');
}

/** Whether a later time in a sentence replaces the previous one ("or 3 hours on high") rather than following it. */
function isAlternativeTime(gap: string, after: string): boolean {
  const parenthesisIndex = gap.lastIndexOf('(');
  const isInParentheses = parenthesisIndex > gap.lastIndexOf(')');
  const isAside = isInParentheses && (!LATER_STAGE.test(gap) || /^\((?:i|we|mine)\b/.test(gap.slice(parenthesisIndex)));
  if (isAside || /\btake (?:up to|as long as) $/.test(gap)) return true;
  if (SEQUENCE_GAP.test(gap) || NEW_ACTION_GAP.test(gap) || /^ (?:more|longer)/.test(after)) return false;
  return ALTERNATIVE_GAP.test(gap) || /^\W*(?:and |about |to )?$/.test(gap) || DONENESS_AFTER.test(after);
}

/** `gap` is the text since the previous time in the sentence, or `null` for its first time. */
function getRole(before: string, after: string, gap: string | null, maxMin: number): DurationRole {
  if (PER_POUND.test(after)) return 'perPound';
  if (INTERVAL_BEFORE.test(before) || INTERVAL_AFTER.test(after)) return 'ignored';
  if (isStorageTime(before, after, maxMin)) return 'ignored';
  if (DIFFERENCE_AFTER.test(after) || (gap === null && LIMIT_BEFORE.test(before))) return 'ignored';
  if (/^,? (?:in )?(?:total|all\b|altogether)/.test(after) || /\btotal\b[a-z ]{0,24}$/.test(before)) return 'total';
  if (REFERENCE_BEFORE.test(before) || REFERENCE_AFTER.test(after)) return 'reference';
  if (gap === null) return isConditional(before) ? 'reference' : 'sequential';
  return isAlternativeTime(gap, after) ? 'ignored' : 'sequential';
}

/** Converts a rate to minutes per pound and doubles a time per side. */
function getMultiplier(before: string, after: string): number {
  const [, weight = '1', unit] = PER_POUND.exec(after) ?? [];
  if (unit) return 1 / (Number(weight) * (UNIT_POUNDS[unit.charAt(0)] ?? 1) || 1);
  return PER_SIDE.test(after) || PER_SIDE_BEFORE.test(before) ? 2 : 1;
}

/** Every time in one `sentence`. `index` is approximate, since number words are replaced before matching. */
export function findDurations(sentence: string): DurationMention[] {
  if (!/sec|min|h(?:ou)?r|\d ?h\b|day|night/i.test(sentence)) return [];
  const text = normalizeTimes(sentence);
  const mentions: DurationMention[] = [];
  let previousEnd: number | null = null;
  for (const match of text.matchAll(DURATION)) {
    const end = match.index + match[0].length;
    const before = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    const after = text.slice(end, end + CONTEXT_LENGTH).replace(/^\./, '');
    const { min, max } = parseRange(match);
    const role = getRole(before, after, previousEnd === null ? null : before.slice(previousEnd - match.index), max);
    const multiplier = getMultiplier(before, after);
    const repeatsTimer = /\btimer\b/.test(before) && mentions.at(-1)?.max === max && !/^ more/.test(after);
    if (max > 0 && !repeatsTimer)
      mentions.push({ min: min * multiplier, max: max * multiplier, role, index: match.index });
    if (role === 'sequential' || (previousEnd !== null && role === 'ignored')) previousEnd = end;
  }
  return mentions;
}

export function addRanges(ranges: MinuteRange[]): MinuteRange | null {
  if (ranges.length === 0) return null;
  return ranges.reduce((total, { min, max }) => ({ min: total.min + min, max: total.max + max }), { min: 0, max: 0 });
}

/** The time that the `mentions` of one sentence take. */
export function sumDurations(mentions: DurationMention[]): MinuteRange | null {
  const total = mentions.find((mention) => mention.role === 'total');
  return addRanges(total ? [total] : mentions.filter((mention) => mention.role === 'sequential'));
}
