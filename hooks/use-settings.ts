import { useAtomValue } from 'jotai';

import type { Settings } from '@/lib/model';
import { settingsAtom } from '@/store/settings';

export function useSettings(): Settings {
  return useAtomValue(settingsAtom);
}
