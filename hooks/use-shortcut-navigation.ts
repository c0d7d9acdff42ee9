import { router, useFocusEffect, type Href } from 'expo-router';
import { useAtom, useStore } from 'jotai';
import { useCallback, useEffect } from 'react';

import { getStartCookingPath, getUrlPath } from '@/lib/snapshot';
import { servicesAtom, type AppStore } from '@/store/app-store';
import { dinnersAtom } from '@/store/dinners';
import { isStartRequestedAtom } from '@/store/surfaces/commands';
import { buildCurrentSnapshot } from '@/store/surfaces/snapshot';

type Shortcut = 'next' | 'start';

function getShortcutHref(store: AppStore, shortcut: Shortcut): Href {
  const path =
    shortcut === 'next'
      ? getUrlPath(buildCurrentSnapshot(store).frames[0].cards[0].url)
      : getStartCookingPath(store.get(dinnersAtom), store.get(servicesAtom).clock.now());
  return path as Href;
}

/** Leaves the calling route for the screen that `shortcut` means right now, without stacking a second copy of it. */
export function useShortcutRedirect(shortcut: Shortcut): void {
  const store = useStore();
  useFocusEffect(useCallback(() => router.dismissTo(getShortcutHref(store, shortcut)), [store, shortcut]));
}

/** Follows each spoken "start cooking", also the one that launched the app. */
export function useStartRequestNavigation(): void {
  const [isStartRequested, setIsStartRequested] = useAtom(isStartRequestedAtom);

  useEffect(() => {
    if (!isStartRequested) return;
    setIsStartRequested(false);
    router.navigate('/start');
  }, [isStartRequested, setIsStartRequested]);
}
