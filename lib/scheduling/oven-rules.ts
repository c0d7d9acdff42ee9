import type { Appliance } from '../model';
import { MINUTE_MS } from '../time';

/** Dishes whose recipe temperatures differ by at most this much can share an oven. */
const SHARED_TEMP_TOLERANCE_F = 25;
/** An oven that is idle for longer is turned off and preheated again. */
export const MAX_IDLE_MIN = 45;

const CONVECTION_REDUCTION_F = 25;
const CONVECTION_TIME_FACTOR = 0.85;
const RAMP_INCREMENT_F = 25;
const RAMP_MIN_PER_INCREMENT = 5;

/** A half-open period in an oven at one recipe temperature. */
export type OvenUse = { start: number; end: number; tempF: number };

function isConvection(appliance: Appliance): boolean {
  return appliance.kind === 'oven' && appliance.ovenType === 'convection';
}

export function getDialTempF(tempF: number, appliance: Appliance): number {
  return tempF - (isConvection(appliance) ? CONVECTION_REDUCTION_F : 0) - appliance.offsetF;
}

export function getPreheatMin(oven: Appliance): number {
  return isConvection(oven) ? 12 : 15;
}

export function getCookingMin(conventionalMin: number, appliance: Appliance): number {
  return isConvection(appliance) ? Math.max(1, Math.round(conventionalMin * CONVECTION_TIME_FACTOR)) : conventionalMin;
}

/** Time for a hot oven to rise or fall. After `MAX_IDLE_MIN` it starts from cold, so no change takes longer. */
export function getRampMin(fromTempF: number, toTempF: number): number {
  return Math.min(MAX_IDLE_MIN, Math.ceil(Math.abs(toTempF - fromTempF) / RAMP_INCREMENT_F) * RAMP_MIN_PER_INCREMENT);
}

export function canShareOven(firstTempF: number, secondTempF: number): boolean {
  return Math.abs(firstTempF - secondTempF) <= SHARED_TEMP_TOLERANCE_F;
}

/** Whether two dishes need incompatible temperatures without time between them for the oven to change. */
export function hasTemperatureConflict(first: OvenUse, second: OvenUse): boolean {
  if (canShareOven(first.tempF, second.tempF)) return false;
  const rampMs = getRampMin(first.tempF, second.tempF) * MINUTE_MS;
  return first.start < second.end + rampMs && second.start < first.end + rampMs;
}
