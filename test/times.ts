/** A local clock time on Thanksgiving Day, Thursday, November 25, 2027. */
export function getThanksgivingTime(hour: number, minute = 0): number {
  return new Date(2027, 10, 25, hour, minute).getTime();
}

export const THANKSGIVING_SERVE_AT = getThanksgivingTime(16);

/** Monday, November 15, 2027, 9:00 AM, which leaves time to thaw any turkey. */
export const DEFAULT_NOW = new Date(2027, 10, 15, 9).getTime();
