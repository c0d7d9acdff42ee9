import { addCalendarDays, findNearestClockTime, getMinuteOfDay, groupByDay, setMinuteOfDay } from './calendar';
import { getElapsedMin } from './units';

// Jest runs in America/New_York, where clocks go forward on March 14, 2027.
const CHANGE_DAY_NOON = new Date(2027, 2, 14, 12).getTime();

test('a calendar day across a daylight-saving change lasts 23 hours', () => {
  expect(getElapsedMin(addCalendarDays(CHANGE_DAY_NOON, -1), CHANGE_DAY_NOON)).toBe(23 * 60);
});

test('a minute of the day is a clock time, also on the day of a change', () => {
  expect(getMinuteOfDay(setMinuteOfDay(CHANGE_DAY_NOON, 21 * 60))).toBe(21 * 60);
});

test('steps are grouped at local midnight', () => {
  const steps = [23, 24, 25].map((hour) => ({ plannedStart: new Date(2027, 10, 24, hour).getTime() }));
  expect(groupByDay(steps).map((group) => group.steps.length)).toEqual([1, 2]);
});

test.each([
  ['after midnight', new Date(2027, 11, 31, 0, 30), new Date(2027, 11, 31, 23), new Date(2028, 0, 1, 0, 30)],
  ['before midnight', new Date(2028, 0, 1, 23, 45), new Date(2028, 0, 1, 0, 30), new Date(2027, 11, 31, 23, 45)],
  ['on the same day', new Date(2027, 11, 31, 15), new Date(2027, 11, 31, 16), new Date(2027, 11, 31, 15)],
])('the nearest clock time can be %s', (_name, time, reference, expected) => {
  expect(findNearestClockTime(time.getTime(), reference.getTime())).toBe(expected.getTime());
});
