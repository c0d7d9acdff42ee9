/** Units of one dimension convert into each other. Every other unit is a dimension of its own. */
type Measure = { dimension: 'volume' | 'weight'; baseAmount: number };

export type Quantity = { qty: number; unit: string };
/** Volumes are in teaspoons and weights in ounces. */
export type BaseQuantity = { amount: number; dimension: string };

const TSP_PER_ML = 0.202884;
const OZ_PER_G = 0.035274;

const MEASURES = new Map<string, Measure>([
  ['tsp', { dimension: 'volume', baseAmount: 1 }],
  ['tbsp', { dimension: 'volume', baseAmount: 3 }],
  ['fl oz', { dimension: 'volume', baseAmount: 6 }],
  ['cup', { dimension: 'volume', baseAmount: 48 }],
  ['pint', { dimension: 'volume', baseAmount: 96 }],
  ['quart', { dimension: 'volume', baseAmount: 192 }],
  ['gallon', { dimension: 'volume', baseAmount: 768 }],
  ['ml', { dimension: 'volume', baseAmount: TSP_PER_ML }],
  ['l', { dimension: 'volume', baseAmount: 1000 * TSP_PER_ML }],
  ['oz', { dimension: 'weight', baseAmount: 1 }],
  ['lb', { dimension: 'weight', baseAmount: 16 }],
  ['g', { dimension: 'weight', baseAmount: OZ_PER_G }],
  ['kg', { dimension: 'weight', baseAmount: 1000 * OZ_PER_G }],
]);

/** Largest first, each with the smallest base amount that is shown in it. */
const DISPLAY_UNITS = [
  { unit: 'cup', dimension: 'volume', minAmount: 24 },
  { unit: 'tbsp', dimension: 'volume', minAmount: 3 },
  { unit: 'tsp', dimension: 'volume', minAmount: 0 },
  { unit: 'lb', dimension: 'weight', minAmount: 16 },
  { unit: 'oz', dimension: 'weight', minAmount: 0 },
];

/** Absorbs floating-point error in sums of scaled amounts. */
export const AMOUNT_TOLERANCE = 1e-6;

const ABBREVIATION_ALIASES: Record<string, string[]> = {
  tsp: ['teaspoon', 'teaspoons', 'tsps'],
  tbsp: ['tablespoon', 'tablespoons', 'tbsps', 'tbs', 'tbl'],
  'fl oz': ['fluid ounce', 'fluid ounces', 'floz'],
  ml: ['milliliter', 'milliliters', 'millilitre', 'millilitres'],
  l: ['liter', 'liters', 'litre', 'litres'],
  oz: ['ounce', 'ounces'],
  lb: ['pound', 'pounds', 'lbs'],
  g: ['gram', 'grams'],
  kg: ['kilogram', 'kilograms', 'kilo', 'kilos'],
};

const PLURAL_UNITS = new Map(
  Object.entries({
    cup: 'cups',
    pint: 'pints',
    quart: 'quarts',
    gallon: 'gallons',
    bag: 'bags',
    bottle: 'bottles',
    box: 'boxes',
    bunch: 'bunches',
    can: 'cans',
    carton: 'cartons',
    clove: 'cloves',
    dash: 'dashes',
    ear: 'ears',
    handful: 'handfuls',
    head: 'heads',
    jar: 'jars',
    loaf: 'loaves',
    package: 'packages',
    packet: 'packets',
    piece: 'pieces',
    pinch: 'pinches',
    sheet: 'sheets',
    slice: 'slices',
    sprig: 'sprigs',
    stalk: 'stalks',
    stick: 'sticks',
  })
);

const UNITS_BY_ALIAS = new Map<string, string>([
  ...Object.entries(ABBREVIATION_ALIASES).flatMap(([unit, aliases]) => aliases.map((alias) => [alias, unit] as const)),
  ...[...PLURAL_UNITS].map(([unit, plural]) => [plural, unit] as const),
  ['c', 'cup'],
  ['pt', 'pint'],
  ['qt', 'quart'],
  ['gal', 'gallon'],
  ['pkg', 'package'],
  ['each', ''],
  ['whole', ''],
]);

/** The canonical singular form of a unit, such as "tbsp" for " Tablespoons. ". An unknown unit is only tidied. */
export function normalizeUnit(text: string): string {
  const unit = text.replaceAll('.', ' ').trim().replace(/\s+/g, ' ');
  // Recipes tell these two apart by case alone.
  if (unit === 'T') return 'tbsp';
  if (unit === 't') return 'tsp';
  const lowerCaseUnit = unit.toLowerCase();
  return UNITS_BY_ALIAS.get(lowerCaseUnit) ?? lowerCaseUnit;
}

export function pluralizeUnit(unit: string): string {
  return PLURAL_UNITS.get(unit) ?? unit;
}

export function toBaseQuantity({ qty, unit }: Quantity): BaseQuantity {
  const canonicalUnit = normalizeUnit(unit);
  const measure = MEASURES.get(canonicalUnit);
  return { amount: qty * (measure?.baseAmount ?? 1), dimension: measure?.dimension ?? `count:${canonicalUnit}` };
}

export function isCountDimension(dimension: string): boolean {
  return dimension.startsWith('count:');
}

/** Converts to the unit that a cook would use for the amount, such as 36 teaspoons to 0.75 cup. */
export function toKitchenQuantity({ amount, dimension }: BaseQuantity): Quantity {
  const display = DISPLAY_UNITS.find(
    (candidate) => candidate.dimension === dimension && amount + AMOUNT_TOLERANCE >= candidate.minAmount
  );
  if (!display) return { qty: amount, unit: dimension.replace('count:', '') };
  return { qty: amount / (MEASURES.get(display.unit)?.baseAmount ?? 1), unit: display.unit };
}
