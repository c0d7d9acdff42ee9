import plur from 'plur';

import { countCalendarDays } from './calendar';
import { DAY_MIN, HOUR_MIN, SECOND_MS } from './units';

// These functions read local `Date` getters, because Hermes's `Intl` has time-zone defects.

export type HourCycle = 12 | 24;

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** "3:05" or "15:05". */
export function formatShortTime(time: number, hourCycle: HourCycle): string {
  const date = new Date(time);
  const hour = hourCycle === 24 ? padNumber(date.getHours()) : date.getHours() % 12 || 12;
  return `${hour}:${padNumber(date.getMinutes())}`;
}

/** "AM" or "PM"; empty on a 24-hour clock. */
export function formatDayPeriod(time: number, hourCycle: HourCycle): string {
  if (hourCycle === 24) return '';
  return new Date(time).getHours() < 12 ? 'AM' : 'PM';
}

/** "3:05 PM" or "15:05". */
export function formatTime(time: number, hourCycle: HourCycle): string {
  return `${formatShortTime(time, hourCycle)} ${formatDayPeriod(time, hourCycle)}`.trimEnd();
}

/** "Thursday". */
export function formatWeekday(time: number): string {
  return WEEKDAYS[new Date(time).getDay()] ?? '';
}

/** "Nov 25". */
export function formatMonthDay(time: number): string {
  const date = new Date(time);
  return `${MONTHS[date.getMonth()]?.slice(0, 3)} ${date.getDate()}`;
}

/** "Thursday, Nov 25". */
export function formatDate(time: number): string {
  return `${formatWeekday(time)}, ${formatMonthDay(time)}`;
}

/** "Thursday, November 25". */
export function formatLongDate(time: number): string {
  const date = new Date(time);
  return `${formatWeekday(time)}, ${MONTHS[date.getMonth()]} ${date.getDate()}`;
}

/** "Thu, Nov 25". */
export function formatShortDate(time: number): string {
  return `${formatWeekday(time).slice(0, 3)}, ${formatMonthDay(time)}`;
}

/** "Today", "Tomorrow", "Yesterday", a weekday within the next six days, or the short date. */
export function formatRelativeDay(time: number, now: number): string {
  const dayCount = countCalendarDays(now, time);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  return dayCount > 1 && dayCount < 7 ? formatWeekday(time) : formatShortDate(time);
}

/** The two largest units: "45 min", "3 hr 26 min", "2 days 4 hr". */
export function formatDuration(durationMin: number): string {
  const totalMin = Math.round(durationMin);
  const days = Math.floor(totalMin / DAY_MIN);
  const hours = Math.floor((totalMin % DAY_MIN) / HOUR_MIN);
  const minutes = totalMin % HOUR_MIN;
  if (days > 0) return `${days} ${plur('day', days)}${hours > 0 ? ` ${hours} hr` : ''}`;
  if (hours > 0) return `${hours} hr${minutes > 0 ? ` ${minutes} min` : ''}`;
  return `${minutes} min`;
}

/** "12:48" or "3:05:09", rounded up to a second and never negative. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const totalMin = Math.floor(totalSeconds / 60);
  const seconds = padNumber(totalSeconds % 60);
  if (totalMin < HOUR_MIN) return `${totalMin}:${seconds}`;
  return `${Math.floor(totalMin / HOUR_MIN)}:${padNumber(totalMin % HOUR_MIN)}:${seconds}`;
}
