import { useAtomValue } from 'jotai';

import { type Appliance, type Dinner, getDinnerAppliances } from '@/lib/model';
import { appliancesAtom } from '@/store/settings';

export function useDinnerAppliances(dinner: Dinner): Appliance[] {
  return getDinnerAppliances(dinner, useAtomValue(appliancesAtom));
}
