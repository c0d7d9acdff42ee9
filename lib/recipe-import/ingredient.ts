import {
  convertUnit,
  parseIngredient,
  unitsOfMeasure,
  type Ingredient,
  type ParseIngredientOptions,
  type UnitOfMeasure,
} from 'parse-ingredient';

import { MAX_INGREDIENT_LINE_LENGTH } from './limits';
import { normalizeNumbers, replaceNumberWords } from './numbers';
import { normalizeSpacing, removeBullet } from './text';

export type ParsedIngredient = {
  /** The source line. */
  text: string;
  /** What to buy, without notes on preparation. */
  name: string;
  /** The upper end of a range; 0 for an unmeasured amount. */
  qty: number;
  /** Empty for counted items. */
  unit: string;
  /** The line names a group, such as "For the sauce:", and is nothing to buy. */
  isHeading: boolean;
};

type Amount = { qty: number; unitId: string; description: string };

const GROUP_HEADING = /^(?:for|to make) [^:,]*$|^#|:$/i;
const UNABBREVIATED_UNITS = new Set(['cup', 'pint', 'quart', 'gallon']);

const PARSE_OPTIONS: ParseIngredientOptions = {
  includeMeta: true,
  leadingQuantityPrefixes: ['about', 'approximately', 'approx.', 'approx', 'around', 'roughly', 'scant', '~'],
  additionalUOMs: {
    ...Object.fromEntries(['jar', 'tin', 'slice', 'stalk', 'handful', 'packet', 'envelope', 'bottle'].map(defineUnit)),
    liter: { short: 'l', plural: 'liters', alternates: ['litre', 'litres'], type: 'volume' },
    tablespoon: {
      short: 'tbsp',
      plural: 'tablespoons',
      alternates: ['T', 'T.', 'tbsp.', 'tbsps', 'tbs', 'tbs.', 'tbl', 'tblsp'],
      type: 'volume',
    },
  },
};

/** Follows the first amount in "200g/7oz flour". */
const SECOND_AMOUNT = /^(\d[\d./ ]{0,8}[a-z]{1,6}) ?\/ ?\d[\d./ ]{0,8}(?:fl )?[a-z]{1,6}(?: \d{1,2} ?oz)?\b/i;
/** The package size in "2 14-ounce cans" or "2 x 400g tins". */
const PACKAGE_SIZE =
  /^(\d{1,2}) (?:x ?)?\d[\d./]{0,5}[ -]{0,2}(?:ounce|oz|g|ml|pound|lb)\.? (?=can|tin|jar|pack|box|bag)/i;
/** The weight in "1 (12- to 14-pound) turkey", which is the amount to buy. */
const SINGLE_ITEM_WEIGHT =
  /^1 \(?(?:[\d.]{1,4}[ -]{1,2}(?:to[ -])?(?=\d+[ -][pl]))?(\d[\d./ ]{0,5})-? ?(pound|lb|kg)s?\.?\)? /i;
const AMOUNT_MODIFIER = /^(\d[\d./ -]{0,8})(?:x|heap(?:ed|ing)|level|rounded|scant|generous|small|medium|large) /i;
/** A comma after these words separates adjectives, as in "boneless, skinless thighs". */
const NOTE_SEPARATOR = /(?<!less|bone-in|skin-on|large|small|medium|fresh|ripe|cold|raw|^\w{1,12}ed), |; | - /i;
const TRAILING_NOTE = / (?:to taste|as needed|optional|divided|for (?:serving|garnish|greasing|frying|dusting))\b.*/i;

function defineUnit(name: string): [string, UnitOfMeasure] {
  return [name, { short: name, plural: `${name}s`, alternates: [], type: 'count' }];
}

function removeParentheses(text: string): string {
  const innermostPair = /\([^()]*\)|\[[^[\]]*\]/g;
  return normalizeSpacing(text.replace(innermostPair, ' ').replace(innermostPair, ' ')).replaceAll(' ,', ',');
}

function normalizeAmount(line: string): string {
  const withDigits = line
    .replace(/^half an? /i, '1/2 ')
    .replace(/^an? (?!few|little|bit|couple)/i, '1 ')
    .replace(/^[a-z]+(?= (?!spice))/i, replaceNumberWords);
  return removeParentheses(normalizeNumbers(withDigits).replace(SINGLE_ITEM_WEIGHT, '$1 $2 '))
    .replace(SECOND_AMOUNT, '$1')
    .replace(PACKAGE_SIZE, '$1 ')
    .replace(AMOUNT_MODIFIER, '$1')
    .replace(/^(\d[\d./ ]{0,8})-(?=[a-z])/i, '$1 ');
}

function formatUnit(unitId: string): string {
  const definition = unitsOfMeasure[unitId];
  const isMeasure = definition?.type === 'mass' || definition?.type === 'volume';
  return isMeasure && !UNABBREVIATED_UNITS.has(unitId) ? definition.short : unitId;
}

function removeNotes(description: string): string {
  const [name = ''] = description.split(NOTE_SEPARATOR);
  return name.replace(TRAILING_NOTE, '').replace(/^[,.\s]+|[*,.:\s]+$/g, '');
}

function toAmount(parsed: Ingredient | undefined, line: string): Amount {
  const qty = parsed?.quantity2 ?? parsed?.quantity ?? 0;
  const unitId = parsed?.unitOfMeasureID ?? '';
  const description = parsed?.description ?? '';
  const unitType = unitsOfMeasure[unitId]?.type;
  if (unitId === 'dozen') return { qty: qty * 12, unitId: '', description };
  // "2-inch piece of ginger" gives a size and no amount.
  if (unitType === 'length') return { qty: 0, unitId: '', description: line };
  return { qty, unitId: qty === 0 || unitType === 'other' ? '' : unitId, description };
}

/** Adds the second term of "1 cup plus 2 tbsp milk" to `amount`. */
function addSecondTerm(amount: Amount): Amount {
  const secondTerm = /^(?:plus|\+) (\d.*)/i.exec(amount.description)?.[1];
  if (!secondTerm) return amount;
  const { qty, unitId, description } = toAmount(parseIngredient([secondTerm], PARSE_OPTIONS)[0], secondTerm);
  return { ...amount, qty: amount.qty + (convertUnit(qty, unitId, amount.unitId) ?? 0), description };
}

/** Like `parseIngredientLine` for each of `lines`, and faster, since parse-ingredient prepares its options per call. */
export function parseIngredientLines(lines: string[]): ParsedIngredient[] {
  const texts = lines.map((line) => removeBullet(normalizeSpacing(line)));
  const amountLines = texts.map((text) => normalizeAmount(text.slice(0, MAX_INGREDIENT_LINE_LENGTH)));
  const parsedByIndex = new Map(
    parseIngredient(amountLines, PARSE_OPTIONS).map((item) => [item.meta?.sourceIndex, item])
  );
  return texts.map((text, index) => {
    const { qty, unitId, description } = addSecondTerm(toAmount(parsedByIndex.get(index), amountLines[index] ?? ''));
    const isHeading = qty === 0 && GROUP_HEADING.test(text);
    return { text, name: removeNotes(description) || text, qty, unit: formatUnit(unitId), isHeading };
  });
}

/** Reads a line such as "2 ½ cups flour, sifted". A line without an amount becomes the name, with `qty` 0. */
export function parseIngredientLine(line: string): ParsedIngredient {
  const [ingredient] = parseIngredientLines([line]) as [ParsedIngredient];
  return ingredient;
}
