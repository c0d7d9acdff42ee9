import { isDinnerExpired } from '@/lib/alarms';
import { editDinner } from '@/lib/cooking';
import type { Dinner, Settings } from '@/lib/model';

import type { AppStore } from './app-store';
import { changeDinner } from './dinner-actions';
import { dinnersAtom } from './dinners';
import { settingsAtom } from './settings';
import type { SaveResult } from './storage/persistence';

/**
 * Merges `changes` into the settings. A change of appliances first pins the started steps of each dinner that is
 * cooking, and applies `editDinnerForAppliances`, such as moving dishes out of a deleted oven, to every own dinner.
 */
export function updateSettings(
  store: AppStore,
  changes: Partial<Settings>,
  editDinnerForAppliances: (dinner: Dinner) => Dinner = (dinner) => dinner
): SaveResult {
  const nextAppliances = changes.appliances;
  if (nextAppliances) {
    for (const { id } of store.get(dinnersAtom).filter((dinner) => !dinner.membership)) {
      changeDinner(store, id, (dinner, appliances, now) =>
        dinner.status === 'cooking' && !isDinnerExpired(dinner, now)
          ? editDinner(dinner, appliances, { now, edit: editDinnerForAppliances, nextAppliances })
          : editDinnerForAppliances(dinner)
      );
    }
  }
  return store.set(settingsAtom, (settings) => ({ ...settings, ...changes }));
}
