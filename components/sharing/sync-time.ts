import { countCalendarDays, formatMonthDay, formatTime, type HourCycle } from '@/lib/time';

/** "3:05 PM" today, and "Nov 24, 3:05 PM" on any other day. */
export function formatSyncTime(time: number, now: number, hourCycle: HourCycle): string {
  const clockTime = formatTime(time, hourCycle);
  return countCalendarDays(time, now) === 0 ? clockTime : `${formatMonthDay(time)}, ${clockTime}`;
}

export function describeLastSync(syncedAt: number | null | undefined, now: number, hourCycle: HourCycle): string {
  return syncedAt ? `Last synced ${formatSyncTime(syncedAt, now, hourCycle)}` : 'Not synced yet';
}
