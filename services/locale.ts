import { getCalendars } from 'expo-localization';

import type { HourCycle } from '@/lib/time';

/** The device's current settings; each call reads them again. */
export type Locale = {
  getHourCycle(): HourCycle;
  getTimeZone(): string | null;
};

export const deviceLocale: Locale = {
  getHourCycle: () => (getCalendars()[0].uses24hourClock ? 24 : 12),
  getTimeZone: () => getCalendars()[0].timeZone,
};
