import { normalizeUnit, pluralizeUnit, type Quantity } from './units';

const FRACTIONS: readonly (readonly [value: number, glyph: string])[] = [
  [0, ''],
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [3 / 8, '⅜'],
  [1 / 2, '½'],
  [5 / 8, '⅝'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [7 / 8, '⅞'],
  [1, ''],
];
const SMALLEST_FRACTION = 1 / 8;
/** From this amount on, a fraction adds nothing that a cook can measure. */
const MIN_WHOLE_NUMBER_QTY = 50;

function roundToFraction(qty: number): { value: number; text: string } {
  const roundedQty = qty >= MIN_WHOLE_NUMBER_QTY ? Math.round(qty) : Math.max(qty, SMALLEST_FRACTION);
  const remainder = roundedQty % 1;
  const [fraction, glyph] = FRACTIONS.reduce((nearest, candidate) =>
    Math.abs(candidate[0] - remainder) < Math.abs(nearest[0] - remainder) ? candidate : nearest
  );
  const value = Math.floor(roundedQty) + fraction;
  return { value, text: `${value >= 1 ? Math.floor(value) : ''}${glyph}` };
}

/** "2½ cups", "¾ cup" or "5", in the given unit. Empty for an unmeasured amount. */
export function formatQuantity({ qty, unit }: Quantity): string {
  if (qty <= 0) return '';
  const { value, text } = roundToFraction(qty);
  const canonicalUnit = normalizeUnit(unit);
  return `${text} ${value > 1 ? pluralizeUnit(canonicalUnit) : canonicalUnit}`.trimEnd();
}
