export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const HOUR_MIN = 60;
export const DAY_MIN = 24 * HOUR_MIN;

export function floorToMinute(time: number): number {
  return Math.floor(time / MINUTE_MS) * MINUTE_MS;
}

export function ceilToMinute(time: number): number {
  return Math.ceil(time / MINUTE_MS) * MINUTE_MS;
}

/** Elapsed minutes, which a daylight-saving change does not affect. */
export function getElapsedMin(start: number, end: number): number {
  return (end - start) / MINUTE_MS;
}
