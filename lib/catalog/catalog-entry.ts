import type { Dish, Hold, Range, Step } from '../model';

/** A step as the catalog defines it, before it belongs to a dish. */
export type CatalogStep = Omit<Step, 'id' | 'dishId' | 'catalogStepKey'> & { key: string };

/** The key of the step that cooks the dish. Methods and appliances change this step and keep its key. */
export const COOK_STEP_KEY = 'cook';
export const REHEAT_STEP_KEY = 'reheat';

type CatalogIngredient = readonly [qty: number, unit: string, name: string];

export type TimePoint = readonly [weightLb: number, durationMin: number];

/** One row of the federal roasting chart. */
export type ChartBand = { weightLb: Range; durationMin: Range; isPerPound?: boolean };

export type RoastProfile = {
  poundsPerGuest: number;
  /** The largest single roast of this cut that stores sell. */
  maxWeightLb: number;
  tempF: number;
  /** Roasting time at `tempF`, interpolated linearly. Covers `WEIGHT_RANGE_LB` and never decreases. */
  timePoints: readonly TimePoint[];
  chartBands: readonly ChartBand[];
  /** Multiplies the time for a reverse sear or slow roast. Absent where those methods are unsafe. */
  lowTempTimeFactor?: number;
  rackSlots: number;
  targetTempF: number;
  probeLocation: string;
  restMin: number;
  prepareInstruction: string;
  /** Replaces the general preparation of a roast that goes into the oven frozen. */
  frozenPrepareInstruction?: string;
  roastInstruction: string;
  /** Added to `roastInstruction` for a roast that goes into the oven frozen. */
  frozenRoastInstruction?: string;
  roastTip?: string;
  /** A further safety rule for the check. It is part of the instruction, because the cook can turn tips off. */
  checkInstruction?: string;
  checkTip?: string;
  restInstruction?: string;
  carveInstruction: string;
};

/** Replaces the cook step in an air fryer or a microwave. */
export type ApplianceVariant = { durationMin: number; tempF?: number; instruction: string };

/** How a fully cooked dish is stored and brought back to serving temperature. */
export type Reheating = {
  location: 'stovetop' | 'oven';
  durationMin: number;
  instruction: string;
  /** Oven temperatures that suit the reheating. Absent means the range for a covered dish. */
  tempRangeF?: Range;
  /** The dish is safe on the counter, so it is warmed instead of refrigerated and reheated. */
  isShelfStable?: boolean;
  /** The dish contains meat or egg, so a thermometer check follows the reheating. */
  needsCheck?: boolean;
  /** Absent means the hold of the dish's last step. */
  hold?: Hold;
};

type EntryBase = Pick<Dish, 'name' | 'shortName' | 'icon' | 'category' | 'baseGuests' | 'servesImmediately'> & {
  key: string;
  /** Other names that a cook may search for. */
  keywords?: readonly string[];
  /** For `baseGuests`. Excludes a roast itself, whose amount is the dish's weight. */
  ingredients: readonly CatalogIngredient[];
  /** Oven temperatures at which the dish still turns out well. */
  tempRangeF?: Range;
};

export type RoastEntry = EntryBase & { roast: RoastProfile };

export type RecipeEntry = EntryBase & {
  roast?: undefined;
  steps: readonly CatalogStep[];
  airFryer?: ApplianceVariant;
  microwave?: ApplianceVariant;
  /** Enables both `reheat` and `makeAhead`. */
  reheating?: Reheating;
  /** Enables `makeAhead` for a dish that is served cold or at room temperature. */
  keepsOvernight?: boolean;
};

export type CatalogEntry = RoastEntry | RecipeEntry;

/** The fields of a dish that decide its catalog steps. */
export type DishOptions = Pick<
  Dish,
  | 'weightLb'
  | 'roastCount'
  | 'usesChartTime'
  | 'frozen'
  | 'thawMethod'
  | 'method'
  | 'applianceKind'
  | 'makeAhead'
  | 'reheat'
  | 'alternateTempF'
>;
