import { clampToRange, STEP_DURATION_RANGE_MIN, type Range } from '../model';
import type { ChartBand, DishOptions, RoastProfile, TimePoint } from './catalog-entry';

const FROZEN_TIME_FACTOR = 1.5;

export function isRoastedFromFrozen(options: DishOptions): boolean {
  return options.frozen && options.thawMethod === 'none';
}

function getFrozenFactor(options: DishOptions): number {
  return isRoastedFromFrozen(options) ? FROZEN_TIME_FACTOR : 1;
}

function interpolateDuration(points: readonly TimePoint[], weightLb: number): number {
  let [previousWeightLb, previousMin] = [0, 0];
  for (const [pointWeightLb, pointMin] of points) {
    if (weightLb <= pointWeightLb) {
      const fraction = (weightLb - previousWeightLb) / (pointWeightLb - previousWeightLb);
      return previousMin + fraction * (pointMin - previousMin);
    }
    [previousWeightLb, previousMin] = [pointWeightLb, pointMin];
  }
  return previousMin;
}

function getBandRange(band: ChartBand, weightLb: number): Range {
  const factor = band.isPerPound ? weightLb : 1;
  return { min: Math.round(band.durationMin.min * factor), max: Math.round(band.durationMin.max * factor) };
}

/** The federal range in minutes, or `null` outside the chart. A boundary weight combines both of its bands. */
export function findChartRange(roast: RoastProfile, options: DishOptions, weightLb: number): Range | null {
  if (options.method !== 'standard' || options.alternateTempF !== undefined) return null;
  const ranges = roast.chartBands
    .filter((band) => band.weightLb.min <= weightLb && weightLb <= band.weightLb.max)
    .map((band) => getBandRange(band, weightLb));
  if (ranges.length === 0) return null;
  const factor = getFrozenFactor(options);
  return {
    min: Math.round(factor * Math.min(...ranges.map(({ min }) => min))),
    max: Math.round(factor * Math.max(...ranges.map(({ max }) => max))),
  };
}

/** The chart's longest time for any weight up to `weightLb`, because the chart itself is not monotonic. */
function getChartMaximumMin(roast: RoastProfile, weightLb: number): number {
  const durations = roast.chartBands
    .filter((band) => band.weightLb.min <= weightLb)
    .map((band) => getBandRange(band, Math.min(weightLb, band.weightLb.max)).max);
  return Math.max(0, ...durations);
}

/** Minutes in a conventional oven before the first thermometer check. */
export function getRoastDurationMin(roast: RoastProfile, options: DishOptions, weightLb: number): number {
  const formulaMin = interpolateDuration(roast.timePoints, weightLb);
  const usesChart = options.usesChartTime && options.method === 'standard';
  const standardMin = usesChart ? Math.max(formulaMin, getChartMaximumMin(roast, weightLb)) : formulaMin;
  const methodFactor = options.method === 'standard' ? 1 : (roast.lowTempTimeFactor ?? 1);
  return clampToRange(Math.round(standardMin * methodFactor * getFrozenFactor(options)), STEP_DURATION_RANGE_MIN);
}
