import { atom } from 'jotai';

import { floorToMinute, type HourCycle } from '@/lib/time';

import { type AppStore, servicesAtom } from './app-store';

export const hourCycleAtom = atom<HourCycle>(12);
export const timeZoneAtom = atom<string | null>(null);

export function refreshLocale(store: AppStore): void {
  const { locale } = store.get(servicesAtom);
  store.set(hourCycleAtom, locale.getHourCycle());
  store.set(timeZoneAtom, locale.getTimeZone());
}

/** Reads the settings again on resume and once a minute, since the time zone can change while the app is open. */
export function startLocaleUpdates(store: AppStore): () => void {
  const { clock, lifecycle } = store.get(servicesAtom);
  let refreshedMinute = floorToMinute(clock.now());

  const unsubscribeFromResume = lifecycle.subscribeToResume(() => refreshLocale(store));
  const unsubscribeFromClock = clock.subscribe(() => {
    const minute = floorToMinute(clock.now());
    if (minute !== refreshedMinute) refreshLocale(store);
    refreshedMinute = minute;
  });
  return () => {
    unsubscribeFromResume();
    unsubscribeFromClock();
  };
}
