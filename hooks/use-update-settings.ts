import { useStore } from 'jotai';

import type { Dinner, Settings } from '@/lib/model';
import { updateSettings } from '@/store/settings-actions';
import type { SaveResult } from '@/store/storage/persistence';

type UpdateSettings = (changes: Partial<Settings>, editDinnerForAppliances?: (dinner: Dinner) => Dinner) => SaveResult;

export function useUpdateSettings(): UpdateSettings {
  const store = useStore();
  return (changes, editDinnerForAppliances) => updateSettings(store, changes, editDinnerForAppliances);
}
