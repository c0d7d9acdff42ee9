import type { Range } from '../model';
import type { CatalogStep } from './catalog-entry';

const TEMP_INCREMENT_F = 25;
/** Cooking time is inversely proportional to the oven's excess over this food temperature: about 13% per 25 °F. */
const FOOD_TEMP_F = 150;

export function listTemperatures(range: Range): number[] {
  const count = (range.max - range.min) / TEMP_INCREMENT_F + 1;
  return Array.from({ length: count }, (_, index) => range.min + index * TEMP_INCREMENT_F);
}

/** Moves an oven step to `tempF` and adjusts its time. Other steps are returned unchanged. */
export function applyOvenTemperature(step: CatalogStep, tempF: number | undefined): CatalogStep {
  if (tempF === undefined || step.location !== 'oven' || step.tempF === undefined) return step;
  if (step.isThermometerCheck) return { ...step, tempF };
  const durationMin = Math.round((step.durationMin * (step.tempF - FOOD_TEMP_F)) / (tempF - FOOD_TEMP_F));
  return { ...step, tempF, durationMin };
}
