import { findDurations, isConditional, isStorageAdvice, sumDurations, type MinuteRange } from './duration';
import { startsWithVerb } from './line-patterns';
import { splitSentences } from './sentences';
import { findOvenTemperature, usesOtherEquipment, type OvenTemperature } from './temperature';
import { buildAlternation, buildWordPattern } from './text';
import { ACTION_VERB, LEAD_WORD } from './vocabulary';

/**
 * What a clause has the cook do. `cook` names heat but no appliance, `wait` is idle time on the counter, `work` is
 * hands-on, `ovenSetup` only sets the dial, and `remark` is no work of its own.
 */
export type Activity =
  'oven' | 'airFryer' | 'microwave' | 'stovetop' | 'fridge' | 'cook' | 'wait' | 'work' | 'ovenSetup' | 'remark';

export type Clause = {
  text: string;
  activity: Activity;
  /** The word that decided `activity`. */
  cue: string | null;
  duration: MinuteRange | null;
  minPerLb: number | null;
  temperature: OvenTemperature | null;
  /** The clause applies on a condition, or is only a suggestion. */
  isOptional: boolean;
};

/** Splitting compares the parts of a sentence with each other, so its cost is quadratic up to this length. */
const MAX_SPLIT_SENTENCE_LENGTH = 500;

const CLAUSE_BOUNDARY = new RegExp(
  [
    `(?<=[,;]) (?=(?:${LEAD_WORD},? ){0,2}${ACTION_VERB}\\b)`,
    `(?<![,;]|\\band) (?=(?:and|then) (?:${LEAD_WORD} )?${ACTION_VERB}\\b)`,
    // A second setting needs no verb: "20 minutes at 450, then 1 hour at 325".
    '(?<!\\band) (?=(?:and )?then (?:\\S+ ){0,4}at \\d{3})',
  ].join('|'),
  'i'
);
/** Tells the verbs "roast" and "bake" from the nouns. */
const VERB_POSITION = `(?<=^_?|[,;:–—-]_|\\b(?:${LEAD_WORD}|to|or|should|let|it|them|blind|slow|slow-)_?)`;

/** In order of precedence. */
const ACTIVITY_CUES: [Activity, RegExp][] = [
  ['airFryer', buildWordPattern('air[-_]?fr(?:y|yer)')],
  ['microwave', buildWordPattern('microwave(?![-_](?:safe|proof))')],
  [
    'oven',
    buildWordPattern(`
      ${VERB_POSITION}(?:bake|roast|broil) (?:bake|roast)(?=_(?:for|at)_) (?:continue|finish|keep)_(?:to_)?(?:bak|roast)(?:e|ing)?
      (?:in|into|to|of|under)_(?:[\\w°-]+_){0,3}(?<!dutch_)(?:oven(?![-_]?(?:safe|proof|mitt|dish|tray))|broiler)
    `),
  ],
  [
    'fridge',
    buildWordPattern('refrigerate chill marinate freeze thaw defrost (?<!the_)brine fridge refrigerator freezer'),
  ],
  [
    'stovetop',
    buildWordPattern(`
      simmer boil boiling(?=_(?:salted_)?water_for) saut[eé] (?:stir-|deep-|pan-)?fry sear steam(?!_dry) poach blanch braise
      par-?boil melt carameli[sz]e deglaze grill smoke(?=_(?:the|for)) slow[-_]cook(?:er)? crock-?pot pressure
      brown(?=_(?:the|on|all|in|them|it)) ${VERB_POSITION}(?:(?<!to_)brown(?!_(?:sugar|rice))|reduce(?=_(?:for|by)))
      (?:low|medium|high|gentle|moderate)_heat (?<!(?:the|from|off)_)heat(?!-)
    `),
  ],
  [
    'wait',
    buildWordPattern(
      '(?<!the_)rest stand(?!_mixer) sit cool(?!_(?:water|whip)) rise proof prove soak steep tent room_temperature(?=_for)'
    ),
  ],
  ['cook', buildWordPattern('cook cooking(?=_(?:for|until)) toast reheat')],
];

/** Phrases that mention an appliance or an action without asking for it now. */
const SUBORDINATE_PHRASE = new RegExp(
  [
    '^[^:]{3,40}: ',
    '\\([^()]{0,200}\\)',
    '\\b(?:while|whilst|once|when|after|as soon as)\\b[^,]{0,80},',
    `\\b${buildAlternation('while whilst before until till so_that ready_to as_(?:it|they)')}\\b[^,;]{0,80}?(?=[,;]| and | then |$)`,
    '\\b(?:from|out of|off) (?:the )?(?:oven|fridge|refrigerator|freezer|heat|grill|microwave|air fryer|slow cooker)',
  ].join('|'),
  'gi'
);
const OFF_THE_HEAT = /^.{0,300}\b(?:(?:from|off) (?:the )?(?:heat|oven)|(?:heat|oven) off)\b/i;
/** Opens advice that runs to the end of its step. */
const ADVICE = /^\W{0,3}(?:(?:make.ahead|notes?|tips?|storage)(?: \w+)?:|variations?\b|to (?:reheat|store|freeze)\b)/i;
const OVEN_SETUP =
  /^(?:[^,]{0,40}, )?(?:\w+ ){0,3}(?:pre-?heat(?:ing)?|heat|set|turn|reduce|lower|increase|raise|decrease)\b/i;
const PREHEAT = /^(?:[^,]{0,40}, )?(?:\w+ ){0,3}pre-?heat(?:ing)? (?:the |your )?(?:oven|broiler|air[ -]?fryer)/i;
const RACK_SETUP =
  /^(?:position|place|arrange|set|adjust|move|put) (?:\w+ ){0,3}racks? .{0,40}\b(?:oven|position|third|middle)\b/i;
const REMARK = /^\(|^(?:serve|enjoy|do not|don['’]t|be careful|make sure)\b|\bkeep (?:\w+ )?warm\b/i;
/** The scheduler adds its own step for this. */
const TAKE_OUT = /^(?:remove|take) (?:[a-z]+ ){0,3}(?:from|out of) (?:the )?oven\W?$/i;
const OPTION = /\b(?:you (?:can|may|could)|can be)\b/i;

/** `text` without the phrases that describe another moment, such as "while the pie bakes". */
export function removeSubordinatePhrases(text: string): string {
  return text.replace(SUBORDINATE_PHRASE, ' ');
}

function isOvenSetup(text: string): boolean {
  if (PREHEAT.test(text) || RACK_SETUP.test(text)) {
    return !/\b(?:bake|roast|cook)\b/i.test(removeSubordinatePhrases(text));
  }
  return OVEN_SETUP.test(text) && findOvenTemperature(text) !== null && findDurations(text).length === 0;
}

function getTotalMin(text: string): number {
  return sumDurations(findDurations(text))?.max ?? 0;
}

/** Splits `sentence` around an oven setup and between two timed actions, unless that would change its total time. */
function splitSentence(sentence: string): string[] {
  if (sentence.length > MAX_SPLIT_SENTENCE_LENGTH || isConditional(sentence)) return [sentence];
  const parts = sentence.split(CLAUSE_BOUNDARY);
  const texts: string[] = [];
  for (const [index, part] of parts.entries()) {
    const previousText = texts.at(-1);
    const remainder = parts.slice(index).join(' ');
    const isSetupBoundary = [previousText ?? '', remainder].some((text) => isOvenSetup(text));
    const startsClause =
      !previousText || isSetupBoundary || (getTotalMin(previousText) > 0 && getTotalMin(remainder) > 0);
    texts.push(startsClause ? part : `${texts.pop()} ${part}`);
  }
  const splitTotalMin = texts.reduce((total, text) => total + getTotalMin(text), 0);
  return Math.abs(splitTotalMin - getTotalMin(sentence)) < 1 ? texts : [sentence];
}

export function isTimed({ duration, minPerLb }: Pick<Clause, 'duration' | 'minPerLb'>): boolean {
  return duration !== null || minPerLb !== null;
}

function isRemark(text: string): boolean {
  return (
    isConditional(text) || isStorageAdvice(text) || [REMARK, TAKE_OUT, OPTION].some((pattern) => pattern.test(text))
  );
}

function findActivity(text: string, hasTime: boolean): Pick<Clause, 'activity' | 'cue'> {
  if (isOvenSetup(text)) return { activity: 'ovenSetup', cue: null };
  if (!hasTime && isRemark(text)) return { activity: 'remark', cue: null };
  const laterText = text.replace(OFF_THE_HEAT, '');
  const command = removeSubordinatePhrases(getTotalMin(laterText) > 0 ? laterText : text);
  for (const [activity, pattern] of ACTIVITY_CUES) {
    const cue = pattern.exec(command)?.[0];
    if (cue) return { activity, cue: cue.toLowerCase() };
  }
  const isCommand = command.split(/, /).some((part) => startsWithVerb(part.trim()));
  return { activity: isCommand || /^(?:in|using|with) /i.test(text) ? 'work' : 'remark', cue: null };
}

/** Keeps only the words of `text`, so that it adds no time and sets no temperature. */
export function createRemark(text: string): Clause {
  return { text, activity: 'remark', cue: null, duration: null, minPerLb: null, temperature: null, isOptional: false };
}

function readClause(text: string, allowsTemperature: boolean): Clause {
  const isOptional = isConditional(text) || (OPTION.test(text) && !startsWithVerb(text));
  const mentions = findDurations(isOptional ? text.replace(/^\W?\w+/, '') : text);
  const duration = sumDurations(mentions);
  const minPerLb = mentions.find((mention) => mention.role === 'perPound')?.max ?? null;
  const temperature = allowsTemperature ? findOvenTemperature(text) : null;
  const hasTime = isTimed({ duration, minPerLb });
  const { activity, cue } = findActivity(text, hasTime);
  // "An hour at 350" has no verb, but a setting and a time mean cooking.
  const cooksAtSetting = temperature !== null && hasTime && !['oven', 'airFryer', 'ovenSetup'].includes(activity);
  return { text, activity: cooksAtSetting ? 'cook' : activity, cue, duration, minPerLb, temperature, isOptional };
}

/** Splits one step of a recipe into clauses that each have one activity and at most one time. */
export function readClauses(stepText: string): Clause[] {
  const allowsTemperature = !usesOtherEquipment(stepText);
  const sentences = splitSentences(stepText);
  const adviceIndex = sentences.findIndex((sentence) => ADVICE.test(sentence));
  const methodLength = adviceIndex < 0 ? sentences.length : adviceIndex;
  const methodTexts = sentences.slice(0, methodLength).flatMap(splitSentence);
  const clauses = methodTexts.map((text) => readClause(text, allowsTemperature));
  return [...clauses, ...sentences.slice(methodLength).map(createRemark)];
}
