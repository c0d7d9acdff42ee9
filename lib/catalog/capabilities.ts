import type { ApplianceKind, CookingMethod, Dish, Range } from '../model';
import { findCatalogEntry } from './catalog';
import { COOK_STEP_KEY, type CatalogEntry, type RecipeEntry, type RoastEntry } from './catalog-entry';
import { listTemperatures } from './oven-temperature';
import { findAdjustableStep, type AdjustableStep } from './recipe-steps';
import { findChartRange, getRoastDurationMin, isRoastedFromFrozen } from './roast-time';

export type ThawMethod = NonNullable<Dish['thawMethod']>;

type DishCapabilities = {
  /** Weight, `frozen` and `thawMethod` apply. */
  hasWeight: boolean;
  methods: CookingMethod[];
  /** The first kind is the recipe's own. */
  applianceKinds: ApplianceKind[];
  /** Empty for a dish without a weight. */
  thawMethods: ThawMethod[];
  canMakeAhead: boolean;
  canReheat: boolean;
  /** Values for `alternateTempF` with the dish's other options as they are, nearest to the recipe's first. */
  alternateTempsF: number[];
};

type ChartRange = Range & {
  /** The chart's long end exceeds the formula, so `usesChartTime` plans a longer roast. */
  exceedsFormula: boolean;
};

export function getDefaultApplianceKind(entry: CatalogEntry): ApplianceKind {
  return entry.roast || entry.steps.some((step) => step.location === 'oven') ? 'oven' : 'stovetop';
}

function listAlternateTemps(dish: Dish, adjustableStep: AdjustableStep | undefined): number[] {
  const { key, tempF, rangeF } = adjustableStep ?? {};
  if (dish.applianceKind !== 'oven' || tempF === undefined || !rangeF) return [];
  // An edited time suits only the temperature that it was entered for.
  const isEdited = dish.steps.some(
    (step) => step.catalogStepKey === key && (step.isTempEdited || step.isDurationEdited)
  );
  if (isEdited) return dish.alternateTempF === undefined ? [] : [dish.alternateTempF];
  return listTemperatures(rangeF)
    .filter((candidateF) => candidateF !== tempF)
    .sort((first, second) => Math.abs(first - tempF) - Math.abs(second - tempF));
}

function getRoastCapabilities(dish: Dish, { roast, tempRangeF }: RoastEntry): DishCapabilities {
  // A frozen roast in a low oven would stay between 40 and 140 °F for too long.
  const allowsLowTemp = roast.lowTempTimeFactor !== undefined && !isRoastedFromFrozen(dish);
  const isAdjustable = dish.method === 'standard' && !isRoastedFromFrozen(dish) && !dish.usesChartTime;
  const adjustableStep = { key: COOK_STEP_KEY, tempF: roast.tempF, rangeF: tempRangeF };
  return {
    hasWeight: true,
    methods: allowsLowTemp ? ['standard', 'reverseSear', 'slowRoast'] : ['standard'],
    applianceKinds: ['oven'],
    thawMethods: ['fridge', 'coldWater', 'none'],
    canMakeAhead: false,
    canReheat: false,
    alternateTempsF: isAdjustable ? listAlternateTemps(dish, adjustableStep) : [],
  };
}

function getRecipeCapabilities(dish: Dish, entry: RecipeEntry | undefined): DishCapabilities {
  const variantKinds = (['airFryer', 'microwave'] as const).filter((kind) => entry?.[kind]);
  return {
    hasWeight: false,
    methods: ['standard'],
    applianceKinds: [entry ? getDefaultApplianceKind(entry) : dish.applianceKind, ...variantKinds],
    thawMethods: [],
    canMakeAhead: Boolean(entry?.reheating ?? entry?.keepsOvernight),
    canReheat: Boolean(entry?.reheating),
    alternateTempsF: listAlternateTemps(dish, entry && findAdjustableStep(entry, dish)),
  };
}

/** The options that suit `dish`. A custom dish has none beyond its own appliance kind. */
export function getDishCapabilities(dish: Dish): DishCapabilities {
  const entry = findCatalogEntry(dish.catalogKey);
  return entry?.roast ? getRoastCapabilities(dish, entry) : getRecipeCapabilities(dish, entry);
}

/** The federal chart's minutes for a roast, or `null` where the chart has no row for its weight or method. */
export function getChartRange(dish: Dish): ChartRange | null {
  const roast = findCatalogEntry(dish.catalogKey)?.roast;
  if (!roast || dish.weightLb === undefined) return null;
  const range = findChartRange(roast, dish, dish.weightLb);
  const formulaMin = getRoastDurationMin(roast, { ...dish, usesChartTime: false }, dish.weightLb);
  return range && { ...range, exceedsFormula: range.max > formulaMin };
}
