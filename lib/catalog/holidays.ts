import { addCalendarDays, setMinuteOfDay } from '../time';

const THURSDAY = 4;
const WEEK_DAYS = 7;

/** Local midnight on the fourth Thursday of November. */
export function getThanksgivingDate(year: number): number {
  const firstThursday = 1 + ((THURSDAY - new Date(year, 10, 1).getDay() + WEEK_DAYS) % WEEK_DAYS);
  return new Date(year, 10, firstThursday + 3 * WEEK_DAYS).getTime();
}

export function getChristmasDate(year: number): number {
  return new Date(year, 11, 25).getTime();
}

/** Local midnight on Western Easter: the first Sunday after the Gregorian calendar's paschal full moon. */
export function getEasterDate(year: number): number {
  const goldenNumber = (year % 19) + 1;
  const century = Math.floor(year / 100) + 1;
  const solarCorrection = Math.floor((3 * century) / 4) - 12;
  const lunarCorrection = Math.floor((8 * century + 5) / 25) - 5;
  const baseEpact = (11 * goldenNumber + 20 + lunarCorrection - solarCorrection) % 30;
  const epact = baseEpact === 24 || (baseEpact === 25 && goldenNumber > 11) ? baseEpact + 1 : baseEpact;
  const fullMoonDayOfMarch = epact > 23 ? 74 - epact : 44 - epact;
  const fullMoon = new Date(year, 2, fullMoonDayOfMarch);
  return addCalendarDays(fullMoon.getTime(), WEEK_DAYS - fullMoon.getDay());
}

/** The first time after `now` at which the clock shows `minuteOfDay` on the yearly date. */
export function getNextYearlyTime(getDate: (year: number) => number, minuteOfDay: number, now: number): number {
  const year = new Date(now).getFullYear();
  const time = setMinuteOfDay(getDate(year), minuteOfDay);
  return time > now ? time : setMinuteOfDay(getDate(year + 1), minuteOfDay);
}

/** The first time after `now` at which the clock shows `minuteOfDay` on a Sunday. */
export function getNextSundayTime(minuteOfDay: number, now: number): number {
  const time = setMinuteOfDay(addCalendarDays(now, -new Date(now).getDay()), minuteOfDay);
  return time > now ? time : addCalendarDays(time, WEEK_DAYS);
}
