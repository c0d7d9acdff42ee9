import { buildAlternation, buildWordPattern } from './text';

export type OvenTemperature = {
  tempF: number;
  /** The text gives no scale, and the number is plausible in both. */
  isGuessed: boolean;
};

type Scale = 'fahrenheit' | 'celsius' | 'gasMark' | 'unknown';
type Reading = { value: number; scale: Scale; isFan: boolean };
/** Readings that stand together as spellings of one temperature, as in "200°C/180°C fan/gas 6". */
type ReadingGroup = { readings: Reading[]; start: number; end: number };

const CONTEXT_LENGTH = 160;
const MIN_OVEN_TEMP_F = 150;
const MAX_OVEN_TEMP_F = 600;
/** No food's internal temperature exceeds this. */
const MAX_INTERNAL_TEMP_F = 212;
const MAX_UNMARKED_CELSIUS = 240;
const DIAL_STEP_F = 25;
const MAX_DIAL_ROUNDING_F = 8;

const DEGREES = '(?:[°º˚⁰*]|o(?=[fc]\\b)|deg(?:rees?|s)?\\b\\.?)';
const FAN = '(?:fan(?:[ -](?:forced|assisted))?|convection)';
const READING = new RegExp(
  [
    `(?:\\bgas(?: mark)?|\\bmark|\\bregulo):? ?(?<mark>1/[24]|[¼½1-9])(?![\\d/])`,
    `(?<fanBefore>\\b${FAN}(?: ovens?)?:? ?)?(?<![\\d.])(?<value>\\d{2,3})(?:\\.\\d)?(?!\\d)` +
      `(?:${DEGREES}? ?(?:-|–|to) ?\\d{3})?[ -]?(?<degrees>${DEGREES})? ?` +
      `(?<scale>fahrenheit|farenheit|celsius|celcius|centigrade|[fc](?![a-z])|[℉℃])?(?: degrees)?` +
      `(?<fanAfter> ?\\(?(?:for |in |with |if using )?(?:a )?${FAN}(?![a-z -]{0,14}:? ?\\d{3}))?`,
  ].join('|'),
  'g'
);
const GROUP_GAP = /^(?:[ /(),|[\].-]|\bor\b|\bconventional\b|\bstatic\b|\bovens?\b){0,12}$/;
const BARE_NUMBER_BEFORE = /(?:\b(?:at|to|on|in an?|oven|bake|roast|preheat)|@):? ?(?:about |around )?$|^$/;
const BARE_NUMBER_AFTER = /^ ?(?:$|[.,;)/(]|(?:for|and|or|until|till|oven|about|with|in|then|uncovered|covered|\d)\b)/;

const OVEN_CUE = buildAlternation(`
  (?<!dutch_)ovens? (?:re)?bak(?:e|ed|es) baking(?!_(?:sheet|pan|dish|tray|paper|powder|soda)) roast(?:ed|ing)?
  air[-_]?fr(?:y|yer|ying) broil
`);
const OTHER_CUE = buildAlternation(`
  (?<!air[-_]?)(?:fry|fryer|frying) grill smoker smoke barbecue bbq griddle sous[-_]vide water_bath circulator candy
  dehydrator electric_skillet waffle_iron (?:pre)?heat_(?:[\\w/-]+_){0,6}(?:oil|water|milk|fat) oil_(?:is|to|reaches)
  (?:cook|boil|heat)_the_(?:syrup|caramel)
`);
const EQUIPMENT_CUE = new RegExp(`\\b(?:(${OVEN_CUE})|${OTHER_CUE})\\b`, 'g');
const DONENESS_CUE = buildWordPattern(`
  internal(?:ly)? thermometer probe reads? registers? reach(?:es|ed)? hits? until when cent(?:er|re) thickest cool(?:ed)?
`);
const SETTING_VERB = buildAlternation(`
  pre-?heat(?:ed)? rack\\b.*_heat cook reheat then (?:cook|reheat|warm)\\b[a-z,_]{0,30}_at
  (?:reduce|lower|increase|raise|turn|drop|decrease|set)\\b[a-z_]{0,30}
`);
const SETTING_BEFORE = new RegExp(`\\b${SETTING_VERB} ?(?:to|at)? ?$|^$`);
/** A setting that stands beside a time needs no verb: "2 hours at 325", "at 425 for 30 minutes". */
const TIME_BEFORE = /\b(?:min(?:ute)?|h(?:ou)?r)s?\.? at $/;
const TIME_AFTER = /^ ?for (?:about )?\d/;
const OVEN_AFTER = /^\)? ?(?:(?:pre-?heated|hot) )?(?:oven|air fryer)/;
const NON_OVEN_AFTER = /^\)? ?(?:internal|inside|on an? [a-z -]{0,20}thermometer|oil|water|angle)/;
const ROTATION_BEFORE = /\b(?:rotat\w+|turn(?:ing)?|spin) (?:[a-z]+ ){0,3}(?<!(?:to|at) )$|\bfrom $/;

function getScale({ mark, scale }: Record<string, string | undefined>): Scale {
  if (mark) return 'gasMark';
  if (!scale) return 'unknown';
  return /^[f℉]/.test(scale) ? 'fahrenheit' : 'celsius';
}

function findReadingGroups(text: string): ReadingGroup[] {
  const groups: ReadingGroup[] = [];
  // Hermes omits `groups` from the results of `matchAll`.
  const pattern = new RegExp(READING);
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const parts = match.groups ?? {};
    const end = match.index + match[0].length;
    const isFan = Boolean(parts.fanBefore ?? parts.fanAfter);
    const reading = { value: Number(parts.value ?? parts.mark) || 0, scale: getScale(parts), isFan };
    const previousGroup = groups.at(-1);
    const joinsGroup = previousGroup && GROUP_GAP.test(text.slice(previousGroup.end, match.index));
    if (reading.scale === 'unknown' && !parts.degrees && !isFan) {
      const before = text.slice(Math.max(0, match.index - 20), match.index);
      const isSetting = BARE_NUMBER_BEFORE.test(before) && BARE_NUMBER_AFTER.test(text.slice(end, end + 12));
      if (!isSetting || reading.value < 100) continue;
    }
    if (joinsGroup) {
      previousGroup.readings.push(reading);
      previousGroup.end = end;
    } else {
      groups.push({ readings: [reading], start: match.index, end });
    }
  }
  return groups;
}

/** Conventional readings come before fan readings, and Fahrenheit before a conversion. */
function rankReading({ scale, isFan, value }: Reading): number {
  const isFahrenheit = scale === 'fahrenheit' || (scale === 'unknown' && value > MAX_UNMARKED_CELSIUS);
  return (isFan ? 3 : 0) + (isFahrenheit ? 0 : scale === 'gasMark' ? 2 : 1);
}

/** Gives the usual dial setting where one is near, so that 180°C is 350°F and shares an oven with other dishes. */
function convertCelsius(tempC: number): number {
  const tempF = (tempC * 9) / 5 + 32;
  const dialTempF = Math.round(tempF / DIAL_STEP_F) * DIAL_STEP_F;
  return Math.abs(dialTempF - tempF) <= MAX_DIAL_ROUNDING_F ? dialTempF : Math.round(tempF / 5) * 5;
}

/** The setting of a conventional oven. The scheduler lowers it again for a convection oven. */
function convertReading({ value, scale, isFan }: Reading, sentence: string): OvenTemperature {
  if (scale === 'gasMark') return { tempF: 250 + DIAL_STEP_F * value, isGuessed: false };
  const isGuessed = scale === 'unknown' && value <= MAX_UNMARKED_CELSIUS && !isFan;
  const isLowFahrenheit = value === 225 || /\b(?:warm|low(?:est)?|dry|dehydrate)\b/.test(sentence);
  const isCelsius = scale === 'celsius' || (scale === 'unknown' && value <= MAX_UNMARKED_CELSIUS && !isLowFahrenheit);
  if (isCelsius) return { tempF: convertCelsius(isFan ? value + 20 : value), isGuessed };
  return { tempF: isFan ? value + DIAL_STEP_F : value, isGuessed };
}

function isOvenSetting(before: string, after: string, mayBeInternal: boolean): boolean {
  if (OVEN_AFTER.test(after)) return true;
  if (NON_OVEN_AFTER.test(after) || ROTATION_BEFORE.test(before)) return false;
  const cue = [...before.matchAll(EQUIPMENT_CUE)].at(-1);
  if (cue) return cue[1] !== undefined && !(mayBeInternal && DONENESS_CUE.test(before.slice(cue.index)));
  if (mayBeInternal) return SETTING_BEFORE.test(before) && /pre-?heat/.test(before);
  return SETTING_BEFORE.test(before) || TIME_BEFORE.test(before) || (before.endsWith(' at ') && TIME_AFTER.test(after));
}

/** Whether `text` cooks with oil, a grill or other equipment that has a temperature, and names no oven. */
export function usesOtherEquipment(text: string): boolean {
  const cues = [...text.toLowerCase().matchAll(EQUIPMENT_CUE)];
  return cues.length > 0 && cues.every((cue) => cue[1] === undefined);
}

/** The first oven or air fryer setting in one `sentence`. Internal, oil and grill temperatures are not settings. */
export function findOvenTemperature(sentence: string): OvenTemperature | null {
  if (!/\d\d|gas|mark/i.test(sentence)) return null;
  const text = sentence.toLowerCase();
  for (const { readings, start, end } of findReadingGroups(text)) {
    const reading = readings.reduce((best, next) => (rankReading(next) < rankReading(best) ? next : best));
    const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
    const after = text.slice(end, end + CONTEXT_LENGTH);
    const temperature = convertReading(reading, before + after);
    const mayBeInternal = (temperature.isGuessed ? reading.value : temperature.tempF) <= MAX_INTERNAL_TEMP_F;
    const isInRange = temperature.tempF >= MIN_OVEN_TEMP_F && temperature.tempF <= MAX_OVEN_TEMP_F;
    const isOvenOnly = readings.some(({ scale, isFan }) => isFan || scale === 'gasMark');
    if (isInRange && (isOvenOnly || isOvenSetting(before, after, mayBeInternal))) return temperature;
  }
  return null;
}
