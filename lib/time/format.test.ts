import { formatCountdown, formatDuration, formatLongDate, formatRelativeDay, formatTime } from './format';

const NOON = new Date(2027, 10, 25, 12).getTime();

test.each([
  [0, 5, 12, '12:05 AM'],
  [12, 0, 12, '12:00 PM'],
  [15, 5, 12, '3:05 PM'],
  [0, 5, 24, '00:05'],
  [15, 5, 24, '15:05'],
])('%i:%i on a %i-hour clock is "%s"', (hour, minute, hourCycle, expected) => {
  expect(formatTime(new Date(2027, 10, 25, hour, minute).getTime(), hourCycle)).toBe(expected);
});

test('a long date names the weekday and the month in full', () => {
  expect(formatLongDate(NOON)).toBe('Thursday, November 25');
});

test.each([
  [24, 'Yesterday'],
  [25, 'Today'],
  [26, 'Tomorrow'],
  [28, 'Sunday'],
  [32, 'Thu, Dec 2'],
])('day %i of November, seen from the 25th, is "%s"', (day, expected) => {
  expect(formatRelativeDay(new Date(2027, 10, day, 1).getTime(), NOON)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2 hr'],
  [206, '3 hr 26 min'],
  [1440, '1 day'],
  [3130, '2 days 4 hr'],
])('%i minutes is "%s"', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

test.each([
  [-5000, '0:00'],
  [1, '0:01'],
  [768_000, '12:48'],
  [11_109_000, '3:05:09'],
])('a countdown of %i ms is "%s"', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
